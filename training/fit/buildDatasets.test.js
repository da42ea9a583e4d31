import assert from "node:assert/strict";
import { test } from "node:test";

import { FEATURES } from "@chocks/server/forecast/features";
import { loadModel } from "@chocks/server/forecast/loadModel";

import { buildFlightRow, readRows } from "../testing/historyFiles.js";
import { buildDatasets } from "./buildDatasets.js";
import { computeModelVersion } from "./fitModel.js";
import { TRAINING_SETTINGS } from "./settings.js";

const { statistics } = await loadModel();
const samplingWindows = TRAINING_SETTINGS.samplingWindows.map((window) => ({
  ...window,
  drawsPerFlight: 30,
}));

async function prepareTraining({ rowOverrides, settingOverrides } = {}) {
  const history = await readRows([buildFlightRow(rowOverrides)]);
  const { flights } = history;
  const settings = { ...TRAINING_SETTINGS, samplingWindows, ...settingOverrides };
  const datasets = buildDatasets({ flights, history, statistics, settings, onProgress() {} });
  return { flights, datasets, settings };
}

function getColumn({ matrix }, featureName) {
  const columnIndex = FEATURES.findIndex(({ name }) => name === featureName);
  return matrix.filter((_, index) => index % FEATURES.length === columnIndex);
}

test("a label says whether the arrival delay reached the row's threshold", async () => {
  const dataset = (await prepareTraining()).datasets.notDue;
  const expectedLabels = getColumn(dataset, "threshold").map((thresholdMin) => thresholdMin <= 5);
  assert.deepEqual(dataset.labels, expectedLabels);
});

const LATE_FLIGHT_TIMES = { DepTime: "0940", WheelsOff: "0955", WheelsOn: "1108", ArrTime: "1145" };

test("a late flight gives rows for every ensemble", async () => {
  const { datasets, settings } = await prepareTraining({ rowOverrides: LATE_FLIGHT_TIMES });
  const emptyNames = Object.keys(settings.ensembles).filter(
    (name) => datasets[name].rowCount === 0,
  );
  assert.deepEqual(emptyNames, []);
});

test("an overdue flight's thresholds are divided at the late threshold", async () => {
  const { datasets } = await prepareTraining({ rowOverrides: LATE_FLIGHT_TIMES });
  assert.equal(Math.max(...getColumn(datasets.overdue, "threshold")), 15);
  assert.ok(Math.min(...getColumn(datasets.overdueTail, "threshold")) > 15);
});

test("an overdue flight that arrived on time gives no rows for the tail", async () => {
  const rowOverrides = { DepTime: "0945", WheelsOff: "0955" };
  const { overdue, overdueTail } = (await prepareTraining({ rowOverrides })).datasets;
  assert.ok(overdue.rowCount > 0);
  assert.equal(overdueTail.rowCount, 0);
});

const version = computeModelVersion(await prepareTraining());

test("the same data and settings give the same version", async () => {
  assert.equal(computeModelVersion(await prepareTraining()), version);
});

test("other data gives another version", async () => {
  const training = await prepareTraining({ rowOverrides: { ArrTime: "1130" } });
  assert.notEqual(computeModelVersion(training), version);
});

test("other settings give another version", async () => {
  const training = await prepareTraining({ settingOverrides: { treeCount: 1 } });
  assert.notEqual(computeModelVersion(training), version);
});
