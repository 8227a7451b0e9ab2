import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// The default locateFile downloads the WebAssembly module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export async function readQrPayload(imageData: ImageData): Promise<string | null> {
  const [barcode] = await readBarcodes(imageData, { formats: ['QRCode'], maxNumberOfSymbols: 1 });
  return barcode?.text ?? null;
}
