import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';

const IS_ACTIVE_SQL = `bookings.status NOT IN ('cancelled', 'expired')`;

// Each query reads the base tables and not the views, so that it also verifies the views' logic.
const VIOLATION_QUERIES = [
  `SELECT format('slot %s has %s active bookings: %s', slot_id, count(*),
     string_agg(code, ', ' ORDER BY code))
   FROM bookings WHERE ${IS_ACTIVE_SQL} GROUP BY slot_id HAVING count(*) > 1`,

  `SELECT format('booking %s overlaps another active booking of room %s', code, room_id)
   FROM (
     SELECT code, room_id, starts_at, max(ends_at) OVER (
       PARTITION BY room_id ORDER BY starts_at ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
     ) AS previous_ends_at
     FROM bookings WHERE ${IS_ACTIVE_SQL}
   ) AS ordered_bookings
   WHERE starts_at < previous_ends_at`,

  `SELECT format('user %s has balance_cents %s and ledger sum %s', id, balance_cents,
     coalesce(ledger_cents, 0))
   FROM users LEFT JOIN (
     SELECT user_id, sum(amount_cents) AS ledger_cents FROM balance_entries GROUP BY user_id
   ) AS ledger ON user_id = id
   WHERE balance_cents <> coalesce(ledger_cents, 0) OR balance_cents < 0`,

  `SELECT format('booking %s is %s with total_cents %s, but its net funds are %s', code, status,
     total_cents, coalesce(net_cents, 0))
   FROM bookings LEFT JOIN (
     SELECT booking_id, sum(amount_cents) AS net_cents FROM (
       SELECT booking_id, -amount_cents AS amount_cents FROM balance_entries
       UNION ALL
       SELECT bookings.id, CASE WHEN charges.is_applied AND ${IS_ACTIVE_SQL} THEN charges.amount_cents
         ELSE least(charges.amount_cents,
           greatest(charges.amount_cents - charges.refunded_cents, credits.amount_cents)) END
       FROM provider_charges charges
       JOIN payments ON payments.id = charges.payment_id
       JOIN bookings ON bookings.id = payments.booking_id
       LEFT JOIN balance_entries credits
         ON credits.source_type = 'charge' AND credits.source_id = charges.id
     ) AS movements GROUP BY booking_id
   ) AS funds ON booking_id = id
   WHERE CASE
     WHEN status = 'pending_payment' THEN net_cents NOT BETWEEN 0 AND total_cents
     WHEN ${IS_ACTIVE_SQL} THEN coalesce(net_cents, 0) <> total_cents
     ELSE net_cents <> 0 END`,

  `SELECT format('booking %s has total_cents %s, but its shares sum to %s', code, total_cents,
     coalesce(sum(amount_cents), 0))
   FROM booking_groups
   JOIN bookings ON bookings.id = booking_id
   LEFT JOIN shares ON group_id = booking_groups.id
   GROUP BY bookings.id HAVING coalesce(sum(amount_cents), 0) <> total_cents`,

  `SELECT format('user %s has paid %s shares of group %s', user_id, count(*), group_id)
   FROM shares WHERE paid_at IS NOT NULL GROUP BY user_id, group_id HAVING count(*) > 1`,

  `SELECT format('group %s is %s with %s of %s shares paid', booking_groups.id, status,
     count(paid_at), count(*))
   FROM booking_groups JOIN shares ON group_id = booking_groups.id
   GROUP BY booking_groups.id HAVING (status = 'funded') <> (count(paid_at) = count(*))`,
];

// One statement has one snapshot, so the check is exact while servers are writing.
const selectViolations = definePreparedQuery<[], { description: string }>(
  'select_integrity_violations',
  `SELECT description FROM (${VIOLATION_QUERIES.join(' UNION ALL ')}) AS violations (description)`,
);

/** Returns a description of each violation of the invariants in docs/payments.md. */
export async function checkIntegrity(database: Database): Promise<string[]> {
  return (await selectViolations(database)).map(({ description }) => description);
}
