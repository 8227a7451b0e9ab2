import assert from 'node:assert/strict';
import type { Booking } from '@escape-room/contract';
import sharp from 'sharp';
import { cancelBooking } from '../../src/features/bookings/cancelBooking';
import { saveFinishPhoto } from '../../src/features/checkIns/finishPhoto';
import { adjustBalance } from '../../src/features/ledger/adjustBalance';
import { markAllNotificationsRead } from '../../src/features/notifications/inbox';
import { saveReview } from '../../src/features/reviews/saveReview';
import { updateProfile } from '../../src/features/users/updateProfile';
import { resolvePackagePath } from '../../src/packagePath';
import { DEMO_ACCOUNTS } from './demoAccounts';
import {
  bookDemoRoom,
  getRelativeTime,
  payDemoShare,
  playDemoGame,
  raiseBalance,
  type DemoUserIds,
} from './demoActions';
import type { SeedContext } from './seedTransaction';

// Together they leave less than any booking costs, so a first checkout reaches the provider.
const INITIAL_CREDIT_CENTS = 37_000_000;
const FINAL_CREDIT_CENTS = 900_000;
const FAVOURITE_ROOM_KEYS = ['biblioteca-infinita', 'buenos-aires-2099', 'tren-de-la-puna'];

async function seedPastBookings(
  context: SeedContext,
  { playerId: userId, gameMasterId }: DemoUserIds,
): Promise<void> {
  const playRoom = (
    roomKey: string,
    players: number,
    dayOffset: number,
    remainingSeconds: number,
  ): Promise<Booking> =>
    playDemoGame(context, gameMasterId, {
      userId,
      roomKey,
      players,
      earliestStart: getRelativeTime(context, dayOffset),
      remainingSeconds,
    });

  await saveReview(context, userId, (await playRoom('dama-de-blanco', 2, -21, 0)).id, {
    stars: 5,
    text: 'Fuimos de a dos y no nos soltamos la mano. ¡Volvería mañana!',
  });
  await saveReview(context, userId, (await playRoom('base-antartica', 4, -13, 94)).id, {
    stars: 4,
    text: 'Nos trabamos con la radio, pero el final vale la pena.',
  });
  const { booking: cancelledBooking } = await bookDemoRoom(context, {
    userId,
    roomKey: 'faro-austral',
    players: 2,
    earliestStart: getRelativeTime(context, -7),
  });
  await cancelBooking(context, userId, cancelledBooking.id);
  await markAllNotificationsRead(context.database, userId);

  const unreviewedBooking = await playRoom('tango-de-medianoche', 4, -2, 775);
  const photoBytes = await sharp(resolvePackagePath('dev/seed/finishPhoto.svg')).jpeg().toBuffer();
  await saveFinishPhoto(context, gameMasterId, unreviewedBooking.id, photoBytes);
}

async function seedUpcomingBookings(
  context: SeedContext,
  { playerId: userId, getNextFictionalPlayerId }: DemoUserIds,
): Promise<void> {
  // Its first reminder is due before the group's deadline.
  await bookDemoRoom(context, {
    userId,
    roomKey: 'ultimo-subte',
    players: 3,
    earliestStart: getRelativeTime(context, 1.05),
  });
  const { group } = await bookDemoRoom(context, {
    userId,
    roomKey: 'golpe-al-banco',
    players: 4,
    shareCount: 4,
    earliestStart: getRelativeTime(context, 8.25),
    bookedAt: getRelativeTime(context, -0.02),
  });
  assert(group);
  await payDemoShare(context, getNextFictionalPlayerId(), group);
  await payDemoShare(context, getNextFictionalPlayerId(), group);
}

/** Runs in chronological order, because the inbox and the ledger are listed in insertion order. */
export async function seedPlayerHistory(context: SeedContext, userIds: DemoUserIds): Promise<void> {
  const { database, clock, currentTime } = context;
  const { playerId: userId } = userIds;
  clock.setCurrentTime(getRelativeTime(context, -25));
  await updateProfile(database, userId, { favouriteTypes: ['mystery', 'horror'] });
  await raiseBalance(context, userId, INITIAL_CREDIT_CENTS);
  await seedPastBookings(context, userIds);
  await adjustBalance(
    context,
    DEMO_ACCOUNTS.player.email,
    FINAL_CREDIT_CENTS,
    'Premio por el récord de la sala',
  );
  await seedUpcomingBookings(context, userIds);

  const rooms = await database
    .selectFrom('rooms')
    .select('id')
    .where('roomKey', 'in', FAVOURITE_ROOM_KEYS)
    .execute();
  await database
    .insertInto('favouriteRooms')
    .values(rooms.map(({ id }) => ({ userId, roomId: id, createdAt: currentTime })))
    .execute();
}
