import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Each name field of a booking or a group, and the sibling field that identifies its owner. */
const ID_FIELD_BY_NAME_FIELD: Record<string, string> = {
  firstName: 'userId',
  payerFirstName: 'userId',
  organiserFirstName: 'organiserId',
};

function serializeWithoutName(response: unknown, userId: string): string {
  return JSON.stringify(response, function (this: Record<string, unknown>, field, value: unknown) {
    const idField = ID_FIELD_BY_NAME_FIELD[field];
    return idField && this[idField] === userId ? null : value;
  });
}

/**
 * Removes the user's first name from the idempotent responses of their groups' members. The keys
 * stay, since a request whose key is missing would run again.
 */
export async function redactStoredResponses(database: Database, userId: string): Promise<void> {
  const { rows } = await sql<{ memberId: string; key: string; responseJson: string }>`
    SELECT user_id AS member_id, key, response::text AS response_json FROM idempotency_keys
    WHERE strpos(response::text, ${userId}) > 0 AND user_id IN (
      SELECT other_members.user_id
      FROM group_members JOIN group_members AS other_members USING (group_id)
      WHERE group_members.user_id = ${userId})`.execute(database);
  for (const { memberId, key, responseJson } of rows) {
    await sql`UPDATE idempotency_keys
      SET response = ${serializeWithoutName(JSON.parse(responseJson), userId)}
      WHERE user_id = ${memberId} AND key = ${key}`.execute(database);
  }
}
