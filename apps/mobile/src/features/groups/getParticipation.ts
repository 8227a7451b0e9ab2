import type { Invite, Share } from '@escape-room/contract';
import { getGroupStatus } from '../../components/booking/currentStatus';

/** `allClaimed`: other members are paying every remaining share. `funded`: without this user. */
export type Participation = 'payable' | 'paid' | 'allClaimed' | 'funded' | 'closed';

export function getParticipation(
  invite: Invite,
  ownShare: Share | undefined,
  currentTime: Date,
): Participation {
  const status = getGroupStatus(invite, currentTime);
  if (status === 'failed') return 'closed';
  if (ownShare?.status === 'paid') return 'paid';
  if (status === 'funded') return currentTime < new Date(invite.deadline) ? 'funded' : 'closed';
  return ownShare || invite.availableShareCount > 0 ? 'payable' : 'allClaimed';
}
