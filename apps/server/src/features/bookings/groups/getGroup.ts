import type { Group } from '@escape-room/contract';
import { ApiError } from '../../../http/ApiError';
import { readAfterExpiry } from '../expireHolds';
import type { PaymentDependencies } from '../payments/PaymentDependencies';
import {
  convertGroupRow,
  getGroupFromRows,
  selectGroup,
  selectGroupByToken,
  type GroupRow,
} from './queries';

/** Throws not_found unless userId is a member. */
export async function getGroup(
  dependencies: PaymentDependencies,
  userId: string,
  groupId: string,
): Promise<Group> {
  const { database, config, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const rows = await readAfterExpiry(dependencies, currentTime, () =>
    selectGroup(database, config.publicUrl, userId, currentTime, groupId),
  );
  return getGroupFromRows(rows, userId, groupId);
}

export function throwInviteNotFound(): never {
  throw new ApiError('not_found', 'no invite matches token');
}

/** Changes nothing, so that a link preview can fetch it. */
export async function findInvite(
  { database, config, clock }: PaymentDependencies,
  inviteToken: string,
): Promise<Group | null> {
  const [row] = await selectGroupByToken(
    database,
    config.publicUrl,
    null,
    clock.getCurrentTime(),
    inviteToken,
  );
  return row ? convertGroupRow(row, null) : null;
}

/** Returns the group that userId is about to join or pay, with its overdue claims expired. */
export async function getInvitedGroupRow(
  dependencies: PaymentDependencies,
  userId: string,
  inviteToken: string,
  currentTime: Date,
): Promise<GroupRow> {
  const { database, config } = dependencies;
  const [row] = await readAfterExpiry(dependencies, currentTime, () =>
    selectGroupByToken(database, config.publicUrl, userId, currentTime, inviteToken),
  );
  return row ?? throwInviteNotFound();
}
