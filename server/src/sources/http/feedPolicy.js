import {
  circuitBreaker,
  ConsecutiveBreaker,
  DelegateBackoff,
  ExponentialBackoff,
  handleType,
  retry,
  timeout,
  TimeoutStrategy,
  wrap,
} from "cockatiel";

import { FeedRequestError } from "./requestJson.js";

const MAX_AWAITED_RETRY_AFTER_MS = 3000;
const BREAKER_FAILURE_COUNT = 5;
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

/** Returns one feed's cockatiel policy. Outermost first: deadline, circuit breakers, retries. */
export function createFeedPolicy(limits, logger) {
  const { deadlineMs, maxRetryCount, retryDelayMs, halfOpenAfterMs } = limits;
  const failureBreaker = circuitBreaker(handleType(FeedRequestError, isFeedFailure), {
    breaker: new ConsecutiveBreaker(BREAKER_FAILURE_COUNT),
    halfOpenAfter: halfOpenAfterMs,
  });
  failureBreaker.onBreak(() => logger.error({ halfOpenAfterMs }, "Feed circuit breaker opened"));
  failureBreaker.onReset(() => logger.info("Feed circuit breaker closed"));

  // Fails calls immediately for as long as a long Retry-After lasts.
  const retryAfterBreaker = circuitBreaker(handleType(FeedRequestError, hasLongRetryAfter), {
    breaker: new ConsecutiveBreaker(1),
    halfOpenAfter: new DelegateBackoff(({ result }) => result.error.retryAfterMs),
  });

  const retryPolicy = retry(handleType(FeedRequestError, isRetryable), {
    maxAttempts: maxRetryCount,
    backoff: new ExponentialBackoff({ initialDelay: retryDelayMs }),
  });

  const deadlinePolicy = timeout(deadlineMs, TimeoutStrategy.Aggressive);
  return wrap(deadlinePolicy, failureBreaker, retryAfterBreaker, retryPolicy);
}
