import geolib from "geolib";

export const KM_PER_NAUTICAL_MILE = 1.852;

/** Returns the great-circle distance between two `{ latitude, longitude }` points. */
export function getDistanceKm(start, end) {
  return geolib.getDistance(start, end) / 1000;
}
