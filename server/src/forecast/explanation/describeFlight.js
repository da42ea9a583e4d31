import { formatDuration } from "@chocks/core/duration";
import { isLate } from "@chocks/core/status";
import { getMinutesBetween } from "@chocks/core/time";

import { findFlightAircraftType } from "../../aircraft/aircraftTypes.js";
import { hasLanded, hasLeftGate } from "../../flights/flightProgress.js";
import {
  createDescription,
  createUnknownDescription,
  formatPunctuality,
  getCityName,
} from "./wording.js";

const DAY_PARTS = [
  { endHour: 8, phrase: "An early departure" },
  { endHour: 12, phrase: "A morning departure" },
  { endHour: 17, phrase: "An afternoon departure" },
  { endHour: 22, phrase: "An evening departure" },
  { endHour: Infinity, phrase: "A night departure" },
];
const PREDICATE_BY_EFFECT = {
  helps: "improves the odds",
  neutral: "carries the usual risk",
  hurts: "adds some risk",
};
const SIZE_NAMES = {
  turboprop: "a propeller aircraft",
  regional_jet: "a regional jet",
  narrow_body: "a single-aisle jet",
  large_narrow_body: "a large single-aisle jet",
  wide_body: "a twin-aisle jet",
  large_wide_body: "a very large jet",
};
const monthFormat = new Intl.DateTimeFormat("en", { month: "long", timeZone: "UTC" });

export function describeTimeOfDay({ facts, inputs, effect }) {
  const { departureHour, seasonLogit } = inputs.schedule;
  const { phrase } = DAY_PARTS.find(({ endHour }) => departureHour < endHour);
  const month = monthFormat.format(new Date(facts.flight.serviceDate));
  const circumstances = seasonLogit === 0 ? "" : ` on this route in ${month}`;
  return createDescription(`${phrase}${circumstances} ${PREDICATE_BY_EFFECT[effect]}.`);
}

export function describeAircraftFactor({ facts, inputs, effect }) {
  if (inputs.aircraft === null) return createUnknownDescription("The type isn't known yet.");
  const { typeName, sizeClass } = findFlightAircraftType(facts);
  const sizeName = SIZE_NAMES[sizeClass];
  return createDescription(
    `${typeName}, ${sizeName}.`,
    `Flying this route on ${sizeName} ${PREDICATE_BY_EFFECT[effect]}.`,
  );
}

function writeGateProgress({ schedDep, estDep, schedArr, estArr, phase }, { leadMin }) {
  const departureDelayMin = getMinutesBetween(schedDep, estDep);
  const arrivalDelayMin = getMinutesBetween(schedArr, estArr);
  const overdueMin = Math.floor(-leadMin);
  if (overdueMin > Math.max(departureDelayMin, 0)) {
    return `Your flight is still at the gate, ${formatDuration(overdueMin)} after it was due to leave.`;
  }
  if (arrivalDelayMin > Math.max(2 * departureDelayMin, 0)) {
    return `The airline expects to arrive ${formatDuration(arrivalDelayMin)} late.`;
  }
  if (departureDelayMin > 0) {
    return `The airline has moved your departure back ${formatDuration(departureDelayMin)}.`;
  }
  return phase === "delayed"
    ? "The airline has posted a delay, with no new time yet."
    : "Your flight has not left the gate yet.";
}

/** Returns a sentence on the flight's own progress, which is not one of the eight factors. */
export function writeProgress({ facts: { flight }, inputs, projection }) {
  if (!hasLeftGate(flight)) return writeGateProgress(flight, inputs.progress);
  if (hasLanded(flight)) {
    return `Your flight has landed in ${getCityName(flight.destination)} and is heading for the gate.`;
  }
  const departureDelayMin = getMinutesBetween(flight.schedDep, flight.actDep);
  const arrivalDelayMin = getMinutesBetween(flight.schedArr, projection.predictedArr);
  const departure =
    departureDelayMin === null
      ? "has left"
      : `left the gate ${formatPunctuality(departureDelayMin)}`;
  const hasLostTime =
    arrivalDelayMin !== null && isLate(arrivalDelayMin - (departureDelayMin ?? 0));
  return hasLostTime
    ? `Your flight ${departure} and is now running ${formatPunctuality(arrivalDelayMin)}.`
    : `Your flight ${departure}.`;
}
