import { MS_PER_MINUTE } from "@chocks/core/time";
import { getServiceYear } from "@chocks/server/forecast/flightTraits";
import { getStage } from "@chocks/server/forecast/inputs/progressInputs";
import { max, rollup } from "d3-array";

import { viewFlight } from "../replay/viewFlight.js";

export function drawUniform([minimum, maximum], random) {
  return minimum + random() * (maximum - minimum);
}

function getCalendarMonth(flight) {
  return flight.serviceDate.slice(5, 7);
}

/** Returns a function that gives the factor on a flight's draws. */
function createRateGetter({ flights, history, settings }) {
  const countsByMonth = rollup(flights, (monthFlights) => monthFlights.length, getCalendarMonth);
  const largestCount = max(countsByMonth.values());
  const latestYear = getServiceYear(flights.at(-1));
  return (flight) => {
    const seasonRate = Math.sqrt(largestCount / countsByMonth.get(getCalendarMonth(flight)));
    return (
      Math.min(seasonRate, settings.maxSeasonOversampling) *
      settings.samplingYearDecay ** (latestYear - getServiceYear(flight)) *
      (history.oneAirportArrivals.has(flight) ? settings.oneAirportArrivalRate : 1)
    );
  };
}

/**
 * Returns `{ flight, now, stage }` for random instants of `training.flights`, in schedule order.
 */
export function drawSamples(training, random) {
  const getRate = createRateGetter(training);
  const samples = [];
  for (const flight of training.flights) {
    const rate = getRate(flight);
    for (const { drawsPerFlight, anchor, offsetsMin, endsAt } of training.settings
      .samplingWindows) {
      const drawCount = flight[anchor] === null ? 0 : Math.floor(rate * drawsPerFlight + random());
      for (let drawIndex = 0; drawIndex < drawCount; drawIndex += 1) {
        const now = flight[anchor] + Math.floor(drawUniform(offsetsMin, random)) * MS_PER_MINUTE;
        if (now >= flight[endsAt]) continue;
        samples.push({ flight, now, stage: getStage(viewFlight(flight, now), now) });
      }
    }
  }
  return samples;
}
