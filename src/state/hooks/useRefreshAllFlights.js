import { useMutation, useQueries } from "@tanstack/react-query";
import { shallowEqual, useSelector } from "react-redux";

import { getReportQueryOptions, refreshFlight } from "../reportQuery";
import { selectActiveEntries } from "../selectors";
import { useServices } from "./useServices";

function selectActiveFlightIds(state) {
  return selectActiveEntries(state).map(({ flight }) => flight.id);
}

function findFirstFailure(results) {
  const failedIndex = results.findIndex((result) => result.error);
  return { failedIndex, errorCode: results[failedIndex]?.error.code ?? null };
}

/** Refreshes every active flight on `refresh()`. `errorCode` is that of `failedFlightId`. */
export function useRefreshAllFlights() {
  const services = useServices();
  const flightIds = useSelector(selectActiveFlightIds, shallowEqual);
  const { failedIndex, errorCode } = useQueries({
    // Disabled observers read the queries' state without starting requests.
    queries: flightIds.map((id) => ({ ...getReportQueryOptions(services, id), enabled: false })),
    combine: findFirstFailure,
  });
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => Promise.all(flightIds.map((id) => refreshFlight(services, id))),
  });

  return {
    refresh: () => mutateAsync(),
    isRefreshing: isPending,
    errorCode,
    failedFlightId: flightIds[failedIndex] ?? null,
  };
}
