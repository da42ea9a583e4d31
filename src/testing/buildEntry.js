import { buildReport } from "@chocks/core/testing/buildReport";

/** Returns a saved flight as `useSavedFlight` does. `reportOverrides` go to `buildReport`. */
export function buildEntry({ isCompleted = false, ...reportOverrides } = {}) {
  const report = buildReport(reportOverrides);
  const flight = { id: report.leg.legId, lastFetchedAt: report.snapshot.fetchedAt };
  return { flight, leg: report.leg, report, changes: [], isCompleted };
}
