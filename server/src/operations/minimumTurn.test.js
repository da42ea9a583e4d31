import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { getMinTurnMin } from "./minimumTurn.js";

const CASES = [
  ["a turboprop", { aircraftModel: "ATR 72" }, 25],
  ["a regional jet", { aircraftModel: "Embraer 175" }, 30],
  ["a narrow-body", { aircraftModel: "Boeing 737-800" }, 40],
  ["a low-cost narrow-body", { aircraftModel: "Boeing 737-800", carrierCode: "FR" }, 25],
  ["a large narrow-body", { aircraftModel: "Airbus A321" }, 50],
  ["a wide-body", { aircraftModel: "Boeing 787-9" }, 90],
  ["an A380", { aircraftModel: "Airbus A380-800" }, 120],
  ["an unknown type at a regional operator", { operatorCode: "OO" }, 30],
  ["an unknown type on a ten-hour flight", { schedArr: getRelativeTime(600) }, 90],
];

for (const [name, overrides, expectedMin] of CASES) {
  test(`${name} needs ${expectedMin} minutes to turn`, () => {
    assert.equal(getMinTurnMin(buildFacts({ flight: buildFlight(overrides) })), expectedMin);
  });
}
