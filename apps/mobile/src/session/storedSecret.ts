import type { Session } from '@escape-room/contract';
import type { SecureStorage } from '../device/DeviceServices';

interface StoredSecret extends Partial<Session> {
  /** Tokens of sessions that ended on this device, and that the server has not revoked yet. */
  unrevokedTokens?: string[];
}

export interface Secret {
  session: Session | null;
  unrevokedTokens: string[];
}

export async function readSecret(secureStorage: SecureStorage): Promise<Secret> {
  try {
    const serializedSecret = (await secureStorage.readSecret()) ?? '{}';
    const { token, user, unrevokedTokens = [] } = JSON.parse(serializedSecret) as StoredSecret;
    return { session: token && user ? { token, user } : null, unrevokedTokens };
  } catch {
    // The Keystore cannot decrypt a secret restored from another device; signing in replaces it.
    return { session: null, unrevokedTokens: [] };
  }
}

export function writeSecret(
  secureStorage: SecureStorage,
  { session, unrevokedTokens }: Secret,
): Promise<void> {
  return session === null && unrevokedTokens.length === 0
    ? secureStorage.deleteSecret()
    : secureStorage.writeSecret(
        JSON.stringify({ ...session, unrevokedTokens } satisfies StoredSecret),
      );
}
