import { MS_PER_HOUR, MS_PER_MINUTE } from "@chocks/core/time";
import { createFlight } from "@chocks/server/flights/flightRecord";
import { findAirport } from "@chocks/server/reference/airports";

const LIVE_DATA_HORIZON_MS = 48 * MS_PER_HOUR;
const BOARDING_MS = 30 * MS_PER_MINUTE;
const TAXI_OUT_MS = 16 * MS_PER_MINUTE;
const TAXI_IN_MS = 7 * MS_PER_MINUTE;
const DIVERSION_BEFORE_LANDING_MS = 40 * MS_PER_MINUTE;

function getEventTimes({ schedDep, schedArr, delayMin, recoveredMin }) {
  const actDep = schedDep + delayMin * MS_PER_MINUTE;
  const actArr = schedArr + (delayMin - recoveredMin) * MS_PER_MINUTE;
  return { actDep, actTakeoff: actDep + TAXI_OUT_MS, actLanding: actArr - TAXI_IN_MS, actArr };
}

function getPhase({ actDep, actTakeoff, actLanding, actArr }, now) {
  if (now >= actArr) return "arrived";
  if (now >= actLanding) return "landed";
  if (now >= actTakeoff) return "airborne";
  if (now >= actDep) return "departed";
  return now >= actDep - BOARDING_MS ? "boarding" : "scheduled";
}

function getProgress(plan, now) {
  const isPosted = now >= plan.noticeTime;
  if (plan.isCancelled && isPosted) return { phase: "cancelled" };

  const eventTimes = getEventTimes(plan);
  const { actDep, actTakeoff, actLanding, actArr } = eventTimes;
  if (plan.diversionIata && now >= actLanding - DIVERSION_BEFORE_LANDING_MS) {
    return {
      phase: "diverted",
      diversionAirport: findAirport(plan.diversionIata),
      actDep,
      actTakeoff,
    };
  }

  const hasRevisedTimes = now >= actDep || (isPosted && plan.delayMin > plan.recoveredMin);
  return {
    phase: getPhase(eventTimes, now),
    estDep: hasRevisedTimes ? actDep : plan.schedDep,
    estArr: hasRevisedTimes ? actArr : plan.schedArr,
    ...Object.fromEntries(Object.entries(eventTimes).filter(([, eventTime]) => eventTime <= now)),
  };
}

/** Returns the Flight that a feed would report for `plan` at `now`. */
export function observeFlight(plan, now) {
  const flight = {
    ...plan,
    aircraftModel: plan.aircraft?.model,
    depTerminal: "1",
    arrTerminal: "2",
  };
  if (plan.schedDep - now > LIVE_DATA_HORIZON_MS && now < plan.noticeTime) {
    return createFlight({
      ...flight,
      phase: "scheduled",
      registration: null,
      depGate: null,
      arrGate: null,
    });
  }
  return createFlight({ ...flight, ...getProgress(plan, now), liveUpdatedAt: now });
}
