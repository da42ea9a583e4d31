import { buildReport } from "@chocks/core/testing/buildReport";

import { useAlertTap } from "../state/hooks/useAlertTap";
import { alertsToggled, flightDeleted } from "../state/slices/flights";
import { preferenceChanged } from "../state/slices/preferences";
import { startServices } from "../state/startServices";
import { setAppState } from "../testing/mockDevice";
import { createMockPush } from "../testing/mockPush";
import { renderHookWithServices } from "../testing/renderHookWithServices";
import { runAction, stopApp } from "../testing/renderWithServices";
import { spyOnConsole } from "../testing/spyOnConsole";

const report = buildReport();
const ALERT = {
  id: "alert-1",
  legId: report.leg.legId,
  type: "gateChange",
  body: "XY 123 now leaves from gate C4 (was B12).",
  sentAt: "2027-01-07T20:00:00Z",
};
let push;
let onOpenFlight;

function startApp(reports = [report]) {
  return renderHookWithServices(() => useAlertTap(onOpenFlight), { push, reports });
}

/** Returns whether the app told the channel to show `alert`. */
async function deliverAlert(alert) {
  let shouldShow;
  await runAction(() => {
    shouldShow = push.deliverAlert(alert);
  });
  return shouldShow;
}

beforeEach(() => {
  push = createMockPush();
  onOpenFlight = jest.fn();
});

test("an alert for a saved flight is shown", async () => {
  await startApp();
  expect(await deliverAlert(ALERT)).toBe(true);
});

test("an alert in the foreground refreshes its flight", async () => {
  const { api } = await startApp();
  api.fetchReport.mockClear();
  await deliverAlert(ALERT);
  expect(api.fetchReport).toHaveBeenCalledTimes(1);
});

test("a background launch shows an alert with no component mounted", async () => {
  const { api } = await startApp();
  await stopApp();
  await setAppState("background");
  const services = startServices({ api, push });
  expect(await push.deliverAlert(ALERT)).toBe(true);
  services.stop();
});

test("a repeated alert id is dropped, also after a restart", async () => {
  await startApp();
  await deliverAlert(ALERT);
  await startApp([]);
  expect(await deliverAlert(ALERT)).toBe(false);
});

test.each([
  ["its type is off", () => preferenceChanged({ key: "gateChange", value: false })],
  ["its flight's alerts are off", (flightId) => alertsToggled({ flightId, alertsOn: false })],
  ["its flight was deleted", (flightId) => flightDeleted(flightId)],
])("an alert is not shown when %s", async (_description, createAction) => {
  const { store, flightIds } = await startApp();
  await runAction(() => store.dispatch(createAction(flightIds[0])));
  expect(await deliverAlert(ALERT)).toBe(false);
});

test("a malformed alert is not shown", async () => {
  spyOnConsole("error");
  await startApp();
  expect(await deliverAlert({ ...ALERT, body: undefined })).toBe(false);
});

test("each tap opens the flight once", async () => {
  const { flightIds } = await startApp();
  await runAction(() => push.tapAlert(ALERT));
  await runAction(() => push.tapAlert(ALERT));
  expect(onOpenFlight.mock.calls).toEqual([flightIds, flightIds]);
});

test("a tap that arrives before storage has been read opens the flight", async () => {
  const { flightIds } = await startApp();
  push.onTap.mockImplementation((handler) => {
    handler(ALERT);
    return jest.fn();
  });
  await startApp([]);
  expect(onOpenFlight.mock.calls).toEqual([flightIds]);
});

test("a tap on a flight that is not saved is ignored", async () => {
  await startApp([]);
  await runAction(() => push.tapAlert(ALERT));
  expect(onOpenFlight).not.toHaveBeenCalled();
});

test("an incomplete push channel is rejected with the missing method's name", () => {
  expect(() => startServices({ push: { ...push, onTap: undefined } })).toThrow("missing onTap");
});
