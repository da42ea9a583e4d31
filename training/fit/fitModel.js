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

/** A stage that the history lacks, such as `landed` without wheels-on times, gets no trees. */
function fitStage(stage, { datasets, settings, lightGbm, onProgress }) {
  if (datasets[stage] === undefined) return [];
  const { treeCount, leafCount, freeFeatures } = settings.stages[stage];
  const constraints = FEATURES.map(({ name, constraint }) =>
    freeFeatures.some((prefix) => name.startsWith(prefix)) ? 0 : constraint,
  );
  return trainTrees(lightGbm, {
    dataset: datasets[stage],
    treeCount,
    parameters: {
      ...settings.boosterParameters,
      seed: settings.seed,
      num_leaves: leafCount,
      monotone_constraints: constraints.join(","),
    },
    onProgress: (message) => onProgress(`${message} (${stage})`),
  });
}

/** Trains on `flights`, replayed within `history`, and returns the contents of a model file. */
export function fitModel({ flights, history, monthlyRows, settings, lightGbm, onProgress }) {
  onProgress(`Fitting usual values on ${flights.length} flights`);
  const tables = fitStatistics({ flights, aircraft: history.aircraft, monthlyRows });
  const statistics = createStatistics(tables, { isTraining: true });
  const datasets = buildDatasets({ flights, history, statistics, settings, onProgress });
  const treesByStage = {};
  for (const stage of Object.keys(settings.stages)) {
    const roots = fitStage(stage, { datasets, settings, lightGbm, onProgress });
    treesByStage[stage] = flattenTrees(roots);
  }
  return {
    version: computeModelVersion({ flights, datasets, settings }),
    featureNames: FEATURES.map(({ name }) => name),
    treesByStage,
    tables,
    historyBaseline: fitHistoryBaseline(flights),
  };
}
