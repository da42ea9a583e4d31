import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createAlertState, evaluateAlerts } from "@chocks/core/alerts";
import { reportSchema } from "@chocks/core/reportSchema";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { createTestDatabase } from "../testing/testDatabase.js";
import { buildInbound, buildRouteFlight } from "./testing/buildRecords.js";
import { createServiceFixture, LEG_ID, LEG_QUERY } from "./testing/serviceFixture.js";

const database = await createTestDatabase();
after(() => database.drop());

/** Returns the alert types that each later version of the flight raises, 11 minutes apart. */
async function listAlertTypes([firstVersion, ...laterVersions]) {
  const { createService, feed, clock } = await createServiceFixture(database);
  function getVersionReport(fields) {
    feed.flights = [buildFlight({ liveUpdatedAt: clock.now(), ...fields })];
    return createService().getReport(LEG_ID);
  }
  let state = createAlertState(await getVersionReport(firstVersion));
  const typesByVersion = [];
  for (const fields of laterVersions) {
    clock.advanceMinutes(11);
    const report = await getVersionReport(fields);
    const result = evaluateAlerts({ state, report, now: clock.now() });
    state = result.state;
    typesByVersion.push(result.alerts.map(({ type }) => type));
  }
  return typesByVersion;
}

test("a report satisfies the schema", async () => {
  const { service } = await createServiceFixture(database);
  const report = await service.getReport(LEG_ID);
  assert.deepEqual(reportSchema.parse(report), report);
});

test("a report has every part", async () => {
  const { service } = await createServiceFixture(database);
  assert.equal(Object.values(await service.getReport(LEG_ID)).includes(null), false);
});

test("an unknown number is flight_not_found", async () => {
  const { service } = await createServiceFixture(database);
  await assert.rejects(service.findLegs({ ...LEG_QUERY, flightNumber: "9" }), {
    code: "flight_not_found",
  });
});

test("a known number from another origin is flight_not_found", async () => {
  const { service } = await createServiceFixture(database);
  await assert.rejects(service.getReport("UA-1542-2027-01-07-SFO"), { code: "flight_not_found" });
});

test("a malformed legId is invalid_request", async () => {
  const { service } = await createServiceFixture(database);
  await assert.rejects(service.getReport("UA1542"), { code: "invalid_request" });
});

test("a legId far outside the date range is date_out_of_range", async () => {
  const { service } = await createServiceFixture(database);
  await assert.rejects(service.getReport("UA-1542-2026-12-01-ORD"), { code: "date_out_of_range" });
});

test("a flight two days late still has a report", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  feed.flights = [buildFlight({ estDep: getRelativeTime(3000) })];
  clock.setRelativeTime(2900);
  assert.equal((await service.getReport(LEG_ID)).snapshot.depDelayMin, 3000);
});

test("a replacement flight outranks the cancelled one with the same legId", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  const replacement = buildFlight({ schedDep: getRelativeTime(60), liveUpdatedAt: clock.now() });
  feed.flights = [buildFlight({ phase: "cancelled" }), replacement];
  const legs = await service.findLegs(LEG_QUERY);
  assert.deepEqual(
    legs.map(({ schedDep }) => schedDep),
    ["2027-01-07T17:40:00-06:00"],
  );
});

test("yesterday's overnight flight is still in the air: tonight's is tracked", async () => {
  const { service, sources } = await createServiceFixture(database);
  const previousFlight = buildFlight({
    serviceDate: "2027-01-06",
    schedDep: getRelativeTime(-1440),
    phase: "airborne",
  });
  sources.flights.fetchFlightsByNumber.mock.mockImplementation(async () => [
    previousFlight,
    buildFlight(),
  ]);
  const { snapshot } = await service.getReport(LEG_ID);
  assert.equal(snapshot.schedDep, "2027-01-07T16:40:00-06:00");
});

test("one number, two legs: each leg has its own status and inbound", async () => {
  const { service, feed } = await createServiceFixture(database);
  const secondLeg = buildRouteFlight("DEN-SEA", 220, 400, { flightNumber: "1542" });
  feed.flights = [secondLeg, buildInbound(), buildFlight({ estDep: getRelativeTime(40) })];

  const legs = await service.findLegs(LEG_QUERY);
  const reports = await Promise.all(legs.map(({ legId }) => service.getReport(legId)));

  assert.deepEqual(
    reports.map(({ leg, snapshot }) => [
      leg.originIata,
      snapshot.status,
      snapshot.inboundFlightCode,
    ]),
    [
      ["ORD", "delayed", "UA 700"],
      ["DEN", "scheduled", "UA 1542"],
    ],
  );
});

test("a codeshare: the number on the ticket stays in the report", async () => {
  const { service, sources } = await createServiceFixture(database);
  const codeshare = buildFlight({ carrierCode: "LH", flightNumber: "8840", operatorCode: "UA" });
  sources.flights.fetchFlightsByNumber.mock.mockImplementation(async () => [codeshare]);
  const { ops } = await service.getReport("LH-8840-2027-01-07-ORD");
  assert.deepEqual(
    ops.rotation.map(({ code }) => code),
    ["UA 700", "LH 8840"],
  );
});

