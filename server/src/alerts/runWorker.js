import { aborted } from "node:util";

import { run } from "graphile-worker";

import { createQueueLogger } from "../database/queueLogger.js";

const CONCURRENT_JOB_COUNT = 16;
const POLL_INTERVAL_MS = 500;
const RESULT_BATCH_DELAY_MS = 100;

/** Runs the jobs of `taskList` until `signal` aborts or a database outage stops the runner. */
export async function runWorker({ taskList, pool, logger, signal }) {
  const runner = await run({
    taskList,
    concurrency: CONCURRENT_JOB_COUNT,
    pgPool: pool,
    logger: createQueueLogger(logger),
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: [],
    noHandleSignals: true,
    preset: {
      worker: {
        // With batching, a failure to record a job's result stops the runner. Without batching, it
        // is an unhandled rejection. `localQueue` stays off because it causes one in an outage.
        completeJobBatchDelay: RESULT_BATCH_DELAY_MS,
        failJobBatchDelay: RESULT_BATCH_DELAY_MS,
      },
    },
  });

  let isRunning = true;
  runner.events.once("stop", () => {
    isRunning = false;
  });
  await Promise.race([runner.promise, aborted(signal, runner)]);
  if (isRunning) await runner.stop();
  await runner.promise;
}
