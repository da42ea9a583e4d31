import { MS_PER_MINUTE } from "@chocks/core/time";

import { projectArrival, projectDeparture } from "../../operations/projectLeg.js";
import { getElapsedMin } from "../flightTraits.js";
import { clamp } from "../math.js";
import { getSeasonalWindMin } from "../statistics/seasonalWind.js";

/** The mean of flown minus scheduled block time on US flights. */
export const TYPICAL_OVERRUN_MIN = -6;
// A larger difference means that the route is now flown differently, as by another aircraft type.
const OVERRUN_RANGE_MIN = [-45, 20];

/** Returns the route's usual block time minus the leg's scheduled one, or null if unknown. */
export function estimateOverrunMin(leg, keys, statistics) {
  const annualBlockMin = statistics.estimate("blockMin", keys);
  if (annualBlockMin === null || leg.schedArr === null) return null;
  const usualBlockMin = annualBlockMin + getSeasonalWindMin(leg);
  return clamp(usualBlockMin - getElapsedMin(leg.schedDep, leg.schedArr), ...OVERRUN_RANGE_MIN);
}

/** Projects a leg's gate arrival with its usual block and taxi times instead of the scheduled ones. */
export function projectUsualArrival(leg, { keys, aircraftReadyAt, now, statistics }) {
  const departure = projectDeparture(leg, aircraftReadyAt, now);
  if (leg.schedArr === null) return projectArrival(leg, departure, now);

  const overrunMin = estimateOverrunMin(leg, keys, statistics) ?? TYPICAL_OVERRUN_MIN;
  const usualLeg = { ...leg, schedArr: leg.schedArr + overrunMin * MS_PER_MINUTE };
  const taxiOutMin = leg.actTakeoff === null ? null : statistics.estimate("taxiOutMin", keys);
  if (taxiOutMin === null) return projectArrival(usualLeg, departure, now);
  const equivalentDeparture = leg.actTakeoff - taxiOutMin * MS_PER_MINUTE;
  return projectArrival({ ...usualLeg, actTakeoff: null }, equivalentDeparture, now);
}
