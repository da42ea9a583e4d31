import { MS_PER_MINUTE } from "@chocks/core/time";
import { predictDelay } from "@chocks/server/forecast/predictDelay";
import { cross, max, mean, quantile } from "d3-array";

import { mapLegs } from "../replay/blankInputs.js";
import { sampleEvenly } from "./sampleEvenly.js";

const STEP_MS = 5 * MS_PER_MINUTE;
const HORIZONS_MIN = [300, 180, 120, 60, 30, 20];
const MAX_FLIGHT_COUNT = 2000;

function advanceClock(facts) {
  return { ...facts, now: facts.now + STEP_MS };
}

/** A renewed report on a leg that is overdue means five more minutes of delay. */
function advanceReports(facts) {
  const liveUpdatedAt = facts.now + STEP_MS;
  const renewReport = (leg) => (leg.liveUpdatedAt === null ? leg : { ...leg, liveUpdatedAt });
  return advanceClock(mapLegs(facts, renewReport));
}

/** Returns how many points the odds move in five minutes without an event, as table rows. */
export function reportSmoothness({ scoredFlights, replay, model }) {
  const getOdds = (facts) => predictDelay(facts, model).onTimeProb;
  const samples = cross(
    sampleEvenly(scoredFlights, MAX_FLIGHT_COUNT),
    HORIZONS_MIN,
    (flight, horizonMin) => {
      const facts = replay.getFacts(flight, flight.schedDep - horizonMin * MS_PER_MINUTE);
      return { facts, odds: getOdds(facts) };
    },
  );
  const steps = { "no new report": advanceClock, "reports renewed": advanceReports };
  return Object.entries(steps).map(([name, advance]) => {
    const shifts = samples.map(({ facts, odds }) => Math.abs(getOdds(advance(facts)) - odds));
    return {
      Case: name,
      Forecasts: shifts.length,
      Mean: mean(shifts).toFixed(2),
      P99: quantile(shifts, 0.99).toFixed(0),
      Largest: max(shifts),
    };
  });
}
