import { MINUTES_PER_DAY } from "@chocks/core/time";

import { getLocalMinuteOfDay } from "../../reference/localTime.js";
import { getElapsedMin } from "../flightTraits.js";
import { convertToLogit } from "../math.js";

// Delays accumulate through the evening and past midnight, and reset before the first departures.
const OPERATING_DAY_START_MINUTE = 4 * 60;
const ANNUAL_LATE_SHARE = 0.2;

/** Returns the local hour from 4 to 28, so that 01:00 follows 23:00. */
export function getOperatingHour(time, { timeZone }) {
  const minute = getLocalMinuteOfDay(time, timeZone);
  return (minute < OPERATING_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute) / 60;
}

/** The monthly table describes US seasons only. */
function getSeasonLogit({ origin, destination }, { nationalLateShare }) {
  const isUsFlight = origin.countryCode === "US" || destination.countryCode === "US";
  if (nationalLateShare === null || !isUsFlight) return 0;
  return convertToLogit(nationalLateShare) - convertToLogit(ANNUAL_LATE_SHARE);
}

/** Returns what the timetable and the usual values imply. These inputs never change for a leg. */
export function readScheduleInputs(flight, usualValues) {
  const { origin, destination, schedDep, schedArr } = flight;
  return {
    departureHour: getOperatingHour(schedDep, origin),
    arrivalHour: schedArr === null ? null : getOperatingHour(schedArr, destination),
    dayOfWeek: new Date(flight.serviceDate).getUTCDay(),
    blockMin: schedArr === null ? null : getElapsedMin(schedDep, schedArr),
    seasonLogit: getSeasonLogit(flight, usualValues.origin),
    origin: usualValues.origin,
    destination: usualValues.destination,
    excessLateShare: usualValues.excessLateShare,
    gateDelayMin: usualValues.gateDelayMin,
    logOverdueWait: usualValues.logOverdueWait,
    taxiInMin: usualValues.taxiInMin,
    routeOverrunMin: usualValues.blockOverrunMin,
  };
}
