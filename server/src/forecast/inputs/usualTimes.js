import { MS_PER_MINUTE } from "@chocks/core/time";

import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import {
  projectArrival,
  projectDeparture,
  TYPICAL_TAXI_OUT_MIN,
} from "../../operations/projectLeg.js";
import { getElapsedMin } from "../flightTraits.js";
import { clamp } from "../math.js";
import { getSeasonalBlockMin } from "../statistics/seasonalBlockTime.js";

/** The mean of flown minus scheduled block time on US flights. */
export const TYPICAL_OVERRUN_MIN = -6;
export const TYPICAL_DEPARTURE_DELAY_MIN = 6;
// A larger difference means that the route is now flown differently, as by another aircraft type.
const OVERRUN_RANGE_MIN = [-45, 20];
// After this long, a missing take-off is more likely a gap in the feed than a queue.
const MAX_TAXI_OUT_MIN = 90;
// Airlines often leave `estArr` at the schedule, so it advances a projection by at most this.
const MAX_POSTED_GAIN_MS = 5 * MS_PER_MINUTE;

/** Returns the route's usual block time minus the leg's scheduled one, or null if unknown. */
export function estimateOverrunMin(leg, usualValues) {
  if (usualValues.blockMin === null || leg.schedArr === null) return null;
  const usualBlockMin = usualValues.blockMin + getSeasonalBlockMin(leg);
  return clamp(usualBlockMin - getElapsedMin(leg.schedDep, leg.schedArr), ...OVERRUN_RANGE_MIN);
}

/**
 * Where the feed has no runway times, a flight stays "departed" until it arrives. So that phase
 * means taxiing only in a country whose take-offs show on the origin's board.
 */
export function isKnownToBeTaxiing(leg, { flight, origin, now }) {
  if (leg.phase !== "departed" || leg.actDep === null || !hasFreshLiveReport(leg, now))
    return false;
  return (
    origin.congestion?.departures.recentTaxiOut.flightCount > 0 &&
    leg.origin.countryCode === flight.origin.countryCode &&
    getElapsedMin(leg.actDep, now) <= MAX_TAXI_OUT_MIN
  );
}

/** Returns the gate departure from which the usual taxi time leads to the leg's take-off. */
function getEquivalentDeparture(leg, facts, usualValues) {
  const taxiOutMs = (usualValues.taxiOutMin ?? TYPICAL_TAXI_OUT_MIN) * MS_PER_MINUTE;
  if (leg.actTakeoff !== null) return leg.actTakeoff - taxiOutMs;
  if (!isKnownToBeTaxiing(leg, facts)) return leg.actDep;
  return Math.max(leg.actDep, leg.liveUpdatedAt - taxiOutMs);
}

/**
 * Projects a leg's gate arrival with its usual block and taxi times instead of the scheduled ones.
 */
export function projectUsualArrival(leg, { facts, usualValues, aircraftReadyAt }) {
  const overrunMin = estimateOverrunMin(leg, usualValues) ?? TYPICAL_OVERRUN_MIN;
  const usualLeg = {
    ...leg,
    schedArr: leg.schedArr === null ? null : leg.schedArr + overrunMin * MS_PER_MINUTE,
    actDep: getEquivalentDeparture(leg, facts, usualValues),
    actTakeoff: null,
  };
  const departure = projectDeparture(usualLeg, aircraftReadyAt, facts.now);
  const arrival = projectArrival(usualLeg, departure, facts.now);
  if (leg.estArr === null || leg.schedArr === null) return arrival;
  const unpostedArrival = projectArrival({ ...usualLeg, estArr: null }, departure, facts.now);
  return Math.max(arrival, unpostedArrival - MAX_POSTED_GAIN_MS);
}
