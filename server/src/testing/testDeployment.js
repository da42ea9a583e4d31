import { formatFlightCode } from "@chocks/core/flightCode";

import { getLegId } from "../flights/flightRecord.js";
import { buildSampleRecords, createSampleSources } from "../sources/testing/sampleSources.js";
import { startFeedServer } from "./feedServer.js";
import { startServerProcess } from "./serverProcess.js";
import { createTestDatabase } from "./testDatabase.js";

const CARRIER_CODES = ["UA", "AA"];
const UNLIMITED_ENV = {
  FLIGHT_FEED_CALLS_PER_SECOND: "1000000",
  FLIGHT_FEED_UNITS_PER_DAY: "1000000000",
  REQUESTS_PER_MINUTE: "1000000000",
};

/** Returns a copy of the sample flight with its own number, aircraft and inbound. */
function buildLeg(records, index) {
  const carrierCode = CARRIER_CODES[index % CARRIER_CODES.length];
  const flightNumber = String(Math.floor(index / CARRIER_CODES.length) + 1000);
  const registration = `N${10_000 + index}`;
  const flight = { ...records.flight, carrierCode, flightNumber, registration };
  const inbound = {
    ...records.inbound,
    carrierCode,
    registration,
    phase: "airborne",
    actDep: records.inbound.schedDep,
    liveUpdatedAt: flight.liveUpdatedAt,
  };
  return { legId: getLegId(flight), flight, inbound };
}

function createLegSources(records, legs) {
  const legsByCode = new Map(legs.map((leg) => [formatFlightCode(leg.flight), leg]));
  const legsByRegistration = new Map(legs.map((leg) => [leg.flight.registration, leg]));
  const sources = createSampleSources(records);
  const flights = {
    ...sources.flights,
    async fetchFlightsByNumber(query) {
      const leg = legsByCode.get(formatFlightCode(query));
      if (!leg) return [];
      await leg.beforeFetch?.();
      return [leg.flight];
    },
    async fetchFlightsByRegistration({ registration, serviceDate }) {
      const { inbound, flight } = legsByRegistration.get(registration);
      return [inbound, flight].filter((entry) => entry.serviceDate === serviceDate);
    },
  };
  // The position feed's rate limit is not a setting, so it cannot be lifted.
  return { ...sources, flights, positions: null };
}

/**
 * Starts a database and loopback feeds that serve `legCount` legs, for production server processes.
 * Editing `legs[index].flight` changes what the feed serves. The feed awaits a leg's optional
 * `beforeFetch()` on each status request.
 */
export async function startTestDeployment({ legCount }) {
  const records = buildSampleRecords(Date.now());
  const legs = Array.from({ length: legCount }, (_, index) => buildLeg(records, index));
  const feedServer = await startFeedServer({
    sources: createLegSources(records, legs),
    clock: Date,
  });
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const sharedEnv = { DATABASE_URL: databaseUrl, ...feedServer.env, ...UNLIMITED_ENV };
  const servers = [];

  async function startProcess(env) {
    const server = await startServerProcess({ ...sharedEnv, ...env });
    servers.push(server);
    return server;
  }

  async function close() {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await feedServer.close();
    await drop();
  }

  return { legs, pool, startProcess, close };
}

/** Watches `legId` from a new device whose push token is its device key. */
export async function addWatch(server, legId) {
  const deviceKey = crypto.randomUUID();
  const response = await fetch(`${server.url}/watch/${legId}`, {
    method: "PUT",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ deviceKey, pushToken: deviceKey }),
  });
  if (!response.ok) throw new Error(`PUT /watch/${legId} failed: ${await response.text()}`);
  return deviceKey;
}
