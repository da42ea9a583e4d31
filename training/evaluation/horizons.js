// A horizon's `getInstant(flight)` returns when to forecast a flight, or null if that is too late.
import { MS_PER_MINUTE } from "@chocks/core/time";

const TAXIING_OFFSET_MS = 5 * MS_PER_MINUTE;

function createGateHorizon(horizonMin) {
  const getInstant = ({ schedDep, actDep }) => {
    const now = schedDep - horizonMin * MS_PER_MINUTE;
    return now < actDep ? now : null;
  };
  return { name: String(horizonMin), horizonMin, getInstant };
}

function createUnderWayHorizon(name, getTime) {
  const getInstant = (flight) => {
    const now = getTime(flight);
    return now !== null && flight.actArr !== null && now < flight.actArr ? now : null;
  };
  return { name, horizonMin: null, getInstant };
}

export const GATE_HORIZONS = [4320, 360, 120, 30, -20].map(createGateHorizon);

export const HALFWAY_HORIZON = createUnderWayHorizon(
  "halfway",
  ({ actDep, schedDep, schedArr }) => actDep + (schedArr - schedDep) / 2,
);

export const UNDER_WAY_HORIZONS = [
  createUnderWayHorizon("taxiing", ({ actDep }) => actDep + TAXIING_OFFSET_MS),
  HALFWAY_HORIZON,
  createUnderWayHorizon("landed", ({ actLanding }) => actLanding),
];

export function findHorizon(horizonMin) {
  return GATE_HORIZONS.find((horizon) => horizon.horizonMin === horizonMin);
}
