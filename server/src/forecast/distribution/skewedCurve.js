// A right-skewed delay distribution, `{ medianMin, scaleMin, tailIndex }`: logistic below its
// median and a power law above it. A smaller `tailIndex` gives a heavier tail.

/** Returns the log-odds that the delay is at least `thresholdMin`. */
export function getCurveLogit({ medianMin, scaleMin, tailIndex }, thresholdMin) {
  const distance = (thresholdMin - medianMin) / scaleMin;
  return distance <= 0 ? -distance : -tailIndex * Math.log1p(distance / tailIndex);
}

/** Inverse of `getCurveLogit`. */
export function getCurveThresholdMin({ medianMin, scaleMin, tailIndex }, logit) {
  const distance = logit >= 0 ? -logit : tailIndex * Math.expm1(-logit / tailIndex);
  return medianMin + distance * scaleMin;
}
