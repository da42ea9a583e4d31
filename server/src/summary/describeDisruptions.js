import { shouldShowOutlook } from "@chocks/core/prediction";
import { hasDeparted } from "@chocks/core/status";

import { formatPhrase } from "./sentences.js";

const DISRUPTIVE_IMPACTS = ["moderate", "severe"];

function describeWeather(weatherImpact, city) {
  if (!weatherImpact?.note || !DISRUPTIVE_IMPACTS.includes(weatherImpact.impact)) return null;
  const conditions = formatPhrase(weatherImpact.note);
  return weatherImpact.basis === "forecast"
    ? `The ${city} forecast shows ${conditions}.`
    : `${city} is reporting ${conditions}.`;
}

function findAdverseNote(factors, factorKey) {
  return factors.find(({ key, effect }) => key === factorKey && effect === "hurts")?.note ?? null;
}

/** Returns a sentence for each airport or weather problem that still applies, by severity. */
export function describeDisruptions(situation) {
  const { snapshot, factors, weather, origin, destination } = situation;
  const isAtOrigin = !hasDeparted(snapshot.status) || snapshot.status === "departed";
  return [
    findAdverseNote(factors, "advisory"),
    isAtOrigin ? describeWeather(weather.origin, origin) : null,
    describeWeather(weather.destination, destination),
    // Mild congestion is common, so it is mentioned only when the flight is at risk.
    shouldShowOutlook(situation) ? findAdverseNote(factors, "congestion") : null,
  ].filter((sentence) => sentence !== null);
}
