// No roster is public, so duty periods are inferred from the aircraft's schedule.
import { CREW_RISK_DUTY_RATIO } from "@chocks/core/operations";
import { LATE_THRESHOLD_MIN } from "@chocks/core/status";
import { getMinutesBetween, MS_PER_MINUTE } from "@chocks/core/time";

import { getLocalMinuteOfDay } from "../reference/localTime.js";
import { STANDARD_PILOT_COUNT } from "./dutyRules.js";

const PILOT_COUNTS = [STANDARD_PILOT_COUNT, 3, 4];
const REPORT_LEAD_MIN = 60;
const LONG_HAUL_REPORT_LEAD_MIN = 90;
const LONG_HAUL_MIN_BLOCK_MIN = 7 * 60;
const CREW_CHANGE_MIN_STOP_MIN = 3 * 60;
// A scheduled duty must absorb this much delay without reaching the risk threshold.
const SCHEDULE_MARGIN_MIN = 60;
// 14 CFR 117.19 and ORO.FTL.205(f) allow this extension for unforeseen delays.
const MAX_EXTENSION_MIN = 2 * 60;

function getBlockMin(leg) {
  return getMinutesBetween(leg.schedDep, leg.schedArr);
}

function isSchedulable(rule, duty, marginMin) {
  const scheduledDutyMin = getMinutesBetween(duty.reportAt, duty.scheduledEndAt);
  return (
    duty.flightTimeMin <= rule.getFlightTimeLimitMin(duty) &&
    scheduledDutyMin + marginMin <= CREW_RISK_DUTY_RATIO * rule.getDutyLimitMin(duty)
  );
}

/** Starts a duty with the fewest pilots that suffice. Null if the leg exceeds the rule's tables. */
function startDuty(rule, leg, departure) {
  const blockMin = getBlockMin(leg);
  const leadMin = blockMin >= LONG_HAUL_MIN_BLOCK_MIN ? LONG_HAUL_REPORT_LEAD_MIN : REPORT_LEAD_MIN;
  const reportAt = departure - leadMin * MS_PER_MINUTE;
  const candidates = PILOT_COUNTS.map((pilotCount) => ({
    reportAt,
    reportMinute: getLocalMinuteOfDay(reportAt, leg.origin.timeZone),
    scheduledEndAt: departure + blockMin * MS_PER_MINUTE,
    flightTimeMin: blockMin,
    legCount: 1,
    pilotCount,
  }));
  return (
    candidates.find((duty) => isSchedulable(rule, duty, SCHEDULE_MARGIN_MIN)) ??
    candidates.findLast((duty) => isSchedulable(rule, duty, LATE_THRESHOLD_MIN)) ??
    null
  );
}

/** Adds `leg` to `duty`. Null after a long stop, or if the schedule would approach the limit. */
function extendDuty(rule, duty, leg) {
  if (duty === null || duty.pilotCount > STANDARD_PILOT_COUNT) return null;
  if (getMinutesBetween(duty.scheduledEndAt, leg.schedDep) >= CREW_CHANGE_MIN_STOP_MIN) return null;
  // A replacement crew starts late, so its duty can end after the next leg's scheduled departure.
  const departure = Math.max(leg.schedDep, duty.scheduledEndAt);
  const extendedDuty = {
    ...duty,
    scheduledEndAt: departure + getBlockMin(leg) * MS_PER_MINUTE,
    flightTimeMin: duty.flightTimeMin + getBlockMin(leg),
    legCount: duty.legCount + 1,
  };
  return isSchedulable(rule, extendedDuty, SCHEDULE_MARGIN_MIN) ? extendedDuty : null;
}

/** A departure that the scheduled crew could not legally have made implies a replacement crew. */
function wasCrewReplaced(rule, duty, leg) {
  if (duty === null || leg.actDep === null) return false;
  const dutyMin = getMinutesBetween(duty.reportAt, leg.actDep) + getBlockMin(leg);
  return dutyMin > rule.getDutyLimitMin(duty) + MAX_EXTENSION_MIN;
}

function assignLeg(rule, previousDuty, leg) {
  if (leg.schedArr === null) return null;
  const duty = extendDuty(rule, previousDuty, leg) ?? startDuty(rule, leg, leg.schedDep);
  return wasCrewReplaced(rule, duty, leg) ? startDuty(rule, leg, leg.actDep) : duty;
}

/** Returns the duty period that covers the last of `legs` (in schedule order), or null. */
export function findDutyPeriod(rule, legs) {
  return legs.reduce((duty, leg) => assignLeg(rule, duty, leg), null);
}
