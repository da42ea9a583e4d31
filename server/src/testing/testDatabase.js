import { randomUUID } from "node:crypto";

import pino from "pino";

import { createPool } from "../database/createPool.js";
import { migrateDatabase } from "../database/migrateDatabase.js";

const ADMIN_DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost:5432/postgres";
const logger = pino({ level: "silent" });

async function runAdminStatement(statement) {
  const pool = createPool({ databaseUrl: ADMIN_DATABASE_URL, logger });
  try {
    await pool.query(statement);
  } catch (cause) {
    if (cause.code !== "ECONNREFUSED") throw cause;
    throw new Error("PostgreSQL is unreachable: start it, or set DATABASE_URL.", { cause });
  } finally {
    await pool.end();
  }
}

/** Creates a migrated database with a unique name. `drop()` ends `pool` and deletes the database. */
export async function createTestDatabase() {
  const databaseName = `chocks_test_${randomUUID().replaceAll("-", "")}`;
  await runAdminStatement(`CREATE DATABASE ${databaseName}`);

  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  const pool = createPool({ databaseUrl: url.href, logger });
  await migrateDatabase({ pool, logger });

  return {
    databaseUrl: url.href,
    pool,
    async drop() {
      await pool.end();
      await runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
