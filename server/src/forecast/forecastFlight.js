import { getDelayAtPercentile } from "@chocks/core/delayCurve";
import { getConfidence } from "@chocks/core/prediction";

import { hasEnded } from "../flights/flightProgress.js";
import { getLegId } from "../flights/flightRecord.js";
import { explainForecast } from "./explanation/explainForecast.js";
import { getElapsedMin } from "./flightTraits.js";
import { predictDelay } from "./predictDelay.js";

/** Returns the API's Prediction, or null once the flight is cancelled, diverted or at its gate. */
export function forecastFlight(facts, model) {
  const { flight, now } = facts;
  if (hasEnded(flight)) return null;

  const delayPrediction = predictDelay(facts, model);
  const { onTimeProb, delayCurve } = delayPrediction;
  const { headline, explanation, factors } = explainForecast(facts, delayPrediction, model);
  return {
    flightId: getLegId(flight),
    onTimeProb,
    confidence: getConfidence({
      minutesToDeparture: getElapsedMin(now, flight.schedDep),
      missingInputCount: factors.filter(({ isKnown }) => !isKnown).length,
      isInboundKnown: factors.find(({ key }) => key === "inbound").isKnown,
    }),
    headline,
    explanation,
    factors,
    delayP50: getDelayAtPercentile(delayCurve, 50),
    delayP75: getDelayAtPercentile(delayCurve, 75),
    delayP90: getDelayAtPercentile(delayCurve, 90),
    delayCurve,
    modelVersion: model.version,
    generatedAt: new Date(now).toISOString(),
  };
}
