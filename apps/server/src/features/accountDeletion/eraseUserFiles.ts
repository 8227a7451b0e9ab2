import type { Dependencies } from '../../dependencies';
import { getTicketStoragePrefix } from '../bookings/tickets/storagePrefix';
import { getUserStoragePrefix } from '../users/avatar';

/** Deletes the avatar, and the PDFs and finish photo of each booking whose ticket the user holds. */
export async function eraseUserFiles(
  { database, fileStorage }: Dependencies<'database' | 'fileStorage'>,
  userId: string,
): Promise<void> {
  // Precedes the query, so that no booking is left with the key of a deleted file.
  await fileStorage.deletePath(getUserStoragePrefix(userId));

  const bookings = await database
    .selectFrom('ticketHolders')
    .innerJoin('bookings', 'bookings.id', 'ticketHolders.bookingId')
    .select(['bookings.id', 'finishPhotoKey'])
    .where('ticketHolders.userId', '=', userId)
    .execute();
  for (const { id, finishPhotoKey } of bookings) {
    await fileStorage.deletePath(getTicketStoragePrefix(id));
    if (!finishPhotoKey) continue;
    await database.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('bookings')
        .set({ finishPhotoKey: null, finishPhotoUpdatedAt: null })
        .where('id', '=', id)
        .execute();
      // The row lock excludes an upload, and a failure keeps the key for the retry.
      await fileStorage.deletePath(finishPhotoKey);
    });
  }
}
