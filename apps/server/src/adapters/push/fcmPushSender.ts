import { MINUTE_MS, SECOND_MS } from '@escape-room/contract';
import { JWT } from 'google-auth-library';
import ky from 'ky';
import * as z from 'zod';
import type { ServiceAccount } from '../../config/credentialFiles';
import type { PushResult, PushSender } from '../../services/PushSender';
import { fetchWholeResponse } from '../fetchWholeResponse';
import { readRetryAfterMs } from '../readRetryAfterMs';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_QUOTA_RETRY_AFTER_MS = MINUTE_MS;
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

interface FcmSettings {
  apiUrl: string;
  serviceAccount: ServiceAccount;
  timeoutMs?: number;
}

async function convertToPushResult(response: Response): Promise<PushResult> {
  if (response.ok) return { status: 'sent' };
  const error = errorBodySchema.safeParse(await response.json().catch(() => null)).data?.error;
  const errorCode = error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status;
  if (response.status === 404 && errorCode === 'UNREGISTERED') return { status: 'unregistered' };

  const reason = `FCM returned ${response.status} ${errorCode ?? 'without an error code'}`;
  const retryAfterMs = readRetryAfterMs(response);
  if (response.status === 429) {
    return {
      status: 'retryable',
      reason,
      retryAfterMs: retryAfterMs ?? DEFAULT_QUOTA_RETRY_AFTER_MS,
    };
  }
  return response.status >= 500
    ? { status: 'retryable', reason, retryAfterMs }
    : { status: 'rejected', reason };
}

export function createFcmPushSender({
  apiUrl,
  serviceAccount,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: FcmSettings): PushSender {
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      timeout: timeoutMs,
      // The library ignores the service account's token_uri, and this client requests nothing else.
      fetchImplementation: (_url, options) => fetch(serviceAccount.token_uri, options),
    },
  });
  const sendUrl = `${apiUrl}/v1/projects/${serviceAccount.project_id}/messages:send`;

  return {
    platforms: ['android'],
    async sendPush({ token }, { title, body, data }) {
      const credentials = await authClient.getAccessToken().catch(() => null);
      if (!credentials?.token) {
        return { status: 'retryable', reason: 'FCM access token request failed' };
      }
      return ky
        .post(sendUrl, {
          headers: { authorization: `Bearer ${credentials.token}` },
          json: { message: { token, notification: { title, body }, data } },
          fetch: fetchWholeResponse,
          timeout: timeoutMs,
          throwHttpErrors: false,
        })
        .then(convertToPushResult, (error: Error) => ({
          status: 'retryable',
          reason: `FCM request failed with ${error.name}`,
        }));
    },
  };
}
