import { IATA_CODE_BY_ICAO_CODE } from "./carrierCodes.js";

const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_CODE_POINT_OFFSET = 0xfee0;
const SEPARATOR_PATTERN = /[\s\u200B-\u200F\u2010-\u2015\u2212\-_./#]+/g;
// An IATA code has two characters, at least one a letter. An ICAO code has three letters.
const FLIGHT_CODE_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z]) ?0*([1-9]\d{0,3}) ?([A-Z]?)$/;

function convertFullWidthCharacter(character) {
  return String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_CODE_POINT_OFFSET);
}

/** Parses typed text such as "ua-0123" to `{ carrierCode, flightNumber }`, or null if invalid. */
export function parseFlightCode(text) {
  const normalizedText = text
    .replace(FULL_WIDTH_PATTERN, convertFullWidthCharacter)
    .replace(SEPARATOR_PATTERN, " ")
    .trim()
    .toUpperCase();
  const match = FLIGHT_CODE_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, carrierCode, digits, suffix] = match;
  return {
    carrierCode: IATA_CODE_BY_ICAO_CODE[carrierCode] ?? carrierCode,
    flightNumber: digits + suffix,
  };
}

export function formatFlightCode({ carrierCode, flightNumber }) {
  return `${carrierCode} ${flightNumber}`;
}
