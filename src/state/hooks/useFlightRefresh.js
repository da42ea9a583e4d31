import { useMutation, useQuery } from "@tanstack/react-query";

import { getReportQueryOptions, refreshFlight } from "../reportQuery";
import { useSavedFlight } from "./useSavedFlight";
import { useServices } from "./useServices";

/** Refreshes a flight on mount and on `refresh()`. `isRefreshing` covers only the latter. */
export function useFlightRefresh(flightId) {
  const services = useServices();
  const entry = useSavedFlight(flightId);
  const isActive = entry !== null && !entry.isCompleted;
  const { error } = useQuery({ ...getReportQueryOptions(services, flightId), enabled: isActive });
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => refreshFlight(services, flightId),
  });

  return {
    refresh: () => mutateAsync(),
    isRefreshing: isPending,
    errorCode: isActive ? (error?.code ?? null) : null,
  };
}
