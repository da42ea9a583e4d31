import PQueue from "p-queue";

import { getQueueRank } from "../priority.js";

/** Starts at most `requestCount` requests in any window of `intervalMs`, highest priority first. */
export function createRequestQueue({ requestCount, intervalMs }) {
  const queue = new PQueue({ intervalCap: requestCount, interval: intervalMs, strict: true });
  let resumeAt = 0;
  let resumeTimer;

  function enqueueRequest(sendRequest, { priority, signal }) {
    return queue.add(sendRequest, { priority: getQueueRank(priority), signal });
  }

  /** Holds every queued request for `durationMs`. It never shortens a pause already in force. */
  function pauseRequests(durationMs) {
    if (Date.now() + durationMs <= resumeAt) return;
    resumeAt = Date.now() + durationMs;
    queue.pause();
    clearTimeout(resumeTimer);
    resumeTimer = setTimeout(() => queue.start(), durationMs).unref();
  }

  return { enqueueRequest, pauseRequests };
}
