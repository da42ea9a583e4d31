import { getServiceMonth } from "../flightTraits.js";
import { clamp, convertToLogit } from "../math.js";

const ANNUAL_LATE_SHARE = 0.2;
// De-icing delays winter mornings, and thunderstorms delay summer evenings. Each month's value is
// added in the evening and subtracted in the morning. Fitted on LaGuardia's flights of 2013 to 2016.
const EVENING_LOGIT_BY_MONTH = [-0.2, -0.2, -0.05, 0, 0.05, 0.22, 0.27, 0.12, 0, 0, 0, -0.13];
const NEUTRAL_HOUR = 14.5;
const HOURS_TO_FULL_EFFECT = 6;

/** Returns the log-odds of a delay that the season adds. The history describes US seasons only. */
export function getSeasonLogit(flight, departureHour, { nationalLateShare }) {
  const isUsFlight = flight.origin.countryCode === "US" || flight.destination.countryCode === "US";
  if (nationalLateShare === null || !isUsFlight) return 0;
  const monthLogit = convertToLogit(nationalLateShare) - convertToLogit(ANNUAL_LATE_SHARE);
  const eveningWeight = clamp((departureHour - NEUTRAL_HOUR) / HOURS_TO_FULL_EFFECT, -1, 1);
  return monthLogit + eveningWeight * EVENING_LOGIT_BY_MONTH[getServiceMonth(flight) - 1];
}
