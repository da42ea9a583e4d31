import { getOperatorCode } from "../../flights/flightRecord.js";
import { averageDepartureDelay, averageMinutes, getCancelledShare } from "./averageTallies.js";

const TYPICAL_SHORT_DELAY_MIN = 0;

function listOperators(boardSides, flight) {
  const operatorCode = getOperatorCode(flight);
  return boardSides.map((side) => side.operatorsByCode[operatorCode]);
}

/** Returns the mean departure delay on `boardSides` of the airline that operates `flight`. */
export function getOperatorDelayMin(boardSides, flight) {
  const operators = listOperators(boardSides, flight);
  return averageDepartureDelay(...operators.map((operator) => operator?.departureDelay));
}

function getOperatorCancelledShare(boardSides, flight) {
  let cancelledCount = 0;
  let operatedCount = 0;
  for (const operator of listOperators(boardSides, flight)) {
    cancelledCount += operator?.cancelledCount ?? 0;
    operatedCount += operator?.departureDelay.flightCount ?? 0;
  }
  return getCancelledShare(cancelledCount, operatedCount);
}

/** The airline's other arrivals bring the crews and the passengers that a departure waits for. */
function readOriginInputs({ flight, origin: { congestion } }) {
  if (congestion === null) return { inboundDelayMin: null, gateDelayMin: null };
  const [arriving, departing] = listOperators([congestion.arrivals, congestion.departures], flight);
  return {
    inboundDelayMin: averageDepartureDelay(arriving?.pendingDepartureDelay),
    gateDelayMin: averageMinutes(departing?.shortDepartureDelay, TYPICAL_SHORT_DELAY_MIN),
  };
}

/** Returns how the operating airline is running today on `boardSides`, those of both airports. */
export function readOperatorInputs(facts, boardSides) {
  return {
    delayMin: getOperatorDelayMin(boardSides, facts.flight),
    cancelledShare: getOperatorCancelledShare(boardSides, facts.flight),
    ...readOriginInputs(facts),
  };
}
