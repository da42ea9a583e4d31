// Looks flights up by number. A "status" is `{ flight, fetchedAt }` for one leg of that number.
import { ApiError } from "@chocks/core/apiError";
import { MS_PER_DAY, MS_PER_HOUR } from "@chocks/core/time";

import { PRIORITY } from "../sources/priority.js";
import { buildSnapshot } from "./buildSnapshot.js";
import { createRecordCache } from "./cache/recordCache.js";
import { hasLiveData } from "./flightRecord.js";
import { getExpiryTime, getMissMaxAgeMs, isInLiveWindow } from "./freshness.js";
import { mergeFlight } from "./mergeFlight.js";

const MAX_CACHE_SIZE = 30_000;
// A leg that vanishes from the feed counts as a gap in the feed for this long, then as removed.
const MISSING_LEG_RETENTION_MS = 6 * MS_PER_HOUR;

function findStatus(statuses, originIata) {
  return statuses?.find(({ flight }) => flight.origin.iata === originIata) ?? null;
}

/** A replacement outranks the flight it replaces, which outranks a leftover timetable entry. */
function getRowRank(flight) {
  if (!hasLiveData(flight)) return 0;
  return flight.phase === "cancelled" ? 1 : 2;
}

/** Returns one Flight per origin, since a leg id cannot distinguish more. */
function selectDistinctLegs(flights) {
  const rankedFlights = flights.toSorted((first, second) => getRowRank(second) - getRowRank(first));
  return rankedFlights.filter(
    (flight) => flight === rankedFlights.find(({ origin }) => origin.iata === flight.origin.iata),
  );
}

function mergeStatuses(previousStatuses, flights, now) {
  const statuses = selectDistinctLegs(flights).map((flight) => {
    const previous = findStatus(previousStatuses, flight.origin.iata);
    return { flight: previous ? mergeFlight(previous.flight, flight) : flight, fetchedAt: now };
  });
  const missingStatuses = previousStatuses
    .filter(({ flight }) => findStatus(statuses, flight.origin.iata) === null)
    .map((status) => ({ ...status, missingSince: status.missingSince ?? now, missingAt: now }))
    .filter(({ missingSince }) => now - missingSince < MISSING_LEG_RETENTION_MS);
  return [...statuses, ...missingStatuses].sort(
    (first, second) => first.flight.schedDep - second.flight.schedDep,
  );
}

function getRefreshPriority(previousStatus, now) {
  if (previousStatus === null) return PRIORITY.high;
  if (isInLiveWindow(buildSnapshot(previousStatus), now)) return PRIORITY.critical;
  const timeToDepartureMs = previousStatus.flight.schedDep - now;
  return timeToDepartureMs > 0 && timeToDepartureMs <= MS_PER_DAY ? PRIORITY.medium : PRIORITY.low;
}

function formatCacheKey({ carrierCode, flightNumber, serviceDate }) {
  return `status/${carrierCode}/${flightNumber}/${serviceDate}`;
}

function createNotFoundError() {
  return new ApiError("flight_not_found", "Flight not found");
}

export function createStatusLookup(dependencies) {
  const { sources, clock, config } = dependencies;
  // A failure is not cached, because the user's retry must reach the feed.
  const cache = createRecordCache(dependencies, {
    maxSize: MAX_CACHE_SIZE,
    retryDelayMs: 0,
  });

  function getStatusExpiryTime({ flight, fetchedAt, missingAt, missingSince = Infinity }) {
    const snapshot = buildSnapshot({ flight, fetchedAt: missingAt ?? fetchedAt });
    return Math.min(getExpiryTime(snapshot, config), missingSince + MISSING_LEG_RETENTION_MS);
  }

  /** With `originIata`, only that leg determines the expiry time. Otherwise all legs do. */
  function createRequest({ originIata = null, ...query }) {
    return {
      key: formatCacheKey(query),
      getExpiryTime({ value, fetchedAt }) {
        const statuses = value.filter(
          ({ flight }) => originIata === null || flight.origin.iata === originIata,
        );
        if (statuses.length > 0) return Math.min(...statuses.map(getStatusExpiryTime));
        return fetchedAt + getMissMaxAgeMs({ ...query, originIata }, fetchedAt);
      },
      async fetchValue(previousStatuses) {
        const priority = getRefreshPriority(findStatus(previousStatuses, originIata), clock.now());
        const flights = await sources.flights.fetchFlightsByNumber(query, { priority });
        const departures = flights.filter(({ serviceDate }) => serviceDate === query.serviceDate);
        return mergeStatuses(previousStatuses ?? [], departures, clock.now());
      },
    };
  }

  function readStatus(record, originIata) {
    const status = findStatus(record?.value, originIata);
    return status && { ...status, expiresAt: getStatusExpiryTime(status) };
  }

  /** Returns the Flights of a number in schedule order; the last known ones if the feed fails. */
  async function findFlights({ carrierCode, flightNumber, serviceDate }) {
    const request = createRequest({ carrierCode, flightNumber, serviceDate });
    const { record, error } = await cache.fetchEntry(request);
    if (record === null || record.value.length === 0) throw error ?? createNotFoundError();
    return record.value.map(({ flight }) => flight);
  }

  /** Returns the fresh `{ flight, fetchedAt, expiresAt }` of a parsed leg id, or rejects. */
  async function fetchStatus(leg) {
    const { record, error } = await cache.fetchEntry(createRequest(leg));
    const status = readStatus(record, leg.originIata);
    // The failed refresh may have been for another leg of the number, which ages faster.
    const isFresh = status !== null && clock.now() < status.expiresAt;
    if (error !== null && !isFresh) throw error;
    if (status === null) throw createNotFoundError();
    return status;
  }

  /** Returns the last known status of a parsed leg id, or null, without fetching. */
  function peekStatus(leg) {
    return readStatus(cache.peekRecord(formatCacheKey(leg)), leg.originIata);
  }

  return { findFlights, fetchStatus, peekStatus };
}
