import { emailSchema, SECOND_MS } from '@escape-room/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { ApiError } from '../http/ApiError';
import type { GoogleIdentity } from '../services/GoogleIdentity';

const KEY_DOWNLOAD_TIMEOUT_MS = 5 * SECOND_MS;
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.literal(true),
  name: z.string().trim().optional(),
});

interface GoogleSettings {
  webClientId: string;
  jwksUrl: string;
  timeoutMs?: number;
}

export function createGoogleIdentity({
  webClientId,
  jwksUrl,
  timeoutMs = KEY_DOWNLOAD_TIMEOUT_MS,
}: GoogleSettings): GoogleIdentity {
  const getRemoteKey = createRemoteJWKSet(new URL(jwksUrl), { timeoutDuration: timeoutMs });

  // jose throws a JOSEError for a failed download too, which must not read as an invalid token.
  const getKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((cause: unknown) => {
      const isUnknownKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey && getRemoteKey.jwks()?.keys.length) throw cause;
      throw new ApiError('service_unavailable', 'Google key set download failed', { cause });
    });

  return {
    async verifyIdToken(idToken) {
      const verifiedToken = await jwtVerify(idToken, getKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: webClientId,
        requiredClaims: ['exp'],
      }).catch((error: unknown) => {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      });
      const claims = claimsSchema.safeParse(verifiedToken?.payload).data;
      if (!claims) return null;
      const { sub, email, name } = claims;
      return { subject: sub, email, name: name || email.slice(0, email.indexOf('@')) };
    },
  };
}
