import type { Database } from '../../database/connection';
import { CommandError } from '../../runCommand';
import { findUserByEmail } from './queries';

/** Resolves the argument of a back office command. */
export async function getUserIdByEmail(database: Database, email: string): Promise<string> {
  const user = await findUserByEmail(database, email);
  if (!user) throw new CommandError(`No account has the email "${email}".`);
  return user.id;
}
