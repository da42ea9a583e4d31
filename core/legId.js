import { isServiceDate } from "./serviceDate.js";

const LEG_ID_PATTERN = /^([A-Z\d]{2,3})-([1-9]\d{0,3}[A-Z]?)-(\d{4}-\d{2}-\d{2})-([A-Z]{3})$/;

/** Returns an id such as "UA-1542-2027-01-07-ORD". It contains no time, so it survives a retiming. */
export function formatLegId({ carrierCode, flightNumber, serviceDate, originIata }) {
  return `${carrierCode}-${flightNumber}-${serviceDate}-${originIata}`;
}

/** Inverse of `formatLegId`. Returns null if `legId` is malformed. */
export function parseLegId(legId) {
  const match = LEG_ID_PATTERN.exec(legId);
  if (!match) return null;
  const [, carrierCode, flightNumber, serviceDate, originIata] = match;
  return isServiceDate(serviceDate) ? { carrierCode, flightNumber, serviceDate, originIata } : null;
}
