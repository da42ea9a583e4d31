// Expands the scenarios into leg plans: a leg's schedule together with how it will turn out.
import { addDaysToDate } from "@chocks/core/serviceDate";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";
import { findAirport } from "@chocks/server/reference/airports";
import { convertLocalToEpochMs, getLocalDate } from "@chocks/server/reference/localTime";

import { getSeededInteger } from "./random.js";
import { SCENARIOS } from "./scenarios.js";

const HOURS_PER_DAY = 24;
const DEFAULT_NOTICE_MIN = 180;

/** Returns the plan of `leg` (see scenarios.js) in the run that starts at epoch ms `runTime`. */
export function buildLegPlan(leg, { runTime, flightNumber, registration, aircraft }) {
  const [origin, destination] = leg.route.split("-").map(findAirport);
  const schedDep = runTime + leg.startMin * MS_PER_MINUTE;
  const seed = `${flightNumber} ${schedDep}`;
  return {
    carrierCode: "XY",
    airlineName: "Example Air",
    flightNumber,
    serviceDate: getLocalDate(schedDep, origin.timeZone),
    origin,
    destination,
    schedDep,
    schedArr: schedDep + leg.blockMin * MS_PER_MINUTE,
    depGate: `B${getSeededInteger(`${seed} depGate`, 1, 24)}`,
    arrGate: `A${getSeededInteger(`${seed} arrGate`, 10, 48)}`,
    registration,
    aircraft,
    delayMin: leg.delayMin ?? getSeededInteger(`${seed} delay`, -4, 3),
    recoveredMin: getSeededInteger(`${seed} recovery`, 2, 8),
    noticeTime: schedDep - (leg.noticeMin ?? DEFAULT_NOTICE_MIN) * MS_PER_MINUTE,
    isCancelled: leg.isCancelled ?? false,
    diversionIata: leg.diversionIata ?? null,
    isFeatured: leg.isFeatured ?? false,
  };
}

/** Returns the leg plans of an hourly scenario's run. `runTime` is a whole UTC hour. */
export function buildHourlyRun(scenario, runTime) {
  const { baseNumber, hasSingleNumber, aircraft } = scenario;
  const runNumber = baseNumber + new Date(runTime).getUTCHours();
  const registration = `N${runNumber}X`;
  return scenario.legs.map((leg, legIndex) => {
    const flightNumber = String(hasSingleNumber ? runNumber : runNumber + legIndex * HOURS_PER_DAY);
    return buildLegPlan(leg, { runTime, flightNumber, registration, aircraft });
  });
}

export function getFeaturedOrigin(scenario) {
  return findAirport(scenario.legs.find((leg) => leg.isFeatured).route.split("-")[0]);
}

/** Returns the leg plans of a daily scenario whose featured leg departs on `date`. */
export function buildDailyRun(scenario, date) {
  const { baseNumber, localHour, aircraft } = scenario;
  const runTime = convertLocalToEpochMs(date, localHour * 60, getFeaturedOrigin(scenario).timeZone);
  const registration = `N${baseNumber}XY`;
  return scenario.legs.map((leg, legIndex) =>
    buildLegPlan(leg, {
      runTime,
      flightNumber: String(baseNumber + legIndex),
      registration,
      aircraft,
    }),
  );
}

function buildRunsOnDate(scenario, date) {
  if ("localHour" in scenario) return buildDailyRun(scenario, date);
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    buildHourlyRun(scenario, Date.parse(date) + hour * MS_PER_HOUR),
  ).flat();
}

export function listLegPlans(serviceDate) {
  // A leg's local date can differ by one day from the date of its run.
  return [-1, 0, 1]
    .map((dayOffset) => addDaysToDate(serviceDate, dayOffset))
    .flatMap((date) => SCENARIOS.flatMap((scenario) => buildRunsOnDate(scenario, date)))
    .filter((plan) => plan.serviceDate === serviceDate);
}
