import assert from "node:assert/strict";
import { test } from "node:test";

import { findAircraftType } from "./aircraftTypes.js";

const TYPE_NAMES_BY_MODEL = {
  "Boeing 737-800 (winglets)": "Boeing 737-800",
  "737-8H4": "Boeing 737-800",
  "737-8": "Boeing 737 MAX 8",
  "Boeing 737 MAX 9": "Boeing 737 MAX 9",
  "737-924ER": "Boeing 737-900",
  "Boeing 777-300ER Passenger": "Boeing 777-300ER",
  "A321-271NX": "Airbus A321neo",
  "Airbus A320 NEO": "Airbus A320neo",
  "Airbus A350-1000": "Airbus A350-1000",
  "ERJ 170-200 LR": "Embraer E175",
  "Embraer 175": "Embraer E175",
  "CL-600-2B19": "Bombardier CRJ200",
  "De Havilland Canada DHC-8-400 Dash 8Q": "Dash 8-400",
};

for (const [model, expectedName] of Object.entries(TYPE_NAMES_BY_MODEL)) {
  test(`the model "${model}" is the ${expectedName}`, () => {
    assert.equal(findAircraftType({ typeCode: null, model }).typeName, expectedName);
  });
}

test("a type code outranks the model text", () => {
  assert.equal(findAircraftType({ typeCode: "B38M", model: "Boeing 737-800" }).typeCode, "B38M");
});

test("a family name does not imply a variant", () => {
  assert.equal(findAircraftType({ typeCode: null, model: "Boeing 737" }).typeCode, null);
});

test("a light aircraft has no type", () => {
  assert.equal(findAircraftType({ typeCode: "C172", model: "Cessna 172" }), null);
});
