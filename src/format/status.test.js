import { buildReport } from "@chocks/core/testing/buildReport";

import { describeLateness, describeOutcome, describeStatus } from "./status";

function buildSnapshot(snapshot) {
  return buildReport({ snapshot }).snapshot;
}

test.each([
  [{ status: "scheduled", isLive: true }, "good"],
  [{ status: "scheduled", isLive: false }, "muted"],
  [{ status: "delayed", depDelayMin: null }, "watch"],
  [{ status: "boarding", depDelayMin: 15 }, "watch"],
  [{ status: "airborne", depDelayMin: 30, arrDelayMin: 5 }, "good"],
  [{ status: "diverted" }, "bad"],
])("the tone of %j is %s", (overrides, expected) => {
  expect(describeStatus(buildSnapshot(overrides)).tone).toBe(expected);
});

test.each([
  [14, null],
  [65, "1 h 5 min late"],
])("describeLateness shows a delay of %d minutes as %s", (depDelayMin, expected) => {
  expect(describeLateness(buildSnapshot({ depDelayMin }))).toBe(expected);
});

test.each([
  [-7, "Arrived on time", "It reached the gate 7 minutes early."],
  [14, "Arrived on time", "It reached the gate 14 minutes late."],
  [15, "Arrived late", "It reached the gate 15 minutes late."],
  [null, "Arrived", "Its time at the gate wasn't reported."],
])("the outcome of an arrival delay of %s minutes is %s", (arrDelayMin, title, detail) => {
  expect(describeOutcome({ status: "arrived", arrDelayMin })).toMatchObject({ title, detail });
});
