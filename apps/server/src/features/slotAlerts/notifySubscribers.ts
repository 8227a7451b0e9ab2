import type { Transaction } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Dependencies } from '../../dependencies';
import { buildLocalDateSql, buildSlotOpenSql } from '../catalog/slotAvailability';
import type { SlotRelease } from '../catalog/slotRelease';
import { createNotifications } from '../notifications/createNotifications';

/** An alert, with the start of the earliest slot of its date that the release opened. */
interface DueAlert {
  id: string;
  date: string;
  roomName: string;
  startsAt: Date;
  timeZone: string;
}

// No slot that overlaps the released interval was open before, so each one that is open has opened.
const selectDueAlerts = definePreparedQuery<
  [roomId: string, startsAt: string, endsAt: string, currentTime: Date],
  DueAlert
>(
  'select_due_slot_alerts',
  `SELECT slot_alerts.id, slot_alerts.date, rooms.name AS room_name, venues.time_zone,
     min(slots.starts_at) AS starts_at
   FROM rooms
     JOIN venues ON venues.id = rooms.venue_id
     JOIN slots ON slots.room_id = rooms.id
     JOIN slot_alerts ON slot_alerts.room_id = rooms.id
       AND slot_alerts.date = ${buildLocalDateSql('slots.starts_at')}
   WHERE rooms.id = $1
     AND slots.starts_at > $2::timestamptz - make_interval(mins => rooms.duration_min)
     AND slots.starts_at < $3 AND ${buildSlotOpenSql('$4::timestamptz')}
   GROUP BY slot_alerts.id, rooms.id, venues.id
   ORDER BY slot_alerts.created_at`,
);

/** Of concurrent calls, only the one that deletes the alert notifies. */
async function consumeAlert(
  transaction: Transaction,
  { id, startsAt, ...details }: DueAlert,
  currentTime: Date,
): Promise<void> {
  const deletedAlerts = await transaction
    .deleteFrom('slotAlerts')
    .where('id', '=', id)
    .returning(['userId', 'roomId'])
    .execute();
  await createNotifications(
    transaction,
    deletedAlerts.map(({ userId, roomId }) => ({
      userId,
      kind: 'slot_available',
      refType: 'room',
      refId: roomId,
      details: { ...details, startsAt: startsAt.toISOString() },
    })),
    currentTime,
  );
}

/** Leaves the alerts as they are if the released slots are taken again or no longer bookable. */
export async function notifySubscribers(
  { database, clock }: Dependencies<'database' | 'clock'>,
  { roomId, startsAt, endsAt }: SlotRelease,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  for (const alert of await selectDueAlerts(database, roomId, startsAt, endsAt, currentTime)) {
    // One alert per transaction cannot deadlock, and a retried job resumes with those that remain.
    await database
      .transaction()
      .execute((transaction) => consumeAlert(transaction, alert, currentTime));
  }
}
