// Each exported function returns a function that stops what it started.
import { MS_PER_MINUTE } from "@chocks/core/time";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { readClockSettings } from "../clockSettings";
import { clockSettingsRead, clockTicked } from "./slices/session";

const CLOCK_TICK_INTERVAL_MS = 15_000;
// By default, NetInfo on every iPhone would call a failing server every 5 seconds.
const UNREACHABLE_CHECK_INTERVAL_MS = 30_000;
const REACHABLE_CHECK_INTERVAL_MS = 5 * MS_PER_MINUTE;

function updateClock(store) {
  // Polled, because expo-localization emits no event for these settings on Android.
  store.dispatch(clockSettingsRead(readClockSettings()));
  store.dispatch(clockTicked(Date.now()));
}

export function subscribeToConnectivity({ api, queryClient }) {
  // The default reachability URL is a third party's.
  NetInfo.configure({
    reachabilityUrl: api.healthUrl,
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShouldRun: () => api.healthUrl !== null,
    reachabilityShortTimeout: UNREACHABLE_CHECK_INTERVAL_MS,
    reachabilityLongTimeout: REACHABLE_CHECK_INTERVAL_MS,
  });

  let wasReachable = null;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // An unreachable server is not "offline": the user gets a retry button instead of the banner.
    onlineManager.setOnline(isConnected !== false);
    // Signing in to a captive portal restores reachability without changing the connection.
    if (wasReachable === false && isInternetReachable && focusManager.isFocused()) {
      queryClient.refetchQueries({ type: "active" }, { cancelRefetch: false });
    }
    // On iOS, isInternetReachable is null while a check is in progress.
    wasReachable = isInternetReachable ?? wasReachable;
  });
}

export function subscribeToAppState({ store, persistor, queryClient }) {
  // iOS reports "inactive" under system dialogs, while the app is still on screen.
  focusManager.setFocused(AppState.currentState !== "background");

  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      updateClock(store);
      // iOS does not deliver network changes to an app in the background.
      NetInfo.refresh();
    } else {
      persistor.flush();
    }
    // A request suspended with the app would time out on return, in place of a new refresh.
    if (appState === "background") queryClient.cancelQueries();
    focusManager.setFocused(appState !== "background");
  });
  return () => subscription.remove();
}

export function startClock({ store }) {
  const intervalId = setInterval(() => {
    if (focusManager.isFocused()) updateClock(store);
  }, CLOCK_TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
