import assert from "node:assert/strict";
import { test } from "node:test";

import { buildObservation } from "../flights/testing/buildRecords.js";
import { assertFields } from "../sources/testing/assertFields.js";
import { classifyConditions } from "./classifyConditions.js";

const CODE_CASES = [
  [["-TSRA"], { precip: "light", hasThunderstorm: true }],
  [["TS"], { precip: "none", hasThunderstorm: true }],
  [["VCTS", "RA"], { precip: "moderate", hasThunderstorm: true, isThunderstormOverhead: false }],
  [["VCSH"], { precip: "none" }],
  [["-DZ", "+SHRA"], { precip: "heavy", precipType: "rain" }],
  [["-RASN"], { precip: "light", precipType: "snow" }],
  [["+BLSN"], { precip: "none" }],
  [["RETSRA"], { precip: "none", hasThunderstorm: false }],
  [["NSW"], { precip: "none" }],
];

for (const [weatherCodes, expected] of CODE_CASES) {
  test(`${weatherCodes.join(" ")} is classified as ${JSON.stringify(expected)}`, () => {
    assertFields(classifyConditions(buildObservation({ weatherCodes })), expected);
  });
}

// Columns: weather groups, temperature, dew point, icing risk.
const ICING_CASES = [
  [["-FZDZ"], -1, -2, "high"],
  [["-RAPL"], 1, 0, "high"],
  [["+SN"], -5, -6, "high"],
  [["-SN"], null, null, "moderate"],
  [["FZFG"], -2, -2, "moderate"],
  [["-RA"], 3, 2, "moderate"],
  [["-RA"], 4, 2, "none"],
  [["-RA"], null, null, null],
  [["BR"], 2, -4, "low"],
  [[], 0, -3, "low"],
  [[], -15, -25, "none"],
];

for (const [weatherCodes, temperatureC, dewPointC, expected] of ICING_CASES) {
  test(`icing risk is ${expected} for [${weatherCodes}] at ${temperatureC}/${dewPointC} °C`, () => {
    const conditions = buildObservation({ weatherCodes, temperatureC, dewPointC });
    assert.equal(classifyConditions(conditions).icingRisk, expected);
  });
}
