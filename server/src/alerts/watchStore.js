// SQL for the watches table. Every statement locks rows in id order, which prevents deadlocks.

/** Serializes the transactions of one device until commit. */
export async function lockDevice(client, deviceKey) {
  await client.query("SELECT pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))", [
    deviceKey,
  ]);
}

export async function findWatchedLegIds(client, deviceKey) {
  const { rows } = await client.query("SELECT leg_id FROM watches WHERE device_key = $1", [
    deviceKey,
  ]);
  return rows.map((row) => row.leg_id);
}

/** Returns the watches of `legId`. Deleting one of them waits until the transaction ends. */
export async function lockLegWatches(client, legId) {
  const { rows } = await client.query(
    `SELECT id, push_token AS "pushToken", alert_state AS "alertState"
     FROM watches WHERE leg_id = $1 ORDER BY id FOR UPDATE`,
    [legId],
  );
  return rows;
}

export async function findAlertStates(client, legId) {
  const { rows } = await client.query(
    `SELECT id, alert_state AS "alertState" FROM watches WHERE leg_id = $1`,
    [legId],
  );
  return rows;
}

export async function insertWatch(client, { deviceKey, legId, pushToken, alertState, expiresAt }) {
  await client.query(
    `INSERT INTO watches (device_key, leg_id, push_token, alert_state, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [deviceKey, legId, pushToken, alertState, new Date(expiresAt)],
  );
}

/** A device has one token, so this updates all of its watches. */
export async function updatePushToken(client, { deviceKey, pushToken }) {
  await client.query(
    `UPDATE watches SET push_token = $2 WHERE id IN (
       SELECT id FROM watches WHERE device_key = $1 AND push_token <> $2 ORDER BY id FOR UPDATE
     )`,
    [deviceKey, pushToken],
  );
}

/** `updates` is `[{ id, alertState }]`, for watches that the transaction has locked. */
export async function updateAlertStates(client, updates) {
  await client.query(
    `UPDATE watches SET alert_state = updates.alert_state
     FROM unnest($1::bigint[], $2::jsonb[]) AS updates (id, alert_state)
     WHERE watches.id = updates.id`,
    [updates.map(({ id }) => id), updates.map(({ alertState }) => alertState)],
  );
}

export async function updateExpiry(client, { watchIds, expiresAt }) {
  await client.query("UPDATE watches SET expires_at = $2 WHERE id = ANY($1) AND expires_at <> $2", [
    watchIds,
    new Date(expiresAt),
  ]);
}

async function deleteWatchesWhere(client, condition, values) {
  await client.query(
    `DELETE FROM watches
     WHERE id IN (SELECT id FROM watches WHERE ${condition} ORDER BY id FOR UPDATE)`,
    values,
  );
}

export function deleteWatch(client, { deviceKey, legId }) {
  return deleteWatchesWhere(client, "device_key = $1 AND leg_id = $2", [deviceKey, legId]);
}

export function deleteDeviceWatches(client, deviceKey) {
  return deleteWatchesWhere(client, "device_key = $1", [deviceKey]);
}

export function deleteLegWatches(client, legId) {
  return deleteWatchesWhere(client, "leg_id = $1", [legId]);
}

export function deleteTokenWatches(client, pushToken) {
  return deleteWatchesWhere(client, "push_token = $1", [pushToken]);
}

export function deleteExpiredWatches(client, now) {
  return deleteWatchesWhere(client, "expires_at <= $1", [new Date(now)]);
}
