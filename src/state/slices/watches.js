import { createSlice } from "@reduxjs/toolkit";

export function getWatchId({ deviceKey, legId }) {
  return `${deviceKey}:${legId}`;
}

/**
 * Every `{ deviceKey, legId }` that the server may be watching, by watch id. A record outlives its
 * flight until the server confirms the deletion, which makes this slice the unwatch queue.
 */
export const watchesSlice = createSlice({
  name: "watches",
  initialState: {},
  reducers: {
    watchRequested(watches, { payload: { deviceKey, legId } }) {
      watches[getWatchId({ deviceKey, legId })] ??= { deviceKey, legId };
    },
    watchDeleted(watches, { payload: watch }) {
      delete watches[getWatchId(watch)];
    },
    deviceDeleted(watches, { payload: deviceKey }) {
      for (const [watchId, watch] of Object.entries(watches)) {
        if (watch.deviceKey === deviceKey) delete watches[watchId];
      }
    },
  },
});

export const { deviceDeleted, watchDeleted, watchRequested } = watchesSlice.actions;
