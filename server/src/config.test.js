import assert from "node:assert/strict";
import { it } from "node:test";

import { readConfig, readServiceConfig } from "./config.js";

const REQUIRED_ENV = {
  DATABASE_URL: "postgres://localhost/chocks",
  FLIGHT_FEED_URL: "http://127.0.0.1:9000/feed/",
  FLIGHT_FEED_KEY: "feed-key",
};

it("configures no outside service by default", () => {
  const { weatherFeedUrl, advisoryFeedUrl, positionFeedUrl, summaryModel, pushRelay } =
    readConfig(REQUIRED_ENV);
  for (const value of [weatherFeedUrl, advisoryFeedUrl, positionFeedUrl, summaryModel, pushRelay]) {
    assert.equal(value, null);
  }
});

it("defaults FRESH_SECONDS to 180", () => {
  assert.equal(readConfig(REQUIRED_ENV).freshSeconds, 180);
});

it("names every missing variable", () => {
  assert.throws(() => readConfig({}), {
    message:
      "Invalid settings: DATABASE_URL is required; FLIGHT_FEED_URL is required; FLIGHT_FEED_KEY is required.",
  });
});

for (const [name, value] of [
  ["DATABASE_URL", "mysql://user:password@localhost/chocks"],
  ["HOST", "http://localhost"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["FRESH_SECONDS", "-5"],
  ["REQUESTS_PER_MINUTE", "1.5"],
  ["FLIGHT_FEED_URL", "localhost:9000"],
  ["FLIGHT_FEED_KEY", "first\nsecond"],
  ["FLIGHT_FEED_KEY_HEADER", "Api Key"],
  ["WEATHER_FEED_URL", "http://127.0.0.1/?format=json"],
  ["SUMMARY_MODEL_URL", "http://127.0.0.1:8080"],
  ["TRUSTED_PROXY", "true"],
  ["WEB_ORIGIN", "*"],
]) {
  it(`rejects ${name}=${JSON.stringify(value)} by name, without quoting the value`, () => {
    assert.throws(
      () => readConfig({ ...REQUIRED_ENV, [name]: value }),
      ({ message }) => message.includes(`${name} must`) && !message.includes(value),
    );
  });
}

it("requires SUMMARY_MODEL_NAME with SUMMARY_MODEL_URL", () => {
  const env = { ...REQUIRED_ENV, SUMMARY_MODEL_URL: "http://127.0.0.1:8080/v1" };
  assert.throws(() => readConfig(env), /SUMMARY_MODEL_NAME is required/);
});

it("treats an empty variable as unset", () => {
  assert.equal(readConfig({ ...REQUIRED_ENV, PUSH_RELAY_URL: " " }).pushRelay, null);
});

it("removes the trailing slash of a base URL", () => {
  assert.equal(readConfig(REQUIRED_ENV).flightFeed.url, "http://127.0.0.1:9000/feed");
});

it("reduces WEB_ORIGIN to an origin", () => {
  const env = { ...REQUIRED_ENV, WEB_ORIGIN: "http://localhost:8081/" };
  assert.equal(readConfig(env).webOrigin, "http://localhost:8081");
});

it("splits TRUSTED_PROXY at commas", () => {
  const env = { ...REQUIRED_ENV, TRUSTED_PROXY: "127.0.0.0/8, ::1" };
  assert.deepEqual(readConfig(env).trustedProxy, ["127.0.0.0/8", "::1"]);
});

it("reads the service settings without the feed settings", () => {
  const { DATABASE_URL } = REQUIRED_ENV;
  assert.equal(readServiceConfig({ DATABASE_URL }).databaseUrl, DATABASE_URL);
});
