import { createSlice } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import { getUpdateTime } from "../reportAge";

function createTrackedFlight(leg) {
  const { carrierCode, flightNumber, serviceDate, legId, originIata, destIata } = leg;
  return {
    id: randomUUID(),
    carrierCode,
    flightNumber,
    serviceDate,
    legId,
    originIata,
    destIata,
    alertsOn: true,
    createdAt: new Date().toISOString(),
    lastFetchedAt: null,
  };
}

/** `{ flight, leg, lastResponseAt }` by flight id. */
export const flightsSlice = createSlice({
  name: "flights",
  initialState: {},
  reducers: {
    flightSaved: {
      prepare: (leg) => ({
        payload: { flight: createTrackedFlight(leg), leg, lastResponseAt: null },
      }),
      reducer(flights, { payload }) {
        flights[payload.flight.id] = payload;
      },
    },
    alertsToggled(flights, { payload: { flightId, alertsOn } }) {
      if (flights[flightId]) flights[flightId].flight.alertsOn = alertsOn;
    },
    reportReceived(flights, { payload: { flightId, report, receivedAt } }) {
      flights[flightId].flight.lastFetchedAt = new Date(getUpdateTime(report)).toISOString();
      flights[flightId].lastResponseAt = receivedAt;
    },
    reportNotFound(flights, { payload: { flightId, receivedAt } }) {
      if (flights[flightId]) flights[flightId].lastResponseAt = receivedAt;
    },
    flightDeleted: deleteFlightRecord,
    allDataCleared: {
      prepare: () => ({ payload: { deviceKey: randomUUID() } }),
      reducer: () => ({}),
    },
  },
});

export const {
  alertsToggled,
  allDataCleared,
  flightDeleted,
  flightSaved,
  reportNotFound,
  reportReceived,
} = flightsSlice.actions;

function deleteFlightRecord(records, { payload: flightId }) {
  delete records[flightId];
}

/** Makes a slice that is keyed by flight id delete its records along with their flights. */
export function addCascadingDeletes(builder) {
  return builder.addCase(flightDeleted, deleteFlightRecord).addCase(allDataCleared, () => ({}));
}
