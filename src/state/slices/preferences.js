import { ALERT_TYPES } from "@chocks/core/apiSchemas";
import { createSelector, createSlice } from "@reduxjs/toolkit";

import { allDataCleared } from "./flights";

const DEFAULT_PREFERENCES = {
  ...Object.fromEntries(ALERT_TYPES.map((type) => [type, true])),
  timeMode: "local",
  units: "kt_mi",
  pushToken: null,
  deviceKey: null,
};

/** Holds only the values that were set, so a default is never written over a stored value. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {},
  reducers: {
    preferenceChanged(preferences, { payload: { key, value } }) {
      preferences[key] = value;
    },
  },
  extraReducers(builder) {
    builder.addCase(allDataCleared, (preferences, { payload }) => {
      preferences.deviceKey = payload.deviceKey;
    });
  },
});

export const { preferenceChanged } = preferencesSlice.actions;

export const selectPreferences = createSelector([(state) => state.preferences], (preferences) => ({
  ...DEFAULT_PREFERENCES,
  ...preferences,
}));
