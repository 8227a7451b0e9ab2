CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  details jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;

CREATE TYPE device_platform AS ENUM ('android', 'ios');

-- token is the key because it addresses the device, which must receive one account's pushes only.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform device_platform NOT NULL,
  installation_id uuid NOT NULL,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (installation_id);
CREATE INDEX ON device_tokens (session_id);
