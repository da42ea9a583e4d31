// A description is `{ isKnown, note, sentence }`. The note stands under the factor's name; the
// sentence stands alone, in the paragraph and as the headline.
import { formatDuration } from "@chocks/core/duration";

const ON_TIME_TOLERANCE_MIN = 5;

export function createDescription(note, sentence = note) {
  return { isKnown: true, note, sentence };
}

export function createUnknownDescription(note) {
  return { isKnown: false, note, sentence: note };
}

export function getCityName(airport) {
  return airport.city ?? airport.iata;
}

/** Returns "55 minutes late", "10 minutes early" or "on time". */
export function formatPunctuality(delayMin, formatMinutes = formatDuration) {
  if (Math.abs(delayMin) < ON_TIME_TOLERANCE_MIN) return "on time";
  return `${formatMinutes(Math.abs(delayMin))} ${delayMin > 0 ? "late" : "early"}`;
}
