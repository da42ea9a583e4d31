import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";

import {
  DEVICE_KEY,
  LEG_ID,
  OTHER_DEVICE_KEY,
  OTHER_LEG_ID,
  setUpTestService,
} from "../testing/testService.js";

const createService = setUpTestService();
let service;
beforeEach(async () => {
  service = await createService();
});

async function selectWatchColumn(columnName) {
  return (await service.selectRows("watches")).map((row) => row[columnName]);
}

function putWatches(watchCount) {
  const requests = Array.from({ length: watchCount }, (_, index) =>
    service.putWatch({ legId: `XY-${index + 1}-2027-01-07-ORD` }),
  );
  return Promise.all(requests);
}

describe("PUT /watch/{legId}", () => {
  it("stores the watch", async () => {
    assert.equal((await service.putWatch()).statusCode, 204);
    assert.deepEqual(await selectWatchColumn("leg_id"), [LEG_ID]);
  });

  it("changes only the token when repeated", async () => {
    await service.putWatch();
    const [watch] = await service.selectRows("watches");
    service.flightService.overrides = { snapshot: { depGate: "C4" } };
    await service.putWatch({ pushToken: "new-token" });
    assert.deepEqual(await service.selectRows("watches"), [{ ...watch, push_token: "new-token" }]);
  });

  it("applies a new token to every watch of the device", async () => {
    await service.putWatch();
    await service.putWatch({ legId: OTHER_LEG_ID, pushToken: "new-token" });
    assert.deepEqual(await selectWatchColumn("push_token"), ["new-token", "new-token"]);
  });

  it("stores a token of the maximum length", async () => {
    const pushToken = '"'.repeat(4096);
    await service.putWatch({ pushToken });
    assert.deepEqual(await selectWatchColumn("push_token"), [pushToken]);
  });

  it("refuses a leg that does not exist", async () => {
    assert.equal((await service.putWatch({ legId: "ZZ-1-2027-01-07-ORD" })).statusCode, 404);
    assert.deepEqual(await service.selectRows("watches"), []);
  });

  it("names an invalid field", async () => {
    const { code, message } = (await service.putWatch({ deviceKey: "not-a-uuid" })).json();
    assert.equal(code, "invalid_request");
    assert.match(message, /deviceKey/);
  });

  it("accepts 30 of 45 concurrent watches", async () => {
    const refusals = (await putWatches(45)).filter(({ statusCode }) => statusCode === 409);
    assert.equal(refusals.length, 15);
    assert.equal((await service.selectRows("watches")).length, 30);
  });

  it("accepts a repeated watch at the limit", async () => {
    await putWatches(30);
    assert.equal((await service.putWatch({ legId: "XY-1-2027-01-07-ORD" })).statusCode, 204);
  });

  it("accepts concurrent requests for the same watch", async () => {
    const responses = await Promise.all([service.putWatch(), service.putWatch()]);
    assert.ok(responses.every(({ statusCode }) => statusCode === 204));
  });

  it("schedules one refresh for all the watches of a leg", async () => {
    await service.putWatch();
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY });
    assert.equal((await service.selectRows("graphile_worker.jobs")).length, 1);
  });
});

describe("DELETE /watch/{legId}", () => {
  it("keeps the watches of other devices", async () => {
    await service.putWatch();
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY });
    await service.deleteWatch();
    assert.deepEqual(await selectWatchColumn("device_key"), [OTHER_DEVICE_KEY]);
  });

  it("keeps the device's other watches", async () => {
    await service.putWatch();
    await service.putWatch({ legId: OTHER_LEG_ID });
    await service.deleteWatch();
    assert.deepEqual(await selectWatchColumn("leg_id"), [OTHER_LEG_ID]);
  });

  it("responds 204 when there is no watch", async () => {
    assert.equal((await service.deleteWatch()).statusCode, 204);
  });

  it("requires X-Device-Key", async () => {
    const response = await service.app.inject({ method: "DELETE", url: `/watch/${LEG_ID}` });
    assert.match(response.json().message, /x-device-key/);
  });
});

describe("DELETE /device/{deviceKey}", () => {
  it("removes every watch of that device only", async () => {
    await putWatches(3);
    await service.putWatch({ deviceKey: OTHER_DEVICE_KEY });
    await service.deleteDevice();
    assert.deepEqual(await selectWatchColumn("device_key"), [OTHER_DEVICE_KEY]);
  });

  it("responds 204 for an unknown device", async () => {
    assert.equal((await service.deleteDevice()).statusCode, 204);
  });

  it("accepts a JSON content type with no body", async () => {
    const headers = { "content-type": "application/json" };
    const url = `/device/${DEVICE_KEY}`;
    assert.equal((await service.app.inject({ method: "DELETE", url, headers })).statusCode, 204);
  });
});
