import { expect, REPORT_CHANGES, test } from "./support/fixtures.js";

const LIGHT_THEME_RED = "rgb(163, 50, 42)";
// The delayed scenario is scheduled to arrive at 4:55 PM.
const DELAYED_OUTLOOK = [
  /P50.*\+35\s?min.*5:30\sPM/,
  /P75.*\+55\s?min.*5:50\sPM/,
  /P90.*\+90\s?min.*6:25\sPM/,
];
const ALERT_SWITCH_NAMES = [
  "Status change",
  "Probability drop",
  "Delay change",
  "Crew risk",
  "Gate change",
];

test("acceptance 1: a fresh install shows the empty state and no sign-in", async ({
  app,
  page,
}) => {
  await app.open();

  await expect(page.getByText("No flights yet")).toBeVisible();
  await expect(app.getButton("Add Flight")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /(sign|log) ?(in|up)/i })).toHaveCount(0);
});

test("acceptance 2: an added flight is listed, with status, gauge and confidence", async ({
  app,
}) => {
  await app.open();
  await app.addFlight("XY 123", "Tomorrow");

  const probabilityCard = app.getCard("On-time probability");
  const gauge = probabilityCard.getByRole("meter");
  await expect(app.getText("On time").first()).toBeVisible();
  await expect(gauge).toHaveAttribute("aria-valuemin", "0");
  await expect(gauge).toHaveAttribute("aria-valuemax", "100");
  await expect(gauge).toHaveAttribute("aria-valuenow", "84");
  await expect(probabilityCard).toContainText("High confidence");

  await app.getButton("Back").click();
  await expect(app.getRow("XY 123")).toBeVisible();
});

test("acceptance 3: adding a duplicate opens the existing flight", async ({ app, page }) => {
  await app.open();
  await app.addFlight("XY 123", "Tomorrow");
  const detailPath = new URL(page.url()).pathname;
  await app.getButton("Back").click();

  await app.findFlight("XY 123", "Tomorrow");

  await expect(page.getByText("already in My Flights")).toBeVisible();
  await expect(page).toHaveURL((url) => url.pathname === detailPath);
  await app.getButton("Back").click();
  await expect(app.rows).toHaveCount(1);
});

test("acceptance 4: the outlook shows 35, 55 and 90 minutes with arrival times", async ({
  app,
}) => {
  await app.openDetail("delayed");

  await expect(app.getCard("Delay outlook").getByRole("listitem")).toHaveText(DELAYED_OUTLOOK);
});

test("acceptance 5: bad percentiles keep the earlier outlook", async ({
  app,
  page,
  standInApi,
}) => {
  const { legId } = await app.openDetail("delayed");
  const loggedError = page.waitForEvent("console", (message) => /malformed/.test(message.text()));
  standInApi.updateReport(legId, REPORT_CHANGES.badPercentiles);

  await app.getButton("Refresh").click();

  expect((await loggedError).text()).toContain("delayP50 <= delayP75");
  await expect(app.getButton("Try again")).toBeVisible();
  await expect(app.getCard("Delay outlook").getByRole("listitem")).toHaveText(DELAYED_OUTLOOK);
});

test("acceptance 6: a cancelled flight shows its chip and summary only", async ({
  app,
  standInApi,
}) => {
  const { legId } = await app.openDetail("delayed");
  const cardNames = ["On-time probability", "Delay outlook", "Operations"];
  for (const name of cardNames) await expect(app.getCard(name)).toBeVisible();
  standInApi.updateReport(legId, REPORT_CHANGES.cancellation);

  await app.getButton("Refresh").click();

  await expect(app.getText("Cancelled").first()).toBeVisible();
  for (const name of cardNames) await expect(app.getCard(name)).toBeHidden();
  await expect(app.getCard("Summary")).toContainText("The airline has cancelled this flight.");
});

test("acceptance 7: a 35-minute turn with a 40-minute minimum is Tight, in red", async ({
  app,
}) => {
  const { report } = await app.openDetail("tightTurn");

  expect(report.ops).toMatchObject({ predictedTurnMin: 35, minTurnMin: 40 });
  const rating = app.getCard("Operations").getByText("Tight", { exact: true });
  await expect(rating).toHaveCSS("color", LIGHT_THEME_RED);
});

test("acceptance 8: crew risk sends one notification, which opens its flight", async ({
  app,
  page,
  standInApi,
}) => {
  const [, flight] = await app.open({ flights: ["delayed", "onTime"] });
  await expect.poll(standInApi.listWatches).toHaveLength(2);

  standInApi.updateReport(flight.legId, REPORT_CHANGES.crewRisk);
  await app.deliverAlerts();

  await expect(app.notifications).toHaveText([/XY 123.*crew/]);
  await app.notifications.click();
  await expect(page).toHaveURL(`/flights/${flight.id}`);
  await expect(app.getCard("Status")).toBeVisible();
});

test("acceptance 9: offline, a 70-minute-old prediction is labelled May be outdated", async ({
  app,
  context,
}) => {
  await app.openList("onTime");
  await context.setOffline(true);
  await app.advanceMinutes(70);

  await app.rows.click();

  await expect(app.getCard("On-time probability")).toContainText("May be outdated");
  await expect(app.offlineBanner).toBeVisible();
});

test("acceptance 10: denied permission disables the toggles and links to settings", async ({
  app,
  page,
}) => {
  await app.open({ permission: "denied" });

  await app.selectTab("Settings");

  for (const name of ALERT_SWITCH_NAMES) {
    await expect(page.getByRole("switch", { name })).toBeDisabled();
  }
  await expect(page.getByRole("link", { name: "Open system settings" })).toBeVisible();
});

test("acceptance 11: swiping to delete empties the list and stops alerts", async ({
  app,
  page,
  standInApi,
}) => {
  const [{ legId }] = await app.open({ flights: ["onTime"] });
  await expect.poll(standInApi.listWatches).toHaveLength(1);
  standInApi.updateReport(legId, REPORT_CHANGES.gateChange);
  const [alertInTransit] = standInApi.drainAlerts(standInApi.listWatches()[0].pushToken);

  await app.deleteFlightBySwipe("XY 123");

  await expect(page.getByText("No flights yet")).toBeVisible();
  await expect.poll(standInApi.listWatches).toEqual([]);
  expect(alertInTransit.type).toBe("gateChange");
  expect(await app.emitAlert(alertInTransit)).toBe(false);
});
