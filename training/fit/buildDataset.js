import { LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { MS_PER_MINUTE } from "@chocks/core/time";
import { getBaseline, getBaselineLogit } from "@chocks/server/forecast/distribution/baseline";
import { getCurveThresholdMin } from "@chocks/server/forecast/distribution/skewedCurve";
import { applyThreshold, encodeFeatures, FEATURES } from "@chocks/server/forecast/features";
import { STAGE } from "@chocks/server/forecast/inputs/progressInputs";
import { readInputs } from "@chocks/server/forecast/inputs/readInputs";
import { bisectRight, cumsum, max, rollup } from "d3-array";
import { randomLcg } from "d3-random";

import { getArrivalDelayMin } from "../history/outcomes.js";
import { BLANKERS_BY_INPUT } from "../replay/blankInputs.js";
import { createReplay } from "../replay/createReplay.js";

// An instant is a random offset from a past event, kept only if it precedes `endsAt`. The offset is
// independent of what happens later, so the instant itself reveals nothing.
const SAMPLING_WINDOWS = [
  { weight: 8, anchor: "schedDep", offsetsMin: [-4320, -1441], endsAt: "actDep" },
  { weight: 4, anchor: "schedDep", offsetsMin: [-1440, -360], endsAt: "actDep" },
  { weight: 18, anchor: "schedDep", offsetsMin: [-360, -150], endsAt: "actDep" },
  { weight: 22, anchor: "schedDep", offsetsMin: [-150, -10], endsAt: "actDep" },
  { weight: 28, anchor: "schedDep", offsetsMin: [-10, 45], endsAt: "actDep" },
  { weight: 12, anchor: "schedDep", offsetsMin: [45, 240], endsAt: "actDep" },
  { weight: 2.5, anchor: "actDep", offsetsMin: [0, 25], endsAt: "actArr" },
  { weight: 8, anchor: "actDep", offsetsMin: [25, 360], endsAt: "actArr" },
  { weight: 4, anchor: "actLanding", offsetsMin: [0, 20], endsAt: "actArr" },
];
const CUMULATIVE_WEIGHTS = cumsum(SAMPLING_WINDOWS, (window) => window.weight);
const THRESHOLD_LOGIT_RANGE = [-3.8, 3];
const PROGRESS_INTERVAL_ROWS = 500_000;

function drawUniform([minimum, maximum], random) {
  return minimum + random() * (maximum - minimum);
}

/** Returns an instant at which to forecast `flight`, or null if the draw is rejected. */
function drawInstant(flight, random) {
  const windowIndex = bisectRight(CUMULATIVE_WEIGHTS, random() * CUMULATIVE_WEIGHTS.at(-1));
  const { anchor, offsetsMin, endsAt } = SAMPLING_WINDOWS[windowIndex];
  if (flight[anchor] === null) return null;
  const now = flight[anchor] + Math.round(drawUniform(offsetsMin, random)) * MS_PER_MINUTE;
  return now < flight[endsAt] ? now : null;
}

function drawSamples({ flights, history, settings }, random) {
  const getMonth = (flight) => flight.serviceDate.slice(5, 7);
  const countsByMonth = rollup(flights, (monthFlights) => monthFlights.length, getMonth);
  const largestCount = max(countsByMonth.values());
  const samples = [];
  for (const flight of flights) {
    const seasonRate = Math.sqrt(largestCount / countsByMonth.get(getMonth(flight)));
    const rate =
      settings.instantsPerFlight *
      Math.min(seasonRate, settings.maxSeasonOversampling) *
      (history.oneAirportArrivals.has(flight) ? settings.oneAirportArrivalRate : 1);
    for (let drawCount = Math.floor(rate + random()); drawCount > 0; drawCount -= 1) {
      const now = drawInstant(flight, random);
      if (now !== null) samples.push({ flight, now });
    }
  }
  return samples;
}

function blankAtRandom(facts, blankingRates, random) {
  return Object.entries(blankingRates).reduce(
    (result, [input, rate]) => (random() < rate ? BLANKERS_BY_INPUT[input](result) : result),
    facts,
  );
}

function drawThresholdMin({ progress }, baseline, { atGate, underWay }, random) {
  if (random() < (progress.stage === STAGE.atGate ? atGate : underWay)) return LATE_THRESHOLD_MIN;
  return Math.round(getCurveThresholdMin(baseline, drawUniform(THRESHOLD_LOGIT_RANGE, random)));
}

/**
 * Replays `flights` at random instants and returns `{ rowCount, matrix, labels, initialScores }`.
 * Each row asks whether the arrival delay reached one threshold.
 */
export function buildDataset({ flights, history, statistics, settings, onProgress }) {
  const random = randomLcg(settings.seed);
  const replay = createReplay(history);
  const samples = drawSamples({ flights, history, settings }, random);
  const rowCount = samples.length;
  const matrix = new Float32Array(rowCount * FEATURES.length);
  const labels = new Float32Array(rowCount);
  const initialScores = new Float64Array(rowCount);

  samples.forEach(({ flight, now }, rowIndex) => {
    if (rowIndex % PROGRESS_INTERVAL_ROWS === 0)
      onProgress(`Replaying: ${rowIndex} of ${rowCount}`);
    const facts = blankAtRandom(replay.getFacts(flight, now), settings.blankingRates, random);
    const inputs = readInputs(
      history.oneAirportArrivals.has(flight) ? BLANKERS_BY_INPUT.rotation(facts) : facts,
      statistics,
    );
    const baseline = getBaseline(inputs);
    const thresholdMin = drawThresholdMin(inputs, baseline, settings.lateThresholdShare, random);
    matrix.set(applyThreshold(encodeFeatures(inputs), thresholdMin), rowIndex * FEATURES.length);
    labels[rowIndex] = Number(getArrivalDelayMin(flight) >= thresholdMin);
    initialScores[rowIndex] = getBaselineLogit(baseline, thresholdMin);
  });
  return { rowCount, matrix, labels, initialScores };
}
