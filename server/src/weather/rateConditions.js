import { classifyConditions } from "./classifyConditions.js";
import { getCrosswindKt, getCrosswindLimitKt } from "./crosswind.js";

/** An impact level is an index into this list. */
export const IMPACT_NAMES = ["none", "minor", "moderate", "severe"];
export const IMPACT = { none: 0, minor: 1, moderate: 2, severe: 3 };

// Each list holds the thresholds for a minor, a moderate and a severe impact.
const PEAK_WIND_THRESHOLDS_KT = [25, 35, 45];
const CROSSWIND_LIMIT_RATIOS = [0.6, 0.8, 1];
// Below these the airport is IFR, low IFR, and under category I approach minima.
const VISIBILITY_THRESHOLDS_M = [4800, 1600, 800];
const CEILING_THRESHOLDS_FT = [1000, 500, 200];

const IMPACT_BY_PRECIP = {
  none: IMPACT.none,
  light: IMPACT.none,
  moderate: IMPACT.minor,
  heavy: IMPACT.moderate,
};
const IMPACT_BY_ICING_RISK = {
  none: IMPACT.none,
  low: IMPACT.minor,
  moderate: IMPACT.moderate,
  high: IMPACT.severe,
};

function rateHighValue(value, thresholds) {
  if (value === null) return IMPACT.none;
  return thresholds.findLastIndex((threshold) => value >= threshold) + 1;
}

function rateLowValue(value, thresholds) {
  if (value === null) return IMPACT.none;
  return thresholds.findLastIndex((threshold) => value < threshold) + 1;
}

function rateStorm({ hasThunderstorm, isThunderstormOverhead, precipType }) {
  if (isThunderstormOverhead || precipType === "hail") return IMPACT.severe;
  return hasThunderstorm ? IMPACT.moderate : IMPACT.none;
}

/** Rates each hazard in Conditions by its effect on operations. `impactLevel` is the maximum. */
export function rateConditions(conditions, runwayHeadings = null, sizeClass = "narrow_body") {
  const classification = classifyConditions(conditions);
  const crosswindKt = getCrosswindKt(conditions, runwayHeadings);
  const crosswindRatio =
    crosswindKt === null ? null : crosswindKt / getCrosswindLimitKt(classification, sizeClass);
  const windLevel = rateHighValue(conditions.gustKt ?? conditions.windKt, PEAK_WIND_THRESHOLDS_KT);
  const crosswindLevel = rateHighValue(crosswindRatio, CROSSWIND_LIMIT_RATIOS);
  const visibilityLevel = rateLowValue(conditions.visibilityM, VISIBILITY_THRESHOLDS_M);
  const ceilingLevel = rateLowValue(conditions.ceilingFt, CEILING_THRESHOLDS_FT);
  const impactLevel = Math.max(
    windLevel,
    crosswindLevel,
    visibilityLevel,
    ceilingLevel,
    rateStorm(classification),
    IMPACT_BY_PRECIP[classification.precip],
    IMPACT_BY_ICING_RISK[classification.icingRisk ?? "none"],
  );
  return {
    classification,
    crosswindKt,
    windLevel,
    crosswindLevel,
    visibilityLevel,
    ceilingLevel,
    impactLevel,
  };
}
