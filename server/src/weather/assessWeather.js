import { getSizeClass } from "../aircraft/sizeClass.js";
import { formatLocalTime } from "../reference/localTime.js";
import { formatSentence } from "../summary/sentences.js";
import { describeConditions } from "./describeConditions.js";
import { IMPACT, IMPACT_NAMES, rateConditions } from "./rateConditions.js";

function roundMeasure(value) {
  return value === null ? null : Math.round(value);
}

function assessAirport(airport, { weather, runwayHeadings }, sizeClass) {
  if (weather === null) return null;
  const rating = rateConditions(weather, runwayHeadings, sizeClass);
  // A TAF states a probability only when it is below 50%, which does not justify "severe".
  const maxImpactLevel = weather.probabilityPercent ? IMPACT.moderate : IMPACT.severe;
  return {
    airportIata: airport.iata,
    basis: weather.basis,
    windKt: roundMeasure(weather.windKt),
    gustKt: roundMeasure(weather.gustKt),
    crosswindKt: rating.crosswindKt,
    visibilityM: roundMeasure(weather.visibilityM),
    ceilingFt: roundMeasure(weather.ceilingFt),
    precip: rating.classification.precip,
    hasThunderstorm: rating.classification.hasThunderstorm,
    icingRisk: rating.classification.icingRisk,
    impact: IMPACT_NAMES[Math.min(rating.impactLevel, maxImpactLevel)],
    note: formatSentence(describeConditions(weather, rating)),
    observedAt: formatLocalTime(weather.observedAt, airport.timeZone),
  };
}

/** Returns the API's WeatherImpact at each end of the leg, or null where there is no forecast. */
export function assessWeather(facts) {
  const sizeClass = getSizeClass(facts);
  return {
    origin: assessAirport(facts.flight.origin, facts.origin, sizeClass),
    destination: assessAirport(facts.flight.destination, facts.destination, sizeClass),
  };
}
