// Scores boosted trees stored as parallel arrays. A child index below zero is the bitwise complement
// of an index into `leafValues`.
import { MARGIN_FEATURE_COUNT } from "../features.js";

export function createTreeEnsemble(trees) {
  return {
    roots: Int32Array.from(trees.roots),
    featureIndexes: Uint8Array.from(trees.featureIndexes),
    splitValues: Float64Array.from(trees.splitValues),
    isMissingLeft: Uint8Array.from(trees.isMissingLeft),
    leftChildren: Int32Array.from(trees.leftChildren),
    rightChildren: Int32Array.from(trees.rightChildren),
    leafValues: Float64Array.from(trees.leafValues),
  };
}

function selectChild(ensemble, node, value) {
  const isLeft = Number.isNaN(value)
    ? ensemble.isMissingLeft[node] === 1
    : value <= ensemble.splitValues[node];
  return isLeft ? ensemble.leftChildren[node] : ensemble.rightChildren[node];
}

/** Returns the sum of the trees for one row from `applyThreshold`. */
export function scoreRow(ensemble, row) {
  const { roots, featureIndexes, leafValues } = ensemble;
  let score = 0;
  for (let node of roots) {
    while (node >= 0) node = selectChild(ensemble, node, row[featureIndexes[node]]);
    score += leafValues[~node];
  }
  return score;
}

/**
 * Returns `scoreRow` for every whole-minute threshold from `firstMin` to `lastMin`, in one walk of
 * each tree: a split on a margin divides the threshold range between the two children.
 */
export function scoreThresholdRange(ensemble, values, firstMin, lastMin) {
  const { roots, featureIndexes, splitValues, leftChildren, rightChildren, leafValues } = ensemble;
  const increments = new Float64Array(lastMin - firstMin + 2);

  function addSubtree(root, rangeStartMin, endMin) {
    let node = root;
    let startMin = rangeStartMin;
    while (node >= 0) {
      const value = values[featureIndexes[node]];
      if (featureIndexes[node] >= MARGIN_FEATURE_COUNT || Number.isNaN(value)) {
        node = selectChild(ensemble, node, value);
        continue;
      }
      const lastLeftMin = (Math.floor(splitValues[node]) + value) | 0;
      if (lastLeftMin >= endMin) {
        node = leftChildren[node];
        continue;
      }
      if (lastLeftMin >= startMin) {
        addSubtree(leftChildren[node], startMin, lastLeftMin);
        startMin = lastLeftMin + 1;
      }
      node = rightChildren[node];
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
