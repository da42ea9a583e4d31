import { getSizeClass } from "../aircraft/sizeClass.js";
import { getOperatorCode } from "../flights/flightRecord.js";

// Planning figures in minutes from gate in to gate out. No regulation sets a minimum.
const MIN_TURN_BY_SIZE_CLASS = {
  turboprop: { standardMin: 25, quickMin: 25 },
  regional_jet: { standardMin: 30, quickMin: 25 },
  narrow_body: { standardMin: 40, quickMin: 25 },
  large_narrow_body: { standardMin: 50, quickMin: 35 },
  wide_body: { standardMin: 90, quickMin: 90 },
  large_wide_body: { standardMin: 120, quickMin: 120 },
};

// Low-cost airlines, and Hawaiian for its inter-island schedule.
// prettier-ignore
const QUICK_TURN_CARRIERS = new Set([
  "5J", "6E", "AK", "D8", "DS", "DY", "EC", "F9", "FR", "G4", "HA", "HV", "JQ", "MX", "NK", "PC",
  "RK", "TO", "U2", "V7", "VB", "VY", "W4", "W6", "W9", "WN", "XP", "Y4",
]);

/** Returns the shortest turn that this aircraft and carrier can usually achieve. */
export function getMinTurnMin(facts) {
  const { standardMin, quickMin } = MIN_TURN_BY_SIZE_CLASS[getSizeClass(facts)];
  return QUICK_TURN_CARRIERS.has(getOperatorCode(facts.flight)) ? quickMin : standardMin;
}
