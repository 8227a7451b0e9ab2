import { sql, type Expression } from 'kysely';
import type { Transaction } from '../../../database/connection';
import { insertScheduledSlots, ROOM_BATCH_SIZE, unscheduleObsoleteSlots } from '../generateSlots';
import { splitIntoBatches } from '../../../splitIntoBatches';
import type { CatalogChanges } from './diffCatalog';
import type { ImportLog } from './ImportLog';
import { ROOM_FIELDS, VENUE_FIELDS } from './records';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

function listKeys(changes: { key: string }[]): string[] {
  return changes.map(({ key }) => key);
}

function buildConflictUpdate<Field extends string>(
  fields: readonly Field[],
): Record<Field, Expression<never>> {
  // Assigning a unique column would escalate the row lock, and block foreign key checks.
  const updatedFields = fields.filter((field) => field !== 'venueKey' && field !== 'roomKey');
  return Object.fromEntries(
    updatedFields.map((field) => [field, sql.ref<never>(`excluded.${field}`)]),
  ) as Record<string, Expression<never>>;
}

async function lockChangedRooms(transaction: Transaction, changes: CatalogChanges): Promise<void> {
  await sql`SELECT FROM rooms JOIN venues ON venues.id = rooms.venue_id
    WHERE room_key = ANY(${listKeys([...changes.rooms, ...changes.schedules])})
      OR venue_key = ANY(${listKeys(changes.venues)})
    ORDER BY rooms.id FOR NO KEY UPDATE OF rooms`.execute(transaction);
}

async function upsertVenues(transaction: Transaction, { venues }: CatalogChanges): Promise<void> {
  for (const batch of splitIntoBatches(venues, INSERT_BATCH_SIZE)) {
    await transaction
      .insertInto('venues')
      .values(batch.map(({ newValue }) => newValue))
      .onConflict((conflict) =>
        conflict.column('venueKey').doUpdateSet(buildConflictUpdate(VENUE_FIELDS)),
      )
      .execute();
  }
  await sql`UPDATE rooms SET city = venues.city FROM venues
    WHERE venues.id = rooms.venue_id AND rooms.city <> venues.city`.execute(transaction);
}

async function upsertRooms(transaction: Transaction, { rooms }: CatalogChanges): Promise<void> {
  for (const batch of splitIntoBatches(rooms, INSERT_BATCH_SIZE)) {
    await transaction
      .insertInto('rooms')
      .values(
        batch.map(({ newValue: { venueKey, ...room } }) => {
          const venueQuery = transaction.selectFrom('venues').where('venueKey', '=', venueKey);
          return { ...room, venueId: venueQuery.select('id'), city: venueQuery.select('city') };
        }),
      )
      .onConflict((conflict) =>
        conflict
          .column('roomKey')
          .doUpdateSet(buildConflictUpdate([...ROOM_FIELDS, 'venueId', 'city'])),
      )
      .execute();
  }
}

async function replaceSchedules(
  transaction: Transaction,
  { schedules }: CatalogChanges,
): Promise<void> {
  const entries = schedules.flatMap(({ key, newValue }) =>
    [...newValue].map(([day, startTimes]) => ({
      room_key: key,
      [typeof day === 'number' ? 'iso_weekday' : 'date']: day,
      start_times: startTimes,
    })),
  );
  await sql`DELETE FROM schedule_entries USING rooms
    WHERE rooms.id = room_id AND room_key = ANY(${listKeys(schedules)})`.execute(transaction);
  await sql`INSERT INTO schedule_entries (room_id, iso_weekday, date, start_times)
    SELECT (SELECT id FROM rooms WHERE room_key = entries.room_key), iso_weekday, date, start_times
    FROM json_to_recordset(${JSON.stringify(entries)})
      AS entries (room_key text, iso_weekday integer, date date, start_times time[])`.execute(
    transaction,
  );
}

async function synchronizeSlots(
  transaction: Transaction,
  { venues, rooms, schedules }: CatalogChanges,
  currentTime: Date,
  log: ImportLog,
): Promise<void> {
  const movedRooms = rooms.filter((room) => room.oldValue?.venueKey !== room.newValue.venueKey);
  const rezonedVenues = venues.filter(
    (venue) => venue.oldValue?.timeZone !== venue.newValue.timeZone,
  );
  const { rows } = await sql<{ id: string }>`
    SELECT rooms.id FROM rooms JOIN venues ON venues.id = rooms.venue_id
    WHERE room_key = ANY(${listKeys([...schedules, ...movedRooms])})
      OR venue_key = ANY(${listKeys(rezonedVenues)})
    ORDER BY rooms.id`.execute(transaction);

  let completedCount = 0;
  for (const roomIds of splitIntoBatches(
    rows.map(({ id }) => id),
    ROOM_BATCH_SIZE,
  )) {
    await unscheduleObsoleteSlots(transaction, roomIds, currentTime);
    await insertScheduledSlots(transaction, roomIds, currentTime);
    completedCount += roomIds.length;
    log.reportProgress('Generating the slots of rooms', completedCount, rows.length);
  }
}

export async function writeCatalog(
  transaction: Transaction,
  changes: CatalogChanges,
  currentTime: Date,
  log: ImportLog,
): Promise<void> {
  await lockChangedRooms(transaction, changes);
  await upsertVenues(transaction, changes);
  await upsertRooms(transaction, changes);
  await replaceSchedules(transaction, changes);
  // Slot generation and the servers' prepared statements are planned before autovacuum would run.
  await sql`ANALYZE (SKIP_LOCKED) venues, rooms, schedule_entries`.execute(transaction);
  await synchronizeSlots(transaction, changes, currentTime, log);
  await sql`ANALYZE (SKIP_LOCKED) slots`.execute(transaction);
}
