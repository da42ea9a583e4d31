// A delay curve holds the arrival delay in minutes at the 5th, 10th, ... 95th percentile.
import { addMinutesToIsoTime } from "./time.js";
import { convertToTimeZone } from "./timeZone.js";

const PERCENTILE_STEP = 5;

export function getDelayAtPercentile(delayCurve, percentile) {
  return delayCurve[percentile / PERCENTILE_STEP - 1];
}

/** Returns the scheduled arrival plus `delayMin`, at the destination's offset at that instant. */
export function getPredictedArrival({ leg, snapshot }, delayMin) {
  return convertToTimeZone(addMinutesToIsoTime(snapshot.schedArr, delayMin), leg.destTimeZone);
}

/** Returns the gate arrival interval from P10 to P90 as ISO datetimes, or null without a curve. */
export function getArrivalWindow(report) {
  const delayCurve = report.prediction?.delayCurve;
  if (!delayCurve || report.snapshot.schedArr === null) return null;
  return {
    earliest: getPredictedArrival(report, getDelayAtPercentile(delayCurve, 10)),
    latest: getPredictedArrival(report, getDelayAtPercentile(delayCurve, 90)),
  };
}

// Early arrivals are bounded by flying time, so the lower tail decays exponentially.
function extrapolateLowerTail(delayCurve, delayMin) {
  const halvingMin = Math.max(1, delayCurve[1] - delayCurve[0]);
  return PERCENTILE_STEP / 2 ** ((delayCurve[0] - delayMin) / halvingMin);
}

// Long delays are heavy-tailed, so the upper tail decays hyperbolically.
function extrapolateUpperTail(delayCurve, delayMin) {
  const lastDelayMin = getDelayAtPercentile(delayCurve, 95);
  const halvingMin = Math.max(1, lastDelayMin - getDelayAtPercentile(delayCurve, 90));
  return 100 - PERCENTILE_STEP / (1 + (delayMin - lastDelayMin) / halvingMin);
}

/** Returns the probability, 0 to 100, that the arrival delay is at most `delayMin`. */
export function getCumulativePercent(delayCurve, delayMin) {
  const upperIndex = delayCurve.findIndex((curveDelayMin) => curveDelayMin > delayMin);
  if (upperIndex === 0) return extrapolateLowerTail(delayCurve, delayMin);
  if (upperIndex === -1) return extrapolateUpperTail(delayCurve, delayMin);
  const lowerDelayMin = delayCurve[upperIndex - 1];
  const fraction = (delayMin - lowerDelayMin) / (delayCurve[upperIndex] - lowerDelayMin);
  return PERCENTILE_STEP * (upperIndex + fraction);
}
