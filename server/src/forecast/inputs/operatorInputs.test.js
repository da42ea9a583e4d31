import assert from "node:assert/strict";
import { test } from "node:test";

import { buildRouteFlight } from "../../flights/testing/buildRecords.js";
import { buildFacts, buildFlight, getRelativeTime } from "../../testing/buildFacts.js";
import { measureCongestion } from "../congestion.js";
import { readOperatorInputs } from "./operatorInputs.js";
import { TYPICAL_DEPARTURE_DELAY_MIN } from "./usualTimes.js";

const NOW = getRelativeTime(0);
const ARRIVAL = {
  ...buildRouteFlight("ATL-ORD", -200, -80),
  operatorCode: "UA",
  liveUpdatedAt: NOW,
};
const LATE_ARRIVAL = { ...ARRIVAL, phase: "airborne", actDep: getRelativeTime(-152) };

/** Returns the inputs of a United flight, with `arrival` alone on its origin's board. */
function readInputsWith(arrival) {
  const congestion = measureCongestion({ departures: [], arrivals: [arrival] }, NOW);
  const flight = buildFlight({ operatorCode: "UA" });
  const facts = buildFacts({ now: NOW, flight, origin: { congestion } });
  return readOperatorInputs(facts, [congestion.departures, congestion.arrivals]);
}

test("a cancellation by the operator raises its cancelled share", () => {
  assert.ok(readInputsWith({ ...ARRIVAL, phase: "cancelled" }).cancelledShare > 0);
});

test("a cancellation by another operator is not counted", () => {
  const arrival = { ...ARRIVAL, phase: "cancelled", operatorCode: "DL" };
  assert.equal(readInputsWith(arrival).cancelledShare, 0);
});

test("a late flight that is still in the air raises the inbound delay", () => {
  assert.ok(readInputsWith(LATE_ARRIVAL).inboundDelayMin > TYPICAL_DEPARTURE_DELAY_MIN);
});

test("a late flight that has arrived does not raise the inbound delay", () => {
  const arrival = { ...LATE_ARRIVAL, phase: "arrived", actArr: getRelativeTime(-32) };
  assert.equal(readInputsWith(arrival).inboundDelayMin, TYPICAL_DEPARTURE_DELAY_MIN);
});
