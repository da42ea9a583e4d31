import { MINUTES_PER_DAY } from "@chocks/core/time";

import { getLocalMinuteOfDay } from "../../reference/localTime.js";
import { getElapsedMin } from "../flightTraits.js";
import { getSeasonLogit } from "./season.js";

// Delays accumulate through the evening and past midnight, and reset before the first departures.
const OPERATING_DAY_START_MINUTE = 4 * 60;

/** Returns the local hour from 4 to 28, so that 01:00 follows 23:00. */
export function getOperatingHour(time, { timeZone }) {
  const minute = getLocalMinuteOfDay(time, timeZone);
  return (minute < OPERATING_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute) / 60;
}

/** Returns what the timetable and the usual values imply. These inputs never change for a leg. */
export function readScheduleInputs(flight, usualValues) {
  const { origin, destination, schedDep, schedArr } = flight;
  const departureHour = getOperatingHour(schedDep, origin);
  return {
    departureHour,
    arrivalHour: schedArr === null ? null : getOperatingHour(schedArr, destination),
    dayOfWeek: new Date(flight.serviceDate).getUTCDay(),
    blockMin: schedArr === null ? null : getElapsedMin(schedDep, schedArr),
    seasonLogit: getSeasonLogit(flight, departureHour, usualValues.origin),
    origin: usualValues.origin,
    destination: usualValues.destination,
    excessLateShare: usualValues.excessLateShare,
    gateDelayMin: usualValues.gateDelayMin,
    logOverdueWait: usualValues.logOverdueWait,
    taxiOutMin: usualValues.taxiOutMin,
    taxiInMin: usualValues.taxiInMin,
  };
}
