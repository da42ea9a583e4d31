import { ApiError } from "@chocks/core/apiError";
import { LRUCache } from "lru-cache";

/** The unit is about a kilobyte: one for the entry, and one for each element of a list value. */
function estimateEntrySize({ record }) {
  return 1 + (Array.isArray(record?.value) ? record.value.length : 0);
}

/**
 * Caches source responses as `{ value, fetchedAt }` records, in memory and in `recordStore`.
 * A request is `{ key, getExpiryTime(record), fetchValue(previousValue) }`. It supplies the expiry
 * time because the legs that share a record need it at different ages. With `maxRetryDelayMs`, the
 * retry delay doubles after each consecutive failure, up to that value.
 */
export function createRecordCache(
  { recordStore, clock, config, logger },
  { maxSize, retryDelayMs },
) {
  function getExpiryTime(record, request) {
    return Math.min(request.getExpiryTime(record), record.fetchedAt + config.maxAgeSeconds * 1000);
  }

  function isFresh(record, request) {
    return record !== null && clock.now() < getExpiryTime(record, request);
  }

  function getBackoffMs(failureCount, { maxRetryDelayMs }) {
    if (maxRetryDelayMs === undefined) return retryDelayMs;
    return Math.min(retryDelayMs * 2 ** (failureCount - 1), maxRetryDelayMs);
  }

  function logFailure(key, error) {
    if (error instanceof ApiError) logger.warn({ key, code: error.code }, "Source request failed");
    else logger.error({ key, err: error }, "Failed to process a source response");
  }

  async function refreshEntry(key, staleEntry, { context: request }) {
    const previous = (await recordStore.acquireLease(key)) ?? staleEntry?.record ?? null;
    try {
      if (isFresh(previous, request)) {
        await recordStore.releaseLease(key);
        return { record: previous, error: null, failureCount: 0, retryAt: 0 };
      }
      const value = await request.fetchValue(previous?.value ?? null);
      const record = { value, fetchedAt: clock.now() };
      await recordStore.writeRecord(key, record, getExpiryTime(record, request));
      return { record, error: null, failureCount: 0, retryAt: 0 };
    } catch (error) {
      logFailure(key, error);
      await recordStore.releaseLease(key);
      const failureCount = (staleEntry?.failureCount ?? 0) + 1;
      const retryAt = clock.now() + getBackoffMs(failureCount, request);
      return { record: previous, error, failureCount, retryAt };
    }
  }

  const entries = new LRUCache({
    maxSize,
    sizeCalculation: estimateEntrySize,
    fetchMethod: refreshEntry,
    // Evicting a key must not fail the readers that are waiting for it.
    ignoreFetchAbort: true,
  });

  /** Returns false while the record in memory is fresh or its retry delay lasts. */
  function needsRefresh(request) {
    const entry = entries.peek(request.key);
    return entry === undefined || (!isFresh(entry.record, request) && clock.now() >= entry.retryAt);
  }

  /** Resolves to `{ record, error }`. After a failure, `record` is the last good one or null. */
  function fetchEntry(request) {
    return entries.fetch(request.key, { context: request, forceRefresh: needsRefresh(request) });
  }

  /** Returns the last good record in memory, or null, without fetching. */
  function peekRecord(key) {
    return entries.peek(key)?.record ?? null;
  }

  return { needsRefresh, fetchEntry, peekRecord };
}
