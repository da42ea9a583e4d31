// The distribution that the trees correct. Monotone trees can narrow it but hardly widen it, so each
// shape is wider than the outcomes at its stage.
import { getProjectedDelayMin } from "../features.js";
import { STAGE } from "../inputs/progressInputs.js";
import { getCurveLogit } from "./skewedCurve.js";

const SHAPES_BY_STAGE = {
  [STAGE.atGate]: { scaleMin: 10, tailIndex: 1.2 },
  [STAGE.leftGate]: { scaleMin: 7, tailIndex: 4 },
  [STAGE.tookOff]: { scaleMin: 5.5, tailIndex: 4 },
  [STAGE.landed]: { scaleMin: 2.2, tailIndex: 2 },
};

// Today's congestion already reflects part of the season.
const SEASON_WEIGHT_WITH_CONGESTION = 0.6;

function getSeasonWeight({ progress, congestion }) {
  if (progress.stage !== STAGE.atGate) return 0;
  return congestion === null ? 1 : SEASON_WEIGHT_WITH_CONGESTION;
}

/** The season is an offset and not a feature, so the trees cannot use it to identify a file. */
export function getBaseline(inputs) {
  const { scaleMin, tailIndex } = SHAPES_BY_STAGE[inputs.progress.stage];
  return {
    medianMin: getProjectedDelayMin(inputs),
    scaleMin,
    tailIndex,
    seasonLogit: getSeasonWeight(inputs) * inputs.schedule.seasonLogit,
  };
}

export function getBaselineLogit(baseline, thresholdMin) {
  return getCurveLogit(baseline, thresholdMin) + baseline.seasonLogit;
}
