import { ApiError } from "@chocks/core/apiError";
import { buildReport, LINEAR_DELAY_CURVE } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";
import { screen } from "@testing-library/react-native";

import { createMockPush } from "../testing/mockPush";
import { confirmSheet, pressControl, renderFlightDetail } from "../testing/renderAppShell";

const DELAYED_REPORT = buildReport({
  snapshot: { status: "delayed", depDelayMin: 40, estDep: "2027-01-07T17:20:00-06:00" },
  prediction: {
    onTimeProb: 18,
    factors: [{ key: "inbound", effect: "hurts", weight: 0.6, note: "It is 55 minutes late." }],
    delayP50: 35,
    delayP75: 55,
    delayP90: 90,
  },
  weather: { origin: { airportIata: "ORD", impact: "none", observedAt: "2027-01-07T19:51:00Z" } },
  summary: { isModelWritten: true },
});

function getSectionTitles() {
  return screen
    .getAllByRole("heading")
    .filter((heading) => heading.props["aria-level"] === 2)
    .map((heading) => heading.props.children);
}

test("a delayed flight shows every card in order", async () => {
  await renderFlightDetail(DELAYED_REPORT);

  expect(getSectionTitles()).toEqual([
    "On-time probability",
    "Delay outlook",
    "AI summary",
    "Operations",
    "Aircraft",
    "Weather",
    "What changed",
  ]);
});

test("a cancelled flight shows only the summary below its status", async () => {
  await renderFlightDetail(
    buildReport({ snapshot: { status: "cancelled" }, prediction: null, ops: null }),
  );

  expect(getSectionTitles()).toEqual(["Summary"]);
});

test("a flight with good odds has no delay outlook", async () => {
  await renderFlightDetail(buildReport());

  expect(getSectionTitles()).not.toContain("Delay outlook");
});

test("the gauge has a text equivalent", async () => {
  await renderFlightDetail(DELAYED_REPORT);

  expect(screen.getByRole("meter")).toHaveAccessibilityValue({ text: "18%, High confidence" });
});

test("an arrival window from a 70-minute-old prediction is labelled", async () => {
  jest.setSystemTime(Date.now() + 70 * MS_PER_MINUTE);

  await renderFlightDetail(buildReport({ prediction: { delayCurve: LINEAR_DELAY_CURVE } }));

  expect(screen.getByLabelText("Status")).toHaveTextContent(/8 times in 10.*May be outdated/);
});

test("after arrival the outcome replaces the gauge", async () => {
  await renderFlightDetail(
    buildReport({ snapshot: { status: "arrived", arrDelayMin: 22 }, prediction: null }),
  );

  expect(screen.getByText("It reached the gate 22 minutes late.")).toBeOnTheScreen();
  expect(screen.queryByRole("meter")).toBeNull();
});

test("a diverted flight names its new destination", async () => {
  const snapshot = { status: "diverted", diversionIata: "OMA", diversionCity: "Omaha" };

  await renderFlightDetail(buildReport({ snapshot, prediction: null }));

  expect(screen.getByText("Diverted to Omaha (OMA).")).toBeOnTheScreen();
});

test("a failed refresh keeps the forecast and offers a retry", async () => {
  const { api } = await renderFlightDetail(DELAYED_REPORT);
  api.fetchReport.mockRejectedValue(new ApiError("source_timeout", "Simulated timeout"));

  await pressControl("Refresh");

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.getByRole("meter")).toHaveAccessibilityValue({ now: 18 });
});

test("a retry shows that it is in progress", async () => {
  const { api } = await renderFlightDetail(buildReport());
  api.fetchReport.mockRejectedValue(new ApiError("timeout", "Simulated timeout"));
  await pressControl("Refresh");
  api.fetchReport.mockReturnValue(new Promise(() => {}));

  await pressControl("Try again");

  expect(screen.getByText("Trying again…")).toBeOnTheScreen();
});

test("the Alerts toggle turns the flight's alerts off", async () => {
  await renderFlightDetail(buildReport());

  await pressControl("Alerts", "switch");

  expect(screen.getByRole("switch", { name: "Alerts" })).not.toBeChecked();
});

test("the Alerts toggle is disabled when notifications are denied", async () => {
  await renderFlightDetail(buildReport(), { push: createMockPush({ permission: "denied" }) });

  expect(screen.getByRole("switch", { name: "Alerts" })).toBeDisabled();
});

test("deleting the flight returns to My Flights", async () => {
  await renderFlightDetail(buildReport());

  await pressControl("Delete flight");
  await confirmSheet("Delete flight");

  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
});
