import assert from "node:assert/strict";
import { test } from "node:test";

import { MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import fc from "fast-check";

import {
  buildFlightRow,
  buildNetworkDayRows,
  buildWeatherRow,
  readRows,
} from "../testing/historyFiles.js";
import { createReplay } from "./createReplay.js";
import { shiftHistory } from "./shiftHistory.js";

const ACTUAL_TIME_FIELDS = ["actDep", "actTakeoff", "actLanding", "actArr"];

async function replayLastRow(flightRows, isoTime, weatherRows) {
  const { flights, getFacts } = createReplay(await readRows(flightRows, weatherRows));
  return getFacts(flights.at(-1), Date.parse(isoTime));
}

function postponeFutureEvents(flight, now, delayMin) {
  const futureFields = ACTUAL_TIME_FIELDS.filter((field) => flight[field] > now);
  const changes = futureFields.map((field) => [field, flight[field] + delayMin * MS_PER_MINUTE]);
  return { ...flight, ...Object.fromEntries(changes) };
}

test("the facts at an instant do not depend on anything that happened later", async () => {
  const weatherRows = ["11", "13", "15", "17", "19"].map((hour) =>
    buildWeatherRow({ station: "LGA", valid: `2024-01-10 ${hour}:51` }),
  );
  const history = await readRows(buildNetworkDayRows(12), weatherRows);
  const replay = createReplay(history);
  const scenario = fc.record({
    flightIndex: fc.nat(history.flights.length - 1),
    horizonMin: fc.integer({ min: -120, max: 400 }),
    delayMin: fc.integer({ min: 1, max: 200 }),
  });

  const property = fc.property(scenario, ({ flightIndex, horizonMin, delayMin }) => {
    const now = history.flights[flightIndex].schedDep - horizonMin * MS_PER_MINUTE;
    const otherReplay = createReplay({
      ...history,
      flights: history.flights.map((flight) => postponeFutureEvents(flight, now, delayMin)),
      observations: history.observations.filter(({ observedAt }) => observedAt <= now),
    });
    assert.deepEqual(
      otherReplay.getFacts(otherReplay.flights[flightIndex], now),
      replay.getFacts(replay.flights[flightIndex], now),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

const PHASES_BY_CHICAGO_TIME = {
  "09:09": "scheduled",
  "09:10": "departed",
  "09:25": "airborne",
  "11:38": "landed",
  "11:45": "arrived",
};

for (const [clockTime, phase] of Object.entries(PHASES_BY_CHICAGO_TIME)) {
  test(`the flight is ${phase} at ${clockTime}`, async () => {
    const { flight } = await replayLastRow([buildFlightRow()], `2024-01-10T${clockTime}-06:00`);
    assert.equal(flight.phase, phase);
  });
}

test("a cancellation is known from the scheduled departure", async () => {
  const rows = [buildFlightRow({ Cancelled: "1.00" })];
  assert.equal((await replayLastRow(rows, "2024-01-10T08:59-06:00")).flight.phase, "scheduled");
  assert.equal((await replayLastRow(rows, "2024-01-10T09:00-06:00")).flight.phase, "cancelled");
});

test("a diversion is not known in mid-flight", async () => {
  const rows = [buildFlightRow({ Diverted: "1.00" })];
  assert.equal((await replayLastRow(rows, "2024-01-10T10:30-06:00")).flight.phase, "airborne");
});

test("three days ahead no aircraft is assigned", async () => {
  const { flight, rotation } = await replayLastRow([buildFlightRow()], "2024-01-07T09:00-06:00");
  assert.deepEqual([flight.registration, rotation], [null, null]);
});

test("the weather is the last observation before the instant", async () => {
  const weatherRows = ["12:51", "13:51", "14:51"].map((time) =>
    buildWeatherRow({ valid: `2024-01-10 ${time}` }),
  );
  const facts = await replayLastRow([buildFlightRow()], "2024-01-10T14:30Z", weatherRows);
  assert.equal(facts.origin.observation.observedAt, Date.parse("2024-01-10T13:51Z"));
});

test("a shift into daylight saving time keeps local clock times", async () => {
  const [flight] = shiftHistory(await readRows([buildFlightRow()]), 182).flights;
  assert.equal(flight.serviceDate, "2024-07-10");
  assert.equal(flight.schedDep, Date.parse("2024-07-10T09:00-05:00"));
  assert.equal(flight.actArr, Date.parse("2024-07-10T10:45-06:00"));
});

test("a shift moves the weather with the flights", async () => {
  const history = await readRows([buildFlightRow()], [buildWeatherRow()]);
  const [shifted] = shiftHistory(history, 1).observations;
  assert.equal(shifted.observedAt - history.observations[0].observedAt, MS_PER_DAY);
});
