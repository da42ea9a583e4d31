// The record cache requests for a leg's optional inputs. Each states how long its value stays fresh.
// `graceMs` is how long after that the value is still used if its refresh fails.
import { addDaysToDate } from "@chocks/core/serviceDate";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";

import { getBoardInterval, measureCongestion } from "../forecast/congestion.js";
import { PRIORITY } from "../sources/priority.js";
import { getExpectedArrival, hasEnded, hasLeftGate } from "./flightProgress.js";
import { hasFreshLiveReport } from "./flightRecord.js";
import { LIVE_WINDOW_MS } from "./freshness.js";
import { mergePositions } from "./inboundPosition.js";

const DEFAULT_GRACE_MS = 30 * MS_PER_MINUTE;
// A failed call to the flight feed can be billed too.
const LOW_PRIORITY_MAX_RETRY_DELAY_MS = 30 * MS_PER_MINUTE;
const MAX_AGE_MS = {
  position: 2 * MS_PER_MINUTE,
  advisories: 5 * MS_PER_MINUTE,
  observation: 10 * MS_PER_MINUTE,
  terminalForecast: 30 * MS_PER_MINUTE,
  nearBoard: 30 * MS_PER_MINUTE,
  distantBoard: 90 * MS_PER_MINUTE,
  nearRotation: 45 * MS_PER_MINUTE,
  departedRotation: 2 * MS_PER_HOUR,
  distantRotation: 6 * MS_PER_HOUR,
  adjacentDayRotation: 12 * MS_PER_HOUR,
  aircraft: MS_PER_DAY,
  runwayHeadings: MS_PER_DAY,
};
// The feed never reports the arrival of some legs.
const UNREPORTED_ARRIVAL_TIMEOUT_MS = 3 * MS_PER_HOUR;

function createRequest(key, maxAgeMs, fetchValue) {
  const getExpiryTime = ({ fetchedAt }) => fetchedAt + maxAgeMs;
  return { key, getExpiryTime, fetchValue, graceMs: DEFAULT_GRACE_MS };
}

function canDelayFlight(leg, flight, fetchedAt) {
  if (leg.schedDep >= flight.schedDep || hasEnded(leg) || hasLeftGate(flight)) return false;
  const arrivalTime = getExpectedArrival(leg, fetchedAt) ?? flight.schedDep;
  return (
    hasFreshLiveReport(leg, fetchedAt) || fetchedAt < arrivalTime + UNREPORTED_ARRIVAL_TIMEOUT_MS
  );
}

function isNearDeparture(flight, now) {
  return flight.schedDep - now <= LIVE_WINDOW_MS && !hasLeftGate(flight);
}

/** Returns 0 if the day's legs must be refreshed with every status. */
function getRotationMaxAgeMs({ value: legs, fetchedAt }, status, { dayOffset, isInboundMissing }) {
  const { flight } = status;
  const isNear = isNearDeparture(flight, status.fetchedAt);
  const pendingLegs = legs.filter((leg) => canDelayFlight(leg, flight, fetchedAt));
  if (pendingLegs.some((leg) => leg.schedDep - status.fetchedAt <= LIVE_WINDOW_MS)) return 0;
  // After a swap, the search by registration can lag behind the status.
  if (isInboundMissing && isNear) return dayOffset === 0 ? 0 : MAX_AGE_MS.nearRotation;
  if (dayOffset !== 0) return MAX_AGE_MS.adjacentDayRotation;
  if (hasLeftGate(flight)) return MAX_AGE_MS.departedRotation;
  return isNear ? MAX_AGE_MS.nearRotation : MAX_AGE_MS.distantRotation;
}

/** `options` is `{ dayOffset, isInboundMissing }`. `dayOffset` counts from the service date. */
export function createRotationRequest({ flights }, status, options) {
  const { flight } = status;
  const { registration } = flight;
  const serviceDate = addDaysToDate(flight.serviceDate, options.dayOffset);
  return {
    key: `rotation/${registration}/${serviceDate}`,
    // Old legs stay usable, because their `liveUpdatedAt` marks them as stale.
    graceMs: MS_PER_DAY,
    getExpiryTime(record) {
      if (record.fetchedAt >= status.fetchedAt) return status.expiresAt;
      return record.fetchedAt + getRotationMaxAgeMs(record, status, options);
    },
    async fetchValue(previousLegs) {
      const priority = hasLeftGate(flight) ? PRIORITY.low : PRIORITY.medium;
      const query = { registration, serviceDate };
      const legs = await flights.fetchFlightsByRegistration(query, { priority });
      // The status still names this aircraft, so an empty response is a gap in the feed.
      return legs.length > 0 ? legs : (previousLegs ?? []);
    },
  };
}

export function createAircraftRequest({ flights }, { registration }) {
  const request = createRequest(`aircraft/${registration}`, MAX_AGE_MS.aircraft, () =>
    flights.fetchAircraft({ registration }, { priority: PRIORITY.low }),
  );
  return { ...request, graceMs: MS_PER_DAY, maxRetryDelayMs: LOW_PRIORITY_MAX_RETRY_DELAY_MS };
}

/**
 * Only the measurement is cached: a board has hundreds of flights. The key names the measurement's
 * format, so that a release never reads another release's format.
 */
export function createCongestionRequest({ flights }, airport, { flight, now }) {
  const maxAgeMs = isNearDeparture(flight, now) ? MAX_AGE_MS.nearBoard : MAX_AGE_MS.distantBoard;
  const request = createRequest(`congestion/v3/${airport.iata}`, maxAgeMs, async () => {
    const query = { airport, ...getBoardInterval(now) };
    const board = await flights.fetchAirportBoard(query, { priority: PRIORITY.low });
    return measureCongestion(board, now);
  });
  return { ...request, maxRetryDelayMs: LOW_PRIORITY_MAX_RETRY_DELAY_MS };
}

export function createObservationRequest({ weather }, airport) {
  return createRequest(`observation/${airport.iata}`, MAX_AGE_MS.observation, () =>
    weather.fetchObservation({ airport }),
  );
}

export function createTerminalForecastRequest({ weather }, airport) {
  return createRequest(`terminalForecast/${airport.iata}`, MAX_AGE_MS.terminalForecast, () =>
    weather.fetchTerminalForecast({ airport }),
  );
}

export function createRunwayRequest({ weather }, airport) {
  return createRequest(`runwayHeadings/${airport.iata}`, MAX_AGE_MS.runwayHeadings, () =>
    weather.fetchRunwayHeadings({ airport }),
  );
}

export function createAdvisoryRequest({ advisories }) {
  return createRequest("advisories", MAX_AGE_MS.advisories, () => advisories.fetchAdvisories());
}

export function createPositionRequest({ positions }, { registration }, { freshSeconds }) {
  const maxAgeMs = Math.min(MAX_AGE_MS.position, freshSeconds * 1000);
  return createRequest(`position/${registration}`, maxAgeMs, async (previousPosition) =>
    mergePositions(previousPosition, await positions.fetchPosition({ registration })),
  );
}
