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

/** `getInstant(flight)` returns when to forecast a flight that operated, or null if it is too late. */
export const HORIZONS = [
  ...[4320, 360, 120, 30, -20].map(createGateHorizon),
  createUnderWayHorizon("taxiing", ({ actDep }) => actDep + TAXIING_OFFSET_MS),
  createUnderWayHorizon(
    "halfway",
    ({ actDep, schedDep, schedArr }) => actDep + (schedArr - schedDep) / 2,
  ),
  createUnderWayHorizon("landed", ({ actLanding }) => actLanding),
];

export function findHorizon(horizonMin) {
  return HORIZONS.find((horizon) => horizon.horizonMin === horizonMin);
}
