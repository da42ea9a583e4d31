import { MS_PER_MINUTE } from "@chocks/core/time";

import { getLocalDate } from "../../reference/localTime.js";
import { buildFlight } from "../../testing/buildFacts.js";

const SNOW_CONDITIONS = {
  windDirectionDeg: 270,
  windKt: 18,
  gustKt: 29,
  visibilityM: 1609,
  ceilingFt: 800,
  temperatureC: null,
  dewPointC: null,
  weatherCodes: ["-SN", "BR"],
};

function buildDatedFlight(overrides) {
  const flight = buildFlight({ operatorCode: "UA", ...overrides });
  return { ...flight, serviceDate: getLocalDate(flight.schedDep, flight.origin.timeZone) };
}

/** Returns one record of each kind. UA 1542 leaves 90 minutes after `now`; its inbound is late. */
export function buildSampleRecords(now) {
  const getTime = (offsetMin) => (Math.floor(now / MS_PER_MINUTE) + offsetMin) * MS_PER_MINUTE;
  const validity = { startsAt: getTime(-60), endsAt: getTime(600) };
  return {
    flight: buildDatedFlight({
      schedDep: getTime(90),
      estDep: getTime(130),
      schedArr: getTime(255),
      depGate: "B12",
      liveUpdatedAt: getTime(0),
    }),
    // Its last live report is an hour old, so only the position shows that it has left.
    inbound: buildDatedFlight({
      flightNumber: "880",
      originIata: "LGA",
      destIata: "ORD",
      schedDep: getTime(-120),
      schedArr: getTime(30),
      liveUpdatedAt: getTime(-60),
    }),
    aircraft: { registration: "N37502", typeCode: "B39M", model: "737 MAX 9", builtYear: 2018 },
    observation: { ...SNOW_CONDITIONS, temperatureC: -3, observedAt: getTime(-10) },
    terminalForecast: {
      issuedAt: getTime(-90),
      periods: [{ ...SNOW_CONDITIONS, ...validity, isTemporary: false, probabilityPercent: null }],
    },
    runwayHeadings: [42, 90],
    advisory: {
      type: "ground_delay",
      airportIata: "DEN",
      reason: "snow",
      ...validity,
      averageDelayMin: 55,
      maxDelayMin: 120,
      scopeRadiusNm: 1200,
      scopeFacilities: null,
    },
    position: {
      isOnGround: false,
      latitude: 41.3,
      longitude: -78.5,
      altitudeFt: 34000,
      groundSpeedKt: 420,
      trackDeg: 278,
      seenAt: now - 2000,
    },
  };
}

/** Returns a `sources` object that serves the result of `buildSampleRecords`. */
export function createSampleSources(records) {
  const flights = [records.inbound, records.flight];
  async function findFlights(query) {
    const criteria = Object.entries(query);
    return flights.filter((flight) => criteria.every(([name, value]) => flight[name] === value));
  }
  return {
    flights: {
      fetchFlightsByNumber: findFlights,
      fetchFlightsByRegistration: findFlights,
      fetchAircraft: async () => records.aircraft,
      fetchAirportBoard: async ({ airport }) => ({
        departures: flights.filter(({ origin }) => origin.iata === airport.iata),
        arrivals: flights.filter(({ destination }) => destination.iata === airport.iata),
      }),
    },
    weather: {
      fetchObservation: async () => records.observation,
      fetchTerminalForecast: async () => records.terminalForecast,
      fetchRunwayHeadings: async () => records.runwayHeadings,
    },
    advisories: { fetchAdvisories: async () => [records.advisory] },
    positions: { fetchPosition: async () => records.position },
  };
}
