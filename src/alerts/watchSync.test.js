import { ApiError } from "@chocks/core/apiError";
import { ALERT_TYPES } from "@chocks/core/apiSchemas";
import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";

import { useFlightActions } from "../state/hooks/useFlightActions";
import { preferenceChanged } from "../state/slices/preferences";
import { createDeferred } from "../testing/createDeferred";
import { createMockApi } from "../testing/mockApi";
import { setAppState, setNetworkState } from "../testing/mockDevice";
import { createMockPush } from "../testing/mockPush";
import { renderHookWithServices } from "../testing/renderHookWithServices";
import { advanceTime, runAction } from "../testing/renderWithServices";
import { spyOnConsole } from "../testing/spyOnConsole";

const report = buildReport();
const { legId } = report.leg;
let api;
let push;

async function startApp(reports = [report]) {
  const app = await renderHookWithServices(useFlightActions, { api, push, reports });
  const { deviceKey } = app.store.getState().preferences;
  return { ...app.result.current, store: app.store, flightId: app.flightIds[0], deviceKey };
}

async function reconnectDevice() {
  await setNetworkState({ isConnected: true });
  await advanceTime();
}

async function cycleAppState() {
  await setAppState("background");
  await setAppState("active");
  await advanceTime();
}

beforeEach(() => {
  spyOnConsole("warn");
  api = createMockApi({ reports: [report] });
  push = createMockPush();
});

test("a saved flight is watched once", async () => {
  const { deviceKey } = await startApp();
  await cycleAppState();
  await advanceTime(10 * MS_PER_MINUTE);
  expect(api.putWatch.mock.calls).toEqual([[{ legId, deviceKey, pushToken: "token-1" }]]);
});

test("a restart registers the watch again", async () => {
  await startApp();
  await startApp([]);
  expect(api.putWatch).toHaveBeenCalledTimes(2);
});

test("a changed token is sent on return to the foreground", async () => {
  await startApp();
  push.token = "token-2";
  await cycleAppState();
  expect(api.putWatch.mock.lastCall[0].pushToken).toBe("token-2");
});

test("nothing is watched without a push channel", async () => {
  push = null;
  await startApp();
  expect(api.putWatch).not.toHaveBeenCalled();
});

test("a flight is watched only once permission is granted", async () => {
  push.permission = "denied";
  await startApp();
  expect(api.putWatch).not.toHaveBeenCalled();
  push.permission = "granted";
  await cycleAppState();
  expect(api.putWatch).toHaveBeenCalledTimes(1);
});

test("switching a flight's alerts off deletes its watch", async () => {
  const { setAlertsOn, flightId, deviceKey } = await startApp();
  await runAction(() => setAlertsOn(flightId, false));
  expect(api.deleteWatch.mock.calls).toEqual([[{ legId, deviceKey }]]);
});

test("switching every alert type off deletes the watch", async () => {
  const { store } = await startApp();
  for (const key of ALERT_TYPES) {
    expect(api.deleteWatch).not.toHaveBeenCalled();
    await runAction(() => store.dispatch(preferenceChanged({ key, value: false })));
  }
  expect(api.deleteWatch).toHaveBeenCalledTimes(1);
});

test("an unwatch queued offline survives a restart", async () => {
  const { deleteFlight, flightId, deviceKey } = await startApp();
  await setNetworkState({ isConnected: false });
  await runAction(() => deleteFlight(flightId));
  await startApp([]);
  expect(api.deleteWatch).not.toHaveBeenCalled();
  await reconnectDevice();
  expect(api.deleteWatch.mock.calls).toEqual([[{ legId, deviceKey }]]);
});

test("an unwatch queued offline survives a device key reset", async () => {
  const { deleteFlight, clearAllData, flightId, deviceKey } = await startApp();
  await setNetworkState({ isConnected: false });
  await runAction(() => deleteFlight(flightId));
  await runAction(clearAllData);
  await startApp([]);
  await reconnectDevice();
  expect(api.deleteDevice.mock.calls).toEqual([[deviceKey]]);
});

test("a failed unwatch is retried until it succeeds", async () => {
  const { deleteFlight, flightId } = await startApp();
  api.deleteWatch.mockRejectedValueOnce(new ApiError("unreachable", "No connection"));
  await runAction(() => deleteFlight(flightId));
  await advanceTime(10 * MS_PER_MINUTE);
  expect(api.deleteWatch).toHaveBeenCalledTimes(2);
});

test("a watch whose PUT timed out is still deleted", async () => {
  api.putWatch.mockRejectedValue(new ApiError("timeout", "No response"));
  const { deleteFlight, flightId } = await startApp();
  await runAction(() => deleteFlight(flightId));
  expect(api.deleteWatch).toHaveBeenCalledTimes(1);
});

test("a DELETE waits for the pending PUT of its watch", async () => {
  const putResponse = createDeferred();
  api.putWatch.mockReturnValue(putResponse.promise);
  const { deleteFlight, flightId } = await startApp();
  await runAction(() => deleteFlight(flightId));
  expect(api.deleteWatch).not.toHaveBeenCalled();
  await runAction(putResponse.resolve);
  expect(api.deleteWatch).toHaveBeenCalledTimes(1);
});

test("a watch is restored when alerts are switched on after its DELETE timed out", async () => {
  const { setAlertsOn, flightId } = await startApp();
  api.deleteWatch.mockRejectedValue(new ApiError("timeout", "No response"));
  await runAction(() => setAlertsOn(flightId, false));
  await runAction(() => setAlertsOn(flightId, true));
  expect(api.putWatch).toHaveBeenCalledTimes(2);
});

test("one leg's failure does not block the other watches", async () => {
  api.putWatch.mockRejectedValue(new ApiError("source_failed", "The feed failed"));
  const otherReport = buildReport({ leg: { flightNumber: "456" } });
  await startApp([report, otherReport]);
  expect(api.putWatch.mock.lastCall[0].legId).toBe(otherReport.leg.legId);
});

test("a watch on a leg that the server does not know is not retried", async () => {
  api.putWatch.mockRejectedValue(new ApiError("flight_not_found", "No such leg"));
  await startApp();
  await advanceTime(10 * MS_PER_MINUTE);
  expect(api.putWatch).toHaveBeenCalledTimes(1);
});
