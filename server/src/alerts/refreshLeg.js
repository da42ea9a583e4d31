import { isDeepStrictEqual } from "node:util";

import { evaluateAlerts } from "@chocks/core/alerts";
import { ApiError } from "@chocks/core/apiError";
import { isCompleted } from "@chocks/core/refresh";

import { runTransaction } from "../database/runTransaction.js";
import { insertPendingAlerts } from "./alertOutbox.js";
import { scheduleDelivery, scheduleRefresh } from "./jobQueue.js";
import { getAlertExpiry, getRefreshSchedule, getWatchExpiry } from "./timing.js";
import {
  deleteLegWatches,
  findAlertStates,
  lockLegWatches,
  updateAlertStates,
  updateExpiry,
} from "./watchStore.js";

function evaluateWatches({ watches, report, now }) {
  const updates = [];
  const alerts = [];
  let heldUntil = Infinity;
  for (const { id, alertState } of watches) {
    const result = evaluateAlerts({ state: alertState, report, now });
    if (!isDeepStrictEqual(result.state, alertState)) {
      updates.push({ id, alertState: result.state });
    }
    alerts.push(...result.alerts.map((alert) => ({ watchId: id, ...alert })));
    heldUntil = Math.min(heldUntil, result.heldUntil ?? Infinity);
  }
  return { updates, alerts, heldUntil };
}

function scheduleNextRefresh(client, { legId, snapshot, heldUntil, clock, config }) {
  const schedule = getRefreshSchedule({ snapshot, heldUntil, now: clock.now(), config });
  return scheduleRefresh(client, { legId, ...schedule });
}

async function recordChanges(client, { legId, report, clock, config }) {
  const { snapshot } = report;
  const watches = await lockLegWatches(client, legId);
  const now = clock.now();
  const { updates, alerts, heldUntil } = evaluateWatches({ watches, report, now });

  await updateAlertStates(client, updates);
  if (alerts.length > 0) {
    const watchIds = watches.map(({ id }) => id);
    await updateExpiry(client, { watchIds, expiresAt: getWatchExpiry(snapshot) });
    await insertPendingAlerts(client, { alerts, now, expiresAt: getAlertExpiry(snapshot, now) });
    await scheduleDelivery(client, { legId, delayMs: 0 });
  }
  await scheduleNextRefresh(client, { legId, snapshot, heldUntil, clock, config });
}

/**
 * The refresh task. It gets one report for all the watches of `legId`, then commits their new
 * states, their alerts and the next refresh in one transaction.
 */
export async function refreshLeg({ legId, retryDelayMs }, dependencies) {
  const { pool, flightService, clock, config, logger } = dependencies;
  const watches = await findAlertStates(pool, legId);
  if (watches.length === 0) return;

  let report;
  try {
    report = await flightService.getReport(legId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    logger.warn({ legId, code: error.code, retryDelayMs }, "Refreshing a watched leg failed");
    await scheduleRefresh(pool, { legId, delayMs: retryDelayMs, retryDelayMs });
    return;
  }

  const { snapshot } = report;
  if (isCompleted(snapshot, clock.now())) {
    await deleteLegWatches(pool, legId);
    return;
  }

  // Most refreshes change no state, and those need no transaction or row locks.
  const { updates, heldUntil } = evaluateWatches({ watches, report, now: clock.now() });
  if (updates.length === 0) {
    await scheduleNextRefresh(pool, { legId, snapshot, heldUntil, clock, config });
  } else {
    await runTransaction(pool, (client) => recordChanges(client, { legId, report, clock, config }));
  }
}
