import { isLate } from "@chocks/core/status";
import { predictDelay } from "@chocks/server/forecast/predictDelay";

import { getArrivalDelayMin, selectUsableFlights } from "../history/outcomes.js";
import { InputError } from "../inputError.js";
import { sampleEvenly } from "./sampleEvenly.js";
import { GATE_HORIZONS, UNDER_WAY_HORIZONS } from "./horizons.js";

const MAX_UNDER_WAY_FLIGHT_COUNT = 10_000;

export function isInDateRange({ serviceDate }, { from, to }) {
  return from <= serviceDate && serviceDate <= to;
}

/** Returns the flights in `dateRange` that count toward the figures, in schedule order. */
export function selectScoredFlights({ flights, oneAirportArrivals }, dateRange) {
  const scoredFlights = selectUsableFlights(flights).filter(
    (flight) => isInDateRange(flight, dateRange) && !oneAirportArrivals.has(flight),
  );
  if (scoredFlights.length === 0) {
    throw new InputError(
      `The files hold no flight to score in ${dateRange.from}..${dateRange.to}.`,
    );
  }
  return scoredFlights;
}

/** Forecasts each of `flights` at each of `horizons` that applies to it. */
export function replayForecasts({ flights, horizons, getFacts, model }) {
  const forecasts = [];
  for (const flight of flights) {
    const arrivalDelayMin = flight.actArr === null ? null : getArrivalDelayMin(flight);
    for (const horizon of horizons) {
      const now = horizon.getInstant(flight);
      if (now === null) continue;
      const { onTimeProb, delayCurve } = predictDelay(getFacts(flight, now), model);
      forecasts.push({ flight, horizon, onTimeProb, delayCurve, arrivalDelayMin });
    }
  }
  return forecasts;
}

/** Forecasts every flight at the gate horizons, and a sample of them under way. */
export function replayAllHorizons(flights, { getFacts }, model) {
  const sample = sampleEvenly(flights, MAX_UNDER_WAY_FLIGHT_COUNT);
  return [
    ...replayForecasts({ flights, horizons: GATE_HORIZONS, getFacts, model }),
    ...replayForecasts({ flights: sample, horizons: UNDER_WAY_HORIZONS, getFacts, model }),
  ];
}

export function convertToOutcome({ onTimeProb, arrivalDelayMin }) {
  return { probability: onTimeProb / 100, hasOccurred: !isLate(arrivalDelayMin) };
}
