import { formatIsoTime } from "@chocks/core/time";
import { convertToTimeZone } from "@chocks/core/timeZone";

/** Returns `epochMs` as an ISO datetime in the device's `timeZone`. */
export function formatDeviceIsoTime(epochMs, timeZone) {
  // The engine's own offset remains only if Intl does not know `timeZone`.
  const engineOffsetMin = -new Date(epochMs).getTimezoneOffset();
  return convertToTimeZone(formatIsoTime(epochMs, engineOffsetMin), timeZone);
}
