export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToLogit(probability) {
  return Math.log(probability / (1 - probability));
}

export function convertToProbability(logit) {
  return 1 / (1 + Math.exp(-logit));
}
