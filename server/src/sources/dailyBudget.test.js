import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import pino from "pino";

import { createTestDatabase } from "../testing/testDatabase.js";
import { waitUntil } from "../testing/waitUntil.js";
import { createDailyBudget } from "./dailyBudget.js";
import { PRIORITY } from "./priority.js";
import { respondWithJson, respondWithStatus, startStubFeed } from "./testing/stubFeed.js";

const EXHAUSTED = { code: "source_budget_exhausted" };
const CALL_OPTIONS = { unitCount: 2, priority: PRIORITY.critical };

const { pool, drop } = await createTestDatabase();
beforeEach(() => pool.query("DELETE FROM feed_usage"));
after(drop);

function createBudget(unitsPerDay, now = "2027-01-07T23:59Z") {
  const clock = { now: () => Date.parse(now) };
  return createDailyBudget({ pool, clock, logger: pino({ level: "silent" }), unitsPerDay });
}

async function readSpentUnits() {
  const { rows } = await pool.query("SELECT sum(unit_count)::int AS total FROM feed_usage");
  return rows[0].total;
}

test("concurrent processes together stay within the cap", async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 40 }, () => createBudget(21).reserveUnits(2, PRIORITY.critical)),
  );
  assert.equal(results.filter(({ status }) => status === "fulfilled").length, 10);
});

test("spent units survive a restart", async () => {
  await createBudget(2).reserveUnits(2, PRIORITY.critical);
  await assert.rejects(createBudget(2).reserveUnits(1, PRIORITY.critical), EXHAUSTED);
});

test("the first call of a day is refused if it alone exceeds the cap", async () => {
  await assert.rejects(createBudget(1).reserveUnits(2, PRIORITY.critical), EXHAUSTED);
});

test("the budget starts again at midnight UTC", async () => {
  await createBudget(2).reserveUnits(2, PRIORITY.critical);
  await createBudget(2, "2027-01-08T00:00Z").reserveUnits(2, PRIORITY.critical);
  assert.equal(await readSpentUnits(), 4);
});

for (const [spentUnits, refusedPriority, acceptedPriority] of [
  [60, PRIORITY.low, PRIORITY.medium],
  [80, PRIORITY.medium, PRIORITY.high],
  [90, PRIORITY.high, PRIORITY.critical],
]) {
  test(`at ${spentUnits}% spent, ${refusedPriority} is refused but not ${acceptedPriority}`, async () => {
    const budget = createBudget(100);
    await budget.reserveUnits(spentUnits, refusedPriority);
    await assert.rejects(budget.reserveUnits(1, refusedPriority), EXHAUSTED);
    await assert.doesNotReject(budget.reserveUnits(1, acceptedPriority));
  });
}

test("retries are counted, and stop at the cap", async (context) => {
  const { client, requests } = await startStubFeed(context, [respondWithStatus(500)], {
    budget: createBudget(4),
  });
  await assert.rejects(client.fetchJson(["rows"], CALL_OPTIONS), EXHAUSTED);
  assert.equal(requests.length, 2);
});

test("a call that times out in the queue is refunded", async (context) => {
  const { client } = await startStubFeed(context, [respondWithJson([])], {
    budget: createBudget(100),
    rateLimit: { requestCount: 1, intervalMs: 60_000 },
    limits: { deadlineMs: 2000 },
  });
  await client.fetchJson(["sent"], CALL_OPTIONS);
  await assert.rejects(client.fetchJson(["queued"], CALL_OPTIONS), { code: "source_timeout" });
  await assert.doesNotReject(waitUntil(async () => (await readSpentUnits()) === 2));
});

for (const statusCode of [401, 503]) {
  test(`a request that the feed refuses with ${statusCode} is refunded`, async (context) => {
    const { client } = await startStubFeed(context, [respondWithStatus(statusCode)], {
      budget: createBudget(100),
    });
    await assert.rejects(client.fetchJson(["rows"], CALL_OPTIONS), { code: "source_failed" });
    assert.equal(await readSpentUnits(), 0);
  });
}
