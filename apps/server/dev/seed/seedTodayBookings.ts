import { VENUE_DAY_START_HOUR } from '@escape-room/contract';
import { Temporal } from 'temporal-polyfill';
import { DEMO_TIME_ZONE } from './demoAccounts';
import { bookDemoRoom, checkInDemoBooking, type DemoUserIds } from './demoActions';
import type { SeedContext } from './seedTransaction';

const TODAY_BOOKINGS = [
  { roomKey: 'golpe-al-banco', players: 6, hour: 12 },
  { roomKey: 'faro-austral', players: 3, hour: 16 },
  { roomKey: 'la-gran-final', players: 9, hour: 18 },
  { roomKey: 'tango-de-medianoche', players: 4, hour: 20 },
  { roomKey: 'biblioteca-infinita', players: 2, hour: 22 },
];

/** Fills the Game Master's current day. The games that have started are checked in. */
export async function seedTodayBookings(
  context: SeedContext,
  { gameMasterId, getNextFictionalPlayerId }: DemoUserIds,
): Promise<void> {
  const venueDate = Temporal.Instant.fromEpochMilliseconds(context.currentTime.getTime())
    .toZonedDateTimeISO(DEMO_TIME_ZONE)
    .subtract({ hours: VENUE_DAY_START_HOUR })
    .startOfDay();
  for (const { hour, ...options } of TODAY_BOOKINGS) {
    const { booking } = await bookDemoRoom(context, {
      ...options,
      userId: getNextFictionalPlayerId(),
      earliestStart: new Date(venueDate.with({ hour }).epochMilliseconds),
    });
    if (new Date(booking.startsAt) <= context.currentTime) {
      await checkInDemoBooking(context, gameMasterId, booking);
    }
  }
}
