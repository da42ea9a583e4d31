import assert from "node:assert/strict";
import { test } from "node:test";

import { formatFlightCode, parseFlightCode } from "./flightCode.js";

const VALID_CASES = [
  ["ua123", "UA 123"],
  ["UA 0123", "UA 123"],
  ["UA-123", "UA 123"],
  [" ual 123 ", "UA 123"],
  ["UA\u00A0123", "UA 123"],
  ["ＵＡ１２３", "UA 123"],
  ["B6919", "B6 919"],
  ["9W 12", "9W 12"],
  ["U2 8501", "U2 8501"],
  ["BA 2490A", "BA 2490A"],
  ["SKW5501", "SKW 5501"],
];

for (const [text, expectedCode] of VALID_CASES) {
  test(`${JSON.stringify(text)} parses as ${expectedCode}`, () => {
    assert.equal(formatFlightCode(parseFlightCode(text)), expectedCode);
  });
}

for (const text of ["", "UA", "123", "UA 0", "UA 12345", "United 123", "UA 1 23"]) {
  test(`${JSON.stringify(text)} is not a flight code`, () => {
    assert.equal(parseFlightCode(text), null);
  });
}
