import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { buildReport } from "@chocks/core/testing/buildReport";

import { expect, test } from "./support/fixtures.js";

test("every spelling of a flight code is the same flight, saved once", async ({
  app,
  page,
  standInApi,
}) => {
  standInApi.setReport(buildReport({ leg: { carrierCode: "UA" } }));
  await app.open();
  await app.addFlight("ua123", "Today");

  for (const spelling of ["UA 0123", "UA-123", " ual 123 ", "UA\u00A0123", "UA １２３"]) {
    await app.getButton("Back").click();
    await app.findFlight(spelling, "Today");
    await expect(page.getByText("UA 123 is already in My Flights")).toBeVisible();
  }

  await app.getButton("Back").click();
  await expect(app.rows).toHaveCount(1);
});

for (const [input, carrierCode, flightNumber] of [
  ["B6919", "B6", "919"],
  ["9W 12", "9W", "12"],
  ["U2 8501", "U2", "8501"],
  ["BA 2490A", "BA", "2490A"],
]) {
  test(`"${input}" is saved with the carrier ${carrierCode}`, async ({ app, standInApi }) => {
    standInApi.setReport(buildReport({ leg: { carrierCode, flightNumber } }));
    await app.open();

    await app.addFlight(input, "Today");

    await app.getButton("Back").click();
    await expect(app.getRow(`${carrierCode} ${flightNumber}`)).toBeVisible();
  });
}

for (const [scenarioName, route, statusLabel] of [
  ["firstLeg", "Chicago to Phoenix", /^Delayed/],
  ["secondLeg", "Phoenix to Las Vegas", "On time"],
]) {
  test(`the leg ${route} has its own status and inbound`, async ({ app, page, standInApi }) => {
    const { inbound } = standInApi.getScenarioReport(scenarioName).ops;
    await app.open();
    await app.findFlight("XY 800", "Today");

    await page.getByRole("radio", { name: route }).click();
    await app.getButton("Save flight").click();

    await expect(app.getCard("Operations")).toContainText(inbound.code);
    await expect(app.getText(statusLabel).first()).toBeVisible();
  });
}

test("tonight's flight is tracked while yesterday's is still airborne", async ({ app }) => {
  const report = buildReport({
    leg: {
      flightNumber: "900",
      serviceDate: "2027-01-06",
      originIata: "JFK",
      schedDep: "2027-01-06T22:20:00-05:00",
      schedArr: "2027-01-07T21:15:00+00:00",
    },
    snapshot: { status: "airborne" },
  });
  await app.open({ flights: [{ report }] });

  await app.addFlight("XY 900", "Today");

  await expect(app.getText(/Airborne/)).toHaveCount(0);
  await app.getButton("Back").click();
  await expect(app.rows).toHaveText([/Airborne/, /On time/]);
});

test("a codeshare keeps the number on the ticket", async ({ app, standInApi }) => {
  // The aircraft's other legs carry the operator's code, XY.
  const { ops } = standInApi.getScenarioReport("onTime");
  standInApi.setReport(buildReport({ leg: { carrierCode: "LH", flightNumber: "9001" }, ops }));
  await app.open();

  await app.addFlight("LH 9001", "Today");

  await expect(app.getCard("Operations")).toContainText(ops.inbound.code);
  await expect(app.getText(/LH\s9001/).first()).toBeVisible();
  await app.getButton("Back").click();
  await expect(app.getRow("LH 9001")).toBeVisible();
});

test("an unknown number shows Flight not found", async ({ app, page }) => {
  await app.open();

  await app.findFlight("XY 9999", "Tomorrow");

  await expect(page.getByRole("alert")).toContainText("Flight not found");
});

test("a date 331 days ahead shows Date out of range", async ({ app, page }) => {
  await app.open();

  await app.findFlight("XY 123", "2027-12-04");

  await expect(page.getByRole("alert")).toContainText("Date out of range");
});

test("a lookup while offline asks to try again when connected", async ({ app, context, page }) => {
  await app.open();
  await expect(page.getByText("No flights yet")).toBeVisible();
  await context.setOffline(true);

  await app.findFlight("XY 123", "Tomorrow");

  await expect(app.getText("You're offline; try again when connected")).toBeVisible();
});

test("a failing source is not reported as Flight not found", async ({ app, page, standInApi }) => {
  standInApi.setFailure("source_failed");
  await app.open();

  await app.findFlight("XY 123", "Tomorrow");

  await expect(page.getByRole("alert")).toContainText("Flight data is unavailable");
});

test("the 31st flight cannot be saved, and the message says what to do", async ({ app, page }) => {
  const flights = Array.from({ length: MAX_SAVED_FLIGHTS }, (_, index) => ({
    report: buildReport({ leg: { flightNumber: String(index + 1) } }),
  }));
  await app.open({ flights });

  await app.findFlight("XY 123", "Tomorrow");

  await expect(app.getButton("Save flight")).toBeDisabled();
  await expect(page.getByRole("alert")).toContainText("Delete one from My Flights");
});

test("the dev entry finds stand-in flights when it has no API URL", async ({ app }) => {
  await app.open({ apiUrl: null });

  await app.addFlight("XY 200", "Today");

  await expect(app.getCard("Delay outlook")).toBeVisible();
});
