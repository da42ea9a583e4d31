const WATCH_SLACK_MAX_MIN = 15;
export const CREW_RISK_DUTY_RATIO = 0.9;

export function getTurnSlackMin({ predictedTurnMin, minTurnMin }) {
  if (predictedTurnMin === null || minTurnMin === null) return null;
  return predictedTurnMin - minTurnMin;
}

/** Returns "tight", "watch" or "ok", or null when there is no turn to rate. */
export function getTurnRating(ops) {
  const slackMin = getTurnSlackMin(ops);
  if (slackMin === null) return null;
  if (slackMin < 0) return "tight";
  return slackMin <= WATCH_SLACK_MAX_MIN ? "watch" : "ok";
}

/** Returns the estimated duty time at arrival in minutes, or null if unknown. */
export function getDutyAtArrivalMin({ crewDutyUsedMin, remainingBlockMin }) {
  if (crewDutyUsedMin === null || remainingBlockMin === null) return null;
  return crewDutyUsedMin + remainingBlockMin;
}

/** Returns whether a crew replacement may be needed, or null if unknown. */
export function getCrewRisk(ops) {
  if (ops.crewReplacementRisk) return true;
  const dutyAtArrivalMin = getDutyAtArrivalMin(ops);
  if (dutyAtArrivalMin === null || ops.crewDutyLimitMin === null) return ops.crewReplacementRisk;
  return dutyAtArrivalMin > CREW_RISK_DUTY_RATIO * ops.crewDutyLimitMin;
}

export function getAircraftAgeYears(builtYear, currentYear) {
  return builtYear === null ? null : currentYear - builtYear;
}
