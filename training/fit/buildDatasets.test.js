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

test("the rows cover every stage of a flight", async () => {
  const { datasets, settings } = await prepareTraining();
  assert.deepEqual(new Set(Object.keys(datasets)), new Set(Object.keys(settings.stages)));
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
