import { formatFlightCode } from "@chocks/core/flightCode";

import { formatLocalTime } from "../reference/localTime.js";
import { describeStatus, isPostedDepartureObsolete } from "./describeStatus.js";
import { getLegId } from "./flightRecord.js";

export function buildLeg(flight) {
  const { origin, destination } = flight;
  return {
    legId: getLegId(flight),
    carrierCode: flight.carrierCode,
    flightNumber: flight.flightNumber,
    serviceDate: flight.serviceDate,
    originIata: origin.iata,
    destIata: destination.iata,
    schedDep: formatLocalTime(flight.schedDep, origin.timeZone),
    schedArr: formatLocalTime(flight.schedArr, destination.timeZone),
    airlineName: flight.airlineName,
    originCity: origin.city,
    destCity: destination.city,
    originTimeZone: origin.timeZone,
    destTimeZone: destination.timeZone,
    originCountry: origin.countryCode,
    destCountry: destination.countryCode,
  };
}

export function buildSnapshot({ flight, fetchedAt, inbound = null }) {
  const { origin, destination, diversionAirport } = flight;
  const arrivalTimeZone = (diversionAirport ?? destination).timeZone;
  const areEstimatesObsolete = isPostedDepartureObsolete(flight);
  return {
    flightId: getLegId(flight),
    ...describeStatus(flight, fetchedAt),
    schedDep: formatLocalTime(flight.schedDep, origin.timeZone),
    estDep: areEstimatesObsolete ? null : formatLocalTime(flight.estDep, origin.timeZone),
    actDep: formatLocalTime(flight.actDep, origin.timeZone),
    schedArr: formatLocalTime(flight.schedArr, destination.timeZone),
    estArr: areEstimatesObsolete ? null : formatLocalTime(flight.estArr, arrivalTimeZone),
    actArr: formatLocalTime(flight.actArr, arrivalTimeZone),
    depGate: flight.depGate,
    arrGate: flight.arrGate,
    depTerminal: flight.depTerminal,
    arrTerminal: flight.arrTerminal,
    inboundFlightCode: inbound === null ? null : formatFlightCode(inbound),
    registration: flight.registration,
    diversionIata: diversionAirport?.iata ?? null,
    diversionCity: diversionAirport?.city ?? null,
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
}
