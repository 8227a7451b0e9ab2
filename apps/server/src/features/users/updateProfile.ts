import type { ProfileUpdate } from '@escape-room/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { normalizePhone } from './phoneNumbers';

export async function updateProfile(
  database: Database,
  userId: string,
  { phone, favouriteTypes, notifyPrefs = {}, ...otherFields }: ProfileUpdate,
): Promise<void> {
  await database
    .updateTable('users')
    .set({
      ...otherFields,
      phone: phone === undefined ? undefined : normalizePhone(phone),
      favouriteTypes: favouriteTypes && [...new Set(favouriteTypes)],
      // Merged in SQL, so that concurrent updates of different categories all persist.
      notifyPrefs: sql`notify_prefs || ${JSON.stringify(notifyPrefs)}::jsonb`,
    })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .execute();
}
