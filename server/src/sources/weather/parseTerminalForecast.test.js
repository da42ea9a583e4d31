import assert from "node:assert/strict";
import { test } from "node:test";

import { MS_PER_HOUR } from "@chocks/core/time";

import { findAirport } from "../../reference/airports.js";
import { assertFields } from "../testing/assertFields.js";
import { startStubSource } from "../testing/stubFeed.js";
import { createWeatherSource } from "./weatherSource.js";

const ISSUE_TIME = "2027-01-07T00:00:00.000Z";
const SNOW_FIELDS = {
  wdir: 270,
  wspd: 15,
  wgst: 28,
  visib: 2,
  wxString: "-SN",
  clouds: [{ cover: "OVC", base: 900 }],
};

function buildGroup(fcstChange, [fromHour, toHour, transitionEndHour], fields) {
  const getUnixTime = (hour) => Date.parse(ISSUE_TIME) / 1000 + hour * 3600;
  const timeBec = transitionEndHour ? getUnixTime(transitionEndHour) : null;
  const times = { timeFrom: getUnixTime(fromHour), timeTo: getUnixTime(toHour), timeBec };
  return { fcstChange, ...times, wspd: null, visib: null, wxString: null, clouds: [], ...fields };
}

async function fetchPeriods(context, fcsts) {
  const body = [{ icaoId: "KORD", issueTime: ISSUE_TIME, fcsts }];
  const { source } = await startStubSource(context, createWeatherSource, { body });
  return (await source.fetchTerminalForecast({ airport: findAirport("ORD") })).periods;
}

function describeWind({ startsAt, endsAt, isTemporary, windKt }) {
  const hours = [startsAt, endsAt].map((time) => (time - Date.parse(ISSUE_TIME)) / MS_PER_HOUR);
  return `${isTemporary ? "temporary" : "prevailing"} ${hours.join("-")} ${windKt} kt`;
}

test("a TEMPO group keeps the prevailing values that it does not change", async (context) => {
  const [, overlay] = await fetchPeriods(context, [
    buildGroup(null, [0, 24], SNOW_FIELDS),
    buildGroup("TEMPO", [2, 6], { visib: 0.5, probability: 30 }),
  ]);
  assertFields(overlay, {
    isTemporary: true,
    probabilityPercent: 30,
    visibilityM: 805,
    gustKt: 28,
    ceilingFt: 900,
    weatherCodes: ["-SN"],
  });
});

test("an overlay across two prevailing periods is completed from each", async (context) => {
  const periods = await fetchPeriods(context, [
    buildGroup(null, [0, 6], { wspd: 5 }),
    buildGroup("PROB", [4, 8], { wxString: "TSRA", probability: 40 }),
    buildGroup("FM", [6, 24], { wspd: 20 }),
  ]);
  assert.deepEqual(periods.slice(2).map(describeWind), [
    "temporary 4-6 5 kt",
    "temporary 6-8 20 kt",
  ]);
});

test("an FM group replaces all earlier conditions", async (context) => {
  const [, period] = await fetchPeriods(context, [
    buildGroup(null, [0, 6], SNOW_FIELDS),
    buildGroup("FM", [6, 24], { wdir: 300, wspd: 8, visib: "6+" }),
  ]);
  assertFields(period, { gustKt: null, ceilingFt: null, weatherCodes: [] });
});

test("a BECMG wind ends the gust and keeps the other conditions", async (context) => {
  const [, period] = await fetchPeriods(context, [
    buildGroup(null, [0, 6], SNOW_FIELDS),
    buildGroup("BECMG", [6, 24, 8], { wdir: "VRB", wspd: 3 }),
  ]);
  assertFields(period, { windKt: 3, gustKt: null, ceilingFt: 900, weatherCodes: ["-SN"] });
});

test("during a BECMG transition both the old and the new conditions apply", async (context) => {
  const periods = await fetchPeriods(context, [
    buildGroup(null, [0, 6], { wspd: 5 }),
    buildGroup("BECMG", [6, 24, 8], { wspd: 25 }),
  ]);
  assert.deepEqual(periods.map(describeWind), [
    "prevailing 0-8 5 kt",
    "prevailing 8-24 25 kt",
    "temporary 6-8 25 kt",
  ]);
});

test("NSW ends the weather", async (context) => {
  const [, period] = await fetchPeriods(context, [
    buildGroup(null, [0, 6], SNOW_FIELDS),
    buildGroup("BECMG", [6, 24, 8], { wxString: "NSW" }),
  ]);
  assert.deepEqual(period.weatherCodes, []);
});

test("a TAF's vertical visibility is in feet, and counts only beside OVX", async (context) => {
  const [obscured, clear] = await fetchPeriods(context, [
    buildGroup(null, [0, 6], { vertVis: 200, clouds: [{ cover: "OVX", base: null }] }),
    buildGroup("BECMG", [6, 24, 8], { vertVis: 200, clouds: [{ cover: "NSC", base: null }] }),
  ]);
  assert.deepEqual([obscured.ceilingFt, clear.ceilingFt], [200, null]);
});

test("a malformed group leaves only its own hours without a forecast", async (context) => {
  const periods = await fetchPeriods(context, [
    buildGroup(null, [0, 6], { wspd: 5 }),
    buildGroup("FM", [6, 12], { wspd: "strong" }),
    buildGroup("FM", [12, 24], { wspd: 7 }),
  ]);
  assert.deepEqual(periods.map(describeWind), ["prevailing 0-6 5 kt", "prevailing 12-24 7 kt"]);
});
