CREATE TYPE balance_source_type AS ENUM
  ('booking', 'share_claim', 'restoration', 'charge', 'adjustment');

CREATE TABLE balance_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  amount_cents bigint NOT NULL CHECK (amount_cents <> 0),
  source_type balance_source_type NOT NULL,
  source_id uuid NOT NULL,
  booking_id uuid REFERENCES bookings,
  reason text,
  created_at timestamptz NOT NULL,
  UNIQUE (source_type, source_id),
  CHECK (
    CASE WHEN source_type = 'adjustment' THEN booking_id IS NULL AND reason IS NOT NULL
    ELSE booking_id IS NOT NULL AND (amount_cents < 0) = (source_type IN ('booking', 'share_claim'))
    END
  )
);
CREATE INDEX ON balance_entries (user_id, sequence_number);
CREATE INDEX ON balance_entries (booking_id);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'balance_entries is append-only; % is not allowed', TG_OP;
END $$;

CREATE TRIGGER balance_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON balance_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

-- The debits and charges that pay a booking. Cancelling or expiring it credits each row once, with
-- the source that the row names; the rows then describe what was returned.
CREATE VIEW booking_contributions AS
  SELECT booking_id, user_id, -amount_cents AS amount_cents,
    'restoration'::balance_source_type AS refund_source_type, id AS refund_source_id
  FROM balance_entries
  WHERE source_type = 'booking' OR (
    source_type = 'share_claim'
    AND (SELECT status FROM share_claims WHERE share_claims.id = source_id) <> 'expired'
  )
  UNION ALL
  SELECT payments.booking_id, payments.user_id, charges.amount_cents, 'charge', charges.id
  FROM payments
  JOIN provider_charges charges ON charges.payment_id = payments.id AND charges.is_applied
  LEFT JOIN balance_entries credits
    ON credits.source_type = 'charge' AND credits.source_id = charges.id
  WHERE charges.refunded_at IS NULL OR credits.id IS NOT NULL;
