import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { mergeFlight } from "./mergeFlight.js";

const DELAYED = { estDep: getRelativeTime(40), liveUpdatedAt: getRelativeTime(-60) };
const LIVE = { liveUpdatedAt: getRelativeTime(-30) };

function mergeFields(previousFields, currentFields) {
  return mergeFlight(buildFlight(previousFields), buildFlight(currentFields));
}

test("keeps a dropped gate", () => {
  assert.equal(mergeFields({ depGate: "B12" }, {}).depGate, "B12");
});

test("takes a changed gate", () => {
  assert.equal(mergeFields({ depGate: "B12" }, { depGate: "C4" }).depGate, "C4");
});

test("keeps a dropped status with its estimate and its age", () => {
  assert.deepEqual(mergeFields(DELAYED, { phase: null }), buildFlight(DELAYED));
});

test("takes a new estimate that comes without a status", () => {
  const estDep = getRelativeTime(90);
  assert.equal(mergeFields(DELAYED, { phase: null, estDep }).estDep, estDep);
});

test("keeps a cancellation when the feed reverts to the timetable", () => {
  assert.equal(mergeFields({ phase: "cancelled" }, {}).phase, "cancelled");
});

test("live data reinstates a cancelled flight", () => {
  assert.equal(mergeFields({ phase: "cancelled" }, LIVE).phase, "scheduled");
});

test("live data without an estimate withdraws a delay", () => {
  assert.equal(mergeFields(DELAYED, LIVE).estDep, null);
});

test("a retiming discards the previous estimate", () => {
  assert.equal(mergeFields(DELAYED, { phase: null, schedDep: getRelativeTime(90) }).estDep, null);
});

test("keeps the actual departure through later phases", () => {
  const actDep = getRelativeTime(5);
  assert.equal(mergeFields({ phase: "departed", actDep }, { phase: "arrived" }).actDep, actDep);
});

test("a return to the gate discards the actual departure", () => {
  assert.equal(mergeFields({ phase: "departed", actDep: getRelativeTime(5) }, LIVE).actDep, null);
});

test("keeps a dropped registration", () => {
  assert.equal(mergeFields({ registration: "N1" }, { registration: null }).registration, "N1");
});

test("a swapped aircraft does not inherit the previous model", () => {
  assert.equal(
    mergeFields({ aircraftModel: "Boeing 737" }, { registration: "N2" }).aircraftModel,
    null,
  );
});

test("live data with another type and no registration discards the previous registration", () => {
  const current = { ...LIVE, registration: null, aircraftModel: "Airbus A320" };
  assert.equal(mergeFields({ aircraftModel: "Boeing 737-900" }, current).registration, null);
});

test("a less specific model keeps the previous registration", () => {
  const current = { ...LIVE, registration: null, aircraftModel: "Boeing 737" };
  assert.equal(mergeFields({ aircraftModel: "Boeing 737-900" }, current).registration, "N37502");
});
