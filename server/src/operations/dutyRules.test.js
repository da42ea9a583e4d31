import assert from "node:assert/strict";
import { test } from "node:test";

import { buildRouteFlight } from "../flights/testing/buildRecords.js";
import { EASA_RULE, FAA_RULE, findDutyRule } from "./dutyRules.js";

// Columns: rule, local report time, leg count, pilot count, limit in hours.
const LIMIT_CASES = [
  [FAA_RULE, "03:59", 1, 2, 9],
  [FAA_RULE, "06:59", 3, 2, 12],
  [FAA_RULE, "07:00", 2, 2, 14],
  [FAA_RULE, "07:00", 9, 2, 11.5],
  [FAA_RULE, "17:00", 5, 2, 10],
  [FAA_RULE, "23:30", 4, 2, 9],
  [FAA_RULE, "12:59", 1, 4, 19],
  [FAA_RULE, "17:00", 1, 3, 15],
  [EASA_RULE, "04:59", 1, 2, 11],
  [EASA_RULE, "05:15", 3, 2, 11.75],
  [EASA_RULE, "13:29", 2, 2, 13],
  [EASA_RULE, "13:30", 4, 2, 11.75],
  [EASA_RULE, "17:00", 8, 2, 9],
  [EASA_RULE, "22:00", 1, 4, 17],
];

for (const [rule, reportTime, legCount, pilotCount, expectedHours] of LIMIT_CASES) {
  test(`${rule.name}: ${pilotCount} pilots, ${legCount} legs from ${reportTime}`, () => {
    const [hour, minute] = reportTime.split(":").map(Number);
    const duty = { reportMinute: hour * 60 + minute, legCount, pilotCount };
    assert.equal(rule.getDutyLimitMin(duty), expectedHours * 60);
  });
}

const RULE_CASES = [
  ["a US domestic flight sold as a European codeshare", "ORD-DEN", { carrierCode: "LH" }, FAA_RULE],
  ["a flight to a US territory", "JFK-SJU", { carrierCode: "XY" }, FAA_RULE],
  ["a flight within Europe", "LHR-FRA", { carrierCode: "XY" }, EASA_RULE],
  ["a US airline leaving Europe", "FRA-ORD", { carrierCode: "UA" }, FAA_RULE],
  ["a European operator of a US codeshare", "ORD-FRA", { operatorCode: "LH" }, EASA_RULE],
  ["an airline under another regulator", "ORD-HND", { carrierCode: "NH" }, null],
  ["a US codeshare within Asia", "HND-SIN", { carrierCode: "UA" }, null],
];

for (const [name, route, overrides, expectedRule] of RULE_CASES) {
  test(`${name} follows ${expectedRule?.name ?? "no known rule"}`, () => {
    assert.equal(findDutyRule(buildRouteFlight(route, 0, 120, overrides)), expectedRule);
  });
}
