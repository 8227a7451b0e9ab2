import pMap from 'p-map';
import type { Dependencies } from '../../dependencies';
import { splitIntoBatches } from '../../splitIntoBatches';
import { insertScheduledSlots, ROOM_BATCH_SIZE } from './generateSlots';

const BATCH_CONCURRENCY = 2;

/**
 * Fills the booking horizon of every room, however long ago it last ran. Each batch commits on its
 * own, so bookings wait briefly for a room lock, and a retry keeps the completed batches.
 */
export async function extendSlots({
  database,
  clock,
}: Dependencies<'database' | 'clock'>): Promise<void> {
  const rows = await database
    .selectFrom('scheduleEntries')
    .select('roomId')
    .distinct()
    .orderBy('roomId')
    .execute();
  await pMap(
    splitIntoBatches(
      rows.map((row) => row.roomId),
      ROOM_BATCH_SIZE,
    ),
    (roomIds) =>
      database.transaction().execute(async (transaction) => {
        await transaction
          .selectFrom('rooms')
          .select('id')
          .where('id', 'in', roomIds)
          .orderBy('id')
          .forNoKeyUpdate()
          .execute();
        await insertScheduledSlots(transaction, roomIds, clock.getCurrentTime());
      }),
    { concurrency: BATCH_CONCURRENCY },
  );
}
