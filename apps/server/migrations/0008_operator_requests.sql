-- Holds personal data only until the operator and the requester have been mailed.
CREATE TABLE withdrawal_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_number bigint GENERATED ALWAYS AS IDENTITY (START WITH 100001),
  name text NOT NULL,
  email text NOT NULL,
  booking_code text NOT NULL,
  comment text NOT NULL,
  language language_code NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE account_deletion_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
