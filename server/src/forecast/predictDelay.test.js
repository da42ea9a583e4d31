import assert from "node:assert/strict";
import { test } from "node:test";

import { getDelayAtPercentile } from "@chocks/core/delayCurve";

import { buildAdvisory, buildInbound } from "../flights/testing/buildRecords.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { loadModel } from "./loadModel.js";
import { predictDelay } from "./predictDelay.js";
import { buildScenario } from "./testing/buildScenario.js";

const model = await loadModel();

function getOdds(facts) {
  return predictDelay(facts, model).onTimeProb;
}

function getDelayMin(facts, percentile = 50) {
  return getDelayAtPercentile(predictDelay(facts, model).delayCurve, percentile);
}

function assertBetween(value, minimum, maximum) {
  assert.ok(value >= minimum && value <= maximum, `${value} is not in ${minimum}..${maximum}`);
}

test("a flight with nothing wrong has good odds", () => {
  assertBetween(getOdds(buildScenario()), 70, 97);
});

test("the odds do not change until a live input is known", () => {
  const [weekAheadOdds, dayAheadOdds] = [-10_080, -1440].map((nowMin) =>
    getOdds(buildFacts({ now: getRelativeTime(nowMin) })),
  );
  assert.equal(dayAheadOdds, weekAheadOdds);
});

test("an inbound 90 minutes late leaves poor odds", () => {
  assertBetween(getOdds(buildScenario({ inboundDelayMin: 90 })), 0, 15);
});

test("a flight posted 3 hours late gets the lowest odds", () => {
  assert.equal(getOdds(buildScenario({ flight: { estDep: getRelativeTime(180) } })), 1);
});

test("a posted arrival delay counts without a posted departure", () => {
  assertBetween(getDelayMin(buildScenario({ flight: { estArr: getRelativeTime(225) } })), 55, 75);
});

test("a delay posted without a time lowers the odds", () => {
  assertBetween(getOdds(buildScenario({ flight: { phase: "delayed" } })), 5, 55);
});

test("a delay that shows in the inbound, the estimate and an advisory counts once", () => {
  const causes = [
    { inboundDelayMin: 80 },
    { flight: { estDep: getRelativeTime(60) } },
    { advisories: [buildAdvisory({ type: "ground_delay", averageDelayMin: 60 })] },
  ];
  const separateDelaysMin = causes.map((cause) => getDelayMin(buildScenario(cause)));
  const combinedFacts = buildScenario(Object.assign({}, ...causes));
  assert.equal(getDelayMin(combinedFacts), Math.max(...separateDelaysMin));
});

const BLOCKING_ADVISORIES = {
  "a ground stop at the destination": { type: "ground_stop", airportIata: "DEN" },
  "a closure of the origin": { type: "closure", airportIata: "ORD" },
};

for (const [description, overrides] of Object.entries(BLOCKING_ADVISORIES)) {
  test(`${description} delays the flight until it ends`, () => {
    const advisories = [buildAdvisory({ ...overrides, endsAt: getRelativeTime(90) })];
    assertBetween(getDelayMin(buildScenario({ nowMin: -30, advisories })), 80, 115);
  });
}

test("a ground stop at the origin delays the flight through its inbound", () => {
  const advisories = [buildAdvisory({ airportIata: "ORD", endsAt: getRelativeTime(-120) })];
  assertBetween(getDelayMin(buildScenario({ nowMin: -240, advisories })), 60, 95);
});

test("a diverted inbound leaves poor odds", () => {
  const flight = buildFlight();
  const facts = buildFacts({ flight, rotation: [buildInbound({ phase: "diverted" }), flight] });
  assertBetween(getOdds(facts), 0, 50);
});

test("a flight reported at the gate 40 minutes late has poor odds", () => {
  assertBetween(getOdds(buildScenario({ nowMin: 40 })), 0, 10);
});

test("an overdue flight with no visible cause risks a longer wait than one with a late inbound", () => {
  const [unexplainedMin, explainedMin] = [0, 45].map((inboundDelayMin) =>
    getDelayMin(buildScenario({ nowMin: 40, inboundDelayMin }), 90),
  );
  assert.ok(unexplainedMin > explainedMin, `${unexplainedMin} <= ${explainedMin}`);
});

test("a silent feed does not move the odds when the departure time passes", () => {
  const flight = buildFlight({ liveUpdatedAt: getRelativeTime(-60) });
  const [earlierOdds, laterOdds] = [-15, 40].map((nowMin) =>
    getOdds(buildFacts({ flight, now: getRelativeTime(nowMin) })),
  );
  assert.equal(laterOdds, earlierOdds);
});

test("a silent feed does not make the inbound late", () => {
  const previousLegs = [buildInbound({ liveUpdatedAt: getRelativeTime(-240) })];
  assertBetween(getOdds({ ...buildScenario(), previousLegs }), 60, 95);
});

test("an arrival estimate left at the schedule does not hide a late departure", () => {
  const flight = { phase: "airborne", actDep: getRelativeTime(50), estArr: getRelativeTime(165) };
  assertBetween(getOdds(buildScenario({ nowMin: 90, flight })), 0, 20);
});

test("a flight still in the air cannot arrive in the past", () => {
  const flight = { phase: "airborne", actDep: getRelativeTime(0) };
  assertBetween(getDelayMin(buildScenario({ nowMin: 195, flight }), 5), 30, 45);
});

test("the arrival window narrows as the flight goes on", () => {
  const airborne = {
    phase: "airborne",
    actDep: getRelativeTime(0),
    actTakeoff: getRelativeTime(20),
  };
  const landed = { ...airborne, phase: "landed", actLanding: getRelativeTime(150) };
  const [gateWidth, airWidth, landedWidth] = [
    buildScenario(),
    buildScenario({ nowMin: 60, flight: airborne }),
    buildScenario({ nowMin: 151, flight: landed }),
  ].map((facts) => getDelayMin(facts, 90) - getDelayMin(facts, 10));
  assert.ok(gateWidth > airWidth && airWidth > landedWidth);
});

const SPARSE_FACTS = {
  "330 days ahead": { now: getRelativeTime(-330 * 1440) },
  "with an unknown carrier": { flight: buildFlight({ carrierCode: "XY" }) },
  "outside the US": {
    flight: buildFlight({ carrierCode: "BA", originIata: "LHR", destIata: "FCO" }),
  },
  "without an arrival time": { flight: buildFlight({ schedArr: null }) },
};

for (const [description, overrides] of Object.entries(SPARSE_FACTS)) {
  test(`a flight ${description} gets ordinary odds`, () => {
    assertBetween(getOdds(buildFacts(overrides)), 55, 90);
  });
}
