import { drawScaledImage } from './drawScaledImage';

const MAX_DECODED_SIDE_PX = 2048;

/** Imports the decoder on first use, so that it is not part of the initial bundle. */
export async function decodeQrCode(source: ImageBitmapSource): Promise<string | null> {
  const { readQrPayload } = await import('./readQrPayload');
  const context = await drawScaledImage(source, MAX_DECODED_SIDE_PX);
  return readQrPayload(context.getImageData(0, 0, context.canvas.width, context.canvas.height));
}
