import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";

import { ApiError } from "@chocks/core/apiError";

import { OTHER_DEVICE_KEY, setUpTestService } from "../testing/testService.js";

describe("refreshLeg", () => {
  const createService = setUpTestService();
  let service;
  beforeEach(async () => {
    service = await createService({ env: { FRESH_SECONDS: "1800" } });
    await service.putWatch();
  });

  async function getRefreshDelayMin() {
    const jobs = await service.selectRows("graphile_worker.jobs");
    const job = jobs.find((row) => row.task_identifier === "refresh_leg");
    return Math.round((job.run_at - job.updated_at) / 60_000);
  }

  it("records no alert for an unchanged leg", async () => {
    await service.runRefresh();
    assert.deepEqual(await service.selectRows("pending_alerts"), []);
  });

  it("alerts every watch from one report", async () => {
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY });
    service.flightService.reportCount = 0;
    await service.refreshWithGate("C4");
    assert.equal(service.flightService.reportCount, 1);
    assert.equal((await service.selectRows("pending_alerts")).length, 2);
  });

  it("does not alert a watch that started after the change", async () => {
    service.flightService.overrides = { snapshot: { depGate: "C4" } };
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY });
    await service.runRefresh();
    assert.equal((await service.selectRows("pending_alerts")).length, 1);
  });

  it("gives a change one id when two workers handle the leg at once", async () => {
    const runBothTasks = () => service.refreshWithGate("C4").then(service.runDelivery);
    await Promise.all([runBothTasks(), runBothTasks()]);
    assert.equal(service.push.attempts.length, 1);
  });

  it("keeps the previous state if the alert cannot be recorded", async (context) => {
    const { pool } = service;
    await pool.query("ALTER TABLE pending_alerts ADD CONSTRAINT always_fails CHECK (false)");
    context.after(() => pool.query("ALTER TABLE pending_alerts DROP CONSTRAINT always_fails"));
    const watches = await service.selectRows("watches");
    await assert.rejects(service.refreshWithGate("C4"), /always_fails/);
    assert.deepEqual(await service.selectRows("watches"), watches);
  });

  it("schedules the next refresh for when the report is stale", async () => {
    await service.runRefresh();
    assert.equal(await getRefreshDelayMin(), 30);
  });

  it("schedules the next refresh for when a held change is due", async () => {
    await service.refreshWithGate("C4");
    service.clock.advanceMinutes(4);
    await service.refreshWithGate("D1");
    assert.equal(await getRefreshDelayMin(), 6);
  });

  it("refreshes a leg that is months away less than daily", async () => {
    const snapshot = { schedDep: "2027-06-07T16:40:00Z", schedArr: "2027-06-07T19:25:00Z" };
    service.flightService.overrides = { snapshot };
    await service.runRefresh();
    assert.ok((await getRefreshDelayMin()) > 24 * 60);
  });

  it("schedules a retry when the feed fails", async () => {
    service.flightService.getReport = () => Promise.reject(new ApiError("source_failed", "Down."));
    await service.runRefresh();
    assert.equal(await getRefreshDelayMin(), 3);
  });

  it("waits a full interval after a report that is already stale", async () => {
    service.flightService.overrides = { snapshot: { fetchedAt: "2027-01-07T19:00:00Z" } };
    await service.runRefresh();
    assert.equal(await getRefreshDelayMin(), 30);
  });

  it("extends a watch's expiry by the flight's delay", async () => {
    const [watch] = await service.selectRows("watches");
    service.flightService.overrides = { snapshot: { depDelayMin: 600 } };
    await service.runRefresh();
    const [delayedWatch] = await service.selectRows("watches");
    assert.equal(delayedWatch.expires_at - watch.expires_at, 600 * 60_000);
  });

  it("does not call the feed for a leg without watches", async () => {
    await service.deleteWatch();
    service.flightService.reportCount = 0;
    await service.runRefresh();
    assert.equal(service.flightService.reportCount, 0);
  });

  it("deletes the watches of a completed flight", async () => {
    service.clock.advanceMinutes(8 * 60);
    await service.runRefresh();
    assert.deepEqual(await service.selectRows("watches"), []);
  });
});
