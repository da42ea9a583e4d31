-- Up Migration

-- Source responses that all server processes share. Unlogged, because they can be fetched again.
CREATE UNLOGGED TABLE source_records (
  key text PRIMARY KEY,
  -- { value, fetchedAt }, or null until the first fetch succeeds.
  record json,
  -- While this is in the future, one process is fetching the record.
  leased_until timestamptz,
  delete_at timestamptz NOT NULL
);

-- The last good report of each leg, served while the flight feed fails.
CREATE TABLE flight_reports (
  leg_id text PRIMARY KEY,
  report json NOT NULL,
  fetched_at timestamptz NOT NULL,
  delete_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE flight_reports, source_records;
