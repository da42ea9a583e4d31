import { setMaxListeners } from "node:events";

import { ApiError } from "@chocks/core/apiError";
import { isBrokenCircuitError, TaskCancelledError } from "cockatiel";
import { Agent } from "undici";

import { PRIORITY } from "../priority.js";
import { createSourceError } from "../sourceError.js";
import { createFeedPolicies } from "./feedPolicy.js";
import { requestJson } from "./requestJson.js";
import { createRequestQueue } from "./requestQueue.js";

const DEFAULT_LIMITS = {
  requestTimeoutMs: 5000,
  // Covers a whole call: time in the queue, every request and the delays between them.
  deadlineMs: 8000,
  maxRetryCount: 2,
  retryDelayMs: 200,
  halfOpenAfterMs: 1000,
  maxResponseBytes: 8 * 1024 * 1024,
};

// A colon is valid in a path segment, and the flight feed's local times contain one.
function encodePathSegment(segment) {
  return encodeURIComponent(segment).replaceAll("%3A", ":");
}

function buildUrl(baseUrl, pathSegments, query) {
  const url = new URL(baseUrl);
  const basePath = url.pathname.replace(/\/+$/, "");
  url.pathname = [basePath, ...pathSegments.map(encodePathSegment)].join("/");
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

// In every feed, path parameters start at the third segment or later.
function getEndpoint(pathSegments) {
  return pathSegments.slice(0, 2).join("/");
}

/** Returns the HTTP client of one feed. `budget` is null for a feed that bills nothing. */
export function createFeedClient({ baseUrl, headers, rateLimit, budget = null, limits, logger }) {
  const { requestTimeoutMs, maxResponseBytes, ...policyLimits } = { ...DEFAULT_LIMITS, ...limits };
  const dispatcher = new Agent({ maxResponseSize: maxResponseBytes });
  const queue = createRequestQueue(rateLimit);
  const { getPolicy } = createFeedPolicies(policyLimits, logger);
  const closeController = new AbortController();
  // Every pending call listens to this signal.
  setMaxListeners(Infinity, closeController.signal);

  // Runs once per attempt, so retries count against the rate limit and the budget.
  async function attemptRequest({ url, noContentBody, unitCount, priority }, signal) {
    const reservation = await budget?.reserveUnits(unitCount, priority);
    let wasSent = false;
    function sendRequest() {
      wasSent = true;
      const options = { headers, dispatcher, signal, noContentBody, timeoutMs: requestTimeoutMs };
      return requestJson(url, options);
    }
    try {
      return await queue.enqueueRequest(sendRequest, { priority, signal });
    } catch (error) {
      if (error.retryAfterMs > 0) queue.pauseRequests(error.retryAfterMs);
      if (!wasSent || error.isRefused) await reservation?.refund();
      throw error;
    }
  }

  /** Returns the JSON body, or `noContentBody` for a 204. Every rejection is an ApiError. */
  async function fetchJson(pathSegments, options = {}) {
    const { query = {}, noContentBody = [], unitCount, priority = PRIORITY.high } = options;
    const call = {
      url: buildUrl(baseUrl, pathSegments, query),
      noContentBody,
      unitCount,
      priority,
    };
    try {
      return await getPolicy(getEndpoint(pathSegments)).execute(
        ({ signal }) => attemptRequest(call, signal),
        closeController.signal,
      );
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (!isBrokenCircuitError(error)) logger.warn({ reason: error.message }, "Feed call failed");
      const isTimeout = error.isTimeout || error instanceof TaskCancelledError;
      throw createSourceError(isTimeout ? "source_timeout" : "source_failed");
    }
  }

  async function close() {
    closeController.abort();
    await dispatcher.destroy();
  }

  return { fetchJson, close };
}
