import { MS_PER_MINUTE } from "@chocks/core/time";
import { predictDelay } from "@chocks/server/forecast/predictDelay";
import { max, mean, quantile } from "d3-array";

import { sampleEvenly } from "./replayForecasts.js";

const STEP_MS = 5 * MS_PER_MINUTE;
const HORIZONS_MIN = [300, 180, 120, 60, 30, 20];
const MAX_FLIGHT_COUNT = 2000;

/** Returns `facts` five minutes later, with every live report renewed and no new event. */
function advanceWithoutEvents(facts) {
  const now = facts.now + STEP_MS;
  const renewReport = (leg) => (leg.liveUpdatedAt === null ? leg : { ...leg, liveUpdatedAt: now });
  const previousLegs = facts.previousLegs.map(renewReport);
  const flight = renewReport(facts.flight);
  const rotation = facts.rotation?.map((leg) => (leg === facts.flight ? flight : leg)) ?? null;
  return { ...facts, now, flight, rotation, previousLegs };
}

/** Returns one table row per horizon: how many points the odds move in five uneventful minutes. */
export function reportSmoothness({ scoredFlights, replay, model }) {
  const flights = sampleEvenly(scoredFlights, MAX_FLIGHT_COUNT);
  return HORIZONS_MIN.map((horizonMin) => {
    const shifts = flights.map((flight) => {
      const facts = replay.getFacts(flight, flight.schedDep - horizonMin * MS_PER_MINUTE);
      const laterOdds = predictDelay(advanceWithoutEvents(facts), model).onTimeProb;
      return Math.abs(laterOdds - predictDelay(facts, model).onTimeProb);
    });
    return {
      Horizon: horizonMin,
      Flights: flights.length,
      Mean: mean(shifts).toFixed(2),
      P99: quantile(shifts, 0.99).toFixed(0),
      Largest: max(shifts),
    };
  });
}
