import assert from "node:assert/strict";
import { test } from "node:test";

import { isLate } from "@chocks/core/status";
import fc from "fast-check";

import { ROTATION_HORIZON_MS } from "../flights/relevantInputs.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { scoreSimilarRows, scoreThresholdRange } from "./distribution/treeEnsemble.js";
import { applyThreshold, encodeFeatures } from "./features.js";
import { loadModel } from "./loadModel.js";
import { predictDelay } from "./predictDelay.js";
import { buildScenario } from "./testing/buildScenario.js";

const ALERT_THRESHOLD_POINTS = 15;
const model = await loadModel();

const conditionsArbitrary = fc.record({
  windKt: fc.nat(40),
  visibilityM: fc.integer({ min: 200, max: 16_000 }),
  ceilingFt: fc.integer({ min: 100, max: 9000 }),
  temperatureC: fc.integer({ min: -15, max: 35 }),
  weatherCodes: fc.subarray(["-RA", "BR", "-SN"]),
});
const scenarioArbitrary = fc.record({
  nowMin: fc.integer({ min: -400, max: 60 }),
  inboundDelayMin: fc.integer({ min: -10, max: 200 }),
  inboundTaxiOutMin: fc.integer({ min: 5, max: 60 }),
  boardDelayMin: fc.integer({ min: -5, max: 45 }),
  originConditions: conditionsArbitrary,
  destinationConditions: conditionsArbitrary,
});
const extraMinutesArbitrary = fc.integer({ min: 1, max: 120 });

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 5, numRuns: 300 });
}

function predictScenario(scenario) {
  return predictDelay(buildScenario(scenario), model);
}

function assertNoBetter(scenario, worseChanges) {
  const original = predictScenario(scenario);
  const worse = predictScenario({ ...scenario, ...worseChanges });
  assert.ok(
    worse.onTimeProb <= original.onTimeProb,
    `${worse.onTimeProb} > ${original.onTimeProb}`,
  );
  assert.ok(worse.delayCurve.every((delayMin, index) => delayMin >= original.delayCurve[index]));
}

test("a later inbound never gives better odds", () => {
  checkProperty(scenarioArbitrary, extraMinutesArbitrary, (scenario, extraMin) => {
    const inboundDelayMin = scenario.inboundDelayMin + extraMin;
    const worseOdds = predictScenario({ ...scenario, inboundDelayMin }).onTimeProb;
    assert.ok(worseOdds <= predictScenario(scenario).onTimeProb);
  });
});

test("until a flight is overdue, a later inbound never shortens any percentile", () => {
  checkProperty(scenarioArbitrary, extraMinutesArbitrary, (scenario, extraMin) => {
    fc.pre(scenario.nowMin < 0);
    assertNoBetter(scenario, { inboundDelayMin: scenario.inboundDelayMin + extraMin });
  });
});

test("a longer posted delay never gives a better forecast", () => {
  const postDelay = (delayMin) => ({ flight: { estDep: getRelativeTime(delayMin) } });
  checkProperty(
    scenarioArbitrary,
    fc.nat(200),
    extraMinutesArbitrary,
    (scenario, delayMin, extraMin) => {
      assertNoBetter({ ...scenario, ...postDelay(delayMin) }, postDelay(delayMin + extraMin));
    },
  );
});

for (const field of ["originConditions", "destinationConditions"]) {
  test(`worse ${field} never give a better forecast`, () => {
    const extraCodesArbitrary = fc.subarray(["+RA", "TS", "FZRA", "+SN", "FG"]);
    checkProperty(
      scenarioArbitrary,
      conditionsArbitrary,
      extraCodesArbitrary,
      (scenario, other, extraCodes) => {
        const conditions = scenario[field];
        const worseConditions = {
          ...conditions,
          windKt: Math.max(conditions.windKt, other.windKt),
          visibilityM: Math.min(conditions.visibilityM, other.visibilityM),
          ceilingFt: Math.min(conditions.ceilingFt, other.ceilingFt),
          weatherCodes: [...conditions.weatherCodes, ...extraCodes],
        };
        assertNoBetter(scenario, { [field]: worseConditions });
      },
    );
  });
}

