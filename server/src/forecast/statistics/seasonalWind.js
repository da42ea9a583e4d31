import { MS_PER_DAY } from "@chocks/core/time";

import { getEastwardDeg } from "../flightTraits.js";

// Fitted on LaGuardia's air times of 2013 to 2016: the jet stream is strongest in mid-January.
const PEAK_MIN_PER_DEGREE = 0.38;
const PEAK_DAY_OF_YEAR = 20;
const DAYS_PER_YEAR = 365.2425;

/** Returns the minutes that the season's winds add to a US route's annual mean block time. */
export function getSeasonalWindMin(flight) {
  const yearFraction = (flight.schedDep / MS_PER_DAY - PEAK_DAY_OF_YEAR) / DAYS_PER_YEAR;
  return -PEAK_MIN_PER_DEGREE * getEastwardDeg(flight) * Math.cos(2 * Math.PI * yearFraction);
}
