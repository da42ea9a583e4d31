import assert from "node:assert/strict";
import { test } from "node:test";

import { composeSummary } from "../composeSummary.js";
import { SAMPLES } from "../testing/sampleReports.js";
import { checkCompletion } from "./checkCompletion.js";
import { buildPromptFacts } from "./promptFacts.js";

/** Checks the sample's composed summary with `replacedParts` merged into it. */
function findRejection(sampleName, replacedParts) {
  const { report, now } = SAMPLES[sampleName];
  const composedText = composeSummary(report, now);
  const completion = JSON.stringify({ ...composedText, ...replacedParts });
  return checkCompletion(completion, buildPromptFacts(report, composedText), report).rejection;
}

for (const sampleName of Object.keys(SAMPLES)) {
  test(`${sampleName}: the composed summary passes the checks`, () => {
    assert.equal(findRejection(sampleName, {}), null);
  });
}

// Columns: sample, part, text.
const ACCEPTED_CASES = [
  ["onTime", "todo", "Good news so far. Ensure you are at the gate for boarding."],
  [
    "delayed",
    "happening",
    "Flight XY123 is delayed by forty minutes because the plane left Boston late.",
  ],
  ["delayed", "happening", "XY 123 is delayed. Your plane departed Boston 55 minutes late."],
  [
    "delayed",
    "expect",
    "There is an 18% chance of arriving on time. The delay could reach 90 minutes.",
  ],
  ["delayed", "expect", "Expect to land in Denver about 35 minutes later than planned."],
  [
    "delayed",
    "todo",
    "Please be at Gate B12 for the original time. Anyone meeting you should expect a wait.",
  ],
  ["onTime", "happening", "Your flight from Chicago (ORD) to Denver is currently on time."],
  [
    "onTime",
    "expect",
    "You should arrive on time, with a 1 in 10 chance of being over 30 minutes late.",
  ],
  ["airborneLate", "happening", "XY 123 departed 52 minutes late and is now en route to Denver."],
  ["delayed", "happening", "XY 123 is delayed. Your plane is on its way to Chicago."],
  ["onTime", "todo", "Get to ORD in time for boarding."],
  ["cancelled", "todo", "Ask the airline for a new one. You may be entitled to a refund."],
];

for (const [sampleName, partName, text] of ACCEPTED_CASES) {
  test(`${sampleName}: accepts "${text}"`, () => {
    assert.equal(findRejection(sampleName, { [partName]: text }), null);
  });
}

