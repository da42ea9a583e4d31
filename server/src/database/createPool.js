import { userInfo } from "node:os";

import pg from "pg";

// Jobs and the queue's LISTEN connection can hold 17, so requests always have some left.
const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// psql falls back to the OS user. pg reads only $USER, which containers often leave unset.
function addDefaultUser(databaseUrl) {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has("user") || process.env.PGUSER) return databaseUrl;
  url.searchParams.set("user", userInfo().username);
  return url.href;
}

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    application_name: "chocks",
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a process whose host vanished without closing its sockets.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });

  // Without these listeners, a PostgreSQL restart would be an uncaught exception.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn(`Database connection failed: ${error.message}`));
  });
  pool.on("error", () => logger.debug("Removed a failed idle connection from the pool"));
  return pool;
}
