import { isLate } from "@chocks/core/status";
import { getElapsedMin } from "@chocks/server/forecast/flightTraits";
import { mean } from "d3-array";

export const MIN_PLANNED_TURN_MIN = 20;

export function getDepartureDelayMin({ schedDep, actDep }) {
  return getElapsedMin(schedDep, actDep);
}

export function getArrivalDelayMin({ schedArr, actArr }) {
  return getElapsedMin(schedArr, actArr);
}

export function measureLateShare(flights) {
  return mean(flights, (flight) => Number(isLate(getArrivalDelayMin(flight))));
}

/**
 * Calls `visit(flight, inbound)` for each operated flight whose previous leg ended at its origin.
 */
export function forEachTurn(sortedFlights, visit) {
  const lastLegByRegistration = new Map();
  for (const flight of sortedFlights) {
    if (flight.phase === "cancelled" || flight.registration === null) continue;
    const previousLeg = lastLegByRegistration.get(flight.registration);
    if (previousLeg?.destination === flight.origin) visit(flight, previousLeg);
    lastLegByRegistration.set(flight.registration, flight);
  }
}

/**
 * Returns the flights that may be trained on: those that arrived, less those with a planned turn
 * under 20 minutes. Such a turn results from a later aircraft swap, so it reveals the future.
 */
export function selectUsableFlights(sortedFlights) {
  const swappedFlights = new Set();
  forEachTurn(sortedFlights, (flight, inbound) => {
    const plannedTurnMin = getElapsedMin(inbound.schedArr, flight.schedDep);
    if (plannedTurnMin < MIN_PLANNED_TURN_MIN) swappedFlights.add(flight);
  });
  return sortedFlights.filter(
    (flight) => flight.phase === "arrived" && !swappedFlights.has(flight),
  );
}
