import { expect, REPORT_CHANGES, test } from "./support/fixtures.js";

test("opening Detail refreshes the flight", async ({ app, standInApi }) => {
  const { legId } = await app.openList("onTime");
  standInApi.updateReport(legId, REPORT_CHANGES.gateChange);

  await app.rows.click();

  await expect(app.getCard("Status")).toContainText("C4");
});

test("the list refreshes by itself after 5 minutes", async ({ app, standInApi }) => {
  const { legId } = await app.openList("onTime");
  await expect(app.rows).toContainText("On time");
  standInApi.updateReport(legId, REPORT_CHANGES.cancellation);

  await app.advanceMinutes(5);

  await expect(app.rows).toContainText("Cancelled");
});

test("a timeout keeps the cached data until a retry succeeds", async ({ app, standInApi }) => {
  standInApi.setFailure("timeout");
  const { legId } = await app.openDetail("onTime");
  await app.advanceMinutes(1);
  await expect(app.getText("That took too long")).toBeVisible();
  await expect(app.getCard("Status")).toContainText("B12");
  standInApi.setFailure(null);
  standInApi.updateReport(legId, REPORT_CHANGES.gateChange);

  await app.getButton("Try again").click();

  await expect(app.getCard("Status")).toContainText("C4");
  await expect(app.getButton("Try again")).toBeHidden();
});

test("a saved flight opens after a restart with the server down", async ({ app, standInApi }) => {
  await app.open();
  await app.addFlight("XY 123", "Tomorrow");
  await expect(app.getCard("Aircraft")).toBeVisible();
  standInApi.setFailure("unreachable");

  await app.restartAfterWrite("chocks/reports/");

  await app.rows.click();
  await expect(app.getCard("Aircraft")).toContainText("Boeing 737-800");
});

test("a row's age increases while offline", async ({ app, context }) => {
  await app.openList("onTime");
  await context.setOffline(true);

  await app.advanceMinutes(20.25);

  await expect(app.rows).toContainText(/Updated 20\smin ago/);
});

test("reconnecting refreshes at once", async ({ app, context, standInApi }) => {
  const { legId } = await app.openDetail("onTime");
  await context.setOffline(true);
  await expect(app.offlineBanner).toBeVisible();
  standInApi.updateReport(legId, REPORT_CHANGES.gateChange);

  await context.setOffline(false);

  await expect(app.getCard("Status")).toContainText("C4");
  await expect(app.offlineBanner).toBeHidden();
});

test("inbound, turn, crew and forecast follow a swapped aircraft", async ({
  app,
  page,
  standInApi,
}) => {
  const { legId } = await app.openDetail("onTime");
  const { ops, prediction } = standInApi.getScenarioReport("crewRisk");
  standInApi.updateReport(legId, {
    snapshot: { registration: "N77XY", inboundFlightCode: "XY 77" },
    aircraft: { registration: "N77XY" },
    ops: { ...ops, inbound: { ...ops.inbound, code: "XY 77" } },
    prediction,
  });

  await app.getButton("Refresh").click();

  await expect(app.getCard("Aircraft")).toContainText("N77XY");
  await expect(app.getCard("Operations")).toContainText(
    /XY\s77.*Tight.*crew replacement may be needed/,
  );
  await expect(page.getByRole("meter").first()).toHaveAttribute("aria-valuenow", "12");
});
