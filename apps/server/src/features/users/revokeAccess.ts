import type { Transaction } from '../../database/connection';

/** Deletes every session, with its device token, and every reset token. Lock the user first. */
export async function revokeAccess(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await transaction.deleteFrom('passwordResetTokens').where('userId', '=', userId).execute();
}
