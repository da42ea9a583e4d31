import { formatEnumValue, UNKNOWN } from "./text";

const UNIT_SYSTEMS = {
  kt_mi: { speedUnit: "kt", speedPerKnot: 1, distanceUnit: "mi", metresPerUnit: 1609.344 },
  kmh_km: { speedUnit: "km/h", speedPerKnot: 1.852, distanceUnit: "km", metresPerUnit: 1000 },
};

export function formatWind({ windKt, gustKt }, units) {
  if (windKt === null) return UNKNOWN;
  if (windKt === 0 && gustKt === null) return "Calm";
  const { speedUnit, speedPerKnot } = UNIT_SYSTEMS[units];
  const speedText = `${Math.round(windKt * speedPerKnot)} ${speedUnit}`;
  return gustKt === null ? speedText : `${speedText}, gusts ${Math.round(gustKt * speedPerKnot)}`;
}

export function formatVisibility(visibilityM, units) {
  if (visibilityM === null) return UNKNOWN;
  const { distanceUnit, metresPerUnit } = UNIT_SYSTEMS[units];
  const distance = visibilityM / metresPerUnit;
  const roundedDistance = Number(distance < 1 ? distance.toFixed(2) : distance.toPrecision(2));
  return `${roundedDistance} ${distanceUnit}`;
}

export function formatPrecipitation({ precip, hasThunderstorm }) {
  if (!hasThunderstorm) return formatEnumValue(precip);
  const isPrecipitating = precip !== null && precip !== "none";
  return isPrecipitating ? `${formatEnumValue(precip)}, with thunder` : "Thunderstorms";
}
