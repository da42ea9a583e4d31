import { getCalendars } from "expo-localization";

/**
 * Returns the system's current `{ timeZone, is24Hour }`. `Date` cannot supply the zone, because
 * Hermes keeps its cached UTC offset after the phone moves to another zone.
 */
export function readClockSettings() {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { timeZone, is24Hour: uses24hourClock === true };
}
