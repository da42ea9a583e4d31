import { MS_PER_HOUR } from "@chocks/core/time";
import { useQuery } from "@tanstack/react-query";

import { useServices } from "./useServices";

export function useTrackRecord() {
  const { api } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ["trackRecord"],
    queryFn: () => api.fetchTrackRecord(),
    staleTime: MS_PER_HOUR,
  });

  return {
    trackRecord: data ?? null,
    errorCode: error?.code ?? null,
    refresh: () => refetch(),
  };
}
