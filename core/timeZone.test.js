import assert from "node:assert/strict";
import { test } from "node:test";

import { convertToTimeZone } from "./timeZone.js";

test("a time after clocks go forward gets the new offset", () => {
  assert.equal(
    convertToTimeZone("2027-03-14T02:10:00-06:00", "America/Chicago"),
    "2027-03-14T03:10:00-05:00",
  );
});

test("a time after clocks go back gets the new offset", () => {
  assert.equal(
    convertToTimeZone("2027-10-31T03:20:00+02:00", "Europe/Berlin"),
    "2027-10-31T02:20:00+01:00",
  );
});

test("a time just after midnight keeps its date", () => {
  const isoTime = "2027-01-08T00:05:30+05:45";
  assert.equal(convertToTimeZone(isoTime, "Asia/Kathmandu"), isoTime);
});

for (const timeZone of [null, "Invalid/Zone"]) {
  test(`the offset is kept when timeZone is ${timeZone}`, () => {
    const isoTime = "2027-01-07T18:25:00-07:00";
    assert.equal(convertToTimeZone(isoTime, timeZone), isoTime);
  });
}
