import { hasLanded, hasLeftGate } from "../../flights/flightProgress.js";
import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import { ROTATION_HORIZON_MS } from "../../flights/relevantInputs.js";
import { projectDeparture } from "../../operations/projectLeg.js";
import { getElapsedMin } from "../flightTraits.js";
import {
  estimateOverrunMin,
  isKnownToBeTaxiing,
  projectUsualArrival,
  TYPICAL_OVERRUN_MIN,
} from "./usualTimes.js";

// Most flights leave a few minutes early, so from here on "has not left" is evidence of a delay.
export const LAST_UNINFORMATIVE_LEAD_MIN = 15;

/** Returns the minutes to scheduled departure at which the flight is known to be at the gate. */
export function getLeadMin(flight, now) {
  const leadMin = getElapsedMin(now, flight.schedDep);
  if (leadMin >= LAST_UNINFORMATIVE_LEAD_MIN) return leadMin;
  if (!hasFreshLiveReport(flight, now)) return LAST_UNINFORMATIVE_LEAD_MIN;
  const reportedLeadMin = getElapsedMin(flight.liveUpdatedAt, flight.schedDep);
  return Math.min(reportedLeadMin, LAST_UNINFORMATIVE_LEAD_MIN);
}

/** Each stage has its own trees, because the same input means different things at each. */
export function getStage(flight, now) {
  if (flight.actLanding !== null) return "landed";
  if (flight.actTakeoff !== null || hasLanded(flight)) return "tookOff";
  if (hasLeftGate(flight)) return "leftGate";
  if (flight.schedDep - now > ROTATION_HORIZON_MS) return "distant";
  return getLeadMin(flight, now) > 0 ? "notDue" : "overdue";
}

/** Returns how long the flight is known to have been taxiing, out or in, or null. */
function getTaxiElapsedMin(facts) {
  const { flight, now } = facts;
  if (isKnownToBeTaxiing(flight, facts)) return getElapsedMin(flight.actDep, flight.liveUpdatedAt);
  if (flight.actLanding === null) return null;
  return hasFreshLiveReport(flight, now)
    ? getElapsedMin(flight.actLanding, flight.liveUpdatedAt)
    : 0;
}

function projectDelayMin(facts, usualValues) {
  const { flight, now } = facts;
  if (flight.schedArr === null) {
    const departure = projectDeparture(flight, -Infinity, now);
    return getElapsedMin(flight.schedDep, departure) + TYPICAL_OVERRUN_MIN;
  }
  const context = { facts, usualValues, aircraftReadyAt: -Infinity };
  return getElapsedMin(flight.schedArr, projectUsualArrival(flight, context));
}

/** `projectedDelayMin` is the arrival delay implied by the flight's own progress alone. */
export function readProgressInputs(facts, usualValues) {
  const { flight, now } = facts;
  const isAtGate = !hasLeftGate(flight);
  // History has no posted estimates. At the gate the rules apply them; afterwards the projection
  // does.
  const projectedFlight = isAtGate ? { ...flight, estDep: null, estArr: null } : flight;
  return {
    stage: getStage(flight, now),
    leadMin: isAtGate ? getLeadMin(flight, now) : null,
    taxiElapsedMin: getTaxiElapsedMin(facts),
    overrunMin: estimateOverrunMin(flight, usualValues),
    projectedDelayMin: projectDelayMin({ ...facts, flight: projectedFlight }, usualValues),
  };
}
