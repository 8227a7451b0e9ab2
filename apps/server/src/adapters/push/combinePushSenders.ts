import type { DeviceToken } from '@escape-room/contract';
import type { PushSender } from '../../services/PushSender';

/** Returns null if no platform is configured. */
export function combinePushSenders(
  sendersByPlatform: Record<DeviceToken['platform'], PushSender | null>,
): PushSender | null {
  if (!Object.values(sendersByPlatform).some(Boolean)) return null;
  return {
    async sendPush(deviceToken, message) {
      const sender = sendersByPlatform[deviceToken.platform];
      return sender
        ? sender.sendPush(deviceToken, message)
        : { status: 'rejected', reason: `platform ${deviceToken.platform} is not configured` };
    },
  };
}
