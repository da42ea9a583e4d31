import { MS_PER_MINUTE } from "@chocks/core/time";

import { createAdvisorySource } from "./advisories/advisorySource.js";
import { createDailyBudget } from "./dailyBudget.js";
import { createFlightSource } from "./flights/flightSource.js";
import { createFeedClient } from "./http/feedClient.js";
import { createPositionSource } from "./positions/positionSource.js";
import { createWeatherSource } from "./weather/weatherSource.js";

// docs/sources.md gives the basis of each limit.
const WEATHER_RATE_LIMIT = { requestCount: 90, intervalMs: MS_PER_MINUTE };
const ADVISORY_RATE_LIMIT = { requestCount: 12, intervalMs: MS_PER_MINUTE };
const POSITION_RATE_LIMIT = { requestCount: 1, intervalMs: 5000 };

function buildKeyHeaders({ url, key, keyHeader }) {
  const isRapidApi = keyHeader.toLowerCase() === "x-rapidapi-key";
  return { [keyHeader]: key, ...(isRapidApi ? { "X-RapidAPI-Host": new URL(url).host } : {}) };
}

/** Returns the live feeds as `sources` (see docs/architecture.md), plus `close()`. */
export function createSources({ config, clock, logger, pool }) {
  const { flightFeed, contact } = config;
  const userAgent = contact ? `Chocks/1.0 (${contact})` : "Chocks/1.0";
  const clients = [];

  function connectFeed(feedName, createSource, { headers, ...clientOptions }) {
    if (!clientOptions.baseUrl) return null;
    const feedLogger = logger.child({ feed: feedName });
    const client = createFeedClient({
      ...clientOptions,
      headers: { Accept: "application/json", "User-Agent": userAgent, ...headers },
      logger: feedLogger,
    });
    clients.push(client);
    return createSource({ client, clock, logger: feedLogger });
  }

  return {
    flights: connectFeed(
      "flights",
      (dependencies) => createFlightSource({ ...dependencies, reachDays: flightFeed.reachDays }),
      {
        baseUrl: flightFeed.url,
        headers: buildKeyHeaders(flightFeed),
        rateLimit: { requestCount: flightFeed.callsPerSecond, intervalMs: 1000 },
        budget: createDailyBudget({ pool, clock, logger, unitsPerDay: flightFeed.unitsPerDay }),
      },
    ),
    weather: connectFeed("weather", createWeatherSource, {
      baseUrl: config.weatherFeedUrl,
      rateLimit: WEATHER_RATE_LIMIT,
    }),
    advisories: connectFeed("advisories", createAdvisorySource, {
      baseUrl: config.advisoryFeedUrl,
      rateLimit: ADVISORY_RATE_LIMIT,
    }),
    positions: connectFeed("positions", createPositionSource, {
      baseUrl: config.positionFeedUrl,
      rateLimit: POSITION_RATE_LIMIT,
      // At this rate, a retry would displace the request for another aircraft.
      limits: { maxRetryCount: 0 },
    }),
    close: () => Promise.all(clients.map((client) => client.close())),
  };
}
