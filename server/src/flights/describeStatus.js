import { deriveStatus, getDepartureTime, isLate } from "@chocks/core/status";
import { getMinutesBetween } from "@chocks/core/time";

import { hasLeftGate } from "./flightProgress.js";
import { hasFreshLiveReport, hasLiveData } from "./flightRecord.js";

/**
 * Returns whether a live report showed `flight` at the gate 15 minutes or more after its posted
 * departure. It compares the report's own time, so the clock alone never makes a flight late.
 */
export function isPostedDepartureObsolete(flight) {
  if (flight.phase === null || flight.phase === "cancelled" || hasLeftGate(flight)) return false;
  return isLate(getMinutesBetween(getDepartureTime(flight), flight.liveUpdatedAt));
}

function getDepartureDelayMin(flight) {
  const { phase, schedDep, estDep, actDep, liveUpdatedAt } = flight;
  if (isPostedDepartureObsolete(flight)) return getMinutesBetween(schedDep, liveUpdatedAt);
  const postedDelayMin = getMinutesBetween(schedDep, actDep ?? estDep);
  if (postedDelayMin !== null) return postedDelayMin;
  // At the gate, live data without an estimate means that the airline expects no delay.
  return hasLiveData(flight) && (phase === "scheduled" || phase === "boarding") ? 0 : null;
}

/** Once its departure is 15 minutes past, an old report no longer shows that a flight is on time. */
function isDepartureUnknown(flight, now) {
  return (
    isLate(getMinutesBetween(getDepartureTime(flight), now)) && !hasFreshLiveReport(flight, now)
  );
}

/** Returns the API status of a Flight at `now` and its delays, which compare gate times only. */
export function describeStatus(flight, now) {
  const depDelayMin = getDepartureDelayMin(flight);
  const status = deriveStatus(flight.phase ?? "scheduled", depDelayMin);
  const isUnknown = status === "scheduled" && isDepartureUnknown(flight, now);
  const postedArrival = isPostedDepartureObsolete(flight) ? null : flight.estArr;
  return {
    status,
    isLive: !isUnknown && hasLiveData(flight),
    depDelayMin: isUnknown ? null : depDelayMin,
    arrDelayMin: getMinutesBetween(flight.schedArr, flight.actArr ?? postedArrival),
  };
}
