// History has no posted estimates or advisories, so these rules are assumed, not measured. Each
// gives a distribution of its own. The forecast takes the worst at each percentile and never a sum,
// so a delay that shows in several inputs counts once.
import { LATE_THRESHOLD_MIN } from "@chocks/core/status";

import { hasLeftGate } from "../../flights/flightProgress.js";
import { hasFreshLiveReport } from "../../flights/flightRecord.js";
import { getElapsedMin } from "../flightTraits.js";
import { listAdvisoryHolds } from "./advisoryHolds.js";
import { PERCENTILE_LOGITS } from "./learnedDistribution.js";
import { getCurveLogit, getCurveThresholdMin } from "./skewedCurve.js";

// The spread of the block time alone. It grows by a share of the delay that a rule assumes.
const BLOCK_SCALE_MIN = 7;
const TAIL_INDEX = 3;
const POSTED_SPREAD = { ratio: 0.08, maxMin: 5 };
const HOLD_SPREAD = { ratio: 0.2, maxMin: 20 };
// A posted delay more often grows than shrinks.
const POSTED_GROWTH = { ratio: 0.1, maxMin: 10 };
const UNTIMED_POSTED_DELAY_MIN = 25;
const CERTAIN_LOGIT = 10;

function scaleDelay(delayMin, { ratio, maxMin }) {
  return Math.min(ratio * delayMin, maxMin);
}

function createDistribution(medianMin, extraScaleMin) {
  const curve = { medianMin, scaleMin: BLOCK_SCALE_MIN + extraScaleMin, tailIndex: TAIL_INDEX };
  return {
    lateLogit: getCurveLogit(curve, LATE_THRESHOLD_MIN),
    delayCurve: PERCENTILE_LOGITS.map((logit) => Math.ceil(getCurveThresholdMin(curve, logit)) - 1),
  };
}

function getPostedDepartureDelayMin({ schedDep, estDep, phase }) {
  const postedMin = getElapsedMin(schedDep, estDep ?? schedDep);
  return phase === "delayed" ? Math.max(postedMin, UNTIMED_POSTED_DELAY_MIN) : postedMin;
}

/** After departure the posted arrival is part of the projection instead. */
export function applyPostedRules({ flight }, overrunMin) {
  if (hasLeftGate(flight)) return [];
  const { schedArr, estArr } = flight;
  const arrivalDelayMin = schedArr === null ? 0 : getElapsedMin(schedArr, estArr ?? schedArr);
  return [
    { delayMin: getPostedDepartureDelayMin(flight), offsetMin: overrunMin },
    { delayMin: arrivalDelayMin, offsetMin: 0 },
  ]
    .filter(({ delayMin }) => delayMin > 0)
    .map(({ delayMin, offsetMin }) => {
      const medianMin = delayMin + scaleDelay(delayMin, POSTED_GROWTH) + offsetMin;
      return createDistribution(medianMin, scaleDelay(delayMin, POSTED_SPREAD));
    });
}

export function applyAdvisoryRules(facts, overrunMin) {
  return listAdvisoryHolds(facts)
    .filter(({ holdMin }) => holdMin > 0)
    .map(({ holdMin }) =>
      createDistribution(holdMin + overrunMin, scaleDelay(holdMin, HOLD_SPREAD)),
    );
}

/** A flight cannot arrive before a fresh report that shows it still under way. */
export function applyElapsedTimeRule({ flight, now }) {
  if (flight.schedArr === null || !hasFreshLiveReport(flight, now)) return [];
  const delayMin = Math.floor(getElapsedMin(flight.schedArr, flight.liveUpdatedAt));
  const lateLogit = delayMin >= LATE_THRESHOLD_MIN ? CERTAIN_LOGIT : -Infinity;
  return [{ lateLogit, delayCurve: PERCENTILE_LOGITS.map(() => delayMin) }];
}
