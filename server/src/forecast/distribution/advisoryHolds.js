import { MS_PER_HOUR } from "@chocks/core/time";

import { hasLanded, hasLeftGate } from "../../flights/flightProgress.js";
import { getMinTurnMin } from "../../operations/minimumTurn.js";
import { getElapsedMin } from "../flightTraits.js";

// Assumed where the advisory states no average or no end.
const DEFAULT_DELAY_MIN = { ground_delay: 45, arrival_delay: 20, departure_delay: 20, deicing: 12 };
const DEFAULT_REMAINING_MS = MS_PER_HOUR;
// Held flights are released one at a time.
const RELEASE_QUEUE_MIN = 15;

function getReleaseDelayMin(scheduledTime, { endsAt }, now) {
  return getElapsedMin(scheduledTime, endsAt ?? now + DEFAULT_REMAINING_MS) + RELEASE_QUEUE_MIN;
}

function getAverageDelayMin({ averageDelayMin, type }) {
  return averageDelayMin ?? DEFAULT_DELAY_MIN[type];
}

/** Returns the delay that `advisory` imposes on a leg bound for its airport. */
function getArrivalHoldMin(advisory, leg, now) {
  if (advisory.type === "ground_stop") return getReleaseDelayMin(leg.schedDep, advisory, now);
  if (advisory.type !== "closure") return getAverageDelayMin(advisory);
  return getReleaseDelayMin(leg.schedArr ?? leg.estArr ?? leg.schedDep, advisory, now);
}

/** Returns how late `inbound` can arrive without delaying the flight. */
function getInboundSlackMin(inbound, facts) {
  if (inbound.schedArr === null) return 0;
  return Math.max(getElapsedMin(inbound.schedArr, facts.flight.schedDep) - getMinTurnMin(facts), 0);
}

function getInboundHoldMin(advisory, facts) {
  const [inbound] = facts.previousLegs;
  if (inbound === undefined || hasLanded(inbound) || hasLeftGate(facts.flight)) return 0;
  return getArrivalHoldMin(advisory, inbound, facts.now) - getInboundSlackMin(inbound, facts);
}

function getOriginHoldMin(advisory, facts) {
  if (["departure_delay", "deicing"].includes(advisory.type)) return getAverageDelayMin(advisory);
  const inboundHoldMin = getInboundHoldMin(advisory, facts);
  if (advisory.type !== "closure") return inboundHoldMin;
  return Math.max(getReleaseDelayMin(facts.flight.schedDep, advisory, facts.now), inboundHoldMin);
}

/** Returns `{ advisory, airport, holdMin }` for each advisory in force, longest hold first. */
export function listAdvisoryHolds(facts) {
  const { flight, origin, destination, now } = facts;
  const originHolds = (origin.advisories ?? []).map((advisory) => ({
    advisory,
    airport: flight.origin,
    holdMin: getOriginHoldMin(advisory, facts),
  }));
  const destinationHolds = (destination.advisories ?? []).map((advisory) => ({
    advisory,
    airport: flight.destination,
    holdMin: getArrivalHoldMin(advisory, flight, now),
  }));
  return [...originHolds, ...destinationHolds].sort((left, right) => right.holdMin - left.holdMin);
}
