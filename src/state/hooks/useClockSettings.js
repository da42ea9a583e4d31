import { useSelector } from "react-redux";

/** Returns the device's `{ timeZone, is24Hour }` as of the latest clock tick. */
export function useClockSettings() {
  return useSelector((state) => state.session.clockSettings);
}
