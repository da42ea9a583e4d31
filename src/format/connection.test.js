import { buildReport } from "@chocks/core/testing/buildReport";

import { describeConnection } from "./connection";

const ARRIVING_LEG = buildReport().leg;
const DEPARTING_LEG = buildReport({ leg: { flightNumber: "456" } }).leg;

function describeWithOverrides(overrides) {
  const connection = {
    state: "forecast",
    layoverMin: 55,
    expectedLayoverMin: 55,
    transferMin: 30,
    probability: 73,
    ...overrides,
  };
  return describeConnection(connection, ARRIVING_LEG, DEPARTING_LEG);
}

test.each([
  [90, "Safe"],
  [89, "Risky"],
  [39, "Unlikely"],
  [null, "Unknown"],
])("a probability of %s is rated %s", (probability, expected) => {
  expect(describeWithOverrides({ probability }).rating.label).toBe(expected);
});

test("a negative expected layover is put in words", () => {
  expect(describeWithOverrides({ expectedLayoverMin: -10 }).detail).toBe(
    "55 min layover, likely used up by the delay. Allows 30 min to change planes.",
  );
});

test.each([
  ["cancelled", DEPARTING_LEG, "XY 456 is cancelled."],
  ["diverted", ARRIVING_LEG, "XY 123 was diverted."],
])("a %s flight is named", (state, { legId }, expected) => {
  expect(describeWithOverrides({ state, disruptedLegId: legId }).detail).toContain(expected);
});
