import assert from "node:assert/strict";
import { test } from "node:test";

import { MS_PER_HOUR } from "@chocks/core/time";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { getBoardInterval, measureCongestion } from "./congestion.js";

// A quarter hour, 50 minutes after the default flight's scheduled departure.
const NOW = getRelativeTime(50);

function measureDeparture(overrides) {
  return measureCongestion({ departures: [buildFlight(overrides)], arrivals: [] }, NOW);
}

test("the board interval fits in one feed call", () => {
  const { startsAt, endsAt } = getBoardInterval(NOW);
  assert.equal(endsAt - startsAt, 12 * MS_PER_HOUR);
});

test("a departure counts with its delay", () => {
  const { departures } = measureDeparture({ actDep: getRelativeTime(20) });
  assert.deepEqual(departures.recentDepartureDelay, { flightCount: 1, lateCount: 1, totalMin: 20 });
});

test("a flight still at the gate counts with its delay so far", () => {
  assert.equal(measureDeparture({ liveUpdatedAt: NOW }).departures.departureDelay.totalMin, 50);
});

test("only a flight still at the gate counts as overdue", () => {
  const overdueCounts = [{ liveUpdatedAt: NOW }, { actDep: getRelativeTime(20) }].map(
    (overrides) => measureDeparture(overrides).departures.recentOverdueCount,
  );
  assert.deepEqual(overdueCounts, [1, 0]);
});

test("a flight without a fresh report is not counted as late", () => {
  assert.equal(measureDeparture({ liveUpdatedAt: getRelativeTime(-10) }), null);
});

test("a flight that cannot be late yet is not counted", () => {
  const schedDep = getRelativeTime(40);
  assert.equal(measureDeparture({ schedDep, actDep: schedDep }), null);
});

test("a cancelled flight is counted apart from the late ones", () => {
  const { departures } = measureDeparture({ phase: "cancelled" });
  assert.deepEqual([departures.cancelledCount, departures.departureDelay.flightCount], [1, 0]);
});
