// Scores boosted trees. A node is an offset into `nodes`, where its fields are adjacent so that one
// cache line holds them. A negative node is the bitwise complement of an index into `leafValues`.
import { MARGIN_FEATURE_COUNT } from "../features.js";
import { clamp } from "../math.js";

const FIELD = { featureIndex: 0, splitValue: 1, leftChild: 2, rightChild: 3, missingChild: 4 };
const FIELD_COUNT = 5;
// LightGBM writes a split between missing and all other values as 1e300.
const MAX_SPLIT_VALUE = 1e6;

/** Packs the parallel arrays of a model file. `splitValues` views the same memory as `nodes`. */
export function createTreeEnsemble(trees) {
  const convertToNode = (index) => (index < 0 ? index : index * FIELD_COUNT);
  const nodes = new Int32Array(trees.featureIndexes.length * FIELD_COUNT);
  const splitValues = new Float32Array(nodes.buffer);
  trees.featureIndexes.forEach((featureIndex, index) => {
    const node = convertToNode(index);
    const leftChild = convertToNode(trees.leftChildren[index]);
    const rightChild = convertToNode(trees.rightChildren[index]);
    const splitValue = clamp(trees.splitValues[index], -MAX_SPLIT_VALUE, MAX_SPLIT_VALUE);
    nodes[node + FIELD.featureIndex] = featureIndex;
    splitValues[node + FIELD.splitValue] = splitValue;
    nodes[node + FIELD.leftChild] = leftChild;
    nodes[node + FIELD.rightChild] = rightChild;
    nodes[node + FIELD.missingChild] = trees.isMissingLeft[index] ? leftChild : rightChild;
  });
  const leafValues = Float32Array.from(trees.leafValues);
  return { roots: trees.roots.map(convertToNode), nodes, splitValues, leafValues };
}

function selectChild({ nodes, splitValues }, node, row) {
  const value = row[nodes[node + FIELD.featureIndex]];
  if (value <= splitValues[node + FIELD.splitValue]) return nodes[node + FIELD.leftChild];
  return nodes[node + (Number.isNaN(value) ? FIELD.missingChild : FIELD.rightChild)];
}

function scoreSubtree(ensemble, root, row) {
  let node = root;
  while (node >= 0) node = selectChild(ensemble, node, row);
  return ensemble.leafValues[~node];
}

/**
 * Returns the sum of the trees for each of up to 31 `rows`. A tree is walked again only for the
 * rows that differ from the first in a feature on the first row's path.
 */
export function scoreSimilarRows(ensemble, rows) {
  const [firstRow] = rows;
  const differenceMasks = firstRow.map((value, featureIndex) =>
    rows.reduce(
      (mask, row, index) => mask | (Number(!Object.is(row[featureIndex], value)) << index),
      0,
    ),
  );
  const scores = rows.map(() => 0);
  for (const root of ensemble.roots) {
    let node = root;
    let differenceMask = 0;
    while (node >= 0) {
      differenceMask |= differenceMasks[ensemble.nodes[node + FIELD.featureIndex]];
      node = selectChild(ensemble, node, firstRow);
    }
    for (let index = 0; index < rows.length; index += 1) {
      const isDifferent = (differenceMask & (1 << index)) !== 0;
      scores[index] += scoreSubtree(ensemble, isDifferent ? root : node, rows[index]);
    }
  }
  return scores;
}

/**
 * Returns the sum of the trees for every whole-minute threshold from `firstMin` to `lastMin`, in
 * one walk of each tree: a split on a margin divides the threshold range between the two children.
 */
export function scoreThresholdRange(ensemble, values, firstMin, lastMin) {
  const { roots, nodes, splitValues, leafValues } = ensemble;
  const increments = new Float64Array(lastMin - firstMin + 2);

  function addSubtree(root, rangeStartMin, endMin) {
    let node = root;
    let startMin = rangeStartMin;
    while (node >= 0) {
      const featureIndex = nodes[node + FIELD.featureIndex];
      if (featureIndex >= MARGIN_FEATURE_COUNT || Number.isNaN(values[featureIndex])) {
        node = selectChild(ensemble, node, values);
        continue;
      }
      const lastLeftMin =
        (Math.floor(splitValues[node + FIELD.splitValue]) + values[featureIndex]) | 0;
      if (lastLeftMin >= endMin) {
        node = nodes[node + FIELD.leftChild];
        continue;
      }
      if (lastLeftMin >= startMin) {
        addSubtree(nodes[node + FIELD.leftChild], startMin, lastLeftMin);
        startMin = lastLeftMin + 1;
      }
      node = nodes[node + FIELD.rightChild];
    }
    increments[startMin - firstMin] += leafValues[~node];
    increments[endMin - firstMin + 1] -= leafValues[~node];
  }

  for (const root of roots) addSubtree(root, firstMin, lastMin);
  for (let index = 1; index < increments.length; index += 1) {
    increments[index] += increments[index - 1];
  }
  return increments.subarray(0, -1);
}
