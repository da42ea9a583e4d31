import { OBSERVATION_MAX_AGE_MS } from "@chocks/server/weather/selectConditions";
import { bisector, group, sort } from "d3-array";

import { viewFlight } from "./viewFlight.js";

const departureBisector = bisector((flight) => flight.schedDep);
const arrivalBisector = bisector((flight) => flight.schedArr);
const observationBisector = bisector((observation) => observation.observedAt);

function sliceInterval(records = [], { left }, { startsAt, endsAt }) {
  return records.slice(left(records, startsAt), left(records, endsAt));
}

/** Returns a history of the flights scheduled to leave in `interval`, and of its weather. */
export function sliceHistory({ flights, observations, aircraft }, interval) {
  return {
    flights: sliceInterval(flights, departureBisector, interval),
    observations: sliceInterval(observations, observationBisector, interval),
    aircraft,
  };
}

function viewFlights(flights, now) {
  return flights.map((flight) => viewFlight(flight, now));
}

/**
 * Returns the queries of the live sources over `history`. Each reveals nothing later than `now`.
 */
export function indexHistory({ flights, observations, aircraft }) {
  const flightsByDate = group(flights, (flight) => flight.serviceDate);
  // BTS records the aircraft that flew in the end, so cancelled legs are in no rotation.
  const rotationsByDate = group(
    flights.filter((flight) => flight.phase !== "cancelled"),
    (flight) => flight.serviceDate,
    (flight) => flight.registration,
  );
  const departuresByIata = group(flights, (flight) => flight.origin.iata);
  const arrivalsByIata = group(
    sort(flights, (flight) => flight.schedArr),
    (flight) => flight.destination.iata,
  );
  const observationsByStation = group(observations, (observation) => observation.station);
  const aircraftByRegistration = new Map(aircraft.map((record) => [record.registration, record]));

  return {
    findFlightsByNumber({ carrierCode, flightNumber, serviceDate }, now) {
      const matches = (flightsByDate.get(serviceDate) ?? []).filter(
        (flight) => flight.carrierCode === carrierCode && flight.flightNumber === flightNumber,
      );
      return viewFlights(matches, now);
    },

    findFlightsByRegistration({ registration, serviceDate }, now) {
      const legs = rotationsByDate.get(serviceDate)?.get(registration) ?? [];
      return viewFlights(legs, now).filter((leg) => leg.registration !== null);
    },

    findAircraft({ registration }) {
      return aircraftByRegistration.get(registration) ?? null;
    },

    getBoard({ airport, ...interval }, now) {
      const { iata } = airport;
      const departures = sliceInterval(departuresByIata.get(iata), departureBisector, interval);
      const arrivals = sliceInterval(arrivalsByIata.get(iata), arrivalBisector, interval);
      return { departures: viewFlights(departures, now), arrivals: viewFlights(arrivals, now) };
    },

    findObservation({ airport }, now) {
      // Stations have their ICAO code, less the leading K in the contiguous states.
      const station = airport.icao?.replace(/^K/, "");
      const series = observationsByStation.get(station) ?? observationsByStation.get(airport.iata);
      const latest = series?.[observationBisector.right(series, now) - 1];
      return latest && now - latest.observedAt <= OBSERVATION_MAX_AGE_MS ? latest : null;
    },
  };
}
