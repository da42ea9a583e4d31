import assert from "node:assert/strict";
import { test } from "node:test";

import { buildNetworkDayRows, readRows } from "../testing/historyFiles.js";
import { fitHistoryBaseline, predictHistoryLateShare } from "./historyBaseline.js";
import { findHorizon } from "./horizons.js";

const { flights } = await readRows(buildNetworkDayRows(60));
const baseline = fitHistoryBaseline(flights);

function predictLateShare(horizonMin) {
  return predictHistoryLateShare(baseline, {
    flight: flights[0],
    horizon: findHorizon(horizonMin),
  });
}

test("before departure the baseline expects most flights to be on time", () => {
  assert.ok(predictLateShare(120) < 0.5);
});

test("the baseline expects an overdue flight to be late", () => {
  assert.ok(predictLateShare(-20) > 0.7);
});
