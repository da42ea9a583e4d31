// Request and response schemas of the HTTP API. The flight report is in reportSchema.js.
import { z } from "zod";

import { isoTimeSchema, legIdSchema, legSchema } from "./reportSchema.js";

export const ALERT_TYPES = ["statusChange", "probDrop", "delayChange", "crewRisk", "gateChange"];

export const legsQuerySchema = z.object({
  carrier: z.string().min(1).max(16),
  number: z.string().min(1).max(16),
  date: z.iso.date(),
});

export const legsResponseSchema = z.object({ legs: z.array(legSchema) });

export const deviceKeySchema = z.guid();

export const watchRequestSchema = z.object({
  deviceKey: deviceKeySchema,
  pushToken: z.string().regex(/^[\x20-\x7E]{1,4096}$/, "expected 1 to 4096 printable characters"),
});

export const alertSchema = z.object({
  id: z.string(),
  legId: legIdSchema,
  type: z.enum(ALERT_TYPES),
  body: z.string(),
  sentAt: isoTimeSchema,
});

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

const percentSchema = z.number().min(0).max(100);

/** The response of GET /track-record: held-out calibration stored with the model. */
export const trackRecordSchema = z.object({
  modelVersion: z.string(),
  periods: z.array(
    z.object({
      scope: z.string().describe('The flights covered, such as "US flights"'),
      from: z.iso.date(),
      to: z.iso.date(),
      flightCount: z.int(),
    }),
  ),
  horizons: z.array(
    z.object({
      horizonMin: z.int().describe("Minutes before scheduled departure"),
      bands: z.array(
        z.object({
          forecastPercent: percentSchema,
          onTimePercent: percentSchema,
          flightCount: z.int(),
        }),
      ),
    }),
  ),
});
