import { MS_PER_MINUTE } from "@chocks/core/time";

import {
  buildInbound,
  buildObservation,
  buildRouteFlight,
} from "../../flights/testing/buildRecords.js";
import { TYPICAL_TAXI_OUT_MIN } from "../../operations/projectLeg.js";
import { buildFacts, buildFlight, getRelativeTime } from "../../testing/buildFacts.js";
import { measureCongestion } from "../congestion.js";

/** Returns `leg` as a live feed shows it at `now`, when it runs `delayMin` late throughout. */
function reportLeg(leg, delayMin, now, taxiOutMin = TYPICAL_TAXI_OUT_MIN) {
  const getPastTime = (scheduledTime, offsetMin) => {
    const time = scheduledTime + (delayMin + offsetMin) * MS_PER_MINUTE;
    return time <= now ? time : null;
  };
  const actDep = getPastTime(leg.schedDep, 0);
  const actTakeoff = getPastTime(leg.schedDep, taxiOutMin);
  const actArr = getPastTime(leg.schedArr, 0);
  const eventCount = [actDep, actTakeoff, actArr].filter((time) => time !== null).length;
  const phase = ["scheduled", "departed", "airborne", "arrived"][eventCount];
  return { ...leg, phase, actDep, actTakeoff, actArr, liveUpdatedAt: now };
}

function buildCongestion(iata, nowMin, delayMin) {
  const now = getRelativeTime(nowMin);
  const buildFlights = (route) =>
    Array.from({ length: 60 }, (_, index) => {
      const departureMin = nowMin - 8 * index;
      return reportLeg(buildRouteFlight(route, departureMin, departureMin + 120), delayMin, now);
    });
  const board = { departures: buildFlights(`${iata}-SEA`), arrivals: buildFlights(`ATL-${iata}`) };
  return measureCongestion(board, now);
}

function buildAirportFacts(iata, { nowMin, conditions, boardDelayMin, advisories }) {
  const observation = buildObservation({ observedAt: getRelativeTime(nowMin), ...conditions });
  return {
    weather: { ...observation, basis: "forecast" },
    observation,
    congestion: buildCongestion(iata, nowMin, boardDelayMin),
    advisories: advisories.filter(({ airportIata }) => airportIata === iata),
  };
}

/**
 * Returns facts with every input known. By default nothing is wrong, two hours before departure.
 */
export function buildScenario({
  nowMin = -120,
  inboundDelayMin = 0,
  inboundTaxiOutMin,
  boardDelayMin = -2,
  originConditions = {},
  destinationConditions = {},
  advisories = [],
  flight = {},
} = {}) {
  const now = getRelativeTime(nowMin);
  const airportOptions = { nowMin, boardDelayMin, advisories };
  return buildFacts({
    now,
    flight: buildFlight({ liveUpdatedAt: now, ...flight }),
    aircraft: { registration: "N37502", typeCode: "B738", model: null, builtYear: 2015 },
    previousLegs: [reportLeg(buildInbound(), inboundDelayMin, now, inboundTaxiOutMin)],
    origin: buildAirportFacts("ORD", { ...airportOptions, conditions: originConditions }),
    destination: buildAirportFacts("DEN", { ...airportOptions, conditions: destinationConditions }),
  });
}
