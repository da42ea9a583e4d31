// No advice may suggest reaching the airport later: airlines withdraw delays without notice.
import { shouldShowOutlook } from "@chocks/core/prediction";
import { isLate } from "@chocks/core/status";

import { describeInbound } from "./describeInbound.js";
import { describeRights } from "./passengerRights.js";
import { formatQuarterHours, joinSentences } from "./sentences.js";
import { getExpectedDelayMin } from "./situation.js";

const CONNECTION_RISK_DELAY_MIN = 30;

function isConnectionAtRisk(situation) {
  return (getExpectedDelayMin(situation) ?? 0) >= CONNECTION_RISK_DELAY_MIN;
}

function formatGate({ snapshot }) {
  return snapshot.depGate === null ? "the gate" : `gate ${snapshot.depGate}`;
}

function formatArrivalsHall({ snapshot, destination }) {
  const { arrTerminal } = snapshot;
  return arrTerminal === null ? `${destination} arrivals` : `Terminal ${arrTerminal} arrivals`;
}

function formatGreeterAdvice(advice) {
  return `Meeting the flight? ${advice}`;
}

function adviseGreeter(situation) {
  const delayMin = getExpectedDelayMin(situation);
  const hall = formatArrivalsHall(situation);
  if (delayMin === null) return formatGreeterAdvice("Check the arrival time with the airline.");
  if (isLate(delayMin)) return formatGreeterAdvice(`Be ready for a wait at ${hall}.`);
  const timing = delayMin < 0 ? "a little before" : "by";
  return formatGreeterAdvice(`Be at ${hall} ${timing} the scheduled time.`);
}

function adviseConnection(situation) {
  if (!isConnectionAtRisk(situation)) return null;
  return `If you have a tight connection in ${situation.destination}, ask the airline about a backup.`;
}

function adviseDistantFlight({ prediction, destination }) {
  const needsBuffer = prediction !== null && isLate(prediction.delayP90);
  return [
    "Nothing to do yet: check back the day before.",
    needsBuffer
      ? `If you're planning a connection or a pickup in ${destination}, leave room for a delay of ${formatQuarterHours(prediction.delayP90)}.`
      : `If you're planning a pickup in ${destination}, the scheduled time is a good guide.`,
  ];
}

function adviseGateTime(situation) {
  const gate = formatGate(situation);
  if (situation.stage === "boarding") return `Go to ${gate} now: doors close before departure.`;
  if (situation.stage === "departureOverdue") {
    return `If you're not on board yet, stay near ${gate} and listen for announcements.`;
  }
  if (situation.minutesToDeparture <= 0) {
    return `Stay near ${gate}: boarding can start at short notice.`;
  }
  const isDelayPosted = situation.stage === "delayed";
  const instruction = `Be at ${gate} for the ${isDelayPosted ? "original" : "scheduled"} time`;
  if (describeInbound(situation)?.isDelayCause) {
    return `${instruction}: a change of aircraft can undo a delay.`;
  }
  if (isDelayPosted) return `${instruction}: delays can shrink without warning.`;
  if (shouldShowOutlook(situation)) return `${instruction}, but be prepared for a delay.`;
  return `Keep to your plans, and be at ${gate} in time for boarding.`;
}

function advisePendingDeparture(situation) {
  return [
    adviseGateTime(situation),
    describeRights(situation) ?? adviseConnection(situation),
    adviseGreeter(situation),
  ];
}

function adviseOnwardFlight(situation, defaultAdvice) {
  return isConnectionAtRisk(situation)
    ? `If you have a connection in ${situation.destination}, check it as soon as you can.`
    : defaultAdvice;
}

function adviseDepartedFlight(situation) {
  return [
    adviseOnwardFlight(situation, "If you're on board, there's nothing you need to do."),
    describeRights(situation),
    adviseGreeter(situation),
  ];
}

function adviseOverdueArrival({ destination }) {
  return [formatGreeterAdvice(`Check with the airline or the arrivals board in ${destination}.`)];
}

function adviseLandedFlight(situation) {
  return [
    adviseOnwardFlight(situation, "If you're connecting, check the screens for your next gate."),
    describeRights(situation),
    formatGreeterAdvice(`Head for ${formatArrivalsHall(situation)}.`),
  ];
}

function adviseFinishedFlight(situation) {
  const rights = describeRights(situation);
  if (rights === null) return ["There's nothing more to do."];
  return [rights, "Keep your boarding pass, and claim from the airline."];
}

function adviseCancelledFlight(situation) {
  return [
    "Rebook now in the airline's app or at its desk.",
    describeRights(situation),
    formatGreeterAdvice("Ask your traveller for their new flight number."),
  ];
}

function adviseDivertedFlight(situation) {
  return [
    "Talk to the airline before making your own way, and keep receipts for any extra costs.",
    describeRights(situation),
    formatGreeterAdvice("Ask your traveller where and when they'll arrive."),
  ];
}

const ADVISERS_BY_STAGE = {
  distant: adviseDistantFlight,
  upcoming: advisePendingDeparture,
  delayed: advisePendingDeparture,
  boarding: advisePendingDeparture,
  departureOverdue: advisePendingDeparture,
  underWay: adviseDepartedFlight,
  arrivalOverdue: adviseOverdueArrival,
  landed: adviseLandedFlight,
  arrived: adviseLandedFlight,
  finished: adviseFinishedFlight,
  cancelled: adviseCancelledFlight,
  diverted: adviseDivertedFlight,
};

/** Returns the "What to do" paragraph: for the traveller, then for whoever meets the flight. */
export function composeTodo(situation) {
  return joinSentences(ADVISERS_BY_STAGE[situation.stage](situation));
}
