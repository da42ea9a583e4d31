import { LRUCache } from "lru-cache";

import {
  FLIGHT_STATISTICS,
  getFlightKeys,
  getMonthlyKeys,
  getProfileId,
  getServiceProfile,
  MONTHLY_STATISTICS,
} from "./definitions.js";

// The weight of a year's mean is multiplied by `yearDecay` for each year of distance from the
// forecast. A term is shrunk toward zero as if by one more year of weight `priorWeight`.
const FLIGHT_WEIGHTING = { yearDecay: 0.6, priorWeight: 0 };
const LEVEL_WEIGHTING = { yearDecay: 0.6, priorWeight: 0.35 };
// A single month mostly reflects its own weather, so a seasonal pattern needs several years.
const SEASONAL_WEIGHTING = { yearDecay: 1, priorWeight: 3 };
const MONTHLY_WEIGHTINGS = {
  month: { yearDecay: 0.8, priorWeight: 0 },
  carrier: LEVEL_WEIGHTING,
  destination: LEVEL_WEIGHTING,
  carrierDestination: LEVEL_WEIGHTING,
  carrierMonth: SEASONAL_WEIGHTING,
  destinationMonth: SEASONAL_WEIGHTING,
};
// Each holds what a national week needs.
const PROFILE_CACHE_SIZE = 40_000;
const MONTHLY_CACHE_SIZE = 10_000;

/** `rows` is a flat list of (year, reliability from 0 to 1, mean). Returns null if none applies. */
function averageYears(rows, { keys: { year }, includesOwnYear }, { yearDecay, priorWeight }) {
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
  if (totalWeight === 0) return null;
  const shrinkage = totalWeight / (totalWeight + priorWeight);
  return { mean: weightedSum / totalWeight, reliability: reliability * shrinkage };
}

function estimateStatistic(definition, tablesByTerm, query) {
  let sum = 0;
  for (const [keyName, priorCount] of Object.entries(definition)) {
    const rows = tablesByTerm[keyName][query.keys[keyName]] ?? [];
    const average = averageYears(rows, query, query.getWeighting(keyName));
    const isRequired = priorCount === 0;
    if (average !== null) sum += average.mean * (isRequired ? 1 : average.reliability);
    else if (isRequired) return null;
  }
  return sum;
}

function estimateStatistics(definitions, tables, query) {
  const values = {};
  for (const [name, definition] of Object.entries(definitions)) {
    values[name] = estimateStatistic(definition, tables[name], query);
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
    return estimateStatistics(MONTHLY_STATISTICS, tables, {
      keys: getMonthlyKeys(profile),
      includesOwnYear: false,
      getWeighting: (keyName) => MONTHLY_WEIGHTINGS[keyName],
    });
  }, MONTHLY_CACHE_SIZE);

  const getProfileValues = memoizeByProfile((profile) => {
    const { year, month, carrierCode, originIata, destinationIata } = profile;
    const query = {
      keys: getFlightKeys(profile),
      includesOwnYear: !isTraining,
      getWeighting: () => FLIGHT_WEIGHTING,
    };
    return {
      ...estimateStatistics(FLIGHT_STATISTICS, tables, query),
      origin: getMonthlyValues({ year, month, carrierCode, airportIata: originIata }),
      destination: getMonthlyValues({ year, month, carrierCode, airportIata: destinationIata }),
    };
  }, PROFILE_CACHE_SIZE);

  return { getUsualValues: (flight) => getProfileValues(getServiceProfile(flight)) };
}
