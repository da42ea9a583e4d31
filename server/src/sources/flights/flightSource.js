import { getDaysBetween, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { getOperatorCode } from "../../flights/flightRecord.js";
import { getLocalDate, getZoneOffsetMin } from "../../reference/localTime.js";
import { FEED_UNITS } from "../feedUnits.js";
import { parseRows } from "../parseRows.js";
import { createSourceError } from "../sourceError.js";
import { convertDistinctFlights } from "./convertDistinctFlights.js";
import { parseAircraft } from "./parseAircraft.js";
import { parseBoard } from "./parseBoard.js";
import { flightRowSchema } from "./parseFlight.js";

const MAX_BOARD_RANGE_MS = 12 * MS_PER_HOUR;
const BOARD_QUERY = {
  withLeg: true,
  withCancelled: true,
  withCodeshared: false,
  withCargo: false,
  withPrivate: false,
};

// The feed takes clock times at most 12 hours apart, and 12 hours span 13 when clocks go forward.
function formatLocalRange(startsAt, endsAt, timeZone) {
  const [localStart, localEnd] = [startsAt, endsAt].map(
    (time) => time + getZoneOffsetMin(time, timeZone) * MS_PER_MINUTE,
  );
  return [Math.max(localStart, localEnd - MAX_BOARD_RANGE_MS), localEnd].map((localTime) =>
    new Date(localTime).toISOString().slice(0, "YYYY-MM-DDTHH:mm".length),
  );
}

// The feed may answer a codeshare with its operator's number. An ICAO carrier code, in contrast,
// is answered with the same airline's IATA code, and that one is kept.
function applyTicketNumber(flight, { carrierCode, flightNumber }) {
  const isSameCarrier = flight.carrierCode === carrierCode;
  const isIcaoAlias = carrierCode.length === 3 && flight.flightNumber === flightNumber;
  if (isSameCarrier || isIcaoAlias) return { ...flight, flightNumber };
  const operatorCode = getOperatorCode(flight);
  return { ...flight, carrierCode, flightNumber, operatorCode, airlineName: null };
}

/** Returns `sources.flights` for a feed in AeroDataBox's format. */
export function createFlightSource({ client, clock, logger, reachDays }) {
  async function fetchRowsDepartingOn(serviceDate, searchSegments, callOptions) {
    if (getDaysBetween(getLocalDate(clock.now(), "UTC"), serviceDate) > reachDays) {
      throw createSourceError("schedule_not_published");
    }
    // By default the date also matches arrivals, which adds yesterday's overnight flight.
    const body = await client.fetchJson(["flights", ...searchSegments, serviceDate], {
      ...callOptions,
      query: { dateLocalRole: "Departure" },
    });
    return parseRows(body, flightRowSchema, logger).filter(({ departure }) =>
      departure.scheduledTime.local.startsWith(serviceDate),
    );
  }

  async function fetchFlightsByNumber({ serviceDate, ...ticketNumber }, { priority } = {}) {
    const rows = await fetchRowsDepartingOn(
      serviceDate,
      ["number", `${ticketNumber.carrierCode}${ticketNumber.flightNumber}`],
      { priority, unitCount: FEED_UNITS.fetchFlightsByNumber },
    );
    const passengerRows = rows.filter(({ isCargo }) => !isCargo);
    return convertDistinctFlights(passengerRows, clock.now()).map((flight) =>
      applyTicketNumber(flight, ticketNumber),
    );
  }

  // Cargo legs stay in a rotation, because they move the aircraft too.
  async function fetchFlightsByRegistration({ registration, serviceDate }, { priority } = {}) {
    const rows = await fetchRowsDepartingOn(serviceDate, ["reg", registration], {
      priority,
      unitCount: FEED_UNITS.fetchFlightsByRegistration,
    });
    return convertDistinctFlights(rows, clock.now());
  }

  async function fetchAircraft({ registration }, { priority } = {}) {
    const body = await client.fetchJson(["aircrafts", "reg", registration], {
      priority,
      unitCount: FEED_UNITS.fetchAircraft,
      noContentBody: null,
    });
    return body === null ? null : parseAircraft(body, { now: clock.now(), logger });
  }

  async function fetchAirportBoard({ airport, startsAt, endsAt }, { priority } = {}) {
    const localRange = formatLocalRange(startsAt, endsAt, airport.timeZone);
    const pathSegments = ["flights", "airports", "iata", airport.iata, ...localRange];
    const body = await client.fetchJson(pathSegments, {
      priority,
      unitCount: FEED_UNITS.fetchAirportBoard,
      query: BOARD_QUERY,
      noContentBody: { departures: [], arrivals: [] },
    });
    return parseBoard(body, { airport, startsAt, endsAt, now: clock.now(), logger });
  }

  return { fetchFlightsByNumber, fetchFlightsByRegistration, fetchAircraft, fetchAirportBoard };
}
