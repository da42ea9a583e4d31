// Every environment variable of the server. docs/deploying.md describes each one.
import { z } from "zod";

const FEED_CACHING_TERM_SECONDS = 7 * 24 * 3600;
const PROXY_RANGE_NAMES = ["loopback", "linklocal", "uniquelocal"];

/** A missing or invalid setting. The message names the variable and omits its value. */
export class ConfigError extends Error {
  name = "ConfigError";
}

function defineInteger(min, max) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

function defineOptional(schema) {
  return schema.nullable().default(null);
}

const httpUrl = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" });
const baseUrl = httpUrl
  .regex(/^[^?#]*$/, "must be a base URL with no query or fragment")
  .transform((url) => url.replace(/\/+$/, ""));
const headerValue = z.string().regex(/^[\x20-\x7E]+$/, "must contain only printable ASCII");
const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGE_NAMES)],
  { error: `must list IP addresses, CIDR ranges or any of: ${PROXY_RANGE_NAMES.join(", ")}` },
);
const proxyAddresses = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(proxyAddress));

const serviceSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
  HOST: z.union([z.hostname(), z.ipv6()], "must be a host name or IP address").default("127.0.0.1"),
  PORT: defineInteger(0, 65_535).default(4000),
  SUMMARY_MODEL_URL: defineOptional(baseUrl.pipe(z.string().endsWith("/v1", "must end in /v1"))),
  SUMMARY_MODEL_NAME: defineOptional(z.string()),
  PUSH_RELAY_URL: defineOptional(httpUrl),
  PUSH_RELAY_SECRET: defineOptional(headerValue),
  FRESH_SECONDS: defineInteger(1, 3600).default(180),
  MAX_AGE_SECONDS: defineInteger(1, FEED_CACHING_TERM_SECONDS).default(FEED_CACHING_TERM_SECONDS),
  JOB_TIMEOUT_SECONDS: defineInteger(1, 3600).default(30),
  REQUESTS_PER_MINUTE: defineInteger(1, 1_000_000_000).default(300),
  TRUSTED_PROXY: defineOptional(proxyAddresses),
  WEB_ORIGIN: defineOptional(httpUrl.transform((url) => new URL(url).origin)),
});

const fullSchema = serviceSchema.extend({
  FLIGHT_FEED_URL: baseUrl,
  FLIGHT_FEED_KEY: headerValue,
  FLIGHT_FEED_KEY_HEADER: z
    .string()
    .regex(/^[\w-]+$/, "must be an HTTP header name")
    .default("X-Api-Key"),
  FLIGHT_FEED_CALLS_PER_SECOND: defineInteger(1, 1_000_000).default(5),
  FLIGHT_FEED_UNITS_PER_DAY: defineInteger(1, 1_000_000_000).default(1300),
  FLIGHT_FEED_REACH_DAYS: defineInteger(1, 365).default(180),
  WEATHER_FEED_URL: defineOptional(baseUrl),
  ADVISORY_FEED_URL: defineOptional(baseUrl),
  POSITION_FEED_URL: defineOptional(baseUrl),
  OPERATOR_CONTACT: defineOptional(headerValue),
});

function parseEnvironment(schema, env) {
  // Deployment templates write an unset variable as an empty string.
  const variables = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(variables);
  const problems = (error?.issues ?? []).map(({ path: [name], message }) =>
    variables[name] === undefined ? `${name} is required` : `${name} ${message}`,
  );
  if (variables.SUMMARY_MODEL_URL && !variables.SUMMARY_MODEL_NAME) {
    problems.push("SUMMARY_MODEL_NAME is required when SUMMARY_MODEL_URL is set");
  }
  if (problems.length > 0) {
    throw new ConfigError(`Invalid settings: ${[...new Set(problems)].join("; ")}.`);
  }
  return data;
}

function buildServiceConfig(settings) {
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    summaryModel: settings.SUMMARY_MODEL_URL
      ? { url: settings.SUMMARY_MODEL_URL, name: settings.SUMMARY_MODEL_NAME }
      : null,
    pushRelay: settings.PUSH_RELAY_URL
      ? { url: settings.PUSH_RELAY_URL, secret: settings.PUSH_RELAY_SECRET }
      : null,
    freshSeconds: settings.FRESH_SECONDS,
    maxAgeSeconds: settings.MAX_AGE_SECONDS,
    jobTimeoutSeconds: settings.JOB_TIMEOUT_SECONDS,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxy: settings.TRUSTED_PROXY,
    webOrigin: settings.WEB_ORIGIN,
  };
}

/** Reads the settings of a server whose sources are passed in. Throws ConfigError. */
export function readServiceConfig(env) {
  return buildServiceConfig(parseEnvironment(serviceSchema, env));
}

/** Reads every setting, including those of the feeds. Throws ConfigError. */
export function readConfig(env) {
  const settings = parseEnvironment(fullSchema, env);
  return {
    ...buildServiceConfig(settings),
    flightFeed: {
      url: settings.FLIGHT_FEED_URL,
      key: settings.FLIGHT_FEED_KEY,
      keyHeader: settings.FLIGHT_FEED_KEY_HEADER,
      callsPerSecond: settings.FLIGHT_FEED_CALLS_PER_SECOND,
      unitsPerDay: settings.FLIGHT_FEED_UNITS_PER_DAY,
      reachDays: settings.FLIGHT_FEED_REACH_DAYS,
    },
    weatherFeedUrl: settings.WEATHER_FEED_URL,
    advisoryFeedUrl: settings.ADVISORY_FEED_URL,
    positionFeedUrl: settings.POSITION_FEED_URL,
    contact: settings.OPERATOR_CONTACT,
  };
}
