import { readServiceConfig } from "@chocks/server/config";
import { createPool } from "@chocks/server/database/createPool";
import { startServer } from "@chocks/server/startServer";
import pino from "pino";

import { buildControlApp } from "./controlApp.js";
import { ensureDatabase } from "./ensureDatabase.js";
import { createLocalPushChannel } from "./localPushChannel.js";

// Stand-in sources cost nothing, and a short cache age makes a change alert within seconds.
const DEFAULT_ENV = { FRESH_SECONDS: "3", MAX_AGE_SECONDS: "3" };

/**
 * Starts the real server on `sources` with the local push channel, and the control app beside it.
 * `airline` is the stand-in airline behind `sources`, or null in a replay.
 */
export async function startDevServer({ env, controlPort, sources, airline, clock }) {
  const config = readServiceConfig({ ...DEFAULT_ENV, ...env });
  const logger = pino({ level: "warn" });
  await ensureDatabase({ databaseUrl: config.databaseUrl, logger });

  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const push = createLocalPushChannel();
  const server = await startServer({ config, pool, sources, clock, push, logger });
  const controlApp = buildControlApp({ airline, push });
  const controlUrl = await controlApp.listen({ host: config.host, port: controlPort });

  async function close() {
    await Promise.all([controlApp.close(), server.close()]);
    await pool.end();
  }

  return { apiUrl: server.url, controlUrl, close };
}
