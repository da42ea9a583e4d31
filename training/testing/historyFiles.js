import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { range } from "d3-array";
import { randomExponential, randomLcg } from "d3-random";
import Papa from "papaparse";

import { readHistory } from "../history/readHistory.js";

const rootDirectory = mkdtempSync(join(tmpdir(), "chocks-training-"));
process.on("exit", () => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, "test-"));
}

export function writeTemporaryFile(contents, fileName = "table.csv") {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, contents);
  return path;
}

export function writeCsvFile(rows) {
  return writeTemporaryFile(Papa.unparse(rows));
}

export function readRows(flightRows, weatherRows = null) {
  const weatherFiles = weatherRows === null ? [] : [writeCsvFile(weatherRows)];
  return readHistory({ flightFiles: [writeCsvFile(flightRows)], weatherFiles });
}

/** Returns a BTS row from ORD to DEN that left 10 minutes late and arrived 5 minutes late. */
export function buildFlightRow(overrides) {
  return {
    FlightDate: "2024-01-10",
    Reporting_Airline: "UA",
    Flight_Number_Reporting_Airline: "100",
    Tail_Number: "N100UA",
    Origin: "ORD",
    Dest: "DEN",
    CRSDepTime: "0900",
    DepTime: "0910",
    WheelsOff: "0925",
    WheelsOn: "1038",
    CRSArrTime: "1040",
    ArrTime: "1045",
    Cancelled: "0.00",
    Diverted: "0.00",
    ...overrides,
  };
}

export function buildWeatherRow(overrides) {
  const report = { station: "ORD", valid: "2024-01-10 13:51" };
  return { ...report, tmpf: "32", sknt: "10", vsby: "10", wxcodes: "M", ...overrides };
}

function formatClockTime(minuteOfDay) {
  return String(100 * Math.floor(minuteOfDay / 60) + (minuteOfDay % 60));
}

/** Returns a seeded day on which each aircraft flies four legs and carries its delay forward. */
export function buildNetworkDayRows(aircraftCount) {
  const airports = ["BOS", "LGA", "DCA", "ATL"];
  const drawDelayMin = randomExponential.source(randomLcg(7))(1 / 12);
  return range(aircraftCount).flatMap((aircraftIndex) => {
    let delayMin = 0;
    return range(4).map((legIndex) => {
      const schedDepMin = 360 + 3 * aircraftIndex + 150 * legIndex;
      delayMin = Math.max(delayMin - 10, 0) + Math.floor(drawDelayMin());
      return buildFlightRow({
        Flight_Number_Reporting_Airline: String(10 * aircraftIndex + legIndex + 1),
        Tail_Number: `N${aircraftIndex + 1}UA`,
        Origin: airports[(aircraftIndex + legIndex) % airports.length],
        Dest: airports[(aircraftIndex + legIndex + 1) % airports.length],
        CRSDepTime: formatClockTime(schedDepMin),
        DepTime: formatClockTime(schedDepMin + delayMin),
        WheelsOff: formatClockTime(schedDepMin + delayMin + 15),
        WheelsOn: formatClockTime(schedDepMin + delayMin + 90),
        CRSArrTime: formatClockTime(schedDepMin + 100),
        ArrTime: formatClockTime(schedDepMin + delayMin + 97),
      });
    });
  });
}
