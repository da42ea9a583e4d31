import { ICING_LEVELS, PRECIP_LEVELS } from "../../weather/classifyConditions.js";
import { rateConditions } from "../../weather/rateConditions.js";
import { OBSERVATION_MAX_AGE_MS } from "../../weather/selectConditions.js";

// Beyond each of these values, conditions no longer affect flights.
const UNRESTRICTED_VISIBILITY_M = 9600;
const UNRESTRICTED_CEILING_FT = 15_000;
const FROST_FREE_TEMPERATURE_C = 5;
const DRY_DEW_POINT_C = 10;

export const HUMID_DEW_POINT_C = 18;
const FAIR_WIND_KT = 12;

/** Returns the Conditions for the flight's own time, else a current observation, else null. */
export function selectModelConditions({ weather, observation }, now) {
  const isCurrent = observation !== null && now - observation.observedAt <= OBSERVATION_MAX_AGE_MS;
  return weather ?? (isCurrent ? observation : null);
}

/** A forecast has no temperatures, so the observation supplies them. Humid air precedes storms. */
export function readAirInputs(conditions, observation) {
  const temperatureC = conditions.temperatureC ?? observation?.temperatureC ?? null;
  const dewPointC = conditions.dewPointC ?? observation?.dewPointC ?? null;
  return {
    temperatureC: Math.min(temperatureC ?? Infinity, FROST_FREE_TEMPERATURE_C),
    dewPointC: Math.max(dewPointC ?? -Infinity, DRY_DEW_POINT_C),
  };
}

/** Returns `weatherInputs` with every condition that is worse than fair weather made fair. */
export function removeAdverseConditions(weatherInputs) {
  return {
    impactLevel: 0,
    peakWindKt: Math.min(weatherInputs.peakWindKt, FAIR_WIND_KT),
    visibilityM: UNRESTRICTED_VISIBILITY_M,
    ceilingFt: UNRESTRICTED_CEILING_FT,
    precipLevel: 0,
    icingLevel: 0,
    thunderstormLevel: 0,
    temperatureC: Math.max(weatherInputs.temperatureC, 0),
    dewPointC: Math.min(weatherInputs.dewPointC, HUMID_DEW_POINT_C),
  };
}

export function readWeatherInputs(airportFacts, now) {
  const conditions = selectModelConditions(airportFacts, now);
  if (conditions === null) return null;
  const { classification, impactLevel } = rateConditions(conditions, airportFacts.runwayHeadings);
  const { temperatureC, dewPointC } = readAirInputs(conditions, airportFacts.observation);
  return {
    impactLevel,
    peakWindKt: Math.max(conditions.windKt ?? 0, conditions.gustKt ?? 0),
    visibilityM: Math.min(conditions.visibilityM ?? Infinity, UNRESTRICTED_VISIBILITY_M),
    ceilingFt: Math.min(conditions.ceilingFt ?? Infinity, UNRESTRICTED_CEILING_FT),
    precipLevel: PRECIP_LEVELS.indexOf(classification.precip),
    icingLevel: ICING_LEVELS.indexOf(classification.icingRisk ?? "none"),
    thunderstormLevel: Number(classification.hasThunderstorm),
    temperatureC,
    dewPointC,
  };
}
