import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

export function useIsOffline() {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
