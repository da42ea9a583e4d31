import { formatLegId } from "@chocks/core/legId";
import { MS_PER_MINUTE } from "@chocks/core/time";

const LIVE_REPORT_MAX_AGE_MS = 20 * MS_PER_MINUTE;

/** Returns a Flight (see docs/architecture.md) with null for every field absent from `fields`. */
export function createFlight(fields) {
  return {
    carrierCode: fields.carrierCode,
    flightNumber: fields.flightNumber,
    serviceDate: fields.serviceDate,
    airlineName: fields.airlineName ?? null,
    operatorCode: fields.operatorCode ?? null,
    origin: fields.origin,
    destination: fields.destination,
    diversionAirport: fields.diversionAirport ?? null,
    phase: fields.phase ?? null,
    schedDep: fields.schedDep,
    estDep: fields.estDep ?? null,
    actDep: fields.actDep ?? null,
    actTakeoff: fields.actTakeoff ?? null,
    actLanding: fields.actLanding ?? null,
    schedArr: fields.schedArr ?? null,
    estArr: fields.estArr ?? null,
    actArr: fields.actArr ?? null,
    depGate: fields.depGate ?? null,
    arrGate: fields.arrGate ?? null,
    depTerminal: fields.depTerminal ?? null,
    arrTerminal: fields.arrTerminal ?? null,
    registration: fields.registration ?? null,
    aircraftModel: fields.aircraftModel ?? null,
    liveUpdatedAt: fields.liveUpdatedAt ?? null,
  };
}

export function getLegId({ carrierCode, flightNumber, serviceDate, origin }) {
  return formatLegId({ carrierCode, flightNumber, serviceDate, originIata: origin.iata });
}

/** Returns the operating airline, or the airline on the ticket if that is unknown. */
export function getOperatorCode({ operatorCode, carrierCode }) {
  return operatorCode ?? carrierCode;
}

/** Returns whether the source knows more about a flight than its timetable entry. */
export function hasLiveData({ phase, liveUpdatedAt }) {
  return phase === "scheduled" ? liveUpdatedAt !== null : phase !== null;
}

/** The live feed lags, so the absence of a departure or landing is a fact only while this holds. */
export function hasFreshLiveReport(flight, now) {
  if (flight.phase === null || flight.liveUpdatedAt === null) return false;
  return now - flight.liveUpdatedAt <= LIVE_REPORT_MAX_AGE_MS;
}
