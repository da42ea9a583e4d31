import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { getArrivalWindow, getCumulativePercent } from "./delayCurve.js";
import { buildReport, LINEAR_DELAY_CURVE } from "./testing/buildReport.js";

test("the arrival window spans P10 to P90 in the destination's offset", () => {
  const report = buildReport({ prediction: { delayCurve: LINEAR_DELAY_CURVE } });
  assert.deepEqual(getArrivalWindow(report), {
    earliest: "2027-01-07T18:05:00-07:00",
    latest: "2027-01-07T19:25:00-07:00",
  });
});

test("there is no arrival window without a prediction", () => {
  assert.equal(getArrivalWindow(buildReport({ prediction: null })), null);
});

test("the cumulative percent interpolates between percentiles", () => {
  assert.equal(getCumulativePercent(LINEAR_DELAY_CURVE, 22), 52);
});

test("the cumulative percent is non-decreasing within 0 to 100", () => {
  const delayArbitrary = fc.integer({ min: -90, max: 400 });
  const curveArbitrary = fc
    .array(delayArbitrary, { minLength: 19, maxLength: 19 })
    .map((delays) => delays.sort((left, right) => left - right));
  const property = fc.property(curveArbitrary, delayArbitrary, (delayCurve, delayMin) => {
    const percent = getCumulativePercent(delayCurve, delayMin);
    const nextPercent = getCumulativePercent(delayCurve, delayMin + 1);
    assert.ok(percent >= 0 && percent <= nextPercent && nextPercent <= 100);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
