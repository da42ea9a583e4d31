import { hasDeparted } from "@chocks/core/status";
import { buildReport } from "@chocks/core/testing/buildReport";
import { formatIsoTime, MS_PER_MINUTE } from "@chocks/core/time";

import { AIRPORTS } from "./airports.js";
import { buildScenarioOperations } from "./scenarioOperations.js";
import { CARRIER_CODE, DEFAULT_SCENARIO, SCENARIOS } from "./scenarios.js";

const SCHEDULE_STEP_MS = 5 * MS_PER_MINUTE;

const AIRCRAFT = {
  registration: "N482XY",
  typeCode: "B738",
  typeName: "Boeing 737-800",
  builtYear: 2016,
  chargingLikelihood: "likely",
  binNote: "Standard bins. A carry-on fits, but space runs out on a full flight.",
};

const ORIGIN_WEATHER = {
  basis: "observation",
  windKt: 8,
  crosswindKt: 3,
  visibilityM: 16093,
  precip: "none",
  hasThunderstorm: false,
  icingRisk: "none",
  impact: "none",
  note: "Dry weather and light wind.",
};

const DESTINATION_WEATHER = {
  basis: "forecast",
  windKt: 18,
  gustKt: 27,
  crosswindKt: 12,
  visibilityM: 8047,
  ceilingFt: 2500,
  precip: "light",
  hasThunderstorm: false,
  icingRisk: "low",
  impact: "minor",
  note: "Light rain and a gusty wind.",
};

/** Merges each record of `overrides` into `report`; null replaces it. The result is not validated. */
export function mergeReport(report, overrides) {
  const mergedRecords = Object.entries(overrides).map(([recordName, fields]) => [
    recordName,
    fields === null ? null : { ...report[recordName], ...fields },
  ]);
  return { ...report, ...Object.fromEntries(mergedRecords) };
}

function getScheduledDeparture({ route, departsInMin, departsAt }, anchorTime, serviceDate) {
  const roundedAnchorTime = anchorTime - (anchorTime % SCHEDULE_STEP_MS);
  const offsetMs = departsAt === null ? departsInMin * MS_PER_MINUTE : 0;
  const isoTime = formatIsoTime(roundedAnchorTime + offsetMs, AIRPORTS[route[0]].offsetMin);
  const date = serviceDate ?? isoTime.slice(0, 10);
  const clockTime = departsAt ?? isoTime.slice(11, 16);
  return `${date}T${clockTime}${isoTime.slice(16)}`;
}

function buildLeg({ flightNumber, route: [originIata, destIata], blockMin }, schedDep) {
  const origin = AIRPORTS[originIata];
  const destination = AIRPORTS[destIata];
  return {
    carrierCode: CARRIER_CODE,
    flightNumber,
    serviceDate: schedDep.slice(0, 10),
    originIata,
    destIata,
    schedDep,
    schedArr: formatIsoTime(Date.parse(schedDep) + blockMin * MS_PER_MINUTE, destination.offsetMin),
    airlineName: "Example Air",
    originCity: origin.city,
    destCity: destination.city,
    originTimeZone: origin.timeZone,
    destTimeZone: destination.timeZone,
    originCountry: origin.country,
    destCountry: destination.country,
  };
}

function buildSnapshot({ inbound, rotation }, fetchedAt) {
  const { status, dep, arr, depDelayMin, arrDelayMin } = rotation.find((leg) => leg.isTrackedLeg);
  return {
    status,
    estDep: dep,
    actDep: hasDeparted(status) ? dep : null,
    estArr: arr,
    actArr: status === "arrived" ? arr : null,
    depDelayMin,
    arrDelayMin,
    depGate: "B12",
    arrGate: "A27",
    depTerminal: "1",
    arrTerminal: "2",
    inboundFlightCode: inbound.code,
    registration: AIRCRAFT.registration,
    fetchedAt,
  };
}

/**
 * Returns the report of a scenario as fetched at `now`. Its schedule is relative to `anchorTime`,
 * and moves to `serviceDate` if that is given.
 */
export function buildScenarioReport(scenarioName, { now, anchorTime = now, serviceDate = null }) {
  if (!SCENARIOS[scenarioName]) throw new Error(`Unknown scenarioName "${scenarioName}"`);
  const scenario = { ...DEFAULT_SCENARIO, ...SCENARIOS[scenarioName] };
  const leg = buildLeg(scenario, getScheduledDeparture(scenario, anchorTime, serviceDate));
  const ops = buildScenarioOperations(scenario, Date.parse(leg.schedDep), now);
  const observedAt = new Date(now - 9 * MS_PER_MINUTE).toISOString();

  const report = buildReport({
    leg,
    snapshot: buildSnapshot(ops, new Date(now).toISOString()),
    ops,
    aircraft: AIRCRAFT,
    weather: {
      origin: { ...ORIGIN_WEATHER, airportIata: leg.originIata, observedAt },
      destination: { ...DESTINATION_WEATHER, airportIata: leg.destIata, observedAt },
    },
    ...scenario.forecast,
  });
  return mergeReport(report, scenario.overrides);
}
