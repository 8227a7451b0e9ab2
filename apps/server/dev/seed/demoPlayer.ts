import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../src/database/connection';
import { postBalanceEntry } from '../../src/features/ledger/postBalanceEntry';
import { hashPassword } from '../../src/features/users/passwords';

export const DEMO_PLAYER_EMAIL = 'demo@example.com';
export const DEMO_PASSWORD = 'demo1234';
const DEMO_BALANCE_CENTS = 3_000_000;

export async function seedDemoPlayer(transaction: Transaction, currentTime: Date): Promise<void> {
  const user = await transaction
    .insertInto('users')
    .values({
      email: DEMO_PLAYER_EMAIL,
      name: 'Lucía Fernández',
      passwordHash: await hashPassword(DEMO_PASSWORD),
      deviceLanguage: 'es',
      contactChannel: 'email',
      createdAt: currentTime,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await postBalanceEntry(
    transaction,
    {
      userId: user.id,
      amountCents: DEMO_BALANCE_CENTS,
      sourceType: 'adjustment',
      sourceId: randomUUID(),
      bookingId: null,
      reason: 'Regalo de bienvenida',
    },
    currentTime,
  );
}
