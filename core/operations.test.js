import assert from "node:assert/strict";
import { test } from "node:test";

import { getAircraftAgeYears, getCrewRisk, getTurnRating } from "./operations.js";
import { buildReport } from "./testing/buildReport.js";

for (const [predictedTurnMin, expectedRating] of [
  [39, "tight"],
  [40, "watch"],
  [55, "watch"],
  [56, "ok"],
  [null, null],
]) {
  test(`predictedTurnMin ${predictedTurnMin} against a minimum of 40 is rated ${expectedRating}`, () => {
    assert.equal(getTurnRating({ predictedTurnMin, minTurnMin: 40 }), expectedRating);
  });
}

for (const [remainingBlockMin, expected] of [
  [140, false],
  [141, true],
]) {
  test(`crew risk is ${expected} for 400 + ${remainingBlockMin} of 600 duty minutes`, () => {
    const { ops } = buildReport({
      ops: { crewDutyUsedMin: 400, remainingBlockMin, crewDutyLimitMin: 600 },
    });
    assert.equal(getCrewRisk(ops), expected);
  });
}

for (const crewReplacementRisk of [true, null]) {
  test(`crew risk without duty figures is the server's value, ${crewReplacementRisk}`, () => {
    assert.equal(
      getCrewRisk(buildReport({ ops: { crewReplacementRisk } }).ops),
      crewReplacementRisk,
    );
  });
}

test("aircraft age is null when builtYear is null", () => {
  assert.equal(getAircraftAgeYears(null, 2027), null);
});
