import { formatFlightCode } from "@chocks/core/flightCode";
import { getArrivalTime, getDepartureTime } from "@chocks/core/status";

import { findFlightAircraftType } from "../aircraft/aircraftTypes.js";
import { describeStatus } from "../flights/describeStatus.js";
import { getLegId } from "../flights/flightRecord.js";
import { findInbound } from "../flights/rotation.js";
import { formatLocalTime } from "../reference/localTime.js";
import { estimateCrewDuty } from "./estimateCrewDuty.js";
import { projectRotation } from "./projectRotation.js";

function buildRotationLeg(leg, { flight, now }) {
  const { origin, destination } = leg;
  return {
    code: formatFlightCode(leg),
    from: origin.iata,
    to: destination.iata,
    fromCity: origin.city,
    toCity: destination.city,
    dep: formatLocalTime(getDepartureTime(leg), origin.timeZone),
    arr: formatLocalTime(getArrivalTime(leg), destination.timeZone),
    ...describeStatus(leg, now),
    isTrackedLeg: leg === flight,
  };
}

/** Returns the API's OpsInsight, or null for a cancelled flight. */
export function buildOperations(facts) {
  const { flight } = facts;
  if (flight.phase === "cancelled") return null;

  const projection = projectRotation(facts);
  const { isOvernightStay } = projection;
  const inbound = findInbound(facts);
  const isAircraftKnown = inbound !== null || findFlightAircraftType(facts) !== null;
  return {
    flightId: getLegId(flight),
    inbound: inbound === null ? null : buildRotationLeg(inbound, facts),
    inboundPredictedArr: formatLocalTime(projection.inboundPredictedArr, flight.origin.timeZone),
    isOvernightStay,
    plannedTurnMin: isOvernightStay ? null : projection.plannedTurnMin,
    predictedTurnMin: isOvernightStay ? null : projection.predictedTurnMin,
    minTurnMin: isAircraftKnown ? projection.minTurnMin : null,
    predictedDep: formatLocalTime(projection.predictedDep, flight.origin.timeZone),
    ...estimateCrewDuty(facts, projection),
    rotation: (facts.rotation ?? []).map((leg) => buildRotationLeg(leg, facts)),
  };
}
