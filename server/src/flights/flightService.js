import { ApiError } from "@chocks/core/apiError";
import { parseLegId } from "@chocks/core/legId";
import { isDateInRangeInAnyZone } from "@chocks/core/serviceDate";
import { MS_PER_DAY } from "@chocks/core/time";
import { LRUCache } from "lru-cache";

import { attachSummary } from "./buildReport.js";
import { buildLeg } from "./buildSnapshot.js";
import { createCacheDatabase } from "./cache/cacheDatabase.js";
import { createRecordStore } from "./cache/recordStore.js";
import { createReportStore } from "./cache/reportStore.js";
import { createInputLoader } from "./inputLoader.js";
import { createReportLoader } from "./reportLoader.js";
import { createStatusLookup } from "./statusLookup.js";

const MAX_CACHED_REPORT_COUNT = 5000;
// A long or late flight is still under way after its date can no longer be looked up.
const PAST_DATE_ALLOWANCE_MS = 2 * MS_PER_DAY;

function parseRequestedLeg(legId, now) {
  const leg = parseLegId(legId);
  if (leg === null) {
    throw new ApiError("invalid_request", "legId must have the form UA-1542-2027-01-07-ORD");
  }
  const isInRange =
    isDateInRangeInAnyZone(leg.serviceDate, now) ||
    isDateInRangeInAnyZone(leg.serviceDate, now - PAST_DATE_ALLOWANCE_MS);
  if (!isInRange) throw new ApiError("date_out_of_range", "Date out of range");
  return leg;
}

/** Serves legs and reports to the routes and the watches. Its methods reject with an ApiError. */
export function createFlightService(dependencies) {
  const { clock, pool, logger, summaryService } = dependencies;
  const { runQuery, close } = createCacheDatabase({ pool, logger });
  const recordStore = createRecordStore({ runQuery, clock });
  const reportStore = createReportStore({ runQuery, clock });
  const statusLookup = createStatusLookup({ ...dependencies, recordStore });
  const inputLoader = createInputLoader({ ...dependencies, recordStore });
  const reportLoader = createReportLoader({
    ...dependencies,
    statusLookup,
    inputLoader,
    reportStore,
  });

  const reportEntries = new LRUCache({
    max: MAX_CACHED_REPORT_COUNT,
    ignoreFetchAbort: true,
    async fetchMethod(legId, staleEntry) {
      const leg = parseRequestedLeg(legId, clock.now());
      return reportLoader.loadReport({ legId, leg, cachedReport: staleEntry?.report ?? null });
    },
  });

  summaryService.onSummaryReady((legId) => {
    const entry = reportEntries.peek(legId);
    if (entry) entry.report = attachSummary(entry.report, { summaryService, logger });
  });

  async function findLegs(query) {
    const flights = await statusLookup.findFlights(query);
    return flights.map(buildLeg);
  }

  /** Returns the same object until the report changes, so callers can memoise on its identity. */
  async function getReport(legId) {
    const cachedEntry = reportEntries.peek(legId);
    const forceRefresh = cachedEntry !== undefined && clock.now() >= cachedEntry.expiresAt;
    const { report } = await reportEntries.fetch(legId, { forceRefresh });
    return report;
  }

  async function deleteExpiredReports() {
    await reportStore.deleteExpiredReports();
    await recordStore.deleteExpiredRecords();
  }

  return { findLegs, getReport, deleteExpiredReports, close };
}
