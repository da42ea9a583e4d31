import { MS_PER_HOUR } from "@chocks/core/time";

import { rateConditions } from "./rateConditions.js";

export const OBSERVATION_MAX_AGE_MS = 2 * MS_PER_HOUR;
// How far ahead an observation outranks the forecast, and how far ahead it applies at all.
const OBSERVATION_PREFERRED_LEAD_MS = MS_PER_HOUR;
const OBSERVATION_MAX_LEAD_MS = 3 * MS_PER_HOUR;

/** Returns the period with the highest impact at `time`. A prevailing period wins a tie. */
function findForecastPeriod({ periods }, time) {
  const activePeriods = periods.filter(({ startsAt, endsAt }) => startsAt <= time && time < endsAt);
  const prevailingPeriods = activePeriods.filter((period) => !period.isTemporary).slice(-1);
  const temporaryPeriods = activePeriods.filter((period) => period.isTemporary);
  const candidates = [...prevailingPeriods, ...temporaryPeriods];
  const impactLevels = candidates.map((period) => rateConditions(period).impactLevel);
  return candidates[impactLevels.indexOf(Math.max(...impactLevels))] ?? null;
}

function createSelection(conditions, { basis, observedAt, observation }) {
  return {
    windDirectionDeg: conditions.windDirectionDeg,
    windKt: conditions.windKt,
    gustKt: conditions.gustKt,
    visibilityM: conditions.visibilityM,
    ceilingFt: conditions.ceilingFt,
    // A TAF has no temperature, which the icing risk needs.
    temperatureC: conditions.temperatureC ?? observation?.temperatureC ?? null,
    dewPointC: conditions.dewPointC ?? observation?.dewPointC ?? null,
    weatherCodes: conditions.weatherCodes,
    isTemporary: conditions.isTemporary ?? false,
    probabilityPercent: conditions.probabilityPercent ?? null,
    basis,
    observedAt,
  };
}

/**
 * Returns the Conditions at `time`: the observation when `time` is near or past, else the forecast,
 * else null. `time` is null when the leg has no arrival time.
 */
export function selectConditions({ observation: latestObservation, terminalForecast, time, now }) {
  if (time === null) return null;
  const leadMs = Math.max(time - now, 0);
  const isObservationUsable =
    latestObservation !== null &&
    now - latestObservation.observedAt <= OBSERVATION_MAX_AGE_MS &&
    leadMs <= OBSERVATION_MAX_LEAD_MS;
  const observation = isObservationUsable ? latestObservation : null;
  const isObservationPreferred = isObservationUsable && leadMs <= OBSERVATION_PREFERRED_LEAD_MS;

  if (terminalForecast !== null && !isObservationPreferred) {
    const period = findForecastPeriod(terminalForecast, now + leadMs);
    const observedAt = terminalForecast.issuedAt;
    if (period) return createSelection(period, { basis: "forecast", observedAt, observation });
  }
  if (observation === null) return null;
  return createSelection(observation, { basis: "observation", observedAt: observation.observedAt });
}
