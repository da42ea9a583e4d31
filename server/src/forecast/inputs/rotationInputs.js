import { MS_PER_MINUTE } from "@chocks/core/time";

import { hasArrived, hasLeftGate } from "../../flights/flightProgress.js";
import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import { findDivertedInbound } from "../../flights/rotation.js";
import { getMinTurnMin } from "../../operations/minimumTurn.js";
import { getElapsedMin } from "../flightTraits.js";
import { clamp } from "../math.js";
import { estimateLegRisk, propagateRisk } from "./delayRisk.js";
import { getLeadMin } from "./progressInputs.js";
import { projectUsualArrival, TYPICAL_OVERRUN_MIN } from "./usualTimes.js";

const MAX_PREVIOUS_LEG_COUNT = 5;
// The mean of a hurried turn minus the minimum turn, for a carrier that is not in the history.
const TYPICAL_TURN_EXCESS_MIN = 12;
const NO_PENDING_DEPARTURE_MIN = -720;
const CAUSE = { noEarlierLeg: 1, endsElsewhere: 2, diverted: 3 };
const INBOUND_LEAD_RANGE_MIN = [-600, 300];

function getPlannedTurnMin(arrivingLeg, departingLeg) {
  return arrivingLeg?.schedArr ? getElapsedMin(arrivingLeg.schedArr, departingLeg.schedDep) : null;
}

function estimateTurnMin(usualValues, minTurnMin) {
  return minTurnMin + (usualValues.turnExcessMin ?? TYPICAL_TURN_EXCESS_MIN);
}

/** Returns the gate arrival of `legs[0]` after the legs that precede it, or null if unknown. */
function projectChainArrival(legs, context) {
  const [leg, ...earlierLegs] = legs;
  if (leg === undefined) return null;
  if (leg.actArr !== null) return leg.actArr;

  const { facts, minTurnMin, statistics } = context;
  const usualValues = statistics.getUsualValues(leg);
  const previousArrival = hasLeftGate(leg) ? null : projectChainArrival(earlierLegs, context);
  const aircraftReadyAt =
    previousArrival === null
      ? -Infinity
      : previousArrival + estimateTurnMin(usualValues, minTurnMin) * MS_PER_MINUTE;
  return projectUsualArrival(leg, { facts, usualValues, aircraftReadyAt });
}

/** Returns the legs, latest first, that follow the last one known to have left. */
function listPendingLegs(legs) {
  const departedIndex = legs.findIndex(hasLeftGate);
  return departedIndex === -1 ? legs : legs.slice(0, departedIndex);
}

/** Returns the risk that `pendingLegs[0]` arrives late through a delay that has not arisen yet. */
function estimateChainRisk(pendingLegs, context) {
  const [leg, ...earlierLegs] = pendingLegs;
  if (leg === undefined) return 0;
  const usualValues = context.statistics.getUsualValues(leg);
  const plannedTurnMin = getPlannedTurnMin(earlierLegs[0], leg) ?? Infinity;
  const slackMin =
    plannedTurnMin - TYPICAL_OVERRUN_MIN - estimateTurnMin(usualValues, context.minTurnMin);
  return (
    estimateLegRisk(usualValues) + propagateRisk(estimateChainRisk(earlierLegs, context), slackMin)
  );
}

/** Counts the inbound's arrival and take-off, and each pending departure, that are still to come. */
function countRemainingEvents(inbound, pendingLegs) {
  if (hasArrived(inbound)) return 0;
  return inbound.actTakeoff === null ? 2 + pendingLegs.length : 1;
}

/** Returns how long the aircraft's next departure is overdue, or null if the feed is silent on it. */
function getOverdueMin(nextLeg, now) {
  if (nextLeg === undefined) return NO_PENDING_DEPARTURE_MIN;
  if (now >= nextLeg.schedDep && !hasFreshLiveReport(nextLeg, now)) return null;
  return Math.max(-getLeadMin(nextLeg, now), NO_PENDING_DEPARTURE_MIN);
}

/** Returns the inbound and turn inputs, or null without an inbound or once the flight has left. */
export function readRotationInputs(facts, usualValues, statistics) {
  const { flight, now } = facts;
  const legs = facts.previousLegs.slice(0, MAX_PREVIOUS_LEG_COUNT);
  if (legs.length === 0 || hasLeftGate(flight)) return null;
  const minTurnMin = getMinTurnMin(facts);
  const inboundArrival = projectChainArrival(legs, { facts, minTurnMin, statistics });
  if (inboundArrival === null) return null;

  const [inbound] = legs;
  const scheduledArrival = inbound.schedArr ?? inboundArrival;
  const pendingLegs = listPendingLegs(legs);
  const overdueMin = getOverdueMin(pendingLegs.at(-1), now);
  return {
    legCount: legs.length,
    inboundLeadMin: clamp(getElapsedMin(now, inbound.schedDep), ...INBOUND_LEAD_RANGE_MIN),
    previousPlannedTurnMin: getPlannedTurnMin(legs[1], inbound),
    plannedTurnMin: getElapsedMin(scheduledArrival, flight.schedDep),
    predictedTurnMin: getElapsedMin(inboundArrival, flight.schedDep),
    usualTurnMin: estimateTurnMin(usualValues, minTurnMin),
    inboundDelayMin: getElapsedMin(scheduledArrival, inboundArrival),
    inboundGateDelayMin: statistics.getUsualValues(inbound).gateDelayMin,
    inboundRisk: estimateChainRisk(pendingLegs, { minTurnMin, statistics }),
    remainingEventCount: overdueMin === null ? null : countRemainingEvents(inbound, pendingLegs),
    overdueMin,
  };
}

/**
 * Says why a known rotation shows no inbound, or returns null. The timing of a leg that ends
 * elsewhere is left out: in history it mostly reveals a later swap, which no live feed can show.
 */
export function readMissingInboundInputs(facts) {
  const { flight, rotation, previousLegs } = facts;
  if (rotation === null || previousLegs.length > 0 || hasLeftGate(flight)) return null;
  const divertedLeg = findDivertedInbound(facts);
  if (divertedLeg === null) {
    const hasEarlierLeg = rotation.indexOf(flight) > 0;
    return {
      cause: hasEarlierLeg ? CAUSE.endsElsewhere : CAUSE.noEarlierLeg,
      plannedTurnMin: null,
    };
  }
  return { cause: CAUSE.diverted, plannedTurnMin: getPlannedTurnMin(divertedLeg, flight) };
}
