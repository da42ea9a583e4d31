// A dataset is `{ rowCount, matrix, labels, initialScores }`, in the layout that LightGBM reads.
import { FEATURES } from "@chocks/server/forecast/features";

/** Capacity that is never written to takes no physical memory. */
export function createDataset(rowCapacity) {
  return {
    rowCount: 0,
    matrix: new Float32Array(rowCapacity * FEATURES.length),
    labels: new Float32Array(rowCapacity),
    initialScores: new Float64Array(rowCapacity),
  };
}

export function appendRow(dataset, { features, label }, initialScore) {
  const rowIndex = dataset.rowCount;
  dataset.matrix.set(features, rowIndex * FEATURES.length);
  dataset.labels[rowIndex] = label;
  dataset.initialScores[rowIndex] = initialScore;
  dataset.rowCount += 1;
}

/** Returns a view of the dataset without its unused capacity. */
export function trimDataset({ rowCount, matrix, labels, initialScores }) {
  return {
    rowCount,
    matrix: matrix.subarray(0, rowCount * FEATURES.length),
    labels: labels.subarray(0, rowCount),
    initialScores: initialScores.subarray(0, rowCount),
  };
}
