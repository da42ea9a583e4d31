import { isLate, LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { getBaselineLogit } from "@chocks/server/forecast/distribution/baseline";
import {
  getConditionalBaselineLogit,
  isInOverdueTail,
  OVERDUE_TAIL_ENSEMBLE,
} from "@chocks/server/forecast/distribution/overdueTail";
import { getCurveThresholdMin } from "@chocks/server/forecast/distribution/skewedCurve";
import { applyThreshold } from "@chocks/server/forecast/features";
import { range } from "d3-array";
import { randomLcg } from "d3-random";

import { getArrivalDelayMin } from "../history/outcomes.js";
import { appendRow, createDataset, trimDataset } from "./dataset.js";
import { readSampleRow } from "./sampleTable.js";

const THRESHOLD_LOGIT_RANGE = [-4.2, 2.8];

/** Draws one threshold from each of `count` equal parts of THRESHOLD_LOGIT_RANGE. */
function drawThresholds(baseline, count, random) {
  const [minLogit, maxLogit] = THRESHOLD_LOGIT_RANGE;
  return range(count).map((index) => {
    const logit = minLogit + ((index + random()) / count) * (maxLogit - minLogit);
    return Math.round(getCurveThresholdMin(baseline, logit));
  });
}

/** Returns the ensemble that learns `thresholdMin` from this sample, or null if none does. */
function selectEnsemble(stage, thresholdMin, arrivalDelayMin) {
  if (!isInOverdueTail(stage, thresholdMin)) return stage;
  return isLate(arrivalDelayMin) ? OVERDUE_TAIL_ENSEMBLE : null;
}

/** Returns one ensemble's dataset. Each row asks whether the arrival delay reached one threshold. */
export function buildDataset(ensembleName, { samples, sampleTable, settings }) {
  const isTail = ensembleName === OVERDUE_TAIL_ENSEMBLE;
  const stage = isTail ? "overdue" : ensembleName;
  const getInitialScore = isTail ? getConditionalBaselineLogit : getBaselineLogit;
  const randomThresholdCount = settings.randomThresholdCounts[stage];
  const sampleIndexes = range(samples.length).filter((index) => samples[index].stage === stage);
  const dataset = createDataset(sampleIndexes.length * (1 + randomThresholdCount));
  const random = randomLcg(settings.seed);

  for (const index of sampleIndexes) {
    const { values, baseline } = readSampleRow(sampleTable, index);
    const arrivalDelayMin = getArrivalDelayMin(samples[index].flight);
    const randomThresholds = drawThresholds(baseline, randomThresholdCount, random);
    for (const thresholdMin of [LATE_THRESHOLD_MIN, ...randomThresholds]) {
      if (selectEnsemble(stage, thresholdMin, arrivalDelayMin) !== ensembleName) continue;
      const row = {
        features: applyThreshold(values, thresholdMin),
        label: Number(arrivalDelayMin >= thresholdMin),
      };
      appendRow(dataset, row, getInitialScore(baseline, thresholdMin));
    }
  }
  return trimDataset(dataset);
}
