import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'async-mutex';

/** Keyboards differ in whether they compose accented letters. */
const NORMALIZATION_FORM = 'NFKC';

/** Argon2 shares libuv's 4 threads with file access and DNS lookups. */
const MAX_CONCURRENT_HASH_COUNT = 2;
const hashSemaphore = new Semaphore(MAX_CONCURRENT_HASH_COUNT);

/** The library's defaults are Argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hashSemaphore.runExclusive(() => hash(password.normalize(NORMALIZATION_FORM)));
}

/** Takes as long for a null passwordHash, so that response time does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) {
    return hashSemaphore.runExclusive(() =>
      verify(passwordHash, password.normalize(NORMALIZATION_FORM)),
    );
  }
  await hashPassword(password);
  return false;
}
