import { BLANKERS_BY_INPUT } from "../replay/blankInputs.js";
import { sampleEvenly } from "./sampleEvenly.js";
import { findHorizon } from "./horizons.js";
import { replayForecasts } from "./replayForecasts.js";
import { summarizeForecasts } from "./reportAccuracy.js";

export const BLANKING_HORIZON_MIN = 120;
const MAX_FLIGHT_COUNT = 10_000;

function blankEverything(facts) {
  return Object.values(BLANKERS_BY_INPUT).reduce((result, blankInput) => blankInput(result), facts);
}

/** Returns one table row per blanked input, each measured on the same sample of `scoredFlights`. */
export function reportBlanking({ scoredFlights, replay, model }) {
  const flights = sampleEvenly(scoredFlights, MAX_FLIGHT_COUNT);
  const horizon = findHorizon(BLANKING_HORIZON_MIN);
  const factsByFlight = new Map(
    flights.map((flight) => [flight, replay.getFacts(flight, horizon.getInstant(flight))]),
  );
  const blankers = { nothing: (facts) => facts, ...BLANKERS_BY_INPUT, everything: blankEverything };
  return Object.entries(blankers).map(([input, blankInput]) => {
    const getFacts = (flight) => blankInput(factsByFlight.get(flight));
    const forecasts = replayForecasts({ flights, horizons: [horizon], getFacts, model });
    return { Blanked: input, Flights: forecasts.length, ...summarizeForecasts(forecasts) };
  });
}
