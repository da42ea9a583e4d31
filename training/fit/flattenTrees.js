/** LightGBM treats NaN as zero in a feature that had no missing value in training. */
function isMissingLeft(node) {
  return node.missing_type === "NaN" ? node.default_left : node.threshold >= 0;
}

/** Converts LightGBM's nested trees to the parallel arrays that `createTreeEnsemble` takes. */
export function flattenTrees(rootNodes) {
  const trees = {
    featureIndexes: [],
    splitValues: [],
    isMissingLeft: [],
    leftChildren: [],
    rightChildren: [],
    leafValues: [],
  };

  function appendNode(node) {
    if ("leaf_value" in node) {
      trees.leafValues.push(Number(node.leaf_value.toFixed(5)));
      return ~(trees.leafValues.length - 1);
    }
    const index = trees.featureIndexes.length;
    trees.featureIndexes[index] = node.split_feature;
    trees.splitValues[index] = Number(node.threshold.toPrecision(7));
    trees.isMissingLeft[index] = Number(isMissingLeft(node));
    trees.leftChildren[index] = appendNode(node.left_child);
    trees.rightChildren[index] = appendNode(node.right_child);
    return index;
  }

  return { roots: rootNodes.map(appendNode), ...trees };
}
