import type { DeviceToken, PushData } from '@escape-room/contract';

interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export type PushResult =
  | { status: 'sent' }
  | { status: 'unregistered' }
  | { status: 'rejected'; reason: string }
  | { status: 'retryable'; reason: string; retryAfterMs?: number };

export interface PushSender {
  /** The platforms whose tokens sendPush accepts. */
  platforms: readonly DeviceToken['platform'][];
  sendPush(deviceToken: DeviceToken, message: PushMessage): Promise<PushResult>;
}
