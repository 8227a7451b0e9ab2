CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A row here makes the dev entry point refuse this database.
CREATE TABLE production_marker (
  is_production boolean PRIMARY KEY CHECK (is_production)
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
