import { getAircraftAgeYears } from "@chocks/core/operations";

/** Returns the aircraft's age at `now` (epoch ms), or null when `builtYear` is null. */
export function formatAircraftAge(builtYear, now) {
  const ageYears = getAircraftAgeYears(builtYear, new Date(now).getFullYear());
  if (ageYears === null) return null;
  if (ageYears < 1) return "New this year";
  return ageYears === 1 ? "1 year" : `${ageYears} years`;
}
