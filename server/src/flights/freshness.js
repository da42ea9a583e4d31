import { getCompletionTime } from "@chocks/core/refresh";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

export const LIVE_WINDOW_MS = 3 * MS_PER_HOUR;
// A tier applies while departure is more than `endsBeforeDepartureMs` away. The feed renews its
// timetable about every two weeks, and its live data starts about a day ahead.
const DISTANT_TIERS = [
  { endsBeforeDepartureMs: 7 * MS_PER_DAY, maxAgeMs: 6 * MS_PER_DAY },
  { endsBeforeDepartureMs: 2 * MS_PER_DAY, maxAgeMs: 2 * MS_PER_DAY },
  { endsBeforeDepartureMs: MS_PER_DAY, maxAgeMs: 6 * MS_PER_HOUR },
  { endsBeforeDepartureMs: 6 * MS_PER_HOUR, maxAgeMs: 2 * MS_PER_HOUR },
  { endsBeforeDepartureMs: LIVE_WINDOW_MS, maxAgeMs: 30 * MS_PER_MINUTE },
];
const FINAL_STATUS_MAX_AGE_MS = MS_PER_HOUR;
const COMPLETED_MAX_AGE_MS = 6 * MS_PER_HOUR;
const MISS_MAX_AGE_MS = 10 * MS_PER_MINUTE;
const DISTANT_LEG_MISS_MAX_AGE_MS = 6 * MS_PER_HOUR;
const MAX_RETRY_DELAY_MS = 30_000;

// An airline can withdraw a cancellation, which matters until the scheduled departure.
function isFinal({ status, schedDep }, now) {
  return status === "arrived" || (status === "cancelled" && now >= Date.parse(schedDep));
}

/** Returns whether FRESH_SECONDS applies: from 3 hours before departure until arrival. */
export function isInLiveWindow(snapshot, now) {
  const timeToDepartureMs = Date.parse(snapshot.schedDep) - now;
  return (
    timeToDepartureMs <= LIVE_WINDOW_MS &&
    !isFinal(snapshot, now) &&
    now < getCompletionTime(snapshot)
  );
}

function getRelaxedMaxAgeMs(snapshot, now) {
  const timeToDepartureMs = Date.parse(snapshot.schedDep) - now;
  const tier = DISTANT_TIERS.find((entry) => timeToDepartureMs > entry.endsBeforeDepartureMs);
  if (tier) return Math.min(tier.maxAgeMs, timeToDepartureMs - tier.endsBeforeDepartureMs);
  return now < getCompletionTime(snapshot) ? FINAL_STATUS_MAX_AGE_MS : COMPLETED_MAX_AGE_MS;
}

/** Returns how long a status that is fetched at `now` stays fresh, for requests and for watches. */
export function getMaxReportAgeMs(snapshot, now, { freshSeconds, maxAgeSeconds }) {
  const relaxedMaxAgeMs = isInLiveWindow(snapshot, now) ? 0 : getRelaxedMaxAgeMs(snapshot, now);
  return Math.min(Math.max(freshSeconds * 1000, relaxedMaxAgeMs), maxAgeSeconds * 1000);
}

/** Returns the first instant at which a request for this leg calls the flight feed again. */
export function getExpiryTime(snapshot, config) {
  const fetchedAt = Date.parse(snapshot.fetchedAt);
  return fetchedAt + getMaxReportAgeMs(snapshot, fetchedAt, config);
}

/** Returns how long "not found" is cached for a leg, or for a search if `originIata` is null. */
export function getMissMaxAgeMs({ serviceDate, originIata }, now) {
  // A watch keeps requesting a leg that has left the timetable, possibly for months.
  const isDistantLeg = originIata !== null && Date.parse(serviceDate) - now > 2 * MS_PER_DAY;
  return isDistantLeg ? DISTANT_LEG_MISS_MAX_AGE_MS : MISS_MAX_AGE_MS;
}

/** Returns how long the outcome of a failed refresh is reused before the source is called again. */
export function getRetryDelayMs({ freshSeconds }) {
  return Math.min(freshSeconds * 1000, MAX_RETRY_DELAY_MS);
}
