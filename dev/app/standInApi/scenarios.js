import {
  ARRIVED_FORECAST,
  CANCELLED_FORECAST,
  DELAYED_FORECAST,
  DIVERTED_FORECAST,
  ON_TIME_FORECAST,
  TIGHT_TURN_FORECAST,
  TIMETABLE_FORECAST,
} from "./forecasts.js";

export const CARRIER_CODE = "XY";

export const DEFAULT_SCENARIO = {
  route: ["ORD", "DEN"],
  departsInMin: 160,
  // "HH:MM" at the origin. It replaces departsInMin.
  departsAt: null,
  blockMin: 165,
  status: "scheduled",
  depDelayMin: 0,
  arrDelayMin: 0,
  inboundDelayMin: 0,
  forecast: ON_TIME_FORECAST,
  // Merged into the report's records last. See `mergeReport`.
  overrides: {},
};

const DELAYED_STATE = {
  status: "delayed",
  depDelayMin: 40,
  arrDelayMin: 35,
  inboundDelayMin: 55,
  forecast: DELAYED_FORECAST,
};

const UNKNOWN_RECORDS = {
  leg: { airlineName: null, originCity: null, destCity: null },
  snapshot: {
    isLive: false,
    estDep: null,
    estArr: null,
    depDelayMin: null,
    arrDelayMin: null,
    depGate: null,
    arrGate: null,
    depTerminal: null,
    arrTerminal: null,
    inboundFlightCode: null,
    registration: null,
  },
  ops: {
    inbound: null,
    inboundPredictedArr: null,
    plannedTurnMin: null,
    predictedTurnMin: null,
    minTurnMin: null,
    predictedDep: null,
    crewDutyUsedMin: null,
    crewDutyLimitMin: null,
    remainingBlockMin: null,
    crewRule: null,
    crewReplacementRisk: null,
    rotation: [],
  },
  aircraft: null,
  weather: { origin: null, destination: null },
};

const LONG_NAME_RECORDS = {
  leg: { airlineName: "Aerolíneas Transcontinentales del Pacífico Sur" },
  snapshot: { depGate: "A124-A126", depTerminal: "International Satellite" },
  aircraft: { typeName: "De Havilland Canada DHC-8-402 Dash 8 Q400 NextGen" },
};

/** The stand-in's flights by name. Each is merged into DEFAULT_SCENARIO. */
export const SCENARIOS = {
  onTime: { flightNumber: "123" },
  delayed: { flightNumber: "200", departsInMin: 70, ...DELAYED_STATE },
  cancelled: {
    flightNumber: "300",
    route: ["BOS", "MIA"],
    departsInMin: 200,
    status: "cancelled",
    forecast: CANCELLED_FORECAST,
    overrides: { ops: null, snapshot: { estDep: null, estArr: null } },
  },
  tightTurn: {
    flightNumber: "400",
    route: ["ORD", "MIA"],
    departsInMin: 95,
    inboundDelayMin: 30,
    forecast: TIGHT_TURN_FORECAST,
  },
  crewRisk: {
    flightNumber: "450",
    departsInMin: 110,
    ...DELAYED_STATE,
    overrides: { ops: { crewDutyUsedMin: 585, crewReplacementRisk: true } },
  },
  airborne: {
    flightNumber: "500",
    route: ["JFK", "SFO"],
    departsInMin: -120,
    blockMin: 385,
    status: "airborne",
    depDelayMin: 4,
    arrDelayMin: -6,
  },
  arrived: {
    flightNumber: "600",
    route: ["BOS", "MIA"],
    departsInMin: -230,
    blockMin: 215,
    status: "arrived",
    depDelayMin: -2,
    arrDelayMin: -7,
    forecast: ARRIVED_FORECAST,
  },
  completed: {
    flightNumber: "650",
    departsInMin: -600,
    status: "arrived",
    arrDelayMin: -7,
    forecast: ARRIVED_FORECAST,
  },
  diverted: {
    flightNumber: "700",
    departsInMin: -170,
    status: "diverted",
    forecast: DIVERTED_FORECAST,
    overrides: {
      snapshot: {
        diversionIata: "COS",
        diversionCity: "Colorado Springs",
        estArr: null,
        arrDelayMin: null,
        arrGate: null,
      },
    },
  },
  firstLeg: {
    flightNumber: "800",
    route: ["ORD", "PHX"],
    departsAt: "15:30",
    blockMin: 235,
    ...DELAYED_STATE,
  },
  secondLeg: { flightNumber: "800", route: ["PHX", "LAS"], departsAt: "20:10", blockMin: 75 },
  overnight: { flightNumber: "900", route: ["JFK", "LHR"], departsAt: "22:20", blockMin: 415 },
  connectionInbound: {
    flightNumber: "1001",
    route: ["BOS", "MSP"],
    departsInMin: 120,
    blockMin: 200,
    inboundDelayMin: 30,
    forecast: TIGHT_TURN_FORECAST,
  },
  connectionOutbound: {
    flightNumber: "1002",
    route: ["MSP", "SEA"],
    departsInMin: 375,
    blockMin: 235,
  },
  allUnknown: {
    flightNumber: "1100",
    route: ["LAX", "SEA"],
    departsInMin: 20 * 24 * 60,
    forecast: TIMETABLE_FORECAST,
    overrides: UNKNOWN_RECORDS,
  },
  longNames: {
    flightNumber: "8888A",
    route: ["CTC", "PKC"],
    departsInMin: 130,
    blockMin: 1135,
    ...DELAYED_STATE,
    overrides: LONG_NAME_RECORDS,
  },
};

/** Overrides for the stand-in's `updateReport`, by name. */
export const REPORT_CHANGES = {
  cancellation: { snapshot: { status: "cancelled" }, ops: null, ...CANCELLED_FORECAST },
  badPercentiles: { prediction: { delayP50: 60, delayP75: 40 } },
  crewRisk: { ops: { crewReplacementRisk: true } },
  gateChange: { snapshot: { depGate: "C4" } },
};
