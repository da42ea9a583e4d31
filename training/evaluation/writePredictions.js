import { writeFile } from "node:fs/promises";

import { getDelayAtPercentile } from "@chocks/core/delayCurve";
import Papa from "papaparse";

function convertToRow({ flight, horizon, onTimeProb, delayCurve }) {
  return {
    FlightDate: flight.serviceDate,
    Reporting_Airline: flight.carrierCode,
    Flight_Number_Reporting_Airline: flight.flightNumber,
    Origin: flight.origin.iata,
    Dest: flight.destination.iata,
    horizon: horizon.horizonMin,
    onTimeProb,
    delayP50: getDelayAtPercentile(delayCurve, 50),
    delayP75: getDelayAtPercentile(delayCurve, 75),
    delayP90: getDelayAtPercentile(delayCurve, 90),
  };
}

/** Writes the forecasts made at the gate as CSV. */
export async function writePredictions(path, forecasts) {
  const rows = forecasts.filter(({ horizon }) => horizon.horizonMin !== null).map(convertToRow);
  await writeFile(path, `${Papa.unparse(rows, { newline: "\n" })}\n`);
}
