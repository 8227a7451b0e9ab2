CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  user_id uuid NOT NULL REFERENCES users,
  room_id uuid NOT NULL REFERENCES rooms,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  -- Set by the operator. Only the author sees a hidden review, and the room's rating excludes it.
  is_hidden boolean NOT NULL DEFAULT false,
  -- Milliseconds, which is the precision of the list's cursor.
  created_at timestamptz(3) NOT NULL,
  editable_until timestamptz NOT NULL
);
CREATE INDEX ON reviews (room_id, created_at, id);
CREATE INDEX ON reviews (user_id);

CREATE TABLE review_reports (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (review_id, reporter_id)
);
CREATE INDEX ON review_reports (reporter_id);

-- user_id does not see the reviews of author_id.
CREATE TABLE hidden_authors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, author_id)
);
CREATE INDEX ON hidden_authors (author_id);
