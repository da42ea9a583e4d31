import { convertFlightRow } from "./parseFlight.js";

function getOperatorRank({ codeshareStatus }) {
  return ["IsCodeshared", "Unknown", "IsOperator"].indexOf(codeshareStatus);
}

function compareRowsByAuthority(first, second) {
  return (
    getOperatorRank(second) - getOperatorRank(first) ||
    (second.lastUpdatedUtc ?? 0) - (first.lastUpdatedUtc ?? 0)
  );
}

// The feed has no field for a diversion airport. A second row for the same departure, with another
// destination, is the only evidence of one.
function mergeFlights(flights) {
  const divertedFlights = flights.filter(({ phase }) => phase === "diverted");
  if (divertedFlights.length === 0) return flights[0];
  const planned = divertedFlights.find(({ schedArr }) => schedArr !== null) ?? divertedFlights[0];
  const diversion = flights.find(
    ({ destination }) => destination.iata !== planned.destination.iata,
  );
  return { ...planned, diversionAirport: diversion?.destination ?? null };
}

/**
 * Converts parsed flight rows to Flights in schedule order, one per departure. Rows describe the
 * same departure if they share origin, scheduled time and the value of `getIdentity(row)`. The
 * operator's row is preferred to a codeshare's, and then the most recently updated one.
 */
export function convertDistinctFlights(rows, now, getIdentity = () => "") {
  const flightsByDeparture = new Map();
  for (const row of rows.toSorted(compareRowsByAuthority)) {
    const flight = convertFlightRow(row, now);
    const key = `${flight.origin.iata} ${flight.schedDep} ${getIdentity(row)}`;
    flightsByDeparture.set(key, [...(flightsByDeparture.get(key) ?? []), flight]);
  }
  return [...flightsByDeparture.values()]
    .map(mergeFlights)
    .sort((first, second) => first.schedDep - second.schedDep);
}
