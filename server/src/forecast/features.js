// The model classifies whether the arrival delay reaches a threshold. Training and serving both
// encode its features here.
import { propagateRisk } from "./inputs/delayRisk.js";
import { TYPICAL_OVERRUN_MIN } from "./inputs/usualTimes.js";

// Monotone constraints: the direction in which a larger value may move the odds of a delay.
const RAISES = 1;
const LOWERS = -1;
const UNCONSTRAINED = 0;

const MAX_LEAD_MIN = 300;
const MAX_TURN_MIN = 300;
// The median further wait of an overdue flight whose aircraft is ready.
const OVERDUE_WAIT_MIN = 18;

function getReadyDelayMin({ rotation }) {
  return rotation && rotation.usualTurnMin - Math.min(rotation.predictedTurnMin, MAX_TURN_MIN);
}

/** Returns how long the flight has stayed at the gate since its aircraft should have been ready. */
function getUnexplainedWaitMin(inputs) {
  return inputs.rotation && -inputs.progress.leadMin - getReadyDelayMin(inputs);
}

/** Returns the risk of a delay that has not arisen yet reaching the flight through its turn. */
function getRotationRisk(inputs) {
  return inputs.rotation && propagateRisk(inputs.rotation.inboundRisk, -getReadyDelayMin(inputs));
}

/** Returns the arrival delay if the flight left as soon as its aircraft was ready, or null. */
function getRotationDelayMin(inputs) {
  const overrunMin = inputs.progress.overrunMin ?? TYPICAL_OVERRUN_MIN;
  return inputs.rotation && getReadyDelayMin(inputs) + overrunMin;
}

/** Returns the arrival delay if everything still to come takes its usual time. */
export function getProjectedDelayMin(inputs) {
  const rotationDelayMin = getRotationDelayMin(inputs) ?? -Infinity;
  const waitMin = inputs.progress.stage === "overdue" ? OVERDUE_WAIT_MIN : 0;
  return Math.round(Math.max(inputs.progress.projectedDelayMin + waitMin, rotationDelayMin));
}

function defineGroup(prefix, getGroup, constraintsByField) {
  return Object.entries(constraintsByField).map(([field, constraint]) => [
    `${prefix}.${field}`,
    constraint,
    (inputs) => getGroup(inputs)?.[field],
  ]);
}

const WEATHER_CONSTRAINTS = {
  impactLevel: RAISES,
  peakWindKt: RAISES,
  visibilityM: LOWERS,
  ceilingFt: LOWERS,
  precipLevel: RAISES,
  icingLevel: RAISES,
  thunderstormLevel: RAISES,
  temperatureC: LOWERS,
  dewPointC: RAISES,
};

const AIRPORT_CONSTRAINTS = {
  relativeLateShare: RAISES,
  relativeAirspaceLateShare: RAISES,
  relativeDelayLength: UNCONSTRAINED,
  carrierFlightCount: UNCONSTRAINED,
};

const BOARD_CONSTRAINTS = {
  flightCount: UNCONSTRAINED,
  departureDelayMin: RAISES,
  overdueShare: RAISES,
  upstreamDelayMin: RAISES,
  upstreamTaxiOutMin: RAISES,
  arrivalDelayMin: RAISES,
  arrivalOverrunMin: RAISES,
  lateShare: RAISES,
  cancelledShare: RAISES,
  operatorDelayMin: RAISES,
};

// The trees see the threshold minus each of these values.
const MARGIN_DEFINITIONS = [
  ["threshold", UNCONSTRAINED, () => 0],
  ["projectedMargin", LOWERS, getProjectedDelayMin],
  ["rotationMargin", LOWERS, getRotationDelayMin],
  ["progressMargin", LOWERS, ({ progress }) => progress.projectedDelayMin],
];

