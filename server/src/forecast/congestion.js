import { isLate, LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { hasArrived, hasLeftGate } from "../flights/flightProgress.js";
import { getOperatorCode, hasFreshLiveReport } from "../flights/flightRecord.js";
import { getElapsedMin } from "./flightTraits.js";
import { clamp } from "./math.js";
import { hasTaxiOutTime, listQueueWaitsMin } from "./takeoffQueue.js";

export const MEASUREMENT_INTERVAL_MS = 15 * MS_PER_MINUTE;
// The flight feed returns at most 12 hours in one call.
const BOARD_LOOKBACK_MS = 9 * MS_PER_HOUR;
const BOARD_LOOKAHEAD_MS = 3 * MS_PER_HOUR;
const RECENT_MAX_AGE_MIN = 135;
// Limits the influence of one very late flight on a mean.
const MAX_COUNTED_MIN = 60;
// With long delays clamped, a mean shows how promptly an airline's ground crews are working.
const SHORT_DELAY = { rangeMin: [-10, 15], maxAgeMin: 255 };

/** Congestion is measured as of the last quarter hour, so that nearby instants share a result. */
export function getMeasurementTime(now) {
  return Math.floor(now / MEASUREMENT_INTERVAL_MS) * MEASUREMENT_INTERVAL_MS;
}

/** Returns the interval of scheduled times that `measureCongestion` expects on a board. */
export function getBoardInterval(now) {
  const measuredAt = getMeasurementTime(now);
  return { startsAt: measuredAt - BOARD_LOOKBACK_MS, endsAt: measuredAt + BOARD_LOOKAHEAD_MS };
}

function createTally() {
  return { flightCount: 0, lateCount: 0, totalMin: 0 };
}

function addToTally(tally, minutes) {
  tally.flightCount += 1;
  tally.lateCount += isLate(minutes) ? 1 : 0;
  tally.totalMin += Math.min(minutes, MAX_COUNTED_MIN);
}

/** Returns a gate delay as of `measuredAt`, or null if it is unknown or cannot be late yet. */
function getDelaySoFarMin(scheduledTime, actualTime, isPending, measuredAt) {
  if (scheduledTime === null || (actualTime === null && !isPending)) return null;
  if (getElapsedMin(scheduledTime, measuredAt) < LATE_THRESHOLD_MIN) return null;
  return getElapsedMin(scheduledTime, Math.min(actualTime ?? measuredAt, measuredAt));
}

function addOperatorDeparture(operator, flight, delayMin, measuredAt) {
  addToTally(operator.departureDelay, delayMin);
  if (!hasArrived(flight) || flight.actArr > measuredAt) {
    addToTally(operator.pendingDepartureDelay, delayMin);
  }
  if (getElapsedMin(flight.schedDep, measuredAt) <= SHORT_DELAY.maxAgeMin) {
    addToTally(operator.shortDepartureDelay, clamp(delayMin, ...SHORT_DELAY.rangeMin));
  }
}

function addDeparture({ tallies, route, operator }, flight, isLive, measuredAt) {
  const { schedDep, actDep, actTakeoff } = flight;
  const delayMin = getDelaySoFarMin(schedDep, actDep, isLive && !hasLeftGate(flight), measuredAt);
  if (delayMin === null) return;
  addToTally(tallies.departureDelay, delayMin);
  addToTally(route.departureDelay, delayMin);
  addOperatorDeparture(operator, flight, delayMin, measuredAt);
  if (getElapsedMin(schedDep, measuredAt) <= RECENT_MAX_AGE_MIN) {
    addToTally(tallies.recentDepartureDelay, delayMin);
    addToTally(route.recentDepartureDelay, delayMin);
    if (actDep === null || actDep > measuredAt) tallies.recentOverdueCount += 1;
  }
  if (hasTaxiOutTime(flight, measuredAt) && measuredAt - actTakeoff <= MS_PER_HOUR) {
    addToTally(tallies.recentTaxiOut, getElapsedMin(actDep, actTakeoff));
  }
}

function addArrival({ tallies, route }, flight, isLive, measuredAt) {
  const { schedDep, actDep, schedArr, actArr } = flight;
  const delayMin = getDelaySoFarMin(schedArr, actArr, isLive && !hasArrived(flight), measuredAt);
  if (delayMin === null) return;
  addToTally(tallies.arrivalDelay, delayMin);
  const isRecent = getElapsedMin(schedArr, measuredAt) <= RECENT_MAX_AGE_MIN;
  if (isRecent) addToTally(tallies.recentArrivalDelay, delayMin);
  if (actDep === null || actArr === null || actArr > measuredAt) return;
  const overrunMin = delayMin - getElapsedMin(schedDep, actDep);
  addToTally(route.blockOverrun, overrunMin);
  route.scheduledBlockTotalMin += getElapsedMin(schedDep, schedArr);
  if (isRecent) addToTally(tallies.recentBlockOverrun, overrunMin);
}

/** A route holds the flights between the board's airport and one remote airport. */
function createRoute({ iata, latitude, longitude }) {
  return {
    airport: { iata, latitude, longitude },
    departureDelay: createTally(),
    recentDepartureDelay: createTally(),
    blockOverrun: createTally(),
    // Of the flights in `blockOverrun`.
    scheduledBlockTotalMin: 0,
  };
}

function createOperator() {
  return {
    cancelledCount: 0,
    departureDelay: createTally(),
    // Of the flights that have not arrived yet.
    pendingDepartureDelay: createTally(),
    shortDepartureDelay: createTally(),
  };
}

/** `remoteEnd` is the field of a flight that names the airport other than the board's. */
function tallyFlights(flights, remoteEnd, now) {
  const measuredAt = getMeasurementTime(now);
  const tallies = {
    cancelledCount: 0,
    recentOverdueCount: 0,
    departureDelay: createTally(),
    arrivalDelay: createTally(),
    recentDepartureDelay: createTally(),
    recentArrivalDelay: createTally(),
    recentTaxiOut: createTally(),
    recentBlockOverrun: createTally(),
    operatorsByCode: Object.create(null),
  };
  const routesByIata = new Map();
  for (const flight of flights) {
    // History does not record when a cancellation was announced, so later ones are not counted.
    if (flight.schedDep > measuredAt) continue;
    const operator = (tallies.operatorsByCode[getOperatorCode(flight)] ??= createOperator());
    if (flight.phase === "cancelled") {
      tallies.cancelledCount += 1;
      operator.cancelledCount += 1;
    } else {
      const isLive = hasFreshLiveReport(flight, now);
      const airport = flight[remoteEnd];
      if (!routesByIata.has(airport.iata)) routesByIata.set(airport.iata, createRoute(airport));
      const targets = { tallies, operator, route: routesByIata.get(airport.iata) };
      addDeparture(targets, flight, isLive, measuredAt);
      addArrival(targets, flight, isLive, measuredAt);
    }
  }
  return { ...tallies, routes: [...routesByIata.values()] };
}

/**
 * Summarises a board fetched at `now` as tallies of its `departures` and its `arrivals`. The
 * departure delay of the arrivals reveals traffic held at other airports. Returns null if no
 * outcome on the board is known. The result is stored as JSON.
 */
export function measureCongestion(board, now) {
  const departures = tallyFlights(board.departures, "destination", now);
  const arrivals = tallyFlights(board.arrivals, "origin", now);
  const outcomeCount =
    departures.departureDelay.flightCount +
    departures.cancelledCount +
    arrivals.arrivalDelay.flightCount +
    arrivals.cancelledCount;
  if (outcomeCount === 0) return null;

  const takeoffQueue = createTally();
  for (const waitMin of listQueueWaitsMin(board.departures, getMeasurementTime(now), now)) {
    addToTally(takeoffQueue, waitMin);
  }
  return { departures, arrivals, takeoffQueue };
}
