import { extent } from "d3-array";

import { measureCalibrationBands } from "./metrics.js";
import { convertToOutcome } from "./replayForecasts.js";

const HORIZONS_MIN = [4320, 360, 120, 30];
// A smaller band would show sampling noise of more than five points.
const MIN_BAND_FLIGHT_COUNT = 100;

function convertToPercent(share) {
  return Math.round(1000 * share) / 10;
}

/** Returns `{ scope, from, to, flightCount }` for the scored flights of one period. */
export function describePeriod(flights) {
  const { origin } = flights[0];
  const isOneAirport = flights.every((flight) => flight.origin === origin);
  const [from, to] = extent(flights, (flight) => flight.serviceDate);
  const scope = isOneAirport ? `${origin.name} departures` : "US flights";
  return { scope, from, to, flightCount: flights.length };
}

export function formatPeriod({ scope, from, to, flightCount }) {
  return `${scope}, ${from} to ${to}, ${flightCount} flights`;
}

function measureBands(forecasts) {
  return measureCalibrationBands(forecasts.map(convertToOutcome))
    .filter(({ count }) => count >= MIN_BAND_FLIGHT_COUNT)
    .map(({ forecastShare, observedShare, count }) => ({
      forecastPercent: convertToPercent(forecastShare),
      onTimePercent: convertToPercent(observedShare),
      flightCount: count,
    }));
}

/** Pools held-out `forecasts` into the response of GET /track-record. */
export function buildTrackRecord({ modelVersion, periods, forecasts }) {
  const horizons = HORIZONS_MIN.map((horizonMin) => ({
    horizonMin,
    bands: measureBands(forecasts.filter(({ horizon }) => horizon.horizonMin === horizonMin)),
  }));
  return { modelVersion, periods, horizons };
}
