import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

const CODESHARE_SCHEDULE_TOLERANCE_MS = 15 * MS_PER_MINUTE;
const MAX_CONTINUOUS_STOP_MS = 4 * MS_PER_HOUR;

/** A search by registration returns the operator's number, so route and time also identify a leg. */
function isSameLeg(first, second) {
  if (first.origin.iata !== second.origin.iata) return false;
  const hasSameNumber =
    first.flightNumber === second.flightNumber &&
    first.carrierCode === second.carrierCode &&
    first.serviceDate === second.serviceDate;
  const hasSameSchedule =
    first.destination.iata === second.destination.iata &&
    Math.abs(first.schedDep - second.schedDep) <= CODESHARE_SCHEDULE_TOLERANCE_MS;
  return hasSameNumber || hasSameSchedule;
}

function endsAtOrigin(leg, nextLeg) {
  const endAirport = leg.phase === "diverted" ? leg.diversionAirport : leg.destination;
  return endAirport?.iata === nextLeg.origin.iata;
}

function hasShortStop(leg, nextLeg) {
  return nextLeg.schedDep - (leg.schedArr ?? leg.schedDep) <= MAX_CONTINUOUS_STOP_MS;
}

function sortOperatedLegs(flight, rotationFlights) {
  const legs = rotationFlights.filter(
    (leg) => leg.phase !== "cancelled" && !isSameLeg(leg, flight),
  );
  legs.push(flight);
  legs.sort((first, second) => first.schedDep - second.schedDep);
  return legs.filter((leg, index) => index === 0 || !isSameLeg(legs[index - 1], leg));
}

/** The day starts after the last long stop before the service date, and includes the preceding leg. */
function findDayStartIndex(legs, flight) {
  let startIndex = legs.findIndex((leg) => leg.serviceDate >= flight.serviceDate);
  while (startIndex > 0 && hasShortStop(legs[startIndex - 1], legs[startIndex])) startIndex -= 1;
  return legs[startIndex] === flight ? Math.max(startIndex - 1, 0) : startIndex;
}

/** Returns the aircraft's day in schedule order. `flight` itself replaces its row in the result. */
export function buildRotation(flight, rotationFlights) {
  const legs = sortOperatedLegs(flight, rotationFlights);
  const lastIndex = legs.findLastIndex((leg) => leg.serviceDate <= flight.serviceDate);
  return legs.slice(findDayStartIndex(legs, flight), lastIndex + 1);
}

/** Returns the unbroken chain of legs that leads to `flight`, latest first. */
export function findPreviousLegs(flight, rotation) {
  const previousLegs = [];
  for (let index = rotation.indexOf(flight); index > 0; index -= 1) {
    if (!endsAtOrigin(rotation[index - 1], rotation[index])) break;
    previousLegs.push(rotation[index - 1]);
  }
  return previousLegs;
}

/** Returns the leg that was due to bring the aircraft but diverted to another airport, or null. */
export function findDivertedInbound({ flight, rotation }) {
  const precedingLeg = rotation?.[rotation.indexOf(flight) - 1];
  if (precedingLeg === undefined || endsAtOrigin(precedingLeg, flight)) return null;
  return precedingLeg.destination.iata === flight.origin.iata ? precedingLeg : null;
}

/** Returns the inbound to show, which unlike `previousLegs[0]` can be a diverted one, or null. */
export function findInbound(facts) {
  return facts.previousLegs[0] ?? findDivertedInbound(facts);
}
