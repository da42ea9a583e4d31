import { getCompletionTime } from "@chocks/core/refresh";
import { reportSchema } from "@chocks/core/reportSchema";
import { MS_PER_DAY } from "@chocks/core/time";

const RETENTION_AFTER_COMPLETION_MS = MS_PER_DAY;
// The caching limit in the terms of the flight feed's entry plan.
const MAX_RETENTION_MS = 7 * MS_PER_DAY;

const READ_REPORT_SQL = "SELECT report FROM flight_reports WHERE leg_id = $1";
const WRITE_REPORT_SQL = `
  INSERT INTO flight_reports AS stored (leg_id, report, fetched_at, delete_at)
  VALUES ($1, $2, $3, $4)
  ON CONFLICT (leg_id) DO UPDATE
  SET report = excluded.report, fetched_at = excluded.fetched_at, delete_at = excluded.delete_at
  WHERE stored.fetched_at <= excluded.fetched_at`;

function getDeletionTime(snapshot) {
  return Math.min(
    getCompletionTime(snapshot) + RETENTION_AFTER_COMPLETION_MS,
    Date.parse(snapshot.fetchedAt) + MAX_RETENTION_MS,
  );
}

/** Persists the last good report of each leg. */
export function createReportStore({ runQuery, clock }) {
  /** Returns the stored report or null. Parsing adds the fields that an older release lacked. */
  async function readReport(legId) {
    const rows = await runQuery(READ_REPORT_SQL, [legId]);
    if (rows === null || rows.length === 0) return null;
    return reportSchema.safeParse(rows[0].report).data ?? null;
  }

  async function writeReport(report) {
    const { leg, snapshot } = report;
    const deleteAt = new Date(getDeletionTime(snapshot));
    await runQuery(WRITE_REPORT_SQL, [
      leg.legId,
      JSON.stringify(report),
      snapshot.fetchedAt,
      deleteAt,
    ]);
  }

  async function deleteExpiredReports() {
    await runQuery("DELETE FROM flight_reports WHERE delete_at <= $1", [new Date(clock.now())]);
  }

  return { readReport, writeReport, deleteExpiredReports };
}
