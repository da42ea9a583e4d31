import { formatPercent } from "./formatTable.js";
import { predictHistoryLateShare } from "./historyBaseline.js";
import { GATE_HORIZONS, UNDER_WAY_HORIZONS } from "./horizons.js";
import {
  measureAuc,
  measureCalibrationError,
  measureCoverage,
  measurePinballLoss,
  measureSkill,
  measureWindow,
} from "./metrics.js";
import { convertToOutcome } from "./replayForecasts.js";

function formatSkillAndAuc(outcomes) {
  return `${measureSkill(outcomes).toFixed(3)} / ${measureAuc(outcomes).toFixed(3)}`;
}

/** Returns the figures of one set of scored forecasts, as table cells. */
export function summarizeForecasts(forecasts) {
  const outcomes = forecasts.map(convertToOutcome);
  const window = measureWindow(forecasts);
  const coverages = [50, 75, 90].map((percentile) => measureCoverage(forecasts, percentile));
  return {
    "Skill / AUC": formatSkillAndAuc(outcomes),
    Calibration: measureCalibrationError(outcomes).toFixed(3),
    Pinball: measurePinballLoss(forecasts).toFixed(2),
    "P50 / P75 / P90": coverages.map((share) => (100 * share).toFixed(1)).join(" / "),
    Window: `${formatPercent(window.coverage)}, ${window.widthMin.toFixed(0)} min`,
  };
}

/** Returns one table row per horizon, with the history baseline beside the model. */
export function reportAccuracy(scoredForecasts, model) {
  return [...GATE_HORIZONS, ...UNDER_WAY_HORIZONS].flatMap((horizon) => {
    const forecasts = scoredForecasts.filter((forecast) => forecast.horizon === horizon);
    if (forecasts.length === 0) return [];
    const baselineOutcomes = forecasts.map((forecast) => ({
      ...convertToOutcome(forecast),
      probability: 1 - predictHistoryLateShare(model.historyBaseline, forecast),
    }));
    return {
      Horizon: horizon.name,
      Flights: forecasts.length,
      History: formatSkillAndAuc(baselineOutcomes),
      ...summarizeForecasts(forecasts),
    };
  });
}
