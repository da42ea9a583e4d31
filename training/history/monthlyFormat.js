// The BTS "Airline Delay Cause" table: one row per month, carrier and arrival airport.
import { parseNumber, requireNumber, requireText, RowError } from "./fields.js";

function parseRow(row) {
  const month = requireNumber(row, "month");
  if (month < 1 || month > 12) throw new RowError(row, "month", "1 to 12");
  const notArrivedCount = requireNumber(row, "arr_cancelled") + requireNumber(row, "arr_diverted");
  return {
    year: requireNumber(row, "year"),
    month,
    carrierCode: requireText(row, "carrier").toUpperCase(),
    airportIata: requireText(row, "airport").toUpperCase(),
    arrivedCount: requireNumber(row, "arr_flights") - notArrivedCount,
    // BTS leaves this column empty when no flight arrived.
    lateCount: parseNumber(row, "arr_del15") ?? 0,
    airspaceLateCount: parseNumber(row, "nas_ct"),
    lateTotalMin: parseNumber(row, "arr_delay"),
  };
}

export const monthlyFormat = {
  requiredColumns: [
    "year",
    "month",
    "carrier",
    "airport",
    "arr_flights",
    "arr_del15",
    "arr_cancelled",
    "arr_diverted",
  ],
  optionalColumns: ["nas_ct", "arr_delay"],
  parseRow,
};
