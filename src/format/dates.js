// A date here is a "YYYY-MM-DD" string. It has no time zone and is never converted.
import { getDaysBetween } from "@chocks/core/time";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const RELATIVE_DAYS = [
  { dayOffset: -1, label: "Yesterday" },
  { dayOffset: 0, label: "Today" },
  { dayOffset: 1, label: "Tomorrow" },
];

/** Returns the date on this device at `instant` (a Date or epoch ms). */
export function getDeviceDate(instant) {
  return format(instant, "yyyy-MM-dd");
}

export function formatDate(date) {
  return format(parseISO(date), "EEE d MMM");
}

export function formatLongDate(date) {
  return format(parseISO(date), "EEEE d MMMM yyyy");
}

export function formatDateWithYear(date) {
  return format(parseISO(date), "d MMM yyyy");
}

export function formatRelativeDate(date, now) {
  const dayOffset = getDaysBetween(getDeviceDate(now), date);
  return RELATIVE_DAYS.find((day) => day.dayOffset === dayOffset)?.label ?? formatDate(date);
}
