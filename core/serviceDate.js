import { getDaysBetween, MS_PER_DAY, MS_PER_HOUR } from "./time.js";

export const MAX_DAYS_BACK = 1;
export const MAX_DAYS_AHEAD = 330;

const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;
const MAX_UTC_OFFSET_MS = 14 * MS_PER_HOUR;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns whether `text` is an existing calendar date in the form "YYYY-MM-DD". */
export function isServiceDate(text) {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && formatUtcDate(epochMs) === text;
}

export function addDaysToDate(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function isDateInRange(serviceDate, today) {
  const daysAhead = getDaysBetween(today, serviceDate);
  return daysAhead >= -MAX_DAYS_BACK && daysAhead <= MAX_DAYS_AHEAD;
}

/** The server does not know the client's zone, so it accepts a date that is in range in any zone. */
export function isDateInRangeInAnyZone(serviceDate, now) {
  return (
    isDateInRange(serviceDate, formatUtcDate(now + MIN_UTC_OFFSET_MS)) ||
    isDateInRange(serviceDate, formatUtcDate(now + MAX_UTC_OFFSET_MS))
  );
}
