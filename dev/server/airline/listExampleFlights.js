import { addDaysToDate } from "@chocks/core/serviceDate";
import { MS_PER_HOUR } from "@chocks/core/time";
import { getLocalDate } from "@chocks/server/reference/localTime";

import { getStartOfHour } from "./airportConditions.js";
import { SCENARIOS } from "./scenarios.js";
import { buildDailyRun, buildHourlyRun, getFeaturedOrigin } from "./timetable.js";

function findExamplePlan(scenario, now) {
  if ("localHour" in scenario) {
    const today = getLocalDate(now, getFeaturedOrigin(scenario).timeZone);
    return [today, addDaysToDate(today, 1)]
      .flatMap((date) => buildDailyRun(scenario, date))
      .find((plan) => plan.isFeatured && plan.schedDep > now);
  }
  const runTime = getStartOfHour(now) + scenario.exampleHourOffset * MS_PER_HOUR;
  return buildHourlyRun(scenario, runTime).find((plan) => plan.isFeatured);
}

/** Returns `{ label, flight }` for each scenario, with the flight that is in that state at `now`. */
export function listExampleFlights(now) {
  return SCENARIOS.map((scenario) => ({
    label: scenario.label,
    flight: findExamplePlan(scenario, now),
  }));
}