test("the aircraft is swapped: inbound, turn, crew and forecast follow the new one", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  const lateInbound = buildInbound({ estDep: getRelativeTime(-60), liveUpdatedAt: clock.now() });
  const newAircraft = { registration: "N27503" };
  const newInbound = buildRouteFlight("MSP-ORD", -220, -130, {
    ...newAircraft,
    flightNumber: "88",
    phase: "arrived",
    actArr: getRelativeTime(-130),
  });
  feed.flights = [lateInbound, newInbound, buildFlight()];
  const original = await service.getReport(LEG_ID);

  feed.flights = [lateInbound, newInbound, buildFlight(newAircraft)];
  clock.advanceMinutes(3);
  const swapped = await service.getReport(LEG_ID);

  assert.deepEqual([original.ops.inbound.code, swapped.ops.inbound.code], ["UA 700", "UA 88"]);
  assert.deepEqual([original.ops.predictedTurnMin, swapped.ops.predictedTurnMin], [-90, 130]);
  assert.ok(swapped.ops.crewDutyUsedMin < original.ops.crewDutyUsedMin);
  assert.ok(swapped.prediction.onTimeProb > original.prediction.onTimeProb + 30);
});

test("an inbound that the feed lists late is found at the next refresh", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  feed.flights = [buildFlight()];
  await service.getReport(LEG_ID);
  feed.flights = [buildInbound(), buildFlight()];
  clock.advanceMinutes(3);
  assert.equal((await service.getReport(LEG_ID)).snapshot.inboundFlightCode, "UA 700");
});

test("an empty search by registration leaves the crew duty unknown", async () => {
  const { service, sources } = await createServiceFixture(database);
  sources.flights.fetchFlightsByRegistration.mock.mockImplementation(async () => []);
  assert.equal((await service.getReport(LEG_ID)).ops.crewDutyUsedMin, null);
});

test("an empty search by registration keeps a known inbound", async () => {
  const { service, sources, clock } = await createServiceFixture(database);
  await service.getReport(LEG_ID);
  sources.flights.fetchFlightsByRegistration.mock.mockImplementation(async () => []);
  clock.advanceMinutes(3);
  assert.equal((await service.getReport(LEG_ID)).snapshot.inboundFlightCode, "UA 700");
});

test("an inbound from across the date line is found on the next local date", async () => {
  const { service, feed } = await createServiceFixture(database);
  feed.flights = [
    buildRouteFlight("HND-ORD", -900, -200, { serviceDate: "2027-01-08" }),
    buildFlight(),
  ];
  assert.equal((await service.getReport(LEG_ID)).ops.inbound.from, "HND");
});

test("a diverted inbound is named, but has no turn to rate", async () => {
  const { service, feed } = await createServiceFixture(database);
  feed.flights = [buildInbound({ phase: "diverted" }), buildFlight()];
  const { snapshot, ops } = await service.getReport(LEG_ID);
  assert.deepEqual([snapshot.inboundFlightCode, ops.predictedTurnMin], ["UA 700", null]);
});

test("the feed drops a gate, then has it again: no alert", async () => {
  const gate = { depGate: "B12" };
  assert.deepEqual(await listAlertTypes([gate, {}, gate]), [[], []]);
});

test("the feed drops a status, then has it again: no alert", async () => {
  const delay = { estDep: getRelativeTime(60) };
  const noStatus = { phase: null, liveUpdatedAt: null };
  assert.deepEqual(await listAlertTypes([delay, noStatus, delay]), [[], []]);
});

test("a delay is withdrawn by removing the estimate: an alert", async () => {
  const [alertTypes] = await listAlertTypes([{ estDep: getRelativeTime(60) }, {}]);
  assert.ok(alertTypes.includes("delayChange"));
});

test("a silent feed raises no alert as the departure time passes", async () => {
  const { service, feed, clock } = await createServiceFixture(database);
  const lastUpdate = { liveUpdatedAt: getRelativeTime(-240) };
  feed.flights = [buildInbound(lastUpdate), buildFlight(lastUpdate)];
  const state = createAlertState(await service.getReport(LEG_ID));

  clock.setRelativeTime(50);
  const report = await service.getReport(LEG_ID);

  assert.deepEqual(evaluateAlerts({ state, report, now: clock.now() }).alerts, []);
});

test("a summary written in the background replaces the cached one", async (context) => {
  const { service, createService } = await createServiceFixture(database);
  const { summary } = await service.getReport(LEG_ID);
  const summaryService = { getSummary: () => summary, onSummaryReady: context.mock.fn() };
  const serviceWithModel = createService({ summaryService });
  await serviceWithModel.getReport(LEG_ID);

  summaryService.getSummary = () => ({ ...summary, isModelWritten: true });
  const [notifySummaryReady] = summaryService.onSummaryReady.mock.calls[0].arguments;
  notifySummaryReady(LEG_ID);

  assert.equal((await serviceWithModel.getReport(LEG_ID)).summary.isModelWritten, true);
});
