import { isLate } from "@chocks/core/status";
import { getElapsedMin, getServiceYear } from "@chocks/server/forecast/flightTraits";
import { clamp } from "@chocks/server/forecast/math";
import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";
import { FLIGHT_STATISTICS } from "@chocks/server/forecast/statistics/definitions";
import { getSeasonalBlockMin } from "@chocks/server/forecast/statistics/seasonalBlockTime";
import { getMinTurnMin } from "@chocks/server/operations/minimumTurn";
import { count, group, mean, rollup, transpose } from "d3-array";

import {
  forEachTurn,
  getArrivalDelayMin,
  getDepartureDelayMin,
  measureLateShare,
} from "../history/outcomes.js";
import { fitMonthlyStatistics } from "./fitMonthlyStatistics.js";
import { createTables, fitStatisticYear } from "./fitStatistic.js";
import { getCachedFlightKeys } from "./flightKeys.js";

// A turn is hurried when it starts with at most this slack, and relaxed from the second value.
const HURRIED_TURN_MAX_SLACK_MIN = 0;
const RELAXED_TURN_MIN_SLACK_MIN = 20;
// An overdue flight left more than 15 minutes late. Its wait is counted from 10 minutes late.
const OVERDUE_WAIT = { minDelayMin: 15, startMin: 10, typicalMin: 33 };

/** Returns the logarithm of an overdue flight's wait relative to the typical one, or null. */
function getLogOverdueWait(flight) {
  const { minDelayMin, startMin, typicalMin } = OVERDUE_WAIT;
  const delayMin = getDepartureDelayMin(flight);
  return delayMin > minDelayMin ? Math.log((delayMin - startMin) / typicalMin) : null;
}

function getOverrunMin(flight) {
  return clamp(getArrivalDelayMin(flight) - getDepartureDelayMin(flight), -60, 25);
}

// Each returns a flight's value for one statistic, or null. The limits reduce the effect of
// outliers.
const VALUE_GETTERS = {
  blockMin: (flight) =>
    getElapsedMin(flight.schedDep, flight.schedArr) +
    getOverrunMin(flight) -
    getSeasonalBlockMin(flight),
  taxiOutMin: ({ actDep, actTakeoff }) =>
    actTakeoff === null ? null : Math.min(getElapsedMin(actDep, actTakeoff), 50),
  taxiInMin: ({ actLanding, actArr }) =>
    actLanding === null ? null : Math.min(getElapsedMin(actLanding, actArr), 30),
  turnExcessMin: (_flight, { turn }) =>
    turn?.slackMin <= HURRIED_TURN_MAX_SLACK_MIN ? clamp(turn.excessMin, -30, 40) : null,
  gateDelayMin: (flight, { turn }) =>
    turn?.slackMin >= RELAXED_TURN_MIN_SLACK_MIN
      ? clamp(getDepartureDelayMin(flight), -10, 30)
      : null,
  logOverdueWait: getLogOverdueWait,
  excessLateShare: (flight, { nationalLateShare }) =>
    Number(isLate(getArrivalDelayMin(flight))) - nationalLateShare,
};

function measureTurns(flights, aircraftByRegistration) {
  const turnsByFlight = new Map();
  forEachTurn(flights, (flight, inbound) => {
    const aircraft = aircraftByRegistration.get(flight.registration) ?? null;
    const minTurnMin = getMinTurnMin({ flight, aircraft });
    if (flight.actDep <= inbound.actArr) return;
    turnsByFlight.set(flight, {
      slackMin: getElapsedMin(inbound.actArr, flight.schedDep) - minTurnMin,
      excessMin: getElapsedMin(inbound.actArr, flight.actDep) - minTurnMin,
    });
  });
  return turnsByFlight;
}

/** One airport says little about the nation, so its dates get the usual share for the month. */
function measureNationalLateShares(flights, oneAirportDates, statistics) {
  const measureDay = (dailyFlights) => {
    const [flight] = dailyFlights;
    const usualShare = statistics.getUsualValues(flight).origin.nationalLateShare;
    if (oneAirportDates.has(flight.serviceDate) && usualShare !== null) return usualShare;
    return measureLateShare(dailyFlights);
  };
  return rollup(flights, measureDay, (flight) => flight.serviceDate);
}

function fitFlightYear(flights, { aircraftByRegistration, lateShareByDate }, tables) {
  const turnsByFlight = measureTurns(flights, aircraftByRegistration);
  const measureFlight = (flight) => {
    const context = {
      turn: turnsByFlight.get(flight),
      nationalLateShare: lateShareByDate.get(flight.serviceDate),
    };
    return Object.values(VALUE_GETTERS).map((getValue) => getValue(flight, context));
  };
  // Flights with the same keys are fitted as one weighted sample, which gives the same tables.
  const samplesByKeys = Array.from(group(flights, getCachedFlightKeys), ([keys, keyFlights]) =>
    transpose(keyFlights.map(measureFlight)).map((values) => ({
      keys,
      value: mean(values),
      weight: count(values),
    })),
  );
  Object.keys(VALUE_GETTERS).forEach((name, index) => {
    const samples = samplesByKeys.map((row) => row[index]).filter(({ weight }) => weight > 0);
    fitStatisticYear(samples, FLIGHT_STATISTICS[name], tables[name]);
  });
}

/** Returns the tables for `createStatistics`. `flights` all arrived, and are in schedule order. */
export function fitStatistics({ flights, aircraft, monthlyRows, oneAirportDates = new Set() }) {
  const tables = { ...fitMonthlyStatistics(monthlyRows), ...createTables(FLIGHT_STATISTICS) };
  const lookups = {
    aircraftByRegistration: new Map(aircraft.map((record) => [record.registration, record])),
    lateShareByDate: measureNationalLateShares(flights, oneAirportDates, createStatistics(tables)),
  };
  for (const yearFlights of group(flights, getServiceYear).values()) {
    fitFlightYear(yearFlights, lookups, tables);
  }
  return tables;
}
