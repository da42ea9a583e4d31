// The BTS "Reporting Carrier On-Time Performance" table.
import { isServiceDate } from "@chocks/core/serviceDate";
import { MINUTES_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { createFlight } from "@chocks/server/flights/flightRecord";
import { findAirport } from "@chocks/server/reference/airports";
import { convertLocalToEpochMs } from "@chocks/server/reference/localTime";
import { LRUCache } from "lru-cache";

import { parseNumber, requireNumber, requireText, RowError } from "./fields.js";

// Without a delay column, a clock time more than this far ahead of schedule is on the next day.
const MAX_EARLY_DEPARTURE_MIN = 120;
const MAX_TIME_RECOVERED_MIN = 180;

const dateValidity = new LRUCache({ max: 1000, memoMethod: isServiceDate });
// Millions of flights share a few thousand strings. One copy of each saves memory and hashing.
const internedStrings = new LRUCache({ max: 50_000, memoMethod: (text) => text });

function parseDate(row) {
  if (row.FlightDate === null || !dateValidity.memo(row.FlightDate)) {
    throw new RowError(row, "FlightDate", "YYYY-MM-DD");
  }
  return internedStrings.memo(row.FlightDate);
}

function parseAirport(row, column) {
  const airport = findAirport(requireText(row, column).toUpperCase());
  if (airport === null) throw new RowError(row, column, "a known IATA airport code");
  return airport;
}

/** Converts local hhmm to minutes after midnight, or null if missing. 2400 becomes 1440. */
function parseClockTime(row, column) {
  const hhmm = parseNumber(row, column);
  if (hhmm === null) return null;
  if (!Number.isInteger(hhmm) || hhmm < 0 || hhmm > 2400 || hhmm % 100 >= 60) {
    throw new RowError(row, column, "hhmm");
  }
  return Math.floor(hhmm / 100) * 60 + (hhmm % 100);
}

function requireClockTime(row, column) {
  requireText(row, column);
  return parseClockTime(row, column);
}

/** Returns the minutes from `startColumn` to `endColumn`, wrapped into one day from `minimum`. */
function getClockDifferenceMin(row, startColumn, endColumn, minimum = 0) {
  const differenceMin = requireClockTime(row, endColumn) - requireClockTime(row, startColumn);
  return differenceMin - MINUTES_PER_DAY * Math.floor((differenceMin - minimum) / MINUTES_PER_DAY);
}

/** Allegiant reports its registrations without the leading N. */
function parseRegistration(row) {
  if (row.Tail_Number === null) return null;
  return internedStrings.memo(row.Tail_Number.toUpperCase().replace(/^(?=\d)/, "N"));
}

function parseScheduledArrival(row, schedDep, destination) {
  const blockMin = parseNumber(row, "CRSElapsedTime");
  if (blockMin > 0) return schedDep + blockMin * MS_PER_MINUTE;
  const arrivalMinute = requireClockTime(row, "CRSArrTime");
  // The local arrival date can precede the departure date, across the date line or near midnight.
  for (let dayOffset = -1; ; dayOffset += 1) {
    const minute = arrivalMinute + dayOffset * MINUTES_PER_DAY;
    const schedArr = convertLocalToEpochMs(row.FlightDate, minute, destination.timeZone);
    if (schedArr > schedDep) return schedArr;
  }
}

function parseDeparture(row, schedDep) {
  const delayMin =
    parseNumber(row, "DepDelay") ??
    getClockDifferenceMin(row, "CRSDepTime", "DepTime", -MAX_EARLY_DEPARTURE_MIN);
  return schedDep + delayMin * MS_PER_MINUTE;
}

function parseArrival(row, schedArr, departureDelayMin) {
  const delayMin =
    parseNumber(row, "ArrDelay") ??
    getClockDifferenceMin(row, "CRSArrTime", "ArrTime", departureDelayMin - MAX_TIME_RECOVERED_MIN);
  return schedArr + delayMin * MS_PER_MINUTE;
}

/** Returns a taxi duration, or null if a time is missing or the duration reaches `limitMs`. */
function parseTaxiMs(row, startColumn, endColumn, limitMs) {
  if (row[startColumn] === null || row[endColumn] === null) return null;
  const taxiMs = getClockDifferenceMin(row, startColumn, endColumn) * MS_PER_MINUTE;
  return taxiMs < limitMs ? taxiMs : null;
}

function parseOutcome(row, schedDep, schedArr) {
  if (requireNumber(row, "Cancelled") !== 0) return { phase: "cancelled" };
  const actDep = parseDeparture(row, schedDep);
  if (requireNumber(row, "Diverted") !== 0) {
    const taxiOutMs = parseTaxiMs(row, "DepTime", "WheelsOff", schedArr - schedDep);
    return {
      phase: "diverted",
      actDep,
      actTakeoff: taxiOutMs === null ? null : actDep + taxiOutMs,
    };
  }

  const actArr = parseArrival(row, schedArr, (actDep - schedDep) / MS_PER_MINUTE);
  if (actArr <= actDep) throw new RowError(row, "ArrTime", "a time after the departure");
  const taxiOutMs = parseTaxiMs(row, "DepTime", "WheelsOff", actArr - actDep);
  const actTakeoff = taxiOutMs === null ? null : actDep + taxiOutMs;
  const taxiInMs = parseTaxiMs(row, "WheelsOn", "ArrTime", actArr - (actTakeoff ?? actDep));
  const actLanding = taxiInMs === null ? null : actArr - taxiInMs;
  return { phase: "arrived", actDep, actTakeoff, actLanding, actArr };
}

function parseRow(row) {
  const serviceDate = parseDate(row);
  const origin = parseAirport(row, "Origin");
  const destination = parseAirport(row, "Dest");
  const departureMinute = requireClockTime(row, "CRSDepTime");
  const schedDep = convertLocalToEpochMs(serviceDate, departureMinute, origin.timeZone);
  const schedArr = parseScheduledArrival(row, schedDep, destination);
  const { phase, actDep, actTakeoff, actLanding, actArr } = parseOutcome(row, schedDep, schedArr);
  return createFlight({
    carrierCode: internedStrings.memo(requireText(row, "Reporting_Airline").toUpperCase()),
    flightNumber: String(requireNumber(row, "Flight_Number_Reporting_Airline")),
    registration: parseRegistration(row),
    serviceDate,
    origin,
    destination,
    phase,
    schedDep,
    actDep,
    actTakeoff,
    actLanding,
    schedArr,
    actArr,
  });
}

export const flightFormat = {
  requiredColumns: [
    "FlightDate",
    "Reporting_Airline",
    "Flight_Number_Reporting_Airline",
    "Tail_Number",
    "Origin",
    "Dest",
    "CRSDepTime",
    "DepTime",
    "CRSArrTime",
    "ArrTime",
    "Cancelled",
    "Diverted",
  ],
  optionalColumns: ["DepDelay", "ArrDelay", "WheelsOff", "WheelsOn", "CRSElapsedTime"],
  parseRow,
};
