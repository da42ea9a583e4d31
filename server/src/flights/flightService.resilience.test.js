import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { createTestDatabase } from "../testing/testDatabase.js";
import { buildPosition } from "./testing/buildRecords.js";
import {
  createServiceFixture,
  LEG_ID,
  LEG_QUERY,
  simulateFailure,
  simulateHang,
} from "./testing/serviceFixture.js";

const database = await createTestDatabase();
after(() => database.drop());

function listOptionalMethods(sources) {
  const methods = Object.values(sources).flatMap(Object.values);
  return methods.filter((method) => method !== sources.flights.fetchFlightsByNumber);
}

describe("optional inputs", () => {
  for (const [behavior, simulateFault] of Object.entries({
    fail: simulateFailure,
    hang: simulateHang,
  })) {
    test(`are missing from the report when their sources ${behavior}`, async () => {
      const { service, sources } = await createServiceFixture(database);
      for (const method of listOptionalMethods(sources)) simulateFault(method);
      const { prediction, ops, aircraft, weather } = await service.getReport(LEG_ID);
      assert.deepEqual(
        [prediction.confidence, ops.inbound, aircraft.builtYear, weather.origin],
        ["low", null, null, null],
      );
    });
  }

  test("a position feed that hangs leaves the inbound as the flight feed reported it", async () => {
    const { service, sources } = await createServiceFixture(database);
    simulateHang(sources.positions.fetchPosition);
    assert.equal((await service.getReport(LEG_ID)).ops.inbound.status, "scheduled");
  });

  test("are missing when their sources are not configured", async () => {
    const { createService, sources } = await createServiceFixture(database);
    const service = createService({
      sources: { flights: sources.flights, weather: null, advisories: null, positions: null },
    });
    assert.deepEqual((await service.getReport(LEG_ID)).weather, {
      origin: null,
      destination: null,
    });
  });

  test("a late response is in the report within seconds", async () => {
    const { service, sources, clock } = await createServiceFixture(database);
    let resolveAircraft;
    sources.flights.fetchAircraft.mock.mockImplementation(
      () => new Promise((resolve) => (resolveAircraft = resolve)),
    );
    await service.getReport(LEG_ID);
    resolveAircraft({ registration: "N37502", typeCode: "B738", model: null, builtYear: 2009 });
    clock.advanceMinutes(0.25);
    assert.equal((await service.getReport(LEG_ID)).aircraft.builtYear, 2009);
  });

  async function getWeatherAfterOutage(outageMin) {
    const { service, sources, clock } = await createServiceFixture(database);
    await service.getReport(LEG_ID);
    simulateFailure(sources.weather.fetchObservation);
    clock.advanceMinutes(outageMin);
    return (await service.getReport(LEG_ID)).weather.origin;
  }

  test("keep their last value through a short outage", async () => {
    assert.equal((await getWeatherAfterOutage(20)).windKt, 8);
  });

  test("are missing after a long outage", async () => {
    assert.equal(await getWeatherAfterOutage(50), null);
  });
});

