import { buildReport } from "@chocks/core/testing/buildReport";

import { expect, REPORT_CHANGES, test } from "./support/fixtures.js";

// The 5th to the 95th percentile run from -15 to 75 minutes in steps of 5.
const DELAY_CURVE = Array.from({ length: 19 }, (_, index) => -15 + 5 * index);

// XY 123 is scheduled to reach Denver at 6:25 PM.
const ARRIVING_REPORT = buildReport({
  prediction: { delayCurve: DELAY_CURVE, delayP50: 30, delayP75: 55, delayP90: 70 },
});
const DEPARTING_REPORT = buildReport({
  leg: {
    flightNumber: "456",
    originIata: "DEN",
    originCity: "Denver",
    destIata: "SEA",
    destCity: "Seattle",
    schedDep: "2027-01-07T19:45:00-07:00",
    schedArr: "2027-01-07T21:40:00-08:00",
  },
});
const CONNECTING_FLIGHTS = [{ report: ARRIVING_REPORT }, { report: DEPARTING_REPORT }];

function buildBand(forecastPercent, onTimePercent) {
  return { forecastPercent, onTimePercent, flightCount: 100 };
}

const TRACK_RECORD = {
  modelVersion: "test",
  periods: [{ scope: "US flights", from: "2024-09-01", to: "2024-09-30", flightCount: 12_345 }],
  horizons: [
    { horizonMin: 4320, bands: [buildBand(65, 61), buildBand(82, 84)] },
    { horizonMin: 120, bands: [buildBand(20, 23), buildBand(80, 77)] },
  ],
};

test.describe("arrival window", () => {
  test("the Status card gives the gate times from P10 to P90", async ({ app }) => {
    await app.openDetail({ report: ARRIVING_REPORT });

    await expect(app.getCard("Status")).toContainText(
      "8 times in 10, at the gate between 6:15 and 7:35 PM",
    );
  });

  test("it follows the device's time zone in device mode", async ({ app }) => {
    await app.openDetail({ report: ARRIVING_REPORT }, { preferences: { timeMode: "device" } });

    await expect(app.getCard("Status")).toContainText("between 7:15 and 8:35 PM");
  });
});

test.describe("connection odds", () => {
  test("My Flights gives the layover, the transfer time and the odds", async ({ page, app }) => {
    await app.open({ flights: CONNECTING_FLIGHTS });

    const link = page.getByRole("group", { name: "Connection in Denver" });
    await expect(link).toContainText("XY 123 → XY 456");
    await expect(link).toContainText(
      "1 h 20 min layover, likely 50 min. Allows 30 min to change planes.",
    );
    // The layover less the transfer time allows a delay of 50 minutes, the 70th percentile.
    await expect(link).toContainText("70%");
  });

  test("a cancellation replaces the odds", async ({ page, app, standInApi }) => {
    const [arrivingFlight] = await app.open({ flights: CONNECTING_FLIGHTS });
    const link = page.getByRole("group", { name: "Connection in Denver" });
    await expect(link).toContainText("70%");

    standInApi.updateReport(arrivingFlight.legId, REPORT_CHANGES.cancellation);
    await app.advanceMinutes(6);

    await expect(link).toContainText("XY 123 is cancelled.");
    await expect(link).not.toContainText("%");
  });
});

test("what changed lists a gate change without a push channel", async ({ app, standInApi }) => {
  const { legId } = await app.openDetail("onTime", { hasPushChannel: false });
  const card = app.getCard("What changed");
  await expect(card).toContainText("No big changes");

  standInApi.updateReport(legId, REPORT_CHANGES.gateChange);
  await app.advanceMinutes(6);

  await expect(card.getByRole("listitem")).toHaveText([/gate C4 \(was B12\)/]);
});

test.describe("track record", () => {
  test.beforeEach(async ({ app, standInApi }) => {
    standInApi.setTrackRecord(TRACK_RECORD);
    await app.open({ path: "/settings" });
  });

  test("Settings charts the server's figures and names their flights", async ({ app }) => {
    const card = app.getCard("Track record");

    await expect(card).toContainText("When Chocks said 80%, 77% arrived on time");
    await expect(card.getByRole("img")).toHaveAccessibleName(/said 20%, 23% arrived on time/);
    await expect(card).toContainText("12,345 US flights from 1 Sep 2024 to 30 Sep 2024");
  });

  test("choosing another horizon shows its figures", async ({ page, app }) => {
    await page.getByRole("radio", { name: "3 days" }).click();

    await expect(app.getCard("Track record")).toContainText("said 82%, 84% arrived on time");
  });
});
