import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { findAirport } from "../reference/airports.js";
import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { buildRotation, findDivertedInbound, findPreviousLegs } from "./rotation.js";
import { buildInbound, buildRouteFlight } from "./testing/buildRecords.js";

const YESTERDAY = { serviceDate: "2027-01-06" };
const flight = buildFlight();

function listPreviousLegs(rotationFlights, trackedFlight = flight) {
  return findPreviousLegs(trackedFlight, buildRotation(trackedFlight, rotationFlights));
}

test("orders the rotation by schedule, not by actual times", () => {
  const firstLeg = buildRouteFlight("ORD-LGA", -400, -270, { actDep: getRelativeTime(-100) });
  const inbound = buildInbound({ actDep: getRelativeTime(-210) });
  assert.deepEqual(buildRotation(flight, [inbound, flight, firstLeg]), [firstLeg, inbound, flight]);
});

test("omits cancelled legs", () => {
  assert.deepEqual(buildRotation(flight, [buildInbound({ phase: "cancelled" }), flight]), [flight]);
});

test("includes the tracked leg when the search by registration omits it", () => {
  assert.deepEqual(buildRotation(flight, [buildInbound()]), [buildInbound(), flight]);
});

test("a codeshare: the ticket's number replaces the operator's row", () => {
  const codeshare = buildFlight({ carrierCode: "LH", flightNumber: "8840" });
  assert.deepEqual(buildRotation(codeshare, [buildInbound(), flight]), [buildInbound(), codeshare]);
});

test("a retimed leg replaces its row with the old schedule", () => {
  const retimedFlight = buildFlight({ schedDep: getRelativeTime(90) });
  assert.deepEqual(buildRotation(retimedFlight, [flight]), [retimedFlight]);
});

test("lists a leg once when it has two numbers", () => {
  const duplicate = buildInbound({ carrierCode: "AC", flightNumber: "5100" });
  assert.equal(buildRotation(flight, [buildInbound(), duplicate]).length, 2);
});

test("lists the previous legs latest first", () => {
  const firstLeg = buildRouteFlight("BOS-LGA", -330, -260);
  assert.deepEqual(listPreviousLegs([firstLeg, buildInbound()]), [buildInbound(), firstLeg]);
});

test("a preceding leg that ends at another airport is not the inbound", () => {
  assert.deepEqual(listPreviousLegs([buildRouteFlight("LGA-MDW", -210, -60)]), []);
});

test("the chain of previous legs ends at a gap", () => {
  const disconnectedLeg = buildRouteFlight("BOS-EWR", -330, -260);
  assert.deepEqual(listPreviousLegs([disconnectedLeg, buildInbound()]), [buildInbound()]);
});

test("follows the legs that lead to this one across midnight", () => {
  const morningLeg = buildRouteFlight("SEA-BOS", -1100, -800, YESTERDAY);
  const eveningLeg = buildRouteFlight("BOS-LGA", -330, -260, YESTERDAY);
  const inbound = buildInbound(YESTERDAY);
  assert.deepEqual(listPreviousLegs([morningLeg, eveningLeg, inbound]), [inbound, eveningLeg]);
});

test("after an overnight stay, keeps only the last of yesterday's legs", () => {
  const earlierLeg = buildRouteFlight("BOS-LGA", -900, -830, YESTERDAY);
  const lastLeg = buildRouteFlight("LGA-ORD", -780, -630, YESTERDAY);
  assert.deepEqual(buildRotation(flight, [earlierLeg, lastLeg]), [lastLeg, flight]);
});

test("omits tomorrow's legs", () => {
  const nextDayLeg = buildRouteFlight("DEN-SEA", 900, 1060, { serviceDate: "2027-01-08" });
  assert.deepEqual(buildRotation(flight, [nextDayLeg]), [flight]);
});

test("a leg diverted to another airport is not the inbound", () => {
  assert.deepEqual(listPreviousLegs([buildInbound({ phase: "diverted" })]), []);
});

test("a leg diverted to this origin is the inbound", () => {
  const diversion = { phase: "diverted", diversionAirport: findAirport("ORD") };
  const divertedLeg = buildRouteFlight("LGA-MDW", -210, -60, diversion);
  assert.deepEqual(listPreviousLegs([divertedLeg]), [divertedLeg]);
});

test("findDivertedInbound returns the leg that was due to bring the aircraft", () => {
  const divertedLeg = buildInbound({ phase: "diverted", diversionAirport: findAirport("MKE") });
  assert.equal(findDivertedInbound({ flight, rotation: [divertedLeg, flight] }), divertedLeg);
});

test("findDivertedInbound returns null for an inbound on its planned route", () => {
  assert.equal(findDivertedInbound({ flight, rotation: [buildInbound(), flight] }), null);
});

test("every rotation contains the tracked leg exactly once", () => {
  const legArbitrary = fc
    .record({
      route: fc.constantFrom("ORD-DEN", "DEN-ORD", "LGA-ORD", "ORD-LGA"),
      depOffsetMin: fc.oneof(
        fc.integer({ min: -20, max: 20 }),
        fc.integer({ min: -2000, max: 900 }),
      ),
      serviceDate: fc.constantFrom("2027-01-06", "2027-01-07", "2027-01-08"),
      flightNumber: fc.constantFrom("1542", "700", "701"),
      phase: fc.constantFrom("scheduled", "cancelled", "diverted", null),
    })
    .map(({ route, depOffsetMin, ...fields }) =>
      buildRouteFlight(route, depOffsetMin, depOffsetMin + 120, fields),
    );
  const property = fc.property(fc.array(legArbitrary), (legs) => {
    assert.equal(buildRotation(flight, legs).filter((leg) => leg === flight).length, 1);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
