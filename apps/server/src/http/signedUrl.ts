import { createHmac, timingSafeEqual } from 'node:crypto';
import { addMilliseconds, MINUTE_MS, type SignedUrl } from '@escape-room/contract';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';

const SIGNED_URL_LIFETIME_MS = 10 * MINUTE_MS;

const signedQuerySchema = z.object({
  expires: z.string(),
  signature: z.string().regex(/^[\da-f]{64}$/),
});

function calculateSignature(secret: string, method: string, path: string, expires: string): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([method, path, expires]))
    .digest('hex');
}

/** The route at path declares `config: { access: 'signedUrl' }`. */
export function createSignedUrl(
  { config, clock }: Dependencies<'config' | 'clock'>,
  method: 'GET' | 'PUT',
  path: string,
): SignedUrl {
  const expiresAt = addMilliseconds(clock.getCurrentTime(), SIGNED_URL_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  const signature = calculateSignature(config.signingSecret, method, path, expires);
  return {
    url: `${config.publicUrl}${path}?expires=${expires}&signature=${signature}`,
    expiresAt: expiresAt.toISOString(),
  };
}

export function verifySignedUrl(
  { config, clock }: Dependencies<'config' | 'clock'>,
  request: FastifyRequest,
): void {
  const { data: query } = signedQuerySchema.safeParse(request.query);
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const [path = ''] = request.url.split('?');
  if (
    !query ||
    !timingSafeEqual(
      Buffer.from(query.signature),
      Buffer.from(calculateSignature(config.signingSecret, method, path, query.expires)),
    )
  ) {
    throw new ApiError(
      'invalid_signed_url',
      'signature does not match the method, path and expires',
    );
  }
  const expiresAt = new Date(Number(query.expires));
  if (clock.getCurrentTime() >= expiresAt) {
    throw new ApiError('expired_signed_url', `signed URL expired at ${expiresAt.toISOString()}`);
  }
}
