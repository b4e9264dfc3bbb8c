import {useEffect, useEffectEvent, useRef, type UIEvent} from 'react';

import {useServices} from '../../src/context/ServicesContext';
import type {PdfViewProps} from '../../src/services/views';
import type {FakeFileService} from '../fakes/files';

const RENDER_SCALE = 2;

/** Draws each page on a canvas whose fallback content is the page's text. */
async function renderPages(bytes: Uint8Array): Promise<HTMLCanvasElement[]> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  // pdf.js transfers the buffer to its worker, so it gets a copy.
  const pdf = await pdfjs.getDocument({data: bytes.slice()}).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({canvas, viewport}).promise;
    const {items} = await page.getTextContent();
    canvas.append(items.map(item => ('str' in item ? item.str : '')).join(' '));
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function PreviewPdfView({
  file,
  accessibilityLabel,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  const files = useServices().files as FakeFileService;
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onLoad?.(canvases.length);
    onPageChange?.(1, canvases.length);
  });

  useEffect(() => {
    let isCurrent = true;
    const loadPages = async () => renderPages(files.readFile(file).bytes);
    loadPages().then(
      canvases => isCurrent && handleLoad(canvases),
      () => isCurrent && handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [file, files]);

  function handleScroll({currentTarget}: UIEvent<HTMLDivElement>) {
    const {scrollTop, clientHeight, scrollHeight, children} = currentTarget;
    const progress = (scrollTop + clientHeight / 2) / scrollHeight;
    onPageChange?.(Math.ceil(progress * children.length), children.length);
  }

  return (
    <div
      ref={containerRef}
      className="pdf-view"
      data-testid="pdf-view"
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      onScroll={handleScroll}
    />
  );
}
