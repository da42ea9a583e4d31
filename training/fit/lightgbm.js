// Bindings to LightGBM's C API (c_api.h).
import koffi from "koffi";

import { InputError } from "../inputError.js";

const DATA_TYPE = { float32: 0, float64: 1 };
const SIGNATURES = {
  createDataset:
    "int LGBM_DatasetCreateFromMat(const void *data, int type, int32_t rowCount, int32_t columnCount, int isRowMajor, const char *parameters, void *reference, _Out_ void **dataset)",
  setField:
    "int LGBM_DatasetSetField(void *dataset, const char *name, const void *data, int count, int type)",
  freeDataset: "int LGBM_DatasetFree(void *dataset)",
  createBooster:
    "int LGBM_BoosterCreate(void *dataset, const char *parameters, _Out_ void **booster)",
  addTree: "int LGBM_BoosterUpdateOneIter(void *booster, _Out_ int *isFinished)",
  dumpModel:
    "int LGBM_BoosterDumpModel(void *booster, int startIteration, int iterationCount, int importanceType, int64_t capacity, _Out_ int64_t *length, void *buffer)",
  freeBooster: "int LGBM_BoosterFree(void *booster)",
};
const PROGRESS_INTERVAL_TREES = 50;

function loadLibrary() {
  const fileName = `lib_lightgbm${koffi.extension}`;
  try {
    return koffi.load(fileName);
  } catch (error) {
    const remedy = "Add its directory to LD_LIBRARY_PATH; see docs/training.md.";
    throw new InputError(`Cannot load LightGBM (${fileName}). ${remedy}`, { cause: error });
  }
}

/** Returns the functions in SIGNATURES. Each throws LightGBM's own message on failure. */
export function loadLightGbm() {
  const library = loadLibrary();
  const getLastError = library.func("const char *LGBM_GetLastError()");
  const bindFunction = (signature) => {
    const nativeFunction = library.func(signature);
    return (...parameters) => {
      if (nativeFunction(...parameters) !== 0) throw new Error(`LightGBM: ${getLastError()}`);
    };
  };
  return Object.fromEntries(
    Object.entries(SIGNATURES).map(([name, signature]) => [name, bindFunction(signature)]),
  );
}

/** Calls a C function whose last parameter is an output pointer, and returns that output. */
function callForOutput(nativeFunction, ...parameters) {
  const output = [null];
  nativeFunction(...parameters, output);
  return output[0];
}

function dumpTrees(lightGbm, booster) {
  const length = [0];
  lightGbm.dumpModel(booster, 0, -1, 0, 0, length, null);
  const buffer = Buffer.alloc(Number(length[0]));
  lightGbm.dumpModel(booster, 0, -1, 0, buffer.length, length, buffer);
  const dump = JSON.parse(buffer.toString("utf8", 0, buffer.length - 1));
  return dump.tree_info.map((tree) => tree.tree_structure);
}

/** Trains on `dataset`, and returns the root of each tree in LightGBM's JSON. */
export function trainTrees(lightGbm, { dataset, parameters, treeCount, onProgress }) {
  const { rowCount, matrix, labels, initialScores } = dataset;
  const parameterText = Object.entries(parameters)
    .map(([name, value]) => `${name}=${value}`)
    .join(" ");
  const matrixParameters = [matrix, DATA_TYPE.float32, rowCount, matrix.length / rowCount, 1];
  const handle = callForOutput(lightGbm.createDataset, ...matrixParameters, parameterText, null);
  lightGbm.setField(handle, "label", labels, rowCount, DATA_TYPE.float32);
  lightGbm.setField(handle, "init_score", initialScores, rowCount, DATA_TYPE.float64);

  const booster = callForOutput(lightGbm.createBooster, handle, parameterText);
  for (let treeIndex = 0; treeIndex < treeCount; treeIndex += 1) {
    if (treeIndex % PROGRESS_INTERVAL_TREES === 0)
      onProgress(`Trees: ${treeIndex} of ${treeCount}`);
    lightGbm.addTree(booster, [0]);
  }
  const roots = dumpTrees(lightGbm, booster);
  lightGbm.freeBooster(booster);
  lightGbm.freeDataset(handle);
  return roots;
}
