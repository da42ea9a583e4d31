import { test } from "node:test";

import { assertFields } from "../testing/assertFields.js";
import { buildRow, buildTime, fetchFlights, parseUtc } from "../testing/flightRows.js";

const CASES = {
  "a revised time before departure is an estimate": {
    row: { departure: { revisedTime: buildTime("10:40") } },
    expected: { phase: "scheduled", estDep: parseUtc("10:40"), actDep: null },
  },
  "a revised time that has passed is still an estimate while the status is Expected": {
    timeOfDay: "11:00",
    row: { departure: { revisedTime: buildTime("10:40") } },
    expected: { estDep: parseUtc("10:40"), actDep: null },
  },
  "en route, the revised departure is actual and the revised arrival is an estimate": {
    timeOfDay: "11:00",
    row: {
      status: "EnRoute",
      departure: { revisedTime: buildTime("10:20") },
      arrival: { revisedTime: buildTime("13:00") },
    },
    expected: {
      phase: "airborne",
      actDep: parseUtc("10:20"),
      estArr: parseUtc("13:00"),
      actArr: null,
    },
  },
  "runway times beside gate times: gate is compared with gate": {
    timeOfDay: "14:00",
    row: {
      status: "Arrived",
      departure: { revisedTime: buildTime("10:02"), runwayTime: buildTime("10:31") },
      arrival: { runwayTime: buildTime("12:52"), revisedTime: buildTime("13:04") },
    },
    expected: {
      actDep: parseUtc("10:02"),
      actTakeoff: parseUtc("10:31"),
      actLanding: parseUtc("12:52"),
      actArr: parseUtc("13:04"),
    },
  },
  "a takeoff time copied into the revised time is not a late gate departure": {
    timeOfDay: "11:00",
    row: {
      status: "Departed",
      departure: { revisedTime: buildTime("10:25"), runwayTime: buildTime("10:25") },
    },
    expected: { phase: "airborne", estDep: null, actDep: null, actTakeoff: parseUtc("10:25") },
  },
  "a takeoff expected three hours late gives a gate estimate, so the flight is not on time": {
    row: { departure: { revisedTime: buildTime("13:00"), runwayTime: buildTime("13:00") } },
    expected: { estDep: parseUtc("12:30"), actTakeoff: null },
  },
  "a takeoff before the gate departure is discarded": {
    timeOfDay: "10:30",
    row: {
      status: "Departed",
      departure: { revisedTime: buildTime("10:27"), runwayTime: buildTime("09:40") },
    },
    expected: { phase: "departed", actDep: parseUtc("10:27"), actTakeoff: null },
  },
  "a gate arrival before the landing is an outdated estimate, not an on-time arrival": {
    timeOfDay: "15:00",
    row: {
      status: "Arrived",
      arrival: { revisedTime: buildTime("12:45"), runwayTime: buildTime("13:30") },
    },
    expected: { phase: "arrived", actArr: null, estArr: parseUtc("13:30") },
  },
  "Arrived with the gate time still ahead is landed": {
    timeOfDay: "12:42",
    row: {
      status: "Arrived",
      arrival: { runwayTime: buildTime("12:40"), revisedTime: buildTime("12:50") },
    },
    expected: { phase: "landed", estArr: parseUtc("12:50"), actArr: null },
  },
  "the provider's statistical prediction is not an airline estimate": {
    row: { arrival: { predictedTime: buildTime("13:30") } },
    expected: { estArr: null },
  },
  "an end without Live quality is a timetable entry": {
    row: { departure: { revisedTime: buildTime("10:40"), quality: ["Basic"] } },
    expected: { estDep: null, liveUpdatedAt: null },
  },
  "before departure, live coverage of the origin is enough for a live report": {
    row: { arrival: { quality: ["Basic"] } },
    expected: { liveUpdatedAt: parseUtc("08:55") },
  },
  "en route to an airport without live coverage, 'has not landed' is not a live report": {
    timeOfDay: "11:00",
    row: { status: "EnRoute", arrival: { quality: ["Basic"] } },
    expected: { phase: "airborne", liveUpdatedAt: null },
  },
  "Delayed with a new time leaves the status to that time": {
    row: { status: "Delayed", departure: { revisedTime: buildTime("10:10") } },
    expected: { phase: "scheduled", estDep: parseUtc("10:10") },
  },
  "Delayed with the schedule repeated as the revised time is a delay of unknown length": {
    row: { status: "Delayed", departure: { revisedTime: buildTime("10:00") } },
    expected: { phase: "delayed", estDep: null },
  },
  "a cancelled flight has no estimate": {
    row: { status: "Canceled", departure: { revisedTime: buildTime("11:00") } },
    expected: { phase: "cancelled", estDep: null },
  },
  "CanceledUncertain is neither cancelled nor on time": {
    row: { status: "CanceledUncertain" },
    expected: { phase: null, liveUpdatedAt: null },
  },
  "a dropped status and gate are unknown, not a change to scheduled": {
    row: { status: "Unknown", departure: { gate: "" } },
    expected: { phase: null, depGate: null },
  },
  "a diverted flight does not arrive at its planned destination": {
    timeOfDay: "14:00",
    row: { status: "Diverted", arrival: { revisedTime: buildTime("12:30") } },
    expected: { phase: "diverted", estArr: null, actArr: null, diversionAirport: null },
  },
  "a missing scheduled arrival stays unknown": {
    row: { arrival: { scheduledTime: undefined } },
    expected: { schedDep: parseUtc("10:00"), schedArr: null },
  },
  "a UTC time with seconds and no offset is read as UTC": {
    row: { departure: { revisedTime: { utc: "2027-01-07T10:40:00", local: "" } } },
    expected: { estDep: parseUtc("10:40") },
  },
  "an invalid registration is null in an otherwise valid row": {
    row: { aircraft: { reg: "../G-TTNA", model: "Airbus A320 NEO" } },
    expected: { registration: null, aircraftModel: "Airbus A320 NEO" },
  },
};

for (const [name, { row, timeOfDay, expected }] of Object.entries(CASES)) {
  test(name, async (context) => {
    const [flight] = await fetchFlights(context, [buildRow(row)], { timeOfDay });
    assertFields(flight, expected);
  });
}
