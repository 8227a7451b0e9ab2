import { type PushData, pushDataSchema } from '@escape-room/contract';

/** On both platforms, payload has the data fields at its top level, beside FCM's or APNs's own. */
export function parsePushData(notification: { payload: unknown } | undefined): PushData | null {
  return pushDataSchema.safeParse(notification?.payload).data ?? null;
}
