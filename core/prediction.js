import { isLate } from "./status.js";
import { MS_PER_MINUTE } from "./time.js";

export const FACTOR_KEYS = [
  "inbound",
  "turn",
  "weather_origin",
  "weather_dest",
  "congestion",
  "advisory",
  "time_of_day",
  "aircraft",
];

const LOW_CONFIDENCE_HORIZON_MIN = 48 * 60;
const HIGH_CONFIDENCE_HORIZON_MIN = 6 * 60;
const LOW_CONFIDENCE_MISSING_INPUT_COUNT = 2;
const OUTLOOK_PROBABILITY_THRESHOLD = 60;
const OUTDATED_AFTER_MS = 60 * MS_PER_MINUTE;

/** `missingInputCount` counts FACTOR_KEYS. When both the low and high rules hold, low wins. */
export function getConfidence({ minutesToDeparture, missingInputCount, isInboundKnown }) {
  if (minutesToDeparture > LOW_CONFIDENCE_HORIZON_MIN) return "low";
  if (missingInputCount >= LOW_CONFIDENCE_MISSING_INPUT_COUNT) return "low";
  if (minutesToDeparture <= HIGH_CONFIDENCE_HORIZON_MIN && isInboundKnown) return "high";
  return "medium";
}

export function shouldShowOutlook({ snapshot, prediction }) {
  if (snapshot.status === "cancelled" || prediction === null || prediction.delayP50 === null) {
    return false;
  }
  return (
    snapshot.status === "delayed" ||
    isLate(snapshot.depDelayMin) ||
    prediction.onTimeProb < OUTLOOK_PROBABILITY_THRESHOLD
  );
}

export function isPredictionOutdated(prediction, now) {
  return now - Date.parse(prediction.generatedAt) > OUTDATED_AFTER_MS;
}
