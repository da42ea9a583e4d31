import { ApiError } from "@chocks/core/apiError";

/** Returns an `api` of Jest mocks that serves `reports`. `setReport` adds or replaces one. */
export function createMockApi({ reports = [], trackRecord = null } = {}) {
  const reportsByLegId = new Map(reports.map((report) => [report.leg.legId, report]));

  return {
    healthUrl: "http://127.0.0.1/health",
    setReport: (report) => reportsByLegId.set(report.leg.legId, report),
    fetchLegs: jest.fn(async (query) => ({
      legs: [...reportsByLegId.values()]
        .map((report) => report.leg)
        .filter((leg) => Object.entries(query).every(([key, value]) => leg[key] === value)),
    })),
    fetchReport: jest.fn(async (legId) => {
      if (!reportsByLegId.has(legId)) throw new ApiError("flight_not_found", `No leg ${legId}`);
      return reportsByLegId.get(legId);
    }),
    fetchTrackRecord: jest.fn(async () => {
      if (trackRecord === null) throw new ApiError("unreachable", "No trackRecord was given");
      return trackRecord;
    }),
    putWatch: jest.fn(async () => null),
    deleteWatch: jest.fn(async () => null),
    deleteDevice: jest.fn(async () => null),
  };
}
