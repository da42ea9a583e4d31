// Encodes server records in the flight feed's format: the inverse of sources/flights.
import { formatFlightCode } from "@chocks/core/flightCode";

import { hasLiveData } from "../../flights/flightRecord.js";
import { formatLocalTime } from "../../reference/localTime.js";
import { OPERATOR_CODE_BY_CALLSIGN_PREFIX } from "../../sources/flights/findOperatorCode.js";

const FEED_STATUS_BY_PHASE = {
  scheduled: "Expected",
  delayed: "Delayed",
  boarding: "Boarding",
  departed: "Departed",
  airborne: "EnRoute",
  landed: "Arrived",
  arrived: "Arrived",
  cancelled: "Canceled",
  diverted: "Diverted",
};

const CALLSIGN_PREFIX_BY_OPERATOR_CODE = new Map(
  Object.entries(OPERATOR_CODE_BY_CALLSIGN_PREFIX).map(([prefix, code]) => [code, prefix]),
);

function encodeUtcTime(epochMs) {
  return `${new Date(epochMs).toISOString().slice(0, 16).replace("T", " ")}Z`;
}

export function encodeTime(epochMs, timeZone) {
  if (epochMs === null) return undefined;
  const local = formatLocalTime(epochMs, timeZone).replace(/T(\d{2}:\d{2}):\d{2}/, " $1");
  return { utc: encodeUtcTime(epochMs), local };
}

function encodeAirport({ icao, iata, name, city, latitude, longitude, countryCode, timeZone }) {
  const location = { lat: latitude, lon: longitude };
  return { icao, iata, name, municipalityName: city, location, countryCode, timeZone };
}

function encodeMovement({ airport, scheduled, revised, runway, terminal, gate, isLive }) {
  return {
    airport: encodeAirport(airport),
    scheduledTime: encodeTime(scheduled, airport.timeZone),
    revisedTime: encodeTime(revised, airport.timeZone),
    runwayTime: encodeTime(runway, airport.timeZone),
    terminal,
    gate,
    quality: isLive ? ["Basic", "Live"] : ["Basic"],
  };
}

export function encodeFlight(flight) {
  const isLive = hasLiveData(flight);
  const callsignPrefix = CALLSIGN_PREFIX_BY_OPERATOR_CODE.get(flight.operatorCode);
  return {
    departure: encodeMovement({
      airport: flight.origin,
      scheduled: flight.schedDep,
      revised: flight.actDep ?? flight.estDep,
      runway: flight.actTakeoff,
      terminal: flight.depTerminal,
      gate: flight.depGate,
      isLive,
    }),
    arrival: encodeMovement({
      airport: flight.destination,
      scheduled: flight.schedArr,
      revised: flight.actArr ?? flight.estArr,
      runway: flight.actLanding,
      terminal: flight.arrTerminal,
      gate: flight.arrGate,
      isLive,
    }),
    lastUpdatedUtc: encodeUtcTime(flight.liveUpdatedAt ?? flight.actArr ?? 0),
    number: formatFlightCode(flight),
    callSign: callsignPrefix && `${callsignPrefix}${flight.flightNumber}`,
    status: FEED_STATUS_BY_PHASE[flight.phase] ?? "Unknown",
    codeshareStatus: "IsOperator",
    isCargo: false,
    aircraft: { reg: flight.registration, model: flight.aircraftModel },
    airline: { name: flight.airlineName, iata: flight.carrierCode },
  };
}

function encodeBoardRow(flight, movementName) {
  const { lastUpdatedUtc, ...row } = encodeFlight(flight);
  const { airport, ...ownMovement } = row[movementName];
  return { ...row, [movementName]: ownMovement };
}

export function encodeBoard({ departures, arrivals }) {
  return {
    departures: departures.map((flight) => encodeBoardRow(flight, "departure")),
    arrivals: arrivals.map((flight) => encodeBoardRow(flight, "arrival")),
  };
}

export function encodeAircraft({ registration, typeCode, model, builtYear }) {
  const rolloutDate = builtYear === null ? null : `${builtYear}-07-01`;
  return { reg: registration, active: true, icaoCode: typeCode, typeName: model, rolloutDate };
}
