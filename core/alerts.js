import { ALERT_TYPES } from "./apiSchemas.js";
import { createBaseline, detectChanges } from "./changes.js";
import { MS_PER_MINUTE } from "./time.js";

/** The minimum interval between two alerts of one type for one flight. */
export const ALERT_WINDOW_MS = 10 * MS_PER_MINUTE;

/** Returns the JSON state of a watch that starts at `report`. */
export function createAlertState(report) {
  return { baseline: createBaseline(report, ALERT_TYPES), windowEnds: {} };
}

/** Returns `state` with the rate limit window of `type` starting at `now`. */
export function startAlertWindow({ state, type, now }) {
  return { ...state, windowEnds: { ...state.windowEnds, [type]: now + ALERT_WINDOW_MS } };
}

/**
 * Returns `{ state, alerts: [{ type, body }], heldUntil }`. A change inside its type's window is
 * held: evaluate again at `heldUntil` (epoch ms, or null if nothing is held) to release it.
 */
export function evaluateAlerts({ state, report, now }) {
  const heldTypes = ALERT_TYPES.filter((type) => now < (state.windowEnds[type] ?? now));
  const { baseline, changes } = detectChanges({ baseline: state.baseline, report, heldTypes });

  let nextState = { ...state, baseline };
  for (const { type } of changes) nextState = startAlertWindow({ state: nextState, type, now });

  const releaseTimes = Object.keys(baseline.heldValues).map((type) => state.windowEnds[type]);
  const heldUntil = releaseTimes.length > 0 ? Math.min(...releaseTimes) : null;
  return { state: nextState, alerts: changes, heldUntil };
}
