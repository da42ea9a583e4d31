import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFlightRow } from "../testing/historyFiles.js";
import { prepareTraining } from "../testing/prepareTraining.js";
import { computeModelVersion } from "./fitModel.js";

async function computeVersion({ rowOverrides, settingOverrides } = {}) {
  return computeModelVersion(
    await prepareTraining([buildFlightRow(rowOverrides)], settingOverrides),
  );
}

const version = await computeVersion();

test("the same data and settings give the same version", async () => {
  assert.equal(await computeVersion(), version);
});

test("other data gives another version", async () => {
  assert.notEqual(await computeVersion({ rowOverrides: { ArrTime: "1130" } }), version);
});

test("other settings give another version", async () => {
  assert.notEqual(await computeVersion({ settingOverrides: { treeCount: 1 } }), version);
});
