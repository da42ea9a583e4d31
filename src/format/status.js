import { formatDuration, formatShortDuration } from "@chocks/core/duration";
import { getCurrentDelayMin, getStatusLabel, isLate, isRunningLate } from "@chocks/core/status";

import { UNKNOWN } from "./text";

const MIN_GOOD_PERCENT = 70;
const MIN_WATCH_PERCENT = 40;
const LIKELY_THRESHOLD_PERCENT = 50;
const OUTCOME_STATUSES = ["landed", "arrived", "cancelled", "diverted"];

function getStatusTone(flightState) {
  const { status, isLive } = flightState;
  if (status === "cancelled" || status === "diverted") return "bad";
  if (isRunningLate(flightState)) return "watch";
  return status === "scheduled" && !isLive ? "muted" : "good";
}

/** The last report of a completed flight can predate its arrival, or even its departure. */
export function isOutcomeUnknown({ status }, { isCompleted }) {
  return isCompleted && !OUTCOME_STATUSES.includes(status);
}

/** Returns `{ label, tone }` for the status of a snapshot or a rotation leg. */
export function describeStatus(flightState, { isCompleted = false } = {}) {
  if (isOutcomeUnknown(flightState, { isCompleted })) return { label: "Completed", tone: "muted" };
  return { label: getStatusLabel(flightState), tone: getStatusTone(flightState) };
}

export function getProbabilityTone(percent) {
  if (percent >= MIN_GOOD_PERCENT) return "good";
  return percent >= MIN_WATCH_PERCENT ? "watch" : "bad";
}

/** Returns whether the odds are against a flight that the airline does not yet show as late. */
export function isUnannouncedDelayLikely({ snapshot, prediction }) {
  return (
    prediction !== null &&
    prediction.onTimeProb < LIKELY_THRESHOLD_PERCENT &&
    !isRunningLate(snapshot)
  );
}

/** Returns "+35", "−6" or "0". */
export function formatSignedNumber(value) {
  if (value === 0) return "0";
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Returns "40 minutes late", "8 minutes early" or "on schedule". */
function describeDelay(delayMin) {
  if (delayMin === 0) return "on schedule";
  return `${formatDuration(Math.abs(delayMin))} ${delayMin > 0 ? "late" : "early"}`;
}

/** Returns "40 min late" for a snapshot or rotation leg that counts as late, and null otherwise. */
export function describeLateness(flightState) {
  const delayMin = getCurrentDelayMin(flightState);
  return isLate(delayMin) ? `${formatShortDuration(delayMin)} late` : null;
}

/** Returns `{ title, detail, tone }` to show in place of the gauge when there is no prediction. */
export function describeOutcome({ status, arrDelayMin }) {
  if (status === "diverted") {
    return {
      title: "No forecast",
      detail: "The odds no longer apply after a diversion.",
      tone: "ink",
    };
  }
  if (status !== "arrived") {
    return { title: UNKNOWN, detail: "There is no forecast for this flight yet.", tone: "muted" };
  }
  if (arrDelayMin === null) {
    return { title: "Arrived", detail: "Its time at the gate wasn't reported.", tone: "ink" };
  }
  const detail = `It reached the gate ${describeDelay(arrDelayMin)}.`;
  return isLate(arrDelayMin)
    ? { title: "Arrived late", detail, tone: "watch" }
    : { title: "Arrived on time", detail, tone: "good" };
}
