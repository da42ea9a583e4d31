import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTES_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import fc from "fast-check";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { buildSnapshot } from "./buildSnapshot.js";
import { getExpiryTime } from "./freshness.js";

const CONFIG = { freshSeconds: 180, maxAgeSeconds: 604_800 };

function getMaxAgeMin(offsetMin, flightFields = {}, config = CONFIG) {
  const fetchedAt = getRelativeTime(offsetMin);
  const snapshot = buildSnapshot({ flight: buildFlight(flightFields), fetchedAt });
  return (getExpiryTime(snapshot, config) - fetchedAt) / MS_PER_MINUTE;
}

test("freshSeconds applies from 3 hours before departure", () => {
  assert.equal(getMaxAgeMin(-180), 3);
});

test("freshSeconds applies to a very late flight until it arrives", () => {
  assert.equal(getMaxAgeMin(500, { phase: "airborne", actDep: getRelativeTime(400) }), 3);
});

test("the maximum age shrinks as departure nears", () => {
  const offsetsMin = [-60 * MINUTES_PER_DAY, -5 * MINUTES_PER_DAY, -2400, -1200, -300];
  const maxAgesMin = offsetsMin.map((offsetMin) => getMaxAgeMin(offsetMin));
  assert.deepEqual(maxAgesMin, [6 * MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, 360, 120, 30]);
});

test("no earlier status stays fresh more than freshSeconds into the last 3 hours", () => {
  const property = fc.property(fc.integer({ min: -20_000, max: -180 }), (offsetMin) => {
    assert.ok(offsetMin + getMaxAgeMin(offsetMin) <= Math.max(-180, offsetMin + 3));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("freshSeconds applies to a cancelled flight until its scheduled departure", () => {
  assert.equal(getMaxAgeMin(-60, { phase: "cancelled" }), 3);
});

for (const phase of ["arrived", "cancelled"]) {
  test(`the status "${phase}" stays fresh for an hour`, () => {
    assert.equal(getMaxAgeMin(170, { phase }), 60);
  });
}

test("a flight whose arrival is never reported leaves the live window at completion", () => {
  assert.equal(getMaxAgeMin(165 + 120), 360);
});

test("maxAgeSeconds caps the age of a distant status", () => {
  assert.equal(getMaxAgeMin(-60 * MINUTES_PER_DAY, {}, { ...CONFIG, maxAgeSeconds: 600 }), 10);
});
