import assert from "node:assert/strict";
import { test } from "node:test";

import { findAirport } from "../../reference/airports.js";
import { assertFields } from "../testing/assertFields.js";
import { airportSchema } from "./parseAirport.js";

test("an airport with only an IATA code is completed from reference data", () => {
  assert.deepEqual(airportSchema.parse({ iata: "ORD" }), findAirport("ORD"));
});

test("an airport with only an ICAO code is completed from reference data", () => {
  assert.deepEqual(airportSchema.parse({ icao: "KORD" }), findAirport("ORD"));
});

test("an airport that reference data lacks keeps the feed's own fields", () => {
  const fields = { iata: "ZZQ", name: "New Field", countryCode: "pt", timeZone: "Europe/Lisbon" };
  assertFields(airportSchema.parse(fields), { ...fields, countryCode: "PT", latitude: null });
});

test("an invalid time zone is replaced by the reference one", () => {
  const airport = airportSchema.parse({ iata: "ORD", timeZone: "Central" });
  assert.equal(airport.timeZone, "America/Chicago");
});

test("an airport with only a name is rejected", () => {
  assert.equal(airportSchema.safeParse({ name: "Unknown" }).success, false);
});
