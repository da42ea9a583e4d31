// A contribution is the change in the log-odds of a late arrival that one factor causes: the forecast
// is scored again without the factor. A positive contribution hurts.
import { predictLateLogit } from "../distribution/learnedDistribution.js";
import { LAST_UNINFORMATIVE_LEAD_MIN, STAGE } from "../inputs/progressInputs.js";
import { TYPICAL_OVERRUN_MIN } from "../inputs/usualTimes.js";

const TYPICAL_TURN_SLACK_MIN = 20;
const TYPICAL_SCHEDULE = {
  departureHour: 13,
  arrivalHour: 15.5,
  seasonLogit: 0,
  originLateness: 0,
  destinationLateness: 0,
  excessLateShare: 0,
};

/**
 * A late inbound matters only through the turn, so their joint effect is split by Shapley value: the
 * mean of each one's effect with and without the other.
 */
function measureRotation({ rotation }, measureChange) {
  if (rotation === null) return { inbound: 0, turn: 0 };
  const typicalTurnMin = rotation.usualTurnMin + TYPICAL_TURN_SLACK_MIN;
  const jointEffect = measureChange({ rotation: null });
  const turnEffect = measureChange({
    rotation: { ...rotation, plannedTurnMin: typicalTurnMin, predictedTurnMin: typicalTurnMin },
  });
  const inboundEffect = measureChange({
    rotation: {
      ...rotation,
      inboundDelayMin: TYPICAL_OVERRUN_MIN,
      predictedTurnMin: rotation.plannedTurnMin - TYPICAL_OVERRUN_MIN,
      remainingEventCount: null,
      overdueMin: null,
    },
  });
  return {
    inbound: (jointEffect + inboundEffect - turnEffect) / 2,
    turn: (jointEffect + turnEffect - inboundEffect) / 2,
  };
}

/** Measures the effect of still being at the gate. Once the flight has left, its progress leads. */
function measureProgress({ progress }, measureChange) {
  if (progress.stage !== STAGE.atGate) return Infinity;
  if (progress.leadMin >= LAST_UNINFORMATIVE_LEAD_MIN) return 0;
  const projectedDelayMin = progress.overrunMin ?? TYPICAL_OVERRUN_MIN;
  return measureChange({
    progress: { ...progress, leadMin: LAST_UNINFORMATIVE_LEAD_MIN, projectedDelayMin },
  });
}

/** Returns the contribution of each factor key, and of the flight's own `progress`. */
export function measureContributions({ inputs, learned, rules }, ensemble) {
  const measureChange = (changes) =>
    learned.lateLogit - predictLateLogit({ ...inputs, ...changes }, ensemble);
  const measureGroup = (name) => (inputs[name] === null ? 0 : measureChange({ [name]: null }));
  const measureRules = (distributions) => {
    const ruleLogit = Math.max(...distributions.map(({ lateLogit }) => lateLogit));
    return Math.max(ruleLogit - learned.lateLogit, 0);
  };

  const rotation = measureRotation(inputs, measureChange);
  return {
    progress: measureProgress(inputs, measureChange) + measureRules(rules.progress),
    inbound: rotation.inbound + measureRules(rules.inbound),
    turn: rotation.turn,
    weather_origin: measureGroup("originWeather"),
    weather_dest: measureGroup("destinationWeather"),
    congestion: measureGroup("congestion"),
    advisory: measureRules(rules.advisory),
    time_of_day: measureChange({ schedule: { ...inputs.schedule, ...TYPICAL_SCHEDULE } }),
    aircraft: measureGroup("aircraft"),
  };
}
