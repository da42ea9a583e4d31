import { formatDuration, formatShortDuration } from "@chocks/core/duration";
import { formatFlightCode } from "@chocks/core/flightCode";
import { getTurnRating, getTurnSlackMin } from "@chocks/core/operations";
import { isLate } from "@chocks/core/status";
import { getMinutesBetween } from "@chocks/core/time";

import { hasArrived, hasLeftGate } from "../../flights/flightProgress.js";
import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import { findDivertedInbound } from "../../flights/rotation.js";
import {
  createDescription,
  createUnknownDescription,
  formatPunctuality,
  getCityName,
} from "./wording.js";

function formatLegName(leg) {
  return `${formatFlightCode(leg)} from ${getCityName(leg.origin)}`;
}

function describeMissingInbound(facts) {
  const divertedLeg = findDivertedInbound(facts);
  if (divertedLeg !== null) {
    return createDescription(
      `${formatLegName(divertedLeg)} was diverted.`,
      `Your aircraft was diverted on its way to ${getCityName(facts.flight.origin)}.`,
    );
  }
  return createUnknownDescription(
    facts.flight.registration === null
      ? "No aircraft has been assigned yet."
      : "We can't see where your aircraft is coming from.",
  );
}

function describeArrivedInbound(inbound) {
  const city = getCityName(inbound.destination);
  const delayMin = getMinutesBetween(inbound.schedArr, inbound.actArr);
  const outcome =
    delayMin === null
      ? "has arrived"
      : `arrived ${formatPunctuality(delayMin, formatShortDuration)}`;
  return createDescription(
    `${formatLegName(inbound)} ${outcome}.`,
    isLate(delayMin)
      ? `Your aircraft reached ${city} ${formatPunctuality(delayMin)}.`
      : `Your aircraft is already in ${city}.`,
  );
}

function writeApproachSentence(inbound, arrivalDelayMin) {
  const city = getCityName(inbound.origin);
  const departureDelayMin = getMinutesBetween(inbound.schedDep, inbound.actDep);
  if (isLate(departureDelayMin)) {
    return `Your aircraft left ${city} ${formatPunctuality(departureDelayMin)}.`;
  }
  const location = hasLeftGate(inbound) ? `is on its way from ${city}` : `comes from ${city}`;
  return `Your aircraft ${location} and is running ${formatPunctuality(arrivalDelayMin)}.`;
}

export function describeInbound({ facts, projection }) {
  if (hasLeftGate(facts.flight)) return createDescription("Your flight has already left.");
  const [inbound] = facts.previousLegs;
  if (inbound === undefined) return describeMissingInbound(facts);
  if (hasArrived(inbound)) return describeArrivedInbound(inbound);

  const delayMin = getMinutesBetween(inbound.schedArr, projection.inboundPredictedArr);
  const isReportMissing =
    inbound.schedDep <= facts.now &&
    !hasLeftGate(inbound) &&
    !hasFreshLiveReport(inbound, facts.now);
  if (delayMin === null || (isReportMissing && !isLate(delayMin))) {
    return createDescription(
      `No recent word on ${formatLegName(inbound)}.`,
      `Your aircraft comes from ${getCityName(inbound.origin)}, and we have no recent word on it.`,
    );
  }
  return createDescription(
    `${formatLegName(inbound)} is ${formatPunctuality(delayMin, formatShortDuration)}.`,
    writeApproachSentence(inbound, delayMin),
  );
}

function writeTightTurnSentence({ predictedTurnMin, minTurnMin }, facts) {
  const verb = hasArrived(facts.previousLegs[0]) ? "reached" : "reaches";
  const duration = formatDuration(Math.abs(predictedTurnMin));
  const offset = predictedTurnMin > 0 ? `only ${duration} before` : `${duration} after`;
  const timing = predictedTurnMin === 0 ? "just as" : offset;
  const arrival = `Your aircraft ${verb} ${getCityName(facts.flight.origin)} ${timing}`;
  return `${arrival} you were due to leave, and it needs ${formatDuration(minTurnMin)} at the gate.`;
}

export function describeTurn({ facts, projection }) {
  if (hasLeftGate(facts.flight)) return createDescription("The turn is complete.");
  const slackMin = getTurnSlackMin(projection);
  if (slackMin === null) return createUnknownDescription("Depends on the inbound aircraft.");
  if (projection.isOvernightStay) {
    return createDescription(
      "The aircraft stays overnight.",
      `Your aircraft spends the night before in ${getCityName(facts.flight.origin)}.`,
    );
  }
  if (slackMin < 0) {
    const note = `${formatShortDuration(-slackMin)} short of the minimum.`;
    return createDescription(note, writeTightTurnSentence(projection, facts));
  }
  if (slackMin === 0) {
    return createDescription(
      "No time to spare.",
      "Your aircraft has no time to spare at the gate.",
    );
  }
  const qualifier = getTurnRating(projection) === "watch" ? "only " : "";
  return createDescription(
    `${formatShortDuration(slackMin)} to spare.`,
    `Your aircraft has ${qualifier}${formatDuration(slackMin)} to spare between flights.`,
  );
}
