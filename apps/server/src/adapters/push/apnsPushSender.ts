import { SECOND_MS } from '@escape-room/contract';
import apn, { type ResponseFailure } from '@parse/node-apn';
import type { PushResult, PushSender } from '../../services/PushSender';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const HTTPS_PORT = 443;

interface ApnsSettings {
  apiUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** Replaces Node's certificate authorities. */
  caCertificates?: string[];
  timeoutMs?: number;
}

/** A failure without a status is a connection error, a timeout or an unreadable reply. */
function convertToPushResult({ status, response, error }: ResponseFailure): PushResult {
  if (status === 410) return { status: 'unregistered' };
  const reason = `APNs returned ${status ?? 'no status'}: ${response?.reason ?? error?.message.split(':')[0]}`;
  const isRejected = status !== undefined && status >= 400 && status < 500 && status !== 429;
  return { status: isRejected ? 'rejected' : 'retryable', reason };
}

export function createApnsPushSender({
  apiUrl,
  bundleId,
  teamId,
  keyId,
  privateKey,
  caCertificates,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApnsSettings): PushSender {
  const { hostname, port } = new URL(apiUrl);
  const provider = new apn.Provider({
    token: { key: privateKey, keyId, teamId },
    address: hostname,
    port: Number(port) || HTTPS_PORT,
    ca: caCertificates,
    requestTimeout: timeoutMs,
    // The library retries without a delay. One retry renews an expired provider token; the job
    // queue does the rest, with backoff.
    connectionRetryLimit: 1,
  });

  return {
    platforms: ['ios'],
    async sendPush({ token }, { title, body, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        payload: data,
      });
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? convertToPushResult(failure) : { status: 'sent' };
    },
  };
}
