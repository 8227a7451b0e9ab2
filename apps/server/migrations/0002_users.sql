CREATE TYPE language_code AS ENUM ('es', 'en');
CREATE TYPE contact_channel AS ENUM ('push', 'email');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Erasure sets email and name to the empty string.
  email text NOT NULL,
  name text NOT NULL,
  password_hash text,
  google_subject text,
  phone text,
  avatar_key text,
  locale language_code,
  device_language language_code NOT NULL,
  preferred_players integer,
  favourite_types text[] NOT NULL DEFAULT '{}',
  notify_prefs jsonb NOT NULL
    DEFAULT '{"reminders": true, "groups": true, "reviews": true, "marketing": false}',
  contact_channel contact_channel NOT NULL,
  balance_cents bigint NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  erased_at timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deletion_requested_at IS NULL;
CREATE UNIQUE INDEX users_google_subject_key ON users (google_subject)
  WHERE deletion_requested_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

CREATE TABLE password_reset_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_reset_tokens (user_id);

-- user_id has no foreign key: the row is inserted first in a transaction, and a key-share lock on
-- users at that point would precede the room lock.
CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key uuid NOT NULL,
  request_hash text NOT NULL,
  response jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);
