import { mock } from "node:test";

import { MS_PER_MINUTE } from "@chocks/core/time";
import pino from "pino";

import { readServiceConfig } from "../../config.js";
import { loadModel } from "../../forecast/loadModel.js";
import { createSourceError } from "../../sources/sourceError.js";
import { createSummaryService } from "../../summary/summaryService.js";
import { buildFlight, getRelativeTime } from "../../testing/buildFacts.js";
import { createFlightService } from "../flightService.js";
import { buildInbound, buildObservation, buildRouteFlight } from "./buildRecords.js";

export const LEG_ID = "UA-1542-2027-01-07-ORD";
export const LEG_QUERY = { carrierCode: "UA", flightNumber: "1542", serviceDate: "2027-01-07" };

const model = await loadModel();
const logger = pino({ level: "silent" });

function createMockSources(feed, clock) {
  async function findFlights(query) {
    return feed.flights.filter((flight) =>
      Object.entries(query).every(([name, value]) => flight[name] === value),
    );
  }
  const boardFlight = buildRouteFlight("ORD-LGA", -500, -380, { actDep: getRelativeTime(-500) });
  return {
    flights: {
      fetchFlightsByNumber: mock.fn(findFlights),
      fetchFlightsByRegistration: mock.fn(findFlights),
      fetchAircraft: mock.fn(async ({ registration }) => ({
        registration,
        typeCode: "B39M",
        model: null,
        builtYear: 2018,
      })),
      fetchAirportBoard: mock.fn(async () => ({ departures: [boardFlight], arrivals: [] })),
    },
    weather: {
      fetchObservation: mock.fn(async () => buildObservation({ observedAt: clock.now() })),
      fetchTerminalForecast: mock.fn(async () => null),
      fetchRunwayHeadings: mock.fn(async () => [90]),
    },
    advisories: { fetchAdvisories: mock.fn(async () => []) },
    positions: { fetchPosition: mock.fn(async () => feed.position) },
  };
}

/** Makes a mock source method reject until `method.mock.restore()`. */
export function simulateFailure(method, code = "source_failed") {
  method.mock.mockImplementation(() => Promise.reject(createSourceError(code)));
}

/** Makes a mock source method never settle. */
export function simulateHang(method) {
  method.mock.mockImplementation(() => new Promise(() => {}));
}

/**
 * Returns a flight service on mock sources and empty cache tables, two hours before the default
 * flight departs. Tests edit `feed`. `createService()` simulates another process or a restart.
 */
export async function createServiceFixture({ pool, databaseUrl }) {
  await pool.query("DELETE FROM source_records; DELETE FROM flight_reports");
  let now = getRelativeTime(-120);
  const clock = {
    now: () => now,
    setRelativeTime(offsetMin) {
      now = getRelativeTime(offsetMin);
    },
    advanceMinutes(minutes) {
      now += minutes * MS_PER_MINUTE;
    },
  };
  const feed = { flights: [buildInbound(), buildFlight()], position: null };
  const sources = createMockSources(feed, clock);

  function createService({ env, ...overrides } = {}) {
    const config = readServiceConfig({ DATABASE_URL: databaseUrl, ...env });
    const summaryService = createSummaryService({ summaryModel: null, clock, logger });
    const dependencies = { sources, clock, pool, config, logger, model, summaryService };
    return createFlightService({ ...dependencies, ...overrides });
  }

  return { service: createService(), createService, feed, sources, clock };
}
