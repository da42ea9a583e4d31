import { hasLanded } from "../../flights/flightProgress.js";
import { joinSentences } from "../../summary/sentences.js";
import { createDescription, createUnknownDescription, getCityName } from "./wording.js";

const MIN_FLIGHT_COUNT = 8;
const NOTABLE_LATE_SHARE = 0.25;
const NOTABLE_CANCELLED_SHARE = 0.1;
const NOTABLE_OPERATOR_DELAY_MIN = 9;
const NOTABLE_EXCESS_MIN = 2;
const ADVERB_BY_EFFECT = { helps: "smoothly", neutral: "normally", hurts: "with scattered delays" };

function summarizeAirport(airport, { departures, arrivals }) {
  const { recentDepartureDelay, departureDelay } = departures;
  const { recentArrivalDelay, arrivalDelay } = arrivals;
  const recentCount = recentDepartureDelay.flightCount + recentArrivalDelay.flightCount;
  const lateCount = recentDepartureDelay.lateCount + recentArrivalDelay.lateCount;
  const cancelledCount = departures.cancelledCount + arrivals.cancelledCount;
  const totalCount = cancelledCount + departureDelay.flightCount + arrivalDelay.flightCount;
  return {
    city: getCityName(airport),
    lateShare: recentCount < MIN_FLIGHT_COUNT ? 0 : lateCount / recentCount,
    cancelledShare: totalCount < MIN_FLIGHT_COUNT ? 0 : cancelledCount / totalCount,
  };
}

function findHighest(airports, field) {
  return airports.toSorted((left, right) => right[field] - left[field])[0];
}

function formatShare(share) {
  const tenths = Math.round(10 * share);
  return tenths === 10 ? "Nearly all" : `About ${tenths} in 10`;
}

function writeDisruption(airports) {
  const { city, lateShare } = findHighest(airports, "lateShare");
  if (lateShare >= NOTABLE_LATE_SHARE) {
    return `${formatShare(lateShare)} recent flights at ${city} have been late.`;
  }
  const mostCancelled = findHighest(airports, "cancelledShare");
  if (mostCancelled.cancelledShare < NOTABLE_CANCELLED_SHARE) return null;
  const share = formatShare(mostCancelled.cancelledShare);
  return `${share} recent flights at ${mostCancelled.city} have been cancelled.`;
}

/**
 * Names a cause of congestion other than an airport's own late or cancelled share, or returns null.
 */
function writeSlowdown({ origin, destination }, { operator, taxi, routes }) {
  const cities = `${getCityName(origin)} or ${getCityName(destination)}`;
  if (operator.cancelledShare >= NOTABLE_CANCELLED_SHARE) {
    return `Your airline has been cancelling flights today around ${cities}.`;
  }
  if (operator.delayMin >= NOTABLE_OPERATOR_DELAY_MIN) {
    return `Your airline has been running late today around ${cities}.`;
  }
  const taxiExcessMin = Math.max(taxi.taxiOutExcessMin, taxi.queueExcessMin);
  if (taxiExcessMin >= Math.max(NOTABLE_EXCESS_MIN, routes.directionOverrunMin)) {
    return `The queue for take-off at ${getCityName(origin)} is longer than usual.`;
  }
  if (routes.directionOverrunMin < NOTABLE_EXCESS_MIN) return null;
  return `Flights heading toward ${getCityName(destination)} are taking longer than usual today.`;
}

export function describeCongestion({ facts, inputs, effect }) {
  if (hasLanded(facts.flight)) return createDescription("Your flight has already landed.");
  const airports = ["origin", "destination"]
    .filter((end) => facts[end].congestion !== null)
    .map((end) => summarizeAirport(facts.flight[end], facts[end].congestion));
  if (airports.length === 0) return createUnknownDescription("No live airport data yet.");

  const disruption = writeDisruption(airports);
  const calmAirports = airports.filter((airport) => writeDisruption([airport]) === null);
  if (disruption !== null && (effect !== "helps" || calmAirports.length === 0)) {
    return createDescription(disruption);
  }
  const slowdown = effect === "hurts" ? writeSlowdown(facts.flight, inputs.congestion) : null;
  if (slowdown !== null) return createDescription(slowdown);

  const cities = calmAirports.map(({ city }) => city).join(" and ");
  const verb = calmAirports.length === 1 ? "is" : "are";
  const calmSentence = `${cities} ${verb} running ${ADVERB_BY_EFFECT[effect]}.`;
  return createDescription(joinSentences([calmSentence, disruption]));
}
