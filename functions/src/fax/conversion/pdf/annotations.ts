// ─── Fax conversion: annotations and fields that PDFium would leave out ──────

import { drawText } from '../lettering';
import { fromGrey, toGrey } from '../sheets';
import {
  copyIn,
  copyOut,
  GREY_BITMAP,
  indexes,
  readText,
  type OpenPage,
  type Pdfium,
} from './pdfium';

const SUBTYPE = { freeText: 3, line: 4, polygon: 7, polyline: 8 };
const SHAPES = [SUBTYPE.line, SUBTYPE.polygon, SUBTYPE.polyline];
const FLAG = { hidden: 2, print: 4, noView: 32 };
/** Combo boxes, list boxes and text fields. */
const FIELDS_WITH_TEXT = [4, 5, 6];
/** Letters that a form's usual encoding lacks. */
const BEYOND_WIN_ANSI = /[^\s -ÿ€‘’“”–—•…]/;

const PIXELS_PER_POINT = 4;
const USUAL_FONT_SIZE = 12;

/** A field's answer, if the form's own font may be unable to draw it. */
function difficultAnswer(api: Pdfium, form: number, field: number): string {
  if (!FIELDS_WITH_TEXT.includes(api.FPDFAnnot_GetFormFieldType(form, field))) return '';

  const chosen = indexes(api.FPDFAnnot_GetOptionCount(form, field))
    .filter((option) => api.FPDFAnnot_IsOptionSelected(form, field, option))
    .map((option) =>
      readText(api, (...to) => api.FPDFAnnot_GetOptionLabel(form, field, option, ...to)),
    );
  const answer =
    chosen.join(', ') ||
    readText(api, (...to) => api.FPDFAnnot_GetFormFieldValue(form, field, ...to));
  return BEYOND_WIN_ANSI.test(answer) ? answer : '';
}

async function replaceWithText(
  api: Pdfium,
  { document, form, page }: OpenPage,
  annotation: number,
  text: string,
): Promise<void> {
  const corners = copyOut(api, 16, (at) => api.FPDFAnnot_GetRect(annotation, at));
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = indexes(4).map((at) => corners.readFloatLE(4 * at));
  const [across, down] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
  if (across * down === 0) return;

  const turns = api.FPDFPage_GetRotation(page);
  const width = Math.ceil(PIXELS_PER_POINT * (turns % 2 ? down : across));
  const height = Math.ceil(PIXELS_PER_POINT * (turns % 2 ? across : down));
  const points = copyOut(api, 4, (at) => api.FPDFAnnot_GetFontSize(form, annotation, at));
  const fontSize = PIXELS_PER_POINT * (points.readFloatLE() || USUAL_FONT_SIZE);
  const upright = await drawText(text, { width, height, fontSize });
  const drawn = await toGrey(fromGrey(upright).rotate(-90 * turns));

  const image = api.FPDFPageObj_NewImageObj(document);
  const dots = copyIn(api, drawn.data);
  const bitmap = api.FPDFBitmap_CreateEx(drawn.width, drawn.height, GREY_BITMAP, dots, drawn.width);
  const [wide, tall] = [drawn.width / PIXELS_PER_POINT, drawn.height / PIXELS_PER_POINT];
  api.FPDFImageObj_SetBitmap(0, 0, image, bitmap);
  api.FPDFImageObj_SetMatrix(image, wide, 0, 0, tall, Math.min(x1, x2), (y1 + y2 - tall) / 2);
  api.FPDFPage_InsertObject(page, image);
  api.FPDFAnnot_SetFlags(annotation, FLAG.hidden);
}

async function complete(api: Pdfium, open: OpenPage, annotation: number): Promise<void> {
  const subtype = api.FPDFAnnot_GetSubtype(annotation);
  const isBare = !readText(api, (...to) => api.FPDFAnnot_GetAP(annotation, 0, ...to));
  if (isBare && SHAPES.includes(subtype)) api.EPDFAnnot_GenerateAppearance(annotation);

  const text =
    isBare && subtype === SUBTYPE.freeText
      ? readText(api, (...to) => api.FPDFAnnot_GetStringValue(annotation, 'Contents', ...to))
      : difficultAnswer(api, open.form, annotation);
  if (text.trim()) await replaceWithText(api, open, annotation, text);
}

/** Gives an appearance to whatever is meant to print and lacks a usable one. */
export async function completeAnnotations(api: Pdfium, open: OpenPage): Promise<void> {
  for (const index of indexes(api.FPDFPage_GetAnnotCount(open.page))) {
    const annotation = api.FPDFPage_GetAnnot(open.page, index);
    const flags = api.FPDFAnnot_GetFlags(annotation);
    const prints = flags & FLAG.print && !(flags & FLAG.hidden);
    // PDFium draws a form's fields as for a screen, so they are shown there exactly if they print.
    api.FPDFAnnot_SetFlags(annotation, prints ? flags & ~FLAG.noView : FLAG.hidden);
    if (prints) await complete(api, open, annotation);
    api.FPDFPage_CloseAnnot(annotation);
  }
}
