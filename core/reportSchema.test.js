import assert from "node:assert/strict";
import { test } from "node:test";

import { reportSchema } from "./reportSchema.js";
import { buildReport, LINEAR_DELAY_CURVE } from "./testing/buildReport.js";

function parseWithPrediction(overrides) {
  const report = buildReport();
  return reportSchema.parse({ ...report, prediction: { ...report.prediction, ...overrides } });
}

test("a report with P50 above P75 is rejected", () => {
  assert.throws(() => parseWithPrediction({ delayP50: 60, delayP75: 40 }), /delayP50 <= delayP75/);
});

test("a report with a descending delay curve is rejected", () => {
  const delayCurve = [...LINEAR_DELAY_CURVE].reverse();
  assert.throws(() => parseWithPrediction({ delayCurve }), /ascending order/);
});

test("an absent optional field parses as null", () => {
  assert.equal(parseWithPrediction({ delayCurve: undefined }).prediction.delayCurve, null);
});
