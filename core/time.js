// Metro does not tree-shake, so the date-fns index would add 200 KB to each bundle.
import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { parseISO } from "date-fns/parseISO";

export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const UTC_OFFSET_PATTERN = /([+-])(\d{2}):(\d{2})$/;

/** Returns the UTC offset of an ISO datetime in minutes. "Z" is 0. */
export function getUtcOffsetMin(isoTime) {
  const match = UTC_OFFSET_PATTERN.exec(isoTime);
  if (!match) return 0;
  const magnitude = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === "-" ? -magnitude : magnitude;
}

/** Formats `epochMs` as an ISO datetime at `offsetMin`, e.g. "2027-01-07T17:20:00-06:00". */
export function formatIsoTime(epochMs, offsetMin) {
  const localPart = new Date(epochMs + offsetMin * MS_PER_MINUTE).toISOString().slice(0, 19);
  const hours = String(Math.floor(Math.abs(offsetMin) / 60)).padStart(2, "0");
  const minutes = String(Math.abs(offsetMin) % 60).padStart(2, "0");
  return `${localPart}${offsetMin < 0 ? "-" : "+"}${hours}:${minutes}`;
}

/** Adds `minutes` to an ISO datetime and preserves its UTC offset. */
export function addMinutesToIsoTime(isoTime, minutes) {
  return formatIsoTime(addMinutes(isoTime, minutes).getTime(), getUtcOffsetMin(isoTime));
}

/** Returns `end` minus `start` (ISO datetimes or epoch ms) in minutes, or null if either is null. */
export function getMinutesBetween(start, end) {
  if (start === null || end === null) return null;
  return differenceInMinutes(end, start, { roundingMethod: "round" });
}

/** Returns `{ date, hour, minute }` of `isoTime` at its own offset. */
export function getClockFields(isoTime) {
  return {
    date: isoTime.slice(0, 10),
    hour: Number(isoTime.slice(11, 13)),
    minute: Number(isoTime.slice(14, 16)),
  };
}

/** Returns the calendar days from `startDate` to `endDate`, both "YYYY-MM-DD". */
export function getDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns "+1", "+2" or "−1" for `isoTime` relative to `referenceTime`, or "" on the same date. */
export function formatDayMarker(referenceTime, isoTime) {
  const dayCount = getDaysBetween(getClockFields(referenceTime).date, getClockFields(isoTime).date);
  if (dayCount === 0) return "";
  return dayCount > 0 ? `+${dayCount}` : `−${-dayCount}`;
}
