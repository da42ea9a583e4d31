import assert from "node:assert/strict";
import { test } from "node:test";

import { addDaysToDate, isDateInRange, isDateInRangeInAnyZone } from "./serviceDate.js";

const TODAY = "2027-01-07";

for (const [dayCount, expected] of [
  [-2, false],
  [-1, true],
  [330, true],
  [331, false],
]) {
  test(`isDateInRange is ${expected} at ${dayCount} days from today`, () => {
    assert.equal(isDateInRange(addDaysToDate(TODAY, dayCount), TODAY), expected);
  });
}

// At 11:00 UTC the local date is yesterday at UTC−12 and tomorrow at UTC+14.
for (const [dayCount, expected] of [
  [-3, false],
  [-2, true],
  [331, true],
  [332, false],
]) {
  test(`isDateInRangeInAnyZone is ${expected} at ${dayCount} days from the UTC date`, () => {
    const now = Date.parse(`${TODAY}T11:00:00Z`);
    assert.equal(isDateInRangeInAnyZone(addDaysToDate(TODAY, dayCount), now), expected);
  });
}
