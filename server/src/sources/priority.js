/** How useful a flight feed call is. The daily budget refuses the lowest priorities first. */
export const PRIORITY = {
  /** The status of a leg that departs soon or is under way. */
  critical: "critical",
  /** A lookup or first report that a user is waiting for. The default. */
  high: "high",
  /** The aircraft's rotation, and the status of a leg that departs within a day. */
  medium: "medium",
  /** Airport boards, aircraft details and refreshes of distant legs. */
  low: "low",
};

const BUDGET_PERCENT_BY_PRIORITY = { critical: 100, high: 90, medium: 80, low: 60 };

/** Returns the units that the day's total may reach through a call of this `priority`. */
export function getUnitLimit(priority, unitsPerDay) {
  return Math.floor((unitsPerDay * BUDGET_PERCENT_BY_PRIORITY[priority]) / 100);
}

/** Returns a number that is greater for a call that should leave the request queue earlier. */
export function getQueueRank(priority) {
  return BUDGET_PERCENT_BY_PRIORITY[priority];
}
