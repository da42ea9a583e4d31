import assert from "node:assert/strict";
import { test } from "node:test";

import { MS_PER_MINUTE } from "@chocks/core/time";

import { assertFields } from "../testing/assertFields.js";
import { startStubSource } from "../testing/stubFeed.js";
import { createPositionSource } from "./positionSource.js";

const NOW = "2027-01-07T18:00:00Z";
const NOW_MS = Date.parse(NOW);
const AIRBORNE_ROW = {
  hex: "4074b1",
  type: "adsb_icao",
  r: "G-TTNA",
  alt_baro: 24000,
  gs: 410.5,
  track: 200,
  lat: 41.2,
  lon: -8.6,
  seen_pos: 2.5,
};

async function fetchPosition(context, body) {
  const { source } = await startStubSource(context, createPositionSource, { body, now: NOW });
  return source.fetchPosition({ registration: "G-TTNA" });
}

function buildResponse(rowOverrides) {
  return { ac: [{ ...AIRBORNE_ROW, ...rowOverrides }], now: NOW_MS };
}

test("an airborne aircraft has its position and the time of the fix", async (context) => {
  assert.deepEqual(await fetchPosition(context, buildResponse()), {
    isOnGround: false,
    latitude: 41.2,
    longitude: -8.6,
    altitudeFt: 24000,
    groundSpeedKt: 410.5,
    trackDeg: 200,
    seenAt: NOW_MS - 2500,
  });
});

test('the altitude "ground" means on the ground', async (context) => {
  const position = await fetchPosition(context, buildResponse({ alt_baro: "ground" }));
  assertFields(position, { isOnGround: true, altitudeFt: null });
});

test("plain readsb, with `aircraft` and seconds, gives the same time", async (context) => {
  const position = await fetchPosition(context, { aircraft: [AIRBORNE_ROW], now: NOW_MS / 1000 });
  assert.equal(position.seenAt, NOW_MS - 2500);
});

const RESPONSES_WITHOUT_POSITION = {
  "an aircraft that no receiver hears": { ac: [], now: NOW_MS },
  "a ground transmitter": buildResponse({ type: "adsb_icao_nt", alt_baro: "ground" }),
  "a service vehicle": buildResponse({ category: "C2", alt_baro: "ground" }),
  "another aircraft": buildResponse({ r: "G-TTNB" }),
  "a fix older than 60 seconds": buildResponse({ seen_pos: 61 }),
  "a row without coordinates": buildResponse({ lat: undefined, lon: undefined }),
  "a row without an altitude": buildResponse({ alt_baro: undefined }),
  "a response generated 10 minutes ago": { ...buildResponse(), now: NOW_MS - 10 * MS_PER_MINUTE },
};

for (const [name, body] of Object.entries(RESPONSES_WITHOUT_POSITION)) {
  test(`${name} gives no position`, async (context) => {
    assert.equal(await fetchPosition(context, body), null);
  });
}
