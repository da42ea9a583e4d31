import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { alertsToggled, allDataCleared, flightDeleted } from "../slices/flights";

export function useFlightActions() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      deleteFlight(flightId) {
        dispatch(flightDeleted(flightId));
      },
      setAlertsOn(flightId, alertsOn) {
        dispatch(alertsToggled({ flightId, alertsOn }));
      },
      clearAllData() {
        dispatch(allDataCleared());
      },
    }),
    [dispatch],
  );
}
