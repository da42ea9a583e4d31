const PRECIP_WORDS = {
  freezing_rain: "freezing rain",
  freezing_drizzle: "freezing drizzle",
  hail: "hail",
  ice_pellets: "sleet",
  snow: "snow",
  rain: "rain",
  drizzle: "drizzle",
  unidentified: "rain or snow",
};
// Indexed by impact level.
const WIND_WORDS = [null, "brisk wind", "strong wind", "very strong wind"];
const CROSSWIND_WORDS = [null, "a crosswind", "a strong crosswind", "a strong crosswind"];
const VISIBILITY_WORDS = [null, "reduced visibility", "poor visibility", "very poor visibility"];
const FOG_WORDS = ["patchy fog", "patchy fog", "fog", "dense fog"];
const CEILING_WORDS = [null, "low cloud", "very low cloud", "very low cloud"];

const BREEZE_MIN_KT = 13;
const MAX_PHRASE_COUNT = 3;
const listFormat = new Intl.ListFormat("en-GB");

function describeStorm({ hasThunderstorm, isThunderstormOverhead }) {
  if (!hasThunderstorm) return null;
  return isThunderstormOverhead ? "thunderstorms" : "nearby thunderstorms";
}

function describePrecip({ precip, precipType }) {
  if (precip === "none") return null;
  return precip === "moderate" ? PRECIP_WORDS[precipType] : `${precip} ${PRECIP_WORDS[precipType]}`;
}

function describeWindHazard({ windLevel, crosswindLevel }) {
  return crosswindLevel >= windLevel ? CROSSWIND_WORDS[crosswindLevel] : WIND_WORDS[windLevel];
}

function describeVisibility({ classification, visibilityLevel, ceilingLevel }) {
  if (classification.hasFreezingFog) return "freezing fog";
  if (ceilingLevel > visibilityLevel) return CEILING_WORDS[ceilingLevel];
  return classification.hasFog ? FOG_WORDS[visibilityLevel] : VISIBILITY_WORDS[visibilityLevel];
}

/** Names an icing risk that the precipitation and fog phrases do not already imply. */
function describeIcing({ icingRisk, precipType, hasFreezingFog }) {
  if (icingRisk === "low") return "a risk of frost";
  const isColdRain = icingRisk === "moderate" && precipType !== "snow" && !hasFreezingFog;
  return isColdRain ? "a risk of ice" : null;
}

function describeFairWeather({ windKt }) {
  if (windKt === null) return "dry weather";
  return `dry weather and ${windKt >= BREEZE_MIN_KT ? "a breeze" : "light wind"}`;
}

/** Returns a lower-case noun phrase without units, such as "thunderstorms and heavy rain". */
export function describeConditions(conditions, rating) {
  const phrases = [
    describeStorm(rating.classification),
    describePrecip(rating.classification),
    describeWindHazard(rating),
    describeVisibility(rating),
    describeIcing(rating.classification),
  ].filter((phrase) => phrase !== null);
  if (phrases.length === 0) return describeFairWeather(conditions);

  const description = listFormat.format(phrases.slice(0, MAX_PHRASE_COUNT));
  if (conditions.probabilityPercent) return `a chance of ${description}`;
  return conditions.isTemporary ? `${description} at times` : description;
}
