import { CHANGE_RULES } from "./changeRules.js";

export const CHANGE_TYPES = Object.keys(CHANGE_RULES);

/** Returns the JSON baseline that later reports are compared with, for the change `types` given. */
export function createBaseline(report, types = CHANGE_TYPES) {
  const values = {};
  for (const type of types) {
    const rule = CHANGE_RULES[type];
    values[type] = rule.readValue(report, rule.initialValue);
  }
  return { values, heldValues: {}, changedAt: report.snapshot.fetchedAt };
}

/**
 * Compares `report` with `baseline` and returns `{ baseline, changes: [{ type, body }] }`.
 * A change whose type is in `heldTypes` is kept in `baseline.heldValues` for a later call.
 */
export function detectChanges({ baseline, report, heldTypes = [] }) {
  const { fetchedAt } = report.snapshot;
  // A cache can serve a report from before the last change, which would look like its reversal.
  if (Date.parse(fetchedAt) < Date.parse(baseline.changedAt)) return { baseline, changes: [] };

  const values = { ...baseline.values };
  const heldValues = {};
  const changes = [];
  for (const [type, baselineValue] of Object.entries(baseline.values)) {
    const rule = CHANGE_RULES[type];
    const value = rule.readValue(report, baseline.heldValues[type] ?? baselineValue);
    const body = rule.describeChange(baselineValue, value, report);
    if (body === null) {
      values[type] = rule.advanceBaseline(baselineValue, value);
    } else if (heldTypes.includes(type)) {
      heldValues[type] = value;
    } else {
      values[type] = value;
      changes.push({ type, body });
    }
  }
  const changedAt = changes.length > 0 ? fetchedAt : baseline.changedAt;
  return { baseline: { values, heldValues, changedAt }, changes };
}
