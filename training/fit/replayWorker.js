import { getBaseline } from "@chocks/server/forecast/distribution/baseline";
import { encodeFeatures } from "@chocks/server/forecast/features";
import { readInputs } from "@chocks/server/forecast/inputs/readInputs";
import { createStatistics } from "@chocks/server/forecast/statistics/createStatistics";
import { randomLcg } from "d3-random";
import { workerData } from "piscina";

import { BLANKERS_BY_INPUT } from "../replay/blankInputs.js";
import { createReplay } from "../replay/createReplay.js";
import { writeSampleRow } from "./sampleTable.js";

// Samples are in time order, so only the boards of the current quarter hour are read again.
const BOARD_CACHE_SIZE = 1000;

const statistics = createStatistics(workerData.tables, { isTraining: true });

function blankAtRandom(facts, random) {
  return Object.entries(workerData.blankingRates).reduce(
    (result, [input, rate]) => (random() < rate ? BLANKERS_BY_INPUT[input](result) : result),
    facts,
  );
}

/** Writes the row of each of `samples` to `sampleTable`. */
export default function replayShard({ samples, history, sampleTable, seed }) {
  const random = randomLcg(seed);
  const replay = createReplay(history, { boardCacheSize: BOARD_CACHE_SIZE });
  samples.forEach(({ flight, now, isOneAirportArrival }, index) => {
    const facts = blankAtRandom(replay.getFacts(flight, now), random);
    const knownFacts = isOneAirportArrival ? BLANKERS_BY_INPUT.rotation(facts) : facts;
    const inputs = readInputs(knownFacts, statistics);
    inputs.schedule.seasonLogit += workerData.anomaliesByDate.get(flight.serviceDate) ?? 0;
    const row = { values: encodeFeatures(inputs), baseline: getBaseline(inputs) };
    writeSampleRow(sampleTable, index, row);
  });
}
