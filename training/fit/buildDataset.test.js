import assert from "node:assert/strict";
import { test } from "node:test";

import { FEATURES } from "@chocks/server/forecast/features";

import { buildFlightRow } from "../testing/historyFiles.js";
import { prepareTraining } from "../testing/prepareTraining.js";
import { buildDataset } from "./buildDataset.js";

const lateFlightTraining = await prepareTraining([
  buildFlightRow({ DepTime: "0940", WheelsOff: "0955", WheelsOn: "1108", ArrTime: "1145" }),
]);

function getColumn({ matrix }, featureName) {
  const columnIndex = FEATURES.findIndex(({ name }) => name === featureName);
  return matrix.filter((_, index) => index % FEATURES.length === columnIndex);
}

test("a label says whether the arrival delay reached the row's threshold", async () => {
  const dataset = buildDataset("notDue", await prepareTraining([buildFlightRow()]));
  const expectedLabels = getColumn(dataset, "threshold").map((thresholdMin) => thresholdMin <= 5);
  assert.deepEqual(dataset.labels, expectedLabels);
});

test("a late flight gives rows for every ensemble", () => {
  const emptyNames = Object.keys(lateFlightTraining.settings.ensembles).filter(
    (name) => buildDataset(name, lateFlightTraining).rowCount === 0,
  );
  assert.deepEqual(emptyNames, []);
});

test("an overdue flight's thresholds are divided at the late threshold", () => {
  const listThresholds = (name) => getColumn(buildDataset(name, lateFlightTraining), "threshold");
  assert.equal(Math.max(...listThresholds("overdue")), 15);
  assert.ok(Math.min(...listThresholds("overdueTail")) > 15);
});

test("an overdue flight that arrived on time gives no rows for the tail", async () => {
  const training = await prepareTraining([buildFlightRow({ DepTime: "0945", WheelsOff: "0955" })]);
  assert.ok(buildDataset("overdue", training).rowCount > 0);
  assert.equal(buildDataset("overdueTail", training).rowCount, 0);
});
