import { formatIsoTime, MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { tzOffset } from "@date-fns/tz";
import { LRUCache } from "lru-cache";

// Offsets change only on a UTC quarter hour, and an Intl lookup costs more than a whole forecast.
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;
const offsetCache = new LRUCache({
  max: 50_000,
  memoMethod: (_key, _staleValue, { context }) =>
    tzOffset(context.timeZone, new Date(context.epochMs)),
});

export function getZoneOffsetMin(epochMs, timeZone) {
  const key = `${Math.floor(epochMs / OFFSET_INTERVAL_MS)}${timeZone}`;
  return offsetCache.memo(key, { context: { epochMs, timeZone } });
}

/** Formats `epochMs` as an ISO datetime with the offset of `timeZone`. Null stays null. */
export function formatLocalTime(epochMs, timeZone) {
  return epochMs === null ? null : formatIsoTime(epochMs, getZoneOffsetMin(epochMs, timeZone));
}

export function getLocalDate(epochMs, timeZone) {
  return formatLocalTime(epochMs, timeZone).slice(0, 10);
}

export function getLocalMinuteOfDay(epochMs, timeZone) {
  const localMs = epochMs + getZoneOffsetMin(epochMs, timeZone) * MS_PER_MINUTE;
  return Math.floor((localMs % MS_PER_DAY) / MS_PER_MINUTE);
}

/** Returns the epoch ms of `minuteOfDay` on `date` ("YYYY-MM-DD") in `timeZone`. */
export function convertLocalToEpochMs(date, minuteOfDay, timeZone) {
  const localMs = Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
  // The first lookup uses local time as UTC, so it can fall on the wrong side of an offset change.
  const approximateMs = localMs - getZoneOffsetMin(localMs, timeZone) * MS_PER_MINUTE;
  return localMs - getZoneOffsetMin(approximateMs, timeZone) * MS_PER_MINUTE;
}
