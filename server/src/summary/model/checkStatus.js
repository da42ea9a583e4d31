import { getCurrentDelayMin, hasDeparted, isLate, isRunningLate } from "@chocks/core/status";

import { getExpectedDelayMin } from "../situation.js";
import { extractQuantities, normalizeNumbers } from "./quantities.js";

const CLAUSE_BOUNDARY_PATTERN = /[.,;:!?\n]| (?:and|but|so|because|as|while|since) /;
// A condition, or a remark on other flights, makes no claim about this one.
const IGNORED_CLAUSE_PATTERN =
  /^\s*(if|once|when|until|unless)\b|recent flights|(arrivals at|departures from) /;
const INBOUND_CLAUSE_PATTERN = /\b(aircraft|plane|inbound|incoming)\b/;
const ADVERB_PATTERN = / (now|currently|still|already|just|safely|right|slightly|officially)\b/g;
// Opens a statement about the arrival: "will reach Denver about 35", "landed in Denver".
const ARRIVAL_SOURCE = String.raw`((\b(will|should|likely|expect|expected)|'ll)( to)? (arrive|land|reach|be)|\b(arrived|landed|reached))( \S+){0,7}`;

function isOperating({ status }) {
  return status !== "cancelled" && status !== "diverted";
}

// `isTrue` takes a snapshot or a rotation leg with `expectedDelayMin` added, and the clause.
const CLAIMS = [
  { pattern: /cancel|called off/, isTrue: ({ status }) => status === "cancelled" },
  { pattern: /diver(t|sion)|rerouted|turned back/, isTrue: ({ status }) => status === "diverted" },
  { pattern: /(not|n't|never|no longer) (been )?(cancel|divert)/, isTrue: isOperating },
  {
    pattern: /\b(is|are|started|begun) boarding|boarding (has (begun|started)|is (open|under))/,
    isTrue: ({ status }) => status === "boarding",
  },
  {
    pattern: /(?<!not |n't |yet )\b(departed|took off|taken off)|\b(has|flight|it|\d+) left\b/,
    isTrue: ({ status }) => hasDeparted(status),
  },
  {
    pattern: /\b(is|are) (in the air|airborne|en route|in flight|on its way)/,
    isTrue: ({ status }) => ["departed", "airborne", "diverted"].includes(status),
  },
  {
    pattern: /(?<!not |n't |yet )\b(landed|arrived|touched down|reached)\b/,
    isTrue: ({ status }) => status === "landed" || status === "arrived",
  },
  {
    pattern:
      /(not|n't) (yet )?(left|departed)|\b(will|yet to|about to|waiting to) (depart|leave)\b/,
    isTrue: (leg) => isOperating(leg) && !hasDeparted(leg.status),
  },
  {
    pattern: /(not|n't) (yet )?landed|\b(will|should|yet to|about to|expected to) land\b/,
    isTrue: ({ status }) => !["landed", "arrived", "cancelled"].includes(status),
  },
  {
    pattern: /\b(is|are|remains|running|operating) (on[ -](time|schedule|track)|normally)/,
    isTrue: (leg) => isOperating(leg) && !isRunningLate(leg),
  },
  {
    pattern: /\bno delays?\b|(not|n't|no longer) (been |running )?(delayed|late)\b/,
    isTrue: (leg) => isOperating(leg) && !isRunningLate(leg),
  },
  {
    pattern: /\b(depart|departs|departed|leave|leaves|left)( [\p{L}-]+){0,2} on (time|schedule)/u,
    isTrue: ({ status, depDelayMin }) =>
      status !== "cancelled" && status !== "delayed" && !isLate(depDelayMin),
  },
  {
    pattern: /(?<!not |n't )\b(is|are|been|was) (delayed|late|running late|behind schedule)\b/,
    isTrue: (leg) => isRunningLate(leg) || isLate(leg.depDelayMin),
  },
  {
    pattern: /\b(delayed|(moved|pushed|put) back)( by| for| about)* \d/,
    isTrue: ({ depDelayMin, arrDelayMin }, clause) =>
      [depDelayMin, arrDelayMin].includes(extractQuantities(clause)[0]?.value),
  },
  {
    pattern: new RegExp(`${ARRIVAL_SOURCE} (on time|on schedule|early)|expect an on-time`),
    isTrue: (leg) => isOperating(leg) && !isLate(leg.expectedDelayMin),
  },
  {
    pattern: new RegExp(`${ARRIVAL_SOURCE} (minutes?|hours?) (early|ahead)`),
    isTrue: ({ expectedDelayMin }) => expectedDelayMin !== null && expectedDelayMin < 0,
  },
  {
    pattern: new RegExp(`${ARRIVAL_SOURCE} (late|behind)\\b`),
    isTrue: (leg) => isLate(leg.expectedDelayMin),
  },
];

// "What's happening" must state these statuses.
const REQUIRED_PATTERNS_BY_STATUS = {
  cancelled: /cancel/i,
  diverted: /diver(t|sion)/i,
  delayed: /delay|\blate\b|behind|(moved|pushed|put) back/i,
};

function splitClauses(text) {
  const normalizedText = normalizeNumbers(text).replaceAll("’", "'").replace(ADVERB_PATTERN, "");
  const clauses = normalizedText.split(CLAUSE_BOUNDARY_PATTERN);
  return clauses.filter((clause) => !IGNORED_CLAUSE_PATTERN.test(clause));
}

/** Before departure, a clause about "the aircraft" describes the inbound leg. */
function isClaimTrue(claim, clause, { snapshot, prediction, ops }) {
  const inbound = hasDeparted(snapshot.status) ? null : (ops?.inbound ?? null);
  if (inbound !== null && INBOUND_CLAUSE_PATTERN.test(clause)) {
    return claim.isTrue({ ...inbound, expectedDelayMin: getCurrentDelayMin(inbound) }, clause);
  }
  const expectedDelayMin = getExpectedDelayMin({ prediction, snapshot });
  return claim.isTrue({ ...snapshot, expectedDelayMin }, clause);
}

/** Returns the first clause of `text` that contradicts the status in `report`, or null. */
export function findContradiction(text, report) {
  const falseClause = splitClauses(text).find((clause) =>
    CLAIMS.some((claim) => claim.pattern.test(clause) && !isClaimTrue(claim, clause, report)),
  );
  return falseClause?.trim() ?? null;
}

/** Returns `status` if `happening` fails to state a cancellation, diversion or delay, else null. */
export function findOmittedStatus(happening, status) {
  const requiredPattern = REQUIRED_PATTERNS_BY_STATUS[status];
  return requiredPattern === undefined || requiredPattern.test(happening) ? null : status;
}
