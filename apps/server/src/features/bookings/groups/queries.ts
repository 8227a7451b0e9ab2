import {
  calculateCancellationDeadline,
  getFirstName,
  type Group,
  type Share,
} from '@escape-room/contract';
import type { Database } from '../../../database/connection';
import { definePreparedQuery } from '../../../database/preparedQuery';
import { createNotFoundError } from '../../../http/ApiError';
import { buildIsoInstantSql } from '../../catalog/instantSql';
import {
  buildUserNameSql,
  COMMON_COLUMNS_SQL,
  ROOM_AND_VENUE_JOINS_SQL,
  type ReadParameters,
} from '../queries';
import { isBookingClosed } from '../transitions';
import { MEMBER_UNPAID_SQL } from './members';
import { countShares } from './shares';

interface ShareJson extends Pick<
  Share,
  'id' | 'userId' | 'amountCents' | 'claimedUntil' | 'paidAt'
> {
  userName: string | null;
  claimBalanceUsedCents: number;
}

export interface GroupRow extends Pick<
  Group,
  | 'id'
  | 'status'
  | 'bookingId'
  | 'bookingStatus'
  | 'slotId'
  | 'organiserId'
  | 'inviteToken'
  | 'inviteUrl'
  | 'totalCents'
  | 'currency'
  | 'players'
  | 'room'
  | 'venue'
  | 'unpaidMemberCount'
> {
  startsAt: Date;
  holdUntil: Date;
  cancellationCutoffHours: number;
  nextReminderAt: Date | null;
  latestPaymentId: string | null;
  appliedPaymentId: string | null;
  isCallerMember: boolean;
  shares: ShareJson[];
  overdueBookingId: string | null;
}

// The status and the claims depend on the current time, because the public invite expires nothing.
export const GROUP_COLUMNS_SQL = `${COMMON_COLUMNS_SQL},
  booking_groups.id, booking_groups.invite_token,
  $1 || '/join/' || booking_groups.invite_token AS invite_url,
  bookings.id AS booking_id, bookings.user_id AS organiser_id, bookings.status AS booking_status,
  CASE WHEN booking_groups.status = 'open' AND bookings.hold_until <= $3 THEN 'failed'
    ELSE booking_groups.status END AS status,
  CASE WHEN next_reminder_at > $3 THEN next_reminder_at END AS next_reminder_at,
  EXISTS (SELECT FROM group_members WHERE group_id = booking_groups.id AND user_id = $2)
    AS is_caller_member,
  (SELECT count(*) FROM group_members WHERE group_id = booking_groups.id AND ${MEMBER_UNPAID_SQL})
    AS unpaid_member_count,
  (SELECT payments.id FROM payments JOIN provider_charges ON payment_id = payments.id AND is_applied
    WHERE booking_id = bookings.id AND user_id = $2) AS applied_payment_id,
  (SELECT json_agg(json_build_object('id', shares.id, 'amountCents', shares.amount_cents,
      'userId', coalesce(shares.user_id, claims.user_id),
      'userName', ${buildUserNameSql('coalesce(shares.user_id, claims.user_id)')},
      'paidAt', ${buildIsoInstantSql('shares.paid_at')},
      'claimedUntil', ${buildIsoInstantSql('claims.expires_at')},
      'claimBalanceUsedCents', coalesce((SELECT -amount_cents FROM balance_entries
        WHERE source_type = 'share_claim' AND source_id = claims.id), 0)) ORDER BY shares.share_index)
    FROM shares
    -- OFFSET 0 keeps this an index probe per share; as a join it can scan every active claim.
    LEFT JOIN LATERAL (
      SELECT * FROM share_claims WHERE share_id = shares.id AND status IN ('active', 'paid') OFFSET 0
    ) AS claims ON claims.status = 'active' AND claims.expires_at > $3
    WHERE shares.group_id = booking_groups.id) AS shares`;

export const GROUP_TABLES_SQL = `booking_groups
  JOIN bookings ON bookings.id = booking_groups.booking_id ${ROOM_AND_VENUE_JOINS_SQL}`;

/** Returns no row unless the caller is a member. */
export const selectGroup = definePreparedQuery<[...ReadParameters, groupId: string], GroupRow>(
  'select_group',
  `SELECT ${GROUP_COLUMNS_SQL} FROM ${GROUP_TABLES_SQL}
   WHERE booking_groups.id = $4
     AND EXISTS (SELECT FROM group_members WHERE group_id = $4 AND user_id = $2)`,
);

export const selectGroupByToken = definePreparedQuery<
  [...ReadParameters, inviteToken: string],
  GroupRow
>(
  'select_group_by_token',
  `SELECT ${GROUP_COLUMNS_SQL} FROM ${GROUP_TABLES_SQL} WHERE booking_groups.invite_token = $4`,
);

function convertShareJson(share: ShareJson, row: GroupRow, callerId: string | null): Share {
  const { id, userId, userName, amountCents, claimedUntil, paidAt } = share;
  const paidStatus = isBookingClosed(row.bookingStatus) ? 'refunded' : 'paid';
  const callerPaymentId = paidAt ? row.appliedPaymentId : row.latestPaymentId;
  return {
    id,
    groupId: row.id,
    userId,
    payerFirstName: userName && getFirstName(userName),
    amountCents,
    status: paidAt ? paidStatus : 'unpaid',
    claimedUntil,
    paymentRef: userId === callerId ? callerPaymentId : null,
    paidAt,
  };
}

export function convertGroupRow(row: GroupRow, callerId: string | null): Group {
  const shares = row.shares.map((share) => convertShareJson(share, row, callerId));
  const claimedShare = row.shares.find(
    ({ userId, claimedUntil }) => claimedUntil && userId === callerId,
  );
  return {
    ...row,
    ...countShares(shares),
    shares,
    startsAt: row.startsAt.toISOString(),
    deadline: row.holdUntil.toISOString(),
    cancellationDeadline: calculateCancellationDeadline(
      row.startsAt,
      row.cancellationCutoffHours,
    ).toISOString(),
    nextReminderAt: row.nextReminderAt?.toISOString() ?? null,
    organiserFirstName: shares[0]?.payerFirstName ?? null,
    shareAmountCents: Math.min(...shares.map(({ amountCents }) => amountCents)),
    availableShareCount: shares.filter(({ userId }) => !userId).length,
    claimBalanceUsedCents: claimedShare?.claimBalanceUsedCents ?? null,
  };
}

export function getGroupFromRows(
  [row]: GroupRow[],
  callerId: string | null,
  groupId: string,
): Group {
  if (!row) throw createNotFoundError('group', groupId);
  return convertGroupRow(row, callerId);
}

/** Reads the group as stored, without expiring it. */
export async function readGroup(
  database: Database,
  readParameters: ReadParameters,
  groupId: string,
): Promise<Group> {
  const [, callerId] = readParameters;
  return getGroupFromRows(
    await selectGroup(database, ...readParameters, groupId),
    callerId,
    groupId,
  );
}
