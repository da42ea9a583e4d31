import { MS_PER_DAY, MS_PER_MINUTE } from "@chocks/core/time";
import { MEASUREMENT_INTERVAL_MS } from "@chocks/server/forecast/congestion";
import { getServiceMonth, getServiceYear } from "@chocks/server/forecast/flightTraits";
import { getStage } from "@chocks/server/forecast/inputs/progressInputs";
import { max, rollup } from "d3-array";
import { randomLcg } from "d3-random";

import { viewFlight } from "../replay/viewFlight.js";

// Measuring a board is the costliest step of a replay, and one measurement serves a quarter hour.
// So instants come from one quarter hour in this many, and are drawn this many times as often.
const QUARTER_HOUR_STRIDE = 3;

function isInSampledQuarterHour(time) {
  // Adding the day rotates the sampled clock times.
  const index = Math.floor(time / MEASUREMENT_INTERVAL_MS) + Math.floor(time / MS_PER_DAY);
  return index % QUARTER_HOUR_STRIDE === 0;
}

function drawUniform([minimum, maximum], random) {
  return minimum + random() * (maximum - minimum);
}

/** Returns a function that gives the factor on a flight's draws. */
function createRateGetter({ flights, history, settings }) {
  const countsByMonth = rollup(flights, (monthFlights) => monthFlights.length, getServiceMonth);
  const largestCount = max(countsByMonth.values());
  const latestYear = getServiceYear(flights.at(-1));
  return (flight) => {
    const seasonRate = Math.sqrt(largestCount / countsByMonth.get(getServiceMonth(flight)));
    return (
      Math.min(seasonRate, settings.maxSeasonOversampling) *
      settings.samplingYearDecay ** (latestYear - getServiceYear(flight)) *
      (history.oneAirportArrivals.has(flight) ? settings.oneAirportArrivalRate : 1)
    );
  };
}

/**
 * Returns `{ flight, now, stage, isOneAirportArrival }` for random instants of `training.flights`.
 * They are sorted by `now`, so that consecutive samples read the same boards.
 */
export function drawSamples(training) {
  const random = randomLcg(training.settings.seed);
  const getRate = createRateGetter(training);
  const samples = [];
  for (const flight of training.flights) {
    const rate = QUARTER_HOUR_STRIDE * getRate(flight);
    const isOneAirportArrival = training.history.oneAirportArrivals.has(flight);
    for (const { drawsPerFlight, anchor, offsetsMin, endsAt } of training.settings
      .samplingWindows) {
      const drawCount = flight[anchor] === null ? 0 : Math.floor(rate * drawsPerFlight + random());
      for (let drawIndex = 0; drawIndex < drawCount; drawIndex += 1) {
        const now = flight[anchor] + Math.floor(drawUniform(offsetsMin, random)) * MS_PER_MINUTE;
        if (now >= flight[endsAt] || !isInSampledQuarterHour(now)) continue;
        const stage = getStage(viewFlight(flight, now), now);
        // These flights are sampled for their weather, which a distant forecast does not have.
        if (stage === "distant" && isOneAirportArrival) continue;
        samples.push({ flight, now, stage, isOneAirportArrival });
      }
    }
  }
  return samples.sort((left, right) => left.now - right.now);
}
