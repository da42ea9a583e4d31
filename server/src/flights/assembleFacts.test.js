import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { assembleFacts } from "./assembleFacts.js";
import {
  buildAdvisory,
  buildInbound,
  buildObservation,
  buildPosition,
} from "./testing/buildRecords.js";

const UNKNOWN_AIRPORT_INPUTS = {
  observation: null,
  terminalForecast: null,
  runwayHeadings: null,
  congestion: null,
};

function buildInputs(overrides) {
  return {
    now: getRelativeTime(-120),
    flight: buildFlight(),
    rotationFlights: null,
    aircraft: null,
    position: null,
    advisories: null,
    origin: UNKNOWN_AIRPORT_INPUTS,
    destination: UNKNOWN_AIRPORT_INPUTS,
    ...overrides,
  };
}

function buildForecastPeriod(startOffsetMin, endOffsetMin, windKt) {
  return {
    ...buildObservation({ windKt }),
    startsAt: getRelativeTime(startOffsetMin),
    endsAt: getRelativeTime(endOffsetMin),
    isTemporary: false,
    probabilityPercent: null,
  };
}

test("every missing input stays unknown", () => {
  assert.deepEqual(assembleFacts(buildInputs()), buildFacts());
});

test("a position updates the inbound in both the rotation and the previous legs", () => {
  const position = buildPosition({ seenAt: getRelativeTime(-120) });
  const facts = assembleFacts(buildInputs({ rotationFlights: [buildInbound()], position }));
  assert.equal(facts.previousLegs[0].phase, "airborne");
  assert.equal(facts.rotation[0], facts.previousLegs[0]);
});

test("a silent inbound is no longer subject to advisories once the flight has left", () => {
  const inputs = buildInputs({
    now: getRelativeTime(5),
    flight: buildFlight({ phase: "departed" }),
    rotationFlights: [buildInbound()],
    advisories: [buildAdvisory({ airportIata: "ORD" })],
  });
  assert.deepEqual(assembleFacts(inputs).origin.advisories, []);
});

test("a departure delay moves the time of the destination's weather", () => {
  const periods = [buildForecastPeriod(-200, 200, 5), buildForecastPeriod(200, 600, 30)];
  const terminalForecast = { issuedAt: getRelativeTime(-200), periods };
  const inputs = buildInputs({
    flight: buildFlight({ estDep: getRelativeTime(60) }),
    destination: { ...UNKNOWN_AIRPORT_INPUTS, terminalForecast },
  });
  assert.equal(assembleFacts(inputs).destination.weather.windKt, 30);
});
