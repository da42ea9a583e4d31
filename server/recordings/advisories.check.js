import assert from "node:assert/strict";
import { test } from "node:test";

import { createAdvisorySource } from "../src/sources/advisories/advisorySource.js";
import { assertFields } from "../src/sources/testing/assertFields.js";
import { formatInterval } from "../src/sources/testing/formatInterval.js";
import { startStubSource } from "../src/sources/testing/stubFeed.js";
import { convertStatusXml } from "./convertStatusXml.js";
import { readJsonRecording, readRecording } from "./readRecording.js";

// LAX, LAS and SAN are listed as closed too, but only to general aviation.
const NOVEMBER_ADVISORIES = [
  "ARA closure 11-16 17:12 to 11-16 19:00",
  "PHX departure_delay 16-30 min, traffic volume",
  "SAN ground_delay 36-72 min, airport volume",
  "SFO ground_delay 65-148 min, low ceilings",
  ...[17, 18, 19, 20, 21].map((day) => `SNA closure 11-${day} 07:30 to 11-${day} 14:15`),
];

async function fetchAdvisories(context, recording) {
  const { source } = await startStubSource(context, createAdvisorySource, recording);
  return source.fetchAdvisories();
}

async function fetchNovemberEvents(context) {
  const body = await readJsonRecording("faa-nas-status", "events-2026-11-16.json");
  return fetchAdvisories(context, { body, now: "2026-11-16T17:41Z" });
}

async function fetchXmlAdvisories(context, fileName) {
  return fetchAdvisories(
    context,
    convertStatusXml(await readRecording("faa-nas-status", fileName)),
  );
}

function describeAdvisory(advisory) {
  const { airportIata, type, averageDelayMin, maxDelayMin, reason } = advisory;
  if (averageDelayMin === null) return `${airportIata} ${type} ${formatInterval(advisory)}`;
  return `${airportIata} ${type} ${averageDelayMin}-${maxDelayMin} min, ${reason}`;
}

test("the JSON events of 16 November give the advisories that affect airlines", async (context) => {
  const advisories = await fetchNovemberEvents(context);
  const expected = [...NOVEMBER_ADVISORIES, "PIT deicing 11-16 11:43 to 11-17 07:59"];
  assert.deepEqual(advisories.map(describeAdvisory).sort(), expected.sort());
});

test("ground delays keep their interval and their scope", async (context) => {
  const advisories = await fetchNovemberEvents(context);
  const [sanDiego, sanFrancisco] = advisories.filter(({ type }) => type === "ground_delay");
  assertFields(sanDiego, { scopeRadiusNm: 1200, scopeFacilities: null });
  assert.equal(formatInterval(sanFrancisco), "11-16 16:00 to 11-17 03:59");
  assert.equal(sanFrancisco.scopeFacilities.length, 23);
});

test("the XML status of 16 November gives the same advisories, without de-icing", async (context) => {
  const advisories = await fetchXmlAdvisories(context, "status-2026-11-16.xml");
  assert.deepEqual(advisories.map(describeAdvisory).sort(), NOVEMBER_ADVISORIES);
});

test("on 15 August only two of eight closures affect airlines, both at night", async (context) => {
  const advisories = await fetchXmlAdvisories(context, "status-2026-08-15-many-closures.xml");
  const firstWeek = advisories.filter(({ startsAt }) => startsAt < Date.parse("2026-08-23"));
  assert.deepEqual(firstWeek.map(describeAdvisory).sort(), [
    // Aspen's notice lists every weekday but Saturday, the 22nd.
    ...[16, 17, 18, 19, 20, 21].map((day) => `ASE closure 08-${day} 05:00 to 08-${day} 13:00`),
    ...[16, 17, 18, 19, 20, 21, 22].map((day) => `PVD closure 08-${day} 04:30 to 08-${day} 09:45`),
    "SFO departure_delay 31-45 min, runway construction",
    "SFO ground_delay 36-95 min, low ceilings",
  ]);
});

test("on 14 September every duration in prose is read", async (context) => {
  const advisories = await fetchXmlAdvisories(context, "status-2026-09-14-ground-delays.xml");
  assert.deepEqual(advisories.map(describeAdvisory).sort(), [
    "ALO closure 09-08 09:00 to 09-23 03:00",
    ...[15, 16, 17, 18].map((day) => `BGR closure 09-${day} 04:45 to 09-${day} 08:45`),
    "BOS ground_delay 37-106 min, runway construction",
    "MIA ground_delay 102-187 min, disabled aircraft on the runway",
    "SAN ground_delay 25-54 min, airport volume",
    "SEA departure_delay 16-30 min, traffic volume",
    "SFO departure_delay 31-45 min, runway construction",
    "TEB departure_delay 46-60 min, traffic volume",
  ]);
});

test("the two hand-made ground stops keep their reason and end", async (context) => {
  const [laGuardia, austin] = await fetchXmlAdvisories(context, "handmade-ground-stop.xml");
  assertFields(laGuardia, { type: "ground_stop", airportIata: "LGA", reason: "airspace volume" });
  assertFields(austin, { airportIata: "AUS", endsAt: Date.parse("2026-11-16T20:15Z") });
});
