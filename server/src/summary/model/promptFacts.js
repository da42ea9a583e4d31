import { formatFlightCode } from "@chocks/core/flightCode";

import { extractQuantities, includesQuantity, maskQuantities } from "./quantities.js";

// In minutes or percentage points. The alerts use the same step.
const MATERIAL_CHANGE = 15;

function formatAirport(city, iata) {
  return city === null ? iata : `${city} (${iata})`;
}

function describeAdverseWeather(weatherImpact) {
  if (!weatherImpact?.note || weatherImpact.impact === "none") return null;
  return `Weather with a ${weatherImpact.impact} effect on flights. ${weatherImpact.note}`;
}

/** Returns all that the model is told, as text fields. Its output is checked against the same. */
export function buildPromptFacts({ leg, snapshot, prediction, weather }, composedText) {
  return {
    flight: formatFlightCode(leg),
    airline: leg.airlineName,
    origin: formatAirport(leg.originCity, leg.originIata),
    destination: formatAirport(leg.destCity, leg.destIata),
    status: snapshot.status,
    chanceOfArrivingOnTime: prediction === null ? null : `${prediction.onTimeProb}%`,
    originWeather: describeAdverseWeather(weather.origin),
    destinationWeather: describeAdverseWeather(weather.destination),
    situation: composedText.happening,
    outlook: composedText.expect,
    advice: composedText.todo,
  };
}

/** Joins the non-null text fields of prompt facts or of a summary, one per line. */
export function joinFields(record) {
  return Object.values(record)
    .filter((value) => value !== null)
    .join("\n");
}

/**
 * Returns whether `text` (null if none was accepted), written from `writtenFacts`, is outdated.
 * Only a small drift in a duration or percentage that `text` does not quote leaves it current.
 */
export function isTextOutdated(text, writtenFacts, currentFacts) {
  const writtenSource = JSON.stringify(writtenFacts);
  const currentSource = JSON.stringify(currentFacts);
  if (maskQuantities(writtenSource) !== maskQuantities(currentSource)) return true;

  // The masked texts are equal, so both lists hold the same facts in the same order.
  const currentQuantities = extractQuantities(currentSource);
  const quotedQuantities = text === null ? [] : extractQuantities(joinFields(text));
  return extractQuantities(writtenSource).some((quantity, index) => {
    const change = Math.abs(currentQuantities[index].value - quantity.value);
    return includesQuantity(quotedQuantities, quantity) ? change > 0 : change >= MATERIAL_CHANGE;
  });
}
