import { FINISH_PHOTO_MAX_SIDE_PX } from '@escape-room/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { convertPhoto } from '../../images/convertPhoto';
import { lockBooking } from '../bookings/lockBookings';
import { getUserStoragePrefix } from '../users/avatar';
import { selectActiveUsers } from '../users/queries';
import { assertCheckedInAtOwnVenue } from './assertCheckedInAtOwnVenue';
import { completeBooking } from './completeBooking';

async function hasActiveTicketHolder(database: Database, bookingId: string): Promise<boolean> {
  const ticketHolder = await selectActiveUsers(database)
    .innerJoin('ticketHolders', 'ticketHolders.userId', 'users.id')
    .select('users.id')
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();
  return ticketHolder !== undefined;
}

/** Stores or replaces the photo, and completes the booking. */
export async function saveFinishPhoto(
  { database, clock, fileStorage }: Dependencies<'database' | 'clock' | 'fileStorage'>,
  gameMasterId: string,
  bookingId: string,
  imageBytes: Buffer,
): Promise<void> {
  const jpegBytes = await convertPhoto(imageBytes, FINISH_PHOTO_MAX_SIDE_PX);
  await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    // The permission or the status can have changed since the upload URL was signed.
    await assertCheckedInAtOwnVenue(transaction, gameMasterId, bookingId);
    const currentTime = clock.getCurrentTime();
    await completeBooking(transaction, booking, currentTime);
    // No account could view such a photo, or request its erasure.
    if (!(await hasActiveTicketHolder(transaction, bookingId))) return;

    // A booking has one key, so a replacement overwrites the file and cannot leave an orphan.
    const finishPhotoKey = `${getUserStoragePrefix(booking.userId)}/finish-photos/${bookingId}.jpg`;
    await transaction
      .updateTable('bookings')
      .set({ finishPhotoKey, finishPhotoUpdatedAt: currentTime })
      .where('id', '=', bookingId)
      .execute();
    // Written last and under the booking lock: a failed write rolls the completion back.
    await fileStorage.writeFile(finishPhotoKey, jpegBytes);
  });
}

/** Throws not_found if the booking has no finish photo. */
export async function getFinishPhotoKey(database: Database, bookingId: string): Promise<string> {
  const booking = await database
    .selectFrom('bookings')
    .select('finishPhotoKey')
    .where('id', '=', bookingId)
    .executeTakeFirst();
  if (!booking?.finishPhotoKey) throw createNotFoundError('finish photo of booking', bookingId);
  return booking.finishPhotoKey;
}

export async function readFinishPhoto(
  { database, fileStorage }: Dependencies<'database' | 'fileStorage'>,
  bookingId: string,
): Promise<Buffer> {
  const jpegBytes = await fileStorage.readFile(await getFinishPhotoKey(database, bookingId));
  if (!jpegBytes) throw createNotFoundError('finish photo file of booking', bookingId);
  return jpegBytes;
}
