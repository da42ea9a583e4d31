import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";

import { MODEL_FILE_NAME } from "@chocks/server/forecast/loadModel";

import {
  buildFlightRow,
  buildNetworkDayRows,
  createTemporaryDirectory,
  writeCsvFile,
  writeTemporaryFile,
} from "./testing/historyFiles.js";

function runScript(fileName, flightRows, ...options) {
  const script = join(import.meta.dirname, fileName);
  const commandArguments = [script, "--flights", writeCsvFile(flightRows), ...options];
  return spawnSync(process.execPath, commandArguments, { encoding: "utf8" });
}

test("--predictions has a row for each horizon at which an operated flight had not left", () => {
  const outputPath = join(createTemporaryDirectory(), "predictions.csv");
  const cancelledRow = buildFlightRow({ Flight_Number_Reporting_Airline: "2", Cancelled: "1" });

  runScript("evaluate.js", [buildFlightRow(), cancelledRow], "--predictions", outputPath);

  const [header, ...rows] = readFileSync(outputPath, "utf8").trim().split("\n");
  assert.equal(
    header,
    "FlightDate,Reporting_Airline,Flight_Number_Reporting_Airline,Origin,Dest,horizon,onTimeProb,delayP50,delayP75,delayP90",
  );
  assert.deepEqual(
    rows.map((row) => row.split(",", 6).join()),
    [4320, 360, 120, 30].map((horizonMin) => `2024-01-10,UA,100,ORD,DEN,${horizonMin}`),
  );
});

test("--diagnostics adds blanked inputs, connection odds and smoothness to the figures", () => {
  const { stdout } = runScript("evaluate.js", buildNetworkDayRows(10), "--diagnostics");
  assert.match(stdout, /40 flights[^]*\| everything +\| 40 [^]*Mean odds[^]*Largest/);
});

test("dates without flights are refused", () => {
  const options = ["--dates", "2020-01-01..2020-01-02"];
  const { status, stderr } = runScript("evaluate.js", [buildFlightRow()], ...options);
  assert.equal(status, 1);
  assert.match(stderr, /no flight to score in 2020-01-01\.\.2020-01-02/);
});

test("a malformed date range is refused with an example", () => {
  const { stderr } = runScript("train.js", [buildFlightRow()], "--hold-out", "2024-01-10");
  assert.match(stderr, /Expected FROM\.\.TO, such as/);
});

test("a failed training run leaves the old model in place", () => {
  const modelPath = writeTemporaryFile("old model", MODEL_FILE_NAME);
  const { status } = runScript("train.js", [buildFlightRow()], "--out", dirname(modelPath));
  assert.equal(status, 1);
  assert.equal(readFileSync(modelPath, "utf8"), "old model");
});
