import {
  getFirstName,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
  type PublicReview,
} from '@escape-room/contract';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/ApiError';
import { createPage, decodeCursor } from '../../http/pagination';

const cursorSchema = z.tuple([instantSchema.transform((instant) => new Date(instant)), idSchema]);

/** callerId is undefined for a caller who is signed out. */
export async function listReviews(
  database: Database,
  callerId: string | undefined,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicReview>> {
  const sortKey = decodeCursor(cursor, cursorSchema);
  let query = database
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .select(['reviews.id', 'roomId', 'stars', 'text', 'reviews.createdAt', 'userId', 'users.name'])
    .where('roomId', '=', roomId)
    .where((expression) => expression.or({ isHidden: false, userId: callerId }))
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(limit + 1);
  if (callerId) {
    query = query.where(
      'userId',
      'not in',
      database.selectFrom('hiddenAuthors').select('authorId').where('userId', '=', callerId),
    );
  }
  if (sortKey) {
    query = query.where((expression) =>
      expression(
        expression.refTuple('reviews.createdAt', 'reviews.id'),
        '<',
        expression.tuple(...sortKey),
      ),
    );
  }

  const rows = await query.execute();
  if (rows.length === 0) {
    await database
      .selectFrom('rooms')
      .select('id')
      .where('id', '=', roomId)
      .executeTakeFirstOrThrow(() => createNotFoundError('room', roomId));
  }
  return createPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ userId, name, createdAt, ...review }) => ({
      ...review,
      createdAt: createdAt.toISOString(),
      authorFirstName: getFirstName(name),
      isOwn: userId === callerId,
    }),
  );
}
