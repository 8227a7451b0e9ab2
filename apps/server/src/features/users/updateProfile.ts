import { LAUNCH_COUNTRY, type ProfileUpdate } from '@escape-room/contract';
import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Database } from '../../database/connection';
import { createFieldError } from '../../http/ApiError';

/** Returns E.164, or null for an empty field. */
function normalizePhone(phone: string | null): string | null {
  if (!phone) return null;
  // A number pasted from a phone's contacts is wrapped in invisible direction marks.
  const phoneNumber = parsePhoneNumberFromString(phone.replace(/\p{Cf}/gu, ''), {
    defaultCountry: LAUNCH_COUNTRY,
    extract: false,
  });
  if (!phoneNumber?.isValid()) {
    throw createFieldError('phone', 'must be a valid number with its area code');
  }
  return phoneNumber.number;
}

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
