import { formatLegId } from "../legId.js";
import { reportSchema } from "../reportSchema.js";

/** The delay at percentile P is P − 30 minutes. */
export const LINEAR_DELAY_CURVE = Array.from({ length: 19 }, (_, index) => (index + 1) * 5 - 30);

function mergeRecord(defaults, overrides) {
  return overrides === null ? null : { ...defaults, ...overrides };
}

/** Returns a valid report of an on-time flight. Each override is merged into its record. */
export function buildReport(overrides = {}) {
  const leg = {
    carrierCode: "XY",
    flightNumber: "123",
    serviceDate: "2027-01-07",
    originIata: "ORD",
    destIata: "DEN",
    originCity: "Chicago",
    destCity: "Denver",
    originCountry: "US",
    destCountry: "US",
    schedDep: "2027-01-07T16:40:00-06:00",
    schedArr: "2027-01-07T18:25:00-07:00",
    ...overrides.leg,
  };
  const flightId = formatLegId(leg);
  const generatedAt = overrides.snapshot?.fetchedAt ?? "2027-01-07T20:00:00Z";
  const { schedDep, schedArr } = leg;

  return reportSchema.parse({
    leg: { ...leg, legId: flightId },
    snapshot: mergeRecord(
      {
        flightId,
        status: "scheduled",
        isLive: true,
        schedDep,
        schedArr,
        depDelayMin: 0,
        arrDelayMin: 0,
        depGate: "B12",
        fetchedAt: generatedAt,
      },
      overrides.snapshot,
    ),
    prediction: mergeRecord(
      {
        flightId,
        onTimeProb: 84,
        confidence: "high",
        explanation: "Your aircraft is running on time.",
        factors: [],
        delayP50: -6,
        delayP75: 6,
        delayP90: 27,
        modelVersion: "test",
        generatedAt,
      },
      overrides.prediction,
    ),
    ops: mergeRecord({ flightId, crewReplacementRisk: false, rotation: [] }, overrides.ops),
    aircraft: mergeRecord({ chargingLikelihood: "unknown" }, overrides.aircraft),
    weather: { origin: null, destination: null, ...overrides.weather },
    summary: mergeRecord(
      {
        flightId,
        happening: "The flight is on schedule.",
        expect: "It will most likely arrive on time.",
        todo: "Be at the gate for the scheduled time.",
        generatedAt,
      },
      overrides.summary,
    ),
  });
}
