import { LRUCache } from "lru-cache";

import {
  FLIGHT_STATISTICS,
  getFlightKeys,
  getMonthlyKeys,
  getProfileId,
  getServiceProfile,
  MONTHLY_STATISTICS,
} from "./definitions.js";

// The weight of a year's mean is multiplied by this for each year of distance from the forecast.
const MONTHLY_YEAR_DECAY = 0.8;
const FLIGHT_YEAR_DECAY = 0.6;
// A national day has about this many distinct service profiles.
const CACHE_SIZE = 30_000;

/** `rows` is a flat list of (year, reliability from 0 to 1, mean). Returns null if none applies. */
function averageYears(rows, year, { yearDecay, includesOwnYear }) {
  let weightedSum = 0;
  let totalWeight = 0;
  let reliability = 0;
  for (let index = 0; index < rows.length; index += 3) {
    const [rowYear, rowReliability, rowMean] = rows.slice(index, index + 3);
    if (rowYear === year && !includesOwnYear) continue;
    const weight = rowReliability * yearDecay ** Math.abs(rowYear - year);
    weightedSum += weight * rowMean;
    totalWeight += weight;
    reliability += rowReliability * (1 - reliability);
  }
  return totalWeight === 0 ? null : { mean: weightedSum / totalWeight, reliability };
}

function estimateStatistic(definition, tablesByTerm, keys, weighting) {
  let sum = 0;
  for (const [keyName, priorCount] of Object.entries(definition)) {
    const average = averageYears(tablesByTerm[keyName][keys[keyName]] ?? [], keys.year, weighting);
    const isRequired = priorCount === 0;
    if (average !== null) sum += average.mean * (isRequired ? 1 : average.reliability);
    else if (isRequired) return null;
  }
  return sum;
}

function estimateUsualValues(tables, profile, isTraining) {
  const estimateMonthly = (name, airportIata) => {
    const keys = getMonthlyKeys({ ...profile, airportIata });
    const weighting = { yearDecay: MONTHLY_YEAR_DECAY, includesOwnYear: false };
    return estimateStatistic(MONTHLY_STATISTICS[name], tables[name], keys, weighting);
  };
  const usualValues = {
    nationalLateShare: estimateMonthly("nationalLateShare", null),
    originLateness: estimateMonthly("relativeLateShare", profile.originIata),
    destinationLateness: estimateMonthly("relativeLateShare", profile.destinationIata),
  };
  const keys = getFlightKeys(profile);
  const weighting = { yearDecay: FLIGHT_YEAR_DECAY, includesOwnYear: !isTraining };
  for (const [name, definition] of Object.entries(FLIGHT_STATISTICS)) {
    usualValues[name] = estimateStatistic(definition, tables[name], keys, weighting);
  }
  return usualValues;
}

/**
 * Returns `{ getUsualValues(flight) }` over fitted `tables`. The monthly table is never used for
 * the year being forecast. With `isTraining` neither is flight history, so that no sample's own
 * outcome is among its features.
 */
export function createStatistics(tables, { isTraining = false } = {}) {
  const cache = new LRUCache({
    max: CACHE_SIZE,
    memoMethod: (_key, _staleValue, { context }) =>
      estimateUsualValues(tables, context, isTraining),
  });
  return {
    getUsualValues(flight) {
      const profile = getServiceProfile(flight);
      return cache.memo(getProfileId(profile), { context: profile });
    },
  };
}
