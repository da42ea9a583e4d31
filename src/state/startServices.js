import { focusManager, QueryClient } from "@tanstack/react-query";

import { startInAppAlerts } from "../alerts/inAppAlerts";
import { startPushAlerts } from "../alerts/pushAlerts";
import { startPushRegistration } from "../alerts/pushRegistration";
import { startWatchSync } from "../alerts/watchSync";
import { assertPushChannel } from "../pushChannel";
import { combineCleanups } from "./combineCleanups";
import { startClock, subscribeToAppState, subscribeToConnectivity } from "./deviceEvents";
import { createStore } from "./store";
import { createValidatedApi } from "./validatedApi";

function createQueryClient() {
  // In networkMode "always", an offline request fails at once instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: () => focusManager.isFocused(),
        retry: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Starts everything that runs outside React. `push` is a PushChannel or null. */
export function startServices({ api, push }) {
  if (push) assertPushChannel(push);
  const services = {
    ...createStore(),
    api: createValidatedApi(api),
    push,
    queryClient: createQueryClient(),
  };

  const stop = combineCleanups([
    subscribeToConnectivity(services),
    subscribeToAppState(services),
    startClock(services),
    ...(push
      ? [startPushAlerts(services), startWatchSync(services), startPushRegistration(services)]
      : [startInAppAlerts(services)]),
  ]);
  return { ...services, stop };
}
