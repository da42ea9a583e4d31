import { ApiError } from "@chocks/core/apiError";
import { parseLegId } from "@chocks/core/legId";
import { isDateInRangeInAnyZone } from "@chocks/core/serviceDate";

import { buildScenarioReport, mergeReport } from "./scenarioReport.js";
import { SCENARIOS } from "./scenarios.js";
import { createStandInWatches } from "./standInWatches.js";
import { TRACK_RECORD } from "./trackRecord.js";

function setFetchTime(report, now) {
  const generatedAt = new Date(now).toISOString();
  return mergeReport(report, {
    snapshot: { fetchedAt: generatedAt },
    prediction: report.prediction && { generatedAt },
    summary: { generatedAt },
  });
}

/**
 * Returns the functions of src/api.js over fixed JSON, plus functions that change the responses.
 * Every scenario exists on every allowed date.
 */
export function createStandInApi({ clock }) {
  const anchorTime = clock.now();
  const reportOverrides = new Map();
  let trackRecord = TRACK_RECORD;
  let failureCode = null;

  function getScenarioReport(scenarioName, serviceDate = null) {
    return buildScenarioReport(scenarioName, { now: clock.now(), anchorTime, serviceDate });
  }

  function findReports(query) {
    const scenarioReports = Object.keys(SCENARIOS)
      .filter((name) => SCENARIOS[name].flightNumber === query.flightNumber)
      .map((name) => getScenarioReport(name, query.serviceDate))
      .filter(({ leg }) => !reportOverrides.has(leg.legId));
    return [...scenarioReports, ...reportOverrides.values()]
      .filter(({ leg }) => Object.entries(query).every(([key, value]) => leg[key] === value))
      .sort((first, second) => Date.parse(first.leg.schedDep) - Date.parse(second.leg.schedDep));
  }

  function requireReports(query) {
    const reports = findReports(query);
    if (reports.length > 0) return reports;
    throw new ApiError("flight_not_found", `No flight matches ${JSON.stringify(query)}`);
  }

  function getLegs(query) {
    if (!isDateInRangeInAnyZone(query.serviceDate, clock.now())) {
      throw new ApiError("date_out_of_range", `serviceDate ${query.serviceDate} is out of range`);
    }
    return { legs: requireReports(query).map((report) => report.leg) };
  }

  function getReport(legId) {
    return requireReports(parseLegId(legId))[0];
  }

  function createEndpoint(handleRequest) {
    return async (request) => {
      if (failureCode !== null) throw new ApiError(failureCode, `Simulated ${failureCode}`);
      return handleRequest(request);
    };
  }

  const watches = createStandInWatches({ clock, getReport });

  return {
    healthUrl: null,
    fetchLegs: createEndpoint(getLegs),
    fetchReport: createEndpoint(getReport),
    fetchTrackRecord: createEndpoint(() => trackRecord),
    putWatch: createEndpoint(watches.putWatch),
    deleteWatch: createEndpoint(watches.deleteWatch),
    deleteDevice: createEndpoint(watches.deleteDevice),

    getScenarioReport,
    listWatches: watches.listWatches,
    drainAlerts: watches.drainAlerts,

    /** Serves `report` unchanged and unvalidated, for its leg and for lookups. */
    setReport(report) {
      reportOverrides.set(report.leg.legId, report);
    },
    /** Merges `overrides`, such as one of REPORT_CHANGES, into a leg's report as of now. */
    updateReport(legId, overrides = {}) {
      const report = mergeReport(getReport(legId), overrides);
      reportOverrides.set(legId, setFetchTime(report, clock.now()));
    },
    setTrackRecord(nextTrackRecord) {
      trackRecord = nextTrackRecord;
    },
    /** Makes every request fail with `errorCode`, such as "timeout". Null ends the failure. */
    setFailure(errorCode) {
      failureCode = errorCode;
    },
  };
}
