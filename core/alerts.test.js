import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { ALERT_WINDOW_MS, createAlertState, evaluateAlerts, startAlertWindow } from "./alerts.js";
import { ALERT_TYPES } from "./apiSchemas.js";
import { STATUS_LABELS } from "./status.js";
import { buildReport } from "./testing/buildReport.js";
import { MS_PER_MINUTE } from "./time.js";

/** Evaluates `[{ afterMin, overrides }]` in order. Returns the last result and all the alerts. */
function evaluateSteps(steps) {
  let result = { state: createAlertState(buildReport()) };
  let now = 0;
  const alerts = [];
  for (const { afterMin, overrides } of steps) {
    now += afterMin * MS_PER_MINUTE;
    result = evaluateAlerts({ state: result.state, report: buildReport(overrides), now });
    alerts.push(...result.alerts.map((alert) => ({ ...alert, sentAt: now })));
  }
  return { ...result, alerts, now };
}

function buildGateStep(afterMin, depGate) {
  return { afterMin, overrides: { snapshot: { depGate } } };
}

describe("the 10-minute limit", () => {
  const heldSteps = [buildGateStep(0, "C4"), buildGateStep(3, "D1")];

  it("holds a second change until the window ends", () => {
    const { alerts, heldUntil } = evaluateSteps(heldSteps);
    assert.equal(alerts.length, 1);
    assert.equal(heldUntil, ALERT_WINDOW_MS);
  });

  it("sends the latest state when the window ends", () => {
    const { alerts, heldUntil } = evaluateSteps([...heldSteps, buildGateStep(7, "E9")]);
    assert.equal(alerts[1].body, "XY 123 now leaves from gate E9 (was C4).");
    assert.equal(heldUntil, null);
  });

  it("sends a held change even if the feed has since dropped the value", () => {
    const { alerts } = evaluateSteps([...heldSteps, buildGateStep(7, null)]);
    assert.equal(alerts[1].body, "XY 123 now leaves from gate D1 (was C4).");
  });

  it("sends nothing if the held change is reverted", () => {
    const { alerts } = evaluateSteps([...heldSteps, buildGateStep(7, "C4")]);
    assert.equal(alerts.length, 1);
  });

  it("applies to each type separately", () => {
    const boardingStep = { afterMin: 1, overrides: { snapshot: { status: "boarding" } } };
    const { alerts } = evaluateSteps([buildGateStep(0, "C4"), boardingStep]);
    assert.deepEqual(
      alerts.map(({ type }) => type),
      ["gateChange", "statusChange"],
    );
  });

  it("restarts with startAlertWindow", () => {
    const now = 8 * MS_PER_MINUTE;
    const state = startAlertWindow({ ...evaluateSteps(heldSteps), type: "gateChange", now });
    const report = buildReport({ snapshot: { depGate: "D1" } });
    const { heldUntil } = evaluateAlerts({ state, report, now: ALERT_WINDOW_MS });
    assert.equal(heldUntil, now + ALERT_WINDOW_MS);
  });
});

describe("for any sequence of reports", () => {
  const delayMin = fc.option(fc.integer({ min: -30, max: 300 }));
  const gate = fc.constantFrom(null, "B12", "C4", "D1");
  const overrides = fc.record({
    snapshot: fc.record({
      status: fc.constantFrom(...Object.keys(STATUS_LABELS)),
      isLive: fc.boolean(),
      schedDep: fc.constantFrom("2027-01-07T16:40:00-06:00", "2027-01-07T17:30:00-06:00"),
      depDelayMin: delayMin,
      arrDelayMin: delayMin,
      depGate: gate,
      arrGate: gate,
      registration: fc.constantFrom(null, "N101XY", "N202XY"),
    }),
    prediction: fc.option(fc.record({ onTimeProb: fc.integer({ min: 0, max: 100 }) })),
    ops: fc.option(fc.record({ crewReplacementRisk: fc.option(fc.boolean()) })),
  });
  const anySteps = fc.array(fc.record({ afterMin: fc.nat(12), overrides }), { minLength: 1 });

  function assertProperty(arbitrary, predicate) {
    fc.assert(fc.property(arbitrary, predicate), { seed: 20270107, numRuns: 300 });
  }

  it("never sends one type twice within 10 minutes", () => {
    assertProperty(anySteps, (steps) => {
      const lastSentAt = {};
      for (const { type, sentAt } of evaluateSteps(steps).alerts) {
        assert.ok(sentAt - (lastSentAt[type] ?? -Infinity) >= ALERT_WINDOW_MS);
        lastSentAt[type] = sentAt;
      }
    });
  });

  it("sends only the five alert types", () => {
    assertProperty(anySteps, (steps) =>
      evaluateSteps(steps).alerts.every(({ type }) => ALERT_TYPES.includes(type)),
    );
  });

  it("writes one short line that starts with the flight code", () => {
    assertProperty(anySteps, (steps) => {
      for (const { body } of evaluateSteps(steps).alerts) {
        assert.match(body, /^XY 123.{10,85}\.$/);
        assert.doesNotMatch(body, /null|undefined|NaN/);
      }
    });
  });

  it("never alerts twice for the same report", () => {
    assertProperty(anySteps, (steps) => {
      const repeatedStep = { ...steps.at(-1), afterMin: 10 };
      const { alerts } = evaluateSteps([...steps, repeatedStep]);
      assert.deepEqual(evaluateSteps([...steps, repeatedStep, repeatedStep]).alerts, alerts);
    });
  });

  it("keeps a state that survives JSON serialization", () => {
    assertProperty(anySteps, (steps) => {
      const { state } = evaluateSteps(steps);
      assert.deepEqual(JSON.parse(JSON.stringify(state)), state);
    });
  });

  it("ends by telling the last known gate", () => {
    assertProperty(fc.array(fc.tuple(fc.nat(12), gate)), (entries) => {
      const steps = [...entries, [10, null]].map((entry) => buildGateStep(...entry));
      const knownGates = ["B12", ...entries.map((entry) => entry[1]).filter(Boolean)];
      const toldGates = evaluateSteps(steps).alerts.map(({ body }) => /gate (\w+)/.exec(body)[1]);
      assert.equal(toldGates.at(-1) ?? "B12", knownGates.at(-1));
    });
  });
});
