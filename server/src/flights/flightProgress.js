// A source can report a phase without its time, or a time without the phase, so both are checked.
import { getDepartureTime, hasDeparted } from "@chocks/core/status";

import { hasFreshLiveReport } from "./flightRecord.js";

export function hasArrived(flight) {
  return flight.phase === "arrived" || flight.actArr !== null;
}

export function hasLanded(flight) {
  return flight.phase === "landed" || flight.actLanding !== null || hasArrived(flight);
}

export function hasTakenOff(flight) {
  const isInFlight = flight.phase === "airborne" || flight.phase === "diverted";
  return isInFlight || flight.actTakeoff !== null || hasLanded(flight);
}

export function hasLeftGate(flight) {
  return hasDeparted(flight.phase) || flight.actDep !== null || hasTakenOff(flight);
}

/** Returns whether the outcome of `flight` is known: arrived, cancelled or diverted. */
export function hasEnded(flight) {
  return flight.phase === "cancelled" || flight.phase === "diverted" || hasArrived(flight);
}

/** Returns the posted gate departure, or `now` if a fresh live report shows that it is overdue. */
export function getExpectedDeparture(flight, now) {
  const departureTime = getDepartureTime(flight);
  const isOverdue = departureTime < now && !hasLeftGate(flight) && hasFreshLiveReport(flight, now);
  return isOverdue ? now : departureTime;
}

/** Returns the posted gate arrival, else the schedule shifted by the departure delay, or null. */
export function getExpectedArrival(flight, now) {
  const { schedDep, schedArr, estArr, actArr } = flight;
  if (actArr !== null) return actArr;
  if (schedArr === null || (estArr !== null && hasLeftGate(flight))) return estArr;
  // Airlines often post a departure delay without revising the arrival.
  const shiftedArrival = schedArr + getExpectedDeparture(flight, now) - schedDep;
  return Math.max(shiftedArrival, estArr ?? shiftedArrival);
}
