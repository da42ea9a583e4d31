import { convertToLogit } from "@chocks/server/forecast/math";
import { difference, group } from "d3-array";

import { measureLateShare } from "../history/outcomes.js";

/** Like the monthly table, and unlike `flights`, the result includes flights with swapped aircraft. */
function selectNetworkArrivals(flights, history, oneAirportDates) {
  const networkDates = difference(
    flights.map((flight) => flight.serviceDate),
    oneAirportDates,
  );
  return history.flights.filter(
    (flight) => flight.phase === "arrived" && networkDates.has(flight.serviceDate),
  );
}

/**
 * Returns, for each training date that covers the whole network, the log-odds by which its month
 * was later than usual. Training adds this to the season, so one bad December is not the norm.
 */
export function measureSeasonAnomalies({ flights, history, oneAirportDates, statistics }) {
  const arrivals = selectNetworkArrivals(flights, history, oneAirportDates);
  const anomaliesByDate = new Map();
  for (const monthFlights of group(arrivals, (flight) => flight.serviceDate.slice(0, 7)).values()) {
    const lateShare = measureLateShare(monthFlights);
    const { nationalLateShare } = statistics.getUsualValues(monthFlights[0]).origin;
    const anomaly = convertToLogit(lateShare) - convertToLogit(nationalLateShare ?? lateShare);
    if (!Number.isFinite(anomaly)) continue;
    for (const flight of monthFlights) anomaliesByDate.set(flight.serviceDate, anomaly);
  }
  return anomaliesByDate;
}
