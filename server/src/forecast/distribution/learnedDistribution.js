// A distribution is `{ lateLogit, delayCurve }`: the log-odds of a late arrival, and the arrival
// delay in whole minutes at the 5th, 10th, ... 95th percentile.
import { LATE_THRESHOLD_MIN } from "@chocks/core/status";

import { applyThreshold, encodeFeatures } from "../features.js";
import { LAST_UNINFORMATIVE_LEAD_MIN } from "../inputs/progressInputs.js";
import { convertToLogit } from "../math.js";
import { getBaseline, getBaselineLogit } from "./baseline.js";
import {
  getConditionalBaselineLogit,
  getUnconditionalLogit,
  isInOverdueTail,
  OVERDUE_TAIL_ENSEMBLE,
} from "./overdueTail.js";
import { scoreSimilarRows, scoreThresholdRange } from "./treeEnsemble.js";

const EARLIEST_THRESHOLD_MIN = -120;
const MAX_UNPROJECTED_DELAY_MIN = 720;
const LIVE_INPUT_NAMES = [
  "rotation",
  "missingInbound",
  "congestion",
  "originWeather",
  "destinationWeather",
];

const PERCENTILES = Array.from({ length: 19 }, (_, index) => 5 * (index + 1));
const MEDIAN_INDEX = PERCENTILES.indexOf(50);
/** The log-odds of exceeding each percentile. */
export const PERCENTILE_LOGITS = PERCENTILES.map((percent) => convertToLogit(1 - percent / 100));

/**
 * Finds the whole-minute boundary nearest to each percentile, and returns the minute on its median
 * side. An interval that includes both of its ends, such as P10 to P90, then has its nominal
 * coverage.
 */
function findPercentiles(getLogit, firstMin, lastMin) {
  let boundaryMin = firstMin;
  let boundaryLogit = getLogit(firstMin);
  let nextLogit = getLogit(firstMin + 1);
  const boundaries = PERCENTILE_LOGITS.map((logit) => {
    while (boundaryMin + 1 < lastMin && (boundaryLogit + nextLogit) / 2 > logit) {
      boundaryMin += 1;
      boundaryLogit = nextLogit;
      nextLogit = getLogit(boundaryMin + 1);
    }
    return boundaryMin;
  });
  const medianMin = boundaries[MEDIAN_INDEX] - 1;
  return boundaries.map((boundary, index) =>
    index < MEDIAN_INDEX ? Math.min(boundary, medianMin) : boundary - 1,
  );
}

/** Removes rounding differences: a percentile is on time exactly when `onTimeProb` reaches it. */
export function alignDelayCurve(delayCurve, onTimeProb) {
  return delayCurve.map((delayMin, index) =>
    PERCENTILES[index] <= onTimeProb
      ? Math.min(delayMin, LATE_THRESHOLD_MIN - 1)
      : Math.max(delayMin, LATE_THRESHOLD_MIN),
  );
}

/** The `distant` trees are the more accurate ones for as long as only the schedule is known. */
function selectEnsembleName(inputs) {
  const { stage, leadMin } = inputs.progress;
  const hasLiveInput = LIVE_INPUT_NAMES.some((name) => inputs[name] !== null);
  return !hasLiveInput && leadMin >= LAST_UNINFORMATIVE_LEAD_MIN ? "distant" : stage;
}

/** Returns a function from a threshold, up to `lastMin`, to the sum of the trees. */
function createScoreGetter(ensemble, values, lastMin) {
  const scores = scoreThresholdRange(ensemble, values, EARLIEST_THRESHOLD_MIN, lastMin);
  return (thresholdMin) => scores[thresholdMin - EARLIEST_THRESHOLD_MIN];
}

/** Returns a function from a threshold, up to `lastMin`, to the log-odds of reaching it. */
function createLogitGetter(inputs, ensembles, { baseline, lastMin }) {
  const { stage } = inputs.progress;
  const values = encodeFeatures(inputs);
  const getScore = createScoreGetter(ensembles[selectEnsembleName(inputs)], values, lastMin);
  const getLogit = (thresholdMin) =>
    getBaselineLogit(baseline, thresholdMin) + getScore(thresholdMin);
  if (!isInOverdueTail(stage, lastMin)) return getLogit;

  const lateLogit = getLogit(LATE_THRESHOLD_MIN);
  const getTailScore = createScoreGetter(ensembles[OVERDUE_TAIL_ENSEMBLE], values, lastMin);
  return (thresholdMin) => {
    if (!isInOverdueTail(stage, thresholdMin)) return getLogit(thresholdMin);
    const baselineLogit = getConditionalBaselineLogit(baseline, thresholdMin);
    return getUnconditionalLogit(lateLogit, baselineLogit + getTailScore(thresholdMin));
  };
}

export function predictLearnedDistribution(inputs, ensembles) {
  const baseline = getBaseline(inputs);
  const lastMin = Math.max(baseline.medianMin, 0) + MAX_UNPROJECTED_DELAY_MIN;
  const getLogit = createLogitGetter(inputs, ensembles, { baseline, lastMin });
  return {
    lateLogit: getLogit(LATE_THRESHOLD_MIN),
    delayCurve: findPercentiles(getLogit, EARLIEST_THRESHOLD_MIN, lastMin),
  };
}

/**
 * Returns only the `lateLogit` for each of `inputVariants`, which are similar and share a stage.
 */
export function predictLateLogits(inputVariants, ensembles) {
  const rows = inputVariants.map((inputs) =>
    applyThreshold(encodeFeatures(inputs), LATE_THRESHOLD_MIN),
  );
  const scores = scoreSimilarRows(ensembles[selectEnsembleName(inputVariants[0])], rows);
  return inputVariants.map(
    (inputs, index) => getBaselineLogit(getBaseline(inputs), LATE_THRESHOLD_MIN) + scores[index],
  );
}
