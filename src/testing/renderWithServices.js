import { act, render } from "@testing-library/react-native";

import { AppProviders } from "../state/AppProviders";
import { flightSaved, reportReceived } from "../state/slices/flights";
import { startServices } from "../state/startServices";
import { createMockApi } from "./mockApi";

/** The `fetchedAt` of core/testing/buildReport.js, 2 hours 40 minutes before its departure. */
const TEST_START_TIME = Date.parse("2027-01-07T20:00:00Z");

let stopRunningApp = null;

/** Advances the fake clock, and runs the timers, promises and renders that become due. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls `action` and runs the requests, writes and renders it starts. Does not await `action`. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Unmounts the app and stops its services. Its storage remains, as after the user quits it. */
export async function stopApp() {
  await stopRunningApp?.();
  stopRunningApp = null;
}

function saveReport(store, report) {
  const flightId = store.dispatch(flightSaved(report.leg)).payload.flight.id;
  store.dispatch(reportReceived({ flightId, report, receivedAt: report.snapshot.fetchedAt }));
  return flightId;
}

/**
 * Starts the real services on a fake clock, saves a flight for each of `reports`, and renders
 * `element` inside AppProviders. A second call in one test restarts the app on the same storage.
 */
export async function renderWithServices(element, options = {}) {
  const { reports = [], api = createMockApi({ reports }), push = null } = options;
  await stopApp();

  const services = startServices({ api, push });
  await services.rehydration;
  const flightIds = reports.map((report) => saveReport(services.store, report));
  const { unmount } = render(<AppProviders services={services}>{element}</AppProviders>);
  stopRunningApp = async () => {
    unmount();
    services.stop();
    await services.persistor.flush();
  };

  await advanceTime();
  return { api, flightIds, store: services.store };
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(stopApp);
