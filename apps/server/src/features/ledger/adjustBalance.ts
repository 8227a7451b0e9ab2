import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { CommandError } from '../../runCommand';
import { getUserIdByEmail } from '../users/getUserIdByEmail';
import { lockUsers } from '../users/lockUsers';
import { getBalanceCents } from './getBalanceCents';
import { postBalanceEntry, postNotifiedCredit } from './postBalanceEntry';

/** Posts an operator's credit, or debit if amountCents is negative. Returns the new balance. */
export function adjustBalance(
  { database, clock }: Dependencies<'database' | 'clock'>,
  email: string,
  amountCents: number,
  reason: string,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const userId = await getUserIdByEmail(transaction, email);
    await lockUsers(transaction, [userId]);
    const previousBalanceCents = await getBalanceCents(transaction, userId);
    const balanceCents = previousBalanceCents + amountCents;
    if (balanceCents < 0) {
      throw new CommandError(
        `--amount-cents must be at most the balance (${previousBalanceCents}); received ${-amountCents}.`,
      );
    }

    const entry = {
      userId,
      amountCents,
      sourceType: 'adjustment',
      sourceId: randomUUID(),
      bookingId: null,
      reason,
    } as const;
    const currentTime = clock.getCurrentTime();
    if (amountCents > 0) await postNotifiedCredit(transaction, entry, {}, currentTime);
    else await postBalanceEntry(transaction, entry, currentTime);
    return balanceCents;
  });
}
