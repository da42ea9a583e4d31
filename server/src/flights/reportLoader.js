import { MS_PER_MINUTE } from "@chocks/core/time";

import { assembleFacts } from "./assembleFacts.js";
import { buildReport } from "./buildReport.js";
import { getRetryDelayMs, isInLiveWindow } from "./freshness.js";

// Counted from the start of a load. With the follow-up requests, a report waits at most 2.5 s.
const INPUT_DEADLINE_MS = 1700;
const MIN_INPUT_TIMEOUT_MS = 300;
// The forecast depends on the time and on airport data, so it ages faster than a distant status.
const REPORT_MAX_AGE_MS = 5 * MS_PER_MINUTE;
const INCOMPLETE_REPORT_MAX_AGE_MS = 5000;

/** Another process may have stored a newer report. Either argument may be null. */
function selectNewerReport(cachedReport, storedReport) {
  if (cachedReport === null || storedReport === null) return cachedReport ?? storedReport;
  const isStoredNewer =
    Date.parse(storedReport.snapshot.fetchedAt) > Date.parse(cachedReport.snapshot.fetchedAt);
  return isStoredNewer ? storedReport : cachedReport;
}

/** Builds `{ report, expiresAt }` for a leg, from the sources or else from its last good report. */
export function createReportLoader(dependencies) {
  const { statusLookup, inputLoader, reportStore, clock, config } = dependencies;

  async function saveReport(facts, { fetchedAt }) {
    const report = buildReport({ facts, fetchedAt }, dependencies);
    await reportStore.writeReport(report);
    return report;
  }

  async function loadCurrentReport(status, timeoutMs) {
    const { inputs, isComplete } = await inputLoader.loadInputs(status, timeoutMs);
    const report = await saveReport(assembleFacts(inputs), status);
    const maxAgeMs = isComplete ? REPORT_MAX_AGE_MS : INCOMPLETE_REPORT_MAX_AGE_MS;
    return { report, expiresAt: Math.min(status.expiresAt, inputs.now + maxAgeMs) };
  }

  /** Rebuilds `lastReport` from its expired status only if a position shows the inbound's progress. */
  async function updateFromPosition(leg, lastReport) {
    const { snapshot, prediction } = lastReport;
    if (prediction === null || !isInLiveWindow(snapshot, clock.now())) return lastReport;
    const status = statusLookup.peekStatus(leg);
    if (status?.fetchedAt !== Date.parse(snapshot.fetchedAt)) return lastReport;

    const { inputs } = await inputLoader.loadInputs(status, MIN_INPUT_TIMEOUT_MS);
    const seenAt = inputs.position?.seenAt ?? -Infinity;
    // An old position must not renew `generatedAt`, from which the app marks a forecast outdated.
    if (seenAt <= Date.parse(prediction.generatedAt)) return lastReport;

    const facts = assembleFacts(inputs);
    const isPositionApplied = facts.previousLegs[0]?.liveUpdatedAt === seenAt;
    return isPositionApplied ? saveReport(facts, status) : lastReport;
  }

  /**
   * `leg` is `legId` parsed. `cachedReport` is the expired report in memory, or null. Only the feed
   * client's timeout limits the status call: a shorter one would discard every slow response.
   */
  async function loadReport({ legId, leg, cachedReport }) {
    const startedAt = performance.now();
    let status;
    try {
      status = await statusLookup.fetchStatus(leg);
    } catch (error) {
      if (error.code === "flight_not_found") throw error;
      const lastReport = selectNewerReport(cachedReport, await reportStore.readReport(legId));
      if (lastReport === null) throw error;
      const report = await updateFromPosition(leg, lastReport);
      return { report, expiresAt: clock.now() + getRetryDelayMs(config) };
    }
    const remainingMs = INPUT_DEADLINE_MS - (performance.now() - startedAt);
    return loadCurrentReport(status, Math.max(remainingMs, MIN_INPUT_TIMEOUT_MS));
  }

  return { loadReport };
}
