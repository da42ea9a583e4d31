// Today's flights on the same and on similar routes show winds, reroutes and airspace holds.
import { getEastwardDeg, getElapsedMin } from "../flightTraits.js";
import { clamp } from "../math.js";
import {
  estimateOverrunMin,
  TYPICAL_DEPARTURE_DELAY_MIN,
  TYPICAL_OVERRUN_MIN,
} from "./usualTimes.js";

// A route's weight falls by a factor of e over this distance between the remote airports.
const SIMILARITY_SCALE_DEG = 3.6;
// The length of a degree of longitude relative to one of latitude, in the middle of the US.
const LONGITUDE_RATIO = 0.78;
// Each mean includes this many typical flights.
const PRIOR_FLIGHT_COUNT = { similarRoutes: 3, sameRoute: 2 };
const WIND_ONLY_LEAD_MIN = 360;

/** Returns a weight from 0 to 1. The distance is planar, because a forecast needs hundreds. */
function getSimilarity(origin, destination) {
  if (origin.iata === destination.iata) return 1;
  if (origin.latitude === null || destination.latitude === null) return 0;
  const eastwardDeg = LONGITUDE_RATIO * getEastwardDeg({ origin, destination });
  const northwardDeg = destination.latitude - origin.latitude;
  return Math.exp(-Math.sqrt(eastwardDeg ** 2 + northwardDeg ** 2) / SIMILARITY_SCALE_DEG);
}

function addWeightedTally(total, tally, weight) {
  total.flightCount += weight * tally.flightCount;
  total.totalMin += weight * tally.totalMin;
}

function getMeanExcessMin({ flightCount, totalMin }, typicalMin) {
  return (totalMin - flightCount * typicalMin) / (flightCount + PRIOR_FLIGHT_COUNT.similarRoutes);
}

/**
 * Returns the minutes by which routes like the one from `start` to `end` exceed the typical block
 * overrun and departure delay. Each parameter is `{ airport, congestion }`.
 */
function measureSimilarRoutes(start, end) {
  const overrun = { flightCount: 0, totalMin: 0 };
  const departureDelay = { flightCount: 0, totalMin: 0 };
  const addRoutes = (boardSide, remoteAirport) => {
    for (const route of boardSide?.routes ?? []) {
      const weight = getSimilarity(route.airport, remoteAirport);
      addWeightedTally(overrun, route.blockOverrun, weight);
      addWeightedTally(departureDelay, route.recentDepartureDelay, weight);
    }
  };
  addRoutes(start.congestion?.departures, end.airport);
  addRoutes(end.congestion?.arrivals, start.airport);
  return {
    overrunMin: getMeanExcessMin(overrun, TYPICAL_OVERRUN_MIN),
    departureDelayMin: getMeanExcessMin(departureDelay, TYPICAL_DEPARTURE_DELAY_MIN),
  };
}

/** Returns the tallies of the arrivals from `airport` in `congestion`, or undefined. */
export function findArrivalRoute(congestion, airport) {
  return congestion?.arrivals.routes.find((route) => route.airport.iata === airport?.iata);
}

/** Returns today's block time on the flight's own route minus its usual one. */
function getSameRouteExcessMin({ flight, destination }, usualValues) {
  const route = findArrivalRoute(destination.congestion, flight.origin);
  if (route === undefined || flight.schedArr === null) return 0;
  const { flightCount, totalMin } = route.blockOverrun;
  const usualOverrunMin = estimateOverrunMin(flight, usualValues) ?? TYPICAL_OVERRUN_MIN;
  const usualBlockMin = getElapsedMin(flight.schedDep, flight.schedArr) + usualOverrunMin;
  const excessMin = route.scheduledBlockTotalMin + totalMin - flightCount * usualBlockMin;
  return excessMin / (flightCount + PRIOR_FLIGHT_COUNT.sameRoute);
}

export function readRouteInputs(facts, usualValues) {
  const { flight, now } = facts;
  const origin = { airport: flight.origin, congestion: facts.origin.congestion };
  const destination = { airport: flight.destination, congestion: facts.destination.congestion };
  const outward = measureSimilarRoutes(origin, destination);
  const opposite = measureSimilarRoutes(destination, origin);
  // Only the part due to wind lasts for hours: half the difference from the opposite direction.
  const oppositeWeight = clamp(getElapsedMin(now, flight.schedDep) / WIND_ONLY_LEAD_MIN, 0, 1);
  return {
    directionOverrunMin:
      (outward.overrunMin - oppositeWeight * opposite.overrunMin) / (1 + oppositeWeight),
    oppositeOverrunMin: opposite.overrunMin,
    directionDelayMin: outward.departureDelayMin,
    sameRouteExcessMin: getSameRouteExcessMin(facts, usualValues),
  };
}
