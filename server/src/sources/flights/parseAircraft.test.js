import assert from "node:assert/strict";
import { test } from "node:test";

import { startFlightSource } from "../testing/flightRows.js";

async function fetchAircraft(context, body) {
  const { source } = await startFlightSource(context, body);
  return source.fetchAircraft({ registration: "G-TTNA" });
}

test("the year built is the first flight, not the delivery to a later owner", async (context) => {
  const aircraft = await fetchAircraft(context, {
    reg: "G-TTNA",
    icaoCode: "A20N",
    typeName: "Airbus A320 NEO",
    firstFlightDate: "2018-03-20",
    deliveryDate: "2024-04-10",
  });
  assert.deepEqual(aircraft, {
    registration: "G-TTNA",
    typeCode: "A20N",
    model: "Airbus A320 NEO",
    builtYear: 2018,
  });
});

test("without dates, the year built follows from the age", async (context) => {
  const aircraft = await fetchAircraft(context, { reg: "G-TTNA", ageYears: 8.8 });
  assert.equal(aircraft.builtYear, 2018);
});

test("the registration date is not a year built", async (context) => {
  const aircraft = await fetchAircraft(context, { reg: "G-TTNA", registrationDate: "2024-04-10" });
  assert.equal(aircraft.builtYear, null);
});

test("an unknown registration (204) is null", async (context) => {
  assert.equal(await fetchAircraft(context, undefined), null);
});
