import { usePreferences } from "../state/hooks/usePreferences";
import { useIs24HourClock } from "./useIs24HourClock";

/** Returns the `clockOptions` that format/times.js takes, for the flight on `serviceDate`. */
export function useClockOptions(serviceDate) {
  const { preferences } = usePreferences();
  const is24Hour = useIs24HourClock();
  return { serviceDate, timeMode: preferences.timeMode, is24Hour };
}
