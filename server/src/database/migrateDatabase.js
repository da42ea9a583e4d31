import { fileURLToPath } from "node:url";

import { runMigrations as runQueueMigrations } from "graphile-worker";
import { runner as runMigrations } from "node-pg-migrate";

import { createQueueLogger } from "./queueLogger.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Brings the job queue's schema and ours up to date. Concurrent callers run one at a time. */
export async function migrateDatabase({ pool, logger }) {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('chocks_migrations'))");
    await runQueueMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      logger,
    });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
