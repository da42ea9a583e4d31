import { getCrewRisk } from "@chocks/core/operations";
import { getCurrentDelayMin, isLate } from "@chocks/core/status";

import { formatEstimatedTiming, formatQuarterHours, joinSentences } from "./sentences.js";

const LIKELY_MIN_PROBABILITY = 60;

function describeLikelyArrival({ prediction, snapshot, destination }) {
  if (prediction === null) {
    const delayMin = getCurrentDelayMin(snapshot);
    return isLate(delayMin)
      ? `Going by the airline's times, you'll reach ${destination} ${formatEstimatedTiming(delayMin)}.`
      : `There isn't enough to go on yet to say when you'll reach ${destination}.`;
  }
  if (!isLate(prediction.delayP50) && prediction.onTimeProb < LIKELY_MIN_PROBABILITY) {
    return `Your odds of reaching ${destination} on time are about even.`;
  }
  return `You'll most likely reach ${destination} ${formatEstimatedTiming(prediction.delayP50)}.`;
}

function describeWorstCase({ prediction, stage }) {
  if (prediction === null) return null;
  if (!isLate(prediction.delayP90)) return "A late arrival would be a surprise.";
  const worstDelay = formatQuarterHours(prediction.delayP90);
  if (isLate(prediction.delayP50) && !isLate(prediction.delayP90 - prediction.delayP50)) {
    return "That is unlikely to change by much.";
  }
  if (stage === "underWay") return `It's unlikely to be more than ${worstDelay} late.`;
  if (stage === "delayed") {
    return `The time may slip again: one time in ten, a delay like this runs past ${worstDelay}.`;
  }
  return `One time in ten, a flight like this ends up more than ${worstDelay} late.`;
}

function describeCrewRisk({ ops }) {
  if (ops === null || !getCrewRisk(ops)) return null;
  return "The crew may be near their duty limit, and replacing them would add to the wait.";
}

function describePendingDeparture(situation) {
  return [
    describeLikelyArrival(situation),
    describeWorstCase(situation),
    describeCrewRisk(situation),
  ];
}

function describeDistantFlight(situation) {
  const { prediction, destination } = situation;
  if (prediction === null) return [describeLikelyArrival(situation)];
  const onTimeCount = Math.min(Math.max(Math.round(prediction.onTimeProb / 10), 1), 9);
  return [
    `About ${onTimeCount} in 10 flights like this reach ${destination} on time.`,
    "The odds will sharpen closer to the day, once the aircraft and the weather are known.",
  ];
}

function describeOverdueArrival() {
  return ["It may well be on the ground already: flight updates sometimes lag or stop altogether."];
}

function describeLandedFlight({ prediction, snapshot }) {
  const delayMin = prediction?.delayP50 ?? snapshot.arrDelayMin;
  if (delayMin === null) return ["The doors should open shortly."];
  return [`You should be at the gate shortly, ${formatEstimatedTiming(delayMin)}.`];
}

function describeArrivedFlight({ leg, snapshot }) {
  const isInternational = leg.originCountry !== leg.destCountry;
  return [
    snapshot.arrGate === null ? null : `It came in at gate ${snapshot.arrGate}.`,
    isInternational
      ? "Allow time for getting off, any border checks and collecting bags."
      : "Allow a little time for getting off and collecting bags.",
  ];
}

function describeCancelledFlight({ destination }) {
  return [
    `The airline will usually offer you another flight to ${destination}.`,
    "Seats on the next ones can go quickly.",
  ];
}

function describeDivertedFlight({ destination }) {
  return [
    `The airline will either fly on to ${destination} when it can or arrange another way there.`,
    "Until it decides, there is no reliable arrival time.",
  ];
}

const DESCRIBERS_BY_STAGE = {
  distant: describeDistantFlight,
  upcoming: describePendingDeparture,
  delayed: describePendingDeparture,
  boarding: describePendingDeparture,
  departureOverdue: describePendingDeparture,
  underWay: (situation) => [describeLikelyArrival(situation), describeWorstCase(situation)],
  arrivalOverdue: describeOverdueArrival,
  landed: describeLandedFlight,
  arrived: describeArrivedFlight,
  finished: () => ["This flight is over, so nothing more will change."],
  cancelled: describeCancelledFlight,
  diverted: describeDivertedFlight,
};

/** Returns the "What to expect" paragraph. */
export function composeExpect(situation) {
  return joinSentences(DESCRIBERS_BY_STAGE[situation.stage](situation));
}
