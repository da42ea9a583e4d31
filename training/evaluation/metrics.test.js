import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "d3-array";

import {
  measureAuc,
  measureCalibrationError,
  measureCoverage,
  measurePinballLoss,
  measureSkill,
  measureWindow,
} from "./metrics.js";

function buildOutcomes(probability, occurrences) {
  return occurrences.map((hasOccurred) => ({ probability, hasOccurred }));
}

/** In this curve the delay at each percentile equals the percentile. */
function buildForecasts(arrivalDelaysMin) {
  const delayCurve = range(5, 100, 5);
  return arrivalDelaysMin.map((arrivalDelayMin) => ({ delayCurve, arrivalDelayMin }));
}

test("forecasting the base rate has no skill", () => {
  assert.equal(measureSkill(buildOutcomes(0.75, [true, true, true, false])), 0);
});

test("skill is the share of the base rate's Brier score that is removed", () => {
  assert.equal(
    measureSkill([...buildOutcomes(0.75, [true]), ...buildOutcomes(0.25, [false])]),
    0.75,
  );
});

test("AUC counts a tie as half", () => {
  assert.equal(
    measureAuc([...buildOutcomes(0.9, [true]), ...buildOutcomes(0.5, [true, false])]),
    0.75,
  );
});

test("calibration error weights each band's gap by its size", () => {
  const outcomes = [...buildOutcomes(1, [true, true, true]), ...buildOutcomes(0.5, [false])];
  assert.equal(measureCalibrationError(outcomes), 0.125);
});

test("pinball loss is the mean quantile loss of P50, P75 and P90", () => {
  assert.equal(measurePinballLoss(buildForecasts([80])), (0.5 * 30 + 0.75 * 5 + 0.1 * 10) / 3);
});

test("coverage includes an arrival exactly at the percentile", () => {
  assert.equal(measureCoverage(buildForecasts([75, 76]), 75), 0.5);
});

test("the window includes both of its ends", () => {
  assert.deepEqual(measureWindow(buildForecasts([9, 10, 90, 91])), { coverage: 0.5, widthMin: 80 });
});
