import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";

import { selectFlightIdByLegId } from "../selectors";
import { tapHandled } from "../slices/session";

/**
 * Calls `onOpenFlight(flightId)` for each tapped notification, including one tapped before mount.
 * A tap on a flight that is no longer saved is ignored.
 */
export function useAlertTap(onOpenFlight) {
  const store = useStore();
  const tappedLegId = useSelector((state) => state.session.tappedLegId);

  useEffect(() => {
    if (tappedLegId === null) return;
    store.dispatch(tapHandled());
    const flightId = selectFlightIdByLegId(store.getState(), tappedLegId);
    if (flightId !== null) onOpenFlight(flightId);
  }, [onOpenFlight, store, tappedLegId]);
}
