// A risk is an expected number of delays. It is a feature for the trees, and is not calibrated.
import { TYPICAL_LATE_SHARE } from "./usualTimes.js";

// About this fraction of a flight's excess late share recurs in another year.
const EXCESS_PERSISTENCE = 0.7;
const MIN_LEG_RISK = 0.03;
// Each such interval of slack in a turn divides the risk by e.
const SLACK_SCALE_MIN = 45;
// A greater shortfall is a delay that the projection already includes.
const MIN_SLACK_MIN = -15;

/** Returns the risk that a leg that has not left is delayed. */
export function estimateLegRisk({ excessLateShare }) {
  return Math.max(TYPICAL_LATE_SHARE + EXCESS_PERSISTENCE * excessLateShare, MIN_LEG_RISK);
}

/** Returns the part of `risk` that a turn with `slackMin` to spare passes to the next leg. */
export function propagateRisk(risk, slackMin) {
  return risk * Math.exp(-Math.max(slackMin, MIN_SLACK_MIN) / SLACK_SCALE_MIN);
}
