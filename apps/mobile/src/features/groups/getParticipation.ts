import type { Group, Invite } from '@escape-room/contract';
import { findUserShare, getGroupStatus } from '../../components/booking/currentStatus';

/**
 * `allClaimed`: other members are paying every remaining share. `reserved`: only the organiser's
 * share is unpaid. `funded`: every share was paid by someone else.
 */
type Participation = 'payable' | 'paid' | 'allClaimed' | 'reserved' | 'funded' | 'closed';

export function getParticipation(
  invite: Invite | Group,
  userId: string,
  currentTime: Date,
): Participation {
  const group = 'shares' in invite ? invite : undefined;
  const ownShare = findUserShare(group, userId);
  const status = getGroupStatus(invite, currentTime);
  if (status === 'failed') return 'closed';
  if (ownShare?.status === 'paid') return 'paid';
  if (status === 'funded') return currentTime < new Date(invite.deadline) ? 'funded' : 'closed';
  if (ownShare || invite.availableShareCount > 0) return 'payable';
  const memberShares = group?.shares.slice(1);
  return memberShares?.every((share) => share.status === 'paid') ? 'reserved' : 'allClaimed';
}
