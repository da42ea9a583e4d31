// The app in Chromium, the real server, PostgreSQL and the trained model, on the stand-in airline.
import { formatFlightCode } from "@chocks/core/flightCode";
import { MS_PER_HOUR } from "@chocks/core/time";
import { getLegId } from "@chocks/server/flights/flightRecord";
import { createTestDatabase } from "@chocks/server/testing/testDatabase";

import { createAirline } from "../dev/server/airline/createAirline.js";
import { listExampleFlights } from "../dev/server/airline/listExampleFlights.js";
import { startDevServer } from "../dev/server/startDevServer.js";
import { expect, test as baseTest } from "./support/fixtures.js";

const DAILY_LABEL = "Daily, on any date";

async function provideDevServer({ app, clock, webServer }, provide) {
  const database = await createTestDatabase();
  const airline = createAirline({ clock });
  const env = { DATABASE_URL: database.databaseUrl, PORT: "0", WEB_ORIGIN: webServer.url };
  const { sources } = airline;
  const devServer = await startDevServer({ env, controlPort: 0, sources, airline, clock });
  await app.open({ apiUrl: devServer.apiUrl, controlUrl: devServer.controlUrl });
  await provide(devServer);
  await devServer.close();
  await database.drop();
}

const test = baseTest.extend({ startTime: null, devServer: [provideDevServer, { auto: true }] });

function waitForWatchResponse(page, method) {
  return page.waitForResponse(
    (response) => response.request().method() === method && response.url().includes("/watch/"),
  );
}

/** Adds an example flight, waits until the server watches it, and returns its leg id. */
async function addExampleFlight(app, label, now = Date.now()) {
  const { flight } = listExampleFlights(now).find((example) => example.label === label);
  const watchResponse = waitForWatchResponse(app.page, "PUT");
  await app.addFlight(formatFlightCode(flight), flight.serviceDate);
  await watchResponse;
  return getLegId(flight);
}

/** Adds a daily flight at least 2 hours before departure, so its status cannot change in a test. */
function addUpcomingFlight(app, label) {
  return addExampleFlight(app, label, Date.now() + 2 * MS_PER_HOUR);
}

function changeGate(request, devServer, legId) {
  return request.post(`${devServer.controlUrl}/changes/${legId}/gate`, { failOnStatusCode: true });
}

test("XY 123 for tomorrow shows a gauge and a confidence label", async ({ app }) => {
  await app.addFlight("XY 123", "Tomorrow");

  const card = app.getCard("On-time probability");
  await expect(card.getByRole("meter")).toHaveAttribute("aria-valuenow", /^[5-9]\d$/);
  await expect(card).toContainText(/(Low|Medium) confidence/);
});

test("a ground stop at the destination appears in the forecast", async ({ app }) => {
  await addExampleFlight(app, "Storm and ground stop");

  await expect(app.getCard("On-time probability")).toContainText(/ground stop/i);
});

test("a gate change sends one notification, and its tap opens the flight", async ({
  app,
  devServer,
  request,
}) => {
  const legId = await addUpcomingFlight(app, DAILY_LABEL);
  await app.getButton("Back").click();

  await changeGate(request, devServer, legId);

  await expect(app.notifications).toHaveText([/XY 123 .*gate C/]);
  await app.notifications.click();
  await expect(app.getCard("Status")).toContainText(/Gate\sC/);
});

test("a deleted flight sends no notification", async ({ app, devServer, page, request }) => {
  const deletedLegId = await addUpcomingFlight(app, DAILY_LABEL);
  await app.getButton("Back").click();
  const watchedLegId = await addUpcomingFlight(app, "Overnight");
  await app.getButton("Back").click();
  const unwatchResponse = waitForWatchResponse(page, "DELETE");
  await app.deleteFlightBySwipe("XY 123");
  await unwatchResponse;

  await changeGate(request, devServer, deletedLegId);
  // Two consecutive alerts for the other leg span a full refresh interval of the deleted one.
  await changeGate(request, devServer, watchedLegId);
  await expect(app.notifications).toHaveCount(1);
  await request.post(`${devServer.controlUrl}/changes/${watchedLegId}/cancel`);

  await expect(app.notifications).toHaveText([/XY 900/, /XY 900/]);
});
