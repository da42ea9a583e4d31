import { getSizeClass } from "../../aircraft/sizeClass.js";
import { hasTakenOff } from "../../flights/flightProgress.js";
import { formatSentence } from "../../summary/sentences.js";
import { describeConditions } from "../../weather/describeConditions.js";
import { IMPACT, rateConditions } from "../../weather/rateConditions.js";
import {
  HUMID_DEW_POINT_C,
  readAirInputs,
  selectModelConditions,
} from "../inputs/weatherInputs.js";
import { createDescription, createUnknownDescription, getCityName } from "./wording.js";

/** Names a condition that is not a hazard itself but often precedes one, or returns null. */
function describePrecursor(conditions, observation) {
  const { temperatureC, dewPointC } = readAirInputs(conditions, observation);
  if (dewPointC >= HUMID_DEW_POINT_C) return "humid, storm-prone air";
  if (temperatureC <= 0) return "freezing temperatures";
  return conditions.ceilingFt === null ? null : "cloudy skies";
}

/** `end` is "origin" or "destination". */
function describeWeather({ facts, effect }, end, eventName) {
  const conditions = selectModelConditions(facts[end], facts.now);
  if (conditions === null) return createUnknownDescription("No forecast yet.");
  const rating = rateConditions(conditions, facts[end].runwayHeadings, getSizeClass(facts));
  const isFair = rating.impactLevel === IMPACT.none && rating.classification.precip === "none";
  const precursor =
    isFair && effect === "hurts" ? describePrecursor(conditions, facts[end].observation) : null;
  const phrase = precursor ?? describeConditions(conditions, rating);
  const city = getCityName(facts.flight[end]);
  if (conditions.basis === "forecast") {
    return createDescription(
      formatSentence(`${phrase} around ${eventName}`),
      `${city} expects ${phrase} around your ${eventName}.`,
    );
  }
  return createDescription(
    formatSentence(`${phrase} right now`),
    `${city} has ${phrase} right now.`,
  );
}

export function describeOriginWeather(context) {
  if (hasTakenOff(context.facts.flight))
    return createDescription("Your flight has already taken off.");
  return describeWeather(context, "origin", "departure");
}

export function describeDestinationWeather(context) {
  return describeWeather(context, "destination", "arrival");
}
