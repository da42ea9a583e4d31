import assert from "node:assert/strict";
import { test } from "node:test";

import { getCompletionTime, getRefreshIntervalMs } from "./refresh.js";
import { buildReport } from "./testing/buildReport.js";
import { MS_PER_MINUTE } from "./time.js";

const INTERVAL_CASES = [
  ["more than 6 hours before departure", "2027-01-07T10:39:00-06:00", 30 * MS_PER_MINUTE],
  ["6 hours before departure", "2027-01-07T10:40:00-06:00", 5 * MS_PER_MINUTE],
  ["just under 2 hours after arrival", "2027-01-07T20:24:00-07:00", 5 * MS_PER_MINUTE],
  ["2 hours after arrival", "2027-01-07T20:25:00-07:00", null],
];

for (const [name, now, expectedIntervalMs] of INTERVAL_CASES) {
  test(`the refresh interval ${name} is ${expectedIntervalMs}`, () => {
    assert.equal(getRefreshIntervalMs(buildReport().snapshot, Date.parse(now)), expectedIntervalMs);
  });
}

const COMPLETION_CASES = [
  ["an arrived flight", { status: "arrived", actArr: "2027-01-07T18:00:00-07:00" }, "20:00"],
  ["a cancelled flight", { status: "cancelled", estArr: "2027-01-07T21:00:00-07:00" }, "20:25"],
  ["a delayed flight without estArr", { status: "delayed", depDelayMin: 180 }, "23:25"],
];

for (const [name, snapshot, expectedTime] of COMPLETION_CASES) {
  test(`${name} completes at ${expectedTime}`, () => {
    assert.equal(
      getCompletionTime(buildReport({ snapshot }).snapshot),
      Date.parse(`2027-01-07T${expectedTime}:00-07:00`),
    );
  });
}
