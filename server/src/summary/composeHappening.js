import { formatDuration } from "@chocks/core/duration";
import { isLate } from "@chocks/core/status";
import { MINUTES_PER_DAY } from "@chocks/core/time";

import { describeDisruptions } from "./describeDisruptions.js";
import { describeInbound } from "./describeInbound.js";
import { formatQuarterHours, formatSentence, formatTiming } from "./sentences.js";

const MAX_SENTENCE_COUNT = 3;
// The forecast's explanation states a delay this small, so the summary must not call it "on time".
const MIN_STATED_DEPARTURE_DELAY_MIN = 5;

function formatLeadTime(minutesToDeparture) {
  const dayCount = minutesToDeparture / MINUTES_PER_DAY;
  if (dayCount < 7) return "a few days";
  if (dayCount < 14) return "over a week";
  return dayCount < 60 ? "weeks" : "months";
}

function describeDistantFlight({ flightCode, origin, destination, minutesToDeparture }) {
  const leadTime = formatLeadTime(minutesToDeparture);
  return [
    `${flightCode} from ${origin} to ${destination} is still ${leadTime} away.`,
    "For now, there is only the timetable and the record of similar flights to go on.",
  ];
}

/** Returns the inbound and the disruptions, with whatever delays the flight first. */
function describeCircumstances(situation) {
  const inbound = describeInbound(situation);
  const disruptions = describeDisruptions(situation);
  if (inbound === null) return disruptions;
  const sentence = formatSentence(inbound.clause);
  return inbound.isDelayCause ? [sentence, ...disruptions] : [...disruptions, sentence];
}

function describeUpcomingFlight(situation) {
  const { flightCode, destination, snapshot } = situation;
  const inbound = describeInbound(situation);
  const disruptions = describeDisruptions(situation);
  if (inbound?.isDelayCause) {
    return [`No delay has been posted for ${flightCode}, but ${inbound.clause}.`, ...disruptions];
  }
  if (isLate(snapshot.arrDelayMin)) {
    const lead = `${flightCode} is due to leave on time, but the airline expects it in ${destination} ${formatTiming(snapshot.arrDelayMin)}.`;
    return [lead, ...describeCircumstances(situation)];
  }
  const liveState = disruptions.length > 0 ? "on schedule for now" : "on schedule";
  const state = snapshot.isLive ? liveState : "in the timetable, with no live updates yet";
  return [`${flightCode} to ${destination} is ${state}.`, ...describeCircumstances(situation)];
}

function describeDelayedFlight(situation) {
  const { flightCode, origin, snapshot } = situation;
  const circumstances = describeCircumstances(situation);
  if (!isLate(snapshot.depDelayMin)) {
    return [`${flightCode} is delayed, and the airline hasn't given a new time.`, ...circumstances];
  }
  if (snapshot.estDep === null) {
    const delaySoFar = formatQuarterHours(snapshot.depDelayMin, Math.floor);
    const lead = `${flightCode} is at least ${delaySoFar} late leaving ${origin}, with no new time yet.`;
    return [lead, ...circumstances];
  }
  const delay = formatDuration(snapshot.depDelayMin);
  const inbound = describeInbound(situation);
  const disruptions = describeDisruptions(situation);
  if (inbound?.isDelayCause) {
    const lead = formatSentence(`${inbound.clause}, and departure has moved back ${delay}`);
    return [lead, ...disruptions];
  }
  const causeRemark = disruptions.length === 0 ? ", and the cause isn't clear" : "";
  return [`Departure from ${origin} has moved back ${delay}${causeRemark}.`, ...circumstances];
}

function describeBoarding(situation) {
  const { depGate, depDelayMin } = situation.snapshot;
  const location = depGate === null ? `in ${situation.origin}` : `at gate ${depGate}`;
  const delay = isLate(depDelayMin) ? `, ${formatDuration(depDelayMin)} behind schedule` : "";
  return [
    `${situation.flightCode} to ${situation.destination} is boarding ${location}${delay}.`,
    ...describeDisruptions(situation),
  ];
}

