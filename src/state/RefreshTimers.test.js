import { ApiError } from "@chocks/core/apiError";
import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";
import NetInfo from "@react-native-community/netinfo";

import { setAppState, setNetworkState } from "../testing/mockDevice";
import { advanceTime, renderWithServices } from "../testing/renderWithServices";

const report = buildReport();
const DEPARTURE_TIME = Date.parse(report.leg.schedDep);

/** Starts the app with one flight, and returns `fetchReport` without the launch's call. */
async function startWithFlight() {
  const { api } = await renderWithServices(null, { reports: [report] });
  return api.fetchReport.mockClear();
}

test("a saved flight is refreshed at launch", async () => {
  const { api } = await renderWithServices(null, { reports: [report] });
  expect(api.fetchReport.mock.calls).toEqual([[report.leg.legId]]);
});

test("a flight within 6 hours of departure is refreshed every 5 minutes", async () => {
  const fetchReport = await startWithFlight();
  await advanceTime(16 * MS_PER_MINUTE);
  expect(fetchReport).toHaveBeenCalledTimes(3);
});

test("a later flight is refreshed every 30 minutes", async () => {
  jest.setSystemTime(DEPARTURE_TIME - 24 * MS_PER_HOUR);
  const fetchReport = await startWithFlight();
  await advanceTime(61 * MS_PER_MINUTE);
  expect(fetchReport).toHaveBeenCalledTimes(2);
});

test("the interval shortens as soon as departure is 6 hours away", async () => {
  jest.setSystemTime(DEPARTURE_TIME - 6 * MS_PER_HOUR - MS_PER_MINUTE);
  const fetchReport = await startWithFlight();
  await advanceTime(2 * MS_PER_MINUTE);
  await advanceTime(5 * MS_PER_MINUTE);
  expect(fetchReport).toHaveBeenCalledTimes(1);
});

test("the timer continues after a failed refresh", async () => {
  const fetchReport = await startWithFlight();
  fetchReport.mockRejectedValueOnce(new ApiError("timeout", "No response"));
  await advanceTime(11 * MS_PER_MINUTE);
  expect(fetchReport).toHaveBeenCalledTimes(2);
});

test("nothing is refreshed in the background", async () => {
  const fetchReport = await startWithFlight();
  await setAppState("background");
  await advanceTime(MS_PER_HOUR);
  expect(fetchReport).not.toHaveBeenCalled();
});

test("reconnecting in the background refreshes nothing", async () => {
  const fetchReport = await startWithFlight();
  await setAppState("background");
  await setNetworkState({ isConnected: false });
  await setNetworkState({ isConnected: true });
  expect(fetchReport).not.toHaveBeenCalled();
});

test("returning to the foreground refreshes at once", async () => {
  const fetchReport = await startWithFlight();
  await setAppState("background");
  await setAppState("active");
  expect(fetchReport).toHaveBeenCalledTimes(1);
});

test("a request left pending in the background does not delay the refresh on return", async () => {
  const fetchReport = await startWithFlight();
  fetchReport.mockReturnValueOnce(new Promise(() => {}));
  await advanceTime(5 * MS_PER_MINUTE);
  await setAppState("background");
  await setAppState("active");
  expect(fetchReport).toHaveBeenCalledTimes(2);
});

test("no request is made while offline", async () => {
  const fetchReport = await startWithFlight();
  await setNetworkState({ isConnected: false });
  await advanceTime(MS_PER_HOUR);
  expect(fetchReport).not.toHaveBeenCalled();
});

test("reconnecting refreshes at once", async () => {
  const fetchReport = await startWithFlight();
  await setNetworkState({ isConnected: false });
  await setNetworkState({ isConnected: true });
  expect(fetchReport).toHaveBeenCalledTimes(1);
});

test("signing in to a captive portal refreshes at once", async () => {
  const fetchReport = await startWithFlight();
  await setNetworkState({ isConnected: true, isInternetReachable: false });
  await setNetworkState({ isConnected: true, isInternetReachable: true });
  expect(fetchReport).toHaveBeenCalledTimes(1);
});

test("a reachability check in progress does not hide a recovery", async () => {
  const fetchReport = await startWithFlight();
  await setNetworkState({ isConnected: true, isInternetReachable: false });
  await setNetworkState({ isConnected: true, isInternetReachable: null });
  await setNetworkState({ isConnected: true, isInternetReachable: true });
  expect(fetchReport).toHaveBeenCalledTimes(1);
});

test("the reachability check uses the app's own server", async () => {
  const { api } = await renderWithServices(null);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(api.healthUrl);
});

test("a server that is down is checked at most every 30 seconds", async () => {
  await renderWithServices(null);
  const { reachabilityShortTimeout } = NetInfo.configure.mock.lastCall[0];
  expect(reachabilityShortTimeout).toBeGreaterThanOrEqual(30_000);
});
