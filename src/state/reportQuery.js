import { isOlderReport } from "./reportAge";
import { selectEntry } from "./selectors";
import { reportNotFound, reportReceived } from "./slices/flights";

/** The server responds with these codes once it no longer serves a leg. */
export const UNKNOWN_LEG_ERROR_CODES = ["flight_not_found", "date_out_of_range"];

function storeReport(store, flightId, report) {
  const entry = selectEntry(store.getState(), flightId);
  if (entry === null) return;
  // Server processes cache separately, so a later response can carry older data.
  if (entry.report !== null && isOlderReport(report, entry.report)) return;
  store.dispatch(reportReceived({ flightId, report, receivedAt: new Date().toISOString() }));
}

async function fetchAndStoreReport({ api, store }, flightId, signal) {
  const entry = selectEntry(store.getState(), flightId);
  if (entry === null || entry.isCompleted) return;
  try {
    const report = await api.fetchReport(entry.flight.legId);
    if (!signal.aborted) storeReport(store, flightId, report);
  } catch (error) {
    if (UNKNOWN_LEG_ERROR_CODES.includes(error.code)) {
      store.dispatch(reportNotFound({ flightId, receivedAt: new Date().toISOString() }));
    }
    throw error;
  }
}

/** The query tracks only the request's state. The report itself goes to the persisted store. */
export function getReportQueryOptions(services, flightId) {
  return {
    queryKey: ["report", flightId],
    async queryFn({ signal }) {
      await fetchAndStoreReport(services, flightId, signal);
      return null;
    },
  };
}

/** Refreshes a flight now, superseding a pending request. A failure becomes the query's error. */
export async function refreshFlight(services, flightId) {
  const options = getReportQueryOptions(services, flightId);
  await services.queryClient.cancelQueries({ queryKey: options.queryKey });
  await services.queryClient.prefetchQuery(options);
}
