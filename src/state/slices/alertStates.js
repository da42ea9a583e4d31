import { createSlice } from "@reduxjs/toolkit";

import { addCascadingDeletes, alertsToggled } from "./flights";

/** `{ state, heldUntil }` from `evaluateAlerts`, by flight id. Used only without a push channel. */
export const alertStatesSlice = createSlice({
  name: "alertStates",
  initialState: {},
  reducers: {
    alertsEvaluated(alertStates, { payload: { flightId, state, heldUntil } }) {
      alertStates[flightId] = { state, heldUntil };
    },
  },
  extraReducers(builder) {
    // Baselines restart when alerts are switched on, as they do for a new watch on the server.
    addCascadingDeletes(builder).addCase(alertsToggled, (alertStates, { payload }) => {
      delete alertStates[payload.flightId];
    });
  },
});

export const { alertsEvaluated } = alertStatesSlice.actions;
