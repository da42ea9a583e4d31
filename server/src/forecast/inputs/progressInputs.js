import { hasLanded, hasLeftGate } from "../../flights/flightProgress.js";
import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import { projectDeparture } from "../../operations/projectLeg.js";
import { getElapsedMin } from "../flightTraits.js";
import { estimateOverrunMin, projectUsualArrival, TYPICAL_OVERRUN_MIN } from "./usualTimes.js";

/** The latest event of the flight whose time is known. */
export const STAGE = { atGate: 0, leftGate: 1, tookOff: 2, landed: 3 };

// Most flights leave a few minutes early, so from here on "has not left" is evidence of a delay.
export const LAST_UNINFORMATIVE_LEAD_MIN = 15;

function getStage(flight) {
  if (flight.actLanding !== null) return STAGE.landed;
  if (flight.actTakeoff !== null || hasLanded(flight)) return STAGE.tookOff;
  return hasLeftGate(flight) ? STAGE.leftGate : STAGE.atGate;
}

function getLeadMin({ flight, now }) {
  const leadMin = getElapsedMin(now, flight.schedDep);
  if (leadMin >= LAST_UNINFORMATIVE_LEAD_MIN) return leadMin;
  if (!hasFreshLiveReport(flight, now)) return LAST_UNINFORMATIVE_LEAD_MIN;
  const reportedLeadMin = getElapsedMin(flight.liveUpdatedAt, flight.schedDep);
  return Math.min(reportedLeadMin, LAST_UNINFORMATIVE_LEAD_MIN);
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
  const { flight } = facts;
  const stage = getStage(flight);
  const isAtGate = stage === STAGE.atGate;
  // History has no posted estimates. At the gate the rules apply them; afterwards the projection does.
  const projectedFlight = isAtGate ? { ...flight, estDep: null, estArr: null } : flight;
  return {
    stage,
    leadMin: isAtGate ? getLeadMin(facts) : null,
    overrunMin: estimateOverrunMin(flight, usualValues),
    projectedDelayMin: projectDelayMin({ ...facts, flight: projectedFlight }, usualValues),
  };
}
