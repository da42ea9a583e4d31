import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { buildInbound, buildRouteFlight } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { projectRotation } from "./projectRotation.js";

// The default inbound is scheduled from -210 to -60, and the minimum turn is 40 minutes.
function projectInbound(inboundOverrides, nowMin = -120) {
  const previousLegs = [buildInbound(inboundOverrides)];
  return projectRotation(buildFacts({ previousLegs, now: getRelativeTime(nowMin) }));
}

function projectFlight(flightOverrides, nowMin) {
  const flight = buildFlight(flightOverrides);
  return projectRotation(buildFacts({ flight, now: getRelativeTime(nowMin) }));
}

test("a late inbound shortens the turn and delays the flight by the shortfall", () => {
  assert.deepEqual(projectInbound({ actDep: getRelativeTime(-155) }), {
    inboundPredictedArr: getRelativeTime(-5),
    plannedTurnMin: 60,
    predictedTurnMin: 5,
    minTurnMin: 40,
    isOvernightStay: false,
    predictedDep: getRelativeTime(35),
    predictedArr: getRelativeTime(200),
  });
});

test("without an inbound the turn is unknown and the schedule stands", () => {
  assertFields(projectRotation(buildFacts()), {
    inboundPredictedArr: null,
    plannedTurnMin: null,
    predictedTurnMin: null,
    predictedDep: getRelativeTime(0),
  });
});

// Columns: name, inbound times in minutes from our departure, current minute, predicted turn.
const TURN_CASES = [
  ["the turn can be negative", { actDep: -125 }, -120, -25],
  ["a posted departure delay moves the arrival", { estDep: -110 }, -120, -40],
  ["a long taxi moves the arrival", { actDep: -210, actTakeoff: -153 }, -120, 20],
  ["an achievable posted arrival applies", { actDep: -180, estArr: -45 }, -120, 45],
  ["an unrevised posted arrival does not hide a delay", { actDep: -130, estArr: -60 }, -120, 10],
  ["a landing outranks the posted arrival", { actLanding: -77, estArr: -40 }, -75, 70],
  ["an actual arrival is final", { actArr: -50, estArr: -20 }, -30, 50],
  ["a fresh report at the gate delays the inbound", { liveUpdatedAt: -150 }, -150, 0],
  ["a fresh report counts only up to its own time", { liveUpdatedAt: -212 }, -195, 60],
  ["a stale report does not delay the inbound", { liveUpdatedAt: -200 }, -150, 60],
  ["a timetable entry does not delay the inbound", {}, -150, 60],
  ["a fresh report in the air delays the arrival", { actDep: -210, liveUpdatedAt: -30 }, -30, 23],
  ["a stale report in the air does not", { actDep: -210, liveUpdatedAt: -90 }, -30, 60],
];

for (const [name, offsetsByField, nowMin, expectedTurnMin] of TURN_CASES) {
  test(name, () => {
    const times = Object.entries(offsetsByField).map(([field, offsetMin]) => [
      field,
      getRelativeTime(offsetMin),
    ]);
    assert.equal(
      projectInbound(Object.fromEntries(times), nowMin).predictedTurnMin,
      expectedTurnMin,
    );
  });
}

test("an arrival estimated from a position applies although no departure was recorded", () => {
  const inbound = {
    phase: "airborne",
    estDep: getRelativeTime(-125),
    estArr: getRelativeTime(-55),
  };
  assert.equal(projectInbound(inbound).predictedTurnMin, 55);
});

test("an inbound with no arrival time leaves the turn unknown", () => {
  assertFields(projectInbound({ schedArr: null }), {
    plannedTurnMin: null,
    predictedTurnMin: null,
  });
});

test("a delay two legs back propagates, less the slack in between", () => {
  const earlierLeg = buildRouteFlight("BOS-LGA", -350, -280, { actDep: getRelativeTime(-260) });
  const previousLegs = [buildInbound(), earlierLeg];
  const projection = projectRotation(buildFacts({ previousLegs, now: getRelativeTime(-250) }));
  assert.equal(projection.inboundPredictedArr, getRelativeTime(0));
});

test("a timetable with turns slightly below the minimum projects no delay", () => {
  const previousLegs = [buildRouteFlight("LGA-ORD", -180, -30)];
  assert.equal(projectRotation(buildFacts({ previousLegs })).predictedDep, getRelativeTime(0));
});

test("an aircraft swapped in with no time to turn needs the full minimum", () => {
  const previousLegs = [buildRouteFlight("LGA-ORD", -140, 10)];
  assert.equal(projectRotation(buildFacts({ previousLegs })).predictedDep, getRelativeTime(50));
});

test("a silent feed does not delay the flight itself", () => {
  assert.equal(projectFlight({}, 45).predictedDep, getRelativeTime(0));
});

test("a fresh report at the gate delays the flight itself", () => {
  const liveUpdatedAt = getRelativeTime(45);
  assert.equal(projectFlight({ liveUpdatedAt }, 45).predictedDep, liveUpdatedAt);
});

// Offset 800 is 06:00 in Chicago, and offset 320 is 22:00 on the evening before.
function projectMorningFlight(inboundOverrides) {
  const flight = buildRouteFlight("ORD-DEN", 800, 965);
  const previousLegs = [buildRouteFlight("LGA-ORD", 170, 320, inboundOverrides)];
  return projectRotation(buildFacts({ flight, previousLegs }));
}

test("an aircraft that arrives on the evening before stays overnight", () => {
  assert.equal(projectMorningFlight().isOvernightStay, true);
});

test("an inbound delayed until dawn no longer stays overnight", () => {
  assert.equal(projectMorningFlight({ estDep: getRelativeTime(620) }).isOvernightStay, false);
});

test("a long daytime stop is not an overnight stay", () => {
  const previousLegs = [buildRouteFlight("LGA-ORD", -570, -420)];
  assert.equal(projectRotation(buildFacts({ previousLegs })).isOvernightStay, false);
});

test("a later inbound time never projects an earlier one", () => {
  const fields = [
    "estDep",
    "actDep",
    "actTakeoff",
    "actLanding",
    "estArr",
    "actArr",
    "liveUpdatedAt",
  ];
  const offsetMin = fc.integer({ min: -240, max: 240 });
  const optionalTime = fc.option(offsetMin.map(getRelativeTime), { freq: 2 });
  const inboundRecord = fc.record({
    phase: fc.constantFrom(null, "scheduled", "departed", "airborne", "landed", "arrived"),
    ...Object.fromEntries(fields.map((field) => [field, optionalTime])),
  });
  const property = fc.property(
    inboundRecord,
    fc.constantFrom(...fields),
    fc.tuple(offsetMin, fc.nat(180), offsetMin),
    (inbound, field, [fieldMin, increaseMin, nowMin]) => {
      const [earlier, later] = [fieldMin, fieldMin + increaseMin].map((minute) =>
        projectInbound({ ...inbound, [field]: getRelativeTime(minute) }, nowMin),
      );
      assert.ok(later.inboundPredictedArr >= earlier.inboundPredictedArr);
      assert.ok(later.predictedArr >= earlier.predictedArr);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
