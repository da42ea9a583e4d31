import { formatDuration } from "@chocks/core/duration";
import { getTurnRating } from "@chocks/core/operations";
import { hasDeparted, isLate } from "@chocks/core/status";

import { formatEstimatedTiming, formatTiming } from "./sentences.js";

const LATE_INBOUND_OUTCOMES = {
  tight: "",
  watch: ", which leaves little time to spare at the gate",
  ok: ", but has enough time on the ground to catch up",
};

function isOnGroundAtOrigin({ status }) {
  return status === "landed" || status === "arrived";
}

function describeLateInbound(inbound, delayMin, { inboundOrigin, origin }) {
  if (inbound.status === "arrived") return `reached ${origin} ${formatTiming(delayMin)}`;
  const timing = formatEstimatedTiming(delayMin);
  if (inbound.status === "landed") return `landed in ${origin} ${timing}`;
  if (hasDeparted(inbound.status) && isLate(inbound.depDelayMin)) {
    const hasLostMoreTime = isLate(delayMin - inbound.depDelayMin);
    if (!hasLostMoreTime)
      return `left ${inboundOrigin} ${formatDuration(inbound.depDelayMin)} late`;
  }
  return `is due in from ${inboundOrigin} ${timing}`;
}

function describeInboundLocation({ inbound, isOvernightStay }, { inboundOrigin, origin }) {
  if (isOnGroundAtOrigin(inbound)) return `is already in ${origin}`;
  if (isOvernightStay) return `is due to spend the night in ${origin}`;
  if (hasDeparted(inbound.status)) return `is on its way from ${inboundOrigin}`;
  return `flies in from ${inboundOrigin} first`;
}

/**
 * Returns `{ clause, isDelayCause }` for the inbound aircraft, or null if it is unknown. `clause`
 * is lower case. `isDelayCause` holds when the aircraft cannot be ready by the scheduled departure.
 */
export function describeInbound({ ops, origin, stage }) {
  if (ops === null || ops.inbound === null) return null;
  const { inbound } = ops;
  const names = { inboundOrigin: inbound.fromCity ?? inbound.from, origin };
  if (inbound.status === "diverted") {
    const clause = `your aircraft was diverted on its way from ${names.inboundOrigin}`;
    return { clause, isDelayCause: true };
  }

  const turnRating = getTurnRating(ops);
  const isTurnKnown = turnRating !== null && ops.plannedTurnMin !== null;
  const delayMin = isTurnKnown ? ops.plannedTurnMin - ops.predictedTurnMin : null;
  // Once the flight is late, the slack in its scheduled turn no longer matters.
  const isSlackRelevant = stage === "upcoming";
  if (isLate(delayMin) && (turnRating === "tight" || isSlackRelevant)) {
    const lateness = describeLateInbound(inbound, delayMin, names);
    const clause = `your aircraft ${lateness}${LATE_INBOUND_OUTCOMES[turnRating]}`;
    return { clause, isDelayCause: turnRating === "tight" };
  }
  const isShortStop = turnRating === "tight" && isSlackRelevant;
  const turnRemark = isShortStop ? ", with only a short stop before your flight" : "";
  const clause = `your aircraft ${describeInboundLocation(ops, names)}${turnRemark}`;
  return { clause, isDelayCause: false };
}
