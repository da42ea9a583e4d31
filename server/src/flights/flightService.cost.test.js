import assert from "node:assert/strict";
import { after, test } from "node:test";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { createTestDatabase } from "../testing/testDatabase.js";
import { buildInbound } from "./testing/buildRecords.js";
import {
  createServiceFixture,
  LEG_ID,
  LEG_QUERY,
  simulateFailure,
} from "./testing/serviceFixture.js";

const database = await createTestDatabase();
after(() => database.drop());

/** Returns the call count of each source method that was called since the last call of this. */
function drainCallCounts(sources) {
  const callCounts = {};
  for (const [name, { mock }] of Object.values(sources).flatMap(Object.entries)) {
    if (mock.callCount() > 0) callCounts[name] = mock.callCount();
    mock.resetCalls();
  }
  return callCounts;
}

test("concurrent readers share one report", async () => {
  const { service } = await createServiceFixture(database);
  const reports = await Promise.all(Array.from({ length: 50 }, () => service.getReport(LEG_ID)));
  assert.equal(new Set(reports).size, 1);
});

test("concurrent server processes make the calls of one process", async () => {
  const { createService, sources } = await createServiceFixture(database);
  await Promise.all(Array.from({ length: 3 }, () => createService().getReport(LEG_ID)));
  assert.deepEqual(drainCallCounts(sources), {
    fetchFlightsByNumber: 1,
    fetchFlightsByRegistration: 2,
    fetchAircraft: 1,
    fetchAirportBoard: 2,
    fetchObservation: 2,
    fetchTerminalForecast: 2,
    fetchRunwayHeadings: 2,
    fetchAdvisories: 1,
    fetchPosition: 1,
  });
});

test("findLegs followed by getReport shares one fetch", async () => {
  const { service, sources } = await createServiceFixture(database);
  const [{ legId }] = await service.findLegs(LEG_QUERY);
  await service.getReport(legId);
  assert.equal(drainCallCounts(sources).fetchFlightsByNumber, 1);
});

test("a report is the same object until FRESH_SECONDS have passed", async () => {
  const { createService, clock } = await createServiceFixture(database);
  const service = createService({ env: { FRESH_SECONDS: "60" } });
  const report = await service.getReport(LEG_ID);
  clock.advanceMinutes(0.75);
  assert.equal(await service.getReport(LEG_ID), report);
  clock.advanceMinutes(0.25);
  assert.notEqual(await service.getReport(LEG_ID), report);
});

test("a miss is cached for every origin", async () => {
  const { service, feed, sources, clock } = await createServiceFixture(database);
  feed.flights = [];
  await assert.rejects(service.findLegs(LEG_QUERY));
  clock.advanceMinutes(5);
  await assert.rejects(service.getReport(LEG_ID));
  await assert.rejects(service.getReport("UA-1542-2027-01-07-SFO"));
  assert.deepEqual(drainCallCounts(sources), { fetchFlightsByNumber: 1 });
});

test("a miss on a search expires after 10 minutes", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  clock.setRelativeTime(-20_000);
  feed.flights = [];
  await assert.rejects(service.findLegs(LEG_QUERY));
  feed.flights = [buildFlight()];
  clock.advanceMinutes(10);
  assert.equal((await service.findLegs(LEG_QUERY)).length, 1);
});

test("a miss on a distant leg is cached for hours", async () => {
  const { service, feed, sources, clock } = await createServiceFixture(database);
  feed.flights = [];
  clock.setRelativeTime(-20_000);
  await assert.rejects(service.getReport(LEG_ID));
  clock.advanceMinutes(300);
  await assert.rejects(service.getReport(LEG_ID));
  assert.deepEqual(drainCallCounts(sources), { fetchFlightsByNumber: 1 });
});

test("flights between the same airports share the airport data", async () => {
  const { service, feed, sources } = await createServiceFixture(database);
  feed.flights.push(buildFlight({ flightNumber: "2", registration: null }));
  await service.getReport(LEG_ID);
  drainCallCounts(sources);
  await service.getReport("UA-2-2027-01-07-ORD");
  assert.deepEqual(drainCallCounts(sources), { fetchFlightsByNumber: 1 });
});

