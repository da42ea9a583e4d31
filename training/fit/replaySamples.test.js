import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "d3-array";

import { buildNetworkDayRows } from "../testing/historyFiles.js";
import { prepareTraining } from "../testing/prepareTraining.js";

const flightRows = range(10, 22).flatMap((day) =>
  buildNetworkDayRows(2).map((row) => ({ ...row, FlightDate: `2024-01-${day}` })),
);

test("many shards give the same sample table as one", async () => {
  const [oneShard, manyShards] = await Promise.all(
    [1_000_000, 100].map((shardSampleCount) =>
      prepareTraining(flightRows, { shardSampleCount, blankingRates: {} }),
    ),
  );
  assert.ok(manyShards.samples.length > 1000);
  assert.deepEqual(manyShards.sampleTable, oneShard.sampleTable);
});
