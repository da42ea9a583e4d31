import pTimeout from "p-timeout";

import { createRecordCache } from "./cache/recordCache.js";
import { hasLeftGate } from "./flightProgress.js";
import { getRetryDelayMs } from "./freshness.js";
import { needsPosition } from "./inboundPosition.js";
import {
  createAdvisoryRequest,
  createAircraftRequest,
  createCongestionRequest,
  createObservationRequest,
  createPositionRequest,
  createRotationRequest,
  createRunwayRequest,
  createTerminalForecastRequest,
} from "./inputRequests.js";
import { getRelevantInputs } from "./relevantInputs.js";
import { buildRotation, findPreviousLegs } from "./rotation.js";

const MAX_CACHE_SIZE = 70_000;
const FOLLOW_UP_TIMEOUT_MS = 500;

/** Loads a leg's optional inputs. In this module, a request that is not needed is falsy. */
export function createInputLoader(dependencies) {
  const { sources, clock, config } = dependencies;
  const retryDelayMs = getRetryDelayMs(config);
  const cache = createRecordCache(dependencies, { maxSize: MAX_CACHE_SIZE, retryDelayMs });

  /** Resolves to false after `timeoutMs`. The late fetches continue and serve the next report. */
  async function refreshRecords(requests, timeoutMs) {
    const refreshes = requests.filter(Boolean).filter(cache.needsRefresh).map(cache.fetchEntry);
    if (refreshes.length === 0) return true;
    const entries = await pTimeout(Promise.all(refreshes), {
      milliseconds: timeoutMs,
      fallback: () => null,
    });
    return entries !== null;
  }

  function readValue(request) {
    const record = request && cache.peekRecord(request.key);
    if (!record) return null;
    return clock.now() < request.getExpiryTime(record) + request.graceMs ? record.value : null;
  }

  function readValues(requestsByName) {
    return Object.fromEntries(
      Object.entries(requestsByName).map(([name, request]) => [name, readValue(request)]),
    );
  }

  function readRotationFlights({ sameDay, previousDay, nextDay }) {
    const sameDayFlights = readValue(sameDay);
    if (sameDayFlights === null) return null;
    return [...(readValue(previousDay) ?? []), ...sameDayFlights, ...(readValue(nextDay) ?? [])];
  }

  function createLegRequests(status, relevant) {
    return {
      sameDay: relevant.rotation && createRotationRequest(sources, status, { dayOffset: 0 }),
      previousDay: relevant.rotation && createRotationRequest(sources, status, { dayOffset: -1 }),
      aircraft: relevant.aircraft && createAircraftRequest(sources, status.flight),
      advisories: relevant.advisories && sources.advisories && createAdvisoryRequest(sources),
    };
  }

  function createAirportRequests(airport, { flight, relevant, isCongestionRelevant }) {
    const { weather } = sources;
    return {
      observation: weather && relevant.observation && createObservationRequest(sources, airport),
      terminalForecast:
        weather && relevant.terminalForecast && createTerminalForecastRequest(sources, airport),
      runwayHeadings: weather && relevant.runwayHeadings && createRunwayRequest(sources, airport),
      congestion:
        isCongestionRelevant &&
        createCongestionRequest(sources, airport, { flight, now: clock.now() }),
    };
  }

  function createMissingInboundRequests(status) {
    return {
      sameDay: createRotationRequest(sources, status, { dayOffset: 0, isInboundMissing: true }),
      previousDay: createRotationRequest(sources, status, {
        dayOffset: -1,
        isInboundMissing: true,
      }),
      // An inbound that crosses the date line eastward departs on the next local date.
      nextDay: createRotationRequest(sources, status, { dayOffset: 1 }),
    };
  }

  /** Returns the requests that depend on what the rotation shows. */
  function createFollowUpRequests(status, rotationFlights) {
    const { flight } = status;
    if (rotationFlights === null) return {};
    const [inbound] = findPreviousLegs(flight, buildRotation(flight, rotationFlights));
    if (inbound === undefined) return createMissingInboundRequests(status);
    const isPositionRelevant = !hasLeftGate(flight) && needsPosition(inbound, clock.now());
    if (!sources.positions || !isPositionRelevant) return {};
    return { position: createPositionRequest(sources, flight, config) };
  }

  /** Returns the `inputs` of `assembleFacts`, and `isComplete`, which is false after a timeout. */
  async function loadInputs(status, timeoutMs) {
    const { flight } = status;
    const relevant = getRelevantInputs(flight, clock.now());
    const leg = createLegRequests(status, relevant);
    const origin = createAirportRequests(flight.origin, {
      flight,
      relevant,
      isCongestionRelevant: relevant.originCongestion,
    });
    const destination = createAirportRequests(flight.destination, {
      flight,
      relevant,
      isCongestionRelevant: relevant.destinationCongestion,
    });
    const requests = [leg, origin, destination].flatMap(Object.values);
    const areRequestsSettled = await refreshRecords(requests, timeoutMs);

    const followUps = createFollowUpRequests(status, readRotationFlights(leg));
    const areFollowUpsSettled = await refreshRecords(
      Object.values(followUps),
      FOLLOW_UP_TIMEOUT_MS,
    );

    const rotationFlights = readRotationFlights({ ...leg, ...followUps });
    const inputs = {
      now: clock.now(),
      flight,
      // A feed that lists no leg at all does not know the rotation.
      rotationFlights: rotationFlights?.length > 0 ? rotationFlights : null,
      aircraft: readValue(leg.aircraft),
      position: readValue(followUps.position),
      advisories: readValue(leg.advisories),
      origin: readValues(origin),
      destination: readValues(destination),
    };
    return { inputs, isComplete: areRequestsSettled && areFollowUpsSettled };
  }

  return { loadInputs };
}
