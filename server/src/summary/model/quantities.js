// Extracts durations, percentages and other numbers from English text, whether in digits or words.

// prettier-ignore
const UNIT_WORDS = [
  "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
  "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
];
const TENS_WORDS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"];

const TENS_PATTERN = new RegExp(
  `\\b(${TENS_WORDS.join("|")})(?:[ -](${UNIT_WORDS.slice(1, 10).join("|")}))?\\b`,
  "g",
);
// "One" after a determiner or an adjective is a pronoun: "this one", "a new one".
const UNITS_PATTERN = new RegExp(
  `\\b(?!(?<=\\b(?:this|that|the|no|new|next|later|another) )one\\b(?![ -](?:hour|minute)))(${UNIT_WORDS.join("|")})\\b`,
  "g",
);

const DURATION_IDIOMS = [
  [/\b(?:an|1) hour and a half\b/g, "90 minutes"],
  [/\b(\d+) and a half hours\b/g, "$1.5 hours"],
  [/\bhalf(?: an |[ -])hour\b/g, "30 minutes"],
  [/\ba quarter of an hour\b/g, "15 minutes"],
  [/\b(?:an|another|an extra) hour\b/g, "1 hour"],
];

const HOURS_SOURCE = String.raw`(?<hours>\d+(?:\.\d+)?)[ -]?(?:hours?|hrs?|h)\b`;
const MINUTES_UNIT_SOURCE = String.raw`[ -]?(?:minutes?|mins?)\b`;
const QUANTITY_PATTERN = new RegExp(
  [
    String.raw`\b${HOURS_SOURCE}(?:(?: and |[ -])(?<extraMinutes>\d+)${MINUTES_UNIT_SOURCE})?`,
    String.raw`\b(?<minutes>\d+)${MINUTES_UNIT_SOURCE}`,
    String.raw`\b(?<percent>\d+) ?(?:%|per ?cent\b)`,
  ].join("|"),
  "g",
);

function convertTens(_match, tensWord, unitWord = "zero") {
  return String(20 + 10 * TENS_WORDS.indexOf(tensWord) + UNIT_WORDS.indexOf(unitWord));
}

/** Returns `text` in lower case with numbers in digits: "Half an hour" becomes "30 minutes". */
export function normalizeNumbers(text) {
  const digitText = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(TENS_PATTERN, convertTens)
    .replace(UNITS_PATTERN, (word) => String(UNIT_WORDS.indexOf(word)));
  return DURATION_IDIOMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    digitText,
  );
}

function parseQuantity({ hours = 0, extraMinutes = 0, minutes = 0, percent }) {
  if (percent !== undefined) return { unit: "percent", value: Number(percent) };
  return { unit: "minutes", value: Number(hours) * 60 + Number(extraMinutes) + Number(minutes) };
}

/** Returns each duration and percentage in `text` as `{ unit, value }`, in order. */
export function extractQuantities(text) {
  const matches = [...normalizeNumbers(text).matchAll(QUANTITY_PATTERN)];
  return matches.map((match) => parseQuantity(match.groups));
}

/** Returns the normalized `text` with "#" in place of each duration and percentage. */
export function maskQuantities(text) {
  return normalizeNumbers(text).replace(QUANTITY_PATTERN, "#");
}

export function includesQuantity(quantities, { unit, value }) {
  return quantities.some((quantity) => quantity.unit === unit && quantity.value === value);
}
