// ─── Fax conversion: a PDF's pages, as they would print ──────────────────────

import { fitOn, POINTS_PER_INCH, type Size } from '../paper';
import { toSheets, type Sheet } from '../sheets';
import { UnusableFile } from '../unusableFile';
import { completeAnnotations } from './annotations';
import { copyIn, copyOut, GREY_BITMAP, indexes, type OpenPage, type Pdfium } from './pdfium';
import { addNeededLetters, startPdfium } from './substituteFonts';

const PASSWORD_AND_SECURITY_ERRORS = [4, 5];
const DYNAMIC_XFA_FORM = 2;
const IMAGE_OBJECT = 3;
/** Where FPDF_IMAGEOBJ_METADATA keeps a depth that is zero if the picture cannot be decoded. */
const IMAGE_METADATA = { size: 28, bitsPerPixel: 16 };
const RENDER = { annotations: 0x01, grey: 0x08, printing: 0x800 };
const WHITE = 0xffffffff;

function hasBrokenPicture(api: Pdfium, page: number): boolean {
  return indexes(api.FPDFPage_CountObjects(page))
    .map((index) => api.FPDFPage_GetObject(page, index))
    .filter((object) => api.FPDFPageObj_GetType(object) === IMAGE_OBJECT)
    .map((image) =>
      copyOut(api, IMAGE_METADATA.size, (at) => api.FPDFImageObj_GetImageMetadata(image, page, at)),
    )
    .some((metadata) => metadata.readUInt32LE(IMAGE_METADATA.bitsPerPixel) === 0);
}

function drawPage(api: Pdfium, { form, page }: OpenPage, paper: Size): Promise<Sheet[]> {
  const original = { width: api.FPDF_GetPageWidthF(page), height: api.FPDF_GetPageHeightF(page) };
  const { width, height, turned } = fitOn(paper, original, POINTS_PER_INCH);
  const flags = RENDER.annotations | RENDER.grey | RENDER.printing;

  const data = copyOut(api, width * height, (at) => {
    const bitmap = api.FPDFBitmap_CreateEx(width, height, GREY_BITMAP, at, width);
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    api.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, RENDER.grey);
    api.FPDFBitmap_Destroy(bitmap);
  });
  return toSheets({ data, width, height }, turned, paper);
}

function* pagesOf(api: Pdfium, bytes: Uint8Array, room: number): Generator<OpenPage> {
  const document = api.FPDF_LoadMemDocument(copyIn(api, bytes), bytes.length, '');
  const isLocked = !document && PASSWORD_AND_SECURITY_ERRORS.includes(api.FPDF_GetLastError());
  const pages = api.FPDF_GetPageCount(document);
  if (pages === 0) throw new UnusableFile(isLocked ? 'locked' : 'damaged');
  if (pages > room) throw new UnusableFile('tooManyPages');
  const isPortfolio =
    api.FPDFDoc_GetAttachmentCount(document) > 0 && Buffer.from(bytes).includes('/Collection');
  if (isPortfolio || api.FPDF_GetFormType(document) === DYNAMIC_XFA_FORM) {
    throw new UnusableFile('acrobatOnly');
  }

  const form = api.PDFiumExt_InitFormFillEnvironment(document, api.PDFiumExt_OpenFormFillInfo());
  for (const index of indexes(pages)) {
    const page = api.FPDF_LoadPage(document, index);
    if (!page) throw new UnusableFile('damaged');
    api.FORM_OnAfterLoadPage(page, form);
    yield { document, form, page };
    api.FORM_OnBeforeClosePage(page, form);
    api.FPDF_ClosePage(page);
  }
}

/** PDFium picks a font before it tells which letters are wanted, so a second instance draws. */
export async function pdfSheets(bytes: Uint8Array, paper: Size, room: number): Promise<Sheet[]> {
  const needed = new Map<string, string>();
  const reader = await startPdfium(new Map());
  for (const { page } of pagesOf(reader, bytes, room)) {
    if (hasBrokenPicture(reader, page)) throw new UnusableFile('brokenPicture');
    addNeededLetters(reader, page, needed);
  }

  const api = await startPdfium(needed);
  const sheets: Sheet[] = [];
  for (const page of pagesOf(api, bytes, room)) {
    await completeAnnotations(api, page);
    sheets.push(...(await drawPage(api, page, paper)));
  }
  return sheets;
}
