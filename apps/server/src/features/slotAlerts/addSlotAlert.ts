import {
  BOOKING_HORIZON_DAYS,
  MAX_SLOT_ALERT_COUNT,
  type SlotAlertKey,
} from '@escape-room/contract';
import { addDays, getLocalDate } from '@escape-room/i18n';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createFieldError, createNotFoundError } from '../../http/ApiError';
import { lockUsers } from '../users/lockUsers';
import { assertUserActive } from '../users/queries';
import { listSlotAlerts } from './queries';

async function assertDateInHorizon(
  database: Database,
  { roomId, date }: SlotAlertKey,
  currentTime: Date,
): Promise<void> {
  const { timeZone } = await database
    .selectFrom('rooms')
    .innerJoin('venues', 'venues.id', 'rooms.venueId')
    .select('timeZone')
    .where('rooms.id', '=', roomId)
    .executeTakeFirstOrThrow(() => createNotFoundError('room', roomId));
  const firstDate = getLocalDate(currentTime, timeZone);
  const lastDate = addDays(firstDate, BOOKING_HORIZON_DAYS);
  if (date < firstDate || date > lastDate) {
    throw createFieldError('date', `must be from ${firstDate} to ${lastDate}; received ${date}`);
  }
}

/** Idempotent, also for an account that has MAX_SLOT_ALERT_COUNT alerts. */
export async function addSlotAlert(
  { database, config, clock }: Dependencies<'database' | 'config' | 'clock'>,
  userId: string,
  key: SlotAlertKey,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await assertDateInHorizon(database, key, currentTime);
  await database.transaction().execute(async (transaction) => {
    // The lock orders this with the account's other additions and with its deletion.
    await lockUsers(transaction, [userId]);
    await assertUserActive(transaction, userId);

    const { items: alerts } = await listSlotAlerts(
      { database: transaction, config, clock },
      userId,
      {
        limit: MAX_SLOT_ALERT_COUNT,
      },
    );
    if (alerts.some(({ roomId, date }) => roomId === key.roomId && date === key.date)) return;
    if (alerts.length >= MAX_SLOT_ALERT_COUNT) {
      throw new ApiError(
        'too_many_slot_alerts',
        `an account can have at most ${MAX_SLOT_ALERT_COUNT} slot alerts`,
      );
    }
    await transaction
      .insertInto('slotAlerts')
      .values({ ...key, userId, createdAt: currentTime })
      // An existing alert is not in alerts if its date ended during this request.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
