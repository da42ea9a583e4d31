import { createFlightSource } from "../flights/flightSource.js";
import { startStubSource } from "./stubFeed.js";

export const SERVICE_DATE = "2027-01-07";

/** Returns the epoch ms of a UTC time of day on `SERVICE_DATE`. */
export function parseUtc(timeOfDay) {
  return Date.parse(`${SERVICE_DATE}T${timeOfDay}Z`);
}

/** Returns a feed time. The default row's airports, London and Lisbon, are on UTC in January. */
export function buildTime(timeOfDay, date = SERVICE_DATE) {
  return { utc: `${date} ${timeOfDay}Z`, local: `${date} ${timeOfDay}+00:00` };
}

/** Returns a live flight feed row: BA 500 from LHR at 10:00 to LIS at 12:45. */
export function buildRow({ departure, arrival, ...overrides } = {}) {
  const quality = ["Basic", "Live"];
  return {
    number: "BA 500",
    status: "Expected",
    codeshareStatus: "IsOperator",
    isCargo: false,
    lastUpdatedUtc: "2027-01-07 08:55Z",
    departure: {
      airport: { iata: "LHR", name: "London" },
      scheduledTime: buildTime("10:00"),
      quality,
      ...departure,
    },
    arrival: {
      airport: { iata: "LIS", name: "Lisbon" },
      scheduledTime: buildTime("12:45"),
      quality,
      ...arrival,
    },
    ...overrides,
  };
}

/** Starts the flight adapter on a feed that returns `body`, with the clock at `timeOfDay` UTC. */
export function startFlightSource(testContext, body, timeOfDay = "09:00") {
  const options = { body, now: `${SERVICE_DATE}T${timeOfDay}Z`, reachDays: 180 };
  return startStubSource(testContext, createFlightSource, options);
}

/** Looks up BA 500, or the number in `query`, on a feed that returns `body`. */
export async function fetchFlights(testContext, body, { timeOfDay, ...query } = {}) {
  const { source } = await startFlightSource(testContext, body, timeOfDay);
  const defaultQuery = { carrierCode: "BA", flightNumber: "500", serviceDate: SERVICE_DATE };
  return source.fetchFlightsByNumber({ ...defaultQuery, ...query });
}
