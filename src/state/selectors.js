import { ALERT_TYPES } from "@chocks/core/apiSchemas";
import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import { isFlightCompleted } from "./completion";
import { selectPreferences } from "./slices/preferences";

// Memoized, so that refreshing one flight leaves the other entries referentially equal.
const buildEntry = weakMapMemoize((record, report, timeline, isCompleted) => ({
  flight: record.flight,
  leg: report?.leg ?? record.leg,
  report,
  changes: timeline?.changes ?? [],
  isCompleted,
}));

function compareEntries(first, second) {
  if (first.isCompleted !== second.isCompleted) return first.isCompleted ? 1 : -1;
  const differenceMs = Date.parse(first.leg.schedDep) - Date.parse(second.leg.schedDep);
  if (differenceMs === 0) return first.leg.legId < second.leg.legId ? -1 : 1;
  return first.isCompleted ? -differenceMs : differenceMs;
}

export function selectNow(state) {
  return state.session.now;
}

/**
 * Returns `{ flight, leg, report, changes, isCompleted }` for each saved flight: active flights by
 * soonest scheduled departure, then completed flights by most recent.
 */
export const selectEntries = createSelector(
  [(state) => state.flights, (state) => state.reports, (state) => state.timelines, selectNow],
  (flights, reports, timelines, now) =>
    Object.entries(flights)
      .map(([flightId, record]) => {
        const report = reports[flightId] ?? null;
        const isCompleted = isFlightCompleted({ ...record, report }, now);
        return buildEntry(record, report, timelines[flightId], isCompleted);
      })
      .sort(compareEntries),
);

export const selectActiveEntries = createSelector([selectEntries], (entries) =>
  entries.filter((entry) => !entry.isCompleted),
);

/** Returns the entries for which at least one alert type is enabled. */
export const selectAlertEntries = createSelector(
  [selectActiveEntries, selectPreferences],
  (entries, preferences) => {
    const isAnyTypeEnabled = ALERT_TYPES.some((type) => preferences[type]);
    return entries.filter(({ flight }) => isAnyTypeEnabled && flight.alertsOn);
  },
);

export function selectEntry(state, flightId) {
  return selectEntries(state).find(({ flight }) => flight.id === flightId) ?? null;
}

export function selectFlightIdByLegId(state, legId) {
  return selectEntries(state).find(({ flight }) => flight.legId === legId)?.flight.id ?? null;
}

export function selectFlightIdByNumber(state, { carrierCode, flightNumber, serviceDate }) {
  const entry = selectEntries(state).find(
    ({ flight }) =>
      flight.carrierCode === carrierCode &&
      flight.flightNumber === flightNumber &&
      flight.serviceDate === serviceDate,
  );
  return entry?.flight.id ?? null;
}

export function selectIsAtLimit(state) {
  return Object.keys(state.flights).length >= MAX_SAVED_FLIGHTS;
}
