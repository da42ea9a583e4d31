import { MINUTES_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";

import { getLocalMinuteOfDay } from "../reference/localTime.js";
import { getMinTurnMin } from "./minimumTurn.js";
import { projectArrival, projectDeparture } from "./projectLeg.js";

// A planned turn below the minimum counts as achievable down to this share of the minimum.
// Anything shorter results from an aircraft swap, not from the timetable.
const ACHIEVABLE_TURN_RATIO = 0.6;
const OVERNIGHT_MIN_GROUND_MIN = 4 * 60;
const OVERNIGHT_REFERENCE_MINUTE = 3 * 60;

function getTurnMin(arrival, departure) {
  return arrival === null ? null : Math.round((departure - arrival) / MS_PER_MINUTE);
}

function getAircraftReadyTime(inbound, inboundArrival, leg, minTurnMin) {
  if (inboundArrival === null) return -Infinity;
  const plannedTurnMin = getTurnMin(inbound.schedArr, leg.schedDep) ?? minTurnMin;
  const isAchievable = plannedTurnMin >= ACHIEVABLE_TURN_RATIO * minTurnMin;
  const turnMin = isAchievable ? Math.min(plannedTurnMin, minTurnMin) : minTurnMin;
  return inboundArrival + turnMin * MS_PER_MINUTE;
}

/** Propagates delay from the oldest of `previousLegs` (latest first) to the inbound's arrival. */
function projectInboundArrival(previousLegs, minTurnMin, now) {
  let arrival = null;
  for (let index = previousLegs.length - 1; index >= 0; index -= 1) {
    const leg = previousLegs[index];
    const readyAt = getAircraftReadyTime(previousLegs.at(index + 1), arrival, leg, minTurnMin);
    arrival = projectArrival(leg, projectDeparture(leg, readyAt, now), now);
  }
  return arrival;
}

/** An overnight stay lasts at least four hours and includes 03:00 at the origin. */
function isOvernightStay({ schedDep, origin }, groundMin) {
  if (groundMin === null || groundMin < OVERNIGHT_MIN_GROUND_MIN) return false;
  const departureMinute = getLocalMinuteOfDay(schedDep, origin.timeZone);
  const minutesSinceReference =
    (departureMinute - OVERNIGHT_REFERENCE_MINUTE + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return minutesSinceReference <= groundMin;
}

/**
 * Projects the inbound's arrival, the turn and this leg's gate times. The inbound and turn fields
 * are null without an inbound, and `predictedArr` is null when no arrival time is known.
 */
export function projectRotation(facts) {
  const { flight, previousLegs, now } = facts;
  const inbound = previousLegs.at(0);
  const minTurnMin = getMinTurnMin(facts);
  const inboundPredictedArr = projectInboundArrival(previousLegs, minTurnMin, now);
  const predictedTurnMin = getTurnMin(inboundPredictedArr, flight.schedDep);
  const readyAt = getAircraftReadyTime(inbound, inboundPredictedArr, flight, minTurnMin);
  const predictedDep = projectDeparture(flight, readyAt, now);
  return {
    inboundPredictedArr,
    plannedTurnMin: getTurnMin(inbound?.schedArr ?? null, flight.schedDep),
    predictedTurnMin,
    minTurnMin,
    isOvernightStay: isOvernightStay(flight, predictedTurnMin),
    predictedDep,
    predictedArr: projectArrival(flight, predictedDep, now),
  };
}
