import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/ApiError';

/** Returns the booker and each member who paid a share, whatever the booking's status. */
export async function listTicketHolderIds(
  database: Database,
  bookingId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('ticketHolders')
    .select('userId')
    .where('bookingId', '=', bookingId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Throws not_found unless userId holds the booking's ticket. */
export async function assertTicketHolder(
  database: Database,
  bookingId: string,
  userId: string,
): Promise<void> {
  await database
    .selectFrom('ticketHolders')
    .select('userId')
    .where('bookingId', '=', bookingId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('booking', bookingId));
}
