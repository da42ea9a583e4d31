// The distribution that the trees correct. Monotone trees can narrow it but hardly widen it, so
// each shape is wider than the outcomes at its stage.
import { getProjectedDelayMin } from "../features.js";
import { getCurveLogit } from "./skewedCurve.js";

const SHAPES_BY_STAGE = {
  distant: { scaleMin: 11, tailIndex: 1.2 },
  notDue: { scaleMin: 11, tailIndex: 1.2 },
  overdue: { scaleMin: 18, tailIndex: 1.2 },
  leftGate: { scaleMin: 8, tailIndex: 4 },
  tookOff: { scaleMin: 5.5, tailIndex: 4 },
  landed: { scaleMin: 2.2, tailIndex: 2 },
};

const SEASONAL_STAGES = ["distant", "notDue"];
// Today's congestion already reflects most of the season, and more of it near departure.
const SEASON_WEIGHT_WITH_CONGESTION = { atDeparture: 0.25, perLeadMinute: 1 / 900 };

function getSeasonWeight({ progress, congestion }) {
  if (!SEASONAL_STAGES.includes(progress.stage)) return 0;
  if (congestion === null) return 1;
  const { atDeparture, perLeadMinute } = SEASON_WEIGHT_WITH_CONGESTION;
  return Math.min(atDeparture + perLeadMinute * progress.leadMin, 1);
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
