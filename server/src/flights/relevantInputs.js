import { MS_PER_HOUR } from "@chocks/core/time";

import { hasEnded, hasLanded, hasTakenOff } from "./flightProgress.js";

/** The earliest that any live input is fetched. */
export const ROTATION_HORIZON_MS = 48 * MS_PER_HOUR;
// A terminal forecast is valid for at most 30 hours.
const FORECAST_HORIZON_MS = 30 * MS_PER_HOUR;
const CURRENT_CONDITIONS_HORIZON_MS = 6 * MS_PER_HOUR;

/**
 * Returns which inputs can affect `flight` at `now`. The server fetches only these, and the replay
 * must leave the others null, so that a forecast has the same inputs in serving and in evaluation.
 */
export function getRelevantInputs(flight, now) {
  const timeToDepartureMs = flight.schedDep - now;
  const isAircraftAssigned = flight.registration !== null;
  const hasAircraftInputs = isAircraftAssigned && timeToDepartureMs <= ROTATION_HORIZON_MS;
  const isForecastInRange = timeToDepartureMs <= FORECAST_HORIZON_MS;
  const isNear = timeToDepartureMs <= CURRENT_CONDITIONS_HORIZON_MS;
  const isActive = !hasEnded(flight);
  return {
    aircraft: hasAircraftInputs,
    rotation: hasAircraftInputs && flight.phase !== "cancelled",
    advisories: isActive && isForecastInRange,
    terminalForecast: isForecastInRange,
    runwayHeadings: isForecastInRange,
    observation: isNear,
    originCongestion: isActive && isNear && !hasTakenOff(flight),
    destinationCongestion: isActive && isNear && !hasLanded(flight),
  };
}
