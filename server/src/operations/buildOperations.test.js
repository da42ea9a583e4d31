import assert from "node:assert/strict";
import { test } from "node:test";

import { reportSchema } from "@chocks/core/reportSchema";

import { buildRotation, findPreviousLegs } from "../flights/rotation.js";
import { buildInbound, buildRouteFlight } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { buildOperations } from "./buildOperations.js";

function buildOps(otherLegs, flight = buildFlight()) {
  const rotation = buildRotation(flight, otherLegs);
  const previousLegs = findPreviousLegs(flight, rotation);
  return buildOperations(buildFacts({ flight, rotation, previousLegs }));
}

const LATE_INBOUND = buildInbound({ phase: "airborne", actDep: getRelativeTime(-155) });

test("the record matches the API schema exactly", () => {
  const ops = buildOps([LATE_INBOUND]);
  assert.deepEqual(reportSchema.shape.ops.parse(ops), ops);
});

test("the inbound has its own status, delay and airport offset", () => {
  assertFields(buildOps([LATE_INBOUND]).inbound, {
    code: "UA 700",
    fromCity: "New York",
    dep: "2027-01-07T15:05:00-05:00",
    status: "airborne",
    depDelayMin: 55,
  });
});

test("the rotation marks only the tracked leg", () => {
  const { rotation } = buildOps([LATE_INBOUND, buildRouteFlight("DEN-SFO", 230, 390)]);
  assert.deepEqual(
    rotation.map((leg) => leg.isTrackedLeg),
    [false, true, false],
  );
});

test("a turn across midnight is rated", () => {
  const flight = buildRouteFlight("ORD-DEN", 470, 635, { serviceDate: "2027-01-08" });
  assertFields(buildOps([buildRouteFlight("LGA-ORD", 270, 420)], flight), {
    inboundPredictedArr: "2027-01-07T23:40:00-06:00",
    predictedDep: "2027-01-08T00:30:00-06:00",
    predictedTurnMin: 50,
  });
});

test("an overnight stay has no turn to rate", () => {
  const flight = buildRouteFlight("ORD-DEN", 800, 965, { serviceDate: "2027-01-08" });
  assertFields(buildOps([buildRouteFlight("LGA-ORD", 170, 320)], flight), {
    isOvernightStay: true,
    plannedTurnMin: null,
    predictedTurnMin: null,
  });
});

test("an inbound diverted elsewhere is shown with no turn", () => {
  const ops = buildOps([buildInbound({ phase: "diverted" })]);
  assert.equal(ops.inbound.status, "diverted");
  assert.equal(ops.predictedTurnMin, null);
});

test("an unknown rotation leaves the inbound, the turn and the crew unknown", () => {
  assertFields(buildOperations(buildFacts()), {
    inbound: null,
    predictedTurnMin: null,
    minTurnMin: null,
    crewReplacementRisk: null,
    rotation: [],
  });
});

test("a cancelled flight has no operations record", () => {
  assert.equal(buildOps([LATE_INBOUND], buildFlight({ phase: "cancelled" })), null);
});
