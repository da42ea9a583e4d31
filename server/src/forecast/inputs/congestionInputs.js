import { getOperatorCode } from "../../flights/flightRecord.js";
import { getMeasurementTime } from "../congestion.js";
import { findArrivalRoute, readRouteInputs } from "./routeInputs.js";
import { getOperatingHour } from "./scheduleInputs.js";
import { TYPICAL_DEPARTURE_DELAY_MIN, TYPICAL_OVERRUN_MIN } from "./usualTimes.js";

// Each mean includes this many typical flights, so that a nearly empty board indicates little.
const PRIOR_FLIGHT_COUNT = 6;
const FULL_BOARD_FLIGHT_COUNT = 100;
const TYPICAL_ARRIVAL_DELAY_MIN = 0;
const TYPICAL_LATE_SHARE = 0.18;

/** Returns the per-flight mean of `field` over `tallies`, some of which may be undefined. */
function averageTallies(tallies, field, typicalValue) {
  let total = typicalValue * PRIOR_FLIGHT_COUNT;
  let flightCount = PRIOR_FLIGHT_COUNT;
  for (const tally of tallies) {
    total += tally?.[field] ?? 0;
    flightCount += tally?.flightCount ?? 0;
  }
  return total / flightCount;
}

function averageDepartureDelay(...tallies) {
  return averageTallies(tallies, "totalMin", TYPICAL_DEPARTURE_DELAY_MIN);
}

function averageOverrun(...tallies) {
  return averageTallies(tallies, "totalMin", TYPICAL_OVERRUN_MIN);
}

function averageLateShare(...tallies) {
  return averageTallies(tallies, "lateCount", TYPICAL_LATE_SHARE);
}

function readAirportCongestion(congestion, operatorCode) {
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
    arrivalDelayMin: averageTallies(
      [arrivals.recentArrivalDelay],
      "totalMin",
      TYPICAL_ARRIVAL_DELAY_MIN,
    ),
    arrivalOverrunMin: averageOverrun(arrivals.recentBlockOverrun),
    lateShare: averageLateShare(departures.departureDelay, arrivals.arrivalDelay),
    cancelledShare: cancelledCount / (cancelledCount + operatedCount + PRIOR_FLIGHT_COUNT),
    operatorDelayMin: averageDepartureDelay(
      departures.departureDelayByOperator[operatorCode],
      arrivals.departureDelayByOperator[operatorCode],
    ),
  };
}

function getTaxiOutExcessMin(congestion, usualTaxiOutMin) {
  const tally = congestion?.departures.recentTaxiOut;
  if (!tally?.flightCount || usualTaxiOutMin === null) return 0;
  return averageTallies([tally], "totalMin", usualTaxiOutMin) - usualTaxiOutMin;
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

  const operatorCode = getOperatorCode(flight);
  return {
    measurementHour: getOperatingHour(getMeasurementTime(now), flight.origin),
    origin: readAirportCongestion(origin.congestion, operatorCode),
    destination: readAirportCongestion(destination.congestion, operatorCode),
    networkLateShare: averageLateShare(...boardSides.map((side) => side.arrivalDelay)),
    operatorDelayMin: averageDepartureDelay(
      ...boardSides.map((side) => side.departureDelayByOperator[operatorCode]),
    ),
    inboundOriginDelayMin: averageDepartureDelay(...listInboundOriginTallies(facts)),
    taxiOutExcessMin: getTaxiOutExcessMin(origin.congestion, usualValues.taxiOutMin),
    ...readRouteInputs(facts, usualValues),
  };
}
