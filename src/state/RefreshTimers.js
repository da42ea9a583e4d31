import { useQuery } from "@tanstack/react-query";
import { shallowEqual, useSelector } from "react-redux";

import { getEntryRefreshIntervalMs } from "./completion";
import { useNow } from "./hooks/useNow";
import { useServices } from "./hooks/useServices";
import { getReportQueryOptions } from "./reportQuery";
import { selectActiveEntries } from "./selectors";

function RefreshTimer({ flightId, intervalMs }) {
  useQuery({
    ...getReportQueryOptions(useServices(), flightId),
    refetchInterval: intervalMs,
    notifyOnChangeProps: [],
  });
  return null;
}

/** Keeps every active flight's query mounted, whichever screen is showing. Renders nothing. */
export function RefreshTimers() {
  const entries = useSelector(selectActiveEntries, shallowEqual);
  const now = useNow();
  return entries.map((entry) => (
    <RefreshTimer
      key={entry.flight.id}
      flightId={entry.flight.id}
      intervalMs={getEntryRefreshIntervalMs(entry, now)}
    />
  ));
}
