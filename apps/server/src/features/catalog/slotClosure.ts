import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { CommandError } from '../../runCommand';
import { normalizeCatalogKey } from './normalizeCatalogKey';
import { ACTIVE_STATUSES_SQL } from './slotAvailability';
import { enqueueSlotRelease, type RoomInterval } from './slotRelease';

/** date and time are in the venue's time zone. Without time, it selects the whole date. */
export interface SlotSelection {
  roomKey: string;
  date: string;
  time?: string;
}

/** Locks the room, and returns the ids of the selected future slots that are scheduled or in use. */
export async function lockSelectedSlots(
  transaction: Transaction,
  { roomKey, date, time }: SlotSelection,
  currentTime: Date,
): Promise<string[]> {
  const room = await transaction
    .selectFrom('rooms')
    .select(['id', 'venueId'])
    .where('roomKey', '=', normalizeCatalogKey(roomKey))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new CommandError(`No room has the room_key "${roomKey}".`));
  const { rows } = await sql<{ id: string }>`
    SELECT slots.id FROM slots, venues, timezone(venues.time_zone, slots.starts_at) AS local_start
    WHERE slots.room_id = ${room.id} AND venues.id = ${room.venueId}
      AND slots.starts_at > ${currentTime}
      AND (slots.is_scheduled OR slots.is_closed OR EXISTS (
        SELECT FROM bookings WHERE slot_id = slots.id AND status IN (${sql.raw(ACTIVE_STATUSES_SQL)})))
      AND local_start::date = ${date} AND local_start::time = coalesce(${time}, local_start::time)
    `.execute(transaction);
  if (rows.length === 0) {
    throw new CommandError(
      `Room "${roomKey}" has no future slot on ${date}${time ? ` at ${time}` : ''}.`,
    );
  }
  return rows.map(({ id }) => id);
}

/** Returns the interval of each slot that changed. */
export async function setSlotsClosed(
  transaction: Transaction,
  slotIds: string[],
  isClosed: boolean,
): Promise<RoomInterval[]> {
  const { rows } = await sql<RoomInterval>`
    UPDATE slots SET is_closed = ${isClosed} FROM rooms
    WHERE slots.id = ANY(${slotIds}) AND is_closed <> ${isClosed} AND rooms.id = slots.room_id
    RETURNING room_id, starts_at, starts_at + make_interval(mins => duration_min) AS ends_at
    `.execute(transaction);
  return rows;
}

/** Reverses closeSlots, and returns the number of slots that were closed. */
export function openSlots(
  { database, clock }: Dependencies<'database' | 'clock'>,
  selection: SlotSelection,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const slotIds = await lockSelectedSlots(transaction, selection, clock.getCurrentTime());
    const intervals = await setSlotsClosed(transaction, slotIds, false);
    for (const interval of intervals) await enqueueSlotRelease(transaction, interval);
    return intervals.length;
  });
}