test("a percentile is on time exactly when the on-time probability reaches it", () => {
  checkProperty(scenarioArbitrary, fc.nat(40), (scenario, postedMin) => {
    const flight = { estDep: getRelativeTime(postedMin) };
    const { onTimeProb, delayCurve } = predictScenario({ ...scenario, flight });
    const onTimePercentileCount = delayCurve.filter((delayMin) => !isLate(delayMin)).length;
    assert.equal(onTimePercentileCount, Math.floor(onTimeProb / 5));
  });
});

test("the delay curve is in ascending order", () => {
  checkProperty(scenarioArbitrary, (scenario) => {
    const { delayCurve } = predictScenario(scenario);
    assert.deepEqual(
      delayCurve,
      delayCurve.toSorted((left, right) => left - right),
    );
  });
});

test("five minutes with nothing new never move the odds enough for an alert", () => {
  const nowArbitrary = fc.integer({ min: -400, max: -20 });
  checkProperty(scenarioArbitrary, nowArbitrary, (scenario, nowMin) => {
    const facts = buildScenario({ ...scenario, nowMin });
    const { now, flight, previousLegs } = buildScenario({ ...scenario, nowMin: nowMin + 5 });
    fc.pre(previousLegs[0].phase === facts.previousLegs[0].phase);
    const laterOdds = predictDelay({ ...facts, now, flight, previousLegs }, model).onTimeProb;
    assert.ok(Math.abs(laterOdds - predictDelay(facts, model).onTimeProb) < ALERT_THRESHOLD_POINTS);
  });
});

test("the change of trees two days ahead never moves the odds enough for an alert", () => {
  const iataArbitrary = fc.constantFrom("ATL", "ASE", "EWR", "HNL", "LGA", "LHR", "ORD", "SFO");
  const flightArbitrary = fc.record({
    carrierCode: fc.constantFrom("AA", "B6", "DL", "OO", "WN", "XY"),
    originIata: iataArbitrary,
    destIata: iataArbitrary,
  });
  checkProperty(flightArbitrary, fc.integer({ min: -600, max: 400 }), (fields, departureMin) => {
    const [schedDep, schedArr] = [departureMin, departureMin + 150].map(getRelativeTime);
    const flight = buildFlight({ ...fields, schedDep, schedArr });
    const getOdds = (leadMs) =>
      predictDelay(buildFacts({ flight, now: schedDep - leadMs }), model).onTimeProb;
    const movePoints = Math.abs(getOdds(ROTATION_HORIZON_MS + 1) - getOdds(ROTATION_HORIZON_MS));
    assert.ok(movePoints < ALERT_THRESHOLD_POINTS);
  });
});

test("scoring a range of thresholds equals scoring each one", () => {
  checkProperty(scenarioArbitrary, fc.nat(300), (scenario, index) => {
    const values = encodeFeatures(predictScenario(scenario).inputs);
    const rangeScores = scoreThresholdRange(model.ensembles.notDue, values, -60, 240);
    const [rowScore] = scoreSimilarRows(model.ensembles.notDue, [
      applyThreshold(values, index - 60),
    ]);
    assert.ok(Math.abs(rangeScores[index] - rowScore) < 1e-9);
  });
});

test("scoring similar rows together equals scoring each one", () => {
  const buildRow = (scenario) =>
    applyThreshold(encodeFeatures(predictScenario(scenario).inputs), 15);
  checkProperty(scenarioArbitrary, conditionsArbitrary, (scenario, originConditions) => {
    const rows = [buildRow(scenario), buildRow({ ...scenario, originConditions })];
    const separateScores = rows.flatMap((row) => scoreSimilarRows(model.ensembles.notDue, [row]));
    assert.deepEqual(scoreSimilarRows(model.ensembles.notDue, rows), separateScores);
  });
});
