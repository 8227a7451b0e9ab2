import { randomInt } from 'node:crypto';

/** Posts an HTML form, from a new client address unless headers has X-Forwarded-For. */
export function submitForm(server, path, fields, headers = {}) {
  return server.api.post(path, Buffer.from(new URLSearchParams(fields).toString()), {
    'content-type': 'application/x-www-form-urlencoded',
    'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
    ...headers,
  });
}
