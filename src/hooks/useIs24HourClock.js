import { useCalendars } from "expo-localization";

export function useIs24HourClock() {
  const [calendar] = useCalendars();
  return calendar.uses24hourClock === true;
}
