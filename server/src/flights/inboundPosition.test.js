import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { getMinutesBetween } from "@chocks/core/time";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { applyPosition, mergePositions, needsPosition } from "./inboundPosition.js";
import { buildInbound, buildPosition, buildRouteFlight } from "./testing/buildRecords.js";

const NOW = getRelativeTime(-60);
const ON_GROUND_AT_ORD = { isOnGround: true, latitude: 41.98, longitude: -87.9, altitudeFt: null };
const WESTBOUND_FROM_ORD = { latitude: 41.98, longitude: -88.3, altitudeFt: 6000, trackDeg: 270 };

function correctInbound(positionFields, { previousLegs = [buildInbound()], now = NOW } = {}) {
  const position = buildPosition({ seenAt: now, ...positionFields });
  return applyPosition(position, { now, flight: buildFlight(), previousLegs });
}

describe("applyPosition", () => {
  test("shows a silent inbound as airborne", () => {
    assert.equal(correctInbound().phase, "airborne");
  });

  test("estimates the arrival: 500 km at 450 kt, plus approach and taxi", () => {
    assert.equal(getMinutesBetween(NOW, correctInbound().estArr), 51);
  });

  test("does not extrapolate the low speed of a climb", () => {
    const { estArr } = correctInbound({ altitudeFt: 8000, groundSpeedKt: 230 });
    assert.equal(getMinutesBetween(NOW, estArr), 54);
  });

  test("accepts any heading on the approach", () => {
    assert.equal(correctInbound(WESTBOUND_FROM_ORD).phase, "airborne");
  });

  test("does not mistake the tracked leg's own departure for the inbound", () => {
    assert.deepEqual(
      correctInbound(WESTBOUND_FROM_ORD, { now: getRelativeTime(20) }),
      buildInbound(),
    );
  });

  test("ignores an aircraft that is still flying the leg before the inbound", () => {
    assert.deepEqual(correctInbound({ trackDeg: 97 }), buildInbound());
  });

  test("ignores an aircraft far from the inbound's route", () => {
    assert.deepEqual(correctInbound({ latitude: 35, longitude: -88, trackDeg: 0 }), buildInbound());
  });

  test("ignores an old airborne position", () => {
    assert.deepEqual(correctInbound({ seenAt: getRelativeTime(-90) }), buildInbound());
  });

  test("shows the inbound as landed when the aircraft is on the ground at the origin", () => {
    assert.equal(correctInbound(ON_GROUND_AT_ORD).phase, "landed");
  });

  test("an observed landing sets the arrival", () => {
    const position = { ...ON_GROUND_AT_ORD, landedAt: getRelativeTime(-20) };
    const { estArr } = correctInbound(position, { now: getRelativeTime(-5) });
    assert.equal(estArr, getRelativeTime(-13));
  });

  test("an aircraft first seen on the ground is not assumed to have just landed", () => {
    const { estArr } = correctInbound(ON_GROUND_AT_ORD, { now: getRelativeTime(-5) });
    assert.equal(estArr, buildInbound().schedArr);
  });

  test("ignores an aircraft on the ground at another airport", () => {
    assert.deepEqual(correctInbound({ isOnGround: true }), buildInbound());
  });

  test("ignores an aircraft at the origin that has a round trip to fly first", () => {
    const previousLegs = [buildInbound(), buildRouteFlight("ORD-LGA", -400, -270)];
    assert.deepEqual(correctInbound(ON_GROUND_AT_ORD, { previousLegs }), buildInbound());
  });

  test("keeps the feed's fresh estimate of an airborne inbound", () => {
    const inbound = buildInbound({
      phase: "airborne",
      estArr: getRelativeTime(-20),
      liveUpdatedAt: NOW,
    });
    assert.equal(correctInbound({}, { previousLegs: [inbound] }), inbound);
  });
});

describe("needsPosition", () => {
  test("is false before the inbound is due to depart", () => {
    assert.equal(needsPosition(buildInbound(), getRelativeTime(-211)), false);
  });

  test("is true when a live inbound is overdue to depart", () => {
    assert.equal(needsPosition(buildInbound({ liveUpdatedAt: NOW }), NOW), true);
  });

  test("is false once the feed reports the landing", () => {
    assert.equal(needsPosition(buildInbound({ phase: "landed" }), NOW), false);
  });
});

describe("mergePositions", () => {
  const groundPosition = buildPosition({ ...ON_GROUND_AT_ORD, seenAt: getRelativeTime(-57) });

  test("records the landing between an airborne and a ground position", () => {
    assert.equal(mergePositions(buildPosition(), groundPosition).landedAt, groundPosition.seenAt);
  });

  test("keeps the first ground position at an airport", () => {
    const laterPosition = { ...groundPosition, seenAt: getRelativeTime(-50) };
    assert.equal(mergePositions(groundPosition, laterPosition), groundPosition);
  });

  test("replaces a ground position from before a possible round trip", () => {
    const laterPosition = { ...groundPosition, seenAt: getRelativeTime(180) };
    assert.equal(mergePositions(groundPosition, laterPosition), laterPosition);
  });

  test("keeps the last position when the aircraft stops transmitting", () => {
    assert.equal(mergePositions(groundPosition, null), groundPosition);
  });
});
