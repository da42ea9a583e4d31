import { getLocalMinuteOfDay } from "../../reference/localTime.js";
import { getElapsedMin } from "../flightTraits.js";
import { convertToLogit } from "../math.js";
import { getMonthlyKeys } from "../statistics/definitions.js";

const MINUTES_PER_DAY = 24 * 60;
// Delays accumulate through the evening and past midnight, and reset before the first departures.
const OPERATING_DAY_START_MINUTE = 4 * 60;
const ANNUAL_LATE_SHARE = 0.2;

/** Returns the local hour from 4 to 28, so that 01:00 follows 23:00. */
export function getOperatingHour(time, { timeZone }) {
  const minute = getLocalMinuteOfDay(time, timeZone);
  return (minute < OPERATING_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute) / 60;
}

/** The monthly table describes US seasons only. */
function getSeasonLogit({ origin, destination }, monthlyKeys, statistics) {
  const lateShare = statistics.estimate("nationalLateShare", monthlyKeys);
  const isUsFlight = origin.countryCode === "US" || destination.countryCode === "US";
  if (lateShare === null || !isUsFlight) return 0;
  return convertToLogit(lateShare) - convertToLogit(ANNUAL_LATE_SHARE);
}

/** Returns what the timetable and the usual values imply. These inputs never change for a leg. */
export function readScheduleInputs(flight, keys, statistics) {
  const { origin, destination, schedDep, schedArr } = flight;
  const serviceDate = new Date(flight.serviceDate);
  const period = {
    year: keys.year,
    month: serviceDate.getUTCMonth() + 1,
    carrierCode: keys.carrier,
  };
  const originKeys = getMonthlyKeys({ ...period, airportIata: origin.iata });
  const destinationKeys = getMonthlyKeys({ ...period, airportIata: destination.iata });
  return {
    departureHour: getOperatingHour(schedDep, origin),
    arrivalHour: schedArr === null ? null : getOperatingHour(schedArr, destination),
    dayOfWeek: serviceDate.getUTCDay(),
    blockMin: schedArr === null ? null : getElapsedMin(schedDep, schedArr),
    seasonLogit: getSeasonLogit(flight, originKeys, statistics),
    originLateness: statistics.estimate("relativeLateShare", originKeys),
    destinationLateness: statistics.estimate("relativeLateShare", destinationKeys),
    excessLateShare: statistics.estimate("excessLateShare", keys),
    gateDelayMin: statistics.estimate("gateDelayMin", keys),
    routeOverrunMin: statistics.estimate("blockOverrunMin", keys),
  };
}
