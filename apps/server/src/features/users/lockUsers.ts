import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';

interface LockedUser {
  id: string;
  balanceCents: number;
  deletionRequestedAt: Date | null;
}

const selectUsersForUpdate = definePreparedQuery<[userIds: string[]], LockedUser>(
  'select_users_for_update',
  `SELECT id, balance_cents, deletion_requested_at FROM users
   WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
);

/** Users are last in the lock order: call once per transaction, with every affected user. */
export function lockUsers(transaction: Transaction, userIds: string[]): Promise<LockedUser[]> {
  return selectUsersForUpdate(transaction, userIds);
}
