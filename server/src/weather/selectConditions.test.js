import assert from "node:assert/strict";
import { test } from "node:test";

import { buildObservation } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { getRelativeTime } from "../testing/buildFacts.js";
import { selectConditions } from "./selectConditions.js";

const ISSUED_AT = getRelativeTime(-90);
const OBSERVATION = buildObservation({ observedAt: getRelativeTime(-20), temperatureC: 2 });

function buildPeriod(startMin, endMin, overrides) {
  return {
    ...buildObservation({ temperatureC: null, dewPointC: null }),
    startsAt: getRelativeTime(startMin),
    endsAt: getRelativeTime(endMin),
    isTemporary: false,
    probabilityPercent: null,
    ...overrides,
  };
}

const PERIODS = [
  buildPeriod(-60, 360, { windKt: 5 }),
  buildPeriod(360, 1440, { windKt: 15 }),
  buildPeriod(480, 600, { isTemporary: true, weatherCodes: ["TSRA"] }),
  buildPeriod(700, 800, { isTemporary: true, windKt: 10 }),
];

function selectAtOffset(offsetMin, overrides) {
  return selectConditions({
    observation: OBSERVATION,
    terminalForecast: { issuedAt: ISSUED_AT, periods: PERIODS },
    time: getRelativeTime(offsetMin),
    now: getRelativeTime(0),
    ...overrides,
  });
}

test("a time within the hour uses the observation", () => {
  assertFields(selectAtOffset(60), { basis: "observation", observedAt: OBSERVATION.observedAt });
});

test("a later time uses the forecast period that covers it", () => {
  assertFields(selectAtOffset(360), { basis: "forecast", observedAt: ISSUED_AT, windKt: 15 });
});

test("a temporary period applies when it is worse than the prevailing one", () => {
  assertFields(selectAtOffset(500), { weatherCodes: ["TSRA"], isTemporary: true });
});

test("a temporary period that is no worse is ignored", () => {
  assertFields(selectAtOffset(750), { windKt: 15, isTemporary: false });
});

test("a time beyond the forecast has no conditions", () => {
  assert.equal(selectAtOffset(1440), null);
});

test("without a forecast the observation applies three hours ahead", () => {
  assert.equal(selectAtOffset(180, { terminalForecast: null }).basis, "observation");
});

test("the observation is never presented as the weather for a distant time", () => {
  assert.equal(selectAtOffset(181, { terminalForecast: null }), null);
});

test("a stale observation gives way to the forecast", () => {
  const observation = buildObservation({ observedAt: getRelativeTime(-121) });
  assert.equal(selectAtOffset(10, { observation }).basis, "forecast");
});

test("a near forecast takes its temperature from the observation", () => {
  assert.equal(selectAtOffset(120).temperatureC, 2);
});

test("a distant forecast has no temperature", () => {
  assert.equal(selectAtOffset(400).temperatureC, null);
});
