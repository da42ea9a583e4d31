import assert from "node:assert/strict";
import { test } from "node:test";

import { addMinutesToIsoTime, formatDayMarker, getClockFields, getMinutesBetween } from "./time.js";

process.env.TZ = "Europe/Berlin";

const DAY_MARKER_CASES = [
  ["Tokyo 19:50 to Newark", "2027-01-07T19:50:00+09:00", "2027-01-07T18:55:00-05:00", ""],
  ["22:20 to 00:20", "2027-01-07T22:20:00-05:00", "2027-01-08T00:20:00-05:00", "+1"],
  ["Los Angeles 22:30 to Sydney", "2027-01-07T22:30:00-08:00", "2027-01-09T08:40:00+11:00", "+2"],
  ["Tokyo 00:30 to Los Angeles", "2027-01-07T00:30:00+09:00", "2027-01-06T17:25:00-08:00", "−1"],
];

for (const [name, departure, arrival, expectedMarker] of DAY_MARKER_CASES) {
  test(`${name} has the day marker "${expectedMarker}"`, () => {
    assert.equal(formatDayMarker(departure, arrival), expectedMarker);
  });
}

test("getClockFields keeps a Taipei date on a device in Berlin", () => {
  assert.deepEqual(getClockFields("2027-01-08T00:30:00+08:00"), {
    date: "2027-01-08",
    hour: 0,
    minute: 30,
  });
});

test("a duration across a daylight saving change is elapsed time", () => {
  assert.equal(getMinutesBetween("2027-03-14T01:00:00-05:00", "2027-03-14T04:00:00-04:00"), 120);
});

test("a duration with an unknown end is null", () => {
  assert.equal(getMinutesBetween("2027-03-14T01:00:00-05:00", null), null);
});

test("adding minutes preserves a negative half-hour offset", () => {
  assert.equal(addMinutesToIsoTime("2027-01-07T23:40:00-03:30", 35), "2027-01-08T00:15:00-03:30");
});
