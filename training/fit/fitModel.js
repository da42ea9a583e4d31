import { createHash } from "node:crypto";

import { FEATURES } from "@chocks/server/forecast/features";
import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";

import { fitHistoryBaseline } from "../evaluation/historyBaseline.js";
import { buildDatasets } from "./buildDatasets.js";
import { fitStatistics } from "./fitStatistics.js";
import { flattenTrees } from "./flattenTrees.js";
import { trainTrees } from "./lightgbm.js";

/** Returns the last date trained on and a digest of the settings and of every training row. */
export function computeModelVersion({ flights, datasets, settings }) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const { rowCount, matrix, labels, initialScores } of Object.values(datasets)) {
    hash.update(labels).update(initialScores);
    // `update` takes at most 2 GiB, so the matrix is hashed in parts.
    for (let start = 0; start < matrix.length; start += rowCount) {
      hash.update(matrix.subarray(start, start + rowCount));
    }
  }
  return `${flights.at(-1).serviceDate}.${hash.digest("hex").slice(0, 10)}`;
}

/** Returns one value per feature, as LightGBM takes it, with 0 for the names that match `prefixes`. */
function formatFeatureValues(getValue, prefixes) {
  const isMatched = ({ name }) => prefixes.some((prefix) => name.startsWith(prefix));
  return FEATURES.map((feature) => (isMatched(feature) ? 0 : getValue(feature))).join(",");
}

/** An ensemble with no rows, such as `landed` without wheels-on times, gets no trees. */
function fitEnsemble(name, { datasets, settings, lightGbm, onProgress }) {
  const dataset = datasets[name];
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
      monotone_constraints: formatFeatureValues(({ constraint }) => constraint, freeFeatures),
      feature_contri: formatFeatureValues(() => 1, ignoredFeatures),
    },
    onProgress: (message) => onProgress(`${message} (${name}, ${dataset.rowCount} rows)`),
  });
}

/** Trains on `flights`, replayed within `history`, and returns the contents of a model file. */
export function fitModel({ flights, history, monthlyRows, settings, lightGbm, onProgress }) {
  onProgress(`Fitting usual values on ${flights.length} flights`);
  const tables = fitStatistics({ flights, aircraft: history.aircraft, monthlyRows });
  const statistics = createStatistics(tables, { isTraining: true });
  const datasets = buildDatasets({ flights, history, statistics, settings, onProgress });
  const treesByEnsemble = {};
  for (const name of Object.keys(settings.ensembles)) {
    const roots = fitEnsemble(name, { datasets, settings, lightGbm, onProgress });
    treesByEnsemble[name] = flattenTrees(roots);
  }
  return {
    version: computeModelVersion({ flights, datasets, settings }),
    featureNames: FEATURES.map(({ name }) => name),
    treesByEnsemble,
    tables,
    historyBaseline: fitHistoryBaseline(flights),
  };
}
