import { z } from "zod";

import { allowMissingValue, ignoreInvalidValue, optionalTextSchema } from "../parseRows.js";
import { describeReason } from "./describeReason.js";
import { findClosureIntervals } from "./parseClosure.js";

// Airline airports whose FAA identifier differs from their IATA code.
// prettier-ignore
const IATA_CODE_BY_FAA_ID = {
  BBG: "BKG", CRQ: "CLD", GPI: "FCA", GSN: "SPN", HXD: "HHH",
  IWA: "AZA", JQF: "USA", NYL: "YUM", SAW: "MQT", UNV: "SCE",
};

const DURATION_PATTERN =
  /^(?=\d)(?:(?<hours>\d+) hours?)?(?: and | )?(?:(?<minutes>\d+) minutes?)?$/;

function parseDurationMin(text) {
  const { hours = 0, minutes = 0 } = DURATION_PATTERN.exec(text).groups;
  return Number(hours) * 60 + Number(minutes);
}

const timeSchema = allowMissingValue(z.iso.datetime({ offset: true }).transform(Date.parse));
const numberSchema = z
  .union([z.number(), z.string().min(1).transform(Number)])
  .pipe(z.number().min(0).transform(Math.round));
// Durations arrive as 36, "15" or "1 hour and 5 minutes".
const minutesSchema = ignoreInvalidValue(
  z.union([numberSchema, z.string().regex(DURATION_PATTERN).transform(parseDurationMin)]),
);

const programmeSchema = z
  .object({
    impactingCondition: optionalTextSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    programExpirationTime: ignoreInvalidValue(timeSchema),
    avgDelay: minutesSchema,
    maxDelay: minutesSchema,
    departureScope: ignoreInvalidValue(numberSchema.pipe(z.number().positive())),
    includedFacilities: ignoreInvalidValue(z.array(z.string()).min(1)),
  })
  .transform((programme) => ({
    reason: describeReason(programme.impactingCondition),
    startsAt: programme.startTime,
    endsAt: programme.endTime ?? programme.programExpirationTime,
    averageDelayMin: programme.avgDelay,
    maxDelayMin: programme.maxDelay,
    scopeRadiusNm: programme.departureScope,
    scopeFacilities: programme.includedFacilities,
  }));

const generalDelaySchema = z
  .object({
    reason: optionalTextSchema,
    updateTime: timeSchema,
    averageDelay: minutesSchema,
    arrivalDeparture: z
      .object({ min: minutesSchema, max: minutesSchema })
      .catch({ min: null, max: null }),
  })
  .transform(({ reason, updateTime, averageDelay, arrivalDeparture: { min, max } }) => ({
    reason: describeReason(reason),
    startsAt: updateTime,
    // The feed's average can be below its own minimum.
    averageDelayMin: min === null ? averageDelay : Math.max(min, averageDelay ?? min),
    maxDelayMin: max,
  }));

const deicingSchema = z
  .object({ eventTime: timeSchema, expTime: timeSchema })
  .transform(({ eventTime, expTime }) => ({ startsAt: eventTime, endsAt: expTime }));

const noticeSchema = z.object({
  simpleText: z.string().max(2000),
  startTime: timeSchema,
  endTime: timeSchema,
});

export const airportEventsRowSchema = z.object({
  airportId: z.string().regex(/^[A-Z\d]{3,4}$/),
  groundStop: allowMissingValue(programmeSchema),
  groundDelay: allowMissingValue(programmeSchema),
  departureDelay: allowMissingValue(generalDelaySchema),
  arrivalDelay: allowMissingValue(generalDelaySchema),
  deicing: allowMissingValue(deicingSchema),
  airportClosure: allowMissingValue(noticeSchema),
  // Usually irrelevant to airlines, so an invalid one must not invalidate the whole row.
  freeForm: ignoreInvalidValue(noticeSchema),
});

function createAdvisory(type, airportIata, fields) {
  return {
    type,
    airportIata,
    reason: null,
    startsAt: null,
    endsAt: null,
    averageDelayMin: null,
    maxDelayMin: null,
    scopeRadiusNm: null,
    scopeFacilities: null,
    ...fields,
  };
}

/** Converts a row parsed by `airportEventsRowSchema` to the Advisories that affect airlines. */
export function convertAirportEventsRow(row, now) {
  const airportIata = IATA_CODE_BY_FAA_ID[row.airportId] ?? row.airportId;
  const closureIntervals = [row.airportClosure, row.freeForm]
    .filter((notice) => notice !== null)
    .flatMap((notice) => findClosureIntervals(notice, now));
  const events = [
    ["ground_stop", row.groundStop],
    ["ground_delay", row.groundDelay],
    ["departure_delay", row.departureDelay],
    ["arrival_delay", row.arrivalDelay],
    ["deicing", row.deicing],
    ...closureIntervals.map((interval) => ["closure", interval]),
  ];
  return events
    .filter(([, fields]) => fields !== null)
    .map(([type, fields]) => createAdvisory(type, airportIata, fields));
}
