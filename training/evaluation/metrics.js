// An outcome is `{ probability, hasOccurred }`, with the probability from 0 to 1.
import { getDelayAtPercentile } from "@chocks/core/delayCurve";
import { groups, mean, sort, sum } from "d3-array";

const BAND_COUNT = 10;
const PINBALL_PERCENTILES = [50, 75, 90];

export function measureMeans(outcomes) {
  return {
    forecastShare: mean(outcomes, ({ probability }) => probability),
    observedShare: mean(outcomes, ({ hasOccurred }) => Number(hasOccurred)),
    count: outcomes.length,
  };
}

/** Returns 1 minus the ratio of the Brier score to that of the outcomes' own base rate. */
export function measureSkill(outcomes) {
  const baseRate = measureMeans(outcomes).observedShare;
  const brierScore = mean(outcomes, (outcome) => (outcome.probability - outcome.hasOccurred) ** 2);
  return 1 - brierScore / (baseRate * (1 - baseRate));
}

function groupInOrder(outcomes, getKey) {
  return sort(groups(outcomes, getKey), ([key]) => key).map(([, members]) => members);
}

/** Returns the area under the ROC curve. A tie counts as half. */
export function measureAuc(outcomes) {
  let negativeCount = 0;
  let orderedPairCount = 0;
  for (const ties of groupInOrder(outcomes, ({ probability }) => probability)) {
    const tiedPositiveCount = sum(ties, ({ hasOccurred }) => Number(hasOccurred));
    const tiedNegativeCount = ties.length - tiedPositiveCount;
    orderedPairCount += tiedPositiveCount * (negativeCount + tiedNegativeCount / 2);
    negativeCount += tiedNegativeCount;
  }
  return orderedPairCount / (negativeCount * (outcomes.length - negativeCount));
}

/** Returns the mean forecast and outcome in each non-empty band of probability. */
export function measureCalibrationBands(outcomes) {
  const getBandIndex = ({ probability }) =>
    Math.min(Math.floor(probability * BAND_COUNT), BAND_COUNT - 1);
  return groupInOrder(outcomes, getBandIndex).map(measureMeans);
}

export function measureCalibrationError(outcomes) {
  const getWeightedGap = (band) => band.count * Math.abs(band.forecastShare - band.observedShare);
  return sum(measureCalibrationBands(outcomes), getWeightedGap) / outcomes.length;
}

/** Returns the mean quantile loss in minutes. A forecast is `{ delayCurve, arrivalDelayMin }`. */
export function measurePinballLoss(forecasts) {
  return mean(PINBALL_PERCENTILES, (percentile) =>
    mean(forecasts, ({ delayCurve, arrivalDelayMin }) => {
      const errorMin = arrivalDelayMin - getDelayAtPercentile(delayCurve, percentile);
      return Math.max(percentile * errorMin, (percentile - 100) * errorMin) / 100;
    }),
  );
}

/** Returns the share of arrivals at or under `percentile`. */
export function measureCoverage(forecasts, percentile) {
  return mean(forecasts, ({ delayCurve, arrivalDelayMin }) =>
    Number(arrivalDelayMin <= getDelayAtPercentile(delayCurve, percentile)),
  );
}

/**
 * Returns the share of arrivals inside the app's window, P10 to P90 inclusive, and its mean width.
 */
export function measureWindow(forecasts) {
  const getStart = ({ delayCurve }) => getDelayAtPercentile(delayCurve, 10);
  const getEnd = ({ delayCurve }) => getDelayAtPercentile(delayCurve, 90);
  const isInside = (forecast) =>
    getStart(forecast) <= forecast.arrivalDelayMin && forecast.arrivalDelayMin <= getEnd(forecast);
  return {
    coverage: mean(forecasts, (forecast) => Number(isInside(forecast))),
    widthMin: mean(forecasts, (forecast) => getEnd(forecast) - getStart(forecast)),
  };
}
