import { z } from "zod";

import { allowMissing } from "../parseRows.js";
import {
  conditionFieldsSchema,
  readCeilingFt,
  readVisibilityM,
  readWeatherCodes,
  readWind,
  unixTimeSchema,
} from "./parseConditions.js";

const temperatureSchema = allowMissing(z.number().min(-100).max(70));

export const metarRowSchema = conditionFieldsSchema.extend({
  icaoId: z.string(),
  // `reportTime` is the nominal hour and can be in the future.
  obsTime: unixTimeSchema,
  temp: temperatureSchema,
  dewp: temperatureSchema,
  // A METAR gives hundreds of feet and a TAF gives feet, although the feed's schema says feet for both.
  vertVis: allowMissing(
    z
      .number()
      .min(0)
      .transform((hundredsOfFeet) => hundredsOfFeet * 100),
  ),
});

/** Converts a row parsed by `metarRowSchema` to an Observation. */
export function convertMetarRow(row) {
  return {
    ...readWind(row),
    visibilityM: readVisibilityM(row),
    ceilingFt: readCeilingFt(row),
    temperatureC: row.temp,
    dewPointC: row.dewp,
    weatherCodes: readWeatherCodes(row),
    observedAt: row.obsTime,
  };
}
