CREATE TYPE room_type AS ENUM ('horror', 'adventure', 'mystery', 'sci-fi', 'kids', 'other');

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_key text NOT NULL UNIQUE,
  name text NOT NULL,
  city text NOT NULL,
  country text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  email text,
  phone text,
  place_id text,
  cancellation_cutoff_hours integer NOT NULL,
  minimum_notice_minutes integer NOT NULL
);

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
  name text NOT NULL,
  type room_type NOT NULL,
  description_es text NOT NULL,
  description_en text NOT NULL,
  difficulty integer NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
  duration_min integer NOT NULL CHECK (duration_min > 0),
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

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  room_id uuid NOT NULL REFERENCES rooms,
  starts_at timestamptz NOT NULL,
  is_closed boolean NOT NULL DEFAULT false,
  is_scheduled boolean NOT NULL DEFAULT true,
  UNIQUE (room_id, starts_at)
);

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
