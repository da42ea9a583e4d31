import assert from "node:assert/strict";
import { test } from "node:test";

import { getLegId } from "../../flights/flightRecord.js";
import { assertFields } from "../testing/assertFields.js";
import {
  buildRow,
  buildTime,
  fetchFlights,
  SERVICE_DATE,
  startFlightSource,
} from "../testing/flightRows.js";

const RETURN_LEG = {
  departure: { airport: { iata: "LIS" }, scheduledTime: buildTime("13:40") },
  arrival: { airport: { iata: "LHR" }, scheduledTime: buildTime("16:20") },
};

async function fetchRotationLegIds(context, rows) {
  const { source } = await startFlightSource(context, rows);
  const query = { registration: "G-TTNA", serviceDate: SERVICE_DATE };
  return (await source.fetchFlightsByRegistration(query)).map(getLegId);
}

test("a lookup asks for departures on the date, not arrivals", async (context) => {
  const { source, requests } = await startFlightSource(context, []);
  const query = { carrierCode: "BA", flightNumber: "2490A", serviceDate: SERVICE_DATE };
  await source.fetchFlightsByNumber(query);
  assert.equal(requests[0].url, "/flights/number/BA2490A/2027-01-07?dateLocalRole=Departure");
});

test("yesterday's overnight flight is still in the air: tonight's is tracked", async (context) => {
  const yesterdayRow = buildRow({
    status: "EnRoute",
    departure: { scheduledTime: buildTime("23:30", "2027-01-06") },
  });
  const tonightRow = buildRow({ departure: { scheduledTime: buildTime("23:30") } });
  const flights = await fetchFlights(context, [yesterdayRow, tonightRow], { timeOfDay: "01:00" });
  assert.deepEqual(flights.map(getLegId), ["BA-500-2027-01-07-LHR"]);
});

test("Tokyo 00:30: the service date is the local date, not the UTC date", async (context) => {
  const scheduledTime = { utc: "2027-01-06 15:30Z", local: "2027-01-07 00:30+09:00" };
  const row = buildRow({ departure: { airport: { iata: "HND" }, scheduledTime } });
  const [flight] = await fetchFlights(context, [row]);
  assertFields(flight, { serviceDate: "2027-01-07", schedDep: Date.parse("2027-01-06T15:30Z") });
});

test("one number, two legs: each has its own status, in schedule order", async (context) => {
  const rows = [buildRow({ ...RETURN_LEG, status: "Canceled" }), buildRow({ status: "Boarding" })];
  const flights = await fetchFlights(context, rows);
  assert.deepEqual(
    flights.map(({ origin, phase }) => `${origin.iata} ${phase}`),
    ["LHR boarding", "LIS cancelled"],
  );
});

test("a codeshare answered with its operator's number keeps the ticket number", async (context) => {
  const row = buildRow({ airline: { name: "British Airways" } });
  const [flight] = await fetchFlights(context, [row], { carrierCode: "AA", flightNumber: "6500" });
  assertFields(flight, {
    carrierCode: "AA",
    flightNumber: "6500",
    operatorCode: "BA",
    airlineName: null,
  });
});

test("a regional partner's flight keeps the ticket number and names its operator", async (context) => {
  const row = buildRow({ number: "UA 5432", callSign: "SKW5432" });
  const [flight] = await fetchFlights(context, [row], { carrierCode: "UA", flightNumber: "5432" });
  assertFields(flight, { carrierCode: "UA", flightNumber: "5432", operatorCode: "OO" });
});

test("an ICAO carrier code resolves to the IATA code", async (context) => {
  const [flight] = await fetchFlights(context, [buildRow({ number: "A3 500" })], {
    carrierCode: "AEE",
  });
  assert.equal(flight.carrierCode, "A3");
});

test("of two rows for one departure, the more recently updated one is used", async (context) => {
  const oldRow = buildRow({ status: "Unknown", lastUpdatedUtc: "2026-12-01 08:00Z" });
  const flights = await fetchFlights(context, [oldRow, buildRow({ status: "Boarding" })]);
  assert.deepEqual(
    flights.map(({ phase }) => phase),
    ["boarding"],
  );
});

test("a second row for a diverted departure gives the diversion airport", async (context) => {
  const diversionRow = buildRow({
    status: "Arrived",
    arrival: { airport: { iata: "OPO" }, scheduledTime: undefined },
  });
  const flights = await fetchFlights(context, [diversionRow, buildRow({ status: "Diverted" })]);
  assert.deepEqual(
    flights.map((flight) => [flight.phase, flight.destination.iata, flight.diversionAirport.iata]),
    [["diverted", "LIS", "OPO"]],
  );
});

test("a cargo flight is not offered as a leg", async (context) => {
  assert.deepEqual(await fetchFlights(context, [buildRow({ isCargo: true })]), []);
});

test("no match (204 with no body) is an empty list", async (context) => {
  assert.deepEqual(await fetchFlights(context, undefined), []);
});

test("one malformed row costs only that row", async (context) => {
  const malformedRow = buildRow({ departure: { scheduledTime: buildTime("27:90") } });
  const flights = await fetchFlights(context, [malformedRow, null, buildRow(RETURN_LEG)]);
  assert.deepEqual(flights.map(getLegId), ["BA-500-2027-01-07-LIS"]);
});

test("a response with only malformed rows is a failure, never 'not found'", async (context) => {
  await assert.rejects(fetchFlights(context, [{ number: "BA 500" }]), { code: "source_failed" });
});

test("an error object sent with status 200 is a failure, never 'not found'", async (context) => {
  await assert.rejects(fetchFlights(context, { message: "Quota" }), { code: "source_failed" });
});

test("a date beyond the feed's reach is schedule_not_published and sends nothing", async (context) => {
  const { source, requests } = await startFlightSource(context, undefined);
  const query = { carrierCode: "BA", flightNumber: "500", serviceDate: "2027-07-07" };
  await assert.rejects(source.fetchFlightsByNumber(query), { code: "schedule_not_published" });
  assert.equal(requests.length, 0);
});

test("the last date within the feed's reach is looked up", async (context) => {
  assert.deepEqual(await fetchFlights(context, undefined, { serviceDate: "2027-07-06" }), []);
});

test("a rotation lists a codeshared leg once, under its operator's number", async (context) => {
  const codeshareRow = buildRow({ number: "AA 6500", codeshareStatus: "IsCodeshared" });
  const legIds = await fetchRotationLegIds(context, [codeshareRow, buildRow()]);
  assert.deepEqual(legIds, ["BA-500-2027-01-07-LHR"]);
});

test("a rotation keeps a cargo leg", async (context) => {
  const legIds = await fetchRotationLegIds(context, [buildRow({ isCargo: true })]);
  assert.deepEqual(legIds, ["BA-500-2027-01-07-LHR"]);
});
