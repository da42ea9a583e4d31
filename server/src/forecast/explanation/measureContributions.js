// A contribution is the change in the log-odds of a late arrival that one factor causes: the
// forecast is scored again without the factor. A positive contribution hurts.
import { predictLateLogits } from "../distribution/learnedDistribution.js";
import { LAST_UNINFORMATIVE_LEAD_MIN } from "../inputs/progressInputs.js";
import { TYPICAL_OVERRUN_MIN } from "../inputs/usualTimes.js";
import { removeAdverseConditions } from "../inputs/weatherInputs.js";

const TYPICAL_TURN_SLACK_MIN = 20;
const TYPICAL_AIRPORT = {
  relativeLateShare: 0,
  relativeAirspaceLateShare: 0,
  relativeDelayLength: 0,
  carrierFlightCount: 1500,
};
const TYPICAL_SCHEDULE = {
  departureHour: 13,
  arrivalHour: 15.5,
  seasonLogit: 0,
  origin: TYPICAL_AIRPORT,
  destination: TYPICAL_AIRPORT,
  excessLateShare: 0,
};

function applyTypicalTurn(rotation) {
  const turnMin = rotation.usualTurnMin + TYPICAL_TURN_SLACK_MIN;
  return { ...rotation, plannedTurnMin: turnMin, predictedTurnMin: turnMin };
}

function removeInboundProgress(rotation) {
  return {
    ...rotation,
    inboundDelayMin: TYPICAL_OVERRUN_MIN,
    predictedTurnMin: rotation.plannedTurnMin - TYPICAL_OVERRUN_MIN,
    remainingEventCount: null,
    overdueMin: null,
  };
}

/** Returns how much the learned log-odds fall when each input is unknown or typical. */
function measureInputEffects(inputs, ensembles) {
  const { rotation, schedule, originWeather, destinationWeather } = inputs;
  const changesByName = {
    rotation: { rotation: null },
    turn: { rotation: rotation && applyTypicalTurn(rotation) },
    inbound: { rotation: rotation && removeInboundProgress(rotation) },
    missingInbound: { missingInbound: null },
    originWeather: { originWeather: null },
    destinationWeather: { destinationWeather: null },
    originAdverse: { originWeather: originWeather && removeAdverseConditions(originWeather) },
    destinationAdverse: {
      destinationWeather: destinationWeather && removeAdverseConditions(destinationWeather),
    },
    congestion: { congestion: null },
    schedule: { schedule: { ...schedule, ...TYPICAL_SCHEDULE } },
    aircraft: { aircraft: null },
  };
  const variants = Object.values(changesByName).map((changes) => ({ ...inputs, ...changes }));
  const [actualLogit, ...variantLogits] = predictLateLogits([inputs, ...variants], ensembles);
  return Object.fromEntries(
    Object.keys(changesByName).map((name, index) => [name, actualLogit - variantLogits[index]]),
  );
}

/** Measures the effect of still being at the gate. Once the flight has left, its progress leads. */
function measureProgressEffect({ inputs, learned }, ensembles) {
  const { leadMin, overrunMin } = inputs.progress;
  if (leadMin === null) return Infinity;
  if (leadMin >= LAST_UNINFORMATIVE_LEAD_MIN) return 0;
  const progress = {
    ...inputs.progress,
    stage: "notDue",
    leadMin: LAST_UNINFORMATIVE_LEAD_MIN,
    projectedDelayMin: overrunMin ?? TYPICAL_OVERRUN_MIN,
  };
  return learned.lateLogit - predictLateLogits([{ ...inputs, progress }], ensembles)[0];
}

function measureRuleEffect(ruleDistributions, learned) {
  return Math.max(0, ...ruleDistributions.map(({ lateLogit }) => lateLogit - learned.lateLogit));
}

/** Returns the contribution of each factor key, and of the flight's own `progress`. */
export function measureContributions(delayPrediction, ensembles) {
  const { inputs, learned, rules } = delayPrediction;
  const effects = measureInputEffects(inputs, ensembles);
  return {
    progress:
      measureProgressEffect(delayPrediction, ensembles) +
      measureRuleEffect(rules.progress, learned),
    // A late inbound matters only through the turn, so the two share their effect by Shapley value.
    inbound: (effects.rotation + effects.inbound - effects.turn) / 2 + effects.missingInbound,
    turn: (effects.rotation + effects.turn - effects.inbound) / 2,
    // Weather hurts by no more than its adverse conditions do, whatever unknown weather would score.
    weather_origin: Math.min(effects.originWeather, effects.originAdverse),
    weather_dest: Math.min(effects.destinationWeather, effects.destinationAdverse),
    congestion: effects.congestion,
    advisory: measureRuleEffect(rules.advisory, learned),
    time_of_day: effects.schedule,
    aircraft: effects.aircraft,
  };
}
