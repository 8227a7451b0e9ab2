import type { Session } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import type { Client } from './client';
import { createEmailTakenError, createUser, type NewUser } from './createUser';
import { startSession } from './startSession';

export async function signUp(
  dependencies: Dependencies<'database' | 'pool' | 'clock' | 'config'>,
  newUser: NewUser,
  client: Client,
): Promise<Session> {
  const user = await createUser(dependencies, newUser, client);
  if (!user) throw createEmailTakenError();
  return startSession(dependencies, user, client);
}
