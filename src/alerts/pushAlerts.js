import { alertSchema } from "@chocks/core/apiSchemas";
import { focusManager } from "@tanstack/react-query";
import { z } from "zod";

import { combineCleanups } from "../state/combineCleanups";
import { refreshFlight } from "../state/reportQuery";
import { selectFlightIdByLegId } from "../state/selectors";
import { notificationTapped } from "../state/slices/session";
import { acceptAlert } from "./acceptAlert";

function parseAlert(payload) {
  const result = alertSchema.safeParse(payload);
  if (result.success) return result.data;
  console.error(`Rejected a malformed alert: ${z.prettifyError(result.error)}`);
  return null;
}

/** Resolves with whether the channel should show a notification for `payload`. */
async function handleReceive(services, payload) {
  const alert = parseAlert(payload);
  if (alert === null) return false;

  await services.rehydration;
  const { legId, ...alertFields } = alert;
  const flightId = selectFlightIdByLegId(services.store.getState(), legId);
  if (flightId === null) return false;

  if (focusManager.isFocused()) refreshFlight(services, flightId);
  const shouldShow = acceptAlert(services.store, { ...alertFields, flightId });
  // The system may suspend a background launch as soon as this handler resolves.
  await services.persistor.flush();
  return shouldShow;
}

function handleTap({ store }, payload) {
  const alert = parseAlert(payload);
  if (alert !== null) store.dispatch(notificationTapped(alert.legId));
}

/** Registers the push channel's handlers. Returns a function that unregisters them. */
export function startPushAlerts(services) {
  return combineCleanups([
    services.push.onReceive((payload) => handleReceive(services, payload)),
    services.push.onTap((payload) => handleTap(services, payload)),
  ]);
}
