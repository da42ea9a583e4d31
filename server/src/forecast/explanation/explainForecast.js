import { FACTOR_KEYS } from "@chocks/core/prediction";

import { projectRotation } from "../../operations/projectRotation.js";
import { joinSentences } from "../../summary/sentences.js";
import { describeAdvisory } from "./describeAdvisory.js";
import { describeCongestion } from "./describeCongestion.js";
import { describeAircraftFactor, describeTimeOfDay, writeProgress } from "./describeFlight.js";
import { describeInbound, describeTurn } from "./describeRotation.js";
import { describeDestinationWeather, describeOriginWeather } from "./describeWeather.js";
import { measureContributions } from "./measureContributions.js";

// In log-odds: about two points at an on-time probability of 80%.
const MIN_NOTABLE_CONTRIBUTION = 0.12;
// Weights are shares of at least this total, so that slight effects get short bars.
const MIN_TOTAL_CONTRIBUTION = 1;
const MAX_REASON_COUNT = 2;

const FACTOR_DEFINITIONS = {
  inbound: { describe: describeInbound, subject: "the inbound flight" },
  turn: { describe: describeTurn, subject: "the inbound flight" },
  weather_origin: { describe: describeOriginWeather, subject: "the departure weather" },
  weather_dest: { describe: describeDestinationWeather, subject: "the arrival weather" },
  congestion: { describe: describeCongestion, subject: "airport congestion" },
  advisory: { describe: describeAdvisory, subject: "air traffic restrictions" },
  time_of_day: { describe: describeTimeOfDay, subject: "the schedule" },
  aircraft: { describe: describeAircraftFactor, subject: "the aircraft type" },
};
const listFormat = new Intl.ListFormat("en-GB", { type: "disjunction" });

function getEffect(contribution) {
  if (Math.abs(contribution) < MIN_NOTABLE_CONTRIBUTION) return "neutral";
  return contribution > 0 ? "hurts" : "helps";
}

function writeUnknownInputs(factors) {
  const unknownKeys = factors.filter(({ isKnown }) => !isKnown).map(({ key }) => key);
  if (unknownKeys.length === 0) return null;
  const isWeatherKey = (key) => key.startsWith("weather_");
  const isAllWeatherUnknown = unknownKeys.filter(isWeatherKey).length === 2;
  const subjects = unknownKeys.map((key) =>
    isAllWeatherUnknown && isWeatherKey(key) ? "the weather" : FACTOR_DEFINITIONS[key].subject,
  );
  return `We have no word yet on ${listFormat.format(new Set(subjects))}.`;
}

/** Returns the notable reasons, largest contribution first. The schedule is the fallback. */
function rankReasons(factors, progress) {
  const reasons = [progress, ...factors]
    .filter(({ contribution }) => getEffect(contribution) !== "neutral")
    .sort((left, right) => Math.abs(right.contribution) - Math.abs(left.contribution));
  return reasons.length > 0 ? reasons : factors.filter(({ key }) => key === "time_of_day");
}

/** The sentence on a tight turn is too long for a headline, so its cause stands in for it. */
function selectHeadline([leadingReason], factors) {
  const inbound = factors.find(({ key }) => key === "inbound");
  const isTurnCausedByInbound = leadingReason.effect === "hurts" && inbound.effect === "hurts";
  return (leadingReason.key === "turn" && isTurnCausedByInbound ? inbound : leadingReason).sentence;
}

/** Returns `{ headline, explanation, factors }` for a result of `predictDelay`. */
export function explainForecast(facts, delayPrediction, model) {
  const contributions = measureContributions(delayPrediction, model.ensemble);
  const context = { facts, inputs: delayPrediction.inputs, projection: projectRotation(facts) };
  const factors = FACTOR_KEYS.map((key) => {
    const effect = getEffect(contributions[key]);
    const description = FACTOR_DEFINITIONS[key].describe({ ...context, effect });
    return { key, effect, contribution: contributions[key], ...description };
  });
  const progress = { contribution: contributions.progress, sentence: writeProgress(context) };
  const reasons = rankReasons(factors, progress);
  const sentences = reasons.slice(0, MAX_REASON_COUNT).map(({ sentence }) => sentence);
  const totalContribution = Math.max(
    factors.reduce((total, { contribution }) => total + Math.abs(contribution), 0),
    MIN_TOTAL_CONTRIBUTION,
  );

  return {
    headline: selectHeadline(reasons, factors),
    explanation: joinSentences([...sentences, writeUnknownInputs(factors)]),
    factors: factors.map(({ key, effect, contribution, note, isKnown }) => {
      const weight = Math.round((100 * Math.abs(contribution)) / totalContribution) / 100;
      return { key, effect, weight, note, isKnown };
    }),
  };
}
