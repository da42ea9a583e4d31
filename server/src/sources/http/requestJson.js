import { TaskCancelledError, timeout, TimeoutStrategy } from "cockatiel";
import { request } from "undici";

import { isConnectionError } from "../../connectionError.js";

/**
 * One failed HTTP request. It holds no URL, header or body text, so it is safe to log. `isRefused`
 * means that the feed did not process the request.
 */
export class FeedRequestError extends Error {
  constructor(
    message,
    { statusCode = null, retryAfterMs = null, isTimeout = false, isRefused = false },
  ) {
    super(message);
    this.name = "FeedRequestError";
    this.statusCode = statusCode;
    this.retryAfterMs = retryAfterMs;
    this.isTimeout = isTimeout;
    this.isRefused = isRefused;
  }
}

const REFUSAL_STATUS_CODES = [401, 403, 429, 503];
const DEFAULT_RETRY_AFTER_MS = 1000;
const MAX_RETRY_AFTER_MS = 3_600_000;

// Retry-After is a number of seconds or an HTTP date (RFC 9110, section 10.2.3).
function getRetryAfterMs({ statusCode, headers }) {
  const value = headers["retry-after"];
  const delayMs = /^[\d.]+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  if (Number.isNaN(delayMs)) return statusCode === 429 ? DEFAULT_RETRY_AFTER_MS : null;
  return Math.min(Math.max(delayMs, 0), MAX_RETRY_AFTER_MS);
}

/** The default policy also aborts its signal after a success, which builds a DOMException. */
export function createTimeoutPolicy(timeoutMs) {
  return timeout(timeoutMs, { strategy: TimeoutStrategy.Aggressive, abortOnReturn: false });
}

async function fetchResponse(url, { timeoutMs, signal, headers, dispatcher }) {
  try {
    return await createTimeoutPolicy(timeoutMs).execute(async (context) => {
      // undici's request() follows no redirect, so the key header never reaches another host.
      const response = await request(url, { headers, dispatcher, signal: context.signal });
      return { ...response, text: await response.body.text() };
    }, signal);
  } catch (error) {
    // cockatiel 3.2's isTaskCancelledError() tests the wrong property, hence instanceof.
    if (error instanceof TaskCancelledError) {
      throw new FeedRequestError(`No response within ${timeoutMs} ms`, { isTimeout: true });
    }
    const isRefused = isConnectionError(error);
    throw new FeedRequestError(`Transport error ${error.code ?? error.name}`, { isRefused });
  }
}

/** Sends one GET and returns its JSON body, or `noContentBody` for a 204. */
export async function requestJson(url, { noContentBody, ...requestOptions }) {
  const response = await fetchResponse(url, requestOptions);
  const { statusCode, text } = response;
  if (statusCode === 204) return noContentBody;
  if (statusCode !== 200) {
    const retryAfterMs = getRetryAfterMs(response);
    const isRefused = REFUSAL_STATUS_CODES.includes(statusCode);
    throw new FeedRequestError(`HTTP status ${statusCode}`, {
      statusCode,
      retryAfterMs,
      isRefused,
    });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new FeedRequestError("Response body is not JSON", { statusCode });
  }
}
