import assert from "node:assert/strict";
import { test } from "node:test";

import { getCrewRisk } from "@chocks/core/operations";
import fc from "fast-check";

import { buildInbound, buildRouteFlight } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { estimateCrewDuty } from "./estimateCrewDuty.js";
import { projectRotation } from "./projectRotation.js";

const UNKNOWN_FIELDS = { crewDutyUsedMin: null, crewDutyLimitMin: null, crewReplacementRisk: null };

/** Estimates the duty for the last of `legs`, which are in schedule order. */
function estimateLastLeg(...legs) {
  const [flight, ...previousLegs] = legs.toReversed();
  const facts = buildFacts({ flight, previousLegs, rotation: legs });
  return estimateCrewDuty(facts, projectRotation(facts));
}

test("duty runs from an hour before the first leg to the predicted departure", () => {
  assert.deepEqual(estimateLastLeg(buildInbound(), buildFlight({ estDep: getRelativeTime(30) })), {
    crewDutyUsedMin: 60 + 210 + 30,
    crewDutyLimitMin: 12 * 60,
    remainingBlockMin: 165,
    crewRule: "FAA Part 117",
    crewReplacementRisk: false,
  });
});

// The scheduled duty is 435 minutes, and 90% of the 12-hour limit is 648.
for (const [delayMin, expectedRisk] of [
  [213, false],
  [214, true],
]) {
  test(`the flag is ${expectedRisk} after a delay of ${delayMin} minutes`, () => {
    const flight = buildFlight({ estDep: getRelativeTime(delayMin) });
    assert.equal(estimateLastLeg(buildInbound(), flight).crewReplacementRisk, expectedRisk);
  });
}

test("a new crew reports after a long stop", () => {
  const morningLeg = buildRouteFlight("LGA-ORD", -330, -180);
  assert.equal(estimateLastLeg(morningLeg, buildFlight()).crewDutyUsedMin, 60);
});

test("a new crew reports where the schedule would approach the limit", () => {
  const firstLeg = buildRouteFlight("MIA-LGA", -480, -300);
  assert.equal(estimateLastLeg(firstLeg, buildInbound(), buildFlight()).crewDutyUsedMin, 60);
});

test("a departure beyond any legal extension implies a replacement crew", () => {
  const flight = buildFlight({ actDep: getRelativeTime(900) });
  assertFields(estimateLastLeg(flight), { crewDutyUsedMin: 60, crewReplacementRisk: false });
});

const RELIEF_CASES = [
  ["ORD-LHR", "UA", 7.5, "FAA Part 117"],
  ["ORD-ATH", "UA", 10.5, "FAA Part 117 (3 pilots)"],
  ["ORD-HND", "UA", 13.5, "FAA Part 117 (4 pilots)"],
  ["ORD-FRA", "LH", 8, "EASA flight time limits"],
  ["LAX-FRA", "LH", 11, "EASA flight time limits (3 pilots)"],
];

for (const [route, carrierCode, blockHours, expectedRule] of RELIEF_CASES) {
  test(`${carrierCode}'s ${blockHours}-hour flight follows ${expectedRule}`, () => {
    const flight = buildRouteFlight(route, 0, blockHours * 60, { carrierCode });
    assert.equal(estimateLastLeg(flight).crewRule, expectedRule);
  });
}

test("duty is unknown on a flight too long for the rule's tables", () => {
  assertFields(estimateLastLeg(buildRouteFlight("SFO-SIN", 0, 17.5 * 60)), UNKNOWN_FIELDS);
});

test("duty is unknown under another regulator", () => {
  const flight = buildRouteFlight("HND-CTS", 0, 90, { carrierCode: "NH" });
  assertFields(estimateLastLeg(flight), UNKNOWN_FIELDS);
});

test("duty is unknown without a rotation", () => {
  const facts = buildFacts();
  assertFields(estimateCrewDuty(facts, projectRotation(facts)), UNKNOWN_FIELDS);
});

test("duty is unknown without a scheduled arrival", () => {
  assertFields(estimateLastLeg(buildFlight({ schedArr: null })), UNKNOWN_FIELDS);
});

function buildSchedule(route, firstDepartureMin, segments) {
  const legs = [];
  let departureMin = firstDepartureMin;
  for (const { blockMin, turnMin } of segments) {
    legs.push(buildRouteFlight(route, departureMin, departureMin + blockMin));
    departureMin += blockMin + turnMin;
  }
  return legs;
}

test("a day that runs on time never raises the flag", () => {
  const segment = fc.record({
    blockMin: fc.oneof(fc.integer({ min: 25, max: 200 }), fc.integer({ min: 200, max: 1140 })),
    turnMin: fc.integer({ min: 25, max: 240 }),
  });
  const property = fc.property(
    fc.constantFrom("ORD-DEN", "FRA-LIS"),
    fc.nat(24 * 60),
    fc.array(segment, { minLength: 1, maxLength: 12 }),
    (route, firstDepartureMin, segments) => {
      const legs = buildSchedule(route, firstDepartureMin, segments);
      const sameTypeLegs = legs.map((leg) => ({ ...leg, aircraftModel: "Airbus A320" }));
      assert.notEqual(getCrewRisk(estimateLastLeg(...sameTypeLegs)), true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
