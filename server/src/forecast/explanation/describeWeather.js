import { getSizeClass } from "../../aircraft/sizeClass.js";
import { hasTakenOff } from "../../flights/flightProgress.js";
import { formatSentence } from "../../summary/sentences.js";
import { describeConditions } from "../../weather/describeConditions.js";
import { rateConditions } from "../../weather/rateConditions.js";
import { selectModelConditions } from "../inputs/weatherInputs.js";
import { createDescription, createUnknownDescription, getCityName } from "./wording.js";

/** `end` is "origin" or "destination". */
function describeWeather(facts, end, eventName) {
  const conditions = selectModelConditions(facts[end], facts.now);
  if (conditions === null) return createUnknownDescription("No forecast yet.");
  const rating = rateConditions(conditions, facts[end].runwayHeadings, getSizeClass(facts));
  const phrase = describeConditions(conditions, rating);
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

export function describeOriginWeather({ facts }) {
  if (hasTakenOff(facts.flight)) return createDescription("Your flight has already taken off.");
  return describeWeather(facts, "origin", "departure");
}

export function describeDestinationWeather({ facts }) {
  return describeWeather(facts, "destination", "arrival");
}
