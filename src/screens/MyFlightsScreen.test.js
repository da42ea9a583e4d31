import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createMockApi } from "../testing/mockApi";
import { setNetworkState } from "../testing/mockDevice";
import { pressControl, renderAppShell } from "../testing/renderAppShell";
import { advanceTime, runAction } from "../testing/renderWithServices";

function getRow() {
  return screen.getByRole("button", { name: /^XY 123, / });
}

async function invokeDeleteAction() {
  const row = getRow();
  await runAction(() =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } }),
  );
}

test("a fresh install shows the empty state", async () => {
  await renderAppShell();

  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
});

test("a row shows the route, the status and the odds", async () => {
  await renderAppShell({ reports: [buildReport()] });

  expect(getRow()).toHaveTextContent(/ORD → DEN.*On time.*Chicago to Denver.*84%/);
});

test("a later row gives the reason when the odds contradict an On time status", async () => {
  const prediction = { onTimeProb: 12, headline: "Your aircraft is 55 minutes late." };
  const earlierLeg = { flightNumber: "1", schedDep: "2027-01-07T15:00:00-06:00" };

  await renderAppShell({
    reports: [buildReport({ leg: earlierLeg }), buildReport({ prediction })],
  });

  expect(getRow()).toHaveTextContent(/Your aircraft is 55 minutes late/);
});

test("a completed flight whose arrival was never seen does not read On time", async () => {
  await renderAppShell({ reports: [buildReport()] });
  jest.setSystemTime(Date.now() + 5 * MS_PER_DAY);

  await renderAppShell();

  expect(getRow()).toHaveTextContent(/ORD → DENCompleted/);
});

test("a saved flight that the server no longer finds is named", async () => {
  const reports = [buildReport(), buildReport({ leg: { flightNumber: "456" } })];

  await renderAppShell({ reports, api: createMockApi({ reports: [reports[0]] }) });

  expect(screen.getByText(/^XY 456 is no longer listed/)).toBeOnTheScreen();
});

test("going offline shows the banner", async () => {
  await renderAppShell({ reports: [buildReport()] });

  await setNetworkState({ isConnected: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test("pull to refresh updates the rows", async () => {
  const { api } = await renderAppShell({ reports: [buildReport()] });
  api.setReport(buildReport({ prediction: { onTimeProb: 80 } }));

  await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

  expect(getRow()).toHaveTextContent(/80%/);
});

test("a screen reader can delete a flight without swiping", async () => {
  await renderAppShell({ reports: [buildReport()] });

  await invokeDeleteAction();
  await pressControl("Delete flight");

  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the flight", async () => {
  await renderAppShell({ reports: [buildReport()] });

  await invokeDeleteAction();
  await pressControl("Cancel");

  expect(getRow()).toBeOnTheScreen();
});

test("tapping an alert banner opens its flight", async () => {
  const { api } = await renderAppShell({ reports: [buildReport()] });
  api.setReport(buildReport({ snapshot: { depGate: "C4" } }));
  await advanceTime(5 * MS_PER_MINUTE + 15_000);

  await pressControl(/now leaves from gate C4/);

  expect(screen.getByText("On-time probability")).toBeOnTheScreen();
});
