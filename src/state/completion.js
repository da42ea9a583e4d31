import { getRefreshIntervalMs, isCompleted } from "@chocks/core/refresh";
import { MS_PER_MINUTE } from "@chocks/core/time";

const FINAL_STATUSES = ["arrived", "cancelled"];
const FINAL_REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;

function getSnapshot({ leg, report }) {
  if (report) return report.snapshot;
  return {
    status: "scheduled",
    schedDep: leg.schedDep,
    schedArr: leg.schedArr,
    estDep: null,
    actDep: null,
    estArr: null,
    actArr: null,
    depDelayMin: null,
  };
}

/**
 * A cached snapshot may predate a long delay. So unless its status is final, a flight completes
 * only after the server has responded once more past the completion time.
 */
export function isFlightCompleted({ leg, lastResponseAt, report }, now) {
  const snapshot = getSnapshot({ leg, report });
  if (!isCompleted(snapshot, now)) return false;
  if (FINAL_STATUSES.includes(snapshot.status)) return true;
  return lastResponseAt !== null && isCompleted(snapshot, Date.parse(lastResponseAt));
}

/** Returns the refresh interval of an entry that is not completed. */
export function getEntryRefreshIntervalMs(entry, now) {
  return getRefreshIntervalMs(getSnapshot(entry), now) ?? FINAL_REFRESH_INTERVAL_MS;
}
