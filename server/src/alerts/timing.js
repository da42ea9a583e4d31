// When watches refresh, retry and expire. Arguments and results are epoch ms or ms.
import { getCompletionTime } from "@chocks/core/refresh";
import { getDepartureTime } from "@chocks/core/status";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { getExpiryTime, getMaxReportAgeMs } from "../flights/freshness.js";

const MIN_REFRESH_DELAY_MS = 500;
const MAX_REFRESH_RETRY_DELAY_MS = MS_PER_HOUR;
const FIRST_DELIVERY_RETRY_DELAY_MS = 1000;
const MAX_DELIVERY_RETRY_DELAY_MS = MS_PER_MINUTE;

/**
 * Returns `delayMs`, the time until `snapshot` is stale or a held change is due, and `retryDelayMs`,
 * the interval at which that refresh is repeated while the flight feed fails.
 */
export function getRefreshSchedule({ snapshot, heldUntil = Infinity, now, config }) {
  const maxAgeMs = getMaxReportAgeMs(snapshot, now, config);
  const retryDelayMs = Math.min(maxAgeMs, MAX_REFRESH_RETRY_DELAY_MS);
  const staleAt = getExpiryTime(snapshot, config);
  // A snapshot that is already stale was served because the feed failed.
  const refreshAt = staleAt > now ? staleAt : now + retryDelayMs;
  const dueAt = Math.min(refreshAt, heldUntil, getCompletionTime(snapshot));
  return { delayMs: Math.max(dueAt - now, MIN_REFRESH_DELAY_MS), retryDelayMs };
}

/** A followed watch is deleted at completion. This expiry covers watches that are not refreshed. */
export function getWatchExpiry(snapshot) {
  return getCompletionTime(snapshot) + MS_PER_DAY;
}

/** An undelivered alert stays current until departure, but for at least an hour and at most a day. */
export function getAlertExpiry(snapshot, now) {
  const departureTime = Date.parse(getDepartureTime(snapshot));
  return Math.min(Math.max(departureTime, now + MS_PER_HOUR), now + MS_PER_DAY);
}

export function getDeliveryDelayMs(attemptCount) {
  if (attemptCount === 0) return 0;
  const backoffMs = FIRST_DELIVERY_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  return Math.min(backoffMs, MAX_DELIVERY_RETRY_DELAY_MS);
}
