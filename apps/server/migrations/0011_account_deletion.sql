CREATE INDEX ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

CREATE INDEX ON balance_entries (user_id) WHERE reason <> '';

-- The ledger allows one change: erasure empties an operator's reason, which can name a person.
CREATE OR REPLACE TRIGGER balance_entries_append_only
  BEFORE DELETE OR TRUNCATE OR UPDATE OF
    id, sequence_number, user_id, amount_cents, source_type, source_id, booking_id, created_at
  ON balance_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER balance_entries_reason_erasure_only
  BEFORE UPDATE OF reason ON balance_entries
  FOR EACH ROW WHEN (NEW.reason IS DISTINCT FROM '') EXECUTE FUNCTION reject_ledger_change();
