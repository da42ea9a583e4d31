import assert from "node:assert/strict";
import { test } from "node:test";

import { formatInterval } from "../testing/formatInterval.js";
import { findClosureIntervals } from "./parseClosure.js";

const THURSDAY_NOON = Date.parse("2027-01-07T12:00Z");
const WHOLE_PERIOD = ["01-04 00:00 to 01-10 06:00"];

function listIntervals(noticeText, endTime = Date.parse("2027-01-10T06:00Z")) {
  const notice = {
    simpleText: `!BUR 01/007 BUR ${noticeText} 2701040000-2701100600`,
    startTime: Date.parse("2027-01-04T00:00Z"),
    endTime,
  };
  return findClosureIntervals(notice, THURSDAY_NOON).map(formatInterval);
}

test("an airport closed only to private aircraft is open to an airline flight", () => {
  assert.deepEqual(listIntervals("AD AP CLSD TO NON SKED TRANSIENT GA ACFT EXC 48HR PPR"), []);
});

test("an airport closed only at night is closed in those hours alone", () => {
  assert.deepEqual(listIntervals("AD AP CLSD DLY 0500-1100"), [
    "01-08 05:00 to 01-08 11:00",
    "01-09 05:00 to 01-09 11:00",
    "01-10 05:00 to 01-10 06:00",
  ]);
});

for (const noticeText of [
  "AD AP CLSD EXC SKED AIR CARRIER OPS",
  "AD AP CLSD EXC MEDEVAC AND AIR CARRIERS",
  "AD AP CLSD TO UNSKED AIR CARRIER OPS",
  "AD AP CLSD TO ACFT WINGSPAN MORE THAN 214FT",
  "AD AP CLSD DLY SS-SR",
  "RWY 08/26 CLSD",
]) {
  test(`"${noticeText}" is no closure`, () => {
    assert.deepEqual(listIntervals(noticeText), []);
  });
}

for (const noticeText of [
  "AD AP CLSD",
  "AD AP CLSD EXC HEL",
  "AD AP CLSD EXC NON SKED MEDEVAC PPR 000-555-0100",
  "AD AP CLSD TO ALL ACFT",
  "AD AP CLSD TO FIXED WING",
]) {
  test(`"${noticeText}" closes the airport for the whole period`, () => {
    assert.deepEqual(listIntervals(noticeText), WHOLE_PERIOD);
  });
}

test("hours that began yesterday and run past midnight are still in force", () => {
  assert.deepEqual(listIntervals("AD AP CLSD WED 2200-1300"), ["01-06 22:00 to 01-07 13:00"]);
});

test("each hour range applies to the weekdays listed before it", () => {
  assert.deepEqual(listIntervals("AD AP CLSD MON FRI 0100-0200 SAT-MON 0300-0400"), [
    "01-08 01:00 to 01-08 02:00",
    "01-09 03:00 to 01-09 04:00",
    "01-10 03:00 to 01-10 04:00",
  ]);
});

test("recurring hours with no end date are expanded for 14 days", () => {
  assert.equal(listIntervals("AD AP CLSD DLY 2200-2300", null).length, 14);
});
