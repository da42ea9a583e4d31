import { TYPICAL_TAXI_OUT_MIN } from "../../operations/projectLeg.js";
import { getMeasurementTime } from "../congestion.js";
import {
  averageDepartureDelay,
  averageMinutes,
  averageTallies,
  getCancelledShare,
  PRIOR_FLIGHT_COUNT,
} from "./averageTallies.js";
import { getOperatorDelayMin, readOperatorInputs } from "./operatorInputs.js";
import { findArrivalRoute, readRouteInputs } from "./routeInputs.js";
import { getOperatingHour } from "./scheduleInputs.js";
import { TYPICAL_LATE_SHARE, TYPICAL_OVERRUN_MIN } from "./usualTimes.js";

const FULL_BOARD_FLIGHT_COUNT = 100;
const TYPICAL_ARRIVAL_DELAY_MIN = 0;
// On average, a flight in the queue has used this fraction of the usual taxi time.
const TYPICAL_QUEUE_PROGRESS = 0.6;

function averageLateShare(...tallies) {
  return averageTallies(tallies, "lateCount", TYPICAL_LATE_SHARE);
}

function readAirportCongestion(congestion, flight) {
  if (congestion === null) return null;
  const { departures, arrivals } = congestion;
  const cancelledCount = departures.cancelledCount + arrivals.cancelledCount;
  const operatedCount = departures.departureDelay.flightCount + arrivals.arrivalDelay.flightCount;
  return {
    flightCount: Math.min(operatedCount, FULL_BOARD_FLIGHT_COUNT),
    departureDelayMin: averageDepartureDelay(departures.recentDepartureDelay),
    overdueShare:
      departures.recentOverdueCount /
      (departures.recentDepartureDelay.flightCount + PRIOR_FLIGHT_COUNT),
    upstreamDelayMin: averageDepartureDelay(arrivals.recentDepartureDelay),
    upstreamTaxiOutMin: averageMinutes(arrivals.recentTaxiOut, TYPICAL_TAXI_OUT_MIN),
    arrivalDelayMin: averageMinutes(arrivals.recentArrivalDelay, TYPICAL_ARRIVAL_DELAY_MIN),
    arrivalOverrunMin: averageMinutes(arrivals.recentBlockOverrun, TYPICAL_OVERRUN_MIN),
    lateShare: averageLateShare(departures.departureDelay, arrivals.arrivalDelay),
    cancelledShare: getCancelledShare(cancelledCount, operatedCount),
    operatorDelayMin: getOperatorDelayMin([departures, arrivals], flight),
  };
}

function getExcessMin(tally, usualMin) {
  return tally.flightCount === 0 ? 0 : averageMinutes(tally, usualMin) - usualMin;
}

/** Returns the minutes above the usual of the recent taxi times, and of those still in progress. */
function readTaxiInputs(congestion, { taxiOutMin }) {
  if (congestion === null || taxiOutMin === null) return { taxiOutExcessMin: 0, queueExcessMin: 0 };
  return {
    taxiOutExcessMin: getExcessMin(congestion.departures.recentTaxiOut, taxiOutMin),
    queueExcessMin: getExcessMin(congestion.takeoffQueue, TYPICAL_QUEUE_PROGRESS * taxiOutMin),
  };
}

/** Returns the departure delays at the inbound's origin, as far as the two boards show them. */
function listInboundOriginTallies({ flight, origin, destination, previousLegs }) {
  const airport = previousLegs[0]?.origin;
  const destinationTallies =
    airport?.iata === flight.destination.iata
      ? destination.congestion?.departures
      : findArrivalRoute(destination.congestion, airport);
  const originTallies = findArrivalRoute(origin.congestion, airport);
  return [originTallies?.departureDelay, destinationTallies?.departureDelay];
}

/** Returns how both airports and the airline are running today, or null without either board. */
export function readCongestionInputs(facts, usualValues) {
  const { flight, origin, destination, now } = facts;
  const boardSides = [origin.congestion, destination.congestion]
    .filter((congestion) => congestion !== null)
    .flatMap(({ departures, arrivals }) => [departures, arrivals]);
  if (boardSides.length === 0) return null;

  return {
    measurementHour: getOperatingHour(getMeasurementTime(now), flight.origin),
    origin: readAirportCongestion(origin.congestion, flight),
    destination: readAirportCongestion(destination.congestion, flight),
    networkLateShare: averageLateShare(...boardSides.map((side) => side.arrivalDelay)),
    operator: readOperatorInputs(facts, boardSides),
    inboundOriginDelayMin: averageDepartureDelay(...listInboundOriginTallies(facts)),
    taxi: readTaxiInputs(origin.congestion, usualValues),
    routes: readRouteInputs(facts, usualValues),
  };
}
