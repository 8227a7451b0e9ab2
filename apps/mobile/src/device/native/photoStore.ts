import BlobUtil from 'react-native-blob-util';
import { Image } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as generateUuid } from 'uuid';
import { JPEG_QUALITY, UPLOAD_TIMEOUT_MS } from '../adapterSettings';
import type { PhotoSource, PhotoStore } from '../DeviceServices';
import { cameraPermission } from './cameraPermission';
import { deletePath, ensureDirectory, waitForTransfer } from './fileSystem';
import { convertUriToPath } from './fileUri';

const PHOTO_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/photos`;

// photoKey is not a path, because iOS moves the app's container on each update.
const getPhotoPath = (photoKey: string): string => `${PHOTO_DIRECTORY}/${photoKey}.jpg`;

/** Resolves to the URI of a temporary copy, or to null if the user cancels. */
async function pickImage(source: PhotoSource): Promise<string | null> {
  // Android refuses the camera intent to an app that declares CAMERA without holding it.
  if (source === 'camera' && (await cameraPermission.requestPermission()) !== 'granted') {
    throw new Error('The camera permission is not granted');
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, errorCode, errorMessage } = await launchPicker({ mediaType: 'photo' });
  if (errorCode) throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  return assets?.[0]?.uri ?? null;
}

export const photoStore: PhotoStore = {
  async capturePhoto(source, maxSidePx) {
    const originalUri = await pickImage(source);
    if (!originalUri) return null;
    try {
      const jpegBase64 = await Image.compress(originalUri, {
        compressionMethod: 'auto',
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
        quality: JPEG_QUALITY,
        output: 'jpg',
        // With 'uri', the library returns the original, in any format, if that file is smaller.
        returnableOutputType: 'base64',
      });
      const photoKey = generateUuid();
      await ensureDirectory(PHOTO_DIRECTORY);
      await BlobUtil.fs.writeFile(getPhotoPath(photoKey), jpegBase64, 'base64');
      return photoKey;
    } finally {
      // A `content:` URI is the user's own file, not a copy.
      if (originalUri.startsWith('file:')) await deletePath(convertUriToPath(originalUri));
    }
  },

  async uploadPhoto(photoKey, uploadUrl) {
    const path = getPhotoPath(photoKey);
    if (!(await BlobUtil.fs.exists(path))) {
      throw new Error(`photoKey "${photoKey}" is not in the photo store`);
    }
    const headers = { 'Content-Type': 'image/jpeg' };
    const transfer = BlobUtil.fetch('PUT', uploadUrl, headers, BlobUtil.wrap(path));
    return waitForTransfer(transfer, UPLOAD_TIMEOUT_MS);
  },

  deletePhoto: (photoKey) => deletePath(getPhotoPath(photoKey)),
  deleteAllPhotos: () => deletePath(PHOTO_DIRECTORY),
};
