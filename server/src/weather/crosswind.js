const DRY_LIMIT_KT_BY_SIZE_CLASS = {
  turboprop: 28,
  regional_jet: 28,
  narrow_body: 33,
  large_narrow_body: 33,
  wide_body: 35,
  large_wide_body: 35,
};
const WET_LIMIT_KT = 25;
const CONTAMINATED_LIMIT_KT = 15;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the crosswind on the best-aligned runway, gusts included, or null if unknown. */
export function getCrosswindKt({ windDirectionDeg, windKt, gustKt }, runwayHeadings) {
  const peakWindKt = gustKt ?? windKt;
  if (peakWindKt === 0) return 0;
  if (peakWindKt === null || windDirectionDeg === null || !runwayHeadings?.length) return null;
  const crosswindRatios = runwayHeadings.map((headingDeg) =>
    Math.abs(Math.sin((windDirectionDeg - headingDeg) * RADIANS_PER_DEGREE)),
  );
  return Math.round(peakWindKt * Math.min(...crosswindRatios));
}

/** Returns a typical airline crosswind limit for the runway state that the weather implies. */
export function getCrosswindLimitKt({ precip, precipType, icingRisk }, sizeClass) {
  if (icingRisk === "high" || (precipType === "snow" && precip !== "light")) {
    return CONTAMINATED_LIMIT_KT;
  }
  return precip === "none" ? DRY_LIMIT_KT_BY_SIZE_CLASS[sizeClass] : WET_LIMIT_KT;
}
