// ASOS observations as the Iowa Environmental Mesonet publishes them, with UTC times.
import { parseNumber, requireText, RowError } from "./fields.js";

const TIMESTAMP_PATTERN = /^(\d{4}-\d{2}-\d{2})[ T](\d{2}:\d{2})(:\d{2})?Z?$/;
const METERS_PER_MILE = 1609.344;
const MAX_WIND_KT = 150;
const MAX_VISIBILITY_MILES = 100;
const SKY_LAYERS = [1, 2, 3, 4];
const CEILING_COVERS = ["BKN", "OVC", "VV"];

function parseTimestamp(row) {
  const match = TIMESTAMP_PATTERN.exec(requireText(row, "valid"));
  const epochMs = match === null ? NaN : Date.parse(`${match[1]}T${match[2]}Z`);
  if (Number.isNaN(epochMs)) throw new RowError(row, "valid", "YYYY-MM-DD HH:MM in UTC");
  return epochMs;
}

/** Returns null for a value outside the range, which indicates a garbled report. */
function parseMeasurement(row, column, minimum, maximum) {
  const value = parseNumber(row, column);
  return value !== null && value >= minimum && value <= maximum ? value : null;
}

function parseTemperatureC(row, column) {
  const fahrenheit = parseMeasurement(row, column, -90, 140);
  return fahrenheit === null ? null : Math.round(((fahrenheit - 32) * 5) / 9);
}

function parseVisibilityM(row) {
  const miles = parseMeasurement(row, "vsby", 0, MAX_VISIBILITY_MILES);
  return miles === null ? null : Math.round(miles * METERS_PER_MILE);
}

function parseCeilingFt(row) {
  const layer = SKY_LAYERS.find((number) => CEILING_COVERS.includes(row[`skyc${number}`]));
  return layer === undefined ? null : parseNumber(row, `skyl${layer}`);
}

function parseRow(row) {
  return {
    station: requireText(row, "station").toUpperCase(),
    observedAt: parseTimestamp(row),
    windDirectionDeg: parseMeasurement(row, "drct", 0, 360),
    windKt: parseMeasurement(row, "sknt", 0, MAX_WIND_KT),
    gustKt: parseMeasurement(row, "gust", 0, MAX_WIND_KT),
    visibilityM: parseVisibilityM(row),
    ceilingFt: parseCeilingFt(row),
    temperatureC: parseTemperatureC(row, "tmpf"),
    dewPointC: parseTemperatureC(row, "dwpf"),
    weatherCodes: row.wxcodes?.toUpperCase().split(/\s+/) ?? [],
  };
}

export const weatherFormat = {
  requiredColumns: ["station", "valid", "tmpf", "sknt", "vsby", "wxcodes"],
  optionalColumns: [
    "dwpf",
    "drct",
    "gust",
    ...SKY_LAYERS.flatMap((number) => [`skyc${number}`, `skyl${number}`]),
  ],
  parseRow,
};
