import { deriveStatus } from "@chocks/core/status";
import { formatIsoTime, MS_PER_MINUTE } from "@chocks/core/time";

import { AIRPORTS } from "./airports.js";
import { CARRIER_CODE } from "./scenarios.js";

const HUB_IATA = "ATL";
const HUB_BLOCK_MIN = 125;
const PLANNED_TURN_MIN = 65;

function getPhase(departureTime, arrivalTime, now) {
  if (now >= arrivalTime) return "arrived";
  return now >= departureTime ? "airborne" : "scheduled";
}

function buildRotationLeg({ flightNumber, route, schedDep, blockMin, ...delays }, now) {
  const [from, to] = route;
  const { depDelayMin = 0, arrDelayMin = depDelayMin } = delays;
  const departureTime = schedDep + depDelayMin * MS_PER_MINUTE;
  const arrivalTime = schedDep + (blockMin + arrDelayMin) * MS_PER_MINUTE;
  return {
    code: `${CARRIER_CODE} ${flightNumber}`,
    from,
    to,
    fromCity: AIRPORTS[from].city,
    toCity: AIRPORTS[to].city,
    dep: formatIsoTime(departureTime, AIRPORTS[from].offsetMin),
    arr: formatIsoTime(arrivalTime, AIRPORTS[to].offsetMin),
    status: deriveStatus(getPhase(departureTime, arrivalTime, now), depDelayMin),
    isLive: true,
    depDelayMin,
    arrDelayMin,
  };
}

/** Returns the `ops` record: two legs before the scenario's own, and one after it. */
export function buildScenarioOperations(scenario, schedDep, now) {
  const { route, blockMin, status, depDelayMin, inboundDelayMin } = scenario;
  const [originIata, destIata] = route;
  const hubCycleMin = HUB_BLOCK_MIN + PLANNED_TURN_MIN;
  const baseFlightNumber = 2000 + 10 * Object.keys(AIRPORTS).indexOf(originIata);

  const [firstLeg, inbound, nextLeg] = [
    { route: ["MIA", HUB_IATA], offsetMin: -2 * hubCycleMin },
    { route: [HUB_IATA, originIata], offsetMin: -hubCycleMin, depDelayMin: inboundDelayMin },
    { route: [destIata, HUB_IATA], offsetMin: blockMin + PLANNED_TURN_MIN },
  ].map(({ offsetMin, ...hubLeg }, index) =>
    buildRotationLeg(
      {
        ...hubLeg,
        flightNumber: baseFlightNumber + index,
        schedDep: schedDep + offsetMin * MS_PER_MINUTE,
        blockMin: HUB_BLOCK_MIN,
      },
      now,
    ),
  );
  const trackedLeg = { ...buildRotationLeg({ ...scenario, schedDep }, now), status };

  return {
    inbound,
    inboundPredictedArr: inbound.arr,
    plannedTurnMin: PLANNED_TURN_MIN,
    predictedTurnMin: PLANNED_TURN_MIN - inboundDelayMin,
    minTurnMin: 40,
    predictedDep: trackedLeg.dep,
    crewDutyUsedMin: 250 + depDelayMin,
    crewDutyLimitMin: 780,
    remainingBlockMin: blockMin,
    crewRule: "FAA Part 117",
    crewReplacementRisk: false,
    rotation: [firstLeg, inbound, { ...trackedLeg, isTrackedLeg: true }, nextLeg],
  };
}
