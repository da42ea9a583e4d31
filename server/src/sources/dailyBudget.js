import { getLocalDate } from "../reference/localTime.js";
import { getUnitLimit } from "./priority.js";
import { createSourceError } from "./sourceError.js";

// One statement checks and increments, so concurrent processes cannot exceed the limit together.
// Every call locks the same row, so it commits without waiting for the disk. A database crash can
// lose the last 600 ms of the count.
const RESERVE_UNITS_SQL = `
  INSERT INTO feed_usage (usage_date, unit_count)
  SELECT $1::date, $2::bigint WHERE $2::bigint <= $3::bigint
  ON CONFLICT (usage_date) DO UPDATE SET unit_count = feed_usage.unit_count + $2
  WHERE feed_usage.unit_count + $2 <= $3
  RETURNING set_config('synchronous_commit', 'off', true)`;

const REFUND_UNITS_SQL = "UPDATE feed_usage SET unit_count = unit_count - $2 WHERE usage_date = $1";

/** Caps the flight feed units spent per UTC day by all processes that share `pool`'s database. */
export function createDailyBudget({ pool, clock, logger, unitsPerDay }) {
  const lastWarningDateByPriority = new Map();

  function logRefusalOnce(priority, usageDate) {
    if (lastWarningDateByPriority.get(priority) === usageDate) return;
    lastWarningDateByPriority.set(priority, usageDate);
    logger.warn({ priority, unitsPerDay }, "Daily feed budget reached for this priority");
  }

  /** Resolves to `{ refund() }`, or rejects with `source_budget_exhausted`. */
  async function reserveUnits(unitCount, priority) {
    const usageDate = getLocalDate(clock.now(), "UTC");
    const unitLimit = getUnitLimit(priority, unitsPerDay);
    const { rowCount } = await pool.query(RESERVE_UNITS_SQL, [usageDate, unitCount, unitLimit]);
    if (rowCount === 0) {
      logRefusalOnce(priority, usageDate);
      throw createSourceError("source_budget_exhausted");
    }
    return { refund: () => pool.query(REFUND_UNITS_SQL, [usageDate, unitCount]) };
  }

  return { reserveUnits };
}
