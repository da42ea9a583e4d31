import { buildReport } from "@chocks/core/testing/buildReport";
import { addMinutesToIsoTime } from "@chocks/core/time";

import { findAirport } from "../../reference/airports.js";
import { getRelativeTime } from "../../testing/buildFacts.js";

const { schedDep, schedArr } = buildReport().leg;

export function buildRoute(originIata, destIata, carrierCode) {
  const origin = findAirport(originIata);
  const destination = findAirport(destIata);
  return {
    carrierCode,
    originIata,
    destIata,
    originCity: origin.city,
    destCity: destination.city,
    originCountry: origin.countryCode,
    destCountry: destination.countryCode,
  };
}

/** Returns snapshot fields for a flight whose posted times have both moved by `delayMin`. */
export function buildDelay(delayMin, status = "delayed") {
  return {
    status,
    depDelayMin: delayMin,
    arrDelayMin: delayMin,
    estDep: addMinutesToIsoTime(schedDep, delayMin),
    estArr: addMinutesToIsoTime(schedArr, delayMin),
  };
}

export function buildForecast(onTimeProb, delayP50, delayP90, factors = []) {
  return { onTimeProb, delayP50, delayP75: delayP50, delayP90, factors };
}

function buildInbound(status, delayMin, plannedTurnMin = 60) {
  const route = { code: "XY 761", from: "BOS", to: "ORD", fromCity: "Boston" };
  const dep = addMinutesToIsoTime(schedDep, -230);
  return {
    inbound: { ...route, dep, status, depDelayMin: delayMin, arrDelayMin: delayMin },
    plannedTurnMin,
    predictedTurnMin: plannedTurnMin - delayMin,
    minTurnMin: 40,
  };
}

function buildWeather(airportIata, note, basis) {
  return { airportIata, basis, note, impact: "severe", observedAt: schedDep };
}

/** Returns `{ report, now }` at `offsetMin` from the scheduled departure. */
export function buildSample(offsetMin, overrides) {
  return { report: buildReport(overrides), now: getRelativeTime(offsetMin) };
}

const STORM_AT_DESTINATION = {
  destination: buildWeather("DEN", "Thunderstorms and heavy rain at times.", "forecast"),
};
const SNOW_AT_ORIGIN = { origin: buildWeather("ORD", "Heavy snow.", "observation") };
const GROUND_STOP = {
  key: "advisory",
  effect: "hurts",
  weight: 0.6,
  note: "A ground stop is holding flights to Denver.",
};
const TIMETABLE_ONLY = { isLive: false, depDelayMin: null, arrDelayMin: null, depGate: null };
const ARRIVAL_GATE = { arrGate: "B37", arrTerminal: "2" };

/** One sample for each state that the summary distinguishes. */
export const SAMPLES = {
  distant: buildSample(-30 * 24 * 60, { snapshot: TIMETABLE_ONLY }),
  tomorrow: buildSample(-20 * 60, { snapshot: TIMETABLE_ONLY }),
  onTime: buildSample(-120, { ops: buildInbound("airborne", 0) }),
  overnightStay: buildSample(-720, {
    ops: { inbound: buildInbound("airborne", 0).inbound, isOvernightStay: true },
  }),
  absorbedInboundDelay: buildSample(-120, { ops: buildInbound("airborne", 30, 120) }),
  lateInbound: buildSample(-120, {
    ops: buildInbound("airborne", 55),
    prediction: buildForecast(22, 33, 88),
  }),
  divertedInbound: buildSample(-120, {
    ops: { inbound: buildInbound("diverted", 0).inbound },
    prediction: buildForecast(20, 60, 200),
  }),
  groundStop: buildSample(-60, {
    ops: buildInbound("arrived", 0),
    prediction: buildForecast(53, 12, 110, [GROUND_STOP]),
    weather: STORM_AT_DESTINATION,
  }),
  delayed: buildSample(-120, {
    snapshot: buildDelay(40),
    ops: buildInbound("airborne", 55),
    prediction: buildForecast(18, 35, 90),
  }),
  delayedWithoutTime: buildSample(-30, {
    snapshot: { ...TIMETABLE_ONLY, status: "delayed" },
    prediction: buildForecast(30, 28, 100),
  }),
  delayedPastPostedTime: buildSample(45, {
    snapshot: { status: "delayed", depDelayMin: 42, arrDelayMin: null },
    prediction: buildForecast(2, 70, 180),
  }),
  longDelay: buildSample(60, {
    snapshot: buildDelay(215),
    ops: { ...buildInbound("delayed", 230), crewReplacementRisk: true },
    prediction: buildForecast(1, 220, 330),
    weather: SNOW_AT_ORIGIN,
  }),
  longEuropeanDelay: buildSample(60, {
    leg: buildRoute("FRA", "LIS", "LH"),
    snapshot: buildDelay(310),
    prediction: buildForecast(1, 305, 400),
  }),
  boarding: buildSample(-25, { snapshot: { status: "boarding" } }),
  boardingLate: buildSample(15, {
    snapshot: buildDelay(40, "boarding"),
    prediction: buildForecast(10, 34, 60),
  }),
  departureOverdue: buildSample(40, {}),
  taxiing: buildSample(5, { snapshot: buildDelay(0, "departed") }),
  airborne: buildSample(60, {
    snapshot: buildDelay(-3, "airborne"),
    prediction: buildForecast(98, -14, 2),
  }),
  airborneLate: buildSample(90, {
    snapshot: buildDelay(52, "airborne"),
    prediction: buildForecast(3, 44, 63),
    weather: STORM_AT_DESTINATION,
  }),
  arrivalOverdue: buildSample(300, { snapshot: buildDelay(0, "airborne") }),
  landed: buildSample(150, {
    snapshot: { ...buildDelay(-8, "landed"), ...ARRIVAL_GATE },
    prediction: buildForecast(99, -11, -4),
  }),
  arrivedEarly: buildSample(160, {
    snapshot: { status: "arrived", depDelayMin: 18, arrDelayMin: -12, ...ARRIVAL_GATE },
    prediction: null,
  }),
  arrivedLate: buildSample(400, {
    leg: buildRoute("LHR", "JFK", "BA"),
    snapshot: { status: "arrived", depDelayMin: 205, arrDelayMin: 192 },
    prediction: null,
  }),
  finished: buildSample(280, { snapshot: { status: "arrived" }, prediction: null }),
  cancelled: buildSample(-120, {
    snapshot: { status: "cancelled" },
    prediction: null,
    ops: null,
    weather: SNOW_AT_ORIGIN,
  }),
  diverted: buildSample(150, {
    snapshot: { status: "diverted", diversionIata: "OMA", diversionCity: "Omaha" },
    prediction: null,
    weather: STORM_AT_DESTINATION,
  }),
  unknownInputs: buildSample(-300, {
    leg: { originCity: null, destCity: null, originCountry: null, schedArr: null },
    snapshot: TIMETABLE_ONLY,
    prediction: null,
    ops: null,
  }),
};
