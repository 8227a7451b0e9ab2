-- Only a checked_in or completed booking has a row. The booking's lock guards it.
CREATE TABLE game_results (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  has_escaped boolean NOT NULL,
  duration_seconds integer NOT NULL CHECK (duration_seconds > 0)
);

-- Counts of game_results. They are not columns of rooms, whose lock precedes a booking's.
CREATE TABLE room_game_totals (
  room_id uuid PRIMARY KEY REFERENCES rooms,
  result_count integer NOT NULL,
  escape_count integer NOT NULL CHECK (escape_count BETWEEN 0 AND result_count)
);
