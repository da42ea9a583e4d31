import { buildReport } from "@chocks/core/testing/buildReport";

import { describeCrewDuty, describeInbound, describeRotation, describeTurn } from "./operations";

const CLOCK_OPTIONS = { serviceDate: "2027-01-07", timeMode: "local", is24Hour: true };
const INBOUND_LEG = {
  code: "XY 761",
  from: "BOS",
  fromCity: "Boston",
  to: "ORD",
  toCity: "Chicago",
  dep: "2027-01-07T14:45:00-05:00",
  arr: "2027-01-07T16:20:00-06:00",
  status: "airborne",
  depDelayMin: 55,
  arrDelayMin: null,
};

function buildOps(ops) {
  return buildReport({ ops }).ops;
}

test("an inbound flight under way is due at its predicted arrival", () => {
  const report = buildReport({
    ops: { inbound: INBOUND_LEG, inboundPredictedArr: "2027-01-07T16:35:00-06:00" },
  });

  expect(describeInbound(report, CLOCK_OPTIONS)).toEqual({
    title: "Inbound XY 761",
    detail: "From Boston · due 16:35 · 55 min late",
    rating: { label: "Airborne", tone: "watch" },
  });
});

test.each([
  [35, { label: "Tight", tone: "bad" }],
  [55, { label: "Watch", tone: "watch" }],
  [56, { label: "OK", tone: "good" }],
  [null, { label: "Unknown", tone: "muted" }],
])("a predicted turn of %s minutes against a minimum of 40 is %j", (predictedTurnMin, expected) => {
  expect(describeTurn(buildOps({ predictedTurnMin, minTurnMin: 40 })).rating).toEqual(expected);
});

test("an overnight stay has no turn rating", () => {
  expect(describeTurn(buildOps({ isOvernightStay: true })).rating).toBeNull();
});

test("crew duty is stated at arrival, as an estimate", () => {
  const ops = buildOps({ crewDutyUsedMin: 255, remainingBlockMin: 165, crewDutyLimitMin: 780 });

  expect(describeCrewDuty(ops).detail).toBe("About 7 h of 13 h on arrival. An estimate.");
});

test("the server's crew flag is shown without duty figures", () => {
  expect(describeCrewDuty(buildOps({ crewReplacementRisk: true }))).toEqual({
    rating: { label: "At risk", tone: "bad" },
    detail: "A crew replacement may be needed. An estimate.",
  });
});

test.each([
  [{}, "It is on its way to Chicago, running 55 minutes late."],
  [{ depDelayMin: null }, "It is on its way to Chicago."],
  [{ status: "arrived", arrDelayMin: 3 }, "It reached Chicago on time."],
  [{ status: "diverted" }, "It was diverted on its way to Chicago."],
  [{ status: "scheduled" }, "None of its flights is known to have left yet."],
])("describeRotation with a latest leg of %j says: %s", (overrides, expected) => {
  expect(describeRotation([{ ...INBOUND_LEG, ...overrides }])).toBe(expected);
});
