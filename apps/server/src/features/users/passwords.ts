import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether they compose accented letters. */
const NORMALIZATION_FORM = 'NFKC';

/** The library's defaults are Argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM));
}

/** Takes as long for a null passwordHash, so that response time does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize(NORMALIZATION_FORM));
  await hashPassword(password);
  return false;
}
