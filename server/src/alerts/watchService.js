import { createAlertState } from "@chocks/core/alerts";
import { ApiError } from "@chocks/core/apiError";
import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";

import { runTransaction } from "../database/runTransaction.js";
import { ensureRefresh } from "./jobQueue.js";
import { getRefreshSchedule, getWatchExpiry } from "./timing.js";
import {
  deleteDeviceWatches,
  deleteWatch,
  findWatchedLegIds,
  insertWatch,
  lockDevice,
  updatePushToken,
} from "./watchStore.js";

/** Returns false if the watch exists. Throws if it does not and the device is at its limit. */
async function checkIsNewWatch(client, { deviceKey, legId }) {
  const legIds = await findWatchedLegIds(client, deviceKey);
  if (legIds.includes(legId)) return false;
  if (legIds.length < MAX_SAVED_FLIGHTS) return true;
  throw new ApiError(
    "watch_limit_reached",
    `A device can have at most ${MAX_SAVED_FLIGHTS} watches. Delete one first.`,
  );
}

export function createWatchService({ pool, flightService, clock, config }) {
  async function addWatch({ deviceKey, pushToken, legId }) {
    await updatePushToken(pool, { deviceKey, pushToken });
    if (!(await checkIsNewWatch(pool, { deviceKey, legId }))) return;

    const report = await flightService.getReport(legId);
    const { snapshot } = report;
    await runTransaction(pool, async (client) => {
      // The first check avoids a feed call. This one holds under concurrent requests.
      await lockDevice(client, deviceKey);
      if (!(await checkIsNewWatch(client, { deviceKey, legId }))) return;
      await insertWatch(client, {
        deviceKey,
        legId,
        pushToken,
        alertState: createAlertState(report),
        expiresAt: getWatchExpiry(snapshot),
      });
      const schedule = getRefreshSchedule({ snapshot, now: clock.now(), config });
      await ensureRefresh(client, { legId, ...schedule });
    });
  }

  return {
    addWatch,
    removeWatch: ({ deviceKey, legId }) => deleteWatch(pool, { deviceKey, legId }),
    removeDevice: (deviceKey) => deleteDeviceWatches(pool, deviceKey),
  };
}