const REJECTED_CASES_BY_REASON = {
  malformed: [
    ["delayed", "todo", ""],
    ["delayed", "todo", null],
  ],
  not_prose: [
    ["delayed", "todo", "Be at <b>the gate</b> for the original time."],
    ["delayed", "todo", "Rebook at example.com now."],
    ["delayed", "todo", "Be at the gate for the"],
    ["delayed", "happening", "your flight to dallas is delayed."],
  ],
  time: [
    ["delayed", "expect", "You will reach Denver on Friday."],
    ["delayed", "expect", "You will reach Denver at 19:00."],
    ["delayed", "expect", "You will reach Denver around seven pm."],
    ["delayed", "expect", "You will reach Denver tonight."],
  ],
  unknown_number: [
    ["delayed", "happening", "XY 123 is delayed by 45 minutes."],
    ["delayed", "happening", "XY 123 is delayed by forty-five minutes."],
    ["delayed", "happening", "XY 123 is delayed by half an hour."],
    ["delayed", "happening", "XY 123 is delayed by 40 hours."],
    ["delayed", "happening", "XY 123 is delayed by 123 minutes."],
    ["delayed", "happening", "XY 123 is delayed by several hours."],
    ["delayed", "happening", "XY 124 is delayed."],
    ["delayed", "expect", "There is a 40% chance of arriving on time."],
    ["delayed", "expect", "About 3 in 10 flights like this arrive on time."],
    ["delayed", "todo", "Be at gate C12 for the original time."],
    ["delayed", "todo", "Be at gate A12 for the original time."],
    ["delayed", "todo", "Be at Terminal 1 for the original time."],
  ],
  unknown_name: [
    ["delayed", "happening", "Your aircraft left Dallas late."],
    ["delayed", "happening", "Dallas is holding up your late aircraft."],
    ["delayed", "happening", "Your aircraft left DFW late."],
    ["delayed", "happening", "DFW is holding up your late aircraft."],
  ],
  route_reversed: [
    ["onTime", "happening", "XY 123 from Denver to Chicago is on schedule."],
    ["onTime", "happening", "XY 123 to ORD is on schedule."],
    ["onTime", "expect", "You'll most likely reach Chicago on time."],
    ["airborneLate", "happening", "XY 123 left Denver 52 minutes late."],
  ],
  status_contradicted: [
    ["delayed", "happening", "XY 123 is currently on time."],
    ["delayed", "happening", "XY 123 is not delayed."],
    ["delayed", "happening", "XY 123 is delayed by 55 minutes."],
    ["delayed", "happening", "XY 123 has been canceled."],
    ["delayed", "happening", "XY 123 departed 40 minutes late."],
    ["delayed", "happening", "Your aircraft has landed late."],
    ["delayed", "expect", "You will arrive in Denver on time."],
    ["delayed", "expect", "Expect an on-time arrival."],
    ["delayed", "expect", "You'll reach Denver about 35 minutes early."],
    ["onTime", "happening", "XY 123 is delayed."],
    ["onTime", "happening", "XY 123 is now boarding."],
    ["onTime", "happening", "XY 123 has been diverted."],
    ["onTime", "expect", "You will reach Denver 30 minutes late."],
    ["airborne", "happening", "XY 123 has landed in Denver."],
    ["airborne", "happening", "XY 123 hasn’t left Chicago."],
    ["airborneLate", "happening", "XY 123 left Chicago on time."],
    ["arrivedLate", "happening", "BA 123 is in the air."],
    ["arrivedLate", "happening", "BA 123 reached New York on time."],
    ["cancelled", "happening", "XY 123 has not been cancelled."],
    ["cancelled", "expect", "The flight will depart soon."],
  ],
  status_omitted: [["cancelled", "happening", "Chicago is reporting heavy snow."]],
  later_arrival_advice: [
    ["delayed", "todo", "You can get to the airport 40 minutes later."],
    ["delayed", "todo", "Leave later than you planned."],
    ["delayed", "todo", "There is no need to rush."],
    ["delayed", "todo", "Stay at home for now."],
    ["delayed", "todo", "Wait a while before heading to the airport."],
    ["delayed", "todo", "Be at the gate for the new departure time."],
    ["delayed", "expect", "You have extra time to reach the airport."],
  ],
  rights_misstated: [
    ["delayed", "todo", "You may be entitled to a refund."],
    ["cancelled", "todo", "You are entitled to a refund."],
    ["cancelled", "todo", "You may be entitled to help. The airline owes you a refund."],
  ],
  rights_omitted: [["cancelled", "todo", "Rebook with the airline."]],
  unknown_topic: [
    ["delayed", "happening", "XY 123 is delayed by thunderstorms."],
    ["delayed", "happening", "XY 123 is delayed by a mechanical problem."],
    ["delayed", "happening", "XY 123 is delayed by bad weather."],
    ["cancelled", "todo", "You may be entitled to a refund and compensation."],
  ],
};

for (const [expectedReason, cases] of Object.entries(REJECTED_CASES_BY_REASON)) {
  for (const [sampleName, partName, text] of cases) {
    test(`${sampleName}: rejects "${text}" as ${expectedReason}`, () => {
      assert.equal(findRejection(sampleName, { [partName]: text })?.reason, expectedReason);
    });
  }
}
