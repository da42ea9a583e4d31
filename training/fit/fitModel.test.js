import assert from "node:assert/strict";
import { test } from "node:test";

import { addDaysToDate } from "@chocks/core/serviceDate";
import { range } from "d3-array";

import { buildFlightRow } from "../testing/historyFiles.js";
import { prepareTraining } from "../testing/prepareTraining.js";
import { computeModelVersion, listUnlearnableFeatures } from "./fitModel.js";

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

function isWeekdayIgnored(dateCount) {
  const flights = range(dateCount).map((day) => ({
    serviceDate: addDaysToDate("2024-01-01", day),
  }));
  return listUnlearnableFeatures(flights).includes("schedule.dayOfWeek");
}

test("the weekday is ignored with under eight weeks of history", () => {
  assert.equal(isWeekdayIgnored(55), true);
});

test("the weekday is used with eight weeks of history", () => {
  assert.equal(isWeekdayIgnored(56), false);
});
