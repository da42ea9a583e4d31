import { buildReport } from "@chocks/core/testing/buildReport";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { selectPreferences } from "../state/slices/preferences";
import { createMockApi } from "../testing/mockApi";
import { setAppState, setTimeZone } from "../testing/mockDevice";
import { createMockPush } from "../testing/mockPush";
import { confirmSheet, pressControl, renderAppShell } from "../testing/renderAppShell";
import { runAction } from "../testing/renderWithServices";

async function selectTab(title) {
  const tab = screen.getByLabelText(title);
  await runAction(() => fireEvent.press(tab));
}

async function renderSettings(options) {
  const services = await renderAppShell(options);
  await selectTab("Settings");
  return services;
}

test("an alert type can be turned off", async () => {
  const { store } = await renderSettings();
  const gateSwitch = screen.getByLabelText("Gate change");

  await runAction(() => fireEvent(gateSwitch, "valueChange", false));

  expect(selectPreferences(store.getState())).toMatchObject({ gateChange: false, crewRisk: true });
});

test("without a push channel, Settings says that alerts come while the app is open", async () => {
  await renderSettings();

  expect(screen.getByText(/while the app is open/)).toBeOnTheScreen();
});

test("when notifications are denied, the link opens the system settings", async () => {
  await renderSettings({ push: createMockPush({ permission: "denied" }) });

  await pressControl("Open system settings", "link");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("the chosen units apply to Flight Detail", async () => {
  const origin = {
    airportIata: "ORD",
    windKt: 10,
    impact: "none",
    observedAt: "2027-01-07T19:51:00Z",
  };
  await renderSettings({ reports: [buildReport({ weather: { origin } })] });

  await pressControl("km/h and km", "radio");
  await selectTab("My Flights");
  await pressControl(/^XY 123, /);

  expect(screen.getByText("19 km/h")).toBeOnTheScreen();
});

test("device time follows the phone into another time zone", async () => {
  await renderSettings({ reports: [buildReport()] });
  await pressControl("Device time", "radio");
  await selectTab("My Flights");

  await setAppState("background");
  setTimeZone("America/Denver");
  await setAppState("active");

  expect(screen.getByRole("button", { name: /^XY 123, .*Leaves 15:40/ })).toBeOnTheScreen();
});

test("clearing all data leaves My Flights empty", async () => {
  await renderSettings({ reports: [buildReport()] });

  await pressControl("Clear all data");
  await confirmSheet("Clear all data");

  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
});

test("the track record chart has a text equivalent", async () => {
  const trackRecord = {
    modelVersion: "test",
    periods: [{ scope: "US flights", from: "2024-09-01", to: "2024-09-30", flightCount: 100 }],
    horizons: [
      { horizonMin: 120, bands: [{ forecastPercent: 80, onTimePercent: 79, flightCount: 100 }] },
    ],
  };

  await renderSettings({ api: createMockApi({ trackRecord }) });

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "When Chocks said 80%, 79% arrived on time.",
  );
});
