import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { listQueueWaitsMin } from "./takeoffQueue.js";

const MEASURED_AT = getRelativeTime(0);
const NOW = getRelativeTime(10);

function buildTaxiingFlight(gateMin, overrides) {
  const actDep = getRelativeTime(gateMin);
  return buildFlight({ phase: "departed", actDep, liveUpdatedAt: NOW, ...overrides });
}

function buildAirborneFlight(gateMin, takeoffMin) {
  return buildTaxiingFlight(gateMin, {
    phase: "airborne",
    actTakeoff: getRelativeTime(takeoffMin),
  });
}

function listWaitsMin(...departures) {
  return listQueueWaitsMin(departures, MEASURED_AT, NOW);
}

test("a flight that has left the gate and not taken off is in the queue", () => {
  assert.deepEqual(listWaitsMin(buildAirborneFlight(-40, -2), buildTaxiingFlight(-35)), [35]);
});

test("a flight that took off after the measurement time is in the queue", () => {
  assert.deepEqual(listWaitsMin(buildAirborneFlight(-40, -2), buildAirborneFlight(-35, 5)), [35]);
});

test("a board without take-off times has no queue", () => {
  assert.deepEqual(listWaitsMin(buildTaxiingFlight(-35)), []);
});

test("a flight is not in the queue once a much later departure has taken off", () => {
  assert.deepEqual(listWaitsMin(buildTaxiingFlight(-60), buildAirborneFlight(-20, -2)), []);
});

test("a flight without a fresh report is not in the queue", () => {
  const staleFlight = buildTaxiingFlight(-35, { liveUpdatedAt: getRelativeTime(-30) });
  assert.deepEqual(listWaitsMin(buildAirborneFlight(-40, -2), staleFlight), []);
});
