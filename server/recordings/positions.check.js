import assert from "node:assert/strict";
import { test } from "node:test";

import { createPositionSource } from "../src/sources/positions/positionSource.js";
import { startStubSource } from "../src/sources/testing/stubFeed.js";
import { readJsonRecording } from "./readRecording.js";

async function fetchRecordedPosition(context, fileName, registration) {
  const body = await readJsonRecording("adsb", fileName);
  const now = new Date(body.now).toISOString();
  const { source } = await startStubSource(context, createPositionSource, { body, now });
  return source.fetchPosition({ registration });
}

test("an airliner in cruise has its position and the time of the fix", async (context) => {
  assert.deepEqual(await fetchRecordedPosition(context, "v2-airborne-assembled.json", "N768AA"), {
    isOnGround: false,
    latitude: 60.426946,
    longitude: -172.829165,
    altitudeFt: 35000,
    groundSpeedKt: 474.8,
    trackDeg: 246.67,
    seenAt: Date.parse("2025-06-01T00:00:50.628Z"),
  });
});

test("an empty response gives no position", async (context) => {
  assert.equal(await fetchRecordedPosition(context, "v2-empty.json", "N768AA"), null);
});

test("a tower's transmitter gives no position, even under its own name", async (context) => {
  assert.equal(await fetchRecordedPosition(context, "v2-ground-transmitter.json", "TWR"), null);
});
