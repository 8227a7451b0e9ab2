import type { Session } from '@escape-room/contract';
import { Mutex } from 'async-mutex';
import { getErrorCode } from '../api/ApiError';
import { createStore } from '../createStore';
import type { DeviceServices } from '../device/DeviceServices';
import { deleteAccountData } from './accountStorage';
import { readSecret, writeSecret, type Secret } from './storedSecret';

type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export interface SessionState {
  session: Session | null;
  /** Why the previous session ended, until the next one starts. */
  endReason: SessionEndReason | null;
}

export interface SessionStore {
  /** Returns null until restoreSession has read the stored session. */
  getState: () => SessionState | null;
  subscribe: (listener: () => void) => () => void;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Works offline, and deletes everything that the device holds for the account. */
  endSession: (endReason: SessionEndReason) => Promise<void>;
  /** Revokes sessions that were ended offline, which also stops their push messages. */
  revokeEndedSessions: () => Promise<void>;
}

export function createSessionStore(
  deviceServices: DeviceServices,
  revokeToken: (token: string) => Promise<void>,
): SessionStore {
  const { secureStorage } = deviceServices;
  const { getState, setState, subscribe } = createStore<SessionState | null>(null);
  const secretMutex = new Mutex();

  /** Runs read-modify-write cycles in order, so that a late revocation cannot undo a sign-in. */
  function updateSecret(getNextSecret: (secret: Secret) => Secret): Promise<void> {
    return secretMutex.runExclusive(async () =>
      writeSecret(secureStorage, getNextSecret(await readSecret(secureStorage))),
    );
  }

  async function revokeEndedSessions(): Promise<void> {
    for (const token of (await readSecret(secureStorage)).unrevokedTokens) {
      try {
        await revokeToken(token);
      } catch (error) {
        if (getErrorCode(error) !== 'unauthorized') return;
      }
      await updateSecret(({ session, unrevokedTokens }) => ({
        session,
        unrevokedTokens: unrevokedTokens.filter((otherToken) => otherToken !== token),
      }));
    }
  }

  async function restoreSession(): Promise<void> {
    setState({ session: (await readSecret(secureStorage)).session, endReason: null });
    await revokeEndedSessions();
  }

  async function startSession(session: Session): Promise<void> {
    // Covers an interrupted sign-out, and a download that finished after one.
    await deleteAccountData(deviceServices);
    await updateSecret(({ unrevokedTokens }) => ({ session, unrevokedTokens }));
    setState({ session, endReason: null });
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    const token = getState()?.session?.token;
    setState({ session: null, endReason });
    if (token === undefined) return;
    await Promise.all([
      deleteAccountData(deviceServices),
      updateSecret(({ session, unrevokedTokens }) => ({
        // Another browser tab may have stored a newer session.
        session: session?.token === token ? null : session,
        unrevokedTokens: endReason === 'signedOut' ? [...unrevokedTokens, token] : unrevokedTokens,
      })),
    ]);
    await revokeEndedSessions();
  }

  return {
    getState,
    subscribe,
    restoreSession,
    startSession,
    endSession,
    revokeEndedSessions,
  };
}
