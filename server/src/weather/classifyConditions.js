import { LRUCache } from "lru-cache";

export const PRECIP_LEVELS = ["none", "light", "moderate", "heavy"];
export const ICING_LEVELS = ["none", "low", "moderate", "high"];

// Ordered by operational effect: the first type present names a mixture.
const PRECIP_TYPE_BY_CODE = {
  GR: "hail",
  PL: "ice_pellets",
  SN: "snow",
  SG: "snow",
  GS: "snow",
  RA: "rain",
  DZ: "drizzle",
  UP: "unidentified",
};
const PRECIP_TYPES = ["freezing_rain", "freezing_drizzle", ...Object.values(PRECIP_TYPE_BY_CODE)];
const HIGH_ICING_PRECIP_TYPES = ["freezing_rain", "freezing_drizzle", "ice_pellets"];
const ICING_MAX_TEMPERATURE_C = 3;
const FROST_MAX_DEW_POINT_SPREAD_C = 3;

function findPrecipType(codes) {
  // Blowing (BL) and drifting (DR) snow is not falling, and VC is in the vicinity only.
  if (["BL", "DR", "VC"].some((code) => codes.includes(code))) return null;
  const precipCode = Object.keys(PRECIP_TYPE_BY_CODE).find((code) => codes.includes(code));
  if (precipCode === undefined) return null;
  if (codes.includes("FZ")) return codes.includes("DZ") ? "freezing_drizzle" : "freezing_rain";
  return PRECIP_TYPE_BY_CODE[precipCode];
}

function parseIntensity(group) {
  if (group.includes("+")) return "heavy";
  return group.includes("-") ? "light" : "moderate";
}

/** Splits a METAR group such as "-TSRA" into two-letter codes. The sign applies to precipitation. */
function parseGroup(group) {
  const codes = group.match(/[A-Z]{2}/g) ?? [];
  const precipType = findPrecipType(codes);
  return { codes, precipType, precip: precipType === null ? "none" : parseIntensity(group) };
}

function parsePhenomena(weatherText) {
  const currentGroups = weatherText.split(" ").filter((group) => !group.startsWith("RE"));
  const groups = currentGroups.map(parseGroup);
  const localGroups = groups.filter(({ codes }) => !codes.includes("VC"));
  const hasLocalCodes = (...expectedCodes) =>
    localGroups.some(({ codes }) => expectedCodes.every((code) => codes.includes(code)));
  return {
    precip:
      PRECIP_LEVELS.findLast((level) => groups.some(({ precip }) => precip === level)) ?? "none",
    precipType:
      PRECIP_TYPES.find((type) => groups.some(({ precipType }) => precipType === type)) ?? null,
    hasThunderstorm: groups.some(({ codes }) => codes.includes("TS")),
    isThunderstormOverhead: hasLocalCodes("TS"),
    hasFog: hasLocalCodes("FG"),
    hasFreezingFog: hasLocalCodes("FZ", "FG"),
    hasMist: hasLocalCodes("BR"),
  };
}

const phenomenaByWeatherText = new LRUCache({ max: 2000, memoMethod: parsePhenomena });

function getIcingRisk({ temperatureC, dewPointC }, phenomena) {
  const { precip, precipType, hasFog, hasFreezingFog, hasMist } = phenomena;
  if (HIGH_ICING_PRECIP_TYPES.includes(precipType)) return "high";
  if (precipType === "snow") return precip === "heavy" ? "high" : "moderate";
  if (hasFreezingFog) return "moderate";
  if (temperatureC === null) return precip !== "none" || hasFog || hasMist ? null : "none";
  if (temperatureC > ICING_MAX_TEMPERATURE_C) return "none";
  if (precip !== "none") return "moderate";
  const isHumid = dewPointC !== null && temperatureC - dewPointC <= FROST_MAX_DEW_POINT_SPREAD_C;
  return hasFog || hasMist || isHumid ? "low" : "none";
}

/**
 * Classifies the present weather of Conditions. `hasThunderstorm` includes one in the vicinity.
 * `icingRisk` is for the ground, and is null when it depends on an unknown temperature.
 */
export function classifyConditions(conditions) {
  const phenomena = phenomenaByWeatherText.memo(conditions.weatherCodes.join(" "));
  return {
    precip: phenomena.precip,
    precipType: phenomena.precipType,
    hasThunderstorm: phenomena.hasThunderstorm,
    isThunderstormOverhead: phenomena.isThunderstormOverhead,
    hasFog: phenomena.hasFog,
    hasFreezingFog: phenomena.hasFreezingFog,
    icingRisk: getIcingRisk(conditions, phenomena),
  };
}
