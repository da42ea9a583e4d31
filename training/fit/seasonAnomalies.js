import { isLate } from "@chocks/core/status";
import { convertToLogit } from "@chocks/server/forecast/math";
import { mean, rollup } from "d3-array";

import { getArrivalDelayMin } from "../history/outcomes.js";

/**
 * Like the monthly table, and unlike `flights`, the result includes flights with swapped aircraft.
 */
function selectNetworkArrivals(flights, history) {
  const networkDates = new Set(flights.map((flight) => flight.serviceDate));
  for (const flight of history.flights) {
    if (history.oneAirportArrivals.has(flight)) networkDates.delete(flight.serviceDate);
  }
  return history.flights.filter(
    (flight) => flight.phase === "arrived" && networkDates.has(flight.serviceDate),
  );
}

function measureAnomaly(arrivals, statistics) {
  const lateShare = mean(arrivals, (flight) => Number(isLate(getArrivalDelayMin(flight))));
  const { nationalLateShare } = statistics.getUsualValues(arrivals[0]);
  const anomaly = convertToLogit(lateShare) - convertToLogit(nationalLateShare ?? lateShare);
  return Number.isFinite(anomaly) ? anomaly : 0;
}

/**
 * Returns `getAnomaly(flight, inputs)`: the log-odds by which the whole network ran later than
 * usual. Training adds it to the season, so that neither one bad December nor one stormy Thursday
 * is learned as normal. Where congestion is known the trees must learn the day's anomaly, so it is
 * the month's.
 */
export function createAnomalyGetter({ flights, history, statistics }) {
  const arrivals = selectNetworkArrivals(flights, history);
  const createGetter = (getPeriod) => {
    const anomalies = rollup(arrivals, (members) => measureAnomaly(members, statistics), getPeriod);
    return (flight) => anomalies.get(getPeriod(flight)) ?? null;
  };
  const getDayAnomaly = createGetter((flight) => flight.serviceDate);
  const getMonthAnomaly = createGetter((flight) => flight.serviceDate.slice(0, 7));
  return (flight, { congestion }) => {
    const dayAnomaly = getDayAnomaly(flight);
    if (dayAnomaly === null) return 0;
    return congestion === null ? dayAnomaly : getMonthAnomaly(flight);
  };
}
