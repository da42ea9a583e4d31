import { createSlice } from "@reduxjs/toolkit";

import { readClockSettings } from "../../clockSettings";
import { allDataCleared, flightDeleted } from "./flights";

/** State that lasts for one launch and is not persisted. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: () => ({
    now: Date.now(),
    clockSettings: readClockSettings(),
    // Null until the push channel has been queried.
    permission: null,
    bannerQueue: [],
    tappedLegId: null,
    hasReadFailed: false,
    hasWriteFailed: false,
  }),
  reducers: {
    clockTicked(session, { payload: now }) {
      session.now = now;
    },
    clockSettingsRead(session, { payload: clockSettings }) {
      Object.assign(session.clockSettings, clockSettings);
    },
    permissionChanged(session, { payload: permission }) {
      session.permission = permission;
    },
    bannerQueued(session, { payload: event }) {
      session.bannerQueue.push(event);
    },
    bannerDismissed(session, { payload: eventId }) {
      session.bannerQueue = session.bannerQueue.filter((event) => event.id !== eventId);
    },
    notificationTapped(session, { payload: legId }) {
      session.tappedLegId = legId;
    },
    tapHandled(session) {
      session.tappedLegId = null;
    },
    storageReadFailed(session) {
      session.hasReadFailed = true;
    },
    storageWriteSettled(session, { payload: { hasFailed } }) {
      session.hasWriteFailed = hasFailed;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(flightDeleted, (session, { payload: flightId }) => {
        session.bannerQueue = session.bannerQueue.filter((event) => event.flightId !== flightId);
      })
      .addCase(allDataCleared, (session) => {
        session.bannerQueue = [];
      });
  },
});

export const {
  bannerDismissed,
  bannerQueued,
  clockSettingsRead,
  clockTicked,
  notificationTapped,
  permissionChanged,
  storageReadFailed,
  storageWriteSettled,
  tapHandled,
} = sessionSlice.actions;
