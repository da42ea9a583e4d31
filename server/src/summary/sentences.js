import { formatDuration } from "@chocks/core/duration";
import { isLate } from "@chocks/core/status";

const EARLY_THRESHOLD_MIN = -10;

/** Converts a phrase to a sentence: "light snow" becomes "Light snow." */
export function formatSentence(phrase) {
  return `${phrase[0].toUpperCase()}${phrase.slice(1)}.`;
}

/** Inverse of `formatSentence`. */
export function formatPhrase(sentence) {
  return `${sentence[0].toLowerCase()}${sentence.slice(1, -1)}`;
}

/** Joins the non-null entries of `sentences` into a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter((sentence) => sentence !== null).join(" ");
}

export function splitSentences(text) {
  return text.split(/(?<=[.!?])\s+/);
}

/** Formats `minutes` in whole quarter hours, which keeps the text stable between refreshes. */
export function formatQuarterHours(minutes, roundCount = Math.round) {
  return formatDuration(roundCount(minutes / 15) * 15);
}

function formatEstimate(minutes) {
  const isLong = minutes >= 2 * 60;
  return `about ${isLong ? formatQuarterHours(minutes) : formatDuration(Math.round(minutes / 5) * 5)}`;
}

/** Formats a reported delay: "40 minutes late", "12 minutes early" or "on time". */
export function formatTiming(delayMin, formatMinutes = formatDuration) {
  if (isLate(delayMin)) return `${formatMinutes(delayMin)} late`;
  return delayMin <= EARLY_THRESHOLD_MIN ? `${formatMinutes(-delayMin)} early` : "on time";
}

/** Formats a forecast delay: "about 35 minutes late", "about 10 minutes early" or "on time". */
export function formatEstimatedTiming(delayMin) {
  return formatTiming(delayMin, formatEstimate);
}
