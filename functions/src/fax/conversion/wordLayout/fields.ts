// ─── Word layout: page numbers and other fields ──────────────────────────────

import type JSZip from 'jszip';

const WORD = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const TEXT_PARTS = /^word\/(document|header|footer)\d*\.xml$/;

/** Unicode keeps these two for a program's own use, so no document holds them. */
const PAGE_MARK = '\uFDD0';
const TOTAL_MARK = '\uFDD1';

function markFor(instruction: string | null): string | undefined {
  if (/^\s*PAGE\b/i.test(instruction ?? '')) return PAGE_MARK;
  if (/^\s*NUMPAGES\b/i.test(instruction ?? '')) return TOTAL_MARK;
  return undefined;
}

function within(parent: Document | Element, name: string): Element[] {
  return [...parent.getElementsByTagNameNS(WORD, name)];
}

function runOf(text: string, styledLike: Element): Element {
  const xml = styledLike.ownerDocument;
  const run = xml.createElementNS(WORD, 'w:r');
  const [style] = within(styledLike, 'rPr');
  if (style) run.append(style.cloneNode(true));
  run.append(Object.assign(xml.createElementNS(WORD, 'w:t'), { textContent: text }));
  return run;
}

function unwrapSimpleField(field: Element): void {
  const mark = markFor(field.getAttributeNS(WORD, 'instr'));
  field.replaceWith(...(mark ? [runOf(mark, field)] : field.childNodes));
}

function endsField(run: Element): boolean {
  return within(run, 'fldChar').some((sign) => sign.getAttributeNS(WORD, 'fldCharType') === 'end');
}

/** The number that Word last showed follows the instruction, and would repeat on every page. */
function markComplexField(instruction: Element): void {
  const mark = markFor(instruction.textContent);
  let run: Element | null = instruction.parentElement;
  if (!mark) return;

  while (run && !endsField(run)) {
    within(run, 't').forEach((text) => text.remove());
    run = run.nextElementSibling;
  }
  run?.after(runOf(mark, run));
}

function showTickBox(box: Element): void {
  const [state] = [...within(box, 'checked'), ...within(box, 'default')];
  const isTicked = state && !['0', 'false'].includes(state.getAttributeNS(WORD, 'val') ?? '');
  const run = box.closest('r');
  run?.before(runOf(isTicked ? '[X]' : '[  ]', run));
}

/** docx-preview leaves out simple fields and a form's tick boxes, and cannot count pages. */
export async function prepareFields(archive: JSZip): Promise<void> {
  for (const part of archive.file(TEXT_PARTS)) {
    const source = new TextDecoder().decode(await part.async('uint8array'));
    const xml = new DOMParser().parseFromString(source, 'application/xml');
    if (xml.querySelector('parsererror')) throw new Error('A part of the document is not XML');

    within(xml, 'fldSimple').forEach(unwrapSimpleField);
    within(xml, 'instrText').forEach(markComplexField);
    within(xml, 'checkBox').forEach(showTickBox);
    archive.file(part.name, new XMLSerializer().serializeToString(xml));
  }
}

export function fillPageNumbers(page: Element, number: number, total: number): void {
  for (const span of page.querySelectorAll('span')) {
    if (span.textContent === PAGE_MARK) span.textContent = String(number);
    if (span.textContent === TOTAL_MARK) span.textContent = String(total);
  }
}
