import type { GameMasterBooking, GameResult } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../http/accessControl';
import { createNotFoundError } from '../../http/ApiError';
import { replaceGameResult } from '../bookings/gameResults';
import { lockBooking } from '../bookings/lockBookings';
import { assertCheckedInAtOwnVenue } from './assertCheckedInAtOwnVenue';
import { findVenueBooking } from './queries';

export function saveGameResult(
  { database, config }: Dependencies<'database' | 'config'>,
  { userId, gmVenueIds }: Caller,
  bookingId: string,
  gameResult: GameResult,
): Promise<GameMasterBooking> {
  return database.transaction().execute(async (transaction) => {
    const lockedBooking = await lockBooking(transaction, bookingId);
    await assertCheckedInAtOwnVenue(transaction, userId, bookingId);
    await replaceGameResult(transaction, lockedBooking, gameResult);
    const booking = await findVenueBooking(transaction, config.publicUrl, gmVenueIds, bookingId);
    if (!booking) throw createNotFoundError('booking', bookingId);
    return booking;
  });
}