const DEFINITIONS = [
  ...MARGIN_DEFINITIONS,
  [
    "leadMin",
    UNCONSTRAINED,
    ({ progress: { leadMin } }) => leadMin && Math.min(leadMin, MAX_LEAD_MIN),
  ],
  ["readyDelayMin", RAISES, getReadyDelayMin],
  ["unexplainedWaitMin", LOWERS, getUnexplainedWaitMin],
  ["rotationRisk", RAISES, getRotationRisk],
  ["missingInbound.cause", UNCONSTRAINED, ({ missingInbound }) => missingInbound?.cause ?? 0],
  ["missingInbound.plannedTurnMin", LOWERS, ({ missingInbound }) => missingInbound?.plannedTurnMin],
  ...defineGroup("progress", (inputs) => inputs.progress, {
    taxiElapsedMin: UNCONSTRAINED,
    overrunMin: UNCONSTRAINED,
  }),
  ...defineGroup("schedule", (inputs) => inputs.schedule, {
    departureHour: UNCONSTRAINED,
    arrivalHour: UNCONSTRAINED,
    dayOfWeek: UNCONSTRAINED,
    blockMin: UNCONSTRAINED,
    excessLateShare: RAISES,
    gateDelayMin: RAISES,
    taxiOutMin: UNCONSTRAINED,
    taxiInMin: UNCONSTRAINED,
    logOverdueWait: UNCONSTRAINED,
  }),
  ...defineGroup("schedule.origin", (inputs) => inputs.schedule.origin, AIRPORT_CONSTRAINTS),
  ...defineGroup(
    "schedule.destination",
    (inputs) => inputs.schedule.destination,
    AIRPORT_CONSTRAINTS,
  ),
  ...defineGroup("rotation", (inputs) => inputs.rotation, {
    legCount: UNCONSTRAINED,
    inboundLeadMin: UNCONSTRAINED,
    previousPlannedTurnMin: UNCONSTRAINED,
    plannedTurnMin: UNCONSTRAINED,
    predictedTurnMin: LOWERS,
    usualTurnMin: UNCONSTRAINED,
    inboundDelayMin: RAISES,
    inboundGateDelayMin: RAISES,
    remainingEventCount: RAISES,
    overdueMin: RAISES,
  }),
  ...defineGroup("congestion", (inputs) => inputs.congestion, {
    measurementHour: UNCONSTRAINED,
    networkLateShare: RAISES,
    inboundOriginDelayMin: RAISES,
  }),
  ...defineGroup("congestion.routes", (inputs) => inputs.congestion?.routes, {
    directionOverrunMin: RAISES,
    oppositeOverrunMin: UNCONSTRAINED,
    directionDelayMin: RAISES,
    sameRouteExcessMin: RAISES,
  }),
  ...defineGroup("congestion.taxi", (inputs) => inputs.congestion?.taxi, {
    taxiOutExcessMin: RAISES,
    queueExcessMin: RAISES,
  }),
  ...defineGroup("congestion.operator", (inputs) => inputs.congestion?.operator, {
    delayMin: RAISES,
    cancelledShare: RAISES,
    inboundDelayMin: RAISES,
    gateDelayMin: RAISES,
  }),
  ...defineGroup("congestion.origin", (inputs) => inputs.congestion?.origin, BOARD_CONSTRAINTS),
  ...defineGroup(
    "congestion.destination",
    (inputs) => inputs.congestion?.destination,
    BOARD_CONSTRAINTS,
  ),
  ...defineGroup("originWeather", (inputs) => inputs.originWeather, WEATHER_CONSTRAINTS),
  ...defineGroup("destinationWeather", (inputs) => inputs.destinationWeather, WEATHER_CONSTRAINTS),
  ["aircraft.sizeLevel", UNCONSTRAINED, ({ aircraft }) => aircraft?.sizeLevel],
];

export const FEATURES = DEFINITIONS.map(([name, constraint, getValue]) => ({
  name,
  constraint,
  getValue,
}));
export const MARGIN_FEATURE_COUNT = MARGIN_DEFINITIONS.length;

/**
 * Returns one value per feature, NaN if unknown. A margin's entry is its whole-minute reference.
 */
export function encodeFeatures(inputs) {
  return FEATURES.map(({ getValue }, index) => {
    const value = getValue(inputs) ?? NaN;
    // LightGBM is trained on single-precision values.
    return index < MARGIN_FEATURE_COUNT ? Math.round(value) : Math.fround(value);
  });
}

/** Returns the row that the trees see for `thresholdMin`. */
export function applyThreshold(values, thresholdMin) {
  const row = values.slice();
  for (let index = 0; index < MARGIN_FEATURE_COUNT; index += 1) {
    row[index] = thresholdMin - values[index];
  }
  return row;
}
