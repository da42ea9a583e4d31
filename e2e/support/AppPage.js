import { MS_PER_MINUTE } from "@chocks/core/time";
import { expect } from "@playwright/test";

import { buildStorageItems } from "./storageRecords.js";

// Runs in the page before the bundle. Seeding happens once, so a reload acts as a restart.
function initializePage({ settings, storageItems }) {
  globalThis.developmentSettings = settings;
  if (sessionStorage.getItem("isSeeded")) return;
  sessionStorage.setItem("isSeeded", "true");
  for (const { name, value } of storageItems) localStorage.setItem(name, value);
}

/** The page object of the app. */
export class AppPage {
  constructor({ page, clock, standInApi, standInServer }) {
    this.page = page;
    this.clock = clock;
    this.standInApi = standInApi;
    this.standInServer = standInServer;
    this.rows = page.getByRole("button", { name: /^[A-Z\d]{2,3} \d{1,4}[A-Z]?, / });
    this.notifications = page.getByRole("button", { name: /^Chocks notification: / });
    this.offlineBanner = this.getText(/^You're offline/);
  }

  /**
   * Loads the app. Each of `flights` is a scenario name or `{ report, changes, alertsOn, id }`; it is
   * saved on the device and served by the stand-in. `settings` override dev/app/settings.js.
   * Returns `{ id, legId, report }` for each flight. An id defaults to "flight-<index>".
   */
  async open({ flights = [], preferences, path = "/", ...settings } = {}) {
    const savedFlights = flights.map((flight, index) => {
      const report = flight.report ?? this.standInApi.getScenarioReport(flight);
      if (flight.report) this.standInApi.setReport(report);
      const { id = `flight-${index}`, changes, alertsOn } = flight;
      return { id, legId: report.leg.legId, report, changes, alertsOn };
    });
    await this.page.addInitScript(initializePage, {
      settings: { apiUrl: this.standInServer.apiUrl, controlUrl: null, ...settings },
      storageItems: buildStorageItems({ flights: savedFlights, preferences }),
    });
    await this.page.goto(path);
    return savedFlights;
  }

  /** Loads My Flights with one saved flight, and returns that flight once it has been refreshed. */
  async openList(flight, options) {
    const launchResponse = this.page.waitForResponse(`${this.standInServer.apiUrl}/flights/*`);
    const [savedFlight] = await this.open({ ...options, flights: [flight] });
    await (await launchResponse).finished();
    await expect(this.rows).toHaveCount(1);
    return savedFlight;
  }

  /** Loads the app on the Flight Detail screen of one saved flight, and returns that flight. */
  async openDetail(flight, options) {
    const [savedFlight] = await this.open({ ...options, flights: [flight] });
    await this.rows.click();
    await expect(this.getCard("Status")).toBeVisible();
    return savedFlight;
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getCard(name) {
    return this.page.getByRole("region", { name, exact: true });
  }

  /** Screens below the current one stay in the document, so hidden matches are excluded. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getRow(flightCode) {
    return this.page.getByRole("button", { name: new RegExp(`^${flightCode}, `) });
  }

  async selectTab(name) {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Submits Add Flight. `date` is "Yesterday", "Today", "Tomorrow" or "YYYY-MM-DD". */
  async findFlight(flightCode, date) {
    await this.getButton("Add a flight").click();
    await this.page.getByRole("textbox", { name: "Flight number" }).fill(flightCode);
    if (/^\d/.test(date)) await this.page.getByLabel("Departure date", { exact: true }).fill(date);
    else await this.page.getByRole("radio", { name: date }).click();
    await this.getButton("Find flight").click();
  }

  async addFlight(flightCode, date) {
    await this.findFlight(flightCode, date);
    await this.getButton("Save flight").click();
    await expect(this.getCard("Status")).toBeVisible();
  }

  async confirmDialog(buttonName) {
    await this.page.getByRole("dialog").getByRole("button", { name: buttonName }).click();
  }

  async deleteFlightBySwipe(flightCode) {
    const row = this.getRow(flightCode);
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 3, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
    await this.getButton(`Delete ${flightCode}`).click();
    await this.confirmDialog("Delete flight");
  }

  /** Moves the browser's and the stand-in's clocks forward. Each due timer fires once. */
  async advanceMinutes(minuteCount) {
    this.clock.advance(minuteCount * MS_PER_MINUTE);
    await this.page.clock.fastForward(minuteCount * MS_PER_MINUTE);
  }

  /** Delivers `alert` through the local push channel, and returns whether it was shown. */
  emitAlert(alert) {
    return this.page.evaluate((payload) => globalThis.localPushChannel.emitAlert(payload), alert);
  }

  /** Delivers the alerts that the stand-in has for this device's push token. */
  async deliverAlerts() {
    const pushToken = await this.page.evaluate(() => globalThis.localPushChannel.getToken());
    for (const alert of this.standInApi.drainAlerts(pushToken)) await this.emitAlert(alert);
  }

  /** Reloads the page once a storage key that starts with `keyPrefix` has been written. */
  async restartAfterWrite(keyPrefix) {
    await expect
      .poll(() => this.page.evaluate(() => Object.keys(localStorage)))
      .toContainEqual(expect.stringContaining(keyPrefix));
    await this.page.goto("/");
  }
}
