import { composeExpect } from "./composeExpect.js";
import { composeHappening } from "./composeHappening.js";
import { composeTodo } from "./composeTodo.js";
import { buildSituation } from "./situation.js";

/** Returns the three parts of the summary, composed from `report` without a language model. */
export function composeSummary(report, now) {
  const situation = buildSituation(report, now);
  return {
    happening: composeHappening(situation),
    expect: composeExpect(situation),
    todo: composeTodo(situation),
  };
}
