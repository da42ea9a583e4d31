const { defineConfig } = require("@playwright/test");
const which = require("which");

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    screenshot: "only-on-failure",
  },
});
