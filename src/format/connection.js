import { getOriginName } from "@chocks/core/airportNames";
import { formatShortDuration } from "@chocks/core/duration";
import { formatFlightCode } from "@chocks/core/flightCode";

import { getProbabilityTone } from "./status";
import { UNKNOWN } from "./text";

const MIN_SAFE_PERCENT = 90;

function getRating({ state, probability }) {
  if (state === "cancelled") return { label: "Broken", tone: "bad" };
  if (state === "diverted") return { label: "In doubt", tone: "bad" };
  if (probability === null) return { label: UNKNOWN, tone: "muted" };
  if (probability >= MIN_SAFE_PERCENT) return { label: "Safe", tone: "good" };
  const isUnlikely = getProbabilityTone(probability) === "bad";
  return isUnlikely ? { label: "Unlikely", tone: "bad" } : { label: "Risky", tone: "watch" };
}

function describeLayover({ layoverMin, expectedLayoverMin, transferMin }) {
  const scheduledText = `${formatShortDuration(layoverMin)} layover`;
  const transferText = `Allows ${formatShortDuration(transferMin)} to change planes.`;
  if (expectedLayoverMin === null || expectedLayoverMin === layoverMin) {
    return `${scheduledText}. ${transferText}`;
  }
  const expectedText =
    expectedLayoverMin > 0
      ? `likely ${formatShortDuration(expectedLayoverMin)}`
      : "likely used up by the delay";
  return `${scheduledText}, ${expectedText}. ${transferText}`;
}

function describeState(connection, legs) {
  const { state, disruptedLegId } = connection;
  if (state !== "cancelled" && state !== "diverted") return describeLayover(connection);
  const flightCode = formatFlightCode(legs.find((leg) => leg.legId === disruptedLegId));
  return state === "cancelled"
    ? `${flightCode} is cancelled. Ask the airline to rebook your trip.`
    : `${flightCode} was diverted. Ask the airline about the rest of your trip.`;
}

/** Returns the display values of a connection from core's `findConnections`. */
export function describeConnection(connection, arrivingLeg, departingLeg) {
  return {
    title: `Connection in ${getOriginName(departingLeg)}`,
    flightCodes: `${formatFlightCode(arrivingLeg)} → ${formatFlightCode(departingLeg)}`,
    rating: getRating(connection),
    detail: describeState(connection, [arrivingLeg, departingLeg]),
  };
}
