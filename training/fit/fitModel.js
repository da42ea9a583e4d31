import { createHash } from "node:crypto";

import { FEATURES } from "@chocks/server/forecast/features";
import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";

import { fitHistoryBaseline } from "../evaluation/historyBaseline.js";
import { getArrivalDelayMin } from "../history/outcomes.js";
import { findOneAirportDates } from "../history/readHistory.js";
import { buildDataset } from "./buildDataset.js";
import { drawSamples } from "./drawSamples.js";
import { fitStatistics } from "./fitStatistics.js";
import { flattenTrees } from "./flattenTrees.js";
import { trainTrees } from "./lightgbm.js";
import { replaySamples } from "./replaySamples.js";
import { measureSeasonAnomalies } from "./seasonAnomalies.js";

// With fewer dates, the trees take the weather of single days for an effect of the weekday.
const MIN_DATE_COUNT_FOR_WEEKDAY = 56;

/** Returns the last date trained on and a digest of the settings and of every sample. */
export function computeModelVersion({ flights, samples, sampleTable, settings }) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  hash.update(Float32Array.from(samples, ({ flight }) => getArrivalDelayMin(flight)));
  // `update` takes at most 2 GiB, so the table is hashed in parts.
  for (let start = 0; start < sampleTable.length; start += samples.length) {
    hash.update(sampleTable.subarray(start, start + samples.length));
  }
  return `${flights.at(-1).serviceDate}.${hash.digest("hex").slice(0, 10)}`;
}

/** Returns one value per feature, as LightGBM takes it, with 0 for the names that match `prefixes`. */
function formatFeatureValues(getValue, prefixes) {
  const isMatched = ({ name }) => prefixes.some((prefix) => name.startsWith(prefix));
  return FEATURES.map((feature) => (isMatched(feature) ? 0 : getValue(feature))).join(",");
}

/** Returns the names of the features that `flights` cover too few dates to learn. */
export function listUnlearnableFeatures(flights) {
  const dateCount = new Set(flights.map((flight) => flight.serviceDate)).size;
  return dateCount < MIN_DATE_COUNT_FOR_WEEKDAY ? ["schedule.dayOfWeek"] : [];
}

/** An ensemble with no rows, such as `landed` without wheels-on times, gets no trees. */
function fitEnsemble(name, training, { unlearnableFeatures, lightGbm, onProgress }) {
  const { settings } = training;
  const dataset = buildDataset(name, training);
  if (dataset.rowCount === 0) return [];
  const {
    treeCount,
    parameters,
    freeFeatures = [],
    ignoredFeatures = [],
  } = settings.ensembles[name];
  return trainTrees(lightGbm, {
    dataset,
    treeCount,
    parameters: {
      ...settings.boosterParameters,
      ...parameters,
      seed: settings.seed,
      num_threads: settings.threadCount,
      monotone_constraints: formatFeatureValues(({ constraint }) => constraint, freeFeatures),
      feature_contri: formatFeatureValues(() => 1, [...ignoredFeatures, ...unlearnableFeatures]),
    },
    onProgress: (message) => onProgress(`${message} (${name}, ${dataset.rowCount} rows)`),
  });
}

/** Trains on `flights`, replayed within `history`, and returns the contents of a model file. */
export async function fitModel({ flights, history, monthlyRows, settings, lightGbm, onProgress }) {
  onProgress(`Fitting usual values on ${flights.length} flights`);
  const oneAirportDates = findOneAirportDates(history);
  const tables = fitStatistics({
    flights,
    aircraft: history.aircraft,
    monthlyRows,
    oneAirportDates,
  });
  const statistics = createStatistics(tables, { isTraining: true });
  const anomaliesByDate = measureSeasonAnomalies({ flights, history, oneAirportDates, statistics });

  const samples = drawSamples({ flights, history, settings });
  onProgress(`Replaying ${samples.length} instants`);
  const replayContext = { history, tables, anomaliesByDate, settings, onProgress };
  const sampleTable = await replaySamples(samples, replayContext);

  const training = { flights, samples, sampleTable, settings };
  const unlearnableFeatures = listUnlearnableFeatures(flights);
  const treesByEnsemble = {};
  for (const name of Object.keys(settings.ensembles)) {
    const roots = fitEnsemble(name, training, { unlearnableFeatures, lightGbm, onProgress });
    treesByEnsemble[name] = flattenTrees(roots);
  }
  return {
    version: computeModelVersion(training),
    featureNames: FEATURES.map(({ name }) => name),
    treesByEnsemble,
    tables,
    historyBaseline: fitHistoryBaseline(flights),
  };
}
