import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { bannerDismissed } from "../slices/session";

/** Returns the oldest in-app AlertEvent, or null. Dismissing it reveals the next. */
export function useAlertBanner() {
  const dispatch = useDispatch();
  const alert = useSelector((state) => state.session.bannerQueue[0] ?? null);
  const dismissAlert = useCallback(() => {
    if (alert) dispatch(bannerDismissed(alert.id));
  }, [alert, dispatch]);

  return { alert, dismissAlert };
}
