import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

export async function readQrCode(imageBytes) {
  return (await readBarcodes(imageBytes, { formats: ['QRCode'] }))[0];
}

/**
 * Extracts the first page's text, and decodes its QR code from the rendered pixels. `boxes` has the
 * bounds of the code and of each text run, in points from the top left corner.
 */
export async function parsePdf(pdfBytes) {
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const page = await pdf.getPage(1);
  const viewport = page.getViewport({ scale: 1 });
  const { canvas } = pdf.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const qrCode = await readQrCode(canvas.toBuffer('image/png'));
  const { topLeft, bottomRight } = qrCode.position;

  const textItems = (await page.getTextContent()).items.filter((item) => item.str.trim());
  const textBoxes = textItems.map(({ str: text, transform, width, height }) => {
    const [left, bottom] = viewport.convertToViewportPoint(transform[4], transform[5]);
    return { text, left, right: left + width, top: bottom - height, bottom };
  });
  const pageCount = pdf.numPages;
  await pdf.destroy();
  return {
    pageCount,
    width: viewport.width,
    height: viewport.height,
    text: textBoxes.map(({ text }) => text).join(' '),
    qrPayload: qrCode.text,
    boxes: [
      ...textBoxes,
      { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y },
    ],
  };
}
