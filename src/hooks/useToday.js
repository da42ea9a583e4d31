import { getDeviceDate } from "../format/dates";
import { useClockSettings } from "../state/hooks/useClockSettings";
import { useNow } from "../state/hooks/useNow";

/** Returns the current date on this device as "YYYY-MM-DD". */
export function useToday() {
  const { timeZone } = useClockSettings();
  return getDeviceDate(useNow(), timeZone);
}
