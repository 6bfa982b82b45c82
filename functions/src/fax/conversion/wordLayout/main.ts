// ─── Word layout: runs inside Chromium ───────────────────────────────────────

import { renderAsync } from 'docx-preview';
import JSZip from 'jszip';

import { fillPageNumbers, prepareFields } from './fields';
import { setInOurFonts } from './lettering';
import { breakIntoPages, fixPrintedSizes } from './pages';

export interface WordLayout {
  /** Resolves to the number of pages. */
  layOutWordDocument(base64: string): Promise<number>;
}

/** For a document that states no page size, and for anything that is too wide for its page. */
const BASE_STYLE =
  'body > section.docx { width: 210mm; min-height: 297mm; padding: 25mm; overflow: visible }';

function addStyle(css: string): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
}

async function layOutWordDocument(base64: string): Promise<number> {
  const archive = await JSZip.loadAsync(base64, { base64: true });
  await prepareFields(archive);

  const styles = document.head.appendChild(document.createElement('div'));
  await renderAsync(await archive.generateAsync({ type: 'blob' }), document.body, styles, {
    inWrapper: false,
    useBase64URL: true,
    // These hold HTML of the document's own.
    renderAltChunks: false,
  });
  addStyle(BASE_STYLE);

  await setInOurFonts(styles);
  await Promise.allSettled([...document.images].map((image) => image.decode()));

  const pages = [...document.querySelectorAll('section')].flatMap(breakIntoPages);
  pages.forEach((page, index) => fillPageNumbers(page, index + 1, pages.length));
  addStyle(fixPrintedSizes(pages));
  return pages.length;
}

Object.assign(window, { layOutWordDocument } satisfies WordLayout);
