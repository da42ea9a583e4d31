import assert from "node:assert/strict";
import { test } from "node:test";

import { STATUS_LABELS } from "@chocks/core/status";
import fc from "fast-check";

import { composeSummary } from "./composeSummary.js";
import { findLaterArrivalAdvice } from "./model/checkAdvice.js";
import { findTime } from "./model/checkGrounding.js";
import { joinFields } from "./model/promptFacts.js";
import { buildForecast, buildSample, SAMPLES } from "./testing/sampleReports.js";

function composeSample({ report, now }) {
  return composeSummary(report, now);
}

test("a delay caused by the inbound is told from cause to advice", () => {
  assert.deepEqual(composeSample(SAMPLES.delayed), {
    happening:
      "Your aircraft left Boston 55 minutes late, and departure has moved back 40 minutes.",
    expect:
      "You'll most likely reach Denver about 35 minutes late. The time may slip again: " +
      "one time in ten, a delay like this runs past 1 hour 30 minutes.",
    todo:
      "Be at gate B12 for the original time: a change of aircraft can undo a delay. " +
      "If you have a tight connection in Denver, ask the airline about a backup. " +
      "Meeting the flight? Be ready for a wait at Denver arrivals.",
  });
});

// Columns: sample, part, text that the part must contain.
const WORDING_CASES = [
  ["distant", "happening", "XY 123 from Chicago to Denver is still weeks away."],
  ["distant", "expect", "About 8 in 10 flights like this reach Denver on time."],
  ["tomorrow", "happening", "in the timetable, with no live updates yet."],
  ["onTime", "happening", "is on schedule. Your aircraft is on its way from Boston."],
  ["overnightStay", "happening", "is due to spend the night in Chicago."],
  ["absorbedInboundDelay", "happening", "30 minutes late, but has enough time on the ground"],
  ["lateInbound", "happening", "No delay has been posted for XY 123, but your aircraft left"],
  ["divertedInbound", "happening", "your aircraft was diverted on its way from Boston."],
  ["groundStop", "happening", "A ground stop is holding flights to Denver. The Denver forecast"],
  ["groundStop", "expect", "Your odds of reaching Denver on time are about even."],
  ["delayedWithoutTime", "happening", "the airline hasn't given a new time."],
  ["delayedPastPostedTime", "happening", "is at least 30 minutes late leaving Chicago"],
  ["longDelay", "expect", "The crew may be near their duty limit"],
  ["longDelay", "todo", "you may be entitled to a refund"],
  ["boardingLate", "happening", "is boarding at gate B12, 40 minutes behind schedule."],
  ["departureOverdue", "happening", "no departure has been reported."],
  ["taxiing", "happening", "left the gate in Chicago on time."],
  ["airborne", "expect", "You'll most likely reach Denver about 15 minutes early."],
  ["airborneLate", "happening", "left Chicago 52 minutes late and is in the air"],
  ["arrivalOverdue", "happening", "no landing has been reported."],
  ["landed", "todo", "Meeting the flight? Head for Terminal 2 arrivals."],
  ["arrivedEarly", "happening", "12 minutes early, despite leaving Chicago 18 minutes late."],
  ["arrivedLate", "happening", "reached New York 3 hours 12 minutes late"],
  ["finished", "todo", "There's nothing more to do."],
  ["cancelled", "happening", "has been cancelled. Chicago is reporting heavy snow."],
  ["diverted", "happening", "has been diverted to Omaha"],
  ["unknownInputs", "expect", "There isn't enough to go on yet to say when you'll reach DEN."],
];

for (const [sampleName, partName, expectedText] of WORDING_CASES) {
  test(`${sampleName}: ${partName} says "${expectedText}"`, () => {
    const part = composeSample(SAMPLES[sampleName])[partName];
    assert.ok(part.includes(expectedText), part);
  });
}

test("weather at the origin is not mentioned once the flight is airborne", () => {
  const { weather } = SAMPLES.cancelled.report;
  const sample = buildSample(60, { snapshot: { status: "airborne" }, weather });
  assert.doesNotMatch(composeSample(sample).happening, /snow/);
});

test("congestion is not mentioned while the odds are good", () => {
  const factor = { key: "congestion", effect: "hurts", weight: 0.1, note: "Denver is busy." };
  const sample = buildSample(-120, { prediction: buildForecast(90, -8, 14, [factor]) });
  assert.equal(composeSample(sample).happening, "XY 123 to Denver is on schedule.");
});

test("a flight with a posted arrival delay is not described as on schedule", () => {
  const sample = buildSample(-120, { snapshot: { arrDelayMin: 45 } });
  assert.match(composeSample(sample).happening, /expects it in Denver 45 minutes late/);
});

function assertForMixedSamples(assertSummary) {
  const samples = Object.values(SAMPLES);
  const pickRecord = (name) => fc.constantFrom(...samples.map(({ report }) => report[name]));
  const recordNames = ["leg", "snapshot", "prediction", "ops", "weather"];
  const property = fc.property(
    fc.record(Object.fromEntries(recordNames.map((name) => [name, pickRecord(name)]))),
    fc.constantFrom(...Object.keys(STATUS_LABELS)),
    fc.constantFrom(...samples.map(({ now }) => now)),
    (report, status, now) =>
      assertSummary(composeSummary({ ...report, snapshot: { ...report.snapshot, status } }, now)),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

test("any combination of records gives whole sentences with no raw value", () => {
  assertForMixedSamples((summary) => {
    for (const part of Object.values(summary)) {
      assert.match(part, /^[A-Z].*\.$/);
      assert.doesNotMatch(part, /null|undefined|NaN|-\d|\b0 minutes| {2}|\.\./);
    }
  });
});

test("no combination of records gives a clock time", () => {
  assertForMixedSamples((summary) => assert.equal(findTime(joinFields(summary)), null));
});

test("no combination of records advises reaching the airport later", () => {
  assertForMixedSamples((summary) =>
    assert.equal(findLaterArrivalAdvice(joinFields(summary), summary.todo), null),
  );
});

test("a departure delay under 15 minutes is stated once the flight has left", () => {
  const { report, now } = SAMPLES.taxiing;
  const snapshot = { ...report.snapshot, depDelayMin: 11 };
  assert.match(composeSummary({ ...report, snapshot }, now).happening, /Chicago 11 minutes late/);
});
