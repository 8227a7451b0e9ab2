import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { convertPhoto } from '../../images/convertPhoto';
import { selectActiveUsers } from './queries';

const AVATAR_MAX_SIDE_PX = 512;

/** Every file of the user is stored under this key. */
export function getUserStoragePrefix(userId: string): string {
  return `users/${userId}`;
}

/** The key is also the path of avatarUrl, which the random avatarId makes unguessable. */
export function getAvatarKey(userId: string, avatarId: string): string {
  return `${getUserStoragePrefix(userId)}/avatars/${avatarId}.jpg`;
}

/** Returns the previous key. */
function swapAvatarKey(
  { database }: Dependencies<'database'>,
  userId: string,
  avatarKey: string | null,
): Promise<string | null> {
  return database.transaction().execute(async (transaction) => {
    const user = await selectActiveUsers(transaction)
      .select('avatarKey')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user) throw createNotFoundError('user', userId);
    await transaction.updateTable('users').set({ avatarKey }).where('id', '=', userId).execute();
    return user.avatarKey;
  });
}

export async function saveAvatar(
  dependencies: Dependencies<'database' | 'fileStorage'>,
  userId: string,
  imageBytes: Buffer,
): Promise<void> {
  const { fileStorage } = dependencies;
  const avatarKey = getAvatarKey(userId, randomUUID());
  await fileStorage.writeFile(avatarKey, await convertPhoto(imageBytes, AVATAR_MAX_SIDE_PX));
  const previousKey = await swapAvatarKey(dependencies, userId, avatarKey).catch(
    async (error: unknown) => {
      await fileStorage.deletePath(avatarKey);
      throw error;
    },
  );
  if (previousKey) await fileStorage.deletePath(previousKey);
}

export async function removeAvatar(
  dependencies: Dependencies<'database' | 'fileStorage'>,
  userId: string,
): Promise<void> {
  const previousKey = await swapAvatarKey(dependencies, userId, null);
  if (previousKey) await dependencies.fileStorage.deletePath(previousKey);
}

export async function readAvatar(
  { database, fileStorage }: Dependencies<'database' | 'fileStorage'>,
  userId: string,
  avatarId: string,
): Promise<Buffer> {
  const avatarKey = getAvatarKey(userId, avatarId);
  const user = await selectActiveUsers(database)
    .select('id')
    .where('id', '=', userId)
    .where('avatarKey', '=', avatarKey)
    .executeTakeFirst();
  const imageBytes = user && (await fileStorage.readFile(avatarKey));
  if (!imageBytes) throw createNotFoundError('avatar', avatarId);
  return imageBytes;
}
