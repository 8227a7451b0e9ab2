import { DEVICE_PLATFORMS } from '@escape-room/contract';
import type { PushSender } from '../src/services/PushSender';

export const fakePushSender: PushSender = {
  platforms: DEVICE_PLATFORMS,
  sendPush({ platform }, { title, body }) {
    console.log(`Push (${platform}): ${title}: ${body}`);
    return Promise.resolve({ status: 'sent' });
  },
};
