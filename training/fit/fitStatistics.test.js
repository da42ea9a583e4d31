import assert from "node:assert/strict";
import { test } from "node:test";

import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";
import { buildFlight } from "@chocks/server/testing/buildFacts";

import { buildNetworkDayRows, readRows } from "../testing/historyFiles.js";
import { fitStatistics } from "./fitStatistics.js";

const { flights } = await readRows(buildNetworkDayRows(12));
const januaryRow = {
  month: 1,
  carrierCode: "UA",
  airportIata: "BOS",
  arrivedCount: 1000,
  airspaceLateCount: null,
  lateTotalMin: null,
};
const monthlyRows = [
  { ...januaryRow, year: 2023, lateCount: 250 },
  { ...januaryRow, year: 2024, lateCount: 900 },
];
const tables = fitStatistics({ flights, aircraft: [], monthlyRows });

test("the usual taxi time is the mean of the history", () => {
  assert.equal(Math.round(createStatistics(tables).getUsualValues(flights[0]).taxiOutMin), 15);
});

test("a route that is not in the history has no usual block time", () => {
  const flight = buildFlight({ originIata: "LHR", destIata: "CDG" });
  assert.equal(createStatistics(tables).getUsualValues(flight).blockMin, null);
});

test("the monthly table is not used for the year being forecast", () => {
  assert.equal(createStatistics(tables).getUsualValues(flights[0]).origin.nationalLateShare, 0.25);
});

test("in training a flight's usual values exclude its own year", () => {
  const statistics = createStatistics(tables, { isTraining: true });
  assert.equal(statistics.getUsualValues(flights[0]).blockMin, null);
});

test("a date that covers one airport is compared with the usual national late share", () => {
  const [calmNationExcess, lateNationExcess] = [10, 900].map((lateCount) => {
    const oneAirportTables = fitStatistics({
      flights,
      aircraft: [],
      monthlyRows: [{ ...januaryRow, year: 2023, lateCount }],
      oneAirportDates: new Set([flights[0].serviceDate]),
    });
    return createStatistics(oneAirportTables).getUsualValues(flights[0]).excessLateShare;
  });
  assert.ok(calmNationExcess > 0 && lateNationExcess < 0);
});
