import { ApiError } from "@chocks/core/apiError";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import etag from "@fastify/etag";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";

import { handleError, handleNotFound } from "./routes/errorHandlers.js";
import { registerFlightRoutes } from "./routes/flights.js";
import { registerHealthRoutes } from "./routes/health.js";
import { registerLegRoutes } from "./routes/legs.js";
import { registerTrackRecordRoutes } from "./routes/trackRecord.js";
import { registerWatchRoutes } from "./routes/watches.js";

// The largest body is a watch with a 4,096-character token, every character escaped.
const BODY_LIMIT_BYTES = 10 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
const RATE_LIMIT_CLIENT_COUNT = 50_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function setDefaultHeaders(_request, reply, done) {
  reply.header("cache-control", "no-cache");
  reply.header("x-content-type-options", "nosniff");
  done();
}

async function registerPlugins(app, config) {
  if (config.webOrigin !== null) {
    await app.register(cors, {
      origin: config.webOrigin,
      methods: ["GET", "HEAD", "PUT", "DELETE"],
      exposedHeaders: ["retry-after"],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  await app.register(rateLimit, {
    max: config.requestsPerMinute,
    cache: RATE_LIMIT_CLIENT_COUNT,
    // Only a 429 carries these headers.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError("rate_limited", `The limit is ${max} requests a minute. Retry in ${after}.`),
  });
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  await app.register(swagger, {
    openapi: { openapi: "3.1.0", info: { title: "Chocks API", version: "1.0.0" } },
    transform: jsonSchemaTransform,
  });
}

/** Builds the HTTP API without listening. */
export async function buildApp({ config, logger, ...services }) {
  const app = Fastify({
    loggerInstance: logger,
    // Fastify's request log holds the client address and the URL, which can contain a device key.
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs at most one line, so it needs no request id or logger of its own.
    childLoggerFactory: (parentLogger) => parentLogger,
    trustProxy: config.trustedProxy ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Requests on open connections are served during shutdown, with "Connection: close".
    return503OnClosing: false,
  });
  // Clients that always send a JSON content type would otherwise get 400 for an empty body.
  app.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.addHook("onRequest", setDefaultHeaders);
  // A connection that is busy at shutdown would otherwise stay open for the keep-alive timeout.
  app.addHook("preClose", async () => {
    app.server.keepAliveTimeout = 1;
  });
  await registerPlugins(app, config);

  app.setNotFoundHandler({ preHandler: app.rateLimit() }, handleNotFound);
  app.register(registerLegRoutes, services);
  app.register(registerFlightRoutes, services);
  app.register(registerWatchRoutes, services);
  app.register(registerTrackRecordRoutes, services);
  app.register(registerHealthRoutes, services);
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
  return app;
}
