import assert from "node:assert/strict";
import { test } from "node:test";

import { buildRouteFlight } from "../../flights/testing/buildRecords.js";
import { buildFacts, getRelativeTime } from "../../testing/buildFacts.js";
import { loadModel } from "../loadModel.js";
import { readInputs } from "./readInputs.js";

const { statistics } = await loadModel();
const INBOUND = buildRouteFlight("ATL-ORD", -180, -60);

function readRotation(previousLegs, nowMin) {
  const facts = buildFacts({ now: getRelativeTime(nowMin), previousLegs });
  return readInputs(facts, statistics).rotation;
}

function getInboundRisk(previousLegs, nowMin = -600) {
  return readRotation(previousLegs, nowMin).inboundRisk;
}

test("an inbound is known to be at its gate only as of its last report", () => {
  const inbound = { ...INBOUND, liveUpdatedAt: getRelativeTime(-188) };
  assert.equal(readRotation([inbound], -178).overdueMin, -8);
});

test("an inbound that has left has no risk of a new departure delay", () => {
  const inbound = { ...INBOUND, phase: "departed", actDep: INBOUND.schedDep };
  assert.equal(getInboundRisk([inbound], -170), 0);
});

test("an earlier leg that has not left adds to the inbound's risk", () => {
  const earlierLeg = buildRouteFlight("MIA-ATL", -360, -240);
  assert.ok(getInboundRisk([INBOUND, earlierLeg]) > getInboundRisk([INBOUND]));
});

test("a longer turn passes on less of an earlier leg's risk", () => {
  const [shortTurnRisk, longTurnRisk] = [-240, -330].map((arrivalMin) =>
    getInboundRisk([INBOUND, buildRouteFlight("MIA-ATL", -450, arrivalMin)]),
  );
  assert.ok(longTurnRisk < shortTurnRisk);
});