function describeOverdueDeparture(situation) {
  const { flightCode, origin, snapshot } = situation;
  const lead = isLate(snapshot.depDelayMin)
    ? `${flightCode} was already running ${formatTiming(snapshot.depDelayMin)}, and its new time has passed with no departure reported.`
    : `${flightCode} was due out of ${origin} by now, but no departure has been reported.`;
  return [lead, ...describeCircumstances(situation)];
}

function formatTimingSuffix(delayMin) {
  if (delayMin === null) return "";
  return delayMin >= MIN_STATED_DEPARTURE_DELAY_MIN
    ? ` ${formatDuration(delayMin)} late`
    : ` ${formatTiming(delayMin)}`;
}

function describeDepartedFlight(situation) {
  const { flightCode, origin, destination, snapshot } = situation;
  const timing = formatTimingSuffix(snapshot.depDelayMin);
  const lead =
    snapshot.status === "airborne"
      ? `${flightCode} left ${origin}${timing} and is in the air, bound for ${destination}.`
      : `${flightCode} to ${destination} left the gate in ${origin}${timing}.`;
  return [lead, ...describeDisruptions(situation)];
}

function describeOverdueArrival({ flightCode, destination }) {
  return [`${flightCode} was due in ${destination} by now, but no landing has been reported.`];
}

function describeLandedFlight({ flightCode, destination, snapshot }) {
  const gate = snapshot.arrGate === null ? "the gate" : `gate ${snapshot.arrGate}`;
  return [`${flightCode} has landed in ${destination} and is heading for ${gate}.`];
}

function formatDepartureSuffix({ snapshot, origin }) {
  const { depDelayMin, arrDelayMin } = snapshot;
  if (depDelayMin === null || arrDelayMin === null) return "";
  if (!isLate(depDelayMin) && !isLate(arrDelayMin)) return "";
  const link = isLate(depDelayMin) === isLate(arrDelayMin) ? "after" : "despite";
  return `, ${link} leaving ${origin} ${formatTiming(depDelayMin)}`;
}

function describeArrivedFlight(situation) {
  const { flightCode, destination, snapshot } = situation;
  if (snapshot.arrDelayMin === null) return [`${flightCode} has arrived in ${destination}.`];
  const timing = formatTiming(snapshot.arrDelayMin);
  return [`${flightCode} reached ${destination} ${timing}${formatDepartureSuffix(situation)}.`];
}

function describeCancelledFlight(situation) {
  const { flightCode, origin, destination } = situation;
  return [
    `${flightCode} from ${origin} to ${destination} has been cancelled.`,
    ...describeDisruptions(situation),
  ];
}

function describeDiversion({ flightCode, origin, destination, diversion, leg, snapshot }) {
  if (diversion === null) {
    return `${flightCode} has been diverted on its way to ${destination}. The new airport hasn't been reported yet.`;
  }
  const route = snapshot.diversionIata === leg.originIata ? `back to ${origin}` : `to ${diversion}`;
  return `${flightCode} has been diverted ${route} on its way to ${destination}.`;
}

const DESCRIBERS_BY_STAGE = {
  distant: describeDistantFlight,
  upcoming: describeUpcomingFlight,
  delayed: describeDelayedFlight,
  boarding: describeBoarding,
  departureOverdue: describeOverdueDeparture,
  underWay: describeDepartedFlight,
  arrivalOverdue: describeOverdueArrival,
  landed: describeLandedFlight,
  arrived: describeArrivedFlight,
  finished: describeArrivedFlight,
  cancelled: describeCancelledFlight,
  diverted: (situation) => [describeDiversion(situation), ...describeDisruptions(situation)],
};

/** Returns the "What's happening" paragraph. */
export function composeHappening(situation) {
  return DESCRIBERS_BY_STAGE[situation.stage](situation).slice(0, MAX_SENTENCE_COUNT).join(" ");
}
