import { MS_PER_HOUR } from "@chocks/core/time";

import { getDistanceKm, KM_PER_NAUTICAL_MILE } from "../reference/distance.js";
import { findControlCenter } from "./controlCenters.js";
import {
  getExpectedArrival,
  getExpectedDeparture,
  hasLanded,
  hasTakenOff,
} from "./flightProgress.js";
import { hasFreshLiveReport } from "./flightRecord.js";

const FAA_COUNTRY_CODES = ["US", "PR", "VI", "GU", "MP", "AS"];
const OPEN_ENDED_DURATION_MS = 3 * MS_PER_HOUR;

function isFaaAirport(airport) {
  return FAA_COUNTRY_CODES.includes(airport.countryCode);
}

/**
 * Returns whether the advisory overlaps the remaining wait from `scheduledTime` to `expectedTime`.
 * Airlines post an estimate just after the end of the advisory that causes the delay.
 */
function isInForce({ startsAt, endsAt }, { scheduledTime, expectedTime }, now) {
  if (expectedTime === null || (startsAt !== null && expectedTime < startsAt)) return false;
  const waitStartsAt = Math.min(Math.max(now, scheduledTime ?? expectedTime), expectedTime);
  return waitStartsAt <= (endsAt ?? Math.max(now, startsAt ?? now) + OPEN_ENDED_DURATION_MS);
}

/** Returns whether a ground stop or ground delay holds the flights on a route. */
function isInScope({ scopeRadiusNm, scopeFacilities }, { origin, destination }) {
  if (scopeFacilities?.includes(origin.icao)) return true;
  if (!isFaaAirport(origin)) return false;
  if (scopeRadiusNm === null && scopeFacilities === null) return true;
  if (scopeFacilities?.includes(origin.iata)) return true;
  if (origin.latitude === null || destination.latitude === null) return false;
  if (scopeFacilities?.includes(findControlCenter(origin))) return true;
  if (scopeRadiusNm === null) return false;
  return getDistanceKm(origin, destination) <= scopeRadiusNm * KM_PER_NAUTICAL_MILE;
}

function isInForceAtDeparture(advisory, leg, now) {
  if (hasTakenOff(leg)) return false;
  const isTaxiing = leg.phase === "departed" && hasFreshLiveReport(leg, now);
  const expectedTime = isTaxiing ? now : getExpectedDeparture(leg, now);
  return isInForce(advisory, { scheduledTime: leg.schedDep, expectedTime }, now);
}

function isInForceAtArrival(advisory, leg, now) {
  if (hasLanded(leg)) return false;
  const expectedTime = getExpectedArrival(leg, now);
  return isInForce(advisory, { scheduledTime: leg.schedArr, expectedTime }, now);
}

function affectsDeparture(advisory, leg, now) {
  const isDepartureType = ["departure_delay", "deicing", "closure"].includes(advisory.type);
  return isDepartureType && isInForceAtDeparture(advisory, leg, now);
}

/** Ground stops and ground delays hold the flights bound for an airport at their origins. */
function affectsArrival(advisory, leg, now) {
  switch (advisory.type) {
    case "ground_stop":
      return isInForceAtDeparture(advisory, leg, now) && isInScope(advisory, leg);
    case "ground_delay":
      // The period of a ground delay programme refers to arrival times.
      return (
        !hasTakenOff(leg) && isInForceAtArrival(advisory, leg, now) && isInScope(advisory, leg)
      );
    case "arrival_delay":
    case "closure":
      return isInForceAtArrival(advisory, leg, now);
    default:
      return false;
  }
}

/** Outside the US the feed has no coverage, and an FAA code can equal an unrelated IATA code. */
function listAirportAdvisories(advisories, airport) {
  if (advisories === null || !isFaaAirport(airport)) return null;
  return advisories.filter((advisory) => advisory.airportIata === airport.iata);
}

/** Returns the origin's advisories that affect the departure or the inbound; null if unknown. */
export function selectOriginAdvisories({ advisories, flight, inbound, now }) {
  const selectedAdvisories = listAirportAdvisories(advisories, flight.origin)?.filter(
    (advisory) =>
      affectsDeparture(advisory, flight, now) ||
      (inbound !== null && affectsArrival(advisory, inbound, now)),
  );
  return selectedAdvisories ?? null;
}

/** Returns the destination's advisories that affect `flight`; null if unknown. */
export function selectDestinationAdvisories({ advisories, flight, now }) {
  const selectedAdvisories = listAirportAdvisories(advisories, flight.destination)?.filter(
    (advisory) => affectsArrival(advisory, flight, now),
  );
  return selectedAdvisories ?? null;
}
