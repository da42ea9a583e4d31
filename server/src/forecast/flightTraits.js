import { MS_PER_MINUTE } from "@chocks/core/time";

/** Unlike `getMinutesBetween` in core, this allocates no Date: training calls it in inner loops. */
export function getElapsedMin(startMs, endMs) {
  return (endMs - startMs) / MS_PER_MINUTE;
}

export function getServiceYear(flight) {
  return Number(flight.serviceDate.slice(0, 4));
}

/** Returns 1 to 12. */
export function getServiceMonth(flight) {
  return Number(flight.serviceDate.slice(5, 7));
}

/** Returns the longitude difference in degrees, the short way around. East is positive. */
export function getEastwardDeg({ origin, destination }) {
  const differenceDeg = destination.longitude - origin.longitude;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

/** Returns `leg` as it stands in the timetable, with no live data. */
export function convertToTimetableEntry(leg) {
  const departure = { estDep: null, actDep: null, actTakeoff: null };
  const arrival = { actLanding: null, estArr: null, actArr: null };
  return { ...leg, ...departure, ...arrival, phase: "scheduled", liveUpdatedAt: null };
}
