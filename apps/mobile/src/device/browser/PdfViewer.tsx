import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewerProps } from '../DeviceServices';
import { fileCache, readCachedBlob } from './fileCache';

/** Over 3 device pixels per dp in the widest layout, so a resize or zoom needs no second render. */
const PAGE_WIDTH_PX = 1600;

const CONTAINER_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflowY: 'auto',
  display: 'grid',
  alignContent: 'start',
  gap: 8,
};

/** Imports pdf.js on first use, so that it is not part of the initial bundle. */
async function renderCachedPdf(fileName: string): Promise<HTMLCanvasElement[]> {
  const [{ renderPdfPages }, pdf] = await Promise.all([
    import('./renderPdfPages'),
    readCachedBlob(fileName),
  ]);
  return renderPdfPages(pdf, PAGE_WIDTH_PX);
}

export async function preloadPdfViewer(): Promise<void> {
  const hasPdf = (await fileCache.listFileNames()).some((fileName) => fileName.endsWith('.pdf'));
  // An import that fails offline stays rejected until the page is reloaded.
  if (hasPdf && navigator.onLine) await import('./renderPdfPages');
}

export function PdfViewer({ file, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  // file.uri changes when a download replaces the content of file.fileName.
  useEffect(() => {
    let isCancelled = false;
    renderCachedPdf(file.fileName).then(
      (canvases) => {
        if (!isCancelled) containerRef.current?.replaceChildren(...canvases);
      },
      (error: Error) => {
        if (!isCancelled) reportError(error);
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [file.fileName, file.uri]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={CONTAINER_STYLE}
    />
  );
}
