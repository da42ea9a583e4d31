import { splitSentences } from "../sentences.js";

// The inbound flies to the origin, and a diversion or an advisory can involve either airport.
const OTHER_ROUTE_PATTERN = /\b(aircraft|plane|inbound|incoming|flights|departures|back to)\b/i;
const REVERSED_ROUTE_PATTERNS = [
  /\b(from|out of|left|leaves?|leaving|depart(s|ed|ing)?) <destination>/i,
  /\b(to|bound for|reach(es|ed|ing)?|(arriv|land)\w* (in|at)) <origin>/i,
];

function maskAirports(text, { originCity, originIata, destCity, destIata }) {
  const replacements = [
    { name: originCity, placeholder: "<origin>" },
    { name: originIata, placeholder: "<origin>" },
    { name: destCity, placeholder: "<destination>" },
    { name: destIata, placeholder: "<destination>" },
  ].filter(({ name }) => name !== null);
  // One name can contain another, so the longest is replaced first.
  replacements.sort((first, second) => second.name.length - first.name.length);
  return replacements.reduce(
    (maskedText, { name, placeholder }) => maskedText.replaceAll(name, placeholder),
    text,
  );
}

/** Returns the first sentence in which `leg` leaves its destination or reaches its origin, or null. */
export function findReversedRoute(text, leg) {
  if (leg.originCity !== null && leg.originCity === leg.destCity) return null;
  const reversedSentence = splitSentences(maskAirports(text, leg))
    .filter((sentence) => !OTHER_ROUTE_PATTERN.test(sentence))
    .find((sentence) => REVERSED_ROUTE_PATTERNS.some((pattern) => pattern.test(sentence)));
  return reversedSentence ?? null;
}
