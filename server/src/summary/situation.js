import { getDestinationName, getOriginName } from "@chocks/core/airportNames";
import { formatFlightCode } from "@chocks/core/flightCode";
import { getArrivalTime, getCurrentDelayMin, getDepartureTime } from "@chocks/core/status";
import { getMinutesBetween } from "@chocks/core/time";

const DISTANT_MIN_LEAD_MIN = 48 * 60;
const OVERDUE_DEPARTURE_MIN = 15;
// A boarding or airborne status is positive evidence, so its overdue threshold is longer.
const OVERDUE_STATUS_MIN = 90;
const FINISHED_AFTER_MIN = 60;

/** Airlines often post a departure delay without revising the arrival, so the larger one applies. */
function getMinutesSinceArrival(snapshot, now) {
  const { actArr, depDelayMin, arrDelayMin } = snapshot;
  const unpostedDelayMin = Math.max((depDelayMin ?? 0) - (arrDelayMin ?? 0), 0);
  const elapsedMin = getMinutesBetween(getArrivalTime(snapshot), now) ?? 0;
  return actArr === null ? elapsedMin - unpostedDelayMin : elapsedMin;
}

function getUnderWayStage(snapshot, now) {
  const isOverdue = getMinutesSinceArrival(snapshot, now) >= OVERDUE_STATUS_MIN;
  return isOverdue ? "arrivalOverdue" : "underWay";
}

function getAfterLandingStage(snapshot, now) {
  return getMinutesSinceArrival(snapshot, now) >= FINISHED_AFTER_MIN ? "finished" : snapshot.status;
}

function getPreDepartureStage(snapshot, now) {
  const { status } = snapshot;
  const overdueLimitMin = status === "boarding" ? OVERDUE_STATUS_MIN : OVERDUE_DEPARTURE_MIN;
  const overdueMin = getMinutesBetween(getDepartureTime(snapshot), now);
  const isOpenEndedDelay = status === "delayed" && snapshot.estDep === null;
  if (overdueMin >= overdueLimitMin && !isOpenEndedDelay) return "departureOverdue";
  if (status !== "scheduled") return status;
  return -overdueMin > DISTANT_MIN_LEAD_MIN ? "distant" : "upcoming";
}

/** Refines the status by the time left or overdue. Each part of the summary has text per stage. */
function getStage(snapshot, now) {
  switch (snapshot.status) {
    case "scheduled":
    case "delayed":
    case "boarding":
      return getPreDepartureStage(snapshot, now);
    case "departed":
    case "airborne":
      return getUnderWayStage(snapshot, now);
    case "landed":
    case "arrived":
      return getAfterLandingStage(snapshot, now);
    default:
      return snapshot.status;
  }
}

/** Returns the median forecast delay of a report or a situation, else the posted delay, or null. */
export function getExpectedDelayMin({ prediction, snapshot }) {
  return prediction?.delayP50 ?? getCurrentDelayMin(snapshot);
}

/** Returns the report's records plus the stage and the display names that the sentences share. */
export function buildSituation({ leg, snapshot, prediction, ops, weather }, now) {
  return {
    leg,
    snapshot,
    ops,
    weather,
    factors: prediction?.factors ?? [],
    prediction: prediction?.delayP50 === null ? null : prediction,
    stage: getStage(snapshot, now),
    minutesToDeparture: getMinutesBetween(now, snapshot.schedDep),
    flightCode: formatFlightCode(leg),
    origin: getOriginName(leg),
    destination: getDestinationName(leg),
    diversion: snapshot.diversionCity ?? snapshot.diversionIata,
  };
}
