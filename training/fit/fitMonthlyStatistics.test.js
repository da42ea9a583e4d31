import assert from "node:assert/strict";
import { test } from "node:test";

import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";
import { buildFlight } from "@chocks/server/testing/buildFacts";

import { fitStatistics } from "./fitStatistics.js";

const MONTH_FIELDS = { year: 2023, month: 1, carrierCode: "UA", arrivedCount: 500_000 };
const ROWS = [
  { airportIata: "ORD", lateCount: 100_000, airspaceLateCount: 30_000, lateTotalMin: 4_500_000 },
  { airportIata: "DEN", lateCount: 100_000, airspaceLateCount: 10_000, lateTotalMin: 7_500_000 },
].map((fields) => ({ ...MONTH_FIELDS, ...fields }));

function estimateOriginValues(monthlyRows, originIata = "ORD") {
  const tables = fitStatistics({ flights: [], aircraft: [], monthlyRows });
  const flight = buildFlight({ carrierCode: "UA", originIata });
  return createStatistics(tables).getUsualValues(flight).origin;
}

test("the share delayed by the airspace is relative to the national share", () => {
  assert.equal(estimateOriginValues(ROWS).relativeAirspaceLateShare.toFixed(2), "0.50");
});

test("the length of a delay is relative to the national mean", () => {
  assert.equal(estimateOriginValues(ROWS).relativeDelayLength.toFixed(2), "-0.25");
});

test("a table without delay minutes gives the national delay length", () => {
  const rows = ROWS.map((row) => ({ ...row, lateTotalMin: null }));
  assert.equal(estimateOriginValues(rows).relativeDelayLength, 0);
});

test("an airport's flight count includes every carrier", () => {
  const rows = [...ROWS, { ...ROWS[0], carrierCode: "AA", arrivedCount: 200_000 }];
  const { airportFlightCount, carrierFlightCount } = estimateOriginValues(rows);
  assert.deepEqual([airportFlightCount, carrierFlightCount], [700_000, 500_000]);
});

test("an airport that is not in the table has no flight count", () => {
  assert.equal(estimateOriginValues(ROWS, "LHR").airportFlightCount, null);
});
