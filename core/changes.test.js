import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { createBaseline, detectChanges } from "./changes.js";
import { buildReport } from "./testing/buildReport.js";

/** Starts at the first overrides and returns the bodies of the `type` changes that follow. */
function collectBodies(type, [firstOverrides, ...laterOverrides]) {
  let baseline = createBaseline(buildReport(firstOverrides));
  return laterOverrides.flatMap((overrides) => {
    const result = detectChanges({ baseline, report: buildReport(overrides) });
    baseline = result.baseline;
    return result.changes.filter((change) => change.type === type).map(({ body }) => body);
  });
}

/** Defines one test for each `[name, steps, expectedBodies]`. `buildOverrides` maps a step. */
function testCases(type, buildOverrides, cases) {
  describe(type, () => {
    for (const [name, steps, expectedBodies] of cases) {
      it(name, () => {
        assert.deepEqual(collectBodies(type, steps.map(buildOverrides)), expectedBodies);
      });
    }
  });
}

const overrideSnapshot = (snapshot) => ({ snapshot });
const overrideOps = (ops) => ({ ops });
const overrideProbability = (onTimeProb) => ({
  prediction: onTimeProb === null ? null : { onTimeProb },
});

const TIMETABLE_ONLY = { status: "scheduled", isLive: false, depDelayMin: null, arrDelayMin: null };
const CREW_AT_RISK = { crewReplacementRisk: true };
const CREW_BODY = "XY 123 may now need a fresh crew: we estimate this one is near its duty limit.";

// prettier-ignore
testCases("statusChange", overrideSnapshot, [
  ["names the new and the previous status", [{}, { status: "cancelled" }],
    ["XY 123 to Denver is cancelled (was on schedule)."]],
  ["names the diversion airport", [{ status: "airborne" }, { status: "diverted", diversionCity: "Omaha" }],
    ["XY 123 is diverting from Denver to Omaha."]],
  ["reports a withdrawn delay", [{ status: "delayed" }, {}],
    ["XY 123 to Denver is back on schedule (was delayed)."]],
  ["reports a reinstated flight", [{ status: "cancelled" }, {}],
    ["XY 123 to Denver is back on schedule (was cancelled)."]],
  ["reports a return to the gate", [{ status: "departed" }, { status: "delayed" }],
    ["XY 123 to Denver is delayed (was taxiing)."]],
  ["ignores the start of live data", [TIMETABLE_ONLY, {}], []],
  ["ignores a step back after takeoff", [{ status: "airborne" }, { status: "departed" }, { status: "airborne" }], []],
  ...["delayed", "boarding", "airborne", "cancelled"].map((status) => [
    `ignores a feed that drops "${status}" and restores it`, [{ status }, TIMETABLE_ONLY, { status }], [],
  ]),
]);

// prettier-ignore
testCases("delayChange", overrideSnapshot, [
  ["gives the new departure in the origin's time", [{}, { depDelayMin: 40 }],
    ["XY 123 now leaves 40 min late, at 5:20 PM Chicago time (was on schedule)."]],
  ["starts at 15 minutes", [{}, { depDelayMin: 14 }, { depDelayMin: 15 }],
    ["XY 123 now leaves 15 min late, at 4:55 PM Chicago time (was on schedule)."]],
  ["reports a withdrawn delay", [{ depDelayMin: 65 }, { depDelayMin: 0 }],
    ["XY 123 now leaves on schedule, at 4:40 PM Chicago time (was 1 h 5 min late)."]],
  ["sums 10-minute increments from the last value told", [0, 10, 20, 30, 40].map((depDelayMin) => ({ depDelayMin })),
    ["XY 123 now leaves 20 min late, at 5:00 PM Chicago time (was on schedule).",
      "XY 123 now leaves 40 min late, at 5:20 PM Chicago time (was 20 min late)."]],
  ["compares the first live delay with the timetable", [TIMETABLE_ONLY, { depDelayMin: 445 }],
    ["XY 123 now leaves 7 h 25 min late, at 12:05 AM Chicago time (was on schedule)."]],
  ["follows the arrival once under way", [{ depDelayMin: 40 }, { status: "airborne", depDelayMin: 40, arrDelayMin: 20 }],
    ["XY 123 now arrives 20 min late, at 6:45 PM Denver time (was 40 min late)."]],
  ["reports a new scheduled time", [{}, { schedDep: "2027-01-07T18:10:00-06:00" }],
    ["XY 123 is rescheduled to leave at 6:10 PM Chicago time (was 4:40 PM)."]],
  ["ignores a new schedule that equals the delayed time", [{ depDelayMin: 90 }, { schedDep: "2027-01-07T18:10:00-06:00" }], []],
  ["ignores a feed that drops the delay and restores it", [{ depDelayMin: 40 }, TIMETABLE_ONLY, { depDelayMin: 40 }], []],
  ["ignores a dropped arrival estimate", [10, null].map((arrDelayMin) => ({ status: "airborne", depDelayMin: 40, arrDelayMin })), []],
  ["ignores the delay of a cancelled flight", [{ depDelayMin: 90 }, { status: "cancelled", depDelayMin: 0 }], []],
]);

