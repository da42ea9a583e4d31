import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { isDeepStrictEqual } from "node:util";
import { gunzipSync } from "node:zlib";

import { trackRecordSchema } from "@chocks/core/apiSchemas";

import { createTreeEnsemble } from "./distribution/treeEnsemble.js";
import { FEATURES } from "./features.js";
import { createStatistics } from "./statistics/createStatistics.js";

export const DEFAULT_MODEL_DIRECTORY = fileURLToPath(new URL("../../model", import.meta.url));
export const MODEL_FILE_NAME = "model.json.gz";
export const TRACK_RECORD_FILE_NAME = "track-record.json";

/** Builds a model from the contents of a model file. */
export function createModel({ version, featureNames, treesByEnsemble, tables, historyBaseline }) {
  const expectedNames = FEATURES.map(({ name }) => name);
  if (!isDeepStrictEqual(featureNames, expectedNames)) {
    throw new Error(`model ${version} was trained on other features; run npm run model:train`);
  }
  const ensembles = Object.fromEntries(
    Object.entries(treesByEnsemble).map(([name, trees]) => [name, createTreeEnsemble(trees)]),
  );
  return { version, ensembles, statistics: createStatistics(tables), historyBaseline };
}

async function readTrackRecord(path) {
  return existsSync(path) ? trackRecordSchema.parse(JSON.parse(await readFile(path))) : null;
}

/** Loads the model in `directory`. Its `trackRecord` is null if no held-out run wrote one there. */
export async function loadModel(directory = DEFAULT_MODEL_DIRECTORY) {
  const contents = JSON.parse(gunzipSync(await readFile(join(directory, MODEL_FILE_NAME))));
  const trackRecord = await readTrackRecord(join(directory, TRACK_RECORD_FILE_NAME));
  return { ...createModel(contents), trackRecord };
}
