// Weather, advisories and traffic. Dallas always has a storm and Minneapolis always has snow.
import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { observeFlight } from "./observeFlight.js";
import { getSeededInteger } from "./random.js";
import { buildLegPlan } from "./timetable.js";

const TERMINAL_FORECAST_DURATION_MS = 30 * MS_PER_HOUR;
const BOARD_INTERVAL_MS = 4 * MS_PER_MINUTE;
const BOARD_BLOCK_MIN = 120;

const ADVERSE_CONDITIONS_BY_IATA = {
  DFW: {
    windDirectionDeg: 260,
    windKt: 24,
    gustKt: 38,
    visibilityM: 2400,
    ceilingFt: 900,
    temperatureC: 21,
    dewPointC: 20,
    weatherCodes: ["+TSRA"],
  },
  MSP: {
    windDirectionDeg: 330,
    windKt: 16,
    gustKt: 24,
    visibilityM: 1200,
    ceilingFt: 700,
    temperatureC: -7,
    dewPointC: -9,
    weatherCodes: ["SN"],
  },
};

export function getStartOfHour(epochMs) {
  return epochMs - (epochMs % MS_PER_HOUR);
}

function getConditions({ iata }) {
  return (
    ADVERSE_CONDITIONS_BY_IATA[iata] ?? {
      windDirectionDeg: 10 * getSeededInteger(`${iata} direction`, 1, 36),
      windKt: getSeededInteger(`${iata} wind`, 3, 11),
      gustKt: null,
      visibilityM: 16093,
      ceilingFt: null,
      temperatureC: getSeededInteger(`${iata} temperature`, 11, 22),
      dewPointC: 4,
      weatherCodes: [],
    }
  );
}

export function buildObservation(airport, now) {
  return { ...getConditions(airport), observedAt: getStartOfHour(now) };
}

export function buildTerminalForecast(airport, now) {
  const issuedAt = getStartOfHour(now);
  const period = {
    ...getConditions(airport),
    startsAt: issuedAt,
    endsAt: issuedAt + TERMINAL_FORECAST_DURATION_MS,
    isTemporary: false,
    probabilityPercent: null,
  };
  return { issuedAt, periods: [period] };
}

export function buildAdvisories(now) {
  const sharedFields = {
    startsAt: getStartOfHour(now) - MS_PER_HOUR,
    endsAt: getStartOfHour(now) + 2.75 * MS_PER_HOUR,
    averageDelayMin: null,
    maxDelayMin: null,
    scopeRadiusNm: null,
    scopeFacilities: null,
  };
  return [
    { ...sharedFields, type: "ground_stop", airportIata: "DFW", reason: "thunderstorms" },
    { ...sharedFields, type: "deicing", airportIata: "MSP", reason: null },
  ];
}

/** Returns a board of seeded traffic to and from Salt Lake City. */
export function buildAirportBoard({ airport, startsAt, endsAt }, now) {
  const maxDelayMin = airport.iata in ADVERSE_CONDITIONS_BY_IATA ? 80 : 17;

  function buildRow(route, startMin, runTime) {
    const delayMin = getSeededInteger(`${route} ${runTime}`, -8, maxDelayMin);
    const flightNumber = String(5000 + ((runTime / BOARD_INTERVAL_MS) % 1000));
    const leg = { route, startMin, blockMin: BOARD_BLOCK_MIN, delayMin };
    return observeFlight(buildLegPlan(leg, { runTime, flightNumber }), now);
  }

  const board = { departures: [], arrivals: [] };
  const firstTime = Math.ceil(startsAt / BOARD_INTERVAL_MS) * BOARD_INTERVAL_MS;
  for (let time = firstTime; time < endsAt; time += BOARD_INTERVAL_MS) {
    board.departures.push(buildRow(`${airport.iata}-SLC`, 0, time));
    board.arrivals.push(buildRow(`SLC-${airport.iata}`, -BOARD_BLOCK_MIN, time));
  }
  return board;
}
