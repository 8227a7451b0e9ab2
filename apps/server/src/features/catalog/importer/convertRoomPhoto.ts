import { MAX_IMAGE_PIXELS } from '@escape-room/contract';
import sharp from 'sharp';
import { convertPhoto } from '../../../images/convertPhoto';
import type { PhotoSize } from '../photoUrls';
import { CatalogInputError } from './ImportLog';

const FULL_MAX_SIDE_PX = 1600;
const THUMBNAIL_MAX_SIDE_PX = 900;
const THUMBNAIL_QUALITY = 75;
const THUMBNAIL_SCALE_STEP = 0.85;
const MAX_THUMBNAIL_BYTES = 60_000;

async function createThumbnail(jpegBytes: Buffer, maxSidePx: number): Promise<Buffer> {
  const thumbnailBytes = await sharp(jpegBytes)
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
    .toBuffer();
  return thumbnailBytes.length <= MAX_THUMBNAIL_BYTES
    ? thumbnailBytes
    : createThumbnail(jpegBytes, Math.floor(maxSidePx * THUMBNAIL_SCALE_STEP));
}

/** An SVG that is loaded from a buffer has no base URL, so librsvg resolves no external reference. */
async function rasterizeImage(imageBytes: Buffer): Promise<Buffer> {
  const image = sharp(imageBytes, { limitInputPixels: MAX_IMAGE_PIXELS });
  if ((await image.metadata()).format !== 'svg') return imageBytes;
  return image
    .resize(FULL_MAX_SIDE_PX, FULL_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

export async function convertRoomPhoto(imageBytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  try {
    const full = await convertPhoto(await rasterizeImage(imageBytes), FULL_MAX_SIDE_PX);
    return { full, thumbnail: await createThumbnail(full, THUMBNAIL_MAX_SIDE_PX) };
  } catch (cause) {
    throw new CatalogInputError(
      `must be a complete JPEG, PNG, WebP or SVG image of at most ${MAX_IMAGE_PIXELS / 1e6} megapixels`,
      { cause },
    );
  }
}
