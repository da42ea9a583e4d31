// A distribution is `{ lateLogit, delayCurve }`: the log-odds of a late arrival, and the arrival delay
// in whole minutes at the 5th, 10th, ... 95th percentile.
import { LATE_THRESHOLD_MIN } from "@chocks/core/status";

import { applyThreshold, encodeFeatures } from "../features.js";
import { convertToLogit } from "../math.js";
import { getBaseline, getBaselineLogit } from "./baseline.js";
import { scoreRow, scoreThresholdRange } from "./treeEnsemble.js";

const EARLIEST_THRESHOLD_MIN = -120;
const MAX_UNPROJECTED_DELAY_MIN = 720;

// The log-odds of exceeding each percentile. The half point makes a percentile on time exactly when
// the rounded on-time probability reaches it.
export const PERCENTILE_LOGITS = Array.from({ length: 19 }, (_, index) =>
  convertToLogit(1 - (5 * (index + 1) - 0.5) / 100),
);

/** Searches outward from the late threshold, so that the curve agrees with `getLogit` there. */
function findPercentiles(getLogit, firstMin, lastMin) {
  const lateLogit = getLogit(LATE_THRESHOLD_MIN);
  const onTimeLogits = PERCENTILE_LOGITS.filter((logit) => logit >= lateLogit);
  const delayCurve = [];

  let delayMin = LATE_THRESHOLD_MIN - 1;
  for (const logit of onTimeLogits.toReversed()) {
    while (delayMin > firstMin && getLogit(delayMin) <= logit) delayMin -= 1;
    delayCurve.unshift(delayMin);
  }
  delayMin = LATE_THRESHOLD_MIN;
  for (const logit of PERCENTILE_LOGITS.slice(onTimeLogits.length)) {
    while (delayMin < lastMin && getLogit(delayMin + 1) > logit) delayMin += 1;
    delayCurve.push(delayMin);
  }
  return delayCurve;
}

export function scoreDistribution(ensemble, values, baseline) {
  const firstMin = EARLIEST_THRESHOLD_MIN;
  const lastMin = Math.max(baseline.medianMin, 0) + MAX_UNPROJECTED_DELAY_MIN;
  const scores = scoreThresholdRange(ensemble, values, firstMin, lastMin);
  const getLogit = (thresholdMin) =>
    getBaselineLogit(baseline, thresholdMin) + scores[thresholdMin - firstMin];
  return {
    lateLogit: getLogit(LATE_THRESHOLD_MIN),
    delayCurve: findPercentiles(getLogit, firstMin, lastMin),
  };
}

export function predictLearnedDistribution(inputs, ensemble) {
  return scoreDistribution(ensemble, encodeFeatures(inputs), getBaseline(inputs));
}

/** Returns the `lateLogit` of `predictLearnedDistribution` at a fraction of its cost. */
export function predictLateLogit(inputs, ensemble) {
  const row = applyThreshold(encodeFeatures(inputs), LATE_THRESHOLD_MIN);
  return getBaselineLogit(getBaseline(inputs), LATE_THRESHOLD_MIN) + scoreRow(ensemble, row);
}
