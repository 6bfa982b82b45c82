// ─── PDF viewer: draws only the pages that are near the screen ───────────────

// Bundled in, pdf.js's worker runs on this thread and needs no second file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { report } from './bridge';

/** A fax has no more dots across than this, so a wider canvas would only cost memory. */
const WIDEST_CANVAS = 1728;

const pageIn = new Map<Element, PDFPageProxy>();
const nearScreen = new Set<Element>();

async function draw(sheet: Element): Promise<void> {
  const page = pageIn.get(sheet);
  const width = Math.min(
    WIDEST_CANVAS,
    Math.round(sheet.clientWidth * Math.max(2, devicePixelRatio)),
  );
  if (!page || sheet.querySelector('canvas')?.width === width) return;

  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height: viewport.height,
  });
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;

  if (nearScreen.has(sheet)) sheet.replaceChildren(canvas);
  report({ phase: 'shown' });
}

function startDrawing(sheet: Element): void {
  draw(sheet).catch(() => report({ phase: 'failed' }));
}

function followScroll({ target: sheet, isIntersecting }: IntersectionObserverEntry): void {
  if (isIntersecting) {
    nearScreen.add(sheet);
    startDrawing(sheet);
  } else {
    nearScreen.delete(sheet);
    sheet.replaceChildren();
    pageIn.get(sheet)?.cleanup();
  }
}

function reportPage({ target: sheet, isIntersecting }: IntersectionObserverEntry): void {
  if (isIntersecting) report({ page: pageIn.get(sheet)?.pageNumber });
}

export function redrawPages(): void {
  nearScreen.forEach(startDrawing);
}

export async function showPdf(base64: string, scroller: Element, stack: Element): Promise<void> {
  const pdf = await getDocument({ data: atob(base64), isEvalSupported: false, verbosity: 0 })
    .promise;

  const nearby = new IntersectionObserver((entries) => entries.forEach(followScroll), {
    root: scroller,
    rootMargin: '100%',
  });
  const central = new IntersectionObserver((entries) => entries.forEach(reportPage), {
    root: scroller,
    rootMargin: '-50% 0px',
  });

  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const sheet = stack.appendChild(document.createElement('div'));
    sheet.style.aspectRatio = `${width} / ${height}`;
    sheet.role = 'img';
    sheet.ariaLabel = `Page ${number} of ${pdf.numPages}`;

    pageIn.set(sheet, page);
    nearby.observe(sheet);
    central.observe(sheet);
  }
}
