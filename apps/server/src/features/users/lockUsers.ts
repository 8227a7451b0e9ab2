import { definePreparedQuery } from '../../database/preparedQuery';

/** Users are last in the lock order: call once per transaction, with every affected user. */
export const lockUsers = definePreparedQuery<[userIds: string[]], never>(
  'lock_users',
  'SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
);
