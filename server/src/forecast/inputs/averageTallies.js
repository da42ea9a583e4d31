import { TYPICAL_DEPARTURE_DELAY_MIN } from "./usualTimes.js";

// Each mean includes this many typical flights, so that a nearly empty board indicates little.
export const PRIOR_FLIGHT_COUNT = 6;

/** Returns the per-flight mean of `field` over `tallies`, some of which may be undefined. */
export function averageTallies(tallies, field, typicalValue) {
  let total = typicalValue * PRIOR_FLIGHT_COUNT;
  let flightCount = PRIOR_FLIGHT_COUNT;
  for (const tally of tallies) {
    total += tally?.[field] ?? 0;
    flightCount += tally?.flightCount ?? 0;
  }
  return total / flightCount;
}

export function averageMinutes(tally, typicalMin) {
  return averageTallies([tally], "totalMin", typicalMin);
}

export function averageDepartureDelay(...tallies) {
  return averageTallies(tallies, "totalMin", TYPICAL_DEPARTURE_DELAY_MIN);
}

export function getCancelledShare(cancelledCount, operatedCount) {
  return cancelledCount / (cancelledCount + operatedCount + PRIOR_FLIGHT_COUNT);
}
