import { getMonthlyKeys, MONTHLY_STATISTICS } from "@chocks/server/forecast/statistics/definitions";
import { group, sum } from "d3-array";

import { createTables, fitStatisticYear } from "./fitStatistic.js";

// Traffic was far below normal from March 2020 to May 2021.
const PANDEMIC_MONTHS = { first: 2020 * 12 + 3, last: 2021 * 12 + 5 };

function isRepresentative({ year, month, arrivedCount }) {
  const monthNumber = year * 12 + month;
  const isPandemic = monthNumber >= PANDEMIC_MONTHS.first && monthNumber <= PANDEMIC_MONTHS.last;
  return arrivedCount > 0 && !isPandemic;
}

function getPooledRatio(rows, numerator, denominator) {
  return sum(rows, (row) => row[numerator]) / sum(rows, (row) => row[denominator]);
}

function createSample(row, value, weight = row.arrivedCount) {
  return { keys: getMonthlyKeys(row), value, weight };
}

/** Compares each row's ratio of the fields `numerator` and `denominator` with that of all rows. */
function listRelativeSamples(rows, numerator, denominator) {
  const knownRows = rows.filter((row) => row[numerator] !== null && row[denominator] > 0);
  const nationalRatio = getPooledRatio(knownRows, numerator, denominator);
  if (nationalRatio === 0) return [];
  return knownRows.map((row) =>
    createSample(row, row[numerator] / row[denominator] / nationalRatio - 1, row[denominator]),
  );
}

/** Returns the samples that one month's `rows` give for each statistic. */
function listMonthSamples(rows) {
  const nationalLateShare = getPooledRatio(rows, "lateCount", "arrivedCount");
  return {
    nationalLateShare: rows.map((row) => createSample(row, nationalLateShare)),
    relativeLateShare: listRelativeSamples(rows, "lateCount", "arrivedCount"),
    relativeAirspaceLateShare: listRelativeSamples(rows, "airspaceLateCount", "arrivedCount"),
    relativeDelayLength: listRelativeSamples(rows, "lateTotalMin", "lateCount"),
    carrierFlightCount: rows.map((row) => createSample(row, row.arrivedCount)),
  };
}

/** Returns the tables of MONTHLY_STATISTICS. */
export function fitMonthlyStatistics(monthlyRows) {
  const tables = createTables(MONTHLY_STATISTICS);
  const rowsByYearAndMonth = group(
    monthlyRows.filter(isRepresentative),
    (row) => row.year,
    (row) => row.month,
  );
  for (const rowsByMonth of rowsByYearAndMonth.values()) {
    const samplesByMonth = Array.from(rowsByMonth.values(), listMonthSamples);
    for (const [name, definition] of Object.entries(MONTHLY_STATISTICS)) {
      const samples = samplesByMonth.flatMap((monthSamples) => monthSamples[name]);
      fitStatisticYear(samples, definition, tables[name]);
    }
  }
  return tables;
}
