CREATE EXTENSION IF NOT EXISTS cube;

CREATE TYPE room_type AS ENUM ('horror', 'adventure', 'mystery', 'sci-fi', 'kids', 'other');

-- Removes differences of case, accents and spacing.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN lower(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f\s]', '', 'g') COLLATE "C");

-- The distance between two points of the unit sphere sorts as their great-circle distance does.
CREATE FUNCTION calculate_unit_vector(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_key text NOT NULL UNIQUE,
  name text NOT NULL,
  city text NOT NULL,
  city_key text NOT NULL GENERATED ALWAYS AS (normalize_search_text(city)) STORED,
  country text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  unit_vector cube NOT NULL GENERATED ALWAYS AS (calculate_unit_vector(lat, lng)) STORED,
  time_zone text NOT NULL,
  email text,
  phone text,
  place_id text,
  cancellation_cutoff_hours integer NOT NULL,
  minimum_notice_minutes integer NOT NULL
);
CREATE INDEX ON venues (city_key);
CREATE INDEX ON venues (time_zone);
CREATE INDEX ON venues USING gist (unit_vector);

CREATE TABLE game_master_venues (
  user_id uuid NOT NULL REFERENCES users,
  venue_id uuid NOT NULL REFERENCES venues,
  PRIMARY KEY (user_id, venue_id)
);

CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  room_key text NOT NULL UNIQUE,
  venue_id uuid NOT NULL REFERENCES venues,
  -- A copy of venues.city, so that a search filters and sorts with one index.
  city text NOT NULL,
  city_key text NOT NULL GENERATED ALWAYS AS (normalize_search_text(city)) STORED,
  name text NOT NULL,
  type room_type NOT NULL,
  description_es text NOT NULL,
  description_en text NOT NULL,
  difficulty integer NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  -- The upper bound is MAX_ROOM_DURATION_MIN, on which the availability query relies.
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 1 AND 360),
  min_players integer NOT NULL CHECK (min_players >= 1),
  max_players integer NOT NULL CHECK (max_players >= min_players),
  price_per_player_cents bigint NOT NULL CHECK (price_per_player_cents > 0),
  currency text NOT NULL,
  photo_hashes text[] NOT NULL DEFAULT '{}',
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON rooms (venue_id);
-- One index for each combination of a search's equality filters, in the order of its results.
CREATE INDEX ON rooms (rating_avg, id, min_players, max_players) WHERE active;
CREATE INDEX ON rooms (type, rating_avg, id, min_players, max_players) WHERE active;
CREATE INDEX ON rooms (city_key, rating_avg, id, min_players, max_players) WHERE active;
CREATE INDEX ON rooms (city_key, type, rating_avg, id, min_players, max_players) WHERE active;

-- An entry for a date overrides the entry for its weekday. Times are in the venue's time zone.
CREATE TABLE schedule_entries (
  room_id uuid NOT NULL REFERENCES rooms,
  iso_weekday integer CHECK (iso_weekday BETWEEN 1 AND 7),
  date date,
  start_times time[] NOT NULL,
  CHECK (num_nonnulls(iso_weekday, date) = 1),
  UNIQUE (room_id, iso_weekday),
  UNIQUE (room_id, date)
);

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  room_id uuid NOT NULL REFERENCES rooms,
  starts_at timestamptz NOT NULL,
  is_closed boolean NOT NULL DEFAULT false,
  -- False once the slot has left the schedule; the row stays because bookings refer to it.
  is_scheduled boolean NOT NULL DEFAULT true,
  UNIQUE (room_id, starts_at)
);
CREATE INDEX ON slots (room_id, starts_at) WHERE is_closed;
CREATE INDEX ON slots (starts_at) WHERE is_scheduled AND NOT is_closed;

CREATE TABLE favourite_rooms (
  user_id uuid NOT NULL REFERENCES users,
  room_id uuid NOT NULL REFERENCES rooms,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, room_id)
);

CREATE TABLE played_rooms (
  user_id uuid NOT NULL REFERENCES users,
  room_id uuid NOT NULL REFERENCES rooms,
  played_on date NOT NULL,
  PRIMARY KEY (user_id, room_id)
);
