import { getCrewRisk } from "@chocks/core/operations";
import { getMinutesBetween } from "@chocks/core/time";

import { findDutyRule, STANDARD_PILOT_COUNT } from "./dutyRules.js";
import { findDutyPeriod } from "./findDutyPeriod.js";

const UNKNOWN_CREW_DUTY = {
  crewDutyUsedMin: null,
  crewDutyLimitMin: null,
  remainingBlockMin: null,
  crewRule: null,
  crewReplacementRisk: null,
};

function formatRuleName(rule, { pilotCount }) {
  return pilotCount > STANDARD_PILOT_COUNT ? `${rule.name} (${pilotCount} pilots)` : rule.name;
}

/** Returns the crew fields of OpsInsight for the gate times that `projectRotation` gives. */
export function estimateCrewDuty(
  { flight, rotation, previousLegs },
  { predictedDep, predictedArr },
) {
  const rule = findDutyRule(flight);
  if (rule === null || rotation === null) return UNKNOWN_CREW_DUTY;
  const duty = findDutyPeriod(rule, [...previousLegs.toReversed(), flight]);
  if (duty === null) return UNKNOWN_CREW_DUTY;

  const figures = {
    crewDutyUsedMin: Math.max(getMinutesBetween(duty.reportAt, predictedDep), 0),
    crewDutyLimitMin: rule.getDutyLimitMin(duty),
    remainingBlockMin: getMinutesBetween(predictedDep, predictedArr),
  };
  return {
    ...figures,
    crewRule: formatRuleName(rule, duty),
    crewReplacementRisk: getCrewRisk(figures),
  };
}
