// ─── Fax conversion: a PDF's pages ───────────────────────────────────────────

import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';

import { fitOn, type Size } from './paper';
import { toSheet, type Sheet } from './sheets';
import { UnusableFile } from './unusableFile';

let library: Promise<PDFiumLibrary> | undefined;

async function openPdf(bytes: Uint8Array): Promise<PDFiumDocument> {
  const pdfium = await (library ??= PDFiumLibrary.init());
  return pdfium.loadDocument(bytes).catch((error: Error) => {
    throw new UnusableFile(/password|security/i.test(error.message) ? 'locked' : 'damaged');
  });
}

async function drawPage(page: PDFiumPage, paper: Size): Promise<Sheet> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const { width, height, turned } = fitOn(paper, { width: originalWidth, height: originalHeight });
  const image = await page.render({
    width,
    height,
    render: 'bitmap',
    colorSpace: 'Gray',
    renderFormFields: true,
  });
  return toSheet(image, turned, paper);
}

export async function pdfSheets(bytes: Uint8Array, paper: Size, room: number): Promise<Sheet[]> {
  const pdf = await openPdf(bytes);
  try {
    if (pdf.getPageCount() === 0) throw new UnusableFile('damaged');
    if (pdf.getPageCount() > room) throw new UnusableFile('tooManyPages');

    const sheets: Sheet[] = [];
    for (const page of pdf.pages()) sheets.push(await drawPage(page, paper));
    return sheets;
  } finally {
    pdf.destroy();
  }
}
