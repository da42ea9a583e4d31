// The response of GET /flights/{legId}. An unknown value is null.
import { z } from "zod";

import { parseLegId } from "./legId.js";
import { FACTOR_KEYS } from "./prediction.js";
import { STATUS_LABELS } from "./status.js";

// An absent field parses as null, so reports stored before a field was added stay readable.
function allowNull(schema) {
  return schema.nullable().default(null);
}

function isSorted(values) {
  return values.every((value, index) => index === 0 || values[index - 1] <= value);
}

export const isoTimeSchema = z.iso.datetime({ offset: true });
export const legIdSchema = z
  .string()
  .refine((legId) => parseLegId(legId) !== null, "expected a leg id like UA-1542-2027-01-07-ORD");

const iataSchema = z.string().regex(/^[A-Z]{3}$/);
const statusSchema = z.enum(Object.keys(STATUS_LABELS));
const nullableTime = allowNull(isoTimeSchema);
const nullableText = allowNull(z.string());
const nullableInteger = allowNull(z.int());
const nullableBoolean = allowNull(z.boolean());

export const legSchema = z.object({
  legId: legIdSchema,
  carrierCode: z.string().regex(/^[A-Z\d]{2,3}$/),
  flightNumber: z.string().regex(/^\d{1,4}[A-Z]?$/),
  serviceDate: z.iso.date(),
  originIata: iataSchema,
  destIata: iataSchema,
  schedDep: isoTimeSchema,
  schedArr: nullableTime,
  airlineName: nullableText,
  originCity: nullableText,
  destCity: nullableText,
  originTimeZone: nullableText,
  destTimeZone: nullableText,
  originCountry: nullableText,
  destCountry: nullableText,
});

const snapshotSchema = z.object({
  flightId: z.string(),
  status: statusSchema,
  isLive: z.boolean().default(false),
  schedDep: isoTimeSchema,
  estDep: nullableTime,
  actDep: nullableTime,
  schedArr: nullableTime,
  estArr: nullableTime,
  actArr: nullableTime,
  depDelayMin: nullableInteger,
  arrDelayMin: nullableInteger,
  depGate: nullableText,
  arrGate: nullableText,
  depTerminal: nullableText,
  arrTerminal: nullableText,
  inboundFlightCode: nullableText,
  registration: nullableText,
  diversionIata: allowNull(iataSchema),
  diversionCity: nullableText,
  fetchedAt: isoTimeSchema,
});

const factorSchema = z.object({
  key: z.enum(FACTOR_KEYS),
  effect: z.enum(["helps", "neutral", "hurts"]),
  weight: z.number().min(0).max(1),
  note: z.string(),
  isKnown: z.boolean().default(true),
});

const predictionSchema = z
  .object({
    flightId: z.string(),
    onTimeProb: z.int().min(0).max(100),
    confidence: z.enum(["low", "medium", "high"]),
    headline: nullableText.describe("The leading reason in one short sentence"),
    explanation: z.string(),
    factors: z.array(factorSchema),
    delayP50: nullableInteger,
    delayP75: nullableInteger,
    delayP90: nullableInteger,
    delayCurve: allowNull(
      z.array(z.int()).length(19).refine(isSorted, "expected delayCurve in ascending order"),
    ).describe("Arrival delay in minutes at the 5th, 10th, ... 95th percentile"),
    modelVersion: z.string(),
    generatedAt: isoTimeSchema,
  })
  .refine(
    ({ delayP50, delayP75, delayP90 }) =>
      isSorted([delayP50, delayP75, delayP90].filter((delayMin) => delayMin !== null)),
    "expected delayP50 <= delayP75 <= delayP90",
  );

const rotationLegSchema = z.object({
  code: z.string(),
  from: z.string(),
  to: z.string(),
  fromCity: nullableText,
  toCity: nullableText,
  dep: isoTimeSchema.describe("Actual, else estimated, else scheduled gate departure"),
  arr: nullableTime.describe("Actual, else estimated, else scheduled gate arrival"),
  status: statusSchema,
  isLive: z.boolean().default(false),
  depDelayMin: nullableInteger,
  arrDelayMin: nullableInteger,
  isTrackedLeg: z.boolean().default(false),
});

const opsSchema = z.object({
  flightId: z.string(),
  inbound: allowNull(rotationLegSchema),
  inboundPredictedArr: nullableTime,
  isOvernightStay: z.boolean().default(false),
  plannedTurnMin: nullableInteger,
  predictedTurnMin: nullableInteger,
  minTurnMin: nullableInteger,
  predictedDep: nullableTime.describe("Gate departure after allowing for the inbound and the turn"),
  crewDutyUsedMin: nullableInteger,
  crewDutyLimitMin: nullableInteger,
  remainingBlockMin: nullableInteger,
  crewRule: nullableText.describe("Display name of the duty rule applied"),
  crewReplacementRisk: nullableBoolean,
  rotation: z.array(rotationLegSchema),
});

const aircraftSchema = z.object({
  registration: nullableText,
  typeCode: nullableText,
  typeName: nullableText,
  builtYear: nullableInteger,
  chargingLikelihood: z.enum(["likely", "possible", "unlikely", "unknown"]),
  binNote: nullableText,
});

const weatherImpactSchema = z.object({
  airportIata: iataSchema,
  basis: z.enum(["observation", "forecast"]).default("observation"),
  windKt: nullableInteger,
  gustKt: nullableInteger,
  crosswindKt: nullableInteger,
  visibilityM: nullableInteger,
  ceilingFt: nullableInteger,
  precip: allowNull(z.enum(["none", "light", "moderate", "heavy"])),
  hasThunderstorm: nullableBoolean,
  icingRisk: allowNull(z.enum(["none", "low", "moderate", "high"])),
  impact: z.enum(["none", "minor", "moderate", "severe"]),
  note: nullableText.describe("The conditions in plain words"),
  observedAt: isoTimeSchema.describe("When the observation was made or the forecast issued"),
});

const summarySchema = z.object({
  flightId: z.string(),
  happening: z.string(),
  expect: z.string(),
  todo: z.string(),
  isModelWritten: z.boolean().default(false),
  generatedAt: isoTimeSchema,
});

export const reportSchema = z.object({
  leg: legSchema,
  snapshot: snapshotSchema,
  prediction: predictionSchema.nullable().describe("Null once cancelled, diverted or arrived"),
  ops: opsSchema.nullable().describe("Null once cancelled"),
  aircraft: aircraftSchema.nullable(),
  weather: z.object({
    origin: weatherImpactSchema.nullable(),
    destination: weatherImpactSchema.nullable(),
  }),
  summary: summarySchema,
});
