-- The part of the charge that the provider has returned, by refunds or a chargeback.
ALTER TABLE provider_charges
  ADD COLUMN refunded_cents bigint NOT NULL DEFAULT 0
  CHECK (refunded_cents BETWEEN 0 AND amount_cents);
UPDATE provider_charges SET refunded_cents = amount_cents WHERE refunded_at IS NOT NULL;

-- A charge contributes its unrefunded part. Once that is credited, a later refund does not change it.
CREATE OR REPLACE VIEW booking_contributions AS
  SELECT booking_id, user_id, -amount_cents AS amount_cents,
    'restoration'::balance_source_type AS refund_source_type, id AS refund_source_id
  FROM balance_entries
  WHERE source_type = 'booking' OR (
    source_type = 'share_claim'
    AND (SELECT status FROM share_claims WHERE share_claims.id = source_id) <> 'expired'
  )
  UNION ALL
  SELECT payments.booking_id, payments.user_id,
    coalesce(credits.amount_cents, charges.amount_cents - charges.refunded_cents), 'charge', charges.id
  FROM payments
  JOIN provider_charges charges ON charges.payment_id = payments.id AND charges.is_applied
  LEFT JOIN balance_entries credits
    ON credits.source_type = 'charge' AND credits.source_id = charges.id
  WHERE charges.refunded_cents < charges.amount_cents OR credits.id IS NOT NULL;

ALTER TABLE provider_charges DROP COLUMN refunded_at;
