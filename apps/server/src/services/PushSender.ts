import type { DeviceToken, PushData } from '@escape-room/contract';

export interface PushMessage {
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
  sendPush(deviceToken: DeviceToken, message: PushMessage): Promise<PushResult>;
}
