import assert from "node:assert/strict";
import { afterEach, describe, it } from "node:test";

import { createPool } from "../database/createPool.js";
import { startDatabaseProxy } from "../testing/databaseProxy.js";
import { LEG_ID, setUpTestService } from "../testing/testService.js";
import { waitUntil } from "../testing/waitUntil.js";
import { startBackgroundJobs } from "./startBackgroundJobs.js";

const env = { FRESH_SECONDS: "1", JOB_TIMEOUT_SECONDS: "2" };
const createService = setUpTestService();
const cleanups = [];

afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

function startJobs(dependencies) {
  const jobs = startBackgroundJobs(dependencies);
  cleanups.push(jobs.stop);
  return jobs;
}

/** Returns a service with one watch whose crew risk has since turned true. */
async function createChangedService(options) {
  const service = await createService({ env, ...options });
  await service.putWatch();
  service.flightService.overrides = { ops: { crewReplacementRisk: true } };
  return service;
}

async function waitForAttempts({ push }, attemptCount) {
  await waitUntil(() => push.attempts.length >= attemptCount);
  return push.attempts.map(({ alert }) => alert.type);
}

describe("with a push channel", () => {
  it("keeps refreshing a leg until it changes", async () => {
    const service = await createService({ env });
    startJobs(service);
    await service.putWatch();
    await waitUntil(() => service.flightService.reportCount >= 2);
    service.flightService.overrides = { snapshot: { depGate: "C4" } };
    assert.deepEqual(await waitForAttempts(service, 1), ["gateChange"]);
  });

  it("retries a failed delivery", async () => {
    const service = await createChangedService();
    service.push.respond = () => Promise.reject(new Error("The relay is down."));
    startJobs(service);
    assert.deepEqual(await waitForAttempts(service, 2), ["crewRisk", "crewRisk"]);
  });

  it("restores a missing refresh job", async () => {
    const service = await createChangedService();
    await service.pool.query("SELECT graphile_worker.remove_job($1)", [`refresh_leg:${LEG_ID}`]);
    startJobs(service);
    assert.deepEqual(await waitForAttempts(service, 1), ["crewRisk"]);
  });

  it("finishes the delivery in progress before it stops", async () => {
    const service = await createChangedService();
    const jobs = startJobs(service);
    let resolveDelivery;
    service.push.respond = () => new Promise((resolve) => (resolveDelivery = resolve));
    await waitForAttempts(service, 1);
    setTimeout(resolveDelivery, 100, "delivered");
    await jobs.stop();
    assert.deepEqual(await service.selectRows("pending_alerts"), []);
  });
});

describe("without a push channel", () => {
  it("logs that watches are not followed", async () => {
    const service = await createService();
    startJobs({ ...service, push: null });
    assert.match(service.logLines.join(""), /PUSH_RELAY_URL is not set/);
  });

  it("keeps a current watch", async () => {
    const service = await createChangedService();
    await startJobs({ ...service, push: null }).stop();
    assert.equal((await service.selectRows("watches")).length, 1);
  });

  for (const table of ["watches", "pending_alerts", "graphile_worker.jobs"]) {
    it(`empties ${table} after the flight`, async () => {
      const service = await createChangedService();
      await service.runRefresh();
      service.clock.advanceMinutes(32 * 60);
      await startJobs({ ...service, push: null }).stop();
      assert.deepEqual(await service.selectRows(table), []);
    });
  }
});

describe("when PostgreSQL restarts", () => {
  async function createProxiedService() {
    const { config, logger } = await createService();
    const proxy = await startDatabaseProxy(config.databaseUrl);
    const pool = createPool({ databaseUrl: proxy.databaseUrl, logger });
    cleanups.push(proxy.stop, () => pool.end());
    return { proxy, service: await createChangedService({ pool }) };
  }

  it("reports the outage and the recovery in /health", async () => {
    const { proxy, service } = await createProxiedService();
    await proxy.stop();
    const outageResponse = await service.app.inject("/health");
    await proxy.start();
    const recoveryResponse = await service.app.inject("/health");
    assert.deepEqual([outageResponse.statusCode, recoveryResponse.statusCode], [503, 200]);
  });

  it("resumes a job that the outage interrupted", async (context) => {
    const { proxy, service } = await createProxiedService();
    const { getReport } = service.flightService;
    const getReportDuringOutage = (legId) => proxy.stop().then(() => getReport(legId));
    context.mock.method(service.flightService, "getReport", getReportDuringOutage, { times: 1 });
    startJobs(service);
    await waitUntil(() => service.logLines.join("").includes("Background loop run_jobs failed"));
    await proxy.start();
    assert.deepEqual(await waitForAttempts(service, 1), ["crewRisk"]);
  });
});
