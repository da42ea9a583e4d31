import { getOperatorCode } from "../flights/flightRecord.js";
import { findFlightAircraftType } from "./aircraftTypes.js";

const BIN_NOTES = {
  minimal: "Very small bins. Roller bags are normally checked at the door and handed back there.",
  small: "Small bins. Roller bags are often checked at the door.",
  sideways: "A standard roller bag should fit, turned sideways.",
  standard: "A standard roller bag should fit, though space can run out on a full flight.",
  large: "Roomy bins. A standard roller bag should fit easily.",
};

// These lists override the type's own figure, which describes a typical economy cabin.
// prettier-ignore
const UNPOWERED_CARRIERS = new Set(["DS", "EC", "F9", "FR", "G4", "RK", "U2", "W4", "W6", "W9"]);
const POWERED_NARROW_BODY_CARRIERS = new Set(["AA", "AC", "AS", "B6", "DL", "MX", "UA", "WS"]);
const NARROW_BODY_CLASSES = ["narrow_body", "large_narrow_body"];
const SOUTHWEST_FIRST_POWERED_YEAR = 2023;

function getSouthwestChargingLikelihood(type, builtYear) {
  if (type.typeCode === "B737") return "unlikely";
  return builtYear !== null && builtYear >= SOUTHWEST_FIRST_POWERED_YEAR ? "likely" : "possible";
}

function getChargingLikelihood(type, carrierCode, builtYear) {
  if (UNPOWERED_CARRIERS.has(carrierCode)) return "unlikely";
  if (type === null) return "unknown";
  if (carrierCode === "WN") return getSouthwestChargingLikelihood(type, builtYear);
  const isPoweredFleet =
    POWERED_NARROW_BODY_CARRIERS.has(carrierCode) && NARROW_BODY_CLASSES.includes(type.sizeClass);
  return isPoweredFleet ? "likely" : type.chargingLikelihood;
}

/** Returns the API's AircraftInfo. A type that is not in the table keeps the source's own name. */
export function describeAircraft(facts) {
  const { aircraft, flight } = facts;
  const type = findFlightAircraftType(facts);
  const builtYear = aircraft?.builtYear ?? null;
  return {
    registration: flight.registration,
    typeCode: aircraft?.typeCode ?? type?.typeCode ?? null,
    typeName: type?.typeName ?? aircraft?.model ?? flight.aircraftModel,
    builtYear,
    chargingLikelihood: getChargingLikelihood(type, getOperatorCode(flight), builtYear),
    binNote: type === null ? null : BIN_NOTES[type.binSize],
  };
}
