import { after, before } from "node:test";

import { ApiError } from "@chocks/core/apiError";
import { parseLegId } from "@chocks/core/legId";
import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";

import { deliverAlerts } from "../alerts/deliverAlerts.js";
import { refreshLeg } from "../alerts/refreshLeg.js";
import { createWatchService } from "../alerts/watchService.js";
import { buildApp } from "../buildApp.js";
import { readServiceConfig } from "../config.js";
import { createLogger } from "../createLogger.js";
import { createTestDatabase } from "./testDatabase.js";

export const LEG_ID = "XY-123-2027-01-07-ORD";
export const OTHER_LEG_ID = "XY-456-2027-01-07-ORD";
export const DEVICE_KEY = "0b9f6f0e-5d0c-4a53-9d0e-6f1c2a7b8c9d";
export const OTHER_DEVICE_KEY = "7c1d2e3f-4a5b-4c6d-8e7f-9a0b1c2d3e4f";
export const PUSH_TOKEN = "push-token-1";

/** A flight service on which every XY leg exists. `overrides` changes its reports. */
function createFlightServiceStub(clock) {
  const stub = {
    overrides: {},
    reportCount: 0,
    findLegs: async (query) => [buildReport({ leg: query }).leg],
    deleteExpiredReports: async () => {},
    async getReport(legId) {
      stub.reportCount += 1;
      const leg = parseLegId(legId);
      if (leg.carrierCode !== "XY") throw new ApiError("flight_not_found", "No such leg.");
      const fetchedAt = new Date(clock.now()).toISOString();
      const snapshot = { fetchedAt, ...stub.overrides.snapshot };
      return buildReport({ ...stub.overrides, leg, snapshot });
    },
  };
  return stub;
}

/** A push channel that records each call in `attempts`. `respond` decides its outcome. */
function createPushStub() {
  const stub = {
    attempts: [],
    respond: async () => "delivered",
    send(pushToken, alert) {
      stub.attempts.push({ pushToken, alert });
      return stub.respond(pushToken);
    },
  };
  return stub;
}

function createManualClock() {
  let now = Date.parse("2027-01-07T20:00:00Z");
  return {
    now: () => now,
    advanceMinutes(minutes) {
      now += minutes * MS_PER_MINUTE;
    },
  };
}

async function createTestService({ databaseUrl, pool, env }) {
  await pool.query(`
    DELETE FROM watches;
    SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs));
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
  `);
  const logLines = [];
  const clock = createManualClock();
  const dependencies = {
    pool,
    clock,
    config: readServiceConfig({ DATABASE_URL: databaseUrl, ...env }),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    flightService: createFlightServiceStub(clock),
    push: createPushStub(),
    trackRecord: { modelVersion: "test", periods: [], horizons: [] },
  };
  const app = await buildApp({ ...dependencies, watchService: createWatchService(dependencies) });

  const runRefresh = () => refreshLeg({ legId: LEG_ID, retryDelayMs: 180_000 }, dependencies);
  return {
    ...dependencies,
    app,
    logLines,
    runRefresh,
    runDelivery: () => deliverAlerts({ legId: LEG_ID }, dependencies),
    selectRows: async (table) => (await pool.query(`SELECT * FROM ${table}`)).rows,
    putWatch: ({ legId = LEG_ID, deviceKey = DEVICE_KEY, pushToken = PUSH_TOKEN } = {}) =>
      app.inject({ method: "PUT", url: `/watch/${legId}`, body: { deviceKey, pushToken } }),
    deleteWatch: () =>
      app.inject({
        method: "DELETE",
        url: `/watch/${LEG_ID}`,
        headers: { "X-Device-Key": DEVICE_KEY },
      }),
    deleteDevice: () => app.inject({ method: "DELETE", url: `/device/${DEVICE_KEY}` }),
    refreshWithGate(depGate) {
      dependencies.flightService.overrides = { snapshot: { depGate } };
      return runRefresh();
    },
  };
}

/**
 * Creates a database for the calling test file. The returned `createService({ env, pool })` empties
 * it and builds the real API and tasks on a stub flight service, a stub push channel and a manual clock.
 */
export function setUpTestService() {
  let database;
  before(async () => {
    database = await createTestDatabase();
  });
  after(() => database.drop());
  return (options) => createTestService({ ...database, ...options });
}
