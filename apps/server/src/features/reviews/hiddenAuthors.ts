import { getFirstName, type HiddenAuthor, type Page } from '@escape-room/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { getOtherAuthorId } from './getOtherAuthorId';

export async function listHiddenAuthors(
  database: Database,
  userId: string,
): Promise<Page<HiddenAuthor>> {
  const rows = await database
    .selectFrom('hiddenAuthors')
    .innerJoin('users', 'users.id', 'hiddenAuthors.authorId')
    .select(['hiddenAuthors.id', 'users.name'])
    .where('userId', '=', userId)
    .orderBy('hiddenAuthors.createdAt', 'desc')
    .execute();
  return {
    items: rows.map(({ id, name }) => ({ id, firstName: getFirstName(name) })),
    nextCursor: null,
  };
}

export async function hideAuthor(
  { database, clock }: Dependencies<'database' | 'clock'>,
  userId: string,
  reviewId: string,
): Promise<void> {
  const authorId = await getOtherAuthorId(database, userId, reviewId, 'reviewId');
  await database
    .insertInto('hiddenAuthors')
    .values({ userId, authorId, createdAt: clock.getCurrentTime() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unhideAuthor(
  database: Database,
  userId: string,
  hiddenAuthorId: string,
): Promise<void> {
  await database
    .deleteFrom('hiddenAuthors')
    .where('id', '=', hiddenAuthorId)
    .where('userId', '=', userId)
    .execute();
}
