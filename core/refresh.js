import { getArrivalTime, getDepartureTime } from "./status.js";
import { MS_PER_HOUR, MS_PER_MINUTE } from "./time.js";

const NEAR_DEPARTURE_MS = 6 * MS_PER_HOUR;
const NEAR_REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;
const FAR_REFRESH_INTERVAL_MS = 30 * MS_PER_MINUTE;
const COMPLETION_DELAY_MS = 2 * MS_PER_HOUR;
const MAX_BLOCK_TIME_MS = 20 * MS_PER_HOUR;

function estimateEndTime(snapshot) {
  const { status, schedArr, estArr, actArr, depDelayMin } = snapshot;
  const arrivalTime = status === "cancelled" ? schedArr : getArrivalTime(snapshot);
  if (arrivalTime === null) return Date.parse(getDepartureTime(snapshot)) + MAX_BLOCK_TIME_MS;
  if (status === "cancelled" || actArr !== null || schedArr === null)
    return Date.parse(arrivalTime);
  // Airlines often post a departure delay without revising the arrival.
  const delayedArrival = Date.parse(schedArr) + (depDelayMin ?? 0) * MS_PER_MINUTE;
  return Math.max(delayedArrival, Date.parse(estArr ?? schedArr));
}

/** Returns the epoch ms at which the flight is "Completed" and refreshing stops. */
export function getCompletionTime(snapshot) {
  return estimateEndTime(snapshot) + COMPLETION_DELAY_MS;
}

export function isCompleted(snapshot, now) {
  return now >= getCompletionTime(snapshot);
}

/** Returns the app's foreground refresh interval, or null once the flight is completed. */
export function getRefreshIntervalMs(snapshot, now) {
  if (isCompleted(snapshot, now)) return null;
  const isNearDeparture = Date.parse(snapshot.schedDep) - now <= NEAR_DEPARTURE_MS;
  return isNearDeparture ? NEAR_REFRESH_INTERVAL_MS : FAR_REFRESH_INTERVAL_MS;
}
