import assert from "node:assert/strict";
import { test } from "node:test";

import { addDaysToDate } from "@chocks/core/serviceDate";
import { isLate } from "@chocks/core/status";
import { getMinutesBetween, MS_PER_MINUTE } from "@chocks/core/time";
import { getLegId } from "@chocks/server/flights/flightRecord";
import { getLocalDate } from "@chocks/server/reference/localTime";

import { createAirline } from "./createAirline.js";
import { listExampleFlights } from "./listExampleFlights.js";

const START_TIME = Date.parse("2027-01-07T00:00:00Z");
// A step of 59 minutes visits every hour of the day and every minute of the hour.
const SAMPLE_TIMES = Array.from(
  { length: 60 },
  (_, index) => START_TIME + index * 59 * MS_PER_MINUTE,
);
const DAILY_FLIGHT = { carrierCode: "XY", flightNumber: "123", serviceDate: "2027-01-07" };

function isPostedLate(flight) {
  return isLate(getMinutesBetween(flight.schedDep, flight.estDep));
}

const PREDICATES_BY_LABEL = {
  "On time": ({ flight }) => flight.phase === "scheduled" && !isPostedLate(flight),
  Delayed: ({ flight }) => flight.phase === "scheduled" && isPostedLate(flight),
  Airborne: ({ flight }) => flight.phase === "airborne",
  Arrived: ({ flight }) => flight.phase === "arrived",
  Cancelled: ({ flight }) => flight.phase === "cancelled",
  Diverted: ({ flight }) => flight.phase === "diverted",
  "Two legs, one number": ({ legCount }) => legCount === 2,
  Overnight: ({ flight }) =>
    getLocalDate(flight.schedArr, flight.destination.timeZone) > flight.serviceDate,
  "Waiting on a late inbound": ({ flight, rotation }) =>
    !isPostedLate(flight) && rotation.some((leg) => leg.phase === "airborne" && isPostedLate(leg)),
};

async function fetchExample(flightSource, label, now) {
  const example = listExampleFlights(now).find((candidate) => candidate.label === label);
  const flights = await flightSource.fetchFlightsByNumber(example.flight);
  const [{ registration, serviceDate }] = flights;
  const rotations = await Promise.all(
    [addDaysToDate(serviceDate, -1), serviceDate].map((date) =>
      flightSource.fetchFlightsByRegistration({ registration, serviceDate: date }),
    ),
  );
  return { flight: flights[0], legCount: flights.length, rotation: rotations.flat() };
}

for (const [label, isInState] of Object.entries(PREDICATES_BY_LABEL)) {
  test(`the example "${label}" is in that state at every hour`, async () => {
    let now;
    const { sources } = createAirline({ clock: { now: () => now } });
    for (now of SAMPLE_TIMES) {
      const example = await fetchExample(sources.flights, label, now);
      assert.ok(isInState(example), `wrong state at ${new Date(now).toISOString()}`);
    }
  });
}

for (const dayOffset of [-1, 0, 66, 304, 330]) {
  test(`XY 123 exists ${dayOffset} days from today`, async () => {
    const { sources } = createAirline({ clock: { now: () => START_TIME } });
    const serviceDate = addDaysToDate(DAILY_FLIGHT.serviceDate, dayOffset);
    const flights = await sources.flights.fetchFlightsByNumber({ ...DAILY_FLIGHT, serviceDate });
    assert.deepEqual(flights.map(getLegId), [`XY-123-${serviceDate}-ORD`]);
  });
}

test("a change appears in the next fetch", async () => {
  const airline = createAirline({ clock: { now: () => START_TIME } });
  airline.changeFlight("XY-123-2027-01-07-ORD", "cancel");
  const [flight] = await airline.sources.flights.fetchFlightsByNumber(DAILY_FLIGHT);
  assert.equal(flight.phase, "cancelled");
});
