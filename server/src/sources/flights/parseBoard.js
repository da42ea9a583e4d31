import { formatFlightCode } from "@chocks/core/flightCode";
import { getArrivalTime, getDepartureTime, hasDeparted } from "@chocks/core/status";
import { z } from "zod";

import { hasEnded } from "../../flights/flightProgress.js";
import { parseObject, parseRows } from "../parseRows.js";
import { convertDistinctFlights } from "./convertDistinctFlights.js";
import { flightRowSchema } from "./parseFlight.js";

const rowListSchema = z.array(z.unknown()).nullish();
const boardSchema = z
  .object({ departures: rowListSchema, arrivals: rowListSchema })
  .refine(({ departures, arrivals }) => departures !== undefined || arrivals !== undefined);

// A board row omits the board's own airport.
function addOwnAirport(rows, movementName, { iata, timeZone }) {
  return (rows ?? []).map((row) => ({
    ...row,
    [movementName]: { ...row?.[movementName], airport: { iata, timeZone } },
  }));
}

// Different flights can share an origin and a time, so a duplicate must also share the aircraft.
function getRowIdentity({ aircraft, callSign, number }) {
  return aircraft?.reg ?? callSign ?? formatFlightCode(number);
}

// A row whose next event is already overdue shows that the feed lags on that flight.
function clearLaggingUpdateTime(flight, now) {
  if (hasEnded(flight)) return flight;
  const nextEventTime = hasDeparted(flight.phase)
    ? getArrivalTime(flight)
    : getDepartureTime(flight);
  return nextEventTime >= now ? flight : { ...flight, liveUpdatedAt: null };
}

/** Returns the passenger Flights scheduled at `airport` from `startsAt` to `endsAt`. */
export function parseBoard(body, { airport, startsAt, endsAt, now, logger }) {
  const board = parseObject(body, boardSchema, logger);
  const completedRows = [
    ...addOwnAirport(board.departures, "departure", airport),
    ...addOwnAirport(board.arrivals, "arrival", airport),
  ];
  const rows = parseRows(completedRows, flightRowSchema, logger)
    .filter(({ isCargo, codeshareStatus }) => !isCargo && codeshareStatus !== "IsCodeshared")
    // Board rows have no update time of their own.
    .map((row) => ({ ...row, lastUpdatedUtc: now }));
  const flights = convertDistinctFlights(rows, now, getRowIdentity).map((flight) =>
    clearLaggingUpdateTime(flight, now),
  );
  // The feed also lists flights that were scheduled outside the interval and moved into it.
  const isOnBoard = ({ iata }, time) => iata === airport.iata && time >= startsAt && time <= endsAt;
  return {
    departures: flights.filter(({ origin, schedDep }) => isOnBoard(origin, schedDep)),
    arrivals: flights.filter(({ destination, schedArr }) => isOnBoard(destination, schedArr)),
  };
}
