import { ALERT_TYPES, alertSchema, deviceKeySchema } from "@chocks/core/apiSchemas";
import { CHANGE_TYPES } from "@chocks/core/changes";
import { isoTimeSchema, legSchema, reportSchema } from "@chocks/core/reportSchema";
import { z } from "zod";

const trackedFlightSchema = legSchema
  .pick({
    carrierCode: true,
    flightNumber: true,
    serviceDate: true,
    legId: true,
    originIata: true,
    destIata: true,
  })
  .extend({
    id: z.string(),
    alertsOn: z.boolean(),
    createdAt: isoTimeSchema,
    lastFetchedAt: isoTimeSchema.nullable(),
  });

const changeTypeSchema = z.enum(CHANGE_TYPES);
const valuesByTypeSchema = z.partialRecord(changeTypeSchema, z.unknown());
const baselineSchema = z.looseObject({
  values: valuesByTypeSchema,
  heldValues: valuesByTypeSchema,
});

const RECORD_SCHEMAS = {
  flights: z.object({
    flight: trackedFlightSchema,
    leg: legSchema,
    lastResponseAt: isoTimeSchema.nullable(),
  }),
  reports: reportSchema,
  timelines: z.object({
    baseline: baselineSchema,
    changes: z.array(
      z.object({ id: z.string(), type: changeTypeSchema, body: z.string(), at: isoTimeSchema }),
    ),
    nextId: z.int(),
  }),
  alertStates: z.object({
    state: z.looseObject({
      baseline: baselineSchema,
      windowEnds: z.partialRecord(changeTypeSchema, z.number()),
    }),
    heldUntil: z.number().nullable(),
  }),
  alertEvents: z.array(alertSchema.omit({ legId: true }).extend({ flightId: z.string() })),
  watches: z.object({ deviceKey: deviceKeySchema, legId: legSchema.shape.legId }),
};

const PREFERENCE_SCHEMAS = {
  ...Object.fromEntries(ALERT_TYPES.map((type) => [type, z.boolean()])),
  timeMode: z.enum(["local", "device"]),
  units: z.enum(["kt_mi", "kmh_km"]),
  pushToken: z.string().nullable(),
  deviceKey: deviceKeySchema,
};

export const PERSISTED_SLICE_NAMES = [...Object.keys(RECORD_SCHEMAS), "preferences"];

export function getRecordSchema(sliceName, id) {
  const schema = sliceName === "preferences" ? PREFERENCE_SCHEMAS[id] : RECORD_SCHEMAS[sliceName];
  if (!schema) throw new Error(`No schema for the record ${sliceName}/${id}`);
  return schema;
}
