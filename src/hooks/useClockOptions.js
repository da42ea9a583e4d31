import { useClockSettings } from "../state/hooks/useClockSettings";
import { usePreferences } from "../state/hooks/usePreferences";

/** Returns the `clockOptions` that format/times.js takes, for the flight on `serviceDate`. */
export function useClockOptions(serviceDate) {
  const { preferences } = usePreferences();
  const { timeZone, is24Hour } = useClockSettings();
  return { serviceDate, timeMode: preferences.timeMode, timeZone, is24Hour };
}
