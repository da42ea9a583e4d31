import assert from "node:assert/strict";
import { test } from "node:test";

import { buildObservation } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, buildFlight } from "../testing/buildFacts.js";
import { assessWeather } from "./assessWeather.js";

function assessOrigin(conditions, { runwayHeadings = [90], aircraftModel } = {}) {
  const weather = buildObservation({ basis: "observation", ...conditions });
  const flight = buildFlight({ aircraftModel });
  return assessWeather(buildFacts({ flight, origin: { weather, runwayHeadings } })).origin;
}

test("fair weather has no impact", () => {
  assert.deepEqual(assessOrigin({}), {
    airportIata: "ORD",
    basis: "observation",
    windKt: 8,
    gustKt: null,
    crosswindKt: 0,
    visibilityM: 16_093,
    ceilingFt: null,
    precip: "none",
    hasThunderstorm: false,
    icingRisk: "none",
    impact: "none",
    note: "Dry weather and light wind.",
    observedAt: "2027-01-07T14:30:00-06:00",
  });
});

test("an airport without conditions has no record", () => {
  assert.deepEqual(assessWeather(buildFacts()), { origin: null, destination: null });
});

const NORTH_GUSTS = { windDirectionDeg: 360, windKt: 18, gustKt: 28 };

const IMPACT_CASES = [
  [{ weatherCodes: ["-RA"] }, "none", "Light rain."],
  [{ weatherCodes: ["+RA"] }, "moderate", "Heavy rain."],
  [{ weatherCodes: ["+TSRA"] }, "severe", "Thunderstorms and heavy rain."],
  [{ weatherCodes: ["VCTS"] }, "moderate", "Nearby thunderstorms."],
  [{ weatherCodes: ["TS"], isTemporary: true }, "severe", "Thunderstorms at times."],
  [{ weatherCodes: ["TS"], probabilityPercent: 30 }, "moderate", "A chance of thunderstorms."],
  [{ weatherCodes: ["-SN"], temperatureC: -3 }, "moderate", "Light snow."],
  [{ weatherCodes: ["-FZRA"], temperatureC: -1 }, "severe", "Light freezing rain."],
  [{ weatherCodes: ["-RA"], temperatureC: 2 }, "moderate", "Light rain and a risk of ice."],
  [{ temperatureC: 1, dewPointC: 0 }, "minor", "A risk of frost."],
  [{ weatherCodes: ["FG"], visibilityM: 101 }, "severe", "Dense fog."],
  [{ weatherCodes: ["HZ"], visibilityM: 3200 }, "minor", "Reduced visibility."],
  [{ ceilingFt: 400 }, "moderate", "Very low cloud."],
  [{ windKt: 25, gustKt: 38 }, "moderate", "Strong wind."],
  [NORTH_GUSTS, "moderate", "A strong crosswind."],
  [{ ...NORTH_GUSTS, weatherCodes: ["-RA"] }, "severe", "Light rain and a strong crosswind."],
];

for (const [conditions, impact, note] of IMPACT_CASES) {
  test(`"${note}" has the impact ${impact}`, () => {
    assertFields(assessOrigin(conditions), { impact, note });
  });
}

test("the crosswind is that of the gusts on the best runway", () => {
  assert.equal(assessOrigin(NORTH_GUSTS, { runwayHeadings: [90, 150] }).crosswindKt, 14);
});

test("a regional jet reaches its crosswind limit sooner", () => {
  assert.equal(assessOrigin(NORTH_GUSTS, { aircraftModel: "Embraer 175" }).impact, "severe");
});

test("the crosswind is unknown without runway headings", () => {
  assert.equal(assessOrigin(NORTH_GUSTS, { runwayHeadings: null }).crosswindKt, null);
});

test("the crosswind is unknown in a variable wind", () => {
  assert.equal(assessOrigin({ windDirectionDeg: null }).crosswindKt, null);
});

test("missing measures stay unknown and count as no hazard", () => {
  assertFields(assessOrigin({ windKt: null, visibilityM: null }), {
    windKt: null,
    visibilityM: null,
    impact: "none",
    note: "Dry weather.",
  });
});
