import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, it } from "node:test";

import {
  LEG_ID,
  OTHER_DEVICE_KEY,
  OTHER_LEG_ID,
  PUSH_TOKEN,
  setUpTestService,
} from "../testing/testService.js";
import { waitUntil } from "../testing/waitUntil.js";

describe("deliverAlerts", () => {
  const createService = setUpTestService();
  let service;
  beforeEach(async () => {
    service = await createService();
    await service.putWatch();
  });

  async function runFailingDelivery(error = new Error("The relay is down.")) {
    const { respond } = service.push;
    service.push.respond = () => Promise.reject(error);
    await service.runDelivery();
    service.push.respond = respond;
  }

  /** Advances the clock, refreshes with `depGate`, and returns the bodies then sent. */
  async function deliverGateAfter(minutes, depGate) {
    service.clock.advanceMinutes(minutes);
    service.push.attempts = [];
    await service.refreshWithGate(depGate);
    await service.runDelivery();
    return service.push.attempts.map(({ alert }) => alert.body);
  }

  it("sends the recorded alert to the watch's token", async () => {
    await service.refreshWithGate("C4");
    const [{ id }] = await service.selectRows("pending_alerts");
    await service.runDelivery();
    const body = "XY 123 now leaves from gate C4 (was B12).";
    const sentAt = "2027-01-07T20:00:00.000Z";
    assert.deepEqual(service.push.attempts, [
      { pushToken: PUSH_TOKEN, alert: { id, legId: LEG_ID, type: "gateChange", body, sentAt } },
    ]);
  });

  it("does not resend a delivered alert", async () => {
    await deliverGateAfter(0, "C4");
    assert.deepEqual(await deliverGateAfter(30, "C4"), []);
  });

  it("retries with an identical alert", async () => {
    await service.refreshWithGate("C4");
    await runFailingDelivery();
    service.clock.advanceMinutes(1);
    await service.runDelivery();
    assert.equal(service.push.attempts.length, 2);
    assert.deepEqual(service.push.attempts[1], service.push.attempts[0]);
  });

  it("retries only the alerts that failed", async () => {
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY, pushToken: "failing-token" });
    service.push.respond = async (pushToken) => {
      if (pushToken === "failing-token") throw new Error("The relay refused the token.");
      return "delivered";
    };
    await deliverGateAfter(0, "C4");
    await deliverGateAfter(1, "C4");
    assert.deepEqual(
      service.push.attempts.map(({ pushToken }) => pushToken),
      ["failing-token"],
    );
  });

  it("measures the 10 minutes from a late delivery", async () => {
    await service.refreshWithGate("C4");
    await runFailingDelivery();
    await deliverGateAfter(8, "D1");
    assert.deepEqual(await deliverGateAfter(9, "D1"), []);
    assert.deepEqual(await deliverGateAfter(1, "D1"), ["XY 123 now leaves from gate D1 (was C4)."]);
  });

  it("measures the 10 minutes from an unacknowledged attempt", async () => {
    await service.refreshWithGate("C4");
    service.clock.advanceMinutes(8);
    await runFailingDelivery(Object.assign(new Error("Timed out."), { isUnacknowledged: true }));
    assert.deepEqual(await deliverGateAfter(3, "D1"), [
      "XY 123 now leaves from gate C4 (was B12).",
    ]);
  });

  it("replaces an undelivered alert with a newer one of its type", async () => {
    await service.refreshWithGate("C4");
    await runFailingDelivery();
    assert.deepEqual(await deliverGateAfter(20, "D1"), [
      "XY 123 now leaves from gate D1 (was C4).",
    ]);
  });

  it("drops an alert that is still undelivered after departure", async () => {
    await service.refreshWithGate("C4");
    assert.deepEqual(await deliverGateAfter(180, "C4"), []);
  });

  it("reaches every watch of a leg that has more than one batch", async () => {
    for (let index = 0; index < 110; index += 1) {
      await service.putWatch({ deviceKey: randomUUID() });
    }
    await service.refreshWithGate("C4");
    await runFailingDelivery();
    await runFailingDelivery();
    assert.equal(new Set(service.push.attempts.map(({ alert }) => alert.id)).size, 111);
  });

  for (const deletion of ["deleteWatch", "deleteDevice"]) {
    it(`does not send a queued alert after ${deletion}`, async () => {
      await service.refreshWithGate("C4");
      await service[deletion]();
      await service.runDelivery();
      assert.deepEqual(service.push.attempts, []);
    });
  }

  it("answers a DELETE only after the send in progress has finished", async () => {
    const blockedQueries = `pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    const events = [];
    let deletion;
    service.push.respond = async () => {
      deletion = service.deleteWatch().then(() => events.push("deleted"));
      await waitUntil(async () => (await service.selectRows(blockedQueries)).length > 0);
      events.push("sent");
      return "delivered";
    };
    await deliverGateAfter(0, "C4");
    await deletion;
    assert.deepEqual(events, ["sent", "deleted"]);
  });

  it("removes every watch of a token that is gone", async () => {
    await service.putWatch({ legId: OTHER_LEG_ID });
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY, pushToken: "valid-token" });
    service.push.respond = async (token) => (token === PUSH_TOKEN ? "token_gone" : "delivered");
    await deliverGateAfter(0, "C4");
    assert.deepEqual(
      (await service.selectRows("watches")).map((row) => row.push_token),
      ["valid-token"],
    );
  });
});
