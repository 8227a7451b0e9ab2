// The default build requires JavaScript features that only the latest browsers have.
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

/** Starts with this module and serves every document, because starting one needs the network. */
const worker = new PDFWorker();

async function renderPage(page: PDFPageProxy, widthPx: number): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.style.width = '100%';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export async function renderPdfPages(pdf: Blob, widthPx: number): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({ data: await pdf.arrayBuffer(), worker });
  try {
    const pdfDocument = await loadingTask.promise;
    return await Promise.all(
      Array.from({ length: pdfDocument.numPages }, async (_, pageIndex) =>
        renderPage(await pdfDocument.getPage(pageIndex + 1), widthPx),
      ),
    );
  } finally {
    await loadingTask.destroy();
  }
}
