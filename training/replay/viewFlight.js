import { MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { createFlight } from "@chocks/server/flights/flightRecord";
import { TYPICAL_TAXI_OUT_MIN } from "@chocks/server/operations/projectLeg";

const AIRCRAFT_ASSIGNMENT_LEAD_MS = MS_PER_DAY;
// Used only for the phase of a flight whose file has no wheels-off column.
const ASSUMED_TAXI_OUT_MS = TYPICAL_TAXI_OUT_MIN * MS_PER_MINUTE;

function getPastTime(time, now) {
  return time !== null && time <= now ? time : null;
}

/** BTS does not record when a cancellation or a diversion became known. */
function getOutcomeTime({ phase, schedDep, schedArr, actDep, actArr }) {
  if (phase === "cancelled") return schedDep;
  return phase === "diverted" ? actDep + (schedArr - schedDep) : actArr;
}

function getPhase(flight, now) {
  if (getOutcomeTime(flight) <= now) return flight.phase;
  if (getPastTime(flight.actDep, now) === null) return "scheduled";
  if (getPastTime(flight.actLanding, now) !== null) return "landed";
  const takeoffTime = flight.actTakeoff ?? flight.actDep + ASSUMED_TAXI_OUT_MS;
  return takeoffTime <= now ? "airborne" : "departed";
}

/** Returns a historical flight as a feed with no lag would have reported it at `now`. */
export function viewFlight(flight, now) {
  if (getPastTime(flight.actArr, now) !== null) return flight;
  const isLive = flight.schedDep - now <= AIRCRAFT_ASSIGNMENT_LEAD_MS;
  return createFlight({
    carrierCode: flight.carrierCode,
    flightNumber: flight.flightNumber,
    serviceDate: flight.serviceDate,
    origin: flight.origin,
    destination: flight.destination,
    phase: getPhase(flight, now),
    schedDep: flight.schedDep,
    schedArr: flight.schedArr,
    actDep: getPastTime(flight.actDep, now),
    actTakeoff: getPastTime(flight.actTakeoff, now),
    actLanding: getPastTime(flight.actLanding, now),
    registration: isLive ? flight.registration : null,
    liveUpdatedAt: isLive ? now : null,
  });
}
