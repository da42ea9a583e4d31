import {
  circuitBreaker,
  ConsecutiveBreaker,
  DelegateBackoff,
  ExponentialBackoff,
  handleType,
  noJitterGenerator,
  retry,
  wrap,
} from "cockatiel";

import { createTimeoutPolicy, FeedRequestError } from "./requestJson.js";

const MAX_AWAITED_RETRY_AFTER_MS = 3000;
const BREAKER_FAILURE_COUNT = 5;
const MAX_HALF_OPEN_AFTER_MS = 15_000;
// These statuses reject one query and say nothing about the feed's health.
const QUERY_SPECIFIC_STATUS_CODES = [400, 404, 422, 451];

function hasLongRetryAfter({ retryAfterMs }) {
  return retryAfterMs !== null && retryAfterMs > MAX_AWAITED_RETRY_AFTER_MS;
}

function isRetryable(error) {
  if (error.isTimeout || hasLongRetryAfter(error)) return false;
  return error.statusCode === null || error.statusCode === 429 || error.statusCode >= 500;
}

function isFeedFailure({ statusCode }) {
  return !QUERY_SPECIFIC_STATUS_CODES.includes(statusCode);
}

function createFailureBreaker(halfOpenAfterMs, logger) {
  const breaker = circuitBreaker(handleType(FeedRequestError, isFeedFailure), {
    breaker: new ConsecutiveBreaker(BREAKER_FAILURE_COUNT),
    halfOpenAfter: new ExponentialBackoff({
      initialDelay: halfOpenAfterMs,
      maxDelay: MAX_HALF_OPEN_AFTER_MS,
      generator: noJitterGenerator,
    }),
  });
  breaker.onBreak(() => logger.error("Feed circuit breaker opened"));
  breaker.onReset(() => logger.info("Feed circuit breaker closed"));
  return breaker;
}

/**
 * Creates one feed's cockatiel policies. Outermost first: deadline, circuit breakers, retries. Each
 * endpoint has its own failure breaker, so that failing boards do not block the status.
 */
export function createFeedPolicies(limits, logger) {
  const { deadlineMs, maxRetryCount, retryDelayMs, halfOpenAfterMs } = limits;
  const policiesByEndpoint = new Map();

  // Fails calls immediately for as long as a long Retry-After lasts.
  const retryAfterBreaker = circuitBreaker(handleType(FeedRequestError, hasLongRetryAfter), {
    breaker: new ConsecutiveBreaker(1),
    halfOpenAfter: new DelegateBackoff(({ result }) => result.error.retryAfterMs),
  });

  const retryPolicy = retry(handleType(FeedRequestError, isRetryable), {
    maxAttempts: maxRetryCount,
    backoff: new ExponentialBackoff({ initialDelay: retryDelayMs }),
  });

  const deadlinePolicy = createTimeoutPolicy(deadlineMs);

  function getPolicy(endpoint) {
    if (!policiesByEndpoint.has(endpoint)) {
      const failureBreaker = createFailureBreaker(halfOpenAfterMs, logger.child({ endpoint }));
      const policy = wrap(deadlinePolicy, failureBreaker, retryAfterBreaker, retryPolicy);
      policiesByEndpoint.set(endpoint, policy);
    }
    return policiesByEndpoint.get(endpoint);
  }

  return { getPolicy };
}
