import { hasTakenOff } from "../flights/flightProgress.js";
import { hasFreshLiveReport } from "../flights/flightRecord.js";
import { getElapsedMin } from "./flightTraits.js";
import { MAX_TAXI_OUT_MIN } from "./inputs/usualTimes.js";

// A feed omits some take-offs. So a flight is taken to be airborne once another, which left its
// gate more than this much later, has taken off.
const MAX_OVERTAKEN_MIN = 10;

/** Returns whether both ends of the flight's taxi-out were known at `measuredAt`. */
export function hasTaxiOutTime({ actDep, actTakeoff }, measuredAt) {
  return actDep !== null && actTakeoff > actDep && actTakeoff <= measuredAt;
}

function isAwaitingTakeoff(flight, measuredAt, now) {
  if (flight.actDep === null || flight.actDep > measuredAt) return false;
  if (flight.actTakeoff !== null) return flight.actTakeoff > measuredAt;
  return !hasTakenOff(flight) && hasFreshLiveReport(flight, now);
}

/**
 * Returns how long each flight queued for take-off at `measuredAt` had been taxiing. The list is
 * empty if `departures`, fetched at `now`, show no take-off times.
 */
export function listQueueWaitsMin(departures, measuredAt, now) {
  const gateTimes = departures
    .filter((flight) => hasTaxiOutTime(flight, measuredAt))
    .map(({ actDep }) => actDep);
  if (gateTimes.length === 0) return [];

  const lastGateTime = Math.max(...gateTimes);
  const maxWaitMin = Math.min(
    getElapsedMin(lastGateTime, measuredAt) + MAX_OVERTAKEN_MIN,
    MAX_TAXI_OUT_MIN,
  );
  return departures
    .filter((flight) => isAwaitingTakeoff(flight, measuredAt, now))
    .map(({ actDep }) => getElapsedMin(actDep, measuredAt))
    .filter((waitMin) => waitMin <= maxWaitMin);
}
