import { randomUUID } from 'node:crypto';
import type { NotificationDetails } from '@escape-room/contract';
import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { BalanceSourceType } from '../../database/schema';
import { createNotifications } from '../notifications/createNotifications';

interface NewBalanceEntry {
  userId: string;
  /** Negative for a debit. */
  amountCents: number;
  sourceType: BalanceSourceType;
  sourceId: string;
  bookingId: string | null;
  reason?: string;
}

const insertEntry = definePreparedQuery<
  [
    id: string,
    userId: string,
    amountCents: number,
    sourceType: BalanceSourceType,
    sourceId: string,
    bookingId: string | null,
    reason: string | null,
    currentTime: Date,
  ],
  never
>(
  'insert_balance_entry',
  `WITH updated_user AS (UPDATE users SET balance_cents = balance_cents + $3 WHERE id = $2)
   INSERT INTO balance_entries
     (id, user_id, amount_cents, source_type, source_id, booking_id, reason, created_at)
   VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
);

/** The only writer of a balance. The caller has locked the user. Returns the entry's id. */
export async function postBalanceEntry(
  transaction: Transaction,
  { userId, amountCents, sourceType, sourceId, bookingId, reason }: NewBalanceEntry,
  currentTime: Date,
): Promise<string> {
  const id = randomUUID();
  await insertEntry(
    transaction,
    id,
    userId,
    amountCents,
    sourceType,
    sourceId,
    bookingId,
    reason ?? null,
    currentTime,
  );
  return id;
}

/** Posts a credit that no notification about its booking reports, and notifies the user of it. */
export async function postNotifiedCredit(
  transaction: Transaction,
  entry: NewBalanceEntry,
  details: NotificationDetails,
  currentTime: Date,
): Promise<void> {
  const refId = await postBalanceEntry(transaction, entry, currentTime);
  await createNotifications(
    transaction,
    [
      {
        userId: entry.userId,
        kind: 'balance_credit',
        refType: 'balance_entry',
        refId,
        details: { ...details, amountCents: entry.amountCents },
      },
    ],
    currentTime,
  );
}
