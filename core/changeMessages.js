// One-line texts for alerts and the timeline. Each names the flight first, for the lock screen.
import { getDestinationName, getOriginName } from "./airportNames.js";
import { formatShortDuration } from "./duration.js";
import { formatFlightCode } from "./flightCode.js";
import { addMinutesToIsoTime, getClockFields } from "./time.js";

const PREVIOUS_STATUS_PHRASES = {
  scheduled: "on schedule",
  boarding: "boarding",
  departed: "taxiing",
  airborne: "in the air",
  landed: "taxiing in",
  arrived: "at the gate",
  delayed: "delayed",
  cancelled: "cancelled",
  diverted: "diverted",
};

function formatAirportClockTime(isoTime) {
  const { hour, minute } = getClockFields(isoTime);
  return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${hour < 12 ? "AM" : "PM"}`;
}

function formatDelay(delayMin) {
  if (delayMin === 0) return "on schedule";
  return `${formatShortDuration(Math.abs(delayMin))} ${delayMin > 0 ? "late" : "early"}`;
}

function formatStatusPhrase(status, { leg, snapshot }) {
  const destination = getDestinationName(leg);
  const diversion = snapshot.diversionCity ?? snapshot.diversionIata ?? "another airport";
  const phrases = {
    scheduled: `to ${destination} is back on schedule`,
    boarding: `to ${destination} is boarding`,
    departed: `to ${destination} has left the gate`,
    airborne: `to ${destination} has taken off`,
    landed: `to ${destination} has landed`,
    arrived: `to ${destination} has arrived`,
    delayed: `to ${destination} is delayed`,
    cancelled: `to ${destination} is cancelled`,
    diverted: `is diverting from ${destination} to ${diversion}`,
  };
  return phrases[status];
}

export function formatStatusChange(previousStatus, status, report) {
  const sentence = `${formatFlightCode(report.leg)} ${formatStatusPhrase(status, report)}`;
  if (status === "diverted") return `${sentence}.`;
  return `${sentence} (was ${PREVIOUS_STATUS_PHRASES[previousStatus]}).`;
}

export function formatDelayChange(previousDelayMin, { delayMin, isArrival }, { leg, snapshot }) {
  const { scheduledTime, city, verb } = isArrival
    ? {
        scheduledTime: snapshot.schedArr,
        city: getDestinationName(leg),
        verb: snapshot.actArr === null ? "now arrives" : "arrived",
      }
    : {
        scheduledTime: snapshot.schedDep,
        city: getOriginName(leg),
        verb: snapshot.actDep === null ? "now leaves" : "left",
      };
  const timeClause =
    scheduledTime === null
      ? ""
      : `, at ${formatAirportClockTime(addMinutesToIsoTime(scheduledTime, delayMin))} ${city} time`;
  const delayClause = `${formatFlightCode(leg)} ${verb} ${formatDelay(delayMin)}`;
  return `${delayClause}${timeClause} (was ${formatDelay(previousDelayMin)}).`;
}

export function formatRetiming(previousDeparture, departure, { leg }) {
  const newTime = `${formatAirportClockTime(departure)} ${getOriginName(leg)} time`;
  const previousTime = formatAirportClockTime(previousDeparture);
  return `${formatFlightCode(leg)} is rescheduled to leave at ${newTime} (was ${previousTime}).`;
}

export function formatProbabilityChange(previousPercent, percent, { leg }) {
  const verb = percent < previousPercent ? "fell" : "rose";
  return `${formatFlightCode(leg)}'s on-time odds ${verb} from ${previousPercent}% to ${percent}%.`;
}

export function formatCrewRisk({ leg }) {
  return `${formatFlightCode(leg)} may now need a fresh crew: we estimate this one is near its duty limit.`;
}

/** `departure` and `arrival` are `{ previousGate, gate }`, or null if that gate is unchanged. */
export function formatGateChange({ departure, arrival }, { leg }) {
  const formatGate = ({ previousGate, gate }) => `gate ${gate} (was ${previousGate ?? "not set"})`;
  const clauses = [];
  if (departure) clauses.push(`leaves from ${formatGate(departure)}`);
  if (arrival) clauses.push(`arrives at ${formatGate(arrival)}`);
  return `${formatFlightCode(leg)} now ${clauses.join(" and ")}.`;
}

export function formatAircraftChange(previousRegistration, registration, { leg }) {
  return `${formatFlightCode(leg)} has a different aircraft, ${registration} (was ${previousRegistration}).`;
}
