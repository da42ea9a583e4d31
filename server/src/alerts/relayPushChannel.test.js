import assert from "node:assert/strict";
import { it } from "node:test";

import { startRelayServer } from "../testing/relayServer.js";
import { createRelayPushChannel } from "./relayPushChannel.js";

const ALERT = { id: "alert-1", type: "gateChange" };

async function sendAlert(context, { statusCode = 200, secret = null }) {
  let request;
  const relay = await startRelayServer((relayRequest) => {
    request = relayRequest;
    return statusCode;
  });
  context.after(relay.close);
  const outcome = await createRelayPushChannel({ url: relay.url, secret }).send("token-1", ALERT);
  return { request, outcome };
}

it("posts the token and the alert", async (context) => {
  const { request } = await sendAlert(context, {});
  assert.deepEqual(request.body, { pushToken: "token-1", alert: ALERT });
});

it("sends the secret as a bearer token", async (context) => {
  const { request } = await sendAlert(context, { secret: "relay-secret" });
  assert.equal(request.headers.authorization, "Bearer relay-secret");
});

for (const [statusCode, expectedOutcome] of [
  [200, "delivered"],
  [204, "delivered"],
  [410, "token_gone"],
]) {
  it(`reads ${statusCode} as ${expectedOutcome}`, async (context) => {
    assert.equal((await sendAlert(context, { statusCode })).outcome, expectedOutcome);
  });
}

for (const statusCode of [302, 404, 500]) {
  it(`rejects on ${statusCode}`, async (context) => {
    await assert.rejects(sendAlert(context, { statusCode }), { code: `HTTP_${statusCode}` });
  });
}

it("marks a request whose connection is dropped as unacknowledged", async (context) => {
  const relay = await startRelayServer((request) => {
    request.socket.destroy();
    return 200;
  });
  context.after(relay.close);
  const channel = createRelayPushChannel({ url: relay.url, secret: null });
  await assert.rejects(channel.send("token-1", ALERT), { isUnacknowledged: true });
});

it("does not mark a refused connection as unacknowledged", async () => {
  const relay = await startRelayServer(() => 200);
  await relay.close();
  const channel = createRelayPushChannel({ url: relay.url, secret: null });
  await assert.rejects(channel.send("token-1", ALERT), { isUnacknowledged: false });
});
