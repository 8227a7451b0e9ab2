import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareSheet } from '../DeviceServices';
import { createSharedCopy } from './fileCache';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  shareText: (text) => openShareSheet({ message: text }),
  shareFile: async ({ fileName }, mimeType, message) =>
    openShareSheet({
      url: await createSharedCopy(fileName),
      type: mimeType,
      ...(message && { message }),
    }),
};
