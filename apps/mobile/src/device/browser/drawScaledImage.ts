/**
 * Draws source on a white canvas whose longest side is at most maxSidePx. createImageBitmap applies
 * the EXIF orientation, and a canvas has no metadata.
 */
export async function drawScaledImage(
  source: ImageBitmapSource,
  maxSidePx: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height} px`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}
