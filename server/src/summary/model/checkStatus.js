import { getCurrentDelayMin, hasDeparted, isLate } from "@chocks/core/status";

const CLAUSE_BOUNDARY_PATTERN = /[.,;:!?\n]| (?:and|but|so|because|as|while|since) /;
const CONDITIONAL_CLAUSE_PATTERN = /^\s*(if|once|when|until|unless)\b/;
const INBOUND_CLAUSE_PATTERN = /\b(aircraft|plane|inbound|incoming)\b/;
const ADVERB_PATTERN = / (now|currently|still|already|just|safely|right|slightly|officially)\b/g;

function isRunningLate(leg) {
  return leg.status === "delayed" || isLate(getCurrentDelayMin(leg));
}

function isOperating({ status }) {
  return status !== "cancelled" && status !== "diverted";
}

// `isTrue` takes a snapshot or a rotation leg, plus the arrival delay expected for it or null.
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
    pattern:
      /(\b(will|should|likely|expect|expected)\b|'ll)( to)? (arrive|land|reach|be)( [\p{L}-]+){0,3} (on time|on schedule)|\b(arrived|landed|reached)( [\p{L}-]+){0,3} (on time|early)/u,
    isTrue: (leg, arrDelayMin) => isOperating(leg) && !isLate(arrDelayMin),
  },
  {
    pattern: /\b(arrived?|land(ed)?|reach(ed)?)\b.* (minutes?|hours?) (early|ahead)/,
    isTrue: (_leg, arrDelayMin) => arrDelayMin !== null && arrDelayMin < 0,
  },
];

// "What's happening" must state these statuses.
const REQUIRED_PATTERNS_BY_STATUS = {
  cancelled: /cancel/i,
  diverted: /diver(t|sion)/i,
  delayed: /delay|\blate\b|behind|(moved|pushed|put) back/i,
};

function splitClauses(text) {
  const normalizedText = text.toLowerCase().replaceAll("’", "'").replace(ADVERB_PATTERN, "");
  const clauses = normalizedText.split(CLAUSE_BOUNDARY_PATTERN);
  return clauses.filter((clause) => !CONDITIONAL_CLAUSE_PATTERN.test(clause));
}

/** Before departure, a clause about "the aircraft" describes the inbound leg. */
function isClaimTrue(claim, clause, { snapshot, prediction, ops }) {
  const inbound = hasDeparted(snapshot.status) ? null : (ops?.inbound ?? null);
  if (inbound !== null && INBOUND_CLAUSE_PATTERN.test(clause)) {
    return claim.isTrue(inbound, inbound.arrDelayMin);
  }
  return claim.isTrue(snapshot, prediction?.delayP50 ?? snapshot.arrDelayMin);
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
