CREATE TYPE booking_status AS ENUM
  ('pending_payment', 'confirmed', 'checked_in', 'completed', 'cancelled', 'expired');
CREATE TYPE group_status AS ENUM ('open', 'funded', 'failed');
CREATE TYPE claim_status AS ENUM ('active', 'paid', 'expired', 'cancelled');
CREATE TYPE payment_status AS ENUM ('pending', 'approved', 'rejected', 'refunded');

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  qr_token text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  room_id uuid NOT NULL REFERENCES rooms,
  slot_id uuid NOT NULL REFERENCES slots,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  players integer NOT NULL CHECK (players > 0),
  total_cents bigint NOT NULL CHECK (total_cents > 0),
  currency text NOT NULL,
  cancellation_cutoff_hours integer NOT NULL,
  status booking_status NOT NULL,
  -- Holds the slot only while status is pending_payment. For a group, it is the deadline.
  hold_until timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  cancellation_reason text,
  checked_in_at timestamptz,
  checked_in_by uuid REFERENCES users,
  finish_photo_key text,
  finish_photo_updated_at timestamptz
);
CREATE UNIQUE INDEX bookings_active_slot_key ON bookings (slot_id)
  WHERE status IN ('pending_payment', 'confirmed', 'checked_in', 'completed');
ALTER TABLE bookings ADD CONSTRAINT bookings_active_overlap_excl
  EXCLUDE USING gist (room_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  WHERE (status IN ('pending_payment', 'confirmed', 'checked_in', 'completed'));
CREATE INDEX ON bookings (room_id, starts_at);
CREATE INDEX ON bookings (user_id, starts_at, id);
CREATE INDEX ON bookings (starts_at) WHERE status = 'confirmed';
-- An index on a transient status can be empty when it is analyzed, and the planner would then scan
-- all of it for any query on that status. IS NOT NULL limits it to queries that compare its column.
CREATE INDEX ON bookings (user_id) WHERE status = 'pending_payment' AND user_id IS NOT NULL;
CREATE INDEX ON bookings (hold_until) WHERE status = 'pending_payment' AND hold_until IS NOT NULL;
CREATE INDEX ON bookings (ends_at) WHERE status = 'checked_in' AND ends_at IS NOT NULL;

CREATE TABLE booking_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  invite_token text NOT NULL UNIQUE,
  status group_status NOT NULL DEFAULT 'open',
  -- Null once the organiser's deadline warning has been sent or skipped.
  warning_due_at timestamptz,
  next_reminder_at timestamptz
);
CREATE INDEX ON booking_groups (warning_due_at)
  WHERE status = 'open' AND warning_due_at IS NOT NULL;

-- Includes the organiser.
CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES booking_groups,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id, joined_at, group_id);

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES booking_groups,
  share_index integer NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents >= 0),
  -- The organiser at share_index 0; elsewhere the payer, once paid.
  user_id uuid REFERENCES users,
  paid_at timestamptz,
  CHECK ((user_id IS NOT NULL) = (share_index = 0 OR paid_at IS NOT NULL)),
  UNIQUE (group_id, share_index),
  UNIQUE (user_id, group_id)
);

-- A claim is expired if it timed out, and cancelled if its group closed first.
CREATE TABLE share_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  share_id uuid NOT NULL REFERENCES shares,
  user_id uuid NOT NULL REFERENCES users,
  status claim_status NOT NULL DEFAULT 'active',
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON share_claims (share_id) WHERE status IN ('active', 'paid');
CREATE UNIQUE INDEX ON share_claims (booking_id, user_id) WHERE status IN ('active', 'paid');
CREATE INDEX ON share_claims (booking_id);
CREATE INDEX ON share_claims (expires_at) WHERE status = 'active' AND expires_at IS NOT NULL;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  booking_id uuid NOT NULL REFERENCES bookings,
  share_id uuid REFERENCES shares,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  status payment_status NOT NULL DEFAULT 'pending',
  provider_ref text,
  checkout_url text,
  created_at timestamptz NOT NULL,
  -- Null once the reconciliation period has ended.
  next_reconciliation_at timestamptz
);
CREATE INDEX ON payments (booking_id, sequence_number);
CREATE INDEX ON payments (next_reconciliation_at) WHERE next_reconciliation_at IS NOT NULL;

-- Money that the provider collected. One payment can have several charges, of any amount.
CREATE TABLE provider_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL REFERENCES payments,
  provider_charge_id text NOT NULL UNIQUE,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  -- True if the charge paid its booking or a share; false for a surplus charge.
  is_applied boolean NOT NULL,
  created_at timestamptz NOT NULL,
  refunded_at timestamptz
);
CREATE INDEX ON provider_charges (payment_id);
CREATE UNIQUE INDEX ON provider_charges (payment_id) WHERE is_applied;

-- The booker, and each member who paid a share. A row outlives a cancellation or an expiry.
CREATE VIEW ticket_holders AS
  SELECT id AS booking_id, user_id FROM bookings
  UNION ALL
  SELECT booking_groups.booking_id, shares.user_id
  FROM shares JOIN booking_groups ON booking_groups.id = shares.group_id
  WHERE shares.share_index > 0 AND shares.paid_at IS NOT NULL;
