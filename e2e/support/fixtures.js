import { test as baseTest, expect } from "@playwright/test";

import { createStandInApi } from "../../dev/app/standInApi/standInApi.js";
import { AppPage } from "./AppPage.js";
import { startStandInServer } from "./standInServer.js";
import { serveWebExport } from "./webExport.js";

export { REPORT_CHANGES, SCENARIOS } from "../../dev/app/standInApi/scenarios.js";
export { expect };

function createOffsetClock(startTime) {
  let offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export const test = baseTest.extend({
  /** When the browser's and the stand-in's clocks start: 2:00 PM in Chicago. Null is real time. */
  startTime: ["2027-01-07T20:00:00Z", { option: true }],

  webServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const webServer = await serveWebExport(process.env.WEB_EXPORT_DIRECTORY);
      await provide(webServer);
      webServer.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ webServer }, provide) => provide(webServer.url),

  clock: ({ startTime }, provide) => provide(createOffsetClock(startTime)),

  standInApi: ({ clock }, provide) => provide(createStandInApi({ clock })),

  async standInServer({ standInApi }, provide) {
    const standInServer = await startStandInServer(standInApi);
    await provide(standInServer);
    await standInServer.close();
  },

  async app({ page, startTime, clock, standInApi, standInServer }, provide) {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    if (startTime !== null) await page.clock.install({ time: clock.now() });

    await provide(new AppPage({ page, clock, standInApi, standInServer }));

    expect(uncaughtErrors, "uncaught errors in the page").toEqual([]);
  },
});
