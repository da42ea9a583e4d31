import { indexHistory } from "./indexHistory.js";

/** Returns the server's `sources`, answering from `history` as of `clock.now()`. */
export function createReplaySources({ history, clock }) {
  const index = indexHistory(history);
  const weather = {
    fetchObservation: async (query) => index.findObservation(query, clock.now()),
    fetchTerminalForecast: async () => null,
    fetchRunwayHeadings: async () => null,
  };
  return {
    flights: {
      fetchFlightsByNumber: async (query) => index.findFlightsByNumber(query, clock.now()),
      fetchFlightsByRegistration: async (query) =>
        index.findFlightsByRegistration(query, clock.now()),
      fetchAircraft: async (query) => index.findAircraft(query),
      fetchAirportBoard: async (query) => index.getBoard(query, clock.now()),
    },
    weather: history.observations.length > 0 ? weather : null,
    advisories: null,
    positions: null,
  };
}
