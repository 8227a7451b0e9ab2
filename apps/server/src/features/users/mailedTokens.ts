import { createHash, randomBytes } from 'node:crypto';

const MAILED_TOKEN_BYTES = 32;

/** Returns the secret of a mailed link. Only its hash is stored. */
export function generateMailedToken(): string {
  return randomBytes(MAILED_TOKEN_BYTES).toString('hex');
}

export function hashMailedToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
