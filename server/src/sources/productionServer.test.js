// Runs the production entry point as a process, with every feed on loopback.
import assert from "node:assert/strict";
import { test } from "node:test";

import { reportSchema } from "@chocks/core/reportSchema";

import { getLegId } from "../flights/flightRecord.js";
import { startFeedServer } from "../testing/feedServer.js";
import { startServerProcess } from "../testing/serverProcess.js";
import { createTestDatabase } from "../testing/testDatabase.js";
import { waitUntil } from "../testing/waitUntil.js";
import { assertFields } from "./testing/assertFields.js";
import { buildSampleRecords, createSampleSources } from "./testing/sampleSources.js";

const HAS_INPUT_BY_FEED_NAME = {
  flights: ({ ops, aircraft }) => ops.inbound !== null && aircraft.builtYear !== null,
  weather: ({ weather }) => weather.origin !== null && weather.destination !== null,
  advisories: ({ prediction }) => prediction.factors.find(({ key }) => key === "advisory").isKnown,
  positions: ({ ops }) => ops.inbound?.status === "airborne",
};
const FEED_NAMES = Object.keys(HAS_INPUT_BY_FEED_NAME);
const OPTIONAL_FEED_NAMES = FEED_NAMES.filter((feedName) => feedName !== "flights");

async function startDeployment(context) {
  const records = buildSampleRecords(Date.now());
  const sources = createSampleSources(records);
  // A fix is valid for 60 s, and a busy machine can take longer than that.
  sources.positions.fetchPosition = async () => ({ ...records.position, seenAt: Date.now() });
  const feedServer = await startFeedServer({ sources, clock: Date });
  const { databaseUrl, drop } = await createTestDatabase();
  const env = { DATABASE_URL: databaseUrl, FLIGHT_FEED_CALLS_PER_SECOND: "100", ...feedServer.env };
  let server = null;
  context.after(async () => {
    await server?.stop();
    await Promise.all([feedServer.close(), drop()]);
  });
  server = await startServerProcess(env);
  return { flight: records.flight, feedServer, server };
}

async function requestLegs({ server, flight }, number = flight.flightNumber) {
  const { carrierCode: carrier, serviceDate: date } = flight;
  const response = await fetch(
    `${server.url}/legs?${new URLSearchParams({ carrier, number, date })}`,
  );
  return { status: response.status, ...(await response.json()) };
}

function listFeedsInReport(report) {
  return FEED_NAMES.filter((feedName) => HAS_INPUT_BY_FEED_NAME[feedName](report));
}

// On a busy machine a working feed can miss the first report's deadline, so this polls.
async function fetchReportWithFeeds({ server, flight }, feedCount) {
  let report;
  await waitUntil(async () => {
    const response = await fetch(`${server.url}/flights/${getLegId(flight)}`);
    report = reportSchema.parse(await response.json());
    return listFeedsInReport(report).length >= feedCount;
  });
  return report;
}

test("with every feed working", async (context) => {
  const deployment = await startDeployment(context);

  await context.test("a lookup returns the feed's leg", async () => {
    const { legs } = await requestLegs(deployment);
    assertFields(legs[0], {
      legId: getLegId(deployment.flight),
      originIata: "ORD",
      destIata: "DEN",
    });
  });
  await context.test("a number that the feed does not know is not found", async () => {
    assertFields(await requestLegs(deployment, "9"), { status: 404, code: "flight_not_found" });
  });
  await context.test("the report has the feed's status and an input from each feed", async () => {
    const { snapshot } = await fetchReportWithFeeds(deployment, FEED_NAMES.length);
    assertFields(snapshot, {
      status: "delayed",
      depDelayMin: 40,
      depGate: "B12",
      inboundFlightCode: "UA 880",
    });
  });
});

for (const feedName of OPTIONAL_FEED_NAMES) {
  for (const faultName of ["hang", "refuse", "malformedRows"]) {
    test(`fault "${faultName}" in the ${feedName} feed costs only that input`, async (context) => {
      const deployment = await startDeployment(context);
      deployment.feedServer.setFault(feedName, faultName);
      const otherFeedNames = FEED_NAMES.filter((name) => name !== feedName);
      const report = await fetchReportWithFeeds(deployment, otherFeedNames.length);
      assert.deepEqual(listFeedsInReport(report), otherFeedNames);
    });
  }
}

test("with a failing flight feed", async (context) => {
  const deployment = await startDeployment(context);
  const { feedServer, server } = deployment;

  for (const [faultName, expected] of [
    ["hang", { status: 504, code: "source_timeout" }],
    ["refuse", { status: 502, code: "source_failed" }],
    ["malformedRows", { status: 502, code: "source_failed" }],
  ]) {
    await context.test(`fault "${faultName}" is ${expected.code}, never "not found"`, async () => {
      feedServer.setFault("flights", faultName);
      assertFields(await requestLegs(deployment), expected);
    });
  }
  await context.test("the log records the failures without the key", () => {
    const log = server.logLines.join("\n");
    assert.match(log, /Feed call failed/);
    assert.ok(!log.includes(feedServer.env.FLIGHT_FEED_KEY));
  });
});
