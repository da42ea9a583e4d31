import { createSelector } from "@reduxjs/toolkit";

import { UNKNOWN_LEG_ERROR_CODES } from "../state/reportQuery";
import { selectAlertEntries } from "../state/selectors";
import { selectPreferences } from "../state/slices/preferences";
import { deviceDeleted, getWatchId, watchDeleted, watchRequested } from "../state/slices/watches";

/** After one of these errors, the remaining requests would fail too. */
const SERVER_WIDE_ERROR_CODES = ["timeout", "unreachable", "rate_limited"];

/**
 * Returns the `{ legId, deviceKey, pushToken }` that the server should hold, or null while the
 * permission or the device key is unknown.
 */
export const selectExpectedWatches = createSelector(
  [selectAlertEntries, selectPreferences, (state) => state.session.permission],
  (entries, { deviceKey, pushToken }, permission) => {
    if (permission === null || deviceKey === null) return null;
    if (permission !== "granted" || pushToken === null) return [];
    return entries.map(({ flight }) => ({ legId: flight.legId, deviceKey, pushToken }));
  },
);

/** Runs `requests` in order. An error specific to one leg is thrown after the rest have run. */
async function runRequests(requests) {
  const errors = [];
  for (const sendRequest of requests) {
    try {
      await sendRequest();
    } catch (error) {
      if (SERVER_WIDE_ERROR_CODES.includes(error.code)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Returns a function that makes the server's watches equal to the expected watches. */
export function createWatchReconciler({ api, store, persistor }) {
  // Not persisted: repeating each PUT once per launch restores a watch that the server dropped.
  const sentTokensByWatchId = new Map();

  async function deleteDevice(deviceKey) {
    await api.deleteDevice(deviceKey);
    store.dispatch(deviceDeleted(deviceKey));
  }

  async function deleteWatch(watch) {
    sentTokensByWatchId.delete(getWatchId(watch));
    await api.deleteWatch(watch);
    store.dispatch(watchDeleted(watch));
  }

  async function putWatch(watch) {
    // Persisted first, because the server may apply a request whose response is lost.
    store.dispatch(watchRequested(watch));
    await persistor.flush();
    try {
      await api.putWatch(watch);
    } catch (error) {
      if (!UNKNOWN_LEG_ERROR_CODES.includes(error.code)) throw error;
    }
    sentTokensByWatchId.set(getWatchId(watch), watch.pushToken);
  }

  return async function reconcileWatches() {
    const state = store.getState();
    const expectedWatches = selectExpectedWatches(state);
    if (expectedWatches === null) return;

    const { deviceKey } = selectPreferences(state);
    const expectedWatchIds = expectedWatches.map(getWatchId);
    const recordedWatches = Object.values(state.watches);
    const previousDeviceKeys = new Set(
      recordedWatches.map((watch) => watch.deviceKey).filter((key) => key !== deviceKey),
    );
    const obsoleteWatches = recordedWatches.filter(
      (watch) => watch.deviceKey === deviceKey && !expectedWatchIds.includes(getWatchId(watch)),
    );
    const unsentWatches = expectedWatches.filter(
      (watch) => sentTokensByWatchId.get(getWatchId(watch)) !== watch.pushToken,
    );

    // Deletions go first, so that the device stays within the server's watch limit.
    await runRequests([
      ...[...previousDeviceKeys].map((key) => () => deleteDevice(key)),
      ...obsoleteWatches.map((watch) => () => deleteWatch(watch)),
      ...unsentWatches.map((watch) => () => putWatch(watch)),
    ]);
  };
}
