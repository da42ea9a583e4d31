// Both cycles are fitted on LaGuardia's flights of 2013 to 2016.
import { MS_PER_DAY } from "@chocks/core/time";

import { getEastwardDeg } from "../flightTraits.js";

// Per degree of longitude flown westward. The jet stream is strongest in mid-January.
const WIND_CYCLE = { amplitudeMin: 0.38, peakDayOfYear: 20 };
// In either direction, block times are longest in late winter and shortest in early autumn.
const ALL_ROUTES_CYCLE = { amplitudeMin: 1.06, peakDayOfYear: 67 };
const DAYS_PER_YEAR = 365.2425;

function getCycleMin({ amplitudeMin, peakDayOfYear }, time) {
  const yearFraction = (time / MS_PER_DAY - peakDayOfYear) / DAYS_PER_YEAR;
  return amplitudeMin * Math.cos(2 * Math.PI * yearFraction);
}

/** Returns the minutes that the season adds to a US route's annual mean block time. */
export function getSeasonalBlockMin(flight) {
  const windMin = -getEastwardDeg(flight) * getCycleMin(WIND_CYCLE, flight.schedDep);
  return windMin + getCycleMin(ALL_ROUTES_CYCLE, flight.schedDep);
}
