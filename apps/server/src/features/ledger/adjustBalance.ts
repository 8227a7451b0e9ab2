import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { CommandError } from '../../runCommand';
import { postBalanceEntry, postNotifiedCredit } from './postBalanceEntry';

/** Posts an operator's credit, or debit if amountCents is negative. Returns the new balance. */
export function adjustBalance(
  { database, clock }: Dependencies<'database' | 'clock'>,
  email: string,
  amountCents: number,
  reason: string,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select(['id', 'balanceCents'])
      .where('email', '=', email)
      .where('deletionRequestedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new CommandError(`No account has the email ${email}.`));
    const balanceCents = user.balanceCents + amountCents;
    if (balanceCents < 0) {
      throw new CommandError(
        `--amount-cents must be at most the balance (${user.balanceCents}); received ${-amountCents}.`,
      );
    }

    const entry = {
      userId: user.id,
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
