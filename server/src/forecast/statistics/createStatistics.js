import { FLIGHT_STATISTICS, MONTHLY_STATISTICS } from "./definitions.js";

// The weight of a year's mean is multiplied by this for each year of distance from the forecast.
const MONTHLY_YEAR_DECAY = 0.8;
const FLIGHT_YEAR_DECAY = 0.6;

/** `rows` is a flat list of (year, reliability from 0 to 1, mean). Returns null if none applies. */
function averageYears(rows, { year, yearDecay, includesOwnYear }, isRequired) {
  let weightedSum = 0;
  let totalWeight = 0;
  let totalReliability = 0;
  for (let index = 0; index < rows.length; index += 3) {
    if (rows[index] === year && !includesOwnYear) continue;
    const reliability = rows[index + 1];
    const weight = reliability * yearDecay ** Math.abs(rows[index] - year);
    weightedSum += weight * rows[index + 2];
    totalWeight += weight;
    totalReliability += reliability * (1 - totalReliability);
  }
  if (totalWeight === 0) return null;
  return (weightedSum / totalWeight) * (isRequired ? 1 : totalReliability);
}

function createEstimator(definition, tablesByTerm, yearDecay, includesOwnYear) {
  const terms = Object.entries(definition).map(([keyName, priorCount]) => ({
    keyName,
    isRequired: priorCount === 0,
    rowsByKey: new Map(Object.entries(tablesByTerm[keyName])),
  }));
  return (keys) => {
    const weighting = { year: keys.year, yearDecay, includesOwnYear };
    let sum = 0;
    for (const { keyName, isRequired, rowsByKey } of terms) {
      const value = averageYears(rowsByKey.get(keys[keyName]) ?? [], weighting, isRequired);
      if (value === null && isRequired) return null;
      sum += value ?? 0;
    }
    return sum;
  };
}

/**
 * Returns `{ estimate(name, keys) }` over fitted `tables`. The monthly table is never used for the
 * year being forecast. With `isTraining` neither is flight history, so that no sample's own outcome
 * is among its features.
 */
export function createStatistics(tables, { isTraining = false } = {}) {
  const estimators = new Map();
  for (const [name, definition] of Object.entries(MONTHLY_STATISTICS)) {
    estimators.set(name, createEstimator(definition, tables[name], MONTHLY_YEAR_DECAY, false));
  }
  for (const [name, definition] of Object.entries(FLIGHT_STATISTICS)) {
    estimators.set(name, createEstimator(definition, tables[name], FLIGHT_YEAR_DECAY, !isTraining));
  }
  return { estimate: (name, keys) => estimators.get(name)(keys) };
}
