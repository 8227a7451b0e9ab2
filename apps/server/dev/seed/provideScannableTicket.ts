import {
  addMilliseconds,
  CHECK_IN_GRACE_PERIOD_MS,
  CHECK_IN_LEAD_TIME_MS,
  MINUTE_MS,
} from '@escape-room/contract';
import { definePreparedQuery } from '../../src/database/preparedQuery';
import { getTicket, type Ticket } from '../../src/features/bookings/tickets/queries';
import { buildSlotOpenSql } from '../../src/features/catalog/slotAvailability';
import { findUserByEmail } from '../../src/features/users/queries';
import { DEMO_ACCOUNTS } from './demoAccounts';
import { bookDemoRoom, createDemoUser } from './demoActions';
import { runSeedTransaction, type SeedContext, type SeedDependencies } from './seedTransaction';

const MIN_REMAINING_VALIDITY_MS = 10 * MINUTE_MS;
/** Later than the last reminder, and earlier than the booking notice of any start in the window. */
const BOOKING_AGE_MS = 85 * MINUTE_MS;
const BOOKER = {
  name: 'Renata Ibáñez',
  email: 'renata@example.com',
  contactChannel: 'push',
} as const;

type SearchParameters = [gameMasterId: string, earliestStart: Date, latestStart: Date];

const selectConfirmedBooking = definePreparedQuery<SearchParameters, { id: string }>(
  'select_scannable_booking',
  `SELECT bookings.id FROM bookings JOIN rooms ON rooms.id = room_id
   JOIN game_master_venues USING (venue_id)
   WHERE game_master_venues.user_id = $1 AND status = 'confirmed' AND starts_at BETWEEN $2 AND $3
   ORDER BY starts_at DESC, bookings.id LIMIT 1`,
);

// The schedules have no slot at most times of day, so the candidates are every fifth minute.
const selectAvailableStart = definePreparedQuery<
  [...SearchParameters, bookedAt: Date],
  { roomId: string; roomKey: string; players: number; startsAt: Date }
>(
  'select_scannable_start',
  `SELECT room_id, room_key, min_players AS players, starts_at
   FROM game_master_venues JOIN rooms USING (venue_id) JOIN venues ON venues.id = venue_id,
     LATERAL (
       SELECT rooms.id AS room_id, true AS is_scheduled, false AS is_closed,
         generate_series(date_bin('5 minutes', $3::timestamptz, 'epoch'), $2, '-5 minutes') AS starts_at
     ) AS slots
   WHERE user_id = $1 AND ${buildSlotOpenSql('$4::timestamptz')}
   ORDER BY starts_at DESC, venue_key, room_key DESC LIMIT 1`,
);

async function bookExtraSlot(
  context: SeedContext,
  searchParameters: SearchParameters,
): Promise<{ id: string } | undefined> {
  const { database, currentTime } = context;
  const bookedAt = addMilliseconds(currentTime, -BOOKING_AGE_MS);
  const [start] = await selectAvailableStart(database, ...searchParameters, bookedAt);
  if (!start) return undefined;
  const { roomId, startsAt } = start;
  await database
    .insertInto('slots')
    .values({ roomId, startsAt })
    .onConflict((conflict) =>
      conflict.columns(['roomId', 'startsAt']).doUpdateSet({ isScheduled: true }),
    )
    .execute();
  const userId =
    (await findUserByEmail(database, BOOKER.email))?.id ?? (await createDemoUser(context, BOOKER));
  return (await bookDemoRoom(context, { ...start, userId, earliestStart: startsAt, bookedAt }))
    .booking;
}

/**
 * Returns a ticket that the demo Game Master can check in now, and books one if there is none.
 * Returns undefined if that account is missing or all of its rooms are occupied.
 */
export function provideScannableTicket(
  dependencies: SeedDependencies,
): Promise<Ticket | undefined> {
  return runSeedTransaction(dependencies, async (context) => {
    const { database, currentTime } = context;
    const gameMaster = await findUserByEmail(database, DEMO_ACCOUNTS.gameMaster.email);
    if (!gameMaster) return undefined;
    const searchParameters: SearchParameters = [
      gameMaster.id,
      addMilliseconds(currentTime, MIN_REMAINING_VALIDITY_MS - CHECK_IN_GRACE_PERIOD_MS),
      addMilliseconds(currentTime, CHECK_IN_LEAD_TIME_MS),
    ];
    const [existingBooking] = await selectConfirmedBooking(database, ...searchParameters);
    const booking = existingBooking ?? (await bookExtraSlot(context, searchParameters));
    return booking && getTicket(database, booking.id);
  });
}
