import assert from "node:assert/strict";
import { test } from "node:test";

import { buildFlight } from "../../testing/buildFacts.js";
import { getSeasonLogit } from "./season.js";

const MONTHLY_VALUES = { nationalLateShare: 0.25 };

function getEveningExcessLogit(serviceDate) {
  const flight = buildFlight({ serviceDate });
  return getSeasonLogit(flight, 19, MONTHLY_VALUES) - getSeasonLogit(flight, 7, MONTHLY_VALUES);
}

test("July adds more risk in the evening than in the morning", () => {
  assert.ok(getEveningExcessLogit("2027-07-15") > 0);
});

test("January adds more risk in the morning than in the evening", () => {
  assert.ok(getEveningExcessLogit("2027-01-15") < 0);
});

test("a flight outside the US has no season", () => {
  const flight = buildFlight({ originIata: "SYD", destIata: "MEL" });
  assert.equal(getSeasonLogit(flight, 19, MONTHLY_VALUES), 0);
});
