import { formatFlightCode } from "@chocks/core/flightCode";
import { isPredictionOutdated } from "@chocks/core/prediction";
import { getArrivalTime, getDepartureTime, hasDeparted, isRunningLate } from "@chocks/core/status";

import { formatRelativeDate, getDeviceDate } from "./dates";
import { describeDiversion, formatCityPair } from "./route";
import {
  describeLateness,
  describeStatus,
  isOutcomeUnknown,
  isUnannouncedDelayLikely,
} from "./status";
import { OUTDATED_LABEL } from "./text";
import { formatLastUpdate, formatTime } from "./times";

const NUMBER_WORDS = ["No", "One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine"];

const PREDICATE_BY_STATE = {
  cancelled: ({ snapshot }) => snapshot.status === "cancelled",
  diverted: ({ snapshot }) => snapshot.status === "diverted",
  "running late": ({ snapshot }) => snapshot.status !== "arrived" && isRunningLate(snapshot),
  "likely to be late": isUnannouncedDelayLikely,
};

function spellCount(count) {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Returns the line under the title of My Flights: "Three flights. One is running late." */
export function summarizeFlights(entries) {
  const activeEntries = entries.filter((entry) => !entry.isCompleted);
  if (activeEntries.length === 0) return "Nothing coming up.";

  const reports = activeEntries.map((entry) => entry.report).filter(Boolean);
  const stateSentences = Object.entries(PREDICATE_BY_STATE)
    .map(([state, predicate]) => [state, reports.filter(predicate).length])
    .filter(([, count]) => count > 0)
    .map(([state, count]) => {
      const subject = activeEntries.length === 1 ? "It" : spellCount(count);
      return `${subject} ${count === 1 ? "is" : "are"} ${state}.`;
    });
  const noun = activeEntries.length === 1 ? "flight" : "flights";
  return [`${spellCount(activeEntries.length)} ${noun}.`, ...stateSentences].join(" ");
}

/** Returns the event that a row shows: the departure until the flight leaves, then the arrival. */
function getDisplayedEvent({ leg, report, isCompleted }) {
  const snapshot = report?.snapshot;
  if (!snapshot || !hasDeparted(snapshot.status)) {
    if (isCompleted || snapshot?.status === "cancelled") {
      return { verb: "Was due out", time: leg.schedDep };
    }
    return { verb: "Leaves", time: getDepartureTime(snapshot ?? leg), gate: snapshot?.depGate };
  }

  const arrivalTime = getArrivalTime(snapshot);
  if (snapshot.status === "diverted" || arrivalTime === null) {
    return { verb: snapshot.actDep ? "Left" : "Was due out", time: getDepartureTime(snapshot) };
  }
  const arrival = { time: arrivalTime, gate: snapshot.arrGate };
  if (snapshot.actArr !== null) return { verb: "At the gate", ...arrival };
  const isPast = isCompleted || snapshot.status === "arrived";
  return { verb: isPast ? "Was due in" : "Arrives", ...arrival };
}

/** Returns the display values of one My Flights row. A value that does not apply is null. */
export function describeFlightRow(entry, { now, clockOptions }) {
  const { flight, leg, report, isCompleted } = entry;
  const hasOdds = report !== null && !isCompleted && report.snapshot.status !== "cancelled";
  const prediction = hasOdds ? report.prediction : null;
  const isOutdated = prediction !== null && isPredictionOutdated(prediction, now);
  const isDelayKnown = report !== null && !isOutcomeUnknown(report.snapshot, { isCompleted });
  const event = getDisplayedEvent(entry);
  const row = {
    date: formatRelativeDate(leg.serviceDate, getDeviceDate(now, clockOptions.timeZone)),
    eventVerb: event.verb,
    eventTime: formatTime(event.time, clockOptions),
    gate: event.gate ? `Gate ${event.gate}` : null,
    lateness: isDelayKnown ? describeLateness(report.snapshot) : null,
    diversion: report?.snapshot.status === "diverted" ? describeDiversion(report.snapshot) : null,
    headline: prediction && prediction.headline,
    isUnannouncedDelayLikely: prediction !== null && isUnannouncedDelayLikely(report),
    onTimeProb: prediction && prediction.onTimeProb,
    isOutdated,
    lastUpdate: formatLastUpdate(flight.lastFetchedAt, now),
  };
  const accessibilityLabelParts = [
    formatFlightCode(leg),
    formatCityPair(leg),
    row.date,
    report && describeStatus(report.snapshot, { isCompleted }).label,
    `${row.eventVerb} ${row.eventTime}`,
    row.lateness,
    row.diversion,
    row.gate,
    prediction && `${prediction.onTimeProb}% on time`,
    row.lastUpdate,
    isOutdated && OUTDATED_LABEL,
  ];
  return { ...row, accessibilityLabel: accessibilityLabelParts.filter(Boolean).join(", ") };
}
