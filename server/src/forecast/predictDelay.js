import { alignDelayCurve, predictLearnedDistribution } from "./distribution/learnedDistribution.js";
import {
  applyAdvisoryRules,
  applyElapsedTimeRule,
  applyPostedRules,
} from "./distribution/rules.js";
import { readInputs } from "./inputs/readInputs.js";
import { TYPICAL_OVERRUN_MIN } from "./inputs/usualTimes.js";
import { clamp, convertToProbability } from "./math.js";

// 0 and 100 are reserved for a known arrival.
const ON_TIME_PERCENT_RANGE = [1, 99];

function selectWorst(left, right) {
  return {
    lateLogit: Math.max(left.lateLogit, right.lateLogit),
    delayCurve: left.delayCurve.map((delayMin, index) =>
      Math.max(delayMin, right.delayCurve[index]),
    ),
  };
}

/**
 * Returns the numbers of a forecast, `{ onTimeProb, delayCurve }`, together with the `inputs`, the
 * `learned` distribution and the `rules` distributions that produced them.
 */
export function predictDelay(facts, model) {
  const inputs = readInputs(facts, model.statistics);
  const learned = predictLearnedDistribution(inputs, model.ensembles);
  const overrunMin = inputs.progress.overrunMin ?? TYPICAL_OVERRUN_MIN;
  const rules = {
    progress: [...applyPostedRules(facts, overrunMin), ...applyElapsedTimeRule(facts)],
    advisory: applyAdvisoryRules(facts, overrunMin),
  };
  const { lateLogit, delayCurve } = Object.values(rules).flat().reduce(selectWorst, learned);
  const onTimePercent = Math.round(100 * convertToProbability(-lateLogit));
  const onTimeProb = clamp(onTimePercent, ...ON_TIME_PERCENT_RANGE);
  return {
    onTimeProb,
    delayCurve: alignDelayCurve(delayCurve, onTimeProb),
    inputs,
    learned,
    rules,
  };
}
