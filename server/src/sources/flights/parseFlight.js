import { parseFlightCode } from "@chocks/core/flightCode";
import { hasDeparted } from "@chocks/core/status";
import { MS_PER_MINUTE } from "@chocks/core/time";
import { z } from "zod";

import { createFlight } from "../../flights/flightRecord.js";
import { ignoreInvalidValue, optionalTextSchema } from "../parseRows.js";
import { findOperatorCode } from "./findOperatorCode.js";
import { registrationSchema } from "./parseAircraft.js";
import {
  isLiveMovement,
  movementSchema,
  readArrivalTimes,
  readDepartureTimes,
  scheduledTimeSchema,
  utcTimeSchema,
} from "./parseMovement.js";

const LONG_TAXI_IN_MS = 30 * MS_PER_MINUTE;

// Any other status, including `Unknown` and `CanceledUncertain`, is an unknown phase.
const PHASE_BY_FEED_STATUS = new Map([
  ["Expected", "scheduled"],
  ["CheckIn", "scheduled"],
  ["Delayed", "delayed"],
  ["Boarding", "boarding"],
  ["GateClosed", "boarding"],
  ["Departed", "departed"],
  ["EnRoute", "airborne"],
  ["Approaching", "airborne"],
  ["Arrived", "arrived"],
  ["Canceled", "cancelled"],
  ["Diverted", "diverted"],
]);

export const flightRowSchema = z.object({
  number: z
    .string()
    .transform(parseFlightCode)
    .refine((flightCode) => flightCode !== null),
  status: z.string(),
  codeshareStatus: optionalTextSchema,
  isCargo: z.boolean().catch(false),
  callSign: optionalTextSchema,
  lastUpdatedUtc: ignoreInvalidValue(utcTimeSchema),
  departure: movementSchema.extend({ scheduledTime: scheduledTimeSchema }),
  arrival: movementSchema,
  aircraft: ignoreInvalidValue(
    z.object({ reg: ignoreInvalidValue(registrationSchema), model: optionalTextSchema }),
  ),
  airline: ignoreInvalidValue(z.object({ name: optionalTextSchema })),
});

function readTimes({ departure, arrival }, feedPhase, now) {
  const schedule = { schedDep: departure.scheduledTime.utc, schedArr: arrival.scheduledTime?.utc };
  if (feedPhase === "cancelled") return schedule;
  const departureTimes = readDepartureTimes(departure, {
    hasHappened: hasDeparted(feedPhase),
    now,
  });
  // After a diversion, the arrival times may describe either airport.
  if (feedPhase === "diverted") return { ...schedule, ...departureTimes };
  const arrivalTimes = readArrivalTimes(arrival, { hasHappened: feedPhase === "arrived", now });
  return { ...schedule, ...departureTimes, ...arrivalTimes };
}

// The feed's statuses do not separate the gate from the runway; its times do.
function refinePhase(feedPhase, times, now) {
  if (feedPhase === "delayed" && times.estDep > times.schedDep) return "scheduled";
  if (feedPhase === "departed" && times.actTakeoff !== null) return "airborne";
  if (feedPhase === "arrived" && times.actArr === null) {
    const hasJustLanded = times.actLanding !== null && now - times.actLanding < LONG_TAXI_IN_MS;
    if (hasJustLanded || times.estArr > now) return "landed";
  }
  return feedPhase;
}

// "Has not left" needs live coverage of the origin, and "has not landed" of the destination.
function readLiveUpdateTime(row, phase) {
  if (phase === null) return null;
  const pendingMovement = hasDeparted(phase) ? row.arrival : row.departure;
  return isLiveMovement(pendingMovement) ? row.lastUpdatedUtc : null;
}

/** Converts a row parsed by `flightRowSchema` to a Flight. */
export function convertFlightRow(row, now) {
  const { departure, arrival } = row;
  const feedPhase = PHASE_BY_FEED_STATUS.get(row.status) ?? null;
  const times = readTimes(row, feedPhase, now);
  const phase = refinePhase(feedPhase, times, now);
  return createFlight({
    carrierCode: row.number.carrierCode,
    flightNumber: row.number.flightNumber,
    ...times,
    // While the phase is still "delayed", `revisedTime` only repeats the schedule.
    estDep: phase === "delayed" ? null : times.estDep,
    serviceDate: departure.scheduledTime.local.slice(0, 10),
    airlineName: row.airline?.name,
    operatorCode: findOperatorCode(row.callSign),
    origin: departure.airport,
    destination: arrival.airport,
    phase,
    depGate: departure.gate,
    arrGate: arrival.gate,
    depTerminal: departure.terminal,
    arrTerminal: arrival.terminal,
    registration: row.aircraft?.reg,
    aircraftModel: row.aircraft?.model,
    liveUpdatedAt: readLiveUpdateTime(row, phase),
  });
}
