import { z } from "zod";

import { allowMissingValue } from "../parseRows.js";
import { conditionFieldsSchema, readConditions, unixTimeSchema } from "./parseConditions.js";

const temperatureSchema = allowMissingValue(z.number().min(-100).max(70));

export const metarRowSchema = conditionFieldsSchema.extend({
  icaoId: z.string(),
  // `reportTime` is the nominal hour and can be in the future.
  obsTime: unixTimeSchema,
  temp: temperatureSchema,
  dewp: temperatureSchema,
  // A METAR gives hundreds of feet, although the feed's schema says feet.
  vertVis: allowMissingValue(
    z
      .number()
      .min(0)
      .transform((hundredsOfFeet) => hundredsOfFeet * 100),
  ),
});

/** Converts a row parsed by `metarRowSchema` to an Observation. */
export function convertMetarRow(row) {
  return {
    ...readConditions(row),
    temperatureC: row.temp,
    dewPointC: row.dewp,
    observedAt: row.obsTime,
  };
}
