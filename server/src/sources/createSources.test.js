import assert from "node:assert/strict";
import { after, test } from "node:test";

import pino from "pino";

import { readConfig } from "../config.js";
import { getLegId } from "../flights/flightRecord.js";
import { FAULT_NAMES, startFeedServer } from "../testing/feedServer.js";
import { createTestDatabase } from "../testing/testDatabase.js";
import { createSources } from "./createSources.js";
import { buildSampleRecords, createSampleSources } from "./testing/sampleSources.js";

const clock = { now: () => Date.parse("2027-01-07T20:00Z") };
const records = buildSampleRecords(clock.now());
const { flight, inbound } = records;
const { carrierCode, flightNumber, serviceDate, registration, origin: airport } = flight;

const CALL_BY_FEED_NAME = {
  flights: ({ flights }) =>
    flights.fetchFlightsByNumber({ carrierCode, flightNumber, serviceDate }),
  weather: ({ weather }) => weather.fetchObservation({ airport }),
  advisories: ({ advisories }) => advisories.fetchAdvisories(),
  positions: ({ positions }) => positions.fetchPosition({ registration }),
};

const { databaseUrl, pool, drop } = await createTestDatabase();
after(drop);

async function startSources(context, settings) {
  const feedServer = await startFeedServer({ sources: createSampleSources(records), clock });
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    FLIGHT_FEED_CALLS_PER_SECOND: "100",
    ...feedServer.env,
    ...settings,
  });
  const sources = createSources({ config, clock, pool, logger: pino({ level: "silent" }) });
  context.after(() => Promise.all([sources.close(), feedServer.close()]));
  return { sources, feedServer };
}

const ROUND_TRIPS = [
  ["flights", "fetchFlightsByNumber", { carrierCode, flightNumber, serviceDate }, [flight]],
  ["flights", "fetchFlightsByRegistration", { registration, serviceDate }, [inbound, flight]],
  ["flights", "fetchAircraft", { registration }, records.aircraft],
  ["weather", "fetchObservation", { airport }, records.observation],
  ["weather", "fetchTerminalForecast", { airport }, records.terminalForecast],
  ["weather", "fetchRunwayHeadings", { airport }, records.runwayHeadings],
  ["advisories", "fetchAdvisories", undefined, [records.advisory]],
  ["positions", "fetchPosition", { registration }, records.position],
];

for (const [feedName, methodName, query, expected] of ROUND_TRIPS) {
  test(`${methodName} returns the records that the loopback feed serves`, async (context) => {
    const { sources } = await startSources(context);
    assert.deepEqual(await sources[feedName][methodName](query), expected);
  });
}

test("fetchAirportBoard returns the legs that the loopback feed serves", async (context) => {
  const { sources } = await startSources(context);
  const query = { airport, startsAt: clock.now(), endsAt: flight.schedArr };
  const { departures, arrivals } = await sources.flights.fetchAirportBoard(query);
  assert.deepEqual([...departures, ...arrivals].map(getLegId), [flight, inbound].map(getLegId));
});

test("a failing feed gives a source error", { concurrency: true }, async (parentContext) => {
  const subtests = Object.entries(CALL_BY_FEED_NAME).flatMap(([feedName, callFeed]) =>
    FAULT_NAMES.map((faultName) =>
      parentContext.test(`${feedName}: ${faultName}`, async (context) => {
        const { sources, feedServer } = await startSources(context);
        feedServer.setFault(feedName, faultName);
        const code = faultName === "hang" ? "source_timeout" : "source_failed";
        await assert.rejects(callFeed(sources), { name: "ApiError", code });
      }),
    ),
  );
  await Promise.all(subtests);
});

test("a refused connection gives a source error", async (context) => {
  const { sources, feedServer } = await startSources(context);
  await feedServer.close();
  await assert.rejects(CALL_BY_FEED_NAME.flights(sources), { code: "source_failed" });
});

test("a feed without an address is null", async (context) => {
  const { sources } = await startSources(context, { WEATHER_FEED_URL: "" });
  assert.equal(sources.weather, null);
});

async function recordRequests(context, settings) {
  const { sources, feedServer } = await startSources(context, settings);
  await Promise.allSettled(Object.values(CALL_BY_FEED_NAME).map((callFeed) => callFeed(sources)));
  return feedServer.requests;
}

test("only the flight feed receives the key", async (context) => {
  const requests = await recordRequests(context);
  const requestsWithKey = requests.filter(({ headers }) => "x-api-key" in headers);
  assert.deepEqual(
    requestsWithKey.map(({ feedName }) => feedName),
    ["flights"],
  );
});

test("every feed receives a User-Agent with the operator's contact", async (context) => {
  const requests = await recordRequests(context, { OPERATOR_CONTACT: "ops@example.com" });
  assert.deepEqual(
    requests.map(({ headers }) => headers["user-agent"]),
    Array(4).fill("Chocks/1.0 (ops@example.com)"),
  );
});

test("RapidAPI's key header is sent with its host header", async (context) => {
  const requests = await recordRequests(context, { FLIGHT_FEED_KEY_HEADER: "X-RapidAPI-Key" });
  const { headers } = requests.find(({ feedName }) => feedName === "flights");
  assert.equal(headers["x-rapidapi-host"], headers.host);
});

test("a spent budget is its own error, not 'not found'", async (context) => {
  const { sources } = await startSources(context, { FLIGHT_FEED_UNITS_PER_DAY: "1" });
  await assert.rejects(CALL_BY_FEED_NAME.flights(sources), { code: "source_budget_exhausted" });
});
