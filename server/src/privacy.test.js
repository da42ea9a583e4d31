import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";

import { DEVICE_KEY, LEG_ID, PUSH_TOKEN, setUpTestService } from "./testing/testService.js";

const PROXY_ADDRESS = "127.0.0.77";
const CLIENT_ADDRESS = "127.0.0.88";

const createService = setUpTestService();
let service;
beforeEach(async () => {
  service = await createService({
    env: { TRUSTED_PROXY: PROXY_ADDRESS, REQUESTS_PER_MINUTE: "1" },
  });
  service.logger.level = "trace";
});

const WATCH_REQUEST = {
  method: "PUT",
  url: `/watch/${LEG_ID}`,
  body: JSON.stringify({ deviceKey: DEVICE_KEY, pushToken: PUSH_TOKEN }),
};

function sendThroughProxy(request) {
  const headers = {
    "content-type": "application/json",
    "x-device-key": DEVICE_KEY,
    "x-forwarded-for": CLIENT_ADDRESS,
  };
  return service.app.inject({ ...request, headers, remoteAddress: PROXY_ADDRESS });
}

describe("the database", () => {
  async function findTablesContaining(text) {
    const { rows } = await service.pool.query(
      `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
       WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
    );
    const tableNames = [];
    for (const { name } of rows) {
      if (JSON.stringify(await service.selectRows(name)).includes(text)) tableNames.push(name);
    }
    return tableNames;
  }

  beforeEach(async () => {
    await sendThroughProxy(WATCH_REQUEST);
    await service.refreshWithGate("C4");
  });

  it("stores no more for a watch than its leg, device key, token and alert state", async () => {
    const [{ id, expires_at, ...columns }] = await service.selectRows("watches");
    assert.deepEqual(Object.keys(columns), ["device_key", "leg_id", "push_token", "alert_state"]);
  });

  it("holds no client address", async () => {
    assert.deepEqual(await findTablesContaining(CLIENT_ADDRESS), []);
  });

  for (const [name, value] of Object.entries({ "device key": DEVICE_KEY, token: PUSH_TOKEN })) {
    it(`holds the ${name} only in watches`, async () => {
      assert.deepEqual(await findTablesContaining(value), ["public.watches"]);
    });

    it(`holds no ${name} once the device is deleted`, async () => {
      await service.deleteDevice();
      assert.deepEqual(await findTablesContaining(value), []);
    });
  }
});

describe("the log", () => {
  function assertLogIsAnonymous() {
    const log = service.logLines.join("");
    for (const value of [DEVICE_KEY, PUSH_TOKEN, CLIENT_ADDRESS, PROXY_ADDRESS]) {
      assert.ok(!log.includes(value), `Expected no "${value}" in:\n${log}`);
    }
  }

  for (const [name, request, statusCode] of [
    ["a watch", WATCH_REQUEST, 204],
    ["an unwatch", { method: "DELETE", url: `/watch/${LEG_ID}` }, 204],
    ["a device deletion", { method: "DELETE", url: `/device/${DEVICE_KEY}` }, 204],
    ["an unknown route", { method: "GET", url: `/device/${DEVICE_KEY}` }, 404],
    ["an invalid key", { method: "DELETE", url: `/device/${DEVICE_KEY}0` }, 400],
    ["a malformed URL", { method: "DELETE", url: `/device/${DEVICE_KEY}%E0%A4%A` }, 400],
    ["malformed JSON", { ...WATCH_REQUEST, body: WATCH_REQUEST.body.slice(1) }, 400],
  ]) {
    it(`stays anonymous after ${name}`, async () => {
      assert.equal((await sendThroughProxy(request)).statusCode, statusCode);
      assertLogIsAnonymous();
    });
  }

  it("stays anonymous after a rate-limited request", async () => {
    await sendThroughProxy(WATCH_REQUEST);
    assert.equal((await sendThroughProxy(WATCH_REQUEST)).statusCode, 429);
    assertLogIsAnonymous();
  });

  it("records a database error without the failing row", async (context) => {
    await service.pool.query("ALTER TABLE watches ADD CONSTRAINT always_fails CHECK (false)");
    context.after(() => service.pool.query("ALTER TABLE watches DROP CONSTRAINT always_fails"));
    await sendThroughProxy(WATCH_REQUEST);
    assert.match(service.logLines.join(""), /always_fails/);
    assertLogIsAnonymous();
  });

  it("records a failed device deletion by its route pattern", async (context) => {
    context.mock.method(service.pool, "query", () => Promise.reject(new Error("query failed")));
    await service.deleteDevice();
    assert.match(service.logLines.join(""), /\/device\/:deviceKey/);
    assertLogIsAnonymous();
  });

  it("records a push failure without its message", async () => {
    service.push.respond = (pushToken) => Promise.reject(new Error(`Cannot reach ${pushToken}`));
    await service.putWatch();
    await service.refreshWithGate("C4");
    await service.runDelivery();
    assert.match(service.logLines.join(""), /Sending alerts failed/);
    assertLogIsAnonymous();
  });
});
