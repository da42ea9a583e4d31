import { createSlice } from "@reduxjs/toolkit";

import { addCascadingDeletes } from "./flights";

const MAX_EVENTS_PER_FLIGHT = 100;

/** The AlertEvents already shown, by flight id. They identify a repeated delivery. */
export const alertEventsSlice = createSlice({
  name: "alertEvents",
  initialState: {},
  reducers: {
    alertShown(eventsByFlightId, { payload: event }) {
      const events = eventsByFlightId[event.flightId] ?? [];
      eventsByFlightId[event.flightId] = [...events, event].slice(-MAX_EVENTS_PER_FLIGHT);
    },
  },
  extraReducers: addCascadingDeletes,
});

export const { alertShown } = alertEventsSlice.actions;
