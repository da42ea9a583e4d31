import assert from "node:assert/strict";
import { test } from "node:test";

import { buildRouteFlight } from "../../flights/testing/buildRecords.js";
import { buildFacts, buildFlight, getRelativeTime } from "../../testing/buildFacts.js";
import { measureCongestion } from "../congestion.js";
import { readRouteInputs } from "./routeInputs.js";
import { TYPICAL_OVERRUN_MIN } from "./usualTimes.js";

const NOW = getRelativeTime(0);
const SCHEDULED_BLOCK_MIN = 165;
const UNKNOWN_USUAL_VALUES = { blockMin: null };

/** Returns a flight that has arrived after taking `excessMin` longer than is typical. */
function buildArrival(route, excessMin, scheduledBlockMin = SCHEDULED_BLOCK_MIN) {
  const departureMin = -300;
  const arrivalMin = departureMin + scheduledBlockMin;
  return {
    ...buildRouteFlight(route, departureMin, arrivalMin),
    phase: "arrived",
    actDep: getRelativeTime(departureMin),
    actArr: getRelativeTime(arrivalMin + TYPICAL_OVERRUN_MIN + excessMin),
  };
}

/** Returns the inputs of a flight from ORD to DEN, with `arrival` alone on the board at DEN. */
function readInputsAfter(arrival) {
  const congestion = measureCongestion({ departures: [], arrivals: [arrival] }, NOW);
  const facts = buildFacts({ now: NOW, flight: buildFlight(), destination: { congestion } });
  return readRouteInputs(facts, UNKNOWN_USUAL_VALUES);
}

test("a slow flight counts less the farther its origin is from the flight's", () => {
  const [sameMin, nearMin, farMin] = ["ORD-DEN", "MKE-DEN", "SFO-DEN"].map(
    (route) => readInputsAfter(buildArrival(route, 40)).directionOverrunMin,
  );
  assert.ok(sameMin > nearMin && nearMin > 100 * farMin);
});

test("one slow flight on the same route counts for a third of its excess", () => {
  assert.equal(readInputsAfter(buildArrival("ORD-DEN", 30)).sameRouteExcessMin, 10);
});

test("a flight that overran only because of a shorter schedule adds no excess", () => {
  const arrival = buildArrival("ORD-DEN", 20, SCHEDULED_BLOCK_MIN - 20);
  assert.equal(readInputsAfter(arrival).sameRouteExcessMin, 0);
});

test("a flight from an airport without coordinates is not similar", () => {
  const arrival = buildArrival("MKE-DEN", 40);
  const origin = { ...arrival.origin, latitude: null, longitude: null };
  assert.equal(readInputsAfter({ ...arrival, origin }).directionOverrunMin, 0);
});
