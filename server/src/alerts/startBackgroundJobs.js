import { setTimeout as sleep } from "node:timers/promises";

import { MS_PER_MINUTE } from "@chocks/core/time";

import { deliverAlerts } from "./deliverAlerts.js";
import { DELIVERY_TASK, reconcileJobs, REFRESH_TASK, unlockTimedOutJobs } from "./jobQueue.js";
import { refreshLeg } from "./refreshLeg.js";
import { runWorker } from "./runWorker.js";
import { deleteExpiredWatches } from "./watchStore.js";

const WORKER_RESTART_DELAY_MS = 1000;
const CLEANUP_INTERVAL_MS = MS_PER_MINUTE;
const LOCK_CHECKS_PER_TIMEOUT = 4;

async function repeatUntilAborted({ name, action, intervalMs, signal, logger }) {
  while (!signal.aborted) {
    try {
      await action();
    } catch (error) {
      logger.error({ err: error, intervalMs }, `Background loop ${name} failed and will repeat`);
    }
    // The only rejection is the abort, which ends the loop.
    await sleep(intervalMs, null, { signal }).catch(() => {});
  }
}

async function deleteExpiredData({ pool, flightService, clock, config }) {
  await deleteExpiredWatches(pool, clock.now());
  await reconcileJobs(pool, { retryDelayMs: config.freshSeconds * 1000 });
  await flightService.deleteExpiredReports();
}

/**
 * Starts the expiry loop and, unless `push` is null, the workers that follow watches.
 * `stop()` resolves once the jobs in progress have finished.
 */
export function startBackgroundJobs(dependencies) {
  const { pool, push, config, logger } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;
  const loops = [];

  function startLoop(name, intervalMs, action) {
    loops.push(repeatUntilAborted({ name, action, intervalMs, signal, logger }));
  }

  startLoop("delete_expired_data", CLEANUP_INTERVAL_MS, () => deleteExpiredData(dependencies));
  if (push === null) {
    logger.warn("PUSH_RELAY_URL is not set: watches are kept but not followed");
  } else {
    const { jobTimeoutSeconds } = config;
    const lockCheckIntervalMs = (jobTimeoutSeconds * 1000) / LOCK_CHECKS_PER_TIMEOUT;
    startLoop("unlock_jobs", lockCheckIntervalMs, () =>
      unlockTimedOutJobs(pool, jobTimeoutSeconds),
    );
    const taskList = {
      [REFRESH_TASK]: (payload) => refreshLeg(payload, dependencies),
      [DELIVERY_TASK]: (payload) => deliverAlerts(payload, dependencies),
    };
    startLoop("run_jobs", WORKER_RESTART_DELAY_MS, () =>
      runWorker({ taskList, pool, logger, signal }),
    );
  }

  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
