import assert from "node:assert/strict";
import { it } from "node:test";

import { DEVICE_KEY, LEG_ID, PUSH_TOKEN, setUpTestService } from "../testing/testService.js";
import { migrateDatabase } from "./migrateDatabase.js";

// As release 1.0 stores it. If this stops working, add a migration instead of editing it.
const STORED_ALERT_STATE = {
  baseline: {
    values: {
      statusChange: "scheduled",
      probDrop: 84,
      delayChange: { delayMin: 0, isArrival: false, schedDep: "2027-01-07T16:40:00-06:00" },
      crewRisk: false,
      gateChange: { depGate: "A7", arrGate: null },
    },
    heldValues: {},
    changedAt: "2027-01-07T19:00:00Z",
  },
  windowEnds: {},
};

const createService = setUpTestService();

it("migrates an empty database from several processes at once", async () => {
  const service = await createService();
  await service.pool.query("DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public");
  await Promise.all([migrateDatabase(service), migrateDatabase(service), migrateDatabase(service)]);
  assert.equal((await service.putWatch()).statusCode, 204);
});

it("keeps following a watch that release 1.0 stored", async () => {
  const service = await createService();
  await service.pool.query(
    `INSERT INTO watches (device_key, leg_id, push_token, alert_state, expires_at)
     VALUES ($1, $2, $3, $4, '2027-01-09')`,
    [DEVICE_KEY, LEG_ID, PUSH_TOKEN, STORED_ALERT_STATE],
  );
  await migrateDatabase(service);
  await service.runRefresh();
  assert.deepEqual(
    (await service.selectRows("pending_alerts")).map(({ body }) => body),
    ["XY 123 now leaves from gate B12 (was A7)."],
  );
});
