import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { inspect } from "node:util";

import { PRIORITY } from "../priority.js";
import { respondWithJson, respondWithStatus, startStubFeed } from "../testing/stubFeed.js";

const FAILED = { code: "source_failed" };
const TIMED_OUT = { code: "source_timeout" };
const KEY_OPTIONS = { headers: { "X-Api-Key": "secret-key" } };
// Timers may fire this much early relative to Date.now().
const TIMER_TOLERANCE_MS = 20;
const respondWithSuccess = respondWithJson(["row"]);

async function failCalls(client, callCount) {
  for (let index = 0; index < callCount; index += 1) {
    await assert.rejects(client.fetchJson(["rows"]), FAILED);
  }
}

test("a response that stalls in its body times out and is not retried", async (context) => {
  const { client, requests } = await startStubFeed(context, [(response) => response.write("[")], {
    limits: { requestTimeoutMs: 1500 },
  });
  await assert.rejects(client.fetchJson(["rows"]), TIMED_OUT);
  assert.equal(requests.length, 1);
});

test("a dropped connection is retried", async (context) => {
  const responders = [(response) => response.destroy(), respondWithSuccess];
  const { client } = await startStubFeed(context, responders);
  assert.deepEqual(await client.fetchJson(["rows"]), ["row"]);
});

for (const [statusCode, requestCount] of [
  [503, 3],
  [400, 1],
  [401, 1],
  [404, 1],
  [451, 1],
]) {
  test(`status ${statusCode} fails after ${requestCount} request(s)`, async (context) => {
    const { client, requests } = await startStubFeed(context, [respondWithStatus(statusCode)]);
    await failCalls(client, 1);
    assert.equal(requests.length, requestCount);
  });
}

for (const [name, headers, delayMs] of [
  ["with Retry-After: 2", { "Retry-After": "2" }, 2000],
  ["without Retry-After", {}, 1000],
]) {
  test(`a 429 ${name} is retried no sooner than ${delayMs} ms later`, async (context) => {
    const responders = [respondWithStatus(429, headers), respondWithSuccess];
    const { client, requests } = await startStubFeed(context, responders);
    await client.fetchJson(["rows"]);
    assert.ok(requests[1].receivedAt - requests[0].receivedAt >= delayMs - TIMER_TOLERANCE_MS);
  });
}

for (const [name, retryAfter] of [
  ["seconds", "600"],
  ["an HTTP date", new Date(Date.now() + 600_000).toUTCString()],
]) {
  test(`a long Retry-After, as ${name}, fails later calls without a request`, async (context) => {
    const responders = [respondWithStatus(429, { "Retry-After": retryAfter }), respondWithSuccess];
    const { client, requests } = await startStubFeed(context, responders);
    await failCalls(client, 3);
    assert.equal(requests.length, 1);
  });
}

test("the circuit breaker stops requests after five failed calls", async (context) => {
  const { client, requests } = await startStubFeed(context, [respondWithStatus(403)]);
  await failCalls(client, 8);
  assert.equal(requests.length, 5);
});

test("the circuit breaker closes once the feed has recovered", async (context) => {
  const responders = [...Array(5).fill(respondWithStatus(403)), respondWithSuccess];
  const { client } = await startStubFeed(context, responders, { limits: { halfOpenAfterMs: 10 } });
  await failCalls(client, 5);
  await sleep(10 + TIMER_TOLERANCE_MS);
  assert.deepEqual(await client.fetchJson(["rows"]), ["row"]);
});

test("an endpoint's open circuit breaker does not block another endpoint", async (context) => {
  const responders = [...Array(5).fill(respondWithStatus(403)), respondWithSuccess];
  const { client } = await startStubFeed(context, responders);
  await failCalls(client, 5);
  assert.deepEqual(await client.fetchJson(["status"]), ["row"]);
});

test("rejected queries do not open the circuit breaker for other users", async (context) => {
  const responders = [...Array(8).fill(respondWithStatus(400)), respondWithSuccess];
  const { client } = await startStubFeed(context, responders);
  await failCalls(client, 8);
  assert.deepEqual(await client.fetchJson(["rows"]), ["row"]);
});

test("calls beyond the rate limit wait, and time out at their deadline", async (context) => {
  const { client, requests } = await startStubFeed(context, [respondWithSuccess], {
    rateLimit: { requestCount: 2, intervalMs: 60_000 },
    limits: { deadlineMs: 2000 },
  });
  await Promise.all([client.fetchJson(["first"]), client.fetchJson(["second"])]);
  await assert.rejects(client.fetchJson(["third"]), TIMED_OUT);
  assert.equal(requests.length, 2);
});

test("a queued call of higher priority is sent first", async (context) => {
  const { client, requests } = await startStubFeed(context, [respondWithSuccess], {
    rateLimit: { requestCount: 1, intervalMs: 300 },
  });
  const priorities = [PRIORITY.high, PRIORITY.low, PRIORITY.critical];
  await Promise.all(priorities.map((priority) => client.fetchJson([priority], { priority })));
  assert.equal(requests.at(-1).url, "/low");
});

test("a response over the size limit is a failure", async (context) => {
  const { client } = await startStubFeed(context, [respondWithJson(["x".repeat(2000)])], {
    limits: { maxResponseBytes: 1000 },
  });
  await assert.rejects(client.fetchJson(["rows"]), FAILED);
});

test("a redirect is not followed, so the key reaches no other host", async (context) => {
  const otherFeed = await startStubFeed(context, [respondWithSuccess]);
  const responders = [respondWithStatus(307, { Location: otherFeed.url })];
  const { client } = await startStubFeed(context, responders, KEY_OPTIONS);
  await failCalls(client, 1);
  assert.equal(otherFeed.requests.length, 0);
});

for (const statusCode of [200, 401]) {
  test(`a ${statusCode} body that echoes the key reaches neither error nor log`, async (context) => {
    const responders = [(response) => response.writeHead(statusCode).end("secret-key is invalid")];
    const { client, logLines } = await startStubFeed(context, responders, KEY_OPTIONS);
    const error = await client.fetchJson(["rows"]).catch((rejection) => rejection);
    assert.equal(logLines.length, 1);
    assert.doesNotMatch(`${inspect(error)} ${logLines}`, /secret|127\.0\.0\.1/);
  });
}

test("text in a path segment cannot change the path or the query", async (context) => {
  const { client, requests } = await startStubFeed(context, [respondWithSuccess]);
  await client.fetchJson(["reg", "../N1?x=1"]);
  assert.equal(requests[0].url, "/reg/..%2FN1%3Fx%3D1");
});

test("closing the client ends its pending calls", async (context) => {
  const { client } = await startStubFeed(context, [() => client.close()], {
    limits: { requestTimeoutMs: 600_000, deadlineMs: 600_000 },
  });
  await assert.rejects(client.fetchJson(["rows"]), { name: "ApiError" });
});
