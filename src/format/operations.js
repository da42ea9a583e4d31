import { formatDuration, formatShortDuration } from "@chocks/core/duration";
import { getCrewRisk, getDutyAtArrivalMin, getTurnRating } from "@chocks/core/operations";
import { getCurrentDelayMin, hasDeparted, isLate } from "@chocks/core/status";

import { describeLateness, describeStatus } from "./status";
import { joinDetails, NO_BREAK_SPACE, UNKNOWN } from "./text";
import { formatTime } from "./times";

const UNKNOWN_RATING = { label: UNKNOWN, tone: "muted" };
const OK_RATING = { label: "OK", tone: "good" };
const TURN_RATINGS = {
  tight: { label: "Tight", tone: "bad" },
  watch: { label: "Watch", tone: "watch" },
  ok: OK_RATING,
};

/** Returns `{ title, rating, detail }` for the inbound flight of a report. */
export function describeInbound({ snapshot, ops }, clockOptions) {
  const { inbound, inboundPredictedArr } = ops;
  const title = `Inbound ${inbound?.code ?? snapshot.inboundFlightCode ?? "flight"}`;
  if (inbound === null) {
    return { title, rating: UNKNOWN_RATING, detail: "Where the aircraft comes from isn't known." };
  }
  const hasArrived = inbound.status === "arrived";
  const arrivalTime = hasArrived ? inbound.arr : (inboundPredictedArr ?? inbound.arr);
  const detail = joinDetails([
    `From ${inbound.fromCity ?? inbound.from}`,
    arrivalTime && `${hasArrived ? "in at" : "due"} ${formatTime(arrivalTime, clockOptions)}`,
    describeLateness(inbound),
  ]);
  return { title, detail, rating: describeStatus(inbound) };
}

function formatTurnPart(label, minutes) {
  const value = minutes === null ? "unknown" : String(minutes).replace("-", "−");
  return `${label}${NO_BREAK_SPACE}${value}`;
}

/** Returns `{ rating, detail }` for the turn. `rating` is null when there is no turn to rate. */
export function describeTurn(ops) {
  if (ops.isOvernightStay) {
    return { rating: null, detail: "The aircraft stays overnight, so there is no turn to rush." };
  }
  const turnRating = getTurnRating(ops);
  if (turnRating === null) {
    return { rating: UNKNOWN_RATING, detail: "Time at the gate depends on the inbound flight." };
  }
  const minutesText = joinDetails([
    formatTurnPart("Planned", ops.plannedTurnMin),
    formatTurnPart("predicted", ops.predictedTurnMin),
    formatTurnPart("minimum", ops.minTurnMin),
  ]);
  return { rating: TURN_RATINGS[turnRating], detail: `${minutesText}${NO_BREAK_SPACE}min` };
}

/** Returns `{ rating, detail }` for crew duty. */
export function describeCrewDuty(ops) {
  const isAtRisk = getCrewRisk(ops);
  if (isAtRisk === null) {
    return { rating: UNKNOWN_RATING, detail: "There isn't enough to go on for an estimate." };
  }
  const dutyMin = getDutyAtArrivalMin(ops);
  const sentences = [];
  if (isAtRisk) sentences.push("A crew replacement may be needed.");
  if (dutyMin !== null && ops.crewDutyLimitMin !== null) {
    const limitText = formatShortDuration(ops.crewDutyLimitMin);
    sentences.push(`About ${formatShortDuration(dutyMin)} of ${limitText} on arrival.`);
  }
  sentences.push(ops.crewRule ? `An estimate, based on ${ops.crewRule}.` : "An estimate.");
  return {
    rating: isAtRisk ? { label: "At risk", tone: "bad" } : OK_RATING,
    detail: sentences.join(" "),
  };
}

/** Returns one sentence on how the aircraft's day is going, from its latest leg to have left. */
export function describeRotation(rotation) {
  if (rotation.length === 0) return "Its other flights aren't known yet.";
  const latestLeg = rotation.filter((leg) => hasDeparted(leg.status)).pop();
  if (!latestLeg) return "None of its flights is known to have left yet.";

  const cityName = latestLeg.toCity ?? latestLeg.to;
  if (latestLeg.status === "diverted") return `It was diverted on its way to ${cityName}.`;

  const hasLanded = latestLeg.status === "landed" || latestLeg.status === "arrived";
  const location = hasLanded ? `It reached ${cityName}` : `It is on its way to ${cityName}`;
  const delayMin = getCurrentDelayMin(latestLeg);
  if (delayMin === null) return `${location}.`;
  const timing = isLate(delayMin) ? `${formatDuration(delayMin)} late` : "on time";
  return hasLanded ? `${location} ${timing}.` : `${location}, running ${timing}.`;
}
