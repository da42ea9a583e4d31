import { addDaysToDate } from "@chocks/core/serviceDate";
import { MS_PER_MINUTE } from "@chocks/core/time";
import { assembleFacts } from "@chocks/server/flights/assembleFacts";
import { getRelevantInputs } from "@chocks/server/flights/relevantInputs";
import {
  getBoardInterval,
  getMeasurementTime,
  measureCongestion,
} from "@chocks/server/forecast/congestion";
import { LRUCache } from "lru-cache";

import { indexHistory } from "./indexHistory.js";
import { viewFlight } from "./viewFlight.js";

// About half a day of quarter hours at every US airport. Callers visit flights in time order.
const DEFAULT_BOARD_CACHE_SIZE = 20_000;

const previousDates = new LRUCache({ max: 10, memoMethod: (date) => addDaysToDate(date, -1) });

function createCongestionLookup(index, boardCacheSize) {
  const cache = new LRUCache({
    max: boardCacheSize,
    memoMethod(_key, _staleValue, { context: { airport, now } }) {
      const board = index.getBoard({ airport, ...getBoardInterval(now) }, now);
      return { congestion: measureCongestion(board, now) };
    },
  });
  return (airport, now) => {
    const measuredAt = getMeasurementTime(now);
    const context = { airport, now: measuredAt };
    return cache.memo(`${airport.iata}${measuredAt / MS_PER_MINUTE}`, { context }).congestion;
  };
}

/** Returns `{ flights, getFacts(flight, now) }`: the facts that the server would have assembled. */
export function createReplay(history, { boardCacheSize = DEFAULT_BOARD_CACHE_SIZE } = {}) {
  const index = indexHistory(history);
  const getCongestion = createCongestionLookup(index, boardCacheSize);

  function findRotationFlights({ registration, serviceDate }, now) {
    return [previousDates.memo(serviceDate), serviceDate].flatMap((date) =>
      index.findFlightsByRegistration({ registration, serviceDate: date }, now),
    );
  }

  function getFacts(finalFlight, now) {
    const flight = viewFlight(finalFlight, now);
    const relevant = getRelevantInputs(flight, now);
    const getAirportInputs = (airport, isCongestionRelevant) => ({
      observation: relevant.observation ? index.findObservation({ airport }, now) : null,
      congestion: isCongestionRelevant ? getCongestion(airport, now) : null,
      terminalForecast: null,
      runwayHeadings: null,
    });
    return assembleFacts({
      now,
      flight,
      rotationFlights: relevant.rotation ? findRotationFlights(flight, now) : null,
      aircraft: relevant.aircraft ? index.findAircraft(flight) : null,
      position: null,
      advisories: null,
      origin: getAirportInputs(flight.origin, relevant.originCongestion),
      destination: getAirportInputs(flight.destination, relevant.destinationCongestion),
    });
  }

  return { flights: history.flights, getFacts };
}
