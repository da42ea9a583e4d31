import { MS_PER_DAY } from "@chocks/core/time";
import { z } from "zod";

import { ignoreInvalidValue, optionalTextSchema, parseObject } from "../parseRows.js";

const MS_PER_YEAR = 365.25 * MS_PER_DAY;

export const registrationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d-]{2,10}$/);

const yearOfDateSchema = ignoreInvalidValue(
  z
    .string()
    .regex(/^(19|20)\d{2}-/)
    .transform((date) => Number(date.slice(0, 4))),
);

const aircraftSchema = z.object({
  reg: registrationSchema,
  icaoCode: optionalTextSchema,
  typeName: optionalTextSchema,
  model: optionalTextSchema,
  rolloutDate: yearOfDateSchema,
  firstFlightDate: yearOfDateSchema,
  deliveryDate: yearOfDateSchema,
  ageYears: ignoreInvalidValue(z.number().min(0).max(100)),
});

// `deliveryDate` may be a delivery to a later owner, so it comes last. `registrationDate` is when
// the current registration was assigned, so it is never used.
function getBuiltYear({ rolloutDate, firstFlightDate, ageYears, deliveryDate }, now) {
  const yearFromAge =
    ageYears === null ? null : new Date(now - ageYears * MS_PER_YEAR).getUTCFullYear();
  return rolloutDate ?? firstFlightDate ?? yearFromAge ?? deliveryDate;
}

export function parseAircraft(body, { now, logger }) {
  const fields = parseObject(body, aircraftSchema, logger);
  return {
    registration: fields.reg,
    typeCode: fields.icaoCode,
    model: fields.typeName ?? fields.model,
    builtYear: getBuiltYear(fields, now),
  };
}
