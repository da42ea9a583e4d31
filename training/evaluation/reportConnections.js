import { assessConnection } from "@chocks/core/connection";
import { MS_PER_MINUTE } from "@chocks/core/time";
import { buildLeg, buildSnapshot } from "@chocks/server/flights/buildSnapshot";
import { getElapsedMin } from "@chocks/server/forecast/flightTraits";
import { forecastFlight } from "@chocks/server/forecast/forecastFlight";
import { buildOperations } from "@chocks/server/operations/buildOperations";
import { bisector, group } from "d3-array";
import { randomLcg, randomUniform } from "d3-random";

import { sampleEvenly } from "./sampleEvenly.js";
import { formatPercent } from "./formatTable.js";
import { findHorizon, HALFWAY_HORIZON } from "./horizons.js";
import { measureCalibrationError, measureMeans, measureSkill } from "./metrics.js";

const MAX_PAIR_COUNT = 5000;
// Longer layovers are nearly always made, and would flatter the calibration.
const LAYOVER_RANGE_MIN = [30, 120];
const HORIZONS = [findHorizon(4320), findHorizon(120), HALFWAY_HORIZON];
const departureBisector = bisector((flight) => flight.schedDep);

/** Pairs each arrival with the first departure after a random layover, if that is within range. */
function drawPairs(flights) {
  const drawLayoverMin = randomUniform.source(randomLcg(1))(...LAYOVER_RANGE_MIN);
  const departuresByAirport = group(flights, (flight) => flight.origin.iata);
  const pairs = flights.flatMap((arriving) => {
    const departures = departuresByAirport.get(arriving.destination.iata) ?? [];
    const earliestDeparture = arriving.schedArr + drawLayoverMin() * MS_PER_MINUTE;
    const departing = departures[departureBisector.left(departures, earliestDeparture)];
    const layoverMin = departing ? getElapsedMin(arriving.schedArr, departing.schedDep) : Infinity;
    return layoverMin <= LAYOVER_RANGE_MIN[1] ? { arriving, departing } : [];
  });
  return sampleEvenly(pairs, MAX_PAIR_COUNT);
}

function buildPartialReport(facts) {
  return {
    leg: buildLeg(facts.flight),
    snapshot: buildSnapshot({ flight: facts.flight, fetchedAt: facts.now }),
    ops: buildOperations(facts),
  };
}

function assessPair({ arriving, departing }, now, { replay, model }) {
  const arrivingFacts = replay.getFacts(arriving, now);
  const { probability, transferMin } = assessConnection(
    { ...buildPartialReport(arrivingFacts), prediction: forecastFlight(arrivingFacts, model) },
    buildPartialReport(replay.getFacts(departing, now)),
  );
  const hasOccurred = getElapsedMin(arriving.actArr, departing.actDep) >= transferMin;
  return { probability: probability / 100, hasOccurred };
}

/** Returns one table row per horizon: the app's connection odds against real pairs of `flights`. */
export function reportConnections({ flights, replay, model }) {
  const pairs = drawPairs(flights.filter((flight) => flight.phase === "arrived"));
  return HORIZONS.flatMap((horizon) => {
    const outcomes = pairs.flatMap((pair) => {
      const now = horizon.getInstant(pair.arriving);
      return now === null ? [] : assessPair(pair, now, { replay, model });
    });
    if (outcomes.length === 0) return [];
    const { forecastShare, observedShare } = measureMeans(outcomes);
    return {
      Horizon: horizon.name,
      Pairs: outcomes.length,
      "Mean odds": formatPercent(forecastShare),
      Made: formatPercent(observedShare),
      Skill: measureSkill(outcomes).toFixed(3),
      Calibration: measureCalibrationError(outcomes).toFixed(3),
    };
  });
}
