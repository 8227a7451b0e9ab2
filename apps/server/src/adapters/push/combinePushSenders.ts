import type { PushSender } from '../../services/PushSender';

export function combinePushSenders(senders: PushSender[]): PushSender {
  return {
    platforms: senders.flatMap(({ platforms }) => platforms),
    async sendPush(deviceToken, message) {
      const sender = senders.find(({ platforms }) => platforms.includes(deviceToken.platform));
      return sender
        ? sender.sendPush(deviceToken, message)
        : { status: 'rejected', reason: `platform ${deviceToken.platform} is not configured` };
    },
  };
}
