import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { reportSchema } from "@chocks/core/reportSchema";
import { STATUS_LABELS } from "@chocks/core/status";
import fc from "fast-check";

import { loadModel } from "../forecast/loadModel.js";
import { createSummaryService } from "../summary/summaryService.js";
import { buildFacts, buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { buildReport } from "./buildReport.js";
import { buildRotation, findPreviousLegs } from "./rotation.js";
import { buildInbound } from "./testing/buildRecords.js";

const model = await loadModel();

function buildLoggedReport(facts, overrides) {
  const logger = { error: mock.fn() };
  const clock = { now: () => facts.now };
  const summaryService = createSummaryService({ summaryModel: null, clock, logger });
  const dependencies = { model, summaryService, logger, ...overrides };
  const report = buildReport({ facts, fetchedAt: facts.now }, dependencies);
  return { report, errors: logger.error.mock.calls.map((call) => call.arguments[0].err) };
}

test("a part that throws is null, and the other parts remain", () => {
  const { report } = buildLoggedReport(buildFacts(), { model: null });
  assert.equal(report.prediction, null);
  assert.deepEqual(report.ops, buildLoggedReport(buildFacts()).report.ops);
});

test("a part that throws is logged", () => {
  assert.equal(buildLoggedReport(buildFacts(), { model: null }).errors.length, 1);
});

test("a part that violates the schema is null", () => {
  const aircraft = { registration: "N37502", typeCode: "B738", model: null, builtYear: 2009.5 };
  assert.equal(buildLoggedReport(buildFacts({ aircraft })).report.aircraft, null);
});

test("a report without a composed summary states the status and stays valid", () => {
  const { report } = buildLoggedReport(buildFacts(), {
    summaryService: { getSummary: () => null },
  });
  assert.equal(reportSchema.parse(report).summary.happening, "Latest status: scheduled.");
});

test("no combination of known and unknown flight fields makes a part fail", () => {
  const timeArbitrary = fc.integer({ min: -400, max: 600 }).map(getRelativeTime);
  const optionalTime = fc.option(timeArbitrary, { freq: 2 });
  const statusArbitrary = fc.record(
    {
      phase: fc.constantFrom(null, ...Object.keys(STATUS_LABELS)),
      estDep: optionalTime,
      actDep: optionalTime,
      actTakeoff: optionalTime,
      actLanding: optionalTime,
      estArr: optionalTime,
      actArr: optionalTime,
      liveUpdatedAt: optionalTime,
      schedArr: fc.constant(null),
    },
    { requiredKeys: ["phase"] },
  );
  const property = fc.property(
    statusArbitrary,
    statusArbitrary,
    timeArbitrary,
    (flightFields, inboundFields, now) => {
      const flight = buildFlight(flightFields);
      const rotation = buildRotation(flight, [buildInbound(inboundFields)]);
      const previousLegs = findPreviousLegs(flight, rotation);
      const { errors } = buildLoggedReport(buildFacts({ now, flight, rotation, previousLegs }));
      assert.ifError(errors[0]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
