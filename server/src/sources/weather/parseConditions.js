// The fields that METAR rows and TAF periods share. Only decoded fields are read, never the raw
// text, so weather named in remarks or in a trend does not count as present weather.
import { z } from "zod";

import { allowMissingValue } from "../parseRows.js";

export const METRES_PER_STATUTE_MILE = 1609.344;

// Matches "10+", "P6SM", "0.25", "1/16SM", "M1/4" and "1 1/2SM".
const VISIBILITY_PATTERN =
  /^[PM]?(?=\d)(?<whole>\d+(?:\.\d+)?(?![\d/]))? ?(?:(?<numerator>\d+)\/(?<denominator>[1-9]\d*))?(?:SM|\+)?$/;
// WMO code table 4678: intensity or proximity, then descriptors and phenomena.
const WEATHER_CODE_PATTERN =
  /^[+-]?(VC)?((MI|PR|BC|DR|BL|FZ)?(SH|TS|DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS))+$/;
const CEILING_COVERS = ["BKN", "OVC", "OVX"];

const UNKNOWN_CONDITIONS = {
  windDirectionDeg: null,
  windKt: null,
  gustKt: null,
  visibilityM: null,
  ceilingFt: null,
  temperatureC: null,
  dewPointC: null,
  weatherCodes: [],
};

const windSpeedSchema = allowMissingValue(z.number().min(0).max(250));

/** Parses Unix seconds to epoch ms. */
export const unixTimeSchema = z
  .int()
  .positive()
  .lt(1e10)
  .transform((seconds) => seconds * 1000);

export const conditionFieldsSchema = z.object({
  wdir: allowMissingValue(z.union([z.number().min(0).max(360), z.literal("VRB")])),
  wspd: windSpeedSchema,
  wgst: windSpeedSchema,
  visib: allowMissingValue(z.union([z.number(), z.string()])),
  vertVis: allowMissingValue(z.number().min(0)),
  wxString: allowMissingValue(z.string()),
  clouds: allowMissingValue(
    z.array(
      z.object({
        cover: allowMissingValue(z.string()),
        base: allowMissingValue(z.number().min(0)),
      }),
    ),
  ),
});

function readWind({ wdir, wspd, wgst }) {
  return { windDirectionDeg: wdir === "VRB" ? null : wdir, windKt: wspd, gustKt: wgst };
}

/** Returns metres, or null if `visib` is unreadable. "More than" and "less than" give the bound. */
function readVisibilityM({ visib }) {
  const match = VISIBILITY_PATTERN.exec(String(visib));
  if (!match) return null;
  const { whole = 0, numerator = 0, denominator = 1 } = match.groups;
  const statuteMiles = Number(whole) + Number(numerator) / Number(denominator);
  return Math.round(statuteMiles * METRES_PER_STATUTE_MILE);
}

/** `vertVis` can remain from an earlier period, so it counts only beside an obscured (OVX) layer. */
function readCeilingFt({ clouds, vertVis }) {
  const heights = (clouds ?? [])
    .filter(({ cover }) => CEILING_COVERS.includes(cover))
    .map(({ cover, base }) => (cover === "OVX" ? (vertVis ?? base) : base))
    .filter((height) => height !== null);
  return heights.length === 0 ? null : Math.min(...heights);
}

function readWeatherCodes({ wxString }) {
  return (wxString ?? "").split(" ").filter((code) => WEATHER_CODE_PATTERN.test(code));
}

/**
 * Returns the Conditions in `fields`. An element that is absent keeps its `inherited` value, as in a
 * TAF change group. Wind is one element, so a new wind ends an inherited gust.
 */
export function readConditions(fields, inherited = UNKNOWN_CONDITIONS) {
  return {
    ...inherited,
    ...(fields.wspd === null ? {} : readWind(fields)),
    visibilityM: readVisibilityM(fields) ?? inherited.visibilityM,
    ceilingFt: fields.clouds?.length > 0 ? readCeilingFt(fields) : inherited.ceilingFt,
    weatherCodes: fields.wxString ? readWeatherCodes(fields) : inherited.weatherCodes,
  };
}
