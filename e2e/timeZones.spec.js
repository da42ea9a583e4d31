import { buildReport } from "@chocks/core/testing/buildReport";

import { expect, test } from "./support/fixtures.js";

function buildLegReport(route, schedDep, schedArr, overrides) {
  const [originIata, destIata] = route.split(" to ");
  const serviceDate = schedDep.slice(0, 10);
  const leg = { flightNumber: "7", originIata, destIata, originCity: null, destCity: null };
  return buildReport({ leg: { ...leg, serviceDate, schedDep, schedArr }, ...overrides });
}

async function expectStatusTimes(app, expectedTimes) {
  for (const time of expectedTimes) {
    await expect(app.getCard("Status").getByText(time, { exact: true }).first()).toBeVisible();
  }
}

for (const [route, schedDep, schedArr, ...expectedTimes] of [
  ["NRT to EWR", "2027-01-08T19:50:00+09:00", "2027-01-08T18:55:00-05:00", "7:50 PM", "6:55 PM"],
  ["ORD to IAH", "2027-01-08T22:20:00-06:00", "2027-01-09T00:20:00-06:00", "12:20 AM +1"],
  ["LAX to SYD", "2027-01-08T22:30:00-08:00", "2027-01-10T08:35:00+11:00", "8:35 AM +2"],
  ["HND to LAX", "2027-01-09T00:30:00+09:00", "2027-01-08T17:25:00-08:00", "5:25 PM −1"],
]) {
  test(`${route} shows ${expectedTimes.join(" and ")}`, async ({ app }) => {
    await app.openDetail({ report: buildLegReport(route, schedDep, schedArr) });

    await expectStatusTimes(app, expectedTimes);
  });
}

test.describe("on a phone in Berlin", () => {
  test.use({ timezoneId: "Europe/Berlin", locale: "de-DE" });
  const report = buildLegReport(
    "TPE to NRT",
    "2027-01-09T06:30:00+08:00",
    "2027-01-09T10:35:00+09:00",
  );

  test("a flight from Taipei keeps its date and airport time", async ({ app, standInApi }) => {
    standInApi.setReport(report);
    await app.open();

    await app.addFlight("XY 7", "2027-01-09");

    await expect(app.getText(/Sat.*9/).first()).toBeVisible();
    await expectStatusTimes(app, ["06:30", "10:35"]);
  });

  test("device time marks a departure that falls on the previous date", async ({ app, page }) => {
    await app.open({ flights: [{ report }], path: "/settings" });

    await page.getByRole("radio", { name: "Device time" }).click();

    await app.selectTab("My Flights");
    await app.rows.click();
    await expectStatusTimes(app, ["23:30 −1", "02:35"]);
  });
});

test.describe("on the night that clocks go forward", () => {
  test.use({ startTime: "2027-03-13T23:30:00-06:00" });

  test("Tomorrow is the next calendar date", async ({ app, page }) => {
    await app.open();
    const lookupRequest = page.waitForRequest("**/legs?*");

    await app.findFlight("XY 123", "Tomorrow");

    expect((await lookupRequest).url()).toContain("date=2027-03-14");
  });

  for (const timeMode of ["device", "local"]) {
    test(`predicted arrivals skip the missing hour in ${timeMode} time`, async ({ app }) => {
      const report = buildLegReport(
        "LAX to ORD",
        "2027-03-13T19:15:00-08:00",
        "2027-03-14T01:15:00-06:00",
        {
          prediction: { onTimeProb: 12, delayP50: 35, delayP75: 55, delayP90: 90 },
        },
      );
      report.leg.destTimeZone = "America/Chicago";

      await app.openDetail({ report }, { preferences: { timeMode } });

      const outlookItems = app.getCard("Delay outlook").getByRole("listitem");
      await expect(outlookItems).toHaveText([/1:50\sAM/, /3:10\sAM/, /3:45\sAM/]);
    });
  }
});
