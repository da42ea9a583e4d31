-- Up Migration

-- Flight feed units spent per UTC day, summed over all server processes.
CREATE TABLE feed_usage (
  usage_date date PRIMARY KEY,
  unit_count bigint NOT NULL
);

-- Down Migration

DROP TABLE feed_usage;
