import assert from "node:assert/strict";
import { test } from "node:test";

import { getConfidence, isPredictionOutdated, shouldShowOutlook } from "./prediction.js";
import { buildReport } from "./testing/buildReport.js";
import { MS_PER_MINUTE } from "./time.js";

const CONFIDENCE_CASES = [
  [{ minutesToDeparture: 2881, missingInputCount: 0, isInboundKnown: true }, "low"],
  [{ minutesToDeparture: 2880, missingInputCount: 0, isInboundKnown: true }, "medium"],
  [{ minutesToDeparture: 360, missingInputCount: 1, isInboundKnown: true }, "high"],
  [{ minutesToDeparture: 360, missingInputCount: 1, isInboundKnown: false }, "medium"],
  [{ minutesToDeparture: 60, missingInputCount: 2, isInboundKnown: true }, "low"],
];

for (const [inputs, expectedConfidence] of CONFIDENCE_CASES) {
  test(`confidence is ${expectedConfidence} for ${JSON.stringify(inputs)}`, () => {
    assert.equal(getConfidence(inputs), expectedConfidence);
  });
}

const OUTLOOK_CASES = [
  ["scheduled", 60, false],
  ["scheduled", 59, true],
  ["delayed", 70, true],
  ["cancelled", 10, false],
];

for (const [status, onTimeProb, expected] of OUTLOOK_CASES) {
  test(`shouldShowOutlook is ${expected} for a ${status} flight at ${onTimeProb}%`, () => {
    const report = buildReport({ snapshot: { status }, prediction: { onTimeProb } });
    assert.equal(shouldShowOutlook(report), expected);
  });
}

for (const [ageMin, expected] of [
  [60, false],
  [61, true],
]) {
  test(`isPredictionOutdated is ${expected} after ${ageMin} minutes`, () => {
    const { prediction } = buildReport();
    const now = Date.parse(prediction.generatedAt) + ageMin * MS_PER_MINUTE;
    assert.equal(isPredictionOutdated(prediction, now), expected);
  });
}
