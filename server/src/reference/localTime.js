import { formatIsoTime, MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { tzOffset } from "@date-fns/tz";
import { LRUCache } from "lru-cache";

// An offset changes only on a UTC quarter hour, and at most once a day.
const QUARTER_HOURS_PER_DAY = 96;
const MS_PER_QUARTER_HOUR = MS_PER_DAY / QUARTER_HOURS_PER_DAY;
const CACHED_DAY_COUNT = 400;

/** Returns the offset in each quarter hour of a UTC day, or one offset if it is constant. */
function listDayOffsets(epochDay, timeZone) {
  const getOffset = (quarterHour) =>
    tzOffset(timeZone, new Date(epochDay * MS_PER_DAY + quarterHour * MS_PER_QUARTER_HOUR));
  const firstOffset = getOffset(0);
  if (firstOffset === getOffset(QUARTER_HOURS_PER_DAY)) return [firstOffset];
  return Array.from({ length: QUARTER_HOURS_PER_DAY }, (_, quarterHour) => getOffset(quarterHour));
}

// A report needs dozens of offsets, and Intl lookups would dominate its cost.
const dayCachesByZone = new LRUCache({
  max: 1000,
  memoMethod: (timeZone) =>
    new LRUCache({
      max: CACHED_DAY_COUNT,
      memoMethod: (epochDay) => listDayOffsets(epochDay, timeZone),
    }),
});

export function getZoneOffsetMin(epochMs, timeZone) {
  const offsets = dayCachesByZone.memo(timeZone).memo(Math.floor(epochMs / MS_PER_DAY));
  if (offsets.length === 1) return offsets[0];
  return offsets[Math.floor((epochMs % MS_PER_DAY) / MS_PER_QUARTER_HOUR)];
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
