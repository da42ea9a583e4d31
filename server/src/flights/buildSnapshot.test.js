import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { getStatusLabel } from "@chocks/core/status";
import { formatDayMarker } from "@chocks/core/time";

import { findAirport } from "../reference/airports.js";
import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { buildLeg, buildSnapshot } from "./buildSnapshot.js";

function buildFlightSnapshot(fields, fetchedAt = getRelativeTime(-120)) {
  return buildSnapshot({ flight: buildFlight(fields), fetchedAt });
}

describe("times", () => {
  // prettier-ignore
  const cases = [
    ["Tokyo 19:50 to Newark 18:55", "NRT", "EWR", "2027-01-07T19:50:00+09:00", "2027-01-07T18:55:00-05:00", ""],
    ["22:20 to 00:20", "LGA", "ATL", "2027-01-07T22:20:00-05:00", "2027-01-08T00:20:00-05:00", "+1"],
    ["Los Angeles 22:30 to Sydney", "LAX", "SYD", "2027-01-07T22:30:00-08:00", "2027-01-09T08:35:00+11:00", "+2"],
    ["Tokyo 00:30 to Los Angeles", "HND", "LAX", "2027-01-07T00:30:00+09:00", "2027-01-06T17:25:00-08:00", "−1"],
  ];
  for (const [name, originIata, destIata, schedDep, schedArr, expectedMarker] of cases) {
    test(`${name}: the airports' offsets give the day marker "${expectedMarker}"`, () => {
      const times = { schedDep: Date.parse(schedDep), schedArr: Date.parse(schedArr) };
      const leg = buildLeg(buildFlight({ originIata, destIata, ...times }));
      assert.deepEqual([leg.schedDep, leg.schedArr], [schedDep, schedArr]);
      assert.equal(formatDayMarker(leg.schedDep, leg.schedArr), expectedMarker);
    });
  }

  test("a flight on the night that clocks change has its true delay", () => {
    const estDep = "2027-11-07T01:10:00-06:00";
    const snapshot = buildFlightSnapshot({
      schedDep: Date.parse("2027-11-07T01:30:00-05:00"),
      estDep: Date.parse(estDep),
    });
    assert.deepEqual([snapshot.estDep, snapshot.depDelayMin], [estDep, 40]);
  });

  test("runway times beside gate times: gate is compared with gate", () => {
    const snapshot = buildFlightSnapshot({
      phase: "arrived",
      actDep: getRelativeTime(2),
      actTakeoff: getRelativeTime(31),
      actLanding: getRelativeTime(170),
      actArr: getRelativeTime(183),
    });
    assert.deepEqual([snapshot.depDelayMin, snapshot.arrDelayMin], [2, 18]);
  });

  test("a runway time alone leaves the delay unknown", () => {
    const snapshot = buildFlightSnapshot({ phase: "airborne", actTakeoff: getRelativeTime(31) });
    assert.equal(snapshot.depDelayMin, null);
  });
});

describe("status", () => {
  test("a timetable entry is Scheduled, with an unknown delay", () => {
    const snapshot = buildFlightSnapshot({ phase: null });
    assert.deepEqual([getStatusLabel(snapshot), snapshot.depDelayMin], ["Scheduled", null]);
  });

  test("live data without an estimate is On time", () => {
    const snapshot = buildFlightSnapshot({ liveUpdatedAt: getRelativeTime(-125) });
    assert.deepEqual([getStatusLabel(snapshot), snapshot.depDelayMin], ["On time", 0]);
  });

  test("an old live report is Scheduled, with an unknown delay, once departure is past", () => {
    const lastUpdate = { liveUpdatedAt: getRelativeTime(-240) };
    const snapshot = buildFlightSnapshot(lastUpdate, getRelativeTime(60));
    assert.deepEqual([getStatusLabel(snapshot), snapshot.depDelayMin], ["Scheduled", null]);
  });

  test("a flight is delayed from 15 minutes", () => {
    assert.equal(buildFlightSnapshot({ estDep: getRelativeTime(14) }).status, "scheduled");
    assert.equal(buildFlightSnapshot({ estDep: getRelativeTime(15) }).status, "delayed");
  });

  test("a delay posted without a time has unknown minutes", () => {
    const snapshot = buildFlightSnapshot({ phase: "delayed" });
    assert.deepEqual([snapshot.status, snapshot.depDelayMin], ["delayed", null]);
  });

  test("a diverted flight names its new destination", () => {
    const snapshot = buildFlightSnapshot({
      phase: "diverted",
      diversionAirport: findAirport("OMA"),
    });
    assert.deepEqual([snapshot.diversionIata, snapshot.diversionCity], ["OMA", "Omaha"]);
  });
});

describe("past the posted departure", () => {
  const fetchedAt = getRelativeTime(40);
  const estimates = { estDep: getRelativeTime(0), estArr: getRelativeTime(165) };

  test("a silent feed does not make the flight delayed", () => {
    const snapshot = buildFlightSnapshot(
      { ...estimates, liveUpdatedAt: getRelativeTime(-30) },
      fetchedAt,
    );
    assert.equal(snapshot.status, "scheduled");
  });

  test("a live report from the gate makes the flight delayed up to that report", () => {
    const snapshot = buildFlightSnapshot(
      { ...estimates, liveUpdatedAt: getRelativeTime(35) },
      fetchedAt,
    );
    assert.deepEqual([snapshot.status, snapshot.depDelayMin], ["delayed", 35]);
  });

  test("estimates that a live report disproves become unknown", () => {
    const snapshot = buildFlightSnapshot(
      { ...estimates, liveUpdatedAt: getRelativeTime(35) },
      fetchedAt,
    );
    assert.deepEqual([snapshot.estDep, snapshot.estArr, snapshot.arrDelayMin], [null, null, null]);
  });
});
