import { reportSchema } from "@chocks/core/reportSchema";
import { getStatusLabel } from "@chocks/core/status";

import { describeAircraft } from "../aircraft/describeAircraft.js";
import { forecastFlight } from "../forecast/forecastFlight.js";
import { buildOperations } from "../operations/buildOperations.js";
import { assessWeather } from "../weather/assessWeather.js";
import { buildLeg, buildSnapshot } from "./buildSnapshot.js";
import { findInbound } from "./rotation.js";

/** Returns null if `computePart` throws or breaks the schema, since the app rejects such a report. */
function buildPart(partName, computePart, logger) {
  try {
    return reportSchema.shape[partName].parse(computePart());
  } catch (error) {
    logger.error({ err: error }, `Failed to build report.${partName}`);
    return null;
  }
}

function buildMinimalSummary(snapshot) {
  return {
    flightId: snapshot.flightId,
    happening: `Latest status: ${getStatusLabel(snapshot).toLowerCase()}.`,
    expect: "We can't say more about this flight right now.",
    todo: "Check with the airline for updates.",
    isModelWritten: false,
    generatedAt: snapshot.fetchedAt,
  };
}

/** Returns a copy of `report` with the current summary of its other parts. */
export function attachSummary(report, { summaryService, logger }) {
  const { summary: previousSummary, ...parts } = report;
  const summary = buildPart("summary", () => summaryService.getSummary(parts), logger);
  return { ...parts, summary: summary ?? buildMinimalSummary(parts.snapshot) };
}

/** Returns the API report. `fetchedAt` is when the flight feed returned `facts.flight`. */
export function buildReport({ facts, fetchedAt }, { model, summaryService, logger }) {
  const { flight } = facts;
  const inbound = findInbound(facts);
  const weather = buildPart("weather", () => assessWeather(facts), logger);
  const parts = {
    leg: reportSchema.shape.leg.parse(buildLeg(flight)),
    snapshot: reportSchema.shape.snapshot.parse(buildSnapshot({ flight, fetchedAt, inbound })),
    prediction: buildPart("prediction", () => forecastFlight(facts, model), logger),
    ops: buildPart("ops", () => buildOperations(facts), logger),
    aircraft: buildPart("aircraft", () => describeAircraft(facts), logger),
    weather: weather ?? { origin: null, destination: null },
  };
  return attachSummary(parts, { summaryService, logger });
}