test("a flight three days away fetches only its status", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  clock.setRelativeTime(-4320);
  await service.getReport(LEG_ID);
  assert.deepEqual(drainCallCounts(sources), { fetchFlightsByNumber: 1 });
});

test("a distant flight gets a new prediction without a feed call", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  clock.setRelativeTime(-4320);
  await service.getReport(LEG_ID);
  drainCallCounts(sources);
  clock.advanceMinutes(90);
  const { prediction } = await service.getReport(LEG_ID);
  assert.equal(Date.parse(prediction.generatedAt), clock.now());
  assert.deepEqual(drainCallCounts(sources), {});
});

test("the rotation is refreshed with the status while the inbound is under way", async () => {
  const { service, feed, sources, clock } = await createServiceFixture(database);
  const airborne = { phase: "airborne", estArr: getRelativeTime(-60), liveUpdatedAt: clock.now() };
  feed.flights = [buildInbound(airborne), buildFlight()];
  await service.getReport(LEG_ID);
  drainCallCounts(sources);
  clock.advanceMinutes(3);
  await service.getReport(LEG_ID);
  assert.deepEqual(drainCallCounts(sources), {
    fetchFlightsByNumber: 1,
    fetchFlightsByRegistration: 1,
  });
});

test("the rotation is not refreshed with the status hours before its first leg", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  clock.setRelativeTime(-1200);
  await service.getReport(LEG_ID);
  drainCallCounts(sources);
  clock.advanceMinutes(120);
  await service.getReport(LEG_ID);
  assert.equal(sources.flights.fetchFlightsByRegistration.mock.callCount(), 0);
});

test("only the status is refreshed once the inbound has arrived", async () => {
  const { service, feed, sources, clock } = await createServiceFixture(database);
  feed.flights = [buildInbound({ phase: "arrived" }), buildFlight()];
  await service.getReport(LEG_ID);
  drainCallCounts(sources);
  clock.advanceMinutes(3);
  await service.getReport(LEG_ID);
  assert.deepEqual(drainCallCounts(sources), { fetchFlightsByNumber: 1 });
});

test("a failed board is not requested again for each flight at the airport", async () => {
  const { service, feed, sources } = await createServiceFixture(database);
  feed.flights.push(buildFlight({ flightNumber: "2", registration: null }));
  simulateFailure(sources.flights.fetchAirportBoard);
  await service.getReport(LEG_ID);
  await service.getReport("UA-2-2027-01-07-ORD");
  assert.equal(drainCallCounts(sources).fetchAirportBoard, 2);
});

test("an aircraft request that keeps failing backs off", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  simulateFailure(sources.flights.fetchAircraft);
  for (let refreshIndex = 0; refreshIndex < 20; refreshIndex += 1) {
    await service.getReport(LEG_ID);
    clock.advanceMinutes(3);
  }
  assert.equal(drainCallCounts(sources).fetchAircraft, 7);
});

test("the priority of a status refresh rises as departure nears", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  for (const offsetMin of [-20_000, -4320, -600, -120]) {
    clock.setRelativeTime(offsetMin);
    await service.getReport(LEG_ID);
  }
  const { calls } = sources.flights.fetchFlightsByNumber.mock;
  assert.deepEqual(
    calls.map((call) => call.arguments[1].priority),
    ["high", "low", "medium", "critical"],
  );
});

test("MAX_AGE_SECONDS also caps the age of airport data", async () => {
  const { createService, sources, clock } = await createServiceFixture(database);
  const service = createService({ env: { MAX_AGE_SECONDS: "60", FRESH_SECONDS: "60" } });
  await service.getReport(LEG_ID);
  clock.advanceMinutes(1);
  await service.getReport(LEG_ID);
  assert.equal(drainCallCounts(sources).fetchAdvisories, 2);
});
