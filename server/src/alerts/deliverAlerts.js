import { startAlertWindow } from "@chocks/core/alerts";

import { runTransaction } from "../database/runTransaction.js";
import {
  deleteExpiredAlerts,
  deletePendingAlerts,
  findPendingAlerts,
  incrementAttemptCounts,
} from "./alertOutbox.js";
import { scheduleDelivery } from "./jobQueue.js";
import { getDeliveryDelayMs } from "./timing.js";
import { deleteTokenWatches, lockLegWatches, updateAlertStates } from "./watchStore.js";

const BATCH_SIZE = 100;

/** Returns `{ alert, watch, outcome }`, with outcome "delivered", "token_gone" or "failed". */
async function attemptDelivery({ legId, alert, watch, push }) {
  const { id, type, body, createdAt } = alert;
  try {
    const sentAt = createdAt.toISOString();
    const outcome = await push.send(watch.pushToken, { id, legId, type, body, sentAt });
    return { alert, watch, outcome };
  } catch (error) {
    // A channel's error message could quote the token, so only the code is kept for the log.
    const errorCode = typeof error.code === "string" ? error.code : error.name;
    return { alert, watch, outcome: "failed", errorCode, isUnacknowledged: error.isUnacknowledged };
  }
}

/** Restarts the 10-minute window of each alert that may have reached its device. */
async function restartAlertWindows(client, { attempts, now }) {
  const deliveries = attempts.filter(
    ({ outcome, isUnacknowledged }) => outcome === "delivered" || isUnacknowledged,
  );
  const updatesByWatchId = new Map();
  for (const { alert, watch } of deliveries) {
    const { alertState: state } = updatesByWatchId.get(watch.id) ?? watch;
    const alertState = startAlertWindow({ state, type: alert.type, now });
    updatesByWatchId.set(watch.id, { id: watch.id, alertState });
  }
  await updateAlertStates(client, [...updatesByWatchId.values()]);
}

function logFailures({ legId, failures, logger }) {
  if (failures.length === 0) return;
  const errorCodes = [...new Set(failures.map(({ errorCode }) => errorCode))];
  logger.warn({ legId, alertCount: failures.length, errorCodes }, "Sending alerts failed");
}

/** Sends one batch and returns the tokens that are gone. */
async function deliverBatch(client, { legId, push, clock, logger }) {
  // The locks are held while sending, so no alert can leave after a DELETE has been answered.
  const watches = await lockLegWatches(client, legId);
  const watchesById = new Map(watches.map((watch) => [watch.id, watch]));
  const watchIds = [...watchesById.keys()];

  await deleteExpiredAlerts(client, { watchIds, now: clock.now() });
  const alerts = await findPendingAlerts(client, { watchIds, limit: BATCH_SIZE });
  const attempts = await Promise.all(
    alerts.map((alert) =>
      attemptDelivery({ legId, alert, watch: watchesById.get(alert.watchId), push }),
    ),
  );
  const selectAttempts = (outcome) => attempts.filter((attempt) => attempt.outcome === outcome);
  await restartAlertWindows(client, { attempts, now: clock.now() });
  const deliveredAlertIds = selectAttempts("delivered").map(({ alert }) => alert.id);
  await deletePendingAlerts(client, deliveredAlertIds);
  logFailures({ legId, failures: selectAttempts("failed"), logger });
  const attemptedAlertIds = alerts.map(({ id }) => id);
  await incrementAttemptCounts(client, attemptedAlertIds);

  const [nextAlert] = await findPendingAlerts(client, { watchIds, limit: 1 });
  if (nextAlert) {
    await scheduleDelivery(client, { legId, delayMs: getDeliveryDelayMs(nextAlert.attemptCount) });
  }
  return new Set(selectAttempts("token_gone").map(({ watch }) => watch.pushToken));
}

/** The delivery task. It sends the pending alerts of `legId` and reschedules itself if any remain. */
export async function deliverAlerts({ legId }, { pool, push, clock, logger }) {
  const goneTokens = await runTransaction(pool, (client) =>
    deliverBatch(client, { legId, push, clock, logger }),
  );
  // A token's watches span other legs, so they are deleted once this leg's locks are released.
  for (const pushToken of goneTokens) await deleteTokenWatches(pool, pushToken);
}
