import assert from "node:assert/strict";
import { test } from "node:test";

import { reportSchema } from "@chocks/core/reportSchema";

import { buildAdvisory } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, getRelativeTime } from "../testing/buildFacts.js";
import { forecastFlight } from "./forecastFlight.js";
import { loadModel } from "./loadModel.js";
import { buildScenario } from "./testing/buildScenario.js";

const SNOWSTORM = { weatherCodes: ["+SN"], visibilityM: 400, windKt: 30, temperatureC: -4 };
const model = await loadModel();

function forecastScenario(options) {
  return forecastFlight(buildScenario(options), model);
}

function findFactor({ factors }, key) {
  return factors.find((factor) => factor.key === key);
}

function findHeaviestFactor({ factors }) {
  return factors.toSorted((left, right) => right.weight - left.weight)[0];
}

test("a prediction matches the API's schema", () => {
  const prediction = forecastScenario();
  assert.deepEqual(reportSchema.shape.prediction.parse(prediction), prediction);
});

for (const phase of ["cancelled", "diverted", "arrived"]) {
  test(`a flight that has phase ${phase} has no prediction`, () => {
    assert.equal(forecastScenario({ flight: { phase } }), null);
  });
}

test("confidence is high near departure with every input known", () => {
  assert.equal(forecastScenario().confidence, "high");
});

test("the headline names a late inbound", () => {
  const { headline } = forecastScenario({ inboundDelayMin: 55 });
  assert.equal(headline, "Your aircraft left New York 55 minutes late.");
});

test("a late inbound's note states its delay", () => {
  const factor = findFactor(forecastScenario({ inboundDelayMin: 55 }), "inbound");
  assertFields(factor, { effect: "hurts", note: "UA 700 from New York is 55 min late." });
});

test("a tight turn's note states the shortfall", () => {
  const factor = findFactor(forecastScenario({ inboundDelayMin: 55 }), "turn");
  assertFields(factor, { effect: "hurts", note: "35 min short of the minimum." });
});

const SCENARIOS_BY_LEADING_FACTOR = {
  weather_origin: { originConditions: SNOWSTORM },
  weather_dest: { destinationConditions: SNOWSTORM },
  congestion: { boardDelayMin: 45 },
  advisory: { advisories: [buildAdvisory()] },
};

for (const [key, options] of Object.entries(SCENARIOS_BY_LEADING_FACTOR)) {
  test(`${key} hurts most when it is the only thing wrong`, () => {
    const { factors } = forecastScenario(options);
    const hurtingFactors = factors.filter(({ effect }) => effect === "hurts");
    assert.equal(findHeaviestFactor({ factors: hurtingFactors }).key, key);
  });
}

test("the congestion note names cancellations that are the airline's own", () => {
  const facts = buildScenario({ boardDelayMin: 14 });
  for (const { congestion } of [facts.origin, facts.destination]) {
    congestion.departures.operatorsByCode[facts.flight.carrierCode].cancelledCount = 30;
  }
  const { note } = findFactor(forecastFlight(facts, model), "congestion");
  assert.match(note, /^Your airline has been cancelling flights today/);
});

test("the explanation leads with a ground stop", () => {
  assert.match(
    forecastScenario({ advisories: [buildAdvisory()] }).explanation,
    /^A ground stop is holding flights to Denver because of thunderstorms\./,
  );
});

test("the explanation leads with a posted delay that nothing else explains", () => {
  assert.match(
    forecastScenario({ flight: { estDep: getRelativeTime(180) } }).explanation,
    /^The airline has moved your departure back 3 hours\./,
  );
});

test("once the flight has left, the explanation leads with its departure", () => {
  const flight = { phase: "airborne", actDep: getRelativeTime(40) };
  assert.match(
    forecastScenario({ nowMin: 70, flight }).explanation,
    /^Your flight left the gate 40 minutes late\./,
  );
});

test("an unknown input is neutral and has no weight", () => {
  const factor = findFactor(forecastFlight(buildFacts(), model), "congestion");
  assertFields(factor, { isKnown: false, effect: "neutral", weight: 0 });
});

test("the explanation says what is unknown", () => {
  const facts = { ...buildScenario(), previousLegs: [], aircraft: null };
  assert.match(
    forecastFlight(facts, model).explanation,
    /We have no word yet on the inbound flight or the aircraft type\.$/,
  );
});

test("fair weather does not hurt at any stage of a flight", () => {
  const actDep = getRelativeTime(22);
  const scenarios = [
    { nowMin: -120 },
    { nowMin: 20 },
    { nowMin: 30, flight: { phase: "departed", actDep } },
    { nowMin: 90, flight: { phase: "airborne", actDep, actTakeoff: getRelativeTime(38) } },
  ];
  for (const prediction of scenarios.map(forecastScenario)) {
    assert.notEqual(findFactor(prediction, "weather_origin").effect, "hurts");
    assert.notEqual(findFactor(prediction, "weather_dest").effect, "hurts");
  }
});
