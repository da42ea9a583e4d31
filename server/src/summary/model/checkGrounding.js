// Each function returns the first fragment of `text` that `factsText` does not support, or null.
import {
  extractQuantities,
  includesQuantity,
  maskQuantities,
  normalizeNumbers,
} from "./quantities.js";

// The facts hold no clock time or date, because the server does not know the reader's time mode.
const TIME_PATTERN =
  /\d:\d\d|\d ?[ap]\.?m\b|\b(o.clock|noon|midday|midnight|tonight|tomorrow|yesterday|(mon|tues|wednes|thurs|fri|satur|sun)day|morning|afternoon|evening|(half|quarter) (past|to))\b/;
const UNCHECKABLE_AMOUNT_PATTERN =
  /[$€£°]|\b(hundreds?|thousands?|dozens?|twice|double|thirds?|quarters?|hours|knots?|kt|mph|km|miles?|feet|degrees|dollars|euros|pounds)\b/;
// A ratio, a gate or terminal with its label, or any other word that contains a digit.
const IDENTIFIER_PATTERN =
  /\d+ in \d+|\b(gate|terminal|concourse) ([a-z]?\d\w*|[b-z]\b)|\p{L}*\p{N}[\p{L}\p{N}]*/gu;
const RATIO_PATTERN = /(\d+)[ -](?:times? |flights? )?(?:in|out of)[ -](\d+)/g;
const CODE_SPACING_PATTERN = /\b([a-z]{2,3})(\d+)/g;

// Causes, conditions and remedies. Text may mention one only if the facts do.
// prettier-ignore
const TOPIC_PATTERNS = [
  /storm|thunder|lightning/, /\b(rain|shower|drizzl)/, /\b(snow|blizzard|sleet)/, /\b(fog|mist\b)/,
  /wind(s|y)?\b|\bgust/, /\b(de-?)?(ice|icy|icing)\b|frost/, /\bhail/, /hurricane|tornado|typhoon/,
  /turbulen/, /\bsunny|clear sk/, /mechanical|maintenance|technical|engine\b/, /\bstrike/,
  /emergency|medical|accident|crash/, /\b(crew|pilot|staffing)/, /ground stop/, /air traffic/,
  /weather/, /today/, /refund|money back|reimburs/, /compensat/, /voucher|hotel|upgrade|lounge/,
  /\b(food|meal)/,
];

export function findTime(text) {
  return TIME_PATTERN.exec(normalizeNumbers(text))?.[0] ?? null;
}

function extractIdentifiers(text) {
  const canonicalText = maskQuantities(text)
    .replace(RATIO_PATTERN, "$1 in $2")
    .replace(CODE_SPACING_PATTERN, "$1 $2");
  return canonicalText.match(IDENTIFIER_PATTERN) ?? [];
}

export function findUnknownNumber(text, factsText) {
  const knownQuantities = extractQuantities(factsText);
  const unknownQuantity = extractQuantities(text).find(
    (quantity) => !includesQuantity(knownQuantities, quantity),
  );
  if (unknownQuantity) return `${unknownQuantity.value} ${unknownQuantity.unit}`;

  const knownIdentifiers = extractIdentifiers(factsText);
  return (
    extractIdentifiers(text).find((identifier) => !knownIdentifiers.includes(identifier)) ??
    UNCHECKABLE_AMOUNT_PATTERN.exec(maskQuantities(text))?.[0] ??
    null
  );
}

export function findUnknownTopic(text, factsText) {
  const lowerCaseText = text.toLowerCase();
  const lowerCaseFacts = factsText.toLowerCase();
  const unknownPattern = TOPIC_PATTERNS.find(
    (pattern) => pattern.test(lowerCaseText) && !pattern.test(lowerCaseFacts),
  );
  return unknownPattern?.exec(lowerCaseText)[0] ?? null;
}
