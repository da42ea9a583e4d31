import { MS_PER_MINUTE } from "@chocks/core/time";

import { createFlight } from "../flights/flightRecord.js";
import { findAirport } from "../reference/airports.js";

const SCHEDULED_DEPARTURE = Date.parse("2027-01-07T16:40:00-06:00");

/** Returns the epoch ms that is `offsetMin` after the default flight's scheduled departure. */
export function getRelativeTime(offsetMin) {
  return SCHEDULED_DEPARTURE + offsetMin * MS_PER_MINUTE;
}

/** Returns a Flight from ORD to DEN. `originIata` and `destIata` select other airports. */
export function buildFlight({ originIata = "ORD", destIata = "DEN", ...overrides } = {}) {
  return createFlight({
    carrierCode: "UA",
    flightNumber: "1542",
    serviceDate: "2027-01-07",
    origin: findAirport(originIata),
    destination: findAirport(destIata),
    phase: "scheduled",
    schedDep: getRelativeTime(0),
    schedArr: getRelativeTime(165),
    registration: "N37502",
    ...overrides,
  });
}

/** Returns the facts two hours before departure, with every optional input unknown. */
export function buildFacts({ origin, destination, ...overrides } = {}) {
  const unknownAirportFacts = {
    weather: null,
    observation: null,
    runwayHeadings: null,
    congestion: null,
    advisories: null,
  };
  return {
    now: getRelativeTime(-120),
    flight: buildFlight(),
    aircraft: null,
    rotation: null,
    previousLegs: [],
    origin: { ...unknownAirportFacts, ...origin },
    destination: { ...unknownAirportFacts, ...destination },
    ...overrides,
  };
}
