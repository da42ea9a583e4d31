// Projects the gate times of one leg. Every result is non-decreasing in every input time.
import { MS_PER_MINUTE } from "@chocks/core/time";

import { hasArrived, hasLanded, hasLeftGate } from "../flights/flightProgress.js";
import { hasFreshLiveReport } from "../flights/flightRecord.js";

export const TYPICAL_TAXI_OUT_MIN = 17;
const TAXI_OUT_MS = TYPICAL_TAXI_OUT_MIN * MS_PER_MINUTE;
export const TAXI_IN_MS = 7 * MS_PER_MINUTE;
// A flight recovers at most this many minutes plus this share of its scheduled block time.
const MAX_RECOVERY_BASE_MIN = 15;
const MAX_RECOVERY_BLOCK_RATIO = 0.1;

/** Returns the lower bound for an event that the feed has not reported. A stale report sets none. */
function getPendingEventBound(leg, now) {
  return hasFreshLiveReport(leg, now) ? leg.liveUpdatedAt : -Infinity;
}

/** `aircraftReadyAt` is the end of the previous turn, or -Infinity if that is unknown. */
export function projectDeparture(leg, aircraftReadyAt, now) {
  if (leg.actDep !== null) return leg.actDep;
  if (leg.actTakeoff !== null) return leg.actTakeoff - TAXI_OUT_MS;
  const postedDep = leg.estDep ?? leg.schedDep;
  if (hasLeftGate(leg)) return Math.min(postedDep, now);
  return Math.max(postedDep, aircraftReadyAt, getPendingEventBound(leg, now));
}

function estimateArrivalBeforeLanding(leg, departure) {
  if (leg.schedArr === null) return leg.estArr;
  const blockMs = leg.schedArr - leg.schedDep;
  const blockStart = leg.actTakeoff === null ? departure : leg.actTakeoff - TAXI_OUT_MS;
  const blockEnd = blockStart + blockMs;
  if (leg.estArr === null) return blockEnd;
  if (!hasLeftGate(leg)) return Math.max(leg.estArr, blockEnd);
  if (leg.actDep === null && leg.actTakeoff === null) return leg.estArr;

  // Airlines often leave `estArr` unrevised, so it applies only as far as it is achievable.
  const maxRecoveryMin =
    MAX_RECOVERY_BASE_MIN + Math.round((MAX_RECOVERY_BLOCK_RATIO * blockMs) / MS_PER_MINUTE);
  return Math.max(leg.estArr, blockEnd - maxRecoveryMin * MS_PER_MINUTE);
}

/** Returns the gate arrival after leaving at `departure`, or null if no arrival time is known. */
export function projectArrival(leg, departure, now) {
  if (leg.actArr !== null) return leg.actArr;
  const estimate =
    leg.actLanding === null
      ? estimateArrivalBeforeLanding(leg, departure)
      : leg.actLanding + TAXI_IN_MS;
  if (estimate === null) return null;
  if (hasArrived(leg)) return Math.min(estimate, now);

  const pendingBound = getPendingEventBound(leg, now);
  if (hasLanded(leg)) return Math.max(Math.min(estimate, now + TAXI_IN_MS), pendingBound);
  return Math.max(estimate, pendingBound + TAXI_IN_MS);
}
