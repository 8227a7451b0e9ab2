import type { Transaction } from '../../database/connection';

/** The caller has locked the user. */
export async function getBalanceCents(transaction: Transaction, userId: string): Promise<number> {
  const user = await transaction
    .selectFrom('users')
    .select('balanceCents')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.balanceCents;
}
