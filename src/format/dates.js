// A date here is a "YYYY-MM-DD" string. It has no time zone and is never converted.
import { getClockFields, getDaysBetween, getUtcOffsetMin, MS_PER_MINUTE } from "@chocks/core/time";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatDeviceIsoTime } from "./deviceTime";

export const RELATIVE_DAYS = [
  { dayOffset: -1, label: "Yesterday" },
  { dayOffset: 0, label: "Today" },
  { dayOffset: 1, label: "Tomorrow" },
];

/** Returns the date at `epochMs` in the device's `timeZone`. */
export function getDeviceDate(epochMs, timeZone) {
  return getClockFields(formatDeviceIsoTime(epochMs, timeZone)).date;
}

/** Returns a Date at noon on `date` in the device's `timeZone`. */
export function getDeviceNoon(date, timeZone) {
  const utcNoon = Date.parse(`${date}T12:00:00Z`);
  const offsetMin = getUtcOffsetMin(formatDeviceIsoTime(utcNoon, timeZone));
  return new Date(utcNoon - offsetMin * MS_PER_MINUTE);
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

export function formatRelativeDate(date, today) {
  const dayOffset = getDaysBetween(today, date);
  return RELATIVE_DAYS.find((day) => day.dayOffset === dayOffset)?.label ?? formatDate(date);
}
