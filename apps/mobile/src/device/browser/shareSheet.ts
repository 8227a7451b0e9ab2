import type { ShareResult, ShareSheet } from '../DeviceServices';
import { readCachedBlob } from './fileCache';

/** Resolves to null if the browser cannot share the data, or if user activation has expired. */
async function openShareSheet(shareData: ShareData): Promise<ShareResult | null> {
  if (!navigator.canShare?.(shareData)) return null;
  try {
    await navigator.share(shareData);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : null;
  }
}

async function copyText(text: string): Promise<ShareResult> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

function saveFile(objectUrl: string, fileName: string): ShareResult {
  const anchor = document.createElement('a');
  anchor.href = objectUrl;
  anchor.download = fileName;
  anchor.click();
  return 'downloaded';
}

export const shareSheet: ShareSheet = {
  shareText: async (text) => (await openShareSheet({ text })) ?? copyText(text),

  async shareFile({ fileName, uri }, mimeType, text) {
    const file = new File([await readCachedBlob(fileName)], fileName, { type: mimeType });
    return (await openShareSheet({ files: [file], text })) ?? saveFile(uri, fileName);
  },
};
