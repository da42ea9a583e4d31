import { ApiError } from "@chocks/core/apiError";
import { buildReport } from "@chocks/core/testing/buildReport";

import { createDeferred } from "../../testing/createDeferred";
import { setNetworkState } from "../../testing/mockDevice";
import { renderHookWithServices } from "../../testing/renderHookWithServices";
import { runAction } from "../../testing/renderWithServices";
import { spyOnConsole } from "../../testing/spyOnConsole";
import { flightDeleted } from "../slices/flights";
import { useFlightRefresh } from "./useFlightRefresh";
import { useRefreshAllFlights } from "./useRefreshAllFlights";
import { useSavedFlights } from "./useSavedFlights";

const cachedReport = buildReport();

function useFirstFlight() {
  const [entry] = useSavedFlights();
  return { ...entry, ...useFlightRefresh(entry?.flight.id) };
}

async function startWithFlight() {
  const app = await renderHookWithServices(useFirstFlight, { reports: [cachedReport] });
  async function refreshWith(fetchReport) {
    app.api.fetchReport.mockImplementationOnce(fetchReport);
    await runAction(app.result.current.refresh);
  }
  return { ...app, refreshWith };
}

async function throwTimeout() {
  throw new ApiError("timeout", "No response");
}

test("a refresh stores the new report", async () => {
  const { result, refreshWith } = await startWithFlight();
  await refreshWith(async () => buildReport({ snapshot: { depGate: "C4" } }));
  expect(result.current.report.snapshot.depGate).toBe("C4");
});

test("isRefreshing is true until the response arrives", async () => {
  const { result, refreshWith } = await startWithFlight();
  const response = createDeferred();
  await refreshWith(() => response.promise);
  expect(result.current.isRefreshing).toBe(true);
  await runAction(() => response.resolve(cachedReport));
  expect(result.current.isRefreshing).toBe(false);
});

test("a timeout keeps the cached report and sets errorCode", async () => {
  const { result, refreshWith } = await startWithFlight();
  await refreshWith(throwTimeout);
  expect(result.current).toMatchObject({ report: cachedReport, errorCode: "timeout" });
});

test("a successful retry clears errorCode", async () => {
  const { result, refreshWith } = await startWithFlight();
  await refreshWith(throwTimeout);
  await refreshWith(async () => cachedReport);
  expect(result.current.errorCode).toBeNull();
});

test("a refresh while offline fails at once", async () => {
  const { result } = await startWithFlight();
  await setNetworkState({ isConnected: false });
  await runAction(result.current.refresh);
  expect(result.current).toMatchObject({ isRefreshing: false, errorCode: "offline" });
});

describe.each([
  ["a body that is not JSON", null],
  ["a missing record", { ...cachedReport, snapshot: undefined }],
  ["another leg's report", buildReport({ leg: { flightNumber: "999" } })],
  [
    "percentiles out of order",
    { ...cachedReport, prediction: { ...cachedReport.prediction, delayP50: 60, delayP75: 40 } },
  ],
])("%s", (_description, response) => {
  beforeEach(() => {
    spyOnConsole("error");
  });

  test("changes nothing in the store", async () => {
    const { store, refreshWith } = await startWithFlight();
    const previousState = store.getState();
    await refreshWith(async () => response);
    expect(store.getState()).toBe(previousState);
  });

  test("is logged", async () => {
    const { refreshWith } = await startWithFlight();
    await refreshWith(async () => response);
    expect(console.error).toHaveBeenCalledWith(expect.stringContaining("malformed response"));
  });
});

test("a slow response does not overwrite that of a later request", async () => {
  const { result, refreshWith } = await startWithFlight();
  const slowResponse = createDeferred();
  await refreshWith(() => slowResponse.promise);
  await refreshWith(async () => buildReport({ snapshot: { depGate: "C4" } }));
  await runAction(() => slowResponse.resolve(cachedReport));
  expect(result.current.report.snapshot.depGate).toBe("C4");
});

test("a report with older data does not overwrite the cached report", async () => {
  const { result, refreshWith } = await startWithFlight();
  await refreshWith(async () => buildReport({ snapshot: { fetchedAt: "2027-01-07T19:55:00Z" } }));
  expect(result.current.report).toEqual(cachedReport);
});

test("an older forecast on the same status does not overwrite the cached report", async () => {
  const { result, refreshWith } = await startWithFlight();
  await refreshWith(async () =>
    buildReport({ prediction: { generatedAt: "2027-01-07T20:10:00Z" } }),
  );
  await refreshWith(async () => cachedReport);
  expect(result.current.report.prediction.generatedAt).toBe("2027-01-07T20:10:00Z");
});

test("a report that the server could not renew keeps its age", async () => {
  const { result, refreshWith } = await startWithFlight();
  jest.setSystemTime(Date.parse("2027-01-07T21:30:00Z"));
  await refreshWith(async () => cachedReport);
  expect(result.current.flight.lastFetchedAt).toBe("2027-01-07T20:00:00.000Z");
});

test("a slow response does not restore a deleted flight", async () => {
  const { store, flightIds, refreshWith } = await startWithFlight();
  const slowResponse = createDeferred();
  await refreshWith(() => slowResponse.promise);
  await runAction(() => store.dispatch(flightDeleted(flightIds[0])));
  await runAction(() => slowResponse.resolve(cachedReport));
  const { flights, reports, timelines } = store.getState();
  expect([flights, reports, timelines]).toEqual([{}, {}, {}]);
});

test("one flight's failure does not stop the refresh of all flights", async () => {
  const reports = [cachedReport, buildReport({ leg: { flightNumber: "456" } })];
  const { api, result } = await renderHookWithServices(useRefreshAllFlights, { reports });
  api.fetchReport.mockClear().mockImplementationOnce(throwTimeout);
  await runAction(result.current.refresh);
  expect(api.fetchReport).toHaveBeenCalledTimes(2);
  expect(result.current.errorCode).toBe("timeout");
});
