import type { PushSender } from '../src/services/PushSender';

export const fakePushSender: PushSender = {
  sendPush({ platform }, { title, body }) {
    console.log(`Push (${platform}): ${title}: ${body}`);
    return Promise.resolve({ status: 'sent' });
  },
};
