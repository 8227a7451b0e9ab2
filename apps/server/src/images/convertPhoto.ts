import { MAX_IMAGE_PIXELS } from '@escape-room/contract';
import { Mutex } from 'async-mutex';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** A progressive JPEG, an interlaced PNG or a WebP is decoded whole: hundreds of MB at the limit. */
const decoderMutex = new Mutex();

// Each upload is decoded once, so the libvips operation cache would only retain memory.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, the default is a thread, with its own buffers, for each core.
sharp.concurrency(1);

/** Converts an upload to an upright JPEG without metadata, within maxSidePx on each side. */
export async function convertPhoto(imageBytes: Buffer, maxSidePx: number): Promise<Buffer> {
  try {
    const { format, width, height } = await sharp(imageBytes, {
      limitInputPixels: false,
    }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`unsupported format ${format}`);
    if (width * height > MAX_IMAGE_PIXELS) {
      throw new ApiError(
        'payload_too_large',
        `image must have at most ${MAX_IMAGE_PIXELS} pixels; received ${width}x${height}`,
      );
    }
    return await decoderMutex.runExclusive(() =>
      sharp(imageBytes)
        .autoOrient()
        .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer(),
    );
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError(
      'invalid_image',
      `body must be a complete image in one of these formats: ${ACCEPTED_FORMATS.join(', ')}`,
      { cause },
    );
  }
}