describe("the flight's own status", () => {
  async function createOutageFixture(code = "source_failed") {
    const fixture = await createServiceFixture(database);
    const lastReport = await fixture.service.getReport(LEG_ID);
    for (const method of Object.values(fixture.sources.flights)) simulateFailure(method, code);
    fixture.clock.advanceMinutes(60);
    return { ...fixture, lastReport };
  }

  for (const code of [
    "source_failed",
    "source_timeout",
    "source_budget_exhausted",
    "schedule_not_published",
  ]) {
    test(`${code} is never reported as flight_not_found`, async () => {
      const { service, sources } = await createServiceFixture(database);
      simulateFailure(sources.flights.fetchFlightsByNumber, code);
      await assert.rejects(service.findLegs(LEG_QUERY), { code });
      await assert.rejects(service.getReport(LEG_ID), { code });
    });
  }

  test("a failure after an expired miss is not flight_not_found", async () => {
    const { service, feed, sources, clock } = await createServiceFixture(database);
    feed.flights = [];
    await assert.rejects(service.findLegs(LEG_QUERY));
    simulateFailure(sources.flights.fetchFlightsByNumber);
    clock.advanceMinutes(60);
    await assert.rejects(service.findLegs(LEG_QUERY), { code: "source_failed" });
  });

  test("an immediate retry after a failure reaches the feed", async () => {
    const { service, sources } = await createServiceFixture(database);
    simulateFailure(sources.flights.fetchFlightsByNumber);
    await assert.rejects(service.getReport(LEG_ID));
    sources.flights.fetchFlightsByNumber.mock.restore();
    assert.equal((await service.getReport(LEG_ID)).leg.legId, LEG_ID);
  });

  test("the last good report is served with its true fetchedAt when the feed fails", async () => {
    const { service, lastReport } = await createOutageFixture();
    assert.deepEqual(await service.getReport(LEG_ID), lastReport);
  });

  test("the last good report is served when the feed times out", async () => {
    const { service, lastReport } = await createOutageFixture("source_timeout");
    assert.deepEqual(await service.getReport(LEG_ID), lastReport);
  });

  test("a slow response replaces the last good report", async () => {
    const { service, feed, sources, clock } = await createOutageFixture();
    sources.flights.fetchFlightsByNumber.mock.mockImplementation(() => sleep(2000, feed.flights));
    assert.equal(Date.parse((await service.getReport(LEG_ID)).snapshot.fetchedAt), clock.now());
  });

  test("the last good report survives a restart", async () => {
    const { createService, lastReport } = await createOutageFixture();
    assert.deepEqual(await createService().getReport(LEG_ID), lastReport);
  });

  test("the last known legs are served when the feed fails", async () => {
    const { service, lastReport } = await createOutageFixture();
    assert.deepEqual(await service.findLegs(LEG_QUERY), [lastReport.leg]);
  });

  test("reports are current again after the feed recovers", async () => {
    const { service, sources, clock } = await createOutageFixture();
    await service.getReport(LEG_ID);
    sources.flights.fetchFlightsByNumber.mock.restore();
    clock.advanceMinutes(0.5);
    assert.equal(Date.parse((await service.getReport(LEG_ID)).snapshot.fetchedAt), clock.now());
  });

  test("a position updates the inbound during an outage", async () => {
    const { service, feed } = await createOutageFixture();
    feed.position = buildPosition();
    const { ops } = await service.getReport(LEG_ID);
    assert.deepEqual([ops.inbound.status, ops.predictedTurnMin], ["airborne", 9]);
  });

  test("a position does not renew fetchedAt during an outage", async () => {
    const { service, feed, lastReport } = await createOutageFixture();
    feed.position = buildPosition();
    const { snapshot } = await service.getReport(LEG_ID);
    assert.equal(snapshot.fetchedAt, lastReport.snapshot.fetchedAt);
  });

  test("an unchanged position does not renew the prediction during an outage", async () => {
    const { service, feed, clock } = await createOutageFixture();
    feed.position = buildPosition();
    const report = await service.getReport(LEG_ID);
    clock.advanceMinutes(5);
    assert.equal(await service.getReport(LEG_ID), report);
  });

  test("one empty response does not remove a leg that was last fetched days ago", async () => {
    const { service, feed, clock } = await createServiceFixture(database);
    clock.setRelativeTime(-20_000);
    const { snapshot } = await service.getReport(LEG_ID);
    feed.flights = [];
    clock.setRelativeTime(-10_000);
    assert.equal((await service.getReport(LEG_ID)).snapshot.fetchedAt, snapshot.fetchedAt);
  });

  test("a leg that the feed has omitted for 6 hours is flight_not_found", async () => {
    const { service, feed, clock } = await createServiceFixture(database);
    await service.getReport(LEG_ID);
    feed.flights = [];
    clock.advanceMinutes(10);
    await service.getReport(LEG_ID);
    clock.advanceMinutes(360);
    await assert.rejects(service.getReport(LEG_ID), { code: "flight_not_found" });
  });
});

describe("the cache tables", () => {
  async function countRows() {
    const { rowCount } = await database.pool.query(
      "SELECT FROM source_records UNION ALL SELECT FROM flight_reports",
    );
    return rowCount;
  }

  test("are not needed to serve a report", async () => {
    const { createService } = await createServiceFixture(database);
    const pool = { query: () => Promise.reject(new Error("Connection terminated")) };
    assert.equal((await createService({ pool }).getReport(LEG_ID)).ops.inbound.code, "UA 700");
  });

  test("the lease of a process that stopped while fetching expires", async () => {
    const { service, createService, sources } = await createServiceFixture(database);
    await new Promise((resolve) => {
      sources.flights.fetchFlightsByNumber.mock.mockImplementationOnce(
        () => new Promise(() => resolve()),
      );
      createService().findLegs(LEG_QUERY);
    });
    assert.equal((await service.findLegs(LEG_QUERY)).length, 1);
  });

  test("keep the rows of an upcoming flight", async () => {
    const { service } = await createServiceFixture(database);
    await service.getReport(LEG_ID);
    const expectedRowCount = await countRows();
    await service.deleteExpiredReports();
    assert.equal(await countRows(), expectedRowCount);
  });

  test("are empty two days after the flight", async () => {
    const { service, clock } = await createServiceFixture(database);
    await service.getReport(LEG_ID);
    clock.setRelativeTime(48 * 60);
    await service.deleteExpiredReports();
    assert.equal(await countRows(), 0);
  });
});
