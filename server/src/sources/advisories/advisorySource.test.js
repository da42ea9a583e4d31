import assert from "node:assert/strict";
import { test } from "node:test";

import { assertFields } from "../testing/assertFields.js";
import { startStubSource } from "../testing/stubFeed.js";
import { createAdvisorySource } from "./advisorySource.js";

const startTime = "2027-01-07T18:00:00Z";
const endTime = "2027-01-07T19:30:00Z";
const groundStop = { impactingCondition: "thunderstorms", startTime, endTime };

async function fetchAdvisories(context, body) {
  const { source } = await startStubSource(context, createAdvisorySource, { body, now: startTime });
  return source.fetchAdvisories();
}

async function fetchAdvisoryNames(context, rows) {
  const advisories = await fetchAdvisories(context, rows);
  return advisories.map(({ airportIata, type }) => `${airportIata} ${type}`);
}

test("a ground stop keeps its interval, reason and scope", async (context) => {
  const row = { airportId: "DEN", groundStop: { ...groundStop, includedFacilities: ["ZDV"] } };
  assert.deepEqual(await fetchAdvisories(context, [row]), [
    {
      type: "ground_stop",
      airportIata: "DEN",
      reason: "thunderstorms",
      startsAt: Date.parse(startTime),
      endsAt: Date.parse(endTime),
      averageDelayMin: null,
      maxDelayMin: null,
      scopeRadiusNm: null,
      scopeFacilities: ["ZDV"],
    },
  ]);
});

test("a ground stop without an end time ends when its programme expires", async (context) => {
  const row = { airportId: "DEN", groundStop: { startTime, programExpirationTime: endTime } };
  const [advisory] = await fetchAdvisories(context, [row]);
  assert.equal(advisory.endsAt, Date.parse(endTime));
});

test("one airport can have several events at once", async (context) => {
  const names = await fetchAdvisoryNames(context, [
    {
      airportId: "DEN",
      groundStop,
      groundDelay: { startTime, endTime, avgDelay: 52 },
      deicing: { eventTime: startTime, expTime: endTime },
      freeForm: { simpleText: "!DEN 01/001 DEN AD AP CLSD", startTime, endTime },
      airportConfig: { arrivalRate: 64 },
    },
  ]);
  assert.deepEqual(names, ["DEN ground_stop", "DEN ground_delay", "DEN deicing", "DEN closure"]);
});

test("a delay range in prose is read, and the average is never below its minimum", async (context) => {
  const arrivalDeparture = { min: "1 hour", max: "2 hours and 14 minutes" };
  const row = { airportId: "DEN", arrivalDelay: { averageDelay: "45", arrivalDeparture } };
  const [advisory] = await fetchAdvisories(context, [row]);
  assertFields(advisory, { type: "arrival_delay", averageDelayMin: 60, maxDelayMin: 134 });
});

const REASON_CASES = [
  ["WX:Low Ceilings", "low ceilings"],
  ["VOL:Compacted Demand", "traffic volume"],
  ["RWY:Maintenance", "runway maintenance"],
  ["TM Initiatives:MIT:WX", "traffic management"],
  ["other", null],
  ["<b>see advisory 42</b>", null],
];

for (const [reason, expected] of REASON_CASES) {
  test(`the reason "${reason}" reads as ${expected}`, async (context) => {
    const row = { airportId: "DEN", departureDelay: { reason, averageDelay: "20" } };
    const [advisory] = await fetchAdvisories(context, [row]);
    assert.equal(advisory.reason, expected);
  });
}

test("the FAA identifier SAW is Marquette, not Istanbul", async (context) => {
  const names = await fetchAdvisoryNames(context, [{ airportId: "SAW", groundStop }]);
  assert.deepEqual(names, ["MQT ground_stop"]);
});

test("one malformed airport row costs only that row", async (context) => {
  const names = await fetchAdvisoryNames(context, [
    { airportId: "ORD", groundStop: { ...groundStop, endTime: "soon" } },
    { airportId: "DEN", groundStop },
  ]);
  assert.deepEqual(names, ["DEN ground_stop"]);
});

test("an empty list means that no airport has an event", async (context) => {
  assert.deepEqual(await fetchAdvisories(context, []), []);
});
