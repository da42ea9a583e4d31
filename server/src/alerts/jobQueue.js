// graphile-worker's SQL interface, which lets a job commit together with the rows that it is for.
// A job's key is "<task name>:<leg id>", so a leg has at most one waiting job for each task.

export const REFRESH_TASK = "refresh_leg";
export const DELIVERY_TASK = "deliver_alerts";
// The lowest number runs first, so a backlog of refreshes cannot delay an alert.
const PRIORITY_BY_TASK = { [DELIVERY_TASK]: 0, [REFRESH_TASK]: 1 };

async function addJob(client, { taskName, payload, delayMs, keyMode = "replace" }) {
  await client.query(
    `SELECT FROM graphile_worker.add_job(
       $1, $2, job_key := $3, job_key_mode := $4, priority := $5,
       run_at := clock_timestamp() + $6 * interval '1 ms'
     )`,
    [
      taskName,
      payload,
      `${taskName}:${payload.legId}`,
      keyMode,
      PRIORITY_BY_TASK[taskName],
      delayMs,
    ],
  );
}

export function scheduleRefresh(client, { legId, delayMs, retryDelayMs }) {
  return addJob(client, { taskName: REFRESH_TASK, payload: { legId, retryDelayMs }, delayMs });
}

/** Like `scheduleRefresh`, but a refresh that is already waiting keeps its time. */
export function ensureRefresh(client, { legId, delayMs, retryDelayMs }) {
  const payload = { legId, retryDelayMs };
  return addJob(client, { taskName: REFRESH_TASK, payload, delayMs, keyMode: "preserve_run_at" });
}

export function scheduleDelivery(client, { legId, delayMs }) {
  return addJob(client, { taskName: DELIVERY_TASK, payload: { legId }, delayMs });
}

/**
 * Unlocks the jobs of every worker that has held one for `timeoutSeconds`. graphile-worker would
 * leave a dead process's jobs locked for four hours. Both tasks are safe to run twice.
 */
export async function unlockTimedOutJobs(client, timeoutSeconds) {
  await client.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - $1 * interval '1 second'`,
    [timeoutSeconds],
  );
}

/** Deletes the jobs of legs without a watch, and adds a refresh for each watched leg without one. */
export async function reconcileJobs(client, { retryDelayMs }) {
  await client.query(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE NOT EXISTS (SELECT FROM watches WHERE leg_id = split_part(key, ':', 2))
     ))`,
  );
  const { rows } = await client.query(
    `SELECT DISTINCT leg_id AS "legId" FROM watches
     WHERE NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE key = $1 || ':' || leg_id)`,
    [REFRESH_TASK],
  );
  for (const { legId } of rows) await ensureRefresh(client, { legId, delayMs: 0, retryDelayMs });
}
