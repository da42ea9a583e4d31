import assert from "node:assert/strict";
import { test } from "node:test";

import { deriveStatus, getCurrentDelayMin, getStatusLabel } from "./status.js";

const STATUS_CASES = [
  ["scheduled", null, "scheduled"],
  ["scheduled", 14, "scheduled"],
  ["scheduled", 15, "delayed"],
  ["airborne", 90, "airborne"],
  ["cancelled", 90, "cancelled"],
];

for (const [phase, depDelayMin, expectedStatus] of STATUS_CASES) {
  test(`phase ${phase} with depDelayMin ${depDelayMin} has status ${expectedStatus}`, () => {
    assert.equal(deriveStatus(phase, depDelayMin), expectedStatus);
  });
}

for (const [isLive, expectedLabel] of [
  [true, "On time"],
  [false, "Scheduled"],
]) {
  test(`a scheduled flight with isLive ${isLive} is labelled ${expectedLabel}`, () => {
    assert.equal(getStatusLabel({ status: "scheduled", isLive }), expectedLabel);
  });
}

for (const [status, expectedDelayMin] of [
  ["delayed", 40],
  ["airborne", 25],
  ["cancelled", null],
]) {
  test(`the current delay in status ${status} is ${expectedDelayMin}`, () => {
    assert.equal(
      getCurrentDelayMin({ status, depDelayMin: 40, arrDelayMin: 25 }),
      expectedDelayMin,
    );
  });
}
