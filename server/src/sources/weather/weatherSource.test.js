import assert from "node:assert/strict";
import { test } from "node:test";

import { findAirport } from "../../reference/airports.js";
import { assertFields } from "../testing/assertFields.js";
import { startStubSource } from "../testing/stubFeed.js";
import { createWeatherSource } from "./weatherSource.js";

const airport = findAirport("ORD");
const OBSERVED_AT = Date.parse("2027-01-07T15:51Z");

function buildMetarRow(overrides) {
  return { icaoId: "KORD", obsTime: OBSERVED_AT / 1000, ...overrides };
}

async function fetchObservation(context, body) {
  const { source } = await startStubSource(context, createWeatherSource, { body });
  return source.fetchObservation({ airport });
}

async function fetchRunwayHeadings(context, runways) {
  const body = [{ icaoId: "KORD", runways }];
  const { source } = await startStubSource(context, createWeatherSource, { body });
  return source.fetchRunwayHeadings({ airport });
}

const METAR_CASES = {
  "the observation time is obsTime, not the nominal report hour": {
    row: { reportTime: "2027-01-07T16:00:00.000Z" },
    expected: { observedAt: OBSERVED_AT },
  },
  "omitted fields are unknown, not zero": {
    row: {},
    expected: { windKt: null, visibilityM: null, ceilingFt: null, temperatureC: null },
  },
  "a variable wind has a speed and no direction": {
    row: { wdir: "VRB", wspd: 4, wgst: 18 },
    expected: { windDirectionDeg: null, windKt: 4, gustKt: 18 },
  },
  "the ceiling is the lowest broken or overcast layer": {
    row: {
      clouds: [
        { cover: "SCT", base: 400 },
        { cover: "BKN", base: 1200 },
        { cover: "OVC", base: 3000 },
      ],
    },
    expected: { ceilingFt: 1200 },
  },
  "a METAR's vertical visibility is in hundreds of feet": {
    row: { clouds: [{ cover: "OVX", base: 0 }], vertVis: 2 },
    expected: { ceilingFt: 200 },
  },
  "a vertical visibility of zero is a ceiling of zero": {
    row: { clouds: [{ cover: "OVX" }], vertVis: 0 },
    expected: { ceilingFt: 0 },
  },
  "several weather groups are kept and garbled ones dropped": {
    row: { wxString: "VCTS -FZRA TSNO BR" },
    expected: { weatherCodes: ["VCTS", "-FZRA", "BR"] },
  },
  "a storm named only in the remarks is no storm": {
    row: { rawOb: "METAR KORD 071551Z 27010KT 10SM FEW050 20/10 A2992 RMK TSE20 TS DSNT W" },
    expected: { weatherCodes: [] },
  },
};

for (const [name, { row, expected }] of Object.entries(METAR_CASES)) {
  test(name, async (context) => {
    assertFields(await fetchObservation(context, [buildMetarRow(row)]), expected);
  });
}

const VISIBILITY_CASES = [
  ["P6SM", 9656],
  ["10+", 16093],
  ["1/16SM", 101],
  ["M1/4SM", 402],
  ["1 1/2SM", 2414],
  ["15/16", 1509],
  [1.86, 2993],
  [0, 0],
  ["", null],
  ["1/0", null],
  [-1, null],
];

for (const [visib, visibilityM] of VISIBILITY_CASES) {
  test(`visibility ${JSON.stringify(visib)} gives visibilityM ${visibilityM}`, async (context) => {
    assertFields(await fetchObservation(context, [buildMetarRow({ visib })]), { visibilityM });
  });
}

test("the latest row of the requested station is used", async (context) => {
  const observation = await fetchObservation(context, [
    buildMetarRow({ obsTime: OBSERVED_AT / 1000 - 3600, wspd: 1 }),
    buildMetarRow({ obsTime: OBSERVED_AT / 1000 + 60, wspd: 2, icaoId: "KMDW" }),
    buildMetarRow({ wspd: 3 }),
  ]);
  assert.equal(observation.windKt, 3);
});

test("a station with no report (204) has no observation", async (context) => {
  assert.equal(await fetchObservation(context, undefined), null);
});

test("a station is requested by ICAO code, as JSON", async (context) => {
  const { source, requests } = await startStubSource(context, createWeatherSource, {});
  await source.fetchTerminalForecast({ airport });
  assert.equal(requests[0].url, "/api/data/taf?ids=KORD&format=json");
});

test("an airport without an ICAO code causes no request", async (context) => {
  const { source, requests } = await startStubSource(context, createWeatherSource, {});
  assert.equal(await source.fetchObservation({ airport: { ...airport, icao: null } }), null);
  assert.equal(requests.length, 0);
});

test("runway headings leave out helipads and unknown alignments", async (context) => {
  const headings = await fetchRunwayHeadings(context, [
    { id: "04L/22R", alignment: 39 },
    { id: "09L/27R", alignment: "090" },
    { id: "15/33", alignment: "-" },
    { id: "H1", alignment: 0 },
  ]);
  assert.deepEqual(headings, [39, 90]);
});

test("an airport that lists no runway has unknown headings", async (context) => {
  assert.equal(await fetchRunwayHeadings(context, []), null);
});
