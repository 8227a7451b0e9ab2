import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  calculateShareAmounts,
  calculateTotalCents,
  DAY_MS,
  MINUTE_MS,
  MINUTE_SECONDS,
  type Booking,
  type Group,
} from '@escape-room/contract';
import { definePreparedQuery } from '../../src/database/preparedQuery';
import { createBooking } from '../../src/features/bookings/createBooking';
import { replaceGameResult } from '../../src/features/bookings/gameResults';
import { payShare } from '../../src/features/bookings/groups/payShare';
import { lockBooking } from '../../src/features/bookings/lockBookings';
import { buildSlotOpenSql } from '../../src/features/catalog/slotAvailability';
import { checkInBooking } from '../../src/features/checkIns/checkInBooking';
import { completeBooking } from '../../src/features/checkIns/completeBooking';
import { adjustBalance } from '../../src/features/ledger/adjustBalance';
import { createUser, type NewUser } from '../../src/features/users/createUser';
import { getUser } from '../../src/features/users/queries';
import type { IdempotentRequest } from '../../src/http/idempotency';
import type { SeedContext } from './seedTransaction';

const BOOKING_LEAD_TIME_MS = 2 * DAY_MS;
const ARRIVAL_LEAD_TIME_MS = 10 * MINUTE_MS;

export interface DemoUserIds {
  playerId: string;
  gameMasterId: string;
  /** Cycles through the fictional players. */
  getNextFictionalPlayerId: () => string;
}

interface DemoBookingOptions {
  userId: string;
  roomKey: string;
  players: number;
  /** The first open slot from this instant is booked. */
  earliestStart: Date;
  bookedAt?: Date;
  shareCount?: number;
}

const selectOpenSlot = definePreparedQuery<
  [roomKey: string, earliestStart: Date, currentTime: Date],
  { slotId: string; pricePerPlayerCents: number }
>(
  'select_demo_slot',
  `SELECT slots.id AS slot_id, price_per_player_cents FROM slots
   JOIN rooms ON rooms.id = slots.room_id JOIN venues ON venues.id = rooms.venue_id
   WHERE room_key = $1 AND slots.starts_at >= $2 AND ${buildSlotOpenSql('$3::timestamptz')}
   ORDER BY slots.starts_at LIMIT 1`,
);

function createIdempotentRequest(userId: string): IdempotentRequest {
  return { userId, key: randomUUID(), requestHash: '' };
}

/** A new rate limit subject for each call, so that repeated seeds reach no limit. */
function generateClientNetwork(): string {
  return randomUUID();
}

export function getRelativeTime({ currentTime }: SeedContext, dayOffset: number): Date {
  return addMilliseconds(currentTime, dayOffset * DAY_MS);
}

export async function createDemoUser(context: SeedContext, newUser: NewUser): Promise<string> {
  const client = { network: generateClientNetwork(), deviceLanguage: 'es' } as const;
  const user = await createUser(context, newUser, client);
  assert(user, `email ${newUser.email} already has an account`);
  return user.id;
}

/** Demo bookings are paid from the balance, so the seed does not involve the payment provider. */
export async function raiseBalance(
  context: SeedContext,
  userId: string,
  minimumCents: number,
): Promise<void> {
  const { email, balanceCents } = await getUser(context, userId);
  if (balanceCents >= minimumCents) return;
  await adjustBalance(context, email, minimumCents - balanceCents, 'Tarjeta de regalo');
}

export async function bookDemoRoom(
  context: SeedContext,
  {
    userId,
    roomKey,
    players,
    earliestStart,
    bookedAt = addMilliseconds(earliestStart, -BOOKING_LEAD_TIME_MS),
    shareCount,
  }: DemoBookingOptions,
): Promise<{ booking: Booking; group: Group | null }> {
  context.clock.setCurrentTime(bookedAt);
  const [slot] = await selectOpenSlot(context.database, roomKey, earliestStart, bookedAt);
  assert(slot, `room ${roomKey} has no open slot from ${earliestStart.toISOString()}`);
  const expectedTotalCents = calculateTotalCents(slot.pricePerPlayerCents, players);
  const [bookerCents = 0] = calculateShareAmounts(expectedTotalCents, shareCount ?? 1);
  await raiseBalance(context, userId, bookerCents);
  return createBooking(
    context,
    createIdempotentRequest(userId),
    { slotId: slot.slotId, players, shareCount, expectedTotalCents, applyBalance: true },
    generateClientNetwork(),
  );
}

export async function payDemoShare(
  context: SeedContext,
  userId: string,
  group: Group,
): Promise<void> {
  await raiseBalance(context, userId, group.shareAmountCents);
  await payShare(context, createIdempotentRequest(userId), group.inviteToken, true);
}

export async function checkInDemoBooking(
  context: SeedContext,
  gameMasterId: string,
  booking: Booking,
): Promise<void> {
  context.clock.setCurrentTime(addMilliseconds(new Date(booking.startsAt), -ARRIVAL_LEAD_TIME_MS));
  const { checkInStatus } = await checkInBooking(
    context,
    { userId: gameMasterId, sessionId: randomUUID(), gmVenueIds: [booking.venue.id] },
    { bookingId: booking.id },
    createIdempotentRequest(gameMasterId),
  );
  assert.equal(checkInStatus, 'checked_in');
}

/** Books, checks in and completes a game. Leaves the clock at its end. */
export async function playDemoGame(
  context: SeedContext,
  gameMasterId: string,
  { remainingSeconds, ...options }: DemoBookingOptions & { remainingSeconds: number },
): Promise<Booking> {
  const { booking } = await bookDemoRoom(context, options);
  await checkInDemoBooking(context, gameMasterId, booking);
  const endsAt = new Date(booking.endsAt);
  context.clock.setCurrentTime(endsAt);
  await context.database.transaction().execute(async (transaction) => {
    const lockedBooking = await lockBooking(transaction, booking.id);
    await replaceGameResult(transaction, lockedBooking, {
      hasEscaped: remainingSeconds > 0,
      durationSeconds: booking.room.durationMin * MINUTE_SECONDS - remainingSeconds,
    });
    await completeBooking(transaction, lockedBooking, endsAt);
  });
  return booking;
}
