import assert from "node:assert/strict";
import { test } from "node:test";

import { getLegId } from "../src/flights/flightRecord.js";
import { findAirport } from "../src/reference/airports.js";
import { createFlightSource } from "../src/sources/flights/flightSource.js";
import { assertFields } from "../src/sources/testing/assertFields.js";
import { startStubSource } from "../src/sources/testing/stubFeed.js";
import { readJsonRecording } from "./readRecording.js";

async function startSource(context, fileName, now) {
  const body = await readJsonRecording("aerodatabox", fileName);
  return (await startStubSource(context, createFlightSource, { body, now, reachDays: 180 })).source;
}

async function fetchDeltaLegs(context) {
  const source = await startSource(context, "flight-DL1572-two-legs.json", "2026-09-14T15:30Z");
  const query = { carrierCode: "DL", flightNumber: "1572", serviceDate: "2026-09-14" };
  return source.fetchFlightsByNumber(query);
}

test("DL 1572's first leg has the airline's estimates, not the provider's prediction", async (context) => {
  const [firstLeg] = await fetchDeltaLegs(context);
  assert.equal(getLegId(firstLeg), "DL-1572-2026-09-14-ATL");
  assertFields(firstLeg, {
    phase: "scheduled",
    airlineName: "Delta Air Lines",
    operatorCode: "DL",
    schedDep: Date.parse("2026-09-14T12:17-04:00"),
    estDep: Date.parse("2026-09-14T12:17-04:00"),
    actDep: null,
    schedArr: Date.parse("2026-09-14T13:22-05:00"),
    estArr: Date.parse("2026-09-14T12:48-05:00"),
    depTerminal: "S",
    depGate: null,
    registration: "N310DN",
    liveUpdatedAt: Date.parse("2026-09-14T15:28Z"),
  });
  assertFields(firstLeg.destination, {
    icao: "KIAH",
    city: "Houston",
    timeZone: "America/Chicago",
  });
});

test("DL 1572's second leg is a timetable entry with an unknown phase", async (context) => {
  const [, secondLeg] = await fetchDeltaLegs(context);
  assert.equal(getLegId(secondLeg), "DL-1572-2026-09-14-IAH");
  assertFields(secondLeg, { phase: null, estArr: null, registration: null, liveUpdatedAt: null });
});

test("BA 181 left 27 minutes late, and its takeoff time before that is discarded", async (context) => {
  const source = await startSource(context, "flight-BA181-arrived.json", "2026-08-24T20:00Z");
  const query = { registration: "G-STBG", serviceDate: "2026-08-24" };
  const [flight] = await source.fetchFlightsByRegistration(query);
  assert.equal(getLegId(flight), "BA-181-2026-08-24-LHR");
  assertFields(flight, {
    phase: "arrived",
    schedDep: Date.parse("2026-08-24T12:30+01:00"),
    actDep: Date.parse("2026-08-24T12:57+01:00"),
    actTakeoff: null,
    actLanding: Date.parse("2026-08-24T15:23-04:00"),
    actArr: Date.parse("2026-08-24T15:26-04:00"),
    registration: "G-STBG",
  });
});

test("QR 557 departs on its local date, and has no registration after arrival", async (context) => {
  const fileName = "flight-QR557-left-late-no-registration.json";
  const source = await startSource(context, fileName, "2026-07-12T03:00Z");
  const query = { carrierCode: "QR", flightNumber: "557", serviceDate: "2026-07-12" };
  const [flight] = await source.fetchFlightsByNumber(query);
  assertFields(flight, {
    serviceDate: "2026-07-12",
    phase: "arrived",
    actDep: Date.parse("2026-07-11T23:00Z"),
    actLanding: Date.parse("2026-07-12T01:45Z"),
    actArr: Date.parse("2026-07-12T01:58Z"),
    depGate: "76",
    registration: null,
    aircraftModel: "Airbus A350-1000",
  });
});

test("Charlotte's board rows get their own airport and the regional operator", async (context) => {
  const source = await startSource(context, "airport-departures-CLT.json", "2026-10-29T09:00Z");
  const { departures, arrivals } = await source.fetchAirportBoard({
    airport: findAirport("CLT"),
    startsAt: Date.parse("2026-10-29T09:00Z"),
    endsAt: Date.parse("2026-10-29T12:00Z"),
  });
  assert.deepEqual(departures.map(getLegId), ["AA-1165-2026-10-29-CLT", "UA-6279-2026-10-29-CLT"]);
  assertFields(departures[1], { operatorCode: "YV", estArr: null, actLanding: null });
  assertFields(departures[1].destination, { iata: "IAD", countryCode: "US" });
  assert.deepEqual(arrivals, []);
});
