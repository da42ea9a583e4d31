import { once } from "node:events";
import { createServer } from "node:http";

import pino from "pino";

import { createFeedClient } from "../http/feedClient.js";

/** Returns a responder that sends `body` as JSON, or status 204 if `body` is undefined. */
export function respondWithJson(body) {
  return (response) => response.writeHead(body === undefined ? 204 : 200).end(JSON.stringify(body));
}

export function respondWithStatus(statusCode, headers) {
  return (response) => response.writeHead(statusCode, headers).end();
}

/**
 * Starts a loopback feed and a real client for it, both closed when the test ends. Request number
 * n is answered by `responders[n]`, or by the last responder once the list is exhausted.
 */
export async function startStubFeed(testContext, responders, clientOptions = {}) {
  const requests = [];
  const logLines = [];
  const server = createServer((request, response) => {
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push({ url: request.url, headers: request.headers, receivedAt: Date.now() });
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = `http://127.0.0.1:${server.address().port}`;
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const client = createFeedClient({
    baseUrl: url,
    rateLimit: { requestCount: 10_000, intervalMs: 1000 },
    logger,
    ...clientOptions,
    limits: { retryDelayMs: 1, halfOpenAfterMs: 15_000, ...clientOptions.limits },
  });
  testContext.after(async () => {
    await client.close();
    server.close().closeAllConnections();
  });
  return { url, client, logger, logLines, requests };
}

/** Returns an adapter whose feed answers every request with `body`, and the requests it received. */
export async function startStubSource(testContext, createSource, { body, now, ...sourceOptions }) {
  const { client, logger, requests } = await startStubFeed(testContext, [respondWithJson(body)]);
  const clock = { now: () => Date.parse(now) };
  return { source: createSource({ client, clock, logger, ...sourceOptions }), requests };
}
