// A required term is not shrunk, but a year with few flights still weighs less than other years.
const REQUIRED_TERM_PRIOR_COUNT = 15;
const REQUIRED_TERM_MIN_COUNT = 3;
// Rows and values below these would enlarge the model file and change no forecast.
const MIN_RELIABILITY = 0.04;
const MIN_MAGNITUDE = 0.001;

function roundSignificant(value, digitCount) {
  return Math.abs(value) < MIN_MAGNITUDE ? 0 : Number(value.toPrecision(digitCount));
}

/** Fits one term on one year's samples, appends its rows to `table` and updates the residuals. */
function fitTerm(samples, keyName, priorCount, table) {
  const totalsByKey = new Map();
  const sampleTotals = samples.map(({ keys, residual, weight }) => {
    if (!totalsByKey.has(keys[keyName])) totalsByKey.set(keys[keyName], { count: 0, sum: 0 });
    const totals = totalsByKey.get(keys[keyName]);
    totals.count += weight;
    totals.sum += weight * residual;
    return totals;
  });
  samples.forEach((sample, index) => {
    sample.residual -= sampleTotals[index].sum / (sampleTotals[index].count + priorCount);
  });

  const { year } = samples[0].keys;
  for (const [key, { count, sum }] of totalsByKey) {
    const reliability = count / (count + (priorCount || REQUIRED_TERM_PRIOR_COUNT));
    if (count < REQUIRED_TERM_MIN_COUNT || reliability < MIN_RELIABILITY) continue;
    const mean = roundSignificant(sum / count, priorCount === 0 ? 4 : 2);
    (table[key] ??= []).push(year, roundSignificant(reliability, 2), mean);
  }
}

/** Returns an empty table for each term of each statistic in `definitions`. */
export function createTables(definitions) {
  const createTermTables = (terms) =>
    Object.fromEntries(Object.keys(terms).map((key) => [key, {}]));
  return Object.fromEntries(
    Object.entries(definitions).map(([name, terms]) => [name, createTermTables(terms)]),
  );
}

/**
 * Adds one year to a statistic. Each term is fitted to what the previous terms leave unexplained.
 * A sample is `{ keys, value, weight? }`.
 */
export function fitStatisticYear(samples, definition, tablesByTerm) {
  if (samples.length === 0) return;
  const residuals = samples.map(({ keys, value, weight = 1 }) => ({
    keys,
    residual: value,
    weight,
  }));
  for (const [keyName, priorCount] of Object.entries(definition)) {
    fitTerm(residuals, keyName, priorCount, tablesByTerm[keyName]);
  }
}
