import { MS_PER_MINUTE } from "@chocks/core/time";
import { focusManager, MutationObserver, onlineManager } from "@tanstack/react-query";

import { combineCleanups } from "../state/combineCleanups";
import { clockTicked } from "../state/slices/session";
import { createWatchReconciler, selectExpectedWatches } from "./watchReconciler";

const RETRY_INTERVAL_MS = MS_PER_MINUTE;

function haveExpectedWatchesChanged(_action, state, previousState) {
  return (
    JSON.stringify(selectExpectedWatches(state)) !==
    JSON.stringify(selectExpectedWatches(previousState))
  );
}

/** Decides when the server's watches are reconciled. Returns a function that stops. */
export function startWatchSync(services) {
  // Mutations in one scope run serially, so a DELETE never overtakes the PUT before it.
  const observer = new MutationObserver(services.queryClient, {
    scope: { id: "watchSync" },
    mutationFn: createWatchReconciler(services),
  });

  function enqueueSync() {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    observer.mutate().catch((error) => console.warn(`Watch sync failed: ${error.message}`));
  }

  function retryFailedSync({ payload: now }) {
    const { isError, submittedAt } = observer.getCurrentResult();
    if (isError && now - submittedAt >= RETRY_INTERVAL_MS) enqueueSync();
  }

  return combineCleanups([
    focusManager.subscribe(enqueueSync),
    onlineManager.subscribe(enqueueSync),
    services.startListening({ predicate: haveExpectedWatchesChanged, effect: enqueueSync }),
    services.startListening({ actionCreator: clockTicked, effect: retryFailedSync }),
  ]);
}
