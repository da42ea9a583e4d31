import assert from "node:assert/strict";
import { test } from "node:test";

import { formatFlightCode } from "@chocks/core/flightCode";

import { findAirport } from "../../reference/airports.js";
import { buildRow, buildTime, parseUtc, startFlightSource } from "../testing/flightRows.js";

function buildDepartureRow({ departure, ...overrides } = {}) {
  return buildRow({
    ...overrides,
    lastUpdatedUtc: undefined,
    departure: { ...departure, airport: undefined },
  });
}

async function fetchBoard(context, body, iata = "LHR") {
  const { source } = await startFlightSource(context, body, "13:00");
  const interval = { startsAt: parseUtc("09:00"), endsAt: parseUtc("13:00") };
  return source.fetchAirportBoard({ airport: findAirport(iata), ...interval });
}

async function fetchDepartureCodes(context, rowOverrides) {
  const board = await fetchBoard(context, { departures: rowOverrides.map(buildDepartureRow) });
  return board.departures.map(formatFlightCode);
}

async function getRequestedUrl(context, startTime, endTime) {
  const { source, requests } = await startFlightSource(context, undefined);
  const interval = { startsAt: Date.parse(startTime), endsAt: Date.parse(endTime) };
  await source.fetchAirportBoard({ airport: findAirport("ORD"), ...interval });
  return requests[0].url;
}

test("a board is requested in the airport's local time, with both ends of each leg", async (context) => {
  const url = await getRequestedUrl(context, "2027-01-07T03:00Z", "2027-01-07T09:00Z");
  assert.ok(
    url.startsWith("/flights/airports/iata/ORD/2027-01-06T21:00/2027-01-07T03:00?withLeg=true"),
  );
});

test("on the night that clocks go forward, the local range stays within 12 hours", async (context) => {
  const url = await getRequestedUrl(context, "2027-03-14T03:00Z", "2027-03-14T15:00Z");
  assert.match(url, /2027-03-13T22:00\/2027-03-14T10:00/);
});

test("a departure row without its own airport gets the board's airport", async (context) => {
  const { departures } = await fetchBoard(context, { departures: [buildDepartureRow()] });
  assert.deepEqual(departures[0].origin, findAirport("LHR"));
});

test("an arrival row without its own airport gets the board's airport", async (context) => {
  const row = buildRow({ arrival: { airport: undefined } });
  const { arrivals } = await fetchBoard(context, { arrivals: [row] }, "LIS");
  assert.deepEqual(arrivals[0].destination, findAirport("LIS"));
});

test("codeshares and cargo flights are not counted", async (context) => {
  const codes = await fetchDepartureCodes(context, [
    { number: "AA 6500", codeshareStatus: "IsCodeshared" },
    { number: "5X 237", isCargo: true },
    { number: "BA 500" },
  ]);
  assert.deepEqual(codes, ["BA 500"]);
});

test("an unmarked codeshare on the same aircraft is counted once", async (context) => {
  const aircraft = { reg: "G-TTNA" };
  const codes = await fetchDepartureCodes(context, [
    { number: "AA 6500", codeshareStatus: "Unknown", aircraft },
    { number: "BA 500", aircraft },
  ]);
  assert.deepEqual(codes, ["BA 500"]);
});

test("two airlines on one route at the same time are both counted", async (context) => {
  const codes = await fetchDepartureCodes(context, [{ number: "BA 500" }, { number: "TP 1351" }]);
  assert.deepEqual(codes, ["BA 500", "TP 1351"]);
});

test("a flight that was delayed into the interval is not counted", async (context) => {
  const departure = { scheduledTime: buildTime("07:00"), revisedTime: buildTime("10:00") };
  assert.deepEqual(await fetchDepartureCodes(context, [{ departure }]), []);
});

test("a row still Expected hours after its time is feed lag, not a held flight", async (context) => {
  const { departures } = await fetchBoard(context, { departures: [buildDepartureRow()] });
  assert.equal(departures[0].liveUpdatedAt, null);
});

test("a row with its estimate still ahead is a live report of a held flight", async (context) => {
  const row = buildDepartureRow({ departure: { revisedTime: buildTime("13:30") } });
  const { departures } = await fetchBoard(context, { departures: [row] });
  assert.equal(departures[0].liveUpdatedAt, parseUtc("13:00"));
});

test("an object with neither departures nor arrivals is a failure, not a quiet airport", async (context) => {
  await assert.rejects(fetchBoard(context, { message: "Quota" }), { code: "source_failed" });
});
