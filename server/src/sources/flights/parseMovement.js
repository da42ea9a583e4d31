// A movement is one end of a flight: its departure or its arrival.
import { isLate } from "@chocks/core/status";
import { getMinutesBetween, MS_PER_MINUTE } from "@chocks/core/time";
import { z } from "zod";

import { allowMissingValue, optionalTextSchema } from "../parseRows.js";
import { airportSchema } from "./parseAirport.js";

const LONG_TAXI_OUT_MS = 30 * MS_PER_MINUTE;

// The feed sends "2026-07-11 22:40Z": a space in place of "T", and no seconds.
const dateTimeTextSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}[ T]\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})?$/);

/** Parses a UTC field to epoch ms. A value without an offset is UTC, not the server's zone. */
export const utcTimeSchema = dateTimeTextSchema
  .transform((text) => Date.parse(/Z$|[+-]\d{2}:\d{2}$/.test(text) ? text : `${text}Z`))
  .pipe(z.number());

export const scheduledTimeSchema = z.object({
  utc: utcTimeSchema,
  local: dateTimeTextSchema.refine((text) => !Number.isNaN(Date.parse(text))),
});

const optionalTimeSchema = allowMissingValue(z.object({ utc: utcTimeSchema }));

export const movementSchema = z.object({
  airport: airportSchema,
  scheduledTime: optionalTimeSchema,
  revisedTime: optionalTimeSchema,
  runwayTime: optionalTimeSchema,
  terminal: optionalTextSchema,
  gate: optionalTextSchema,
  quality: z.array(z.string()),
});

export function isLiveMovement({ quality }) {
  return quality.includes("Live");
}

// `predictedTime` is the provider's own statistical guess, so it is never read.
function readLiveTimes(movement) {
  if (!isLiveMovement(movement)) return { gateTime: null, runwayTime: null };
  const revisedTime = movement.revisedTime?.utc ?? null;
  const runwayTime = movement.runwayTime?.utc ?? null;
  // The feed copies the runway time into `revisedTime` when it has no gate time.
  return { gateTime: revisedTime === runwayTime ? null : revisedTime, runwayTime };
}

/**
 * Returns `{ estimate, actual, actualRunwayTime }` for one end. The feed uses one field for the
 * estimate and the actual, so `hasHappened` (from the status) and `now` decide which it is.
 */
function classifyTimes(movement, { gateTime, runwayTime, earliestGateTime }, { hasHappened, now }) {
  const getActualTime = (time) => (hasHappened && time !== null && time <= now ? time : null);
  const scheduledTime = movement.scheduledTime?.utc ?? null;
  // A runway time alone yields a gate estimate only when even the earliest gate time is late.
  const isLateAtBest = isLate(getMinutesBetween(scheduledTime, earliestGateTime));
  const estimate = gateTime ?? (isLateAtBest ? earliestGateTime : null);
  const actual = getActualTime(gateTime);
  return {
    estimate: actual === null ? estimate : null,
    actual,
    actualRunwayTime: getActualTime(runwayTime),
  };
}

export function readDepartureTimes(movement, progress) {
  const { gateTime, runwayTime } = readLiveTimes(movement);
  const isTakeoffBeforeGate = gateTime !== null && runwayTime < gateTime;
  const times = {
    gateTime,
    runwayTime: isTakeoffBeforeGate ? null : runwayTime,
    earliestGateTime: runwayTime === null ? null : runwayTime - LONG_TAXI_OUT_MS,
  };
  const { estimate, actual, actualRunwayTime } = classifyTimes(movement, times, progress);
  return { estDep: estimate, actDep: actual, actTakeoff: actualRunwayTime };
}

export function readArrivalTimes(movement, progress) {
  const { gateTime, runwayTime } = readLiveTimes(movement);
  // A gate time before the landing is an estimate that the feed has not revised yet.
  const isGateBeforeLanding = runwayTime !== null && gateTime < runwayTime;
  const times = {
    gateTime: isGateBeforeLanding ? null : gateTime,
    runwayTime,
    earliestGateTime: runwayTime,
  };
  const { estimate, actual, actualRunwayTime } = classifyTimes(movement, times, progress);
  return { estArr: estimate, actArr: actual, actLanding: actualRunwayTime };
}
