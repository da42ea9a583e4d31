import assert from "node:assert/strict";
import { test } from "node:test";

import { describeRights } from "./passengerRights.js";
import { buildSituation } from "./situation.js";
import { buildDelay, buildForecast, buildRoute, buildSample } from "./testing/sampleReports.js";

function describeRouteRights(route, snapshot, { prediction = null, offsetMin = -60 } = {}) {
  const leg = buildRoute(...route.split(" "));
  const { report, now } = buildSample(offsetMin, { leg, snapshot, prediction });
  return describeRights(buildSituation(report, now));
}

function extractKeywords(sentence) {
  return sentence?.match(/\b(EU|UK|US|Canadian|food|refund|compensation)\b/g).join(" ") ?? null;
}

const CANCELLED = { status: "cancelled" };

// Columns: origin, destination and carrier; snapshot; expected regimes and remedies.
const CASES = [
  ["ORD DEN UA", buildDelay(179), null],
  ["ORD DEN UA", buildDelay(180), "US refund"],
  ["ORD DEN UA", buildDelay(240, "airborne"), null],
  ["ORD DEN UA", CANCELLED, "US refund"],
  ["JFK SJU B6", buildDelay(180), "US refund"],
  ["ORD FRA UA", buildDelay(359), null],
  ["ORD FRA UA", buildDelay(360), "US refund"],
  ["ORD FRA LH", buildDelay(180), "EU compensation"],
  ["FRA ORD UA", buildDelay(240), "EU food compensation"],
  ["FRA MUC LH", buildDelay(120), "EU food"],
  ["FRA LIS LH", buildDelay(120), null],
  ["FRA LIS LH", buildDelay(300), "EU food refund compensation"],
  ["FRA LIS LH", buildDelay(180, "arrived"), "EU compensation"],
  ["FRA LIS LH", CANCELLED, "EU refund compensation"],
  ["LHR JFK AA", buildDelay(180), "UK compensation"],
  ["JFK LHR BA", buildDelay(180), "UK compensation"],
  ["JFK LHR AA", buildDelay(180), null],
  ["YYZ YVR AC", buildDelay(180), "Canadian food compensation"],
  ["YYZ ORD AC", buildDelay(360), "Canadian US food refund compensation"],
  ["HND SIN NH", CANCELLED, null],
];

for (const [route, snapshot, expectedKeywords] of CASES) {
  const state = [snapshot.status, snapshot.depDelayMin].join(" ").trim();
  test(`${route}, ${state}: ${expectedKeywords ?? "no rights are mentioned"}`, () => {
    assert.equal(extractKeywords(describeRouteRights(route, snapshot)), expectedKeywords);
  });
}

test("a cancellation with over 14 days of notice gives no compensation", () => {
  const sentence = describeRouteRights("FRA LIS LH", CANCELLED, { offsetMin: -15 * 24 * 60 });
  assert.equal(extractKeywords(sentence), "EU refund");
});

test("a forecast delay mentions compensation conditionally, and no refund", () => {
  assert.equal(
    describeRouteRights("FRA LIS LH", buildDelay(90), { prediction: buildForecast(1, 320, 400) }),
    "Under EU rules you may be entitled to compensation if you arrive 3 hours late or more, " +
      "depending on the cause.",
  );
});
