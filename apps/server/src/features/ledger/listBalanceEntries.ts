import type { BalanceEntry, Page, PageQuery } from '@escape-room/contract';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../http/pagination';

export async function listBalanceEntries(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BalanceEntry>> {
  const rows = await database
    .selectFrom('balanceEntries as entries')
    .leftJoin('bookings', 'bookings.id', 'entries.bookingId')
    .leftJoin('rooms', 'rooms.id', 'bookings.roomId')
    .leftJoin('bookingGroups', 'bookingGroups.bookingId', 'entries.bookingId')
    .select((expression) => [
      'entries.id',
      'entries.sequenceNumber',
      'entries.amountCents',
      'entries.sourceType',
      'entries.reason',
      'entries.createdAt',
      'rooms.name as roomName',
      'bookingGroups.id as groupId',
      expression
        .selectFrom('ticketHolders')
        .select('ticketHolders.bookingId')
        .whereRef('ticketHolders.bookingId', '=', 'entries.bookingId')
        .where('ticketHolders.userId', '=', userId)
        .as('bookingId'),
    ])
    .where('entries.userId', '=', userId)
    .where('entries.sequenceNumber', '<', decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('entries.sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(
    rows,
    limit,
    (row) => row.sequenceNumber,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}
