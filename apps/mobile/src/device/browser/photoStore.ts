import { v4 as generateUuid } from 'uuid';
import { JPEG_QUALITY, UPLOAD_TIMEOUT_MS } from '../adapterSettings';
import type { PhotoStore } from '../DeviceServices';
import { createBlobStore } from './createBlobStore';
import { drawScaledImage } from './drawScaledImage';
import { pickImageFile } from './pickImageFile';

const blobStore = createBlobStore('escape-room-photos');

export const photoStore: PhotoStore = {
  async capturePhoto(source, maxSidePx) {
    const file = await pickImageFile(source);
    if (!file) return null;
    const { canvas } = await drawScaledImage(file, maxSidePx);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    const photoKey = generateUuid();
    await blobStore.writeBlob(photoKey, jpeg);
    return photoKey;
  },

  async uploadPhoto(photoKey, uploadUrl) {
    const jpeg = await blobStore.readBlob(photoKey);
    if (!jpeg) throw new Error(`photoKey "${photoKey}" is not in the photo store`);
    const response = await fetch(uploadUrl, {
      method: 'PUT',
      body: jpeg,
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    });
    return response.status;
  },

  deletePhoto: (photoKey) => blobStore.deleteBlob(photoKey),
  deleteAllPhotos: () => blobStore.deleteAllBlobs(),
};
