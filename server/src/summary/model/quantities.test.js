import assert from "node:assert/strict";
import { test } from "node:test";

import { extractQuantities } from "./quantities.js";

const MINUTES_BY_TEXT = {
  "a 40-minute delay": 40,
  "1 hour 30 minutes": 90,
  "2 hours and 5 minutes": 125,
  "1.5 hrs": 90,
  "Forty-five minutes": 45,
  "seventeen minutes": 17,
  "half an hour": 30,
  "an hour and a half": 90,
  "two and a half hours": 150,
  "about an hour": 60,
};

for (const [text, value] of Object.entries(MINUTES_BY_TEXT)) {
  test(`"${text}" is ${value} minutes`, () => {
    assert.deepEqual(extractQuantities(text), [{ unit: "minutes", value }]);
  });
}

test("a percentage is read in digits and in words", () => {
  assert.deepEqual(extractQuantities("18% or eighty percent"), [
    { unit: "percent", value: 18 },
    { unit: "percent", value: 80 },
  ]);
});
