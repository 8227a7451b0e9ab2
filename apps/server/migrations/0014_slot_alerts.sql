CREATE TABLE slot_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  room_id uuid NOT NULL REFERENCES rooms,
  -- In the venue's time zone.
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (room_id, date, user_id)
);
CREATE INDEX ON slot_alerts (user_id);
