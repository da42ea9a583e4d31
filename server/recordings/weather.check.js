import assert from "node:assert/strict";
import { test } from "node:test";

import { assertFields } from "../src/sources/testing/assertFields.js";
import { startStubSource } from "../src/sources/testing/stubFeed.js";
import { createWeatherSource } from "../src/sources/weather/weatherSource.js";
import { readJsonRecording } from "./readRecording.js";

async function startSource(context, fileName) {
  const body = await readJsonRecording("aviationweather", fileName);
  return (await startStubSource(context, createWeatherSource, { body })).source;
}

async function fetchPeriods(context, fileName, icao) {
  const source = await startSource(context, fileName);
  return (await source.fetchTerminalForecast({ airport: { icao } })).periods;
}

test("each station in a batch of METARs gets its own observation", async (context) => {
  const source = await startSource(context, "metar-us-fair.json");
  const [bakersfield, mesa, santaRosa] = await Promise.all(
    ["KBFL", "KFFZ", "KSTS"].map((icao) => source.fetchObservation({ airport: { icao } })),
  );
  assert.deepEqual(bakersfield, {
    windDirectionDeg: 350,
    windKt: 9,
    gustKt: null,
    visibilityM: 16093,
    ceilingFt: null,
    temperatureC: 37.8,
    dewPointC: 8.3,
    weatherCodes: [],
    observedAt: Date.parse("2026-07-21T01:54Z"),
  });
  assertFields(mesa, { windDirectionDeg: 270, ceilingFt: 10000 });
  assertFields(santaRosa, { windKt: 7, observedAt: Date.parse("2026-07-21T01:53Z") });
});

test("Santa Rosa's TAF has a low ceiling and a variable wind overnight only", async (context) => {
  const periods = await fetchPeriods(context, "taf-us.json", "KSTS");
  assert.deepEqual(
    periods.map(({ ceilingFt }) => ceilingFt),
    [18000, 700, null],
  );
  assertFields(periods[1], {
    startsAt: Date.parse("2026-07-21T06:00Z"),
    endsAt: Date.parse("2026-07-21T16:00Z"),
    windDirectionDeg: null,
    windKt: 3,
    visibilityM: 9656,
  });
});

test("Bakersfield's TAF has no ceiling", async (context) => {
  const periods = await fetchPeriods(context, "taf-us.json", "KBFL");
  assert.deepEqual(
    periods.map(({ ceilingFt }) => ceilingFt),
    [null, null],
  );
});

test("Singapore's PROB30 TEMPO storm keeps the prevailing wind", async (context) => {
  const [, overlay] = await fetchPeriods(context, "taf-international-prob-tempo.json", "WSSS");
  assertFields(overlay, {
    startsAt: Date.parse("2026-09-28T05:00Z"),
    endsAt: Date.parse("2026-09-28T08:00Z"),
    isTemporary: true,
    probabilityPercent: 30,
    weatherCodes: ["TSRA"],
    windKt: 7,
    visibilityM: 2993,
    ceilingFt: 1500,
  });
});

test("Sydney's showers end with NSW", async (context) => {
  const periods = await fetchPeriods(context, "taf-international-prob-tempo.json", "YSSY");
  assert.deepEqual(
    periods.map(({ weatherCodes }) => weatherCodes),
    [["-SHRA"], [], []],
  );
});