// prettier-ignore
testCases("gateChange", overrideSnapshot, [
  ["names both gates", [{}, { depGate: "C4" }], ["XY 123 now leaves from gate C4 (was B12)."]],
  ["reports the first departure gate", [{ depGate: null }, {}], ["XY 123 now leaves from gate B12 (was not set)."]],
  ["reports both airports in one line", [{ arrGate: "A1" }, { depGate: "C4", arrGate: "A3" }],
    ["XY 123 now leaves from gate C4 (was B12) and arrives at gate A3 (was A1)."]],
  ["compares across a gap in the feed", [{}, { depGate: null }, { depGate: "C4" }], ["XY 123 now leaves from gate C4 (was B12)."]],
  ["ignores a feed that drops the gate and restores it", [{}, { depGate: null }, {}], []],
  ["ignores the first arrival gate", [{}, { arrGate: "A1" }], []],
  ["ignores the departure gate after departure", [{}, { status: "airborne", depGate: "C4" }], []],
]);

// prettier-ignore
testCases("probDrop", overrideProbability, [
  ["starts at 15 points", [84, 70, 69], ["XY 123's on-time odds fell from 84% to 69%."]],
  ["measures from the highest value", [60, 80, 65], ["XY 123's on-time odds fell from 80% to 65%."]],
  ["resets the highest value after a change", [90, 70, 60], ["XY 123's on-time odds fell from 90% to 70%."]],
  ["ignores a missing prediction", [84, null, 84], []],
]);

// prettier-ignore
testCases("probRise", overrideProbability, [
  ["measures from the lowest value", [60, 50, 65], ["XY 123's on-time odds rose from 50% to 65%."]],
  ["ignores the first prediction", [null, 84], []],
]);

// prettier-ignore
testCases("crewRisk", overrideOps, [
  ["reports the flag once", [{}, CREW_AT_RISK, CREW_AT_RISK], [CREW_BODY]],
  ["reports duty above 90% of the limit", [{}, { crewDutyUsedMin: 600, remainingBlockMin: 165, crewDutyLimitMin: 780 }], [CREW_BODY]],
  ["reports a risk that cleared and returned", [CREW_AT_RISK, {}, CREW_AT_RISK], [CREW_BODY]],
  ["ignores a risk that was briefly unknown", [CREW_AT_RISK, { crewReplacementRisk: null }, CREW_AT_RISK], []],
]);

// prettier-ignore
testCases("aircraftChange", (registration) => ({ snapshot: { registration } }), [
  ["names both registrations", ["N101XY", "N202XY"], ["XY 123 has a different aircraft, N202XY (was N101XY)."]],
  ["ignores the first assignment", [null, "N101XY"], []],
  ["ignores a feed that drops the registration", ["N101XY", null, "N101XY"], []],
]);

describe("detectChanges", () => {
  it("ignores crew risk after departure", () => {
    const steps = [{}, { snapshot: { status: "airborne" }, ops: CREW_AT_RISK }];
    assert.deepEqual(collectBodies("crewRisk", steps), []);
  });

  it("ignores a report from before the last change", () => {
    const steps = [
      { depGate: "B12", fetchedAt: "2027-01-07T20:00:00Z" },
      { depGate: "C4", fetchedAt: "2027-01-07T20:06:00Z" },
      { depGate: "B12", fetchedAt: "2027-01-07T20:03:00Z" },
    ];
    assert.equal(collectBodies("gateChange", steps.map(overrideSnapshot)).length, 1);
  });

  it("uses the airport code when the city is unknown", () => {
    const steps = [{}, { leg: { destCity: null }, snapshot: { status: "boarding" } }];
    assert.deepEqual(collectBodies("statusChange", steps), [
      "XY 123 to DEN is boarding (was on schedule).",
    ]);
  });
});
