import {
  addMilliseconds,
  idSchema,
  instantSchema,
  MAX_GROUP_DURATION_MS,
  type Group,
  type Page,
  type PageQuery,
} from '@escape-room/contract';
import * as z from 'zod';
import { definePreparedQuery } from '../../../database/preparedQuery';
import type { Dependencies } from '../../../dependencies';
import { createPage, decodeCursor } from '../../../http/pagination';
import type { ReadParameters } from '../queries';
import { convertGroupRow, GROUP_COLUMNS_SQL, GROUP_TABLES_SQL, type GroupRow } from './queries';

const cursorSchema = z.tuple([instantSchema, idSchema]);

const selectOpenGroups = definePreparedQuery<
  [...ReadParameters, joinedAt: string, groupId: string | null, rowCount: number],
  GroupRow & { joinedAt: Date }
>(
  'select_open_groups',
  `SELECT ${GROUP_COLUMNS_SQL}, joined_at
   FROM ${GROUP_TABLES_SQL} JOIN group_members ON group_id = booking_groups.id
   WHERE group_members.user_id = $2 AND (joined_at, group_id) > ($4, $5)
     AND booking_groups.status = 'open' AND bookings.hold_until > $3
   ORDER BY joined_at, group_id LIMIT $6`,
);

export async function listOpenGroups(
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const currentTime = clock.getCurrentTime();
  // A group that was joined before this time has passed its deadline.
  const earliestJoinTime = addMilliseconds(currentTime, -MAX_GROUP_DURATION_MS).toISOString();
  const [joinedAt, groupId] = decodeCursor(cursor, cursorSchema) ?? [earliestJoinTime, null];
  return createPage(
    await selectOpenGroups(
      database,
      config.publicUrl,
      userId,
      currentTime,
      joinedAt,
      groupId,
      limit + 1,
    ),
    limit,
    (row) => [row.joinedAt, row.id],
    (row) => convertGroupRow(row, userId),
  );
}
