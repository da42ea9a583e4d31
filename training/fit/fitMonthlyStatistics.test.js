import assert from "node:assert/strict";
import { test } from "node:test";

import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";
import { buildFlight } from "@chocks/server/testing/buildFacts";

import { fitMonthlyStatistics } from "./fitMonthlyStatistics.js";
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

function getFittedAirportMean(statisticName) {
  const [, , mean] = fitMonthlyStatistics(ROWS)[statisticName].destination.ORD;
  return mean;
}

test("the share delayed by the airspace is relative to the national share", () => {
  assert.equal(getFittedAirportMean("relativeAirspaceLateShare"), 0.5);
});

test("the length of a delay is relative to the national mean", () => {
  assert.equal(getFittedAirportMean("relativeDelayLength"), -0.25);
});

test("an older year's difference from the nation counts for less", () => {
  const [olderShare, recentShare] = [2019, 2025].map(
    (year) => estimateOriginValues(ROWS.map((row) => ({ ...row, year }))).relativeAirspaceLateShare,
  );
  assert.ok(olderShare > 0 && olderShare < recentShare);
});

test("a seasonal pattern counts for more when it recurs", () => {
  const buildYearRows = (year) =>
    ROWS.flatMap((row) => [
      { ...row, year },
      { ...row, year, month: 7, airspaceLateCount: 40_000 - row.airspaceLateCount },
    ]);
  const [oneYearShare, threeYearShare] = [[2025], [2023, 2024, 2025]].map(
    (years) => estimateOriginValues(years.flatMap(buildYearRows)).relativeAirspaceLateShare,
  );
  assert.ok(oneYearShare > 0 && oneYearShare < threeYearShare);
});

test("a table without delay minutes gives the national delay length", () => {
  const rows = ROWS.map((row) => ({ ...row, lateTotalMin: null }));
  assert.equal(estimateOriginValues(rows).relativeDelayLength, 0);
});

test("the flight count is that of the flight's own carrier", () => {
  const rows = [...ROWS, { ...ROWS[0], carrierCode: "AA", arrivedCount: 200_000 }];
  assert.equal(estimateOriginValues(rows).carrierFlightCount, 500_000);
});

test("an airport that is not in the table has no flight count", () => {
  assert.equal(estimateOriginValues(ROWS, "LHR").carrierFlightCount, null);
});
