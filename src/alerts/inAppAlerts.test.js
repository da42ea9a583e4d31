import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";

import { useAlertBanner } from "../state/hooks/useAlertBanner";
import { useRefreshAllFlights } from "../state/hooks/useRefreshAllFlights";
import { alertsToggled, flightDeleted } from "../state/slices/flights";
import { preferenceChanged } from "../state/slices/preferences";
import { renderHookWithServices } from "../testing/renderHookWithServices";
import { advanceTime, runAction } from "../testing/renderWithServices";

let app;

function useBannerAndRefresh() {
  return { ...useAlertBanner(), ...useRefreshAllFlights() };
}

function getBanner() {
  return app.result.current.alert;
}

function dismissBanner() {
  return runAction(app.result.current.dismissAlert);
}

function dispatchAction(action) {
  return runAction(() => app.store.dispatch(action));
}

function refreshWithSnapshot(snapshot) {
  app.api.setReport(buildReport({ snapshot }));
  return runAction(app.result.current.refresh);
}

beforeEach(async () => {
  // A day before departure, the 30-minute refresh timer does not fire during a test.
  jest.setSystemTime(Date.parse("2027-01-06T20:00:00Z"));
  app = await renderHookWithServices(useBannerAndRefresh, { reports: [buildReport()] });
});

test("a change found by a refresh raises a banner", async () => {
  await refreshWithSnapshot({ depGate: "C4" });
  expect(getBanner()).toMatchObject({ flightId: app.flightIds[0], type: "gateChange" });
});

test("a change that happened while the app was closed raises a banner at launch", async () => {
  app.api.setReport(buildReport({ snapshot: { depGate: "C4" } }));
  app = await renderHookWithServices(useBannerAndRefresh, { api: app.api });
  expect(getBanner().type).toBe("gateChange");
});

test("simultaneous banners are shown one after another", async () => {
  await refreshWithSnapshot({ status: "boarding", depGate: "C4" });
  expect(getBanner().type).toBe("statusChange");
  await dismissBanner();
  expect(getBanner().type).toBe("gateChange");
});

test("a type that is off raises no banner", async () => {
  await dispatchAction(preferenceChanged({ key: "gateChange", value: false }));
  await refreshWithSnapshot({ depGate: "C4" });
  expect(getBanner()).toBeNull();
});

test("baselines restart when a flight's alerts are switched on", async () => {
  const [flightId] = app.flightIds;
  await dispatchAction(alertsToggled({ flightId, alertsOn: false }));
  await refreshWithSnapshot({ depDelayMin: 10 });
  await dispatchAction(alertsToggled({ flightId, alertsOn: true }));
  await refreshWithSnapshot({ depDelayMin: 20 });
  expect(getBanner()).toBeNull();
});

test("a second change within 10 minutes is held until the window ends", async () => {
  await refreshWithSnapshot({ depGate: "C4" });
  await dismissBanner();
  await refreshWithSnapshot({ depGate: "D7" });
  await advanceTime(9 * MS_PER_MINUTE);
  expect(getBanner()).toBeNull();
  await advanceTime(2 * MS_PER_MINUTE);
  expect(getBanner().body).toContain("gate D7");
});

test("deleting a flight removes its banner", async () => {
  await refreshWithSnapshot({ depGate: "C4" });
  await dispatchAction(flightDeleted(app.flightIds[0]));
  expect(getBanner()).toBeNull();
});

test("a gate that the feed drops and restores raises no banner", async () => {
  await refreshWithSnapshot({ depGate: null });
  await refreshWithSnapshot({ depGate: "B12" });
  expect(getBanner()).toBeNull();
});

test("a delay that grows 10 minutes at a time raises a banner once it totals 15", async () => {
  await refreshWithSnapshot({ depDelayMin: 10 });
  expect(getBanner()).toBeNull();
  await refreshWithSnapshot({ depDelayMin: 20 });
  expect(getBanner().type).toBe("delayChange");
});

test("a withdrawn delay raises a banner", async () => {
  await refreshWithSnapshot({ depDelayMin: 40 });
  await dismissBanner();
  await advanceTime(10 * MS_PER_MINUTE);
  await refreshWithSnapshot({ depDelayMin: 0 });
  expect(getBanner().type).toBe("delayChange");
});
