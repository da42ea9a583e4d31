import { ALERT_TYPES } from "@chocks/core/apiSchemas";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { combineCleanups } from "../state/combineCleanups";
import { selectAlertEntries } from "../state/selectors";
import { alertsToggled, flightSaved } from "../state/slices/flights";
import { preferenceChanged } from "../state/slices/preferences";
import { permissionChanged } from "../state/slices/session";

/** Copies the channel's current permission and token to the store. */
export async function updatePushRegistration({ push, store, rehydration }, { shouldPrompt }) {
  await rehydration;
  try {
    const permission = await push.requestPermission({ shouldPrompt });
    store.dispatch(permissionChanged(permission));
    if (permission !== "granted") return;
    store.dispatch(preferenceChanged({ key: "pushToken", value: await push.getToken() }));
  } catch (error) {
    console.error("Failed to read the push permission or token", error);
  }
}

function isAlertOptIn(action) {
  if (alertsToggled.match(action)) return action.payload.alertsOn;
  if (preferenceChanged.match(action)) {
    return ALERT_TYPES.includes(action.payload.key) && action.payload.value;
  }
  return flightSaved.match(action);
}

function shouldPromptAfter(action, state) {
  return (
    isAlertOptIn(action) &&
    state.session.permission === "undetermined" &&
    selectAlertEntries(state).length > 0
  );
}

/**
 * Prompts for permission when the user first enables alerts. Permission and token can change
 * outside the app, so both are read again on each return and reconnection.
 * Returns a function that stops.
 */
export function startPushRegistration(services) {
  function updateWithoutPrompt() {
    if (focusManager.isFocused()) updatePushRegistration(services, { shouldPrompt: false });
  }

  updateWithoutPrompt();
  return combineCleanups([
    focusManager.subscribe(updateWithoutPrompt),
    onlineManager.subscribe(updateWithoutPrompt),
    services.startListening({
      predicate: shouldPromptAfter,
      effect: () => updatePushRegistration(services, { shouldPrompt: true }),
    }),
  ]);
}
