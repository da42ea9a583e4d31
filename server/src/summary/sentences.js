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

/** Formats a forecast duration to the nearest 5 minutes, or 15 minutes from two hours up. */
export function formatRoundedDuration(minutes) {
  const stepMin = minutes < 120 ? 5 : 15;
  return formatDuration(Math.round(minutes / stepMin) * stepMin);
}

/** Formats a reported delay: "40 minutes late", "12 minutes early" or "on time". */
export function formatTiming(delayMin, formatMinutes = formatDuration) {
  if (isLate(delayMin)) return `${formatMinutes(delayMin)} late`;
  return delayMin <= EARLY_THRESHOLD_MIN ? `${formatMinutes(-delayMin)} early` : "on time";
}

/** Formats a forecast delay: "about 35 minutes late", "about 10 minutes early" or "on time". */
export function formatEstimatedTiming(delayMin) {
  return formatTiming(delayMin, (minutes) => `about ${formatRoundedDuration(minutes)}`);
}
