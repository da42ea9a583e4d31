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
// Each holds what a national week needs.
const PROFILE_CACHE_SIZE = 40_000;
const MONTHLY_CACHE_SIZE = 10_000;

/** `rows` is a flat list of (year, reliability from 0 to 1, mean). Returns null if none applies. */
function averageYears(rows, year, { yearDecay, includesOwnYear }) {
  let weightedSum = 0;
  let totalWeight = 0;
  let reliability = 0;
  for (let index = 0; index < rows.length; index += 3) {
    const rowYear = rows[index];
    const rowReliability = rows[index + 1];
    const rowMean = rows[index + 2];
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

function estimateStatistics(definitions, tables, keys, weighting) {
  const values = {};
  for (const [name, definition] of Object.entries(definitions)) {
    values[name] = estimateStatistic(definition, tables[name], keys, weighting);
  }
  return values;
}

function memoizeByProfile(computeValues, cacheSize) {
  const cache = new LRUCache({
    max: cacheSize,
    memoMethod: (_profileId, _staleValue, { context }) => computeValues(context),
  });
  return (profile) => cache.memo(getProfileId(profile), { context: profile });
}

/**
 * Returns `{ getUsualValues(flight) }` over fitted `tables`. The monthly table is never used for
 * the year being forecast. With `isTraining` neither is flight history, so that no sample's own
 * outcome is among its features.
 */
export function createStatistics(tables, { isTraining = false } = {}) {
  const getMonthlyValues = memoizeByProfile((profile) => {
    const weighting = { yearDecay: MONTHLY_YEAR_DECAY, includesOwnYear: false };
    return estimateStatistics(MONTHLY_STATISTICS, tables, getMonthlyKeys(profile), weighting);
  }, MONTHLY_CACHE_SIZE);

  const getProfileValues = memoizeByProfile((profile) => {
    const { year, month, carrierCode, originIata, destinationIata } = profile;
    const weighting = { yearDecay: FLIGHT_YEAR_DECAY, includesOwnYear: !isTraining };
    return {
      ...estimateStatistics(FLIGHT_STATISTICS, tables, getFlightKeys(profile), weighting),
      origin: getMonthlyValues({ year, month, carrierCode, airportIata: originIata }),
      destination: getMonthlyValues({ year, month, carrierCode, airportIata: destinationIata }),
    };
  }, PROFILE_CACHE_SIZE);

  return { getUsualValues: (flight) => getProfileValues(getServiceProfile(flight)) };
}
