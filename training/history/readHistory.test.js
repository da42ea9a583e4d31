import assert from "node:assert/strict";
import { test } from "node:test";

import { assertFields } from "@chocks/server/sources/testing/assertFields";

import {
  buildFlightRow,
  buildWeatherRow,
  readRows,
  writeCsvFile,
} from "../testing/historyFiles.js";
import { getArrivalDelayMin, getDepartureDelayMin, selectUsableFlights } from "./outcomes.js";
import { readHistory } from "./readHistory.js";

async function readFlight(overrides) {
  return (await readRows([buildFlightRow(overrides)])).flights[0];
}

async function readObservation(overrides) {
  return (await readRows([buildFlightRow()], [buildWeatherRow(overrides)])).observations[0];
}

test("local clock times become instants in each airport's zone", async () => {
  assertFields(await readFlight(), {
    schedDep: Date.parse("2024-01-10T09:00-06:00"),
    actDep: Date.parse("2024-01-10T09:10-06:00"),
    actTakeoff: Date.parse("2024-01-10T09:25-06:00"),
    actLanding: Date.parse("2024-01-10T10:38-07:00"),
    schedArr: Date.parse("2024-01-10T10:40-07:00"),
    actArr: Date.parse("2024-01-10T10:45-07:00"),
  });
});

test("an overnight flight arrives on the next day", async () => {
  const times = { CRSDepTime: "2330", DepTime: "2330", CRSArrTime: "0110", ArrTime: "0110" };
  assert.equal((await readFlight(times)).schedArr, Date.parse("2024-01-11T01:10-07:00"));
});

test("2400 is midnight at the end of the day", async () => {
  const times = { CRSDepTime: "2330", DepTime: "2400", CRSArrTime: "0110", ArrTime: "0140" };
  assert.equal(getDepartureDelayMin(await readFlight(times)), 30);
});

test("an early departure across midnight is not a day late", async () => {
  const times = { CRSDepTime: "0005", DepTime: "2358", CRSArrTime: "0145", ArrTime: "0140" };
  assert.equal(getDepartureDelayMin(await readFlight(times)), -7);
});

test("the delay columns reveal a delay of more than a day", async () => {
  const flight = await readFlight({ DepDelay: "1450.00", ArrDelay: "1445.00" });
  assert.equal(getArrivalDelayMin(flight), 1445);
});

test("a cancelled flight has no actual times", async () => {
  const flight = await readFlight({ Cancelled: "1.00", ArrTime: "" });
  assertFields(flight, { phase: "cancelled", actDep: null, actArr: null });
});

test("a tail number without its leading N gets one", async () => {
  assert.equal((await readFlight({ Tail_Number: "219NV" })).registration, "N219NV");
});

test("a leg that is in two files is kept once", async () => {
  const flightFiles = [writeCsvFile([buildFlightRow()]), writeCsvFile([buildFlightRow()])];
  assert.equal((await readHistory({ flightFiles })).flights.length, 1);
});

test("the arrivals of a one-airport file are marked", async () => {
  const arrivalRow = buildFlightRow({ Origin: "MSP", Dest: "ORD" });
  const { oneAirportArrivals } = await readRows([buildFlightRow(), arrivalRow]);
  assert.deepEqual(
    [...oneAirportArrivals].map(({ origin }) => origin.iata),
    ["MSP"],
  );
});

test("a flight with a planned turn under 20 minutes is not usable", async () => {
  const times = { CRSDepTime: "0730", DepTime: "0730", CRSArrTime: "0845", ArrTime: "0840" };
  const inboundRow = buildFlightRow({ Origin: "MSP", Dest: "ORD", ...times });
  const { flights } = await readRows([inboundRow, buildFlightRow()]);
  assert.deepEqual(selectUsableFlights(flights), [flights[0]]);
});

test("an observation is converted to the server's units", async () => {
  assertFields(await readObservation({ vsby: "0.25", wxcodes: "-SN BR" }), {
    observedAt: Date.parse("2024-01-10T13:51Z"),
    temperatureC: 0,
    visibilityM: 402,
    weatherCodes: ["-SN", "BR"],
  });
});

test("the ceiling is the lowest broken or overcast layer", async () => {
  const layers = { skyc1: "FEW", skyl1: "500", skyc2: "BKN", skyl2: "1200" };
  assert.equal((await readObservation(layers)).ceilingFt, 1200);
});

test("an impossible wind speed is unknown", async () => {
  assert.equal((await readObservation({ sknt: "910" })).windKt, null);
});
