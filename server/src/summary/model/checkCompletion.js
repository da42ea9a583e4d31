import { z } from "zod";

import { findLaterArrivalAdvice, findMisstatedRights, findOmittedRights } from "./checkAdvice.js";
import { findTime, findUnknownNumber, findUnknownTopic } from "./checkGrounding.js";
import { findUnknownName } from "./checkNames.js";
import { findReversedRoute } from "./checkRoute.js";
import { findContradiction, findOmittedStatus } from "./checkStatus.js";
import { joinFields } from "./promptFacts.js";

const partSchema = z.string().trim().min(10).max(450);
export const summaryTextSchema = z.object({
  happening: partSchema,
  expect: partSchema,
  todo: partSchema,
});

// Whole sentences in Latin script. The capital is required because names are found by theirs.
const PROSE_PATTERN = /^[\p{Lu}\d][\p{Script=Latin}\d .,;:!?%'’()/&–—-]*[.!?]$/u;
const LINK_PATTERN = /\/\/|\w\.[a-z]{2,}/;

function parseText(completion) {
  try {
    return summaryTextSchema.parse(JSON.parse(completion));
  } catch {
    return null;
  }
}

function findNonProsePart(text) {
  const isProse = (part) => PROSE_PATTERN.test(part) && !LINK_PATTERN.test(part);
  return Object.keys(text).find((partName) => !isProse(text[partName])) ?? null;
}

function findRejection(text, promptFacts, report) {
  const fullText = joinFields(text);
  const factsText = joinFields(promptFacts);
  const detailsByReason = {
    not_prose: findNonProsePart(text),
    time: findTime(fullText),
    unknown_number: findUnknownNumber(fullText, factsText),
    unknown_name: findUnknownName(fullText, factsText),
    // `todo` is exempt, because it can send the traveller to the origin airport.
    route_reversed: findReversedRoute(`${text.happening} ${text.expect}`, report.leg),
    status_contradicted: findContradiction(fullText, report),
    status_omitted: findOmittedStatus(text.happening, report.snapshot.status),
    later_arrival_advice: findLaterArrivalAdvice(fullText, text.todo),
    rights_misstated: findMisstatedRights(fullText, factsText),
    rights_omitted: findOmittedRights(text.todo, factsText),
    unknown_topic: findUnknownTopic(fullText, factsText),
  };
  const reason = Object.keys(detailsByReason).find((key) => detailsByReason[key] !== null);
  return reason === undefined ? null : { reason, detail: detailsByReason[reason] };
}

/** Returns `{ text, rejection }` for the model's raw `completion`. Exactly one of them is null. */
export function checkCompletion(completion, promptFacts, report) {
  const text = parseText(completion);
  if (text === null) {
    const detail = "expected JSON with the strings happening, expect and todo";
    return { text: null, rejection: { reason: "malformed", detail } };
  }
  const rejection = findRejection(text, promptFacts, report);
  return { text: rejection === null ? text : null, rejection };
}
