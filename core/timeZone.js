import { formatIsoTime, MS_PER_MINUTE } from "./time.js";

// Numeric fields are used because Hermes does not support `timeZoneName: "longOffset"` everywhere.
const FORMAT_OPTIONS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  hour12: false,
};

const formattersByTimeZone = {};

function getFormatter(timeZone) {
  formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat("en-US", {
    ...FORMAT_OPTIONS,
    timeZone,
  });
  return formattersByTimeZone[timeZone];
}

function getZoneOffsetMin(epochMs, timeZone) {
  const text = getFormatter(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Some engines format midnight as hour 24.
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

/**
 * Returns `isoTime` with the UTC offset of `timeZone` at that instant, which corrects a time that
 * was computed across a clock change. If `timeZone` is null or unknown, the offset is kept.
 */
export function convertToTimeZone(isoTime, timeZone) {
  if (timeZone === null) return isoTime;
  const epochMs = Date.parse(isoTime);
  try {
    return formatIsoTime(epochMs, getZoneOffsetMin(epochMs, timeZone));
  } catch {
    // An older phone's time zone database may lack the name.
    return isoTime;
  }
}
