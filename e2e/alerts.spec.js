import { expect, REPORT_CHANGES, test } from "./support/fixtures.js";

const GATE_ALERT = {
  id: "alert-1",
  legId: "XY-123-2027-01-07-ORD",
  type: "gateChange",
  body: "XY 123 now leaves from gate C4 (was B12).",
  sentAt: "2027-01-07T20:00:00Z",
};

test("a tap from a cold start opens the flight", async ({ app, page }) => {
  const [, flight] = await app.open({ flights: ["delayed", "onTime"], launchAlert: GATE_ALERT });

  await expect(page).toHaveURL(`/flights/${flight.id}`);
  await expect(app.getCard("Status")).toBeVisible();
});

test("a tap opens its flight while another flight is on screen", async ({ app, page }) => {
  const [, flight] = await app.open({ flights: ["delayed", "onTime"] });
  await app.getRow("XY 200").click();
  await app.emitAlert(GATE_ALERT);

  await app.notifications.click();

  await expect(page).toHaveURL(`/flights/${flight.id}`);
});

test("a tap on a flight that is no longer saved opens My Flights", async ({ app, page }) => {
  await app.open({ launchAlert: GATE_ALERT });

  await expect(page.getByText("No flights yet")).toBeVisible();
});

test("an alert type switched off in Settings is not shown", async ({ app, page }) => {
  await app.open({ flights: ["onTime"], path: "/settings" });

  await page.getByRole("switch", { name: "Gate change" }).click();

  expect(await app.emitAlert(GATE_ALERT)).toBe(false);
});

test("saving the first flight prompts for permission, then watches it", async ({
  app,
  standInApi,
}) => {
  await app.open({ permission: "undetermined" });

  await app.addFlight("XY 123", "Tomorrow");

  await expect.poll(standInApi.listWatches).toMatchObject([{ legId: "XY-123-2027-01-08-ORD" }]);
});

test.describe("without a push channel", () => {
  test.beforeEach(async ({ app, standInApi }) => {
    const { legId } = await app.openList("onTime", { hasPushChannel: false });
    standInApi.updateReport(legId, REPORT_CHANGES.gateChange);
    await app.advanceMinutes(5);
  });

  test("a change raises a banner that opens the flight", async ({ app, page }) => {
    await page.getByRole("alert").getByRole("button", { name: GATE_ALERT.body }).click();

    await expect(app.getCard("Status")).toContainText("C4");
  });

  test("What changed keeps a change after a restart", async ({ app }) => {
    await app.restartAfterWrite("chocks/alertEvents/");

    await app.rows.click();

    await expect(app.getCard("What changed")).toContainText("gate C4 (was B12)");
  });

  test("Settings says that alerts come while the app is open", async ({ app }) => {
    await app.selectTab("Settings");

    await expect(app.getText(/while (Chocks|the app) is open/)).toBeVisible();
  });
});
