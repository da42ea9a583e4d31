// SQL for the pending_alerts table. Callers hold the locks of the alerts' watches.

/** `alerts` is `[{ watchId, type, body }]`. Each replaces an undelivered alert of its type. */
export async function insertPendingAlerts(client, { alerts, now, expiresAt }) {
  await client.query(
    `INSERT INTO pending_alerts (watch_id, type, body, created_at, expires_at)
     SELECT "watchId", type, body, $2, $3
     FROM jsonb_to_recordset($1) AS alerts ("watchId" bigint, type text, body text)
     ON CONFLICT (watch_id, type) DO UPDATE
     SET id = excluded.id, body = excluded.body, attempt_count = 0,
         created_at = excluded.created_at, expires_at = excluded.expires_at`,
    [JSON.stringify(alerts), new Date(now), new Date(expiresAt)],
  );
}

/** Returns the least attempted alerts first, so failing tokens cannot starve the others. */
export async function findPendingAlerts(client, { watchIds, limit }) {
  const { rows } = await client.query(
    `SELECT id, watch_id AS "watchId", type, body, created_at AS "createdAt",
            attempt_count AS "attemptCount"
     FROM pending_alerts WHERE watch_id = ANY($1) ORDER BY attempt_count LIMIT $2`,
    [watchIds, limit],
  );
  return rows;
}

export async function incrementAttemptCounts(client, alertIds) {
  await client.query(
    "UPDATE pending_alerts SET attempt_count = attempt_count + 1 WHERE id = ANY($1)",
    [alertIds],
  );
}

export async function deletePendingAlerts(client, alertIds) {
  await client.query("DELETE FROM pending_alerts WHERE id = ANY($1)", [alertIds]);
}

export async function deleteExpiredAlerts(client, { watchIds, now }) {
  await client.query("DELETE FROM pending_alerts WHERE watch_id = ANY($1) AND expires_at <= $2", [
    watchIds,
    new Date(now),
  ]);
}
