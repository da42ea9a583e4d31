// The baseline that statistics sites show: the late share by carrier, origin and time of day.
import { isLate } from "@chocks/core/status";

import { getCachedFlightKeys } from "../fit/flightKeys.js";
import { getArrivalDelayMin } from "../history/outcomes.js";
import { findHorizon } from "./horizons.js";

// Each group's share is shrunk toward that of the wider group by this many flights.
const PRIOR_FLIGHT_COUNT = 50;
const OVERDUE_HORIZON = findHorizon(-20);

function listGroupKeys(flight) {
  const { carrierTime, carrierOriginTime } = getCachedFlightKeys(flight);
  return ["all", carrierTime, carrierOriginTime];
}

/** Returns `[flightCount, lateCount]` by group key. */
function countFlights(flights) {
  const countsByKey = {};
  for (const flight of flights) {
    for (const key of listGroupKeys(flight)) {
      const counts = (countsByKey[key] ??= [0, 0]);
      counts[0] += 1;
      counts[1] += Number(isLate(getArrivalDelayMin(flight)));
    }
  }
  return countsByKey;
}

/** An overdue flight is compared only with flights that were overdue too. */
export function fitHistoryBaseline(flights) {
  const overdueFlights = flights.filter((flight) => OVERDUE_HORIZON.getInstant(flight) !== null);
  return { all: countFlights(flights), overdue: countFlights(overdueFlights) };
}

export function predictHistoryLateShare(baseline, { flight, horizon }) {
  const countsByKey = horizon === OVERDUE_HORIZON ? baseline.overdue : baseline.all;
  return listGroupKeys(flight).reduce((priorShare, key) => {
    const [flightCount, lateCount] = countsByKey[key] ?? [0, 0];
    return (lateCount + PRIOR_FLIGHT_COUNT * priorShare) / (flightCount + PRIOR_FLIGHT_COUNT);
  }, 0.5);
}
