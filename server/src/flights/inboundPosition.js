// Uses the aircraft's position to correct an inbound leg on which the flight feed lags.
import { getDepartureTime } from "@chocks/core/status";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";
import geolib from "geolib";

import { TAXI_IN_MS } from "../operations/projectLeg.js";
import { getDistanceKm, KM_PER_NAUTICAL_MILE } from "../reference/distance.js";
import { getExpectedArrival, hasLanded, hasLeftGate } from "./flightProgress.js";
import { hasFreshLiveReport } from "./flightRecord.js";

const AIRBORNE_POSITION_MAX_AGE_MS = 15 * MS_PER_MINUTE;
const AIRPORT_RADIUS_KM = 8;
const TERMINAL_AREA_RADIUS_KM = 100;
const MAX_ROUTE_LENGTH_RATIO = 1.25;
const MAX_TRACK_ERROR_DEG = 60;
const MIN_CRUISE_ALTITUDE_FT = 20_000;
const TYPICAL_CRUISE_SPEED_KT = 420;
const MAX_GROUND_SPEED_KT = 650;
const APPROACH_ALLOWANCE_MS = 8 * MS_PER_MINUTE;
const MIN_ROUND_TRIP_MS = 90 * MS_PER_MINUTE;

function getFlyingTimeMs(distanceKm, speedKt) {
  return Math.round((distanceKm / (speedKt * KM_PER_NAUTICAL_MILE)) * MS_PER_HOUR);
}

function isHeadingToward(position, airport) {
  if (position.trackDeg === null) return false;
  const errorDeg = Math.abs(geolib.getGreatCircleBearing(position, airport) - position.trackDeg);
  return Math.min(errorDeg, 360 - errorDeg) <= MAX_TRACK_ERROR_DEG;
}

/** If so, an aircraft at or near the origin may still be starting that earlier leg. */
function hasPendingLegFromOrigin({ flight, previousLegs }) {
  if (hasLeftGate(previousLegs[0])) return false;
  const lastLegFromOrigin = previousLegs.find((leg) => leg.origin.iata === flight.origin.iata);
  return lastLegFromOrigin !== undefined && !hasLanded(lastLegFromOrigin);
}

function isInboundLanded(position, facts) {
  const [inbound] = facts.previousLegs;
  const routeKm = getDistanceKm(inbound.origin, inbound.destination);
  const earliestLanding =
    (inbound.actDep ?? inbound.schedDep) + getFlyingTimeMs(routeKm, MAX_GROUND_SPEED_KT);
  return (
    getDistanceKm(position, inbound.destination) <= AIRPORT_RADIUS_KM &&
    (position.landedAt ?? position.seenAt) >= earliestLanding &&
    !hasPendingLegFromOrigin(facts)
  );
}

/** A position names the aircraft but not its leg, so it must fit the inbound's route. */
function isInboundAirborne(position, facts) {
  const [inbound] = facts.previousLegs;
  if (facts.now - position.seenAt > AIRBORNE_POSITION_MAX_AGE_MS) return false;

  const routeKm = getDistanceKm(inbound.origin, inbound.destination);
  const remainingKm = getDistanceKm(position, inbound.destination);
  const pathKm = getDistanceKm(inbound.origin, position) + remainingKm;
  if (pathKm > routeKm * MAX_ROUTE_LENGTH_RATIO + TERMINAL_AREA_RADIUS_KM) return false;
  if (remainingKm <= routeKm && isHeadingToward(position, inbound.destination)) return true;

  // From the scheduled departure on, an aircraft that heads away may be flying the tracked leg.
  if (position.seenAt >= facts.flight.schedDep) return false;
  if (hasLeftGate(inbound)) return true;
  return remainingKm <= TERMINAL_AREA_RADIUS_KM && !hasPendingLegFromOrigin(facts);
}

function estimateLandedArrival(position, inbound) {
  if (position.landedAt) return position.landedAt + TAXI_IN_MS;
  // The landing was not observed, so the position is only an upper bound on the arrival.
  const latestArrival = position.seenAt + TAXI_IN_MS;
  return Math.min(getExpectedArrival(inbound, position.seenAt) ?? latestArrival, latestArrival);
}

function estimateAirborneArrival(position, inbound) {
  // The speed in a climb or descent does not represent the rest of the flight.
  const isCruising = position.altitudeFt >= MIN_CRUISE_ALTITUDE_FT && position.groundSpeedKt > 0;
  const speedKt = isCruising ? position.groundSpeedKt : TYPICAL_CRUISE_SPEED_KT;
  const flyingTimeMs = getFlyingTimeMs(getDistanceKm(position, inbound.destination), speedKt);
  return position.seenAt + flyingTimeMs + APPROACH_ALLOWANCE_MS + TAXI_IN_MS;
}

/** Returns whether the feed's report on `inbound` is stale or overdue, so that a position helps. */
export function needsPosition(inbound, now) {
  const hasCoordinates = inbound.origin.latitude !== null && inbound.destination.latitude !== null;
  if (!hasCoordinates || hasLanded(inbound) || inbound.phase === "diverted") return false;
  if (!hasFreshLiveReport(inbound, now)) return now >= inbound.schedDep;
  if (inbound.phase === "airborne") return inbound.estArr === null || now >= inbound.estArr;
  return now >= getDepartureTime(inbound);
}

/** Returns the inbound with the phase and arrival that `position` shows, or else unchanged. */
export function applyPosition(position, facts) {
  const [inbound] = facts.previousLegs;
  if (!needsPosition(inbound, facts.now)) return inbound;
  const liveUpdatedAt = position.seenAt;
  if (position.isOnGround && isInboundLanded(position, facts)) {
    const estArr = estimateLandedArrival(position, inbound);
    return { ...inbound, phase: "landed", estArr, liveUpdatedAt };
  }
  if (!position.isOnGround && isInboundAirborne(position, facts)) {
    const estArr = estimateAirborneArrival(position, inbound);
    return { ...inbound, phase: "airborne", estArr, liveUpdatedAt };
  }
  return inbound;
}

/** Merges consecutive positions, adding `landedAt` when they show the landing. */
export function mergePositions(previous, current) {
  // A parked aircraft stops transmitting.
  if (current === null) return previous;
  if (previous === null || !current.isOnGround) return current;
  if (previous.isOnGround) {
    const isSameStop =
      getDistanceKm(previous, current) <= AIRPORT_RADIUS_KM &&
      current.seenAt - previous.seenAt < MIN_ROUND_TRIP_MS;
    return isSameStop ? previous : current;
  }
  const isLandingObserved = current.seenAt - previous.seenAt <= AIRBORNE_POSITION_MAX_AGE_MS;
  return isLandingObserved ? { ...current, landedAt: current.seenAt } : current;
}
