import { createHmac, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { ApiError } from '../../http/ApiError';
import type { WebhookRequest } from '../../services/PaymentProvider';

const querySchema = z.object({ 'data.id': z.string() });

/**
 * Returns the signed resource id, if the event has one. The timestamp's age is not checked: an
 * event only triggers a lookup, so a replay changes nothing.
 */
export function verifyWebhookSignature(
  { headers, query }: WebhookRequest,
  webhookSecret: string,
): string | undefined {
  const resourceId = querySchema.safeParse(query).data?.['data.id'];
  const signatureHeader = String(headers['x-signature']);
  const timestamp = /(?:^|,)\s*ts=(\d+)\s*(?:,|$)/.exec(signatureHeader)?.[1];
  const signature = /(?:^|,)\s*v1=([\da-f]{64})\s*(?:,|$)/.exec(signatureHeader)?.[1];

  const signedFields = { id: resourceId, 'request-id': headers['x-request-id'], ts: timestamp };
  const manifest = Object.entries(signedFields)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}:${String(value)};`)
    .join('');
  const expectedSignature = createHmac('sha256', webhookSecret).update(manifest).digest();
  if (
    !timestamp ||
    !signature ||
    !timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)
  ) {
    throw new ApiError('unauthorized', 'x-signature does not match data.id, x-request-id and ts');
  }
  return resourceId;
}
