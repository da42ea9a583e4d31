import { formatDayMarker, getClockFields, MS_PER_MINUTE } from "@chocks/core/time";

import { formatDeviceIsoTime } from "./deviceTime";
import { NO_BREAK_SPACE, UNKNOWN } from "./text";

const MAX_AGE_IN_MINUTES = 119;
const MAX_AGE_IN_HOURS = 47;

/** Returns the display parts of `isoTime`. `period` and `dayMarker` are "" when they do not apply. */
function getTimeParts(isoTime, { serviceDate, timeMode, timeZone, is24Hour }) {
  const displayedTime =
    timeMode === "device" ? formatDeviceIsoTime(Date.parse(isoTime), timeZone) : isoTime;
  const { hour, minute } = getClockFields(displayedTime);
  const minuteText = String(minute).padStart(2, "0");
  // In both time modes the marker is relative to serviceDate, the date that the screen shows.
  const dayMarker = formatDayMarker(`${serviceDate}T12:00:00Z`, displayedTime);
  if (is24Hour) {
    return { digits: `${String(hour).padStart(2, "0")}:${minuteText}`, period: "", dayMarker };
  }
  return { digits: `${hour % 12 || 12}:${minuteText}`, period: hour < 12 ? "AM" : "PM", dayMarker };
}

function joinTimeParts({ digits, period, dayMarker }) {
  return [digits, period, dayMarker].filter(Boolean).join(NO_BREAK_SPACE);
}

/** Returns "5:20 PM", "17:20" or "12:20 AM +1". `clockOptions` comes from `useClockOptions`. */
export function formatTime(isoTime, clockOptions) {
  return isoTime === null ? UNKNOWN : joinTimeParts(getTimeParts(isoTime, clockOptions));
}

/** Returns both ends of a range, stating a shared AM or PM once: ["6:48", "7:55 PM"]. */
export function formatTimeRange(startTime, endTime, clockOptions) {
  if (endTime === null) return [formatTime(startTime, clockOptions), UNKNOWN];
  const start = getTimeParts(startTime, clockOptions);
  const end = getTimeParts(endTime, clockOptions);
  const isPeriodShared = start.period === end.period && !start.dayMarker && !end.dayMarker;
  return [isPeriodShared ? start.digits : joinTimeParts(start), joinTimeParts(end)];
}

/** Returns the age of `isoTime` at `now`: "just now", "70 min ago", "3 h ago" or "2 days ago". */
export function formatAge(isoTime, now) {
  const minutes = Math.floor((now - Date.parse(isoTime)) / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "just now";
  if (minutes <= MAX_AGE_IN_MINUTES) return `${minutes} min ago`;
  if (hours <= MAX_AGE_IN_HOURS) return `${hours} h ago`;
  return `${Math.floor(hours / 24)} days ago`;
}

export function formatLastUpdate(lastFetchedAt, now) {
  return lastFetchedAt === null ? "Not updated yet" : `Updated ${formatAge(lastFetchedAt, now)}`;
}
