import { MS_PER_HOUR } from "@chocks/core/time";

import { getOperatorCode } from "../flights/flightRecord.js";
import { findFlightAircraftType } from "./aircraftTypes.js";

// prettier-ignore
const REGIONAL_OPERATORS = new Set([
  "9E", "C5", "EV", "G7", "MQ", "OH", "OO", "PT", "QK", "QX", "YV", "YX", "ZW",
]);
const WIDE_BODY_MIN_BLOCK_MS = 8 * MS_PER_HOUR;

function inferSizeClass(flight) {
  const { schedDep, schedArr } = flight;
  if (REGIONAL_OPERATORS.has(getOperatorCode(flight))) return "regional_jet";
  const isLongHaul = schedArr !== null && schedArr - schedDep >= WIDE_BODY_MIN_BLOCK_MS;
  return isLongHaul ? "wide_body" : "narrow_body";
}

/** Returns the size class for planning figures. An unknown type is inferred from the flight. */
export function getSizeClass(facts) {
  return findFlightAircraftType(facts)?.sizeClass ?? inferSizeClass(facts.flight);
}
