import { createAlertState, evaluateAlerts } from "@chocks/core/alerts";
import { isAnyOf } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import { combineCleanups } from "../state/combineCleanups";
import { getReportQueryOptions } from "../state/reportQuery";
import { alertsEvaluated } from "../state/slices/alertStates";
import { alertsToggled, reportReceived } from "../state/slices/flights";
import { bannerQueued, clockTicked } from "../state/slices/session";
import { acceptAlert } from "./acceptAlert";

function raiseAlerts(store, flightId) {
  const { reports, alertStates } = store.getState();
  const report = reports[flightId];
  if (!report) return;

  const now = Date.now();
  const previousState = alertStates[flightId]?.state ?? createAlertState(report);
  const { state, alerts, heldUntil } = evaluateAlerts({ state: previousState, report, now });
  store.dispatch(alertsEvaluated({ flightId, state, heldUntil }));

  for (const { type, body } of alerts) {
    const event = { id: randomUUID(), flightId, type, body, sentAt: new Date(now).toISOString() };
    if (acceptAlert(store, event)) store.dispatch(bannerQueued(event));
  }
}

async function raiseHeldAlerts(services, now) {
  const dueFlightIds = Object.entries(services.store.getState().alertStates)
    .filter(([, { heldUntil }]) => heldUntil !== null && heldUntil <= now)
    .map(([flightId]) => flightId);

  await Promise.all(
    dueFlightIds.map(async (flightId) => {
      // The cached report can be hours old after a return to the foreground, so refresh it first.
      await services.queryClient.prefetchQuery(getReportQueryOptions(services, flightId));
      raiseAlerts(services.store, flightId);
    }),
  );
}

/** Applies the server's alert rules to the app's own refreshes. Returns a function that stops. */
export function startInAppAlerts(services) {
  return combineCleanups([
    services.startListening({
      matcher: isAnyOf(reportReceived, alertsToggled),
      effect: ({ payload }) => raiseAlerts(services.store, payload.flightId),
    }),
    services.startListening({
      actionCreator: clockTicked,
      effect: ({ payload: now }) => raiseHeldAlerts(services, now),
    }),
  ]);
}
