import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { getRelevantInputs } from "./relevantInputs.js";

function listIrrelevantInputs(offsetMin, flightFields) {
  const relevant = getRelevantInputs(buildFlight(flightFields), getRelativeTime(offsetMin));
  return Object.keys(relevant).filter((name) => !relevant[name]);
}

test("every input is relevant from exactly 6 hours before departure", () => {
  assert.deepEqual(listIrrelevantInputs(-360), []);
});

test("current airport conditions are irrelevant more than 6 hours before departure", () => {
  assert.deepEqual(listIrrelevantInputs(-361), [
    "observation",
    "originCongestion",
    "destinationCongestion",
  ]);
});

test("the aircraft and its rotation are irrelevant without a registration", () => {
  assert.deepEqual(listIrrelevantInputs(-120, { registration: null }), ["aircraft", "rotation"]);
});

test("the origin's congestion is irrelevant after take-off", () => {
  assert.deepEqual(listIrrelevantInputs(30, { phase: "airborne" }), ["originCongestion"]);
});

test("a cancelled flight needs no rotation, advisories or boards", () => {
  assert.deepEqual(listIrrelevantInputs(-120, { phase: "cancelled" }), [
    "rotation",
    "advisories",
    "originCongestion",
    "destinationCongestion",
  ]);
});
