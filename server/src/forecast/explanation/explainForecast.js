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
const USUAL_ON_TIME_PERCENT = 80;
const GENERAL_KEYS = ["time_of_day", "aircraft"];
const FAIR_ON_TIME_PERCENT = 70;
const AIRCRAFT_SUBJECT_PATTERN = /^Your aircraft/;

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
  const reasons = [progress, ...factors.filter(({ isKnown }) => isKnown)]
    .filter(({ contribution }) => getEffect(contribution) !== "neutral")
    .sort((left, right) => Math.abs(right.contribution) - Math.abs(left.contribution));
  return reasons.length > 0 ? reasons : factors.filter(({ key }) => key === "time_of_day");
}

/**
 * Returns the strongest reason that agrees with the odds, preferring today's facts to general ones.
 */
function selectHeadline(reasons, factors, onTimeProb) {
  const expectedEffect = onTimeProb >= USUAL_ON_TIME_PERCENT ? "helps" : "hurts";
  const agreeingReasons = reasons.filter(
    ({ effect }) => effect === expectedEffect || effect === null,
  );
  const reason =
    agreeingReasons.find(({ key }) => !GENERAL_KEYS.includes(key)) ?? agreeingReasons[0];
  if (reason === undefined) {
    return onTimeProb >= FAIR_ON_TIME_PERCENT
      ? "Nothing points to a delay so far."
      : "No single cause of delay stands out.";
  }
  // The sentence on a tight turn is too long for a headline, so its cause replaces it.
  const inbound = factors.find(({ key }) => key === "inbound");
  const isCausedByInbound =
    reason.key === "turn" && [reason, inbound].every(({ effect }) => effect === "hurts");
  return (isCausedByInbound ? inbound : reason).sentence;
}

function writeReasons([firstReason, secondReason]) {
  if (secondReason === undefined) return firstReason.sentence;
  const secondSentence = AIRCRAFT_SUBJECT_PATTERN.test(firstReason.sentence)
    ? secondReason.sentence.replace(AIRCRAFT_SUBJECT_PATTERN, "It")
    : secondReason.sentence;
  return joinSentences([firstReason.sentence, secondSentence]);
}

function getWeight({ contribution, effect }, totalContribution) {
  const percent = Math.round((100 * Math.abs(contribution)) / totalContribution);
  return Math.max(percent, effect === "neutral" ? 0 : 1) / 100;
}

/** Returns `{ headline, explanation, factors }` for a result of `predictDelay`. */
export function explainForecast(facts, delayPrediction, model) {
  const contributions = measureContributions(delayPrediction, model.ensembles);
  const context = { facts, inputs: delayPrediction.inputs, projection: projectRotation(facts) };
  const factors = FACTOR_KEYS.map((key) => {
    const effect = getEffect(contributions[key]);
    const description = FACTOR_DEFINITIONS[key].describe({ ...context, effect });
    return { key, effect, contribution: contributions[key], ...description };
  });
  const progress = {
    key: null,
    effect: null,
    contribution: contributions.progress,
    sentence: writeProgress(context),
  };
  const reasons = rankReasons(factors, progress);
  const totalContribution = Math.max(
    factors.reduce((total, { contribution }) => total + Math.abs(contribution), 0),
    MIN_TOTAL_CONTRIBUTION,
  );

  return {
    headline: selectHeadline(reasons, factors, delayPrediction.onTimeProb),
    explanation: joinSentences([writeReasons(reasons), writeUnknownInputs(factors)]),
    factors: factors.map(({ key, effect, contribution, note, isKnown }) => {
      const weight = getWeight({ contribution, effect }, totalContribution);
      return { key, effect, weight, note, isKnown };
    }),
  };
}
