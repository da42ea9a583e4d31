// A sample table is a Float32Array with one row per sample: its features, then its baseline. It is
// in shared memory, so that worker threads fill it without a copy.
import { FEATURES } from "@chocks/server/forecast/features";

const ROW_LENGTH = FEATURES.length + 4;

export function createSampleTable(sampleCount) {
  const byteCount = sampleCount * ROW_LENGTH * Float32Array.BYTES_PER_ELEMENT;
  return new Float32Array(new SharedArrayBuffer(byteCount));
}

/** Returns a view of the rows from `startIndex` up to, but not including, `endIndex`. */
export function sliceSampleTable(table, startIndex, endIndex) {
  return table.subarray(startIndex * ROW_LENGTH, endIndex * ROW_LENGTH);
}

export function writeSampleRow(table, index, { values, baseline }) {
  const { medianMin, scaleMin, tailIndex, seasonLogit } = baseline;
  table.set(values, index * ROW_LENGTH);
  table.set([medianMin, scaleMin, tailIndex, seasonLogit], index * ROW_LENGTH + FEATURES.length);
}

export function readSampleRow(table, index) {
  const row = sliceSampleTable(table, index, index + 1);
  const [medianMin, scaleMin, tailIndex, seasonLogit] = row.subarray(FEATURES.length);
  return {
    values: row.subarray(0, FEATURES.length),
    baseline: { medianMin, scaleMin, tailIndex, seasonLogit },
  };
}
