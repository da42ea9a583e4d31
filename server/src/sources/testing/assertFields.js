import assert from "node:assert/strict";

/** Asserts that `actual` has the fields of `expected`. Its other fields are ignored. */
export function assertFields(actual, expected, message) {
  const actualFields = Object.keys(expected).map((name) => [name, actual[name]]);
  assert.deepEqual(Object.fromEntries(actualFields), expected, message);
}
