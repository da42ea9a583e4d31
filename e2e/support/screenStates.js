// Every screen and state that the accessibility and layout tests visit.
import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { addDaysToDate } from "@chocks/core/serviceDate";

import { expect, REPORT_CHANGES } from "./fixtures.js";

async function openList({ app }, flights) {
  await app.open({ flights });
  await expect(app.rows).toHaveCount(flights.length);
}

async function openDetail({ app }, scenarioName, options) {
  const [flight] = await app.open({
    flights: [scenarioName],
    path: "/flights/flight-0",
    ...options,
  });
  await expect(app.getCard("Summary")).toBeVisible();
  return flight;
}

async function openUntilText({ app }, options, expectedText) {
  await app.open(options);
  await expect(app.getText(expectedText)).toBeVisible();
}

function openRotation(fixtures, scenarioName) {
  const options = { flights: [scenarioName], path: "/flights/flight-0/rotation" };
  return openUntilText(fixtures, options, "Your aircraft's day");
}

async function submitLookup({ app }, { flights, flightCode, date = "Today" }, expectedText) {
  await app.open({ flights });
  await app.findFlight(flightCode, date);
  await expect(app.getText(expectedText)).toBeVisible();
}

async function goOfflineUntilOutdated({ app }) {
  await app.page.context().setOffline(true);
  await expect(app.offlineBanner).toBeVisible();
  await app.advanceMinutes(70);
  await expect(app.getText(/May be outdated/).first()).toBeVisible();
}

async function saveFlightWithReportRoute(fixtures, handleRoute) {
  const { app } = fixtures;
  await submitLookup(fixtures, { flightCode: "XY 123" }, "Flight found");
  await app.page.route("**/flights/XY-*", handleRoute);
  await app.getButton("Save flight").click();
}

const MY_FLIGHTS_STATES = {
  empty: (fixtures) => openUntilText(fixtures, {}, "No flights yet"),
  upcoming: (fixtures) =>
    openList(fixtures, ["delayed", "onTime", "cancelled", "overnight", "allUnknown", "completed"]),
  "under way": (fixtures) => openList(fixtures, ["arrived", "diverted", "airborne", "longNames"]),
  "long names": (fixtures) => openList(fixtures, ["longNames"]),
  connection: (fixtures) => openList(fixtures, ["connectionInbound", "connectionOutbound"]),
  async offline(fixtures) {
    await openList(fixtures, ["connectionInbound", "onTime", "connectionOutbound"]);
    await goOfflineUntilOutdated(fixtures);
  },
};

const ADD_FLIGHT_STATES = {
  blank: (fixtures) => openUntilText(fixtures, { path: "/add" }, "Find flight"),
  "invalid input": (fixtures) =>
    submitLookup(fixtures, { flightCode: "Denver", date: "2020-01-01" }, "Date out of range"),
  "not found": (fixtures) => submitLookup(fixtures, { flightCode: "XY 9" }, "Flight not found"),
  "two legs": (fixtures) => submitLookup(fixtures, { flightCode: "XY 800" }, "Choose your leg"),
  "long names": (fixtures) => submitLookup(fixtures, { flightCode: "XY 8888A" }, "Flight found"),
  async "at the limit"(fixtures) {
    const flights = Array.from({ length: MAX_SAVED_FLIGHTS }, (_, index) => ({
      report: fixtures.standInApi.getScenarioReport("onTime", addDaysToDate("2027-01-08", index)),
    }));
    await openUntilText(fixtures, { flights, path: "/add" }, "You can save up to 30 flights");
  },
};

const FLIGHT_DETAIL_STATES = {
  delayed: (fixtures) => openDetail(fixtures, "crewRisk"),
  airborne: (fixtures) => openDetail(fixtures, "airborne"),
  arrived: (fixtures) => openDetail(fixtures, "completed"),
  cancelled: (fixtures) => openDetail(fixtures, "cancelled"),
  diverted: (fixtures) => openDetail(fixtures, "diverted"),
  "unknown values": (fixtures) => openDetail(fixtures, "allUnknown"),
  "long names": (fixtures) => openDetail(fixtures, "longNames"),
  "permission denied": (fixtures) => openDetail(fixtures, "overnight", { permission: "denied" }),
  duplicate: (fixtures) =>
    submitLookup(fixtures, { flights: ["onTime"], flightCode: "XY 123" }, /already in My Flights/),
  "not saved": (fixtures) =>
    openUntilText(fixtures, { path: "/flights/unknown-id" }, "This flight isn't saved"),
  async loading(fixtures) {
    // A route that is never fulfilled keeps the request pending.
    await saveFlightWithReportRoute(fixtures, () => {});
    await expect(fixtures.app.page.getByLabel("Loading the status")).toBeVisible();
  },
  async "failed first load"(fixtures) {
    await saveFlightWithReportRoute(fixtures, (route) => route.abort());
    await expect(fixtures.app.getButton("Try again")).toBeVisible();
  },
  async offline(fixtures) {
    await openDetail(fixtures, "delayed");
    await goOfflineUntilOutdated(fixtures);
  },
  async "alert banner"(fixtures) {
    const { app, standInApi } = fixtures;
    const { legId } = await openDetail(fixtures, "onTime", { hasPushChannel: false });
    standInApi.updateReport(legId, REPORT_CHANGES.gateChange);
    await app.getButton("Refresh").click();
    await expect(app.getButton("Dismiss alert")).toBeVisible();
  },
  async "delete confirmation"(fixtures) {
    await openDetail(fixtures, "longNames");
    await fixtures.app.getButton("Delete flight").click();
    await expect(fixtures.app.page.getByRole("dialog")).toBeVisible();
  },
};

const ROTATION_STATES = {
  delayed: (fixtures) => openRotation(fixtures, "delayed"),
  "long names": (fixtures) => openRotation(fixtures, "longNames"),
  unknown: (fixtures) => openRotation(fixtures, "allUnknown"),
};

const SETTINGS_STATES = {
  default: (fixtures) => openUntilText(fixtures, { path: "/settings" }, /^When Chocks said/),
  "permission denied": (fixtures) =>
    openUntilText(fixtures, { path: "/settings", permission: "denied" }, "Open system settings"),
  async "no push channel or server"(fixtures) {
    fixtures.standInApi.setFailure("unreachable");
    await openUntilText(fixtures, { path: "/settings", hasPushChannel: false }, "Try again");
  },
};

/** Each is `{ name, openState }`. `openState({ app, standInApi })` resolves once it is on screen. */
export const SCREEN_STATES = Object.entries({
  "My Flights": MY_FLIGHTS_STATES,
  "Add Flight": ADD_FLIGHT_STATES,
  "Flight Detail": FLIGHT_DETAIL_STATES,
  Rotation: ROTATION_STATES,
  Settings: SETTINGS_STATES,
}).flatMap(([screenName, states]) =>
  Object.entries(states).map(([stateName, openState]) => ({
    name: `${screenName}, ${stateName}`,
    openState,
  })),
);
