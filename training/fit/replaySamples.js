import { MS_PER_DAY } from "@chocks/core/time";
import { range } from "d3-array";
import { Piscina } from "piscina";

import { sliceHistory } from "../replay/indexHistory.js";
import { createSampleTable, sliceSampleTable } from "./sampleTable.js";

// No rotation or board that is read at an instant reaches farther from it than this.
const HISTORY_MARGIN_MS = 3 * MS_PER_DAY;

function createShard(startIndex, { samples, history, sampleTable, settings }) {
  const endIndex = startIndex + settings.shardSampleCount;
  const shardSamples = samples.slice(startIndex, endIndex);
  return {
    samples: shardSamples,
    history: sliceHistory(history, {
      startsAt: shardSamples[0].now - HISTORY_MARGIN_MS,
      endsAt: shardSamples.at(-1).now + HISTORY_MARGIN_MS,
    }),
    sampleTable: sliceSampleTable(sampleTable, startIndex, endIndex),
    seed: settings.seed + startIndex,
  };
}

/** Replays `samples`, which are in time order, on worker threads. Returns their sample table. */
export async function replaySamples(samples, context) {
  const { history, tables, anomaliesByDate, settings, onProgress } = context;
  const sampleTable = createSampleTable(samples.length);
  const pool = new Piscina({
    filename: import.meta.resolve("./replayWorker.js"),
    maxThreads: settings.threadCount,
    workerData: { tables, anomaliesByDate, blankingRates: settings.blankingRates },
  });

  let replayedCount = 0;
  async function runShard(startIndex) {
    const shard = createShard(startIndex, { samples, history, sampleTable, settings });
    await pool.run(shard);
    replayedCount += shard.samples.length;
    onProgress(`Replay: ${replayedCount} of ${samples.length}`);
  }

  try {
    await Promise.all(range(0, samples.length, settings.shardSampleCount).map(runShard));
  } finally {
    await pool.destroy();
  }
  return sampleTable;
}
