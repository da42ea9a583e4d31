import { ConfigError } from "@chocks/server/config";
import { createPool } from "@chocks/server/database/createPool";
import pg from "pg";

const UNDEFINED_DATABASE_CODE = "3D000";

async function runStatement(databaseUrl, statement, logger) {
  const pool = createPool({ databaseUrl, logger });
  await pool.query(statement).finally(() => pool.end());
}

async function createDatabaseIfMissing(databaseUrl, logger) {
  try {
    await runStatement(databaseUrl, "SELECT 1", logger);
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const url = new URL(databaseUrl);
    const databaseName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    url.pathname = "/postgres";
    await runStatement(url.href, `CREATE DATABASE ${databaseName}`, logger);
  }
}

/** Creates the database that `databaseUrl` names if it does not exist. Throws ConfigError. */
export async function ensureDatabase({ databaseUrl, logger }) {
  try {
    await createDatabaseIfMissing(databaseUrl, logger);
  } catch (error) {
    throw new ConfigError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): ` +
        "start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/chocks_dev",
    );
  }
}
