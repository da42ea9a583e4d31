// An overdue flight with no visible cause tends to wait longer than one whose inbound was late. The
// monotone trees that give the odds cannot express that. So above the late threshold another
// ensemble gives the probability of each threshold, conditional on a late arrival.
import { LATE_THRESHOLD_MIN } from "@chocks/core/status";

import { convertToLogit, convertToProbability } from "../math.js";
import { getBaselineLogit } from "./baseline.js";

export const OVERDUE_TAIL_ENSEMBLE = "overdueTail";
// Keeps the log-odds finite far below the projected delay.
const MAX_PROBABILITY = 0.9999;

export function isInOverdueTail(stage, thresholdMin) {
  return stage === "overdue" && thresholdMin > LATE_THRESHOLD_MIN;
}

/** Returns the baseline's log-odds of reaching `thresholdMin`, given a late arrival. */
export function getConditionalBaselineLogit(baseline, thresholdMin) {
  const probability = convertToProbability(getBaselineLogit(baseline, thresholdMin));
  const lateProbability = convertToProbability(getBaselineLogit(baseline, LATE_THRESHOLD_MIN));
  return convertToLogit(Math.min(probability / lateProbability, MAX_PROBABILITY));
}

export function getUnconditionalLogit(lateLogit, conditionalLogit) {
  return convertToLogit(convertToProbability(lateLogit) * convertToProbability(conditionalLogit));
}
