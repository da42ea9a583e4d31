import { setTimeout as sleep } from "node:timers/promises";

import { MS_PER_DAY } from "@chocks/core/time";

// Bounds the wait for a process that was killed while fetching.
const LEASE_DURATION = "1.5 seconds";
const LEASE_POLL_INTERVAL_MS = 50;
// An expired record still supplies the values that its successor omits.
const RETENTION_MS = MS_PER_DAY;

const ACQUIRE_LEASE_SQL = `
  INSERT INTO source_records AS stored (key, leased_until, delete_at)
  VALUES ($1, now() + interval '${LEASE_DURATION}', $2)
  ON CONFLICT (key) DO UPDATE SET leased_until = excluded.leased_until
  WHERE stored.leased_until IS NULL OR stored.leased_until <= now()
  RETURNING record`;
const RELEASE_LEASE_SQL = "UPDATE source_records SET leased_until = NULL WHERE key = $1";
const WRITE_RECORD_SQL =
  "UPDATE source_records SET record = $2, delete_at = $3, leased_until = NULL WHERE key = $1";

/** Shares source records between processes. Unlike a lock, a lease holds no connection. */
export function createRecordStore({ runQuery, clock }) {
  /** Waits until no other process is fetching `key`. Returns the stored record or null. */
  async function acquireLease(key) {
    for (;;) {
      const rows = await runQuery(ACQUIRE_LEASE_SQL, [key, new Date(clock.now() + RETENTION_MS)]);
      if (rows === null) return null;
      if (rows.length === 1) return rows[0].record;
      await sleep(LEASE_POLL_INTERVAL_MS);
    }
  }

  async function releaseLease(key) {
    await runQuery(RELEASE_LEASE_SQL, [key]);
  }

  /** Stores `record` and releases the lease on `key`. */
  async function writeRecord(key, record, expiresAt) {
    const deleteAt = new Date(expiresAt + RETENTION_MS);
    await runQuery(WRITE_RECORD_SQL, [key, JSON.stringify(record), deleteAt]);
  }

  async function deleteExpiredRecords() {
    await runQuery("DELETE FROM source_records WHERE delete_at <= $1", [new Date(clock.now())]);
  }

  return { acquireLease, releaseLease, writeRecord, deleteExpiredRecords };
}
