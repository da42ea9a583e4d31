import assert from "node:assert/strict";
import { test } from "node:test";

import { assertFields } from "../sources/testing/assertFields.js";
import { buildFacts, buildFlight } from "../testing/buildFacts.js";
import { describeAircraft } from "./describeAircraft.js";

function describeAssignedAircraft(carrierCode, typeCode, builtYear = null) {
  const aircraft = { registration: "N37502", typeCode, model: null, builtYear };
  return describeAircraft(buildFacts({ flight: buildFlight({ carrierCode }), aircraft }));
}

test("an assigned aircraft has its registration, type and year", () => {
  assertFields(describeAssignedAircraft("UA", "B39M", 2018), {
    registration: "N37502",
    typeCode: "B39M",
    typeName: "Boeing 737 MAX 9",
    builtYear: 2018,
  });
});

test("the timetable's model gives the type before an aircraft is assigned", () => {
  const flight = buildFlight({ registration: null, aircraftModel: "Airbus A321" });
  assertFields(describeAircraft(buildFacts({ flight })), { typeCode: "A321", builtYear: null });
});

test("a type outside the table keeps the source's name", () => {
  const flight = buildFlight({ aircraftModel: "COMAC C919" });
  assertFields(describeAircraft(buildFacts({ flight })), { typeName: "COMAC C919", binNote: null });
});

test("nothing is guessed about an unknown aircraft", () => {
  assert.deepEqual(describeAircraft(buildFacts({ flight: buildFlight({ registration: null }) })), {
    registration: null,
    typeCode: null,
    typeName: null,
    builtYear: null,
    chargingLikelihood: "unknown",
    binNote: null,
  });
});

const CHARGING_CASES = [
  ["DL", "A321", 2019, "likely"],
  ["LH", "A321", 2019, "possible"],
  ["F9", "A321", 2019, "unlikely"],
  ["LH", "A359", 2019, "likely"],
  ["UA", "E75L", 2019, "possible"],
  ["UA", "CRJ2", 2003, "unlikely"],
  ["WN", "B38M", 2024, "likely"],
  ["WN", "B38M", 2018, "possible"],
  ["WN", "B737", 2005, "unlikely"],
];

for (const [carrierCode, typeCode, builtYear, expected] of CHARGING_CASES) {
  test(`charging is ${expected} on ${carrierCode}'s ${typeCode} built in ${builtYear}`, () => {
    const { chargingLikelihood } = describeAssignedAircraft(carrierCode, typeCode, builtYear);
    assert.equal(chargingLikelihood, expected);
  });
}

test("a 50-seat jet warns that roller bags are checked", () => {
  assert.match(describeAssignedAircraft("UA", "CRJ2").binNote, /checked at the door/);
});
