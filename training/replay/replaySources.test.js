import assert from "node:assert/strict";
import { test } from "node:test";

import { readServiceConfig } from "@chocks/server/config";
import { getLegId } from "@chocks/server/flights/flightRecord";
import { loadModel } from "@chocks/server/forecast/loadModel";
import { startServer } from "@chocks/server/startServer";
import { createTestDatabase } from "@chocks/server/testing/testDatabase";
import { cross, range } from "d3-array";
import pino from "pino";

import { GATE_HORIZONS, UNDER_WAY_HORIZONS } from "../evaluation/horizons.js";
import { replayForecasts } from "../evaluation/replayForecasts.js";
import { getDepartureDelayMin } from "../history/outcomes.js";
import { buildNetworkDayRows, buildWeatherRow, readRows } from "../testing/historyFiles.js";
import { createReplay } from "./createReplay.js";
import { createReplaySources } from "./replaySources.js";

const weatherRows = cross(["BOS", "LGA", "DCA", "ATL"], range(10, 24), (station, hour) =>
  buildWeatherRow({ station, valid: `2024-01-10 ${hour}:51`, sknt: hour, wxcodes: "-SN" }),
);
const history = await readRows(buildNetworkDayRows(24), weatherRows);
const flight = history.flights.findLast((candidate) => getDepartureDelayMin(candidate) > 25);
const { registration } = flight;
history.aircraft.push({ registration, typeCode: "B739", model: null, builtYear: 2009 });
const model = await loadModel();

/** Uses a new server and database, so that no input was cached at an earlier instant. */
async function fetchPrediction(now) {
  const database = await createTestDatabase();
  const clock = { now: () => now };
  const server = await startServer({
    config: readServiceConfig({ DATABASE_URL: database.databaseUrl, PORT: "0" }),
    pool: database.pool,
    sources: createReplaySources({ history, clock }),
    clock,
    push: null,
    logger: pino({ level: "silent" }),
  });
  try {
    const response = await fetch(`${server.url}/flights/${getLegId(flight)}`);
    return (await response.json()).prediction;
  } finally {
    await server.close();
    await database.drop();
  }
}

for (const horizon of [...GATE_HORIZONS, ...UNDER_WAY_HORIZONS]) {
  test(`the HTTP API and the evaluation agree at horizon ${horizon.name}`, async () => {
    const { getFacts } = createReplay(history);
    const [expected] = replayForecasts({ flights: [flight], horizons: [horizon], getFacts, model });

    const { onTimeProb, delayCurve } = await fetchPrediction(horizon.getInstant(flight));

    assert.deepEqual([onTimeProb, delayCurve], [expected.onTimeProb, expected.delayCurve]);
  });
}
