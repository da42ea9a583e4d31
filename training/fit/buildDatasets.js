import { isLate, LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { getBaseline, getBaselineLogit } from "@chocks/server/forecast/distribution/baseline";
import {
  getConditionalBaselineLogit,
  isInOverdueTail,
  OVERDUE_TAIL_ENSEMBLE,
} from "@chocks/server/forecast/distribution/overdueTail";
import { getCurveThresholdMin } from "@chocks/server/forecast/distribution/skewedCurve";
import { applyThreshold, encodeFeatures } from "@chocks/server/forecast/features";
import { readInputs } from "@chocks/server/forecast/inputs/readInputs";
import { range, rollup } from "d3-array";
import { randomLcg } from "d3-random";

import { getArrivalDelayMin } from "../history/outcomes.js";
import { BLANKERS_BY_INPUT } from "../replay/blankInputs.js";
import { createReplay } from "../replay/createReplay.js";
import { appendRow, createDataset, trimDataset } from "./dataset.js";
import { drawSamples } from "./drawSamples.js";
import { measureSeasonAnomalies } from "./seasonAnomalies.js";

const THRESHOLD_LOGIT_RANGE = [-4.2, 2.8];
const PROGRESS_INTERVAL_SAMPLES = 500_000;

/** Returns an empty dataset for each ensemble, large enough for the rows of `samples`. */
function createDatasets(samples, { randomThresholdCounts }) {
  const sampleCounts = rollup(
    samples,
    ({ length }) => length,
    ({ stage }) => stage,
  );
  const createStageDataset = (stage) =>
    createDataset((sampleCounts.get(stage) ?? 0) * (1 + randomThresholdCounts[stage]));
  const stages = Object.keys(randomThresholdCounts);
  return {
    ...Object.fromEntries(stages.map((stage) => [stage, createStageDataset(stage)])),
    [OVERDUE_TAIL_ENSEMBLE]: createStageDataset("overdue"),
  };
}

function blankAtRandom(facts, blankingRates, random) {
  return Object.entries(blankingRates).reduce(
    (result, [input, rate]) => (random() < rate ? BLANKERS_BY_INPUT[input](result) : result),
    facts,
  );
}

/** Draws one threshold from each of `count` equal parts of THRESHOLD_LOGIT_RANGE. */
function drawThresholds(baseline, count, random) {
  const [minLogit, maxLogit] = THRESHOLD_LOGIT_RANGE;
  return range(count).map((index) => {
    const logit = minLogit + ((index + random()) / count) * (maxLogit - minLogit);
    return Math.round(getCurveThresholdMin(baseline, logit));
  });
}

function appendRows(datasets, { stage, inputs, arrivalDelayMin, randomThresholdCount }, random) {
  const values = encodeFeatures(inputs);
  const baseline = getBaseline(inputs);
  const randomThresholds = drawThresholds(baseline, randomThresholdCount, random);
  for (const thresholdMin of [LATE_THRESHOLD_MIN, ...randomThresholds]) {
    const row = {
      features: applyThreshold(values, thresholdMin),
      label: Number(arrivalDelayMin >= thresholdMin),
    };
    if (!isInOverdueTail(stage, thresholdMin)) {
      appendRow(datasets[stage], row, getBaselineLogit(baseline, thresholdMin));
    } else if (isLate(arrivalDelayMin)) {
      const initialScore = getConditionalBaselineLogit(baseline, thresholdMin);
      appendRow(datasets[OVERDUE_TAIL_ENSEMBLE], row, initialScore);
    }
  }
}

/**
 * Replays `flights` at random instants and returns a dataset for each ensemble. Each row asks
 * whether the arrival delay reached one threshold.
 */
export function buildDatasets({ flights, history, statistics, settings, onProgress }) {
  const random = randomLcg(settings.seed);
  const replay = createReplay(history);
  const anomaliesByDate = measureSeasonAnomalies({ flights, history, statistics });
  const samples = drawSamples({ flights, history, settings }, random);
  const datasets = createDatasets(samples, settings);

  samples.forEach(({ flight, now, stage }, index) => {
    if (index % PROGRESS_INTERVAL_SAMPLES === 0)
      onProgress(`Replay: ${index} of ${samples.length}`);
    const facts = blankAtRandom(replay.getFacts(flight, now), settings.blankingRates, random);
    const hasInbound = !history.oneAirportArrivals.has(flight);
    const inputs = readInputs(hasInbound ? facts : BLANKERS_BY_INPUT.rotation(facts), statistics);
    inputs.schedule.seasonLogit += anomaliesByDate.get(flight.serviceDate) ?? 0;
    const randomThresholdCount = settings.randomThresholdCounts[stage];
    const arrivalDelayMin = getArrivalDelayMin(flight);
    appendRows(datasets, { stage, inputs, arrivalDelayMin, randomThresholdCount }, random);
  });
  return Object.fromEntries(
    Object.entries(datasets).map(([name, dataset]) => [name, trimDataset(dataset)]),
  );
}
