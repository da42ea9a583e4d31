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
export const TYPICAL_LATE_SHARE = 0.18;
// A larger difference means that the route is now flown differently, as by another aircraft type.
const OVERRUN_RANGE_MIN = [-45, 20];
// A schedule also reflects the season's winds and the aircraft type, so history gets only this weight.
const HISTORY_WEIGHT = 0.7;
// After this long, a missing take-off is more likely a gap in the feed than a queue.
export const MAX_TAXI_OUT_MIN = 90;
// Airlines often leave `estArr` at the schedule, so it advances a projection by at most this.
const MAX_POSTED_GAIN_MS = 5 * MS_PER_MINUTE;

/** Returns the leg's expected block time minus its scheduled one, or null for an unknown route. */
export function estimateOverrunMin(leg, usualValues) {
  if (usualValues.blockMin === null || leg.schedArr === null) return null;
  const usualBlockMin = usualValues.blockMin + getSeasonalBlockMin(leg);
  const scheduledBlockMin = getElapsedMin(leg.schedDep, leg.schedArr);
  const overrunMin = clamp(usualBlockMin - scheduledBlockMin, ...OVERRUN_RANGE_MIN);
  return HISTORY_WEIGHT * overrunMin + (1 - HISTORY_WEIGHT) * TYPICAL_OVERRUN_MIN;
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
