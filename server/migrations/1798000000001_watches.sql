-- Up Migration

-- The only table with data about a device.
CREATE TABLE watches (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  device_key uuid NOT NULL,
  leg_id text NOT NULL,
  push_token text NOT NULL,
  alert_state jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (device_key, leg_id)
);

CREATE INDEX watches_leg_id_index ON watches (leg_id);
CREATE INDEX watches_expires_at_index ON watches (expires_at);
-- A token can exceed the maximum size of a B-tree entry.
CREATE INDEX watches_push_token_index ON watches USING hash (push_token);

-- The outbox: a row exists from the change that caused it until delivery.
CREATE TABLE pending_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  watch_id bigint NOT NULL REFERENCES watches ON DELETE CASCADE,
  type text NOT NULL,
  body text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (watch_id, type)
);

-- Down Migration

DROP TABLE pending_alerts, watches;
