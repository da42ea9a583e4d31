import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createTreeEnsemble,
  scoreSimilarRows,
} from "@chocks/server/forecast/distribution/treeEnsemble";

import { flattenTrees } from "./flattenTrees.js";

const LEFT_VALUE = -1;
const RIGHT_VALUE = 2;

function scoreSplit(splitOverrides, featureValue) {
  const root = {
    split_feature: 0,
    threshold: 5,
    missing_type: "NaN",
    default_left: false,
    left_child: { leaf_value: LEFT_VALUE },
    right_child: { leaf_value: RIGHT_VALUE },
    ...splitOverrides,
  };
  return scoreSimilarRows(createTreeEnsemble(flattenTrees([root])), [[featureValue]])[0];
}

test("a value equal to the split goes left", () => {
  assert.equal(scoreSplit({}, 5), LEFT_VALUE);
});

test("a missing value takes the learned direction", () => {
  assert.equal(scoreSplit({}, NaN), RIGHT_VALUE);
});

test("a missing value counts as zero where training saw none", () => {
  assert.equal(scoreSplit({ missing_type: "None" }, NaN), LEFT_VALUE);
});
