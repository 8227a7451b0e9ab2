import type { User } from '@escape-room/contract';
import { createRequiredContext } from '../createRequiredContext';
import type { AccountStorage } from './accountStorage';
import type { SessionState, SessionStore } from './createSessionStore';

interface Account {
  /** The profile as it was at sign-in. */
  initialUser: User;
  storage: AccountStorage;
}

export const [SessionContext, useSession] = createRequiredContext<SessionState & SessionStore>(
  'SessionContext',
);

/** Provided only while signed in. */
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export function useUserId(): string {
  return useAccount().initialUser.id;
}

/** Returns storage that is private to the signed-in account and is cleared on sign-out. */
export function useAccountStorage(): AccountStorage {
  return useAccount().storage;
}
