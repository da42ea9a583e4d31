import { createHash } from "node:crypto";

import { FEATURES } from "@chocks/server/forecast/features";
import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";

import { fitHistoryBaseline } from "../evaluation/historyBaseline.js";
import { buildDataset } from "./buildDataset.js";
import { fitStatistics } from "./fitStatistics.js";
import { flattenTrees } from "./flattenTrees.js";
import { trainTrees } from "./lightgbm.js";

/** Returns the last date trained on and a digest of the settings and of every training row. */
export function computeModelVersion({ flights, dataset, settings }) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  hash.update(dataset.labels).update(dataset.initialScores);
  // `update` takes at most 2 GiB, so the matrix is hashed in parts.
  for (let start = 0; start < dataset.matrix.length; start += dataset.rowCount) {
    hash.update(dataset.matrix.subarray(start, start + dataset.rowCount));
  }
  return `${flights.at(-1).serviceDate}.${hash.digest("hex").slice(0, 10)}`;
}

/** Trains on `flights`, replayed within `history`, and returns the contents of a model file. */
export function fitModel({ flights, history, monthlyRows, settings, lightGbm, onProgress }) {
  onProgress(`Fitting usual times on ${flights.length} flights`);
  const tables = fitStatistics({ flights, aircraft: history.aircraft, monthlyRows });
  const statistics = createStatistics(tables, { isTraining: true });
  const dataset = buildDataset({ flights, history, statistics, settings, onProgress });
  const parameters = {
    ...settings.boosterParameters,
    seed: settings.seed,
    monotone_constraints: FEATURES.map(({ constraint }) => constraint).join(","),
  };
  const { treeCount } = settings;
  return {
    version: computeModelVersion({ flights, dataset, settings }),
    featureNames: FEATURES.map(({ name }) => name),
    trees: flattenTrees(trainTrees(lightGbm, { dataset, parameters, treeCount, onProgress })),
    tables,
    historyBaseline: fitHistoryBaseline(flights),
  };
}
