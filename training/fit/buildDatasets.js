import { LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { getBaseline, getBaselineLogit } from "@chocks/server/forecast/distribution/baseline";
import { getCurveThresholdMin } from "@chocks/server/forecast/distribution/skewedCurve";
import { applyThreshold, encodeFeatures, FEATURES } from "@chocks/server/forecast/features";
import { readInputs } from "@chocks/server/forecast/inputs/readInputs";
import { range, rollups } from "d3-array";
import { randomLcg } from "d3-random";

import { getArrivalDelayMin } from "../history/outcomes.js";
import { BLANKERS_BY_INPUT } from "../replay/blankInputs.js";
import { createReplay } from "../replay/createReplay.js";
import { drawSamples, drawUniform } from "./drawSamples.js";
import { measureSeasonAnomalies } from "./seasonAnomalies.js";

const THRESHOLD_LOGIT_RANGE = [-3.6, 2.8];
const PROGRESS_INTERVAL_SAMPLES = 500_000;

function createDataset(rowCapacity) {
  return {
    rowCount: 0,
    matrix: new Float32Array(rowCapacity * FEATURES.length),
    labels: new Float32Array(rowCapacity),
    initialScores: new Float64Array(rowCapacity),
  };
}

function blankAtRandom(facts, blankingRates, random) {
  return Object.entries(blankingRates).reduce(
    (result, [input, rate]) => (random() < rate ? BLANKERS_BY_INPUT[input](result) : result),
    facts,
  );
}

function appendRows(dataset, { inputs, arrivalDelayMin, randomThresholdCount }, random) {
  const values = encodeFeatures(inputs);
  const baseline = getBaseline(inputs);
  const randomThresholds = range(randomThresholdCount).map(() =>
    Math.round(getCurveThresholdMin(baseline, drawUniform(THRESHOLD_LOGIT_RANGE, random))),
  );
  for (const thresholdMin of [LATE_THRESHOLD_MIN, ...randomThresholds]) {
    const rowIndex = dataset.rowCount;
    dataset.matrix.set(applyThreshold(values, thresholdMin), rowIndex * FEATURES.length);
    dataset.labels[rowIndex] = Number(arrivalDelayMin >= thresholdMin);
    dataset.initialScores[rowIndex] = getBaselineLogit(baseline, thresholdMin);
    dataset.rowCount += 1;
  }
}

/**
 * Replays `flights` at random instants and returns `{ rowCount, matrix, labels, initialScores }` for
 * each stage that occurs. Each row asks whether the arrival delay reached one threshold.
 */
export function buildDatasets({ flights, history, statistics, settings, onProgress }) {
  const random = randomLcg(settings.seed);
  const replay = createReplay(history);
  const anomaliesByDate = measureSeasonAnomalies({ flights, history, statistics });
  const samples = drawSamples({ flights, history, settings }, random);
  const sampleCounts = rollups(
    samples,
    ({ length }) => length,
    ({ stage }) => stage,
  );
  const datasets = {};
  for (const [stage, sampleCount] of sampleCounts) {
    datasets[stage] = createDataset(
      sampleCount * (1 + settings.stages[stage].randomThresholdCount),
    );
  }

  samples.forEach(({ flight, now, stage }, index) => {
    if (index % PROGRESS_INTERVAL_SAMPLES === 0)
      onProgress(`Replay: ${index} of ${samples.length}`);
    const facts = blankAtRandom(replay.getFacts(flight, now), settings.blankingRates, random);
    const hasInbound = !history.oneAirportArrivals.has(flight);
    const inputs = readInputs(hasInbound ? facts : BLANKERS_BY_INPUT.rotation(facts), statistics);
    inputs.schedule.seasonLogit += anomaliesByDate.get(flight.serviceDate) ?? 0;
    const { randomThresholdCount } = settings.stages[stage];
    const arrivalDelayMin = getArrivalDelayMin(flight);
    appendRows(datasets[stage], { inputs, arrivalDelayMin, randomThresholdCount }, random);
  });
  return datasets;
}
