import { parseFlightCode } from "@chocks/core/flightCode";
import Fastify from "fastify";

import { findAirport, findAirportByIcao } from "../reference/airports.js";
import { convertLocalToEpochMs } from "../reference/localTime.js";
import { encodeAdvisory } from "./feedFormats/advisoryFormat.js";
import { encodeAircraft, encodeBoard, encodeFlight } from "./feedFormats/flightFormat.js";
import { encodePosition } from "./feedFormats/positionFormat.js";
import {
  encodeObservation,
  encodeRunways,
  encodeTerminalForecast,
} from "./feedFormats/weatherFormat.js";

const FEED_KEY = "loopback-feed-key";

const FAULT_HANDLERS = {
  hang: (reply) => reply.hijack(),
  refuse: (reply) => reply.code(503).send({ message: "Service unavailable" }),
  html: (reply) => reply.type("text/html").send("<html><body>Maintenance</body></html>"),
  malformedRows: (reply) => reply.send([{ unexpected: true }, 42, null]),
};

export const FAULT_NAMES = Object.keys(FAULT_HANDLERS);

function sendFlights(reply, flights) {
  return flights.length === 0 ? reply.code(204).send() : flights.map(encodeFlight);
}

function parseLocalTime(text, { timeZone }) {
  const [date, hour, minute] = text.split(/[T:]/);
  return convertLocalToEpochMs(date, Number(hour) * 60 + Number(minute), timeZone);
}

function addFlightRoutes(app, flights) {
  app.addHook("onRequest", async ({ headers }, reply) => {
    if (headers["x-api-key"] !== FEED_KEY) return reply.code(401).send({ message: "Invalid key" });
  });
  app.get("/flights/number/:flightCode/:serviceDate", async ({ params }, reply) => {
    const query = { ...parseFlightCode(params.flightCode), serviceDate: params.serviceDate };
    return sendFlights(reply, await flights.fetchFlightsByNumber(query));
  });
  app.get("/flights/reg/:registration/:serviceDate", async ({ params }, reply) =>
    sendFlights(reply, await flights.fetchFlightsByRegistration(params)),
  );
  app.get("/aircrafts/reg/:registration", async ({ params }, reply) => {
    const aircraft = await flights.fetchAircraft(params);
    return aircraft === null ? reply.code(204).send() : encodeAircraft(aircraft);
  });
  app.get("/flights/airports/iata/:iata/:fromLocal/:toLocal", async ({ params }) => {
    const airport = findAirport(params.iata);
    const startsAt = parseLocalTime(params.fromLocal, airport);
    const endsAt = parseLocalTime(params.toLocal, airport);
    return encodeBoard(await flights.fetchAirportBoard({ airport, startsAt, endsAt }));
  });
}

function addWeatherRoutes(app, weather) {
  const products = [
    ["metar", "fetchObservation", encodeObservation],
    ["taf", "fetchTerminalForecast", encodeTerminalForecast],
    ["airport", "fetchRunwayHeadings", encodeRunways],
  ];
  for (const [productName, methodName, encodeRecord] of products) {
    app.get(`/api/data/${productName}`, async ({ query }, reply) => {
      const record = await weather[methodName]({ airport: findAirportByIcao(query.ids) });
      return record === null ? reply.code(204).send() : [encodeRecord(record, query.ids)];
    });
  }
}

function addAdvisoryRoutes(app, advisories) {
  app.get("/api/airport-events", async () =>
    (await advisories.fetchAdvisories()).map(encodeAdvisory),
  );
}

function addPositionRoutes(app, positions, clock) {
  app.get("/v2/reg/:registration", async ({ params }) =>
    encodePosition(await positions.fetchPosition(params), params.registration, clock.now()),
  );
}

const FEEDS = [
  { feedName: "flights", variableName: "FLIGHT_FEED_URL", addRoutes: addFlightRoutes },
  { feedName: "weather", variableName: "WEATHER_FEED_URL", addRoutes: addWeatherRoutes },
  { feedName: "advisories", variableName: "ADVISORY_FEED_URL", addRoutes: addAdvisoryRoutes },
  { feedName: "positions", variableName: "POSITION_FEED_URL", addRoutes: addPositionRoutes },
];

/**
 * Serves a `sources` object on loopback in the feeds' own formats. `env` holds the settings that
 * point a server at it. `setFault(feedName, faultName)` makes one feed fail; null restores it.
 */
export async function startFeedServer({ sources, clock }) {
  const app = Fastify({ forceCloseConnections: true });
  const faultNameByFeedName = new Map();
  const servedFeeds = FEEDS.filter(({ feedName }) => sources[feedName]);
  const requests = [];

  for (const { feedName, addRoutes } of servedFeeds) {
    async function registerFeed(feedApp) {
      feedApp.addHook("onRequest", ({ url, headers }, reply, done) => {
        requests.push({ feedName, url, headers });
        const faultName = faultNameByFeedName.get(feedName);
        if (faultName) FAULT_HANDLERS[faultName](reply);
        else done();
      });
      addRoutes(feedApp, sources[feedName], clock);
    }
    app.register(registerFeed, { prefix: `/${feedName}` });
  }

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const urlSettings = servedFeeds.map((feed) => [feed.variableName, `${url}/${feed.feedName}`]);
  return {
    env: { FLIGHT_FEED_KEY: FEED_KEY, ...Object.fromEntries(urlSettings) },
    requests,
    setFault: (feedName, faultName) => faultNameByFeedName.set(feedName, faultName),
    close: () => app.close(),
  };
}
