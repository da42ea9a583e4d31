import assert from "node:assert/strict";
import { test } from "node:test";

import { assessConnection, findConnections } from "./connection.js";
import { buildReport, LINEAR_DELAY_CURVE } from "./testing/buildReport.js";
import { addMinutesToIsoTime } from "./time.js";

const arriving = buildReport({ prediction: { delayCurve: LINEAR_DELAY_CURVE } });

function getTimeAfterArrival(minutes) {
  return addMinutesToIsoTime(arriving.snapshot.schedArr, minutes);
}

function buildDepartingReport(layoverMin, { leg, ...overrides } = {}) {
  return buildReport({
    leg: {
      flightNumber: "456",
      originIata: "DEN",
      destIata: "SEA",
      schedDep: getTimeAfterArrival(layoverMin),
      schedArr: getTimeAfterArrival(layoverMin + 180),
      ...leg,
    },
    ...overrides,
  });
}

for (const [layoverMin, expectedCount] of [
  [-5, 0],
  [45, 1],
  [480, 1],
  [481, 0],
]) {
  test(`a layover of ${layoverMin} minutes gives ${expectedCount} connections`, () => {
    assert.equal(
      findConnections([buildDepartingReport(layoverMin), arriving]).length,
      expectedCount,
    );
  });
}

test("a departure from another airport is not a connection", () => {
  const departing = buildDepartingReport(60, { leg: { originIata: "COS" } });
  assert.deepEqual(findConnections([arriving, departing]), []);
});

test("the probability is that of a delay within the layover minus the transfer time", () => {
  assert.equal(assessConnection(arriving, buildDepartingReport(70)).probability, 70);
});

test("a late predicted departure of the second flight raises the probability", () => {
  const departing = buildDepartingReport(70, { ops: { predictedDep: getTimeAfterArrival(90) } });
  assert.equal(assessConnection(arriving, departing).probability, 90);
});

test("a forecast probability never reaches 100", () => {
  assert.equal(assessConnection(arriving, buildDepartingReport(480)).probability, 99);
});

test("an actual arrival inside the transfer time gives probability 0", () => {
  const arrived = buildReport({
    snapshot: { status: "arrived", arrDelayMin: 50 },
    prediction: null,
  });
  assert.equal(assessConnection(arrived, buildDepartingReport(60)).probability, 0);
});

test("the state is unknown without a delay curve", () => {
  assert.equal(assessConnection(buildReport(), buildDepartingReport(60)).state, "unknown");
});

test("entering the US uses a transfer time of 90 minutes", () => {
  const international = buildReport({ leg: { originIata: "LHR", originCountry: "GB" } });
  assert.equal(assessConnection(international, buildDepartingReport(120)).transferMin, 90);
});

for (const status of ["cancelled", "diverted"]) {
  test(`a ${status} flight is identified and has no probability`, () => {
    const disrupted = buildReport({ snapshot: { status }, prediction: null });
    const { state, disruptedLegId, probability } = assessConnection(
      disrupted,
      buildDepartingReport(60),
    );
    assert.deepEqual([state, disruptedLegId, probability], [status, disrupted.leg.legId, null]);
  });
}
