import assert from "node:assert/strict";
import { test } from "node:test";

import { formatLegId, parseLegId } from "./legId.js";

test("a leg id round-trips", () => {
  const fields = {
    carrierCode: "B6",
    flightNumber: "919A",
    serviceDate: "2027-01-07",
    originIata: "JFK",
  };
  assert.deepEqual(parseLegId(formatLegId(fields)), fields);
});

for (const legId of [
  "UA-1-2027-02-30-ORD",
  "UA-01-2027-01-07-ORD",
  "UA-1-2027-01-07",
  "../health",
]) {
  test(`${legId} is not a leg id`, () => {
    assert.equal(parseLegId(legId), null);
  });
}
