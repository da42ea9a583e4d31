import assert from "node:assert/strict";
import { after, before, it } from "node:test";

import { trackRecordSchema } from "@chocks/core/apiSchemas";

import { startDatabaseProxy } from "./testing/databaseProxy.js";
import { startRelayServer } from "./testing/relayServer.js";
import { startTestDeployment } from "./testing/testDeployment.js";
import { waitUntil } from "./testing/waitUntil.js";

let deployment, server;
before(async () => {
  deployment = await startTestDeployment({ legCount: 1 });
  server = await deployment.startProcess();
});
after(() => deployment.close());

it("serves the committed model's track record", async () => {
  const response = await fetch(`${server.url}/track-record`);
  assert.ok(trackRecordSchema.safeParse(await response.json()).success);
});

it("exits with one line that names an invalid setting", async () => {
  await assert.rejects(deployment.startProcess({ FLIGHT_FEED_KEY: "" }), {
    message: "Exit code 1: Invalid settings: FLIGHT_FEED_KEY is required.",
  });
});

it("exits with one line when the database is unreachable", async () => {
  const proxy = await startDatabaseProxy(deployment.pool.options.connectionString);
  await proxy.stop();
  await assert.rejects(deployment.startProcess({ DATABASE_URL: proxy.databaseUrl }), {
    message: /^Exit code 1: Cannot connect to the database at DATABASE_URL: .*$/,
  });
});

it("exits with one line when the port is in use", async () => {
  await assert.rejects(deployment.startProcess({ PORT: new URL(server.url).port }), {
    message: /^Exit code 1: Check HOST and PORT: .*$/,
  });
});

it("finishes the request in progress on SIGTERM, then exits with 0", async (context) => {
  const relay = await startRelayServer(() => 200);
  context.after(relay.close);
  const stoppingServer = await deployment.startProcess({ PUSH_RELAY_URL: relay.url });
  const [leg] = deployment.legs;
  let exitCode;
  leg.beforeFetch = () => {
    exitCode = stoppingServer.stop("SIGTERM");
    return waitUntil(() => stoppingServer.logLines.join("").includes("Shutting down"));
  };

  const response = await fetch(`${stoppingServer.url}/flights/${leg.legId}`);
  assert.deepEqual([response.status, await exitCode], [200, 0]);
});
