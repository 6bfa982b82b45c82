// ─── Fax conversion: takes outside references out of a Word document's XML ───

import {
  DOMParser,
  onErrorStopParsing,
  type Attr,
  type Document,
  type Element,
  type Node,
} from '@xmldom/xmldom';

import { UnusableFile } from '../unusableFile';
import { mergedLines } from './mergedText';

/** The parts that one part refers to, by the relationship's id. */
export type Sources = Map<string | null, { path: string; content: Buffer }>;

/** Fields that only laying out the page can fill in. */
const LIVE_FIELD =
  /^\s*(PAGE|NUMPAGES|SECTION|DATE|TIME|FORM|SYMBOL|EQ|MACROBUTTON|AUTONUM|LISTNUM|STYLEREF)/i;
const OUTWARD_FIELD = /INCLUDE|IMPORT|LINK|DDE|DATABASE/i;
const FIELD_PARTS = ['fldChar', 'instrText', 'delInstrText', 't', 'delText'];
const OUTWARD_ELEMENTS = [
  'OLEObject',
  'oleObj',
  'objectLink',
  'objectEmbed',
  'control',
  'externalData',
  'mailMerge',
];
const OUTWARD_ATTRIBUTES = ['src', 'href', 'althref', 'link'];

/** Returns the root alone, and so leaves any document type and its entities behind. */
export function parseXml(bytes: Buffer): Element {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return parser.parseFromString(new TextDecoder().decode(bytes), 'text/xml')
    .documentElement as Element;
}

export function elementsOf(root: Element, localName = '*'): Element[] {
  return [...root.getElementsByTagNameNS('*', localName)];
}

export function remove(element: Element): void {
  element.parentNode?.removeChild(element);
}

function replace(element: Element, successors: Node[]): void {
  successors.forEach((successor) => element.parentNode?.insertBefore(successor, element));
  remove(element);
}

function attributesOf(element: Element, ...localNames: string[]): Attr[] {
  return [...element.attributes].filter(({ localName }) => localNames.includes(localName ?? ''));
}

function staysLive(instruction: string): boolean {
  return LIVE_FIELD.test(instruction) && !OUTWARD_FIELD.test(instruction);
}

/** Leaves only the stored result of any other field, since it might read an address or a file. */
function freezeFields(root: Element): void {
  const fields: { code: Element[]; inResult: boolean }[] = [];
  const open: typeof fields = [];
  for (const element of elementsOf(root)) {
    if (!FIELD_PARTS.includes(element.localName ?? '')) continue;

    // An instruction may be spread over many runs, with other fields nested among them.
    const sign = attributesOf(element, 'fldCharType')[0]?.value;
    if (sign === 'begin') {
      const field = { code: [], inResult: false };
      fields.push(field);
      open.push(field);
    }
    const innermost = open.at(-1);
    for (const field of open) {
      if (!field.inResult || (sign && field === innermost)) field.code.push(element);
    }
    if (sign === 'separate' && innermost) innermost.inResult = true;
    if (sign === 'end') open.pop();
  }
  for (const { code } of fields) {
    const words = code.map((part) => (part.localName === 'fldChar' ? '' : part.textContent));
    if (!staysLive(words.join(''))) code.forEach(remove);
  }
  for (const field of elementsOf(root, 'fldSimple')) {
    if (attributesOf(field, 'instr').every(({ value }) => staysLive(value))) continue;
    replace(field, [...field.childNodes]);
  }
}

/** LibreOffice drops merged text, so it becomes ordinary paragraphs. */
function paragraphsFor({ ownerDocument, namespaceURI }: Element, lines: string[]): Element[] {
  const create = (name: string): Element =>
    (ownerDocument as Document).createElementNS(namespaceURI, `w:${name}`);
  return lines.map((line) => {
    const paragraph = create('p');
    paragraph.appendChild(create('r')).appendChild(create('t')).textContent = line;
    return paragraph;
  });
}

export function cleanPart(bytes: Buffer, sources: Sources): string {
  const root = parseXml(bytes);
  freezeFields(root);

  for (const element of elementsOf(root)) {
    const name = element.localName ?? '';
    const [source] = attributesOf(element, 'id', 'embed', 'relid').flatMap(
      ({ value }) => sources.get(value) ?? [],
    );
    const links = attributesOf(element, ...OUTWARD_ATTRIBUTES);
    const isPicture =
      /^(blip|imagedata)$/.test(name) &&
      [...links, ...attributesOf(element, 'id', 'embed')].some(({ value }) => value);
    if (isPicture && !source) throw new UnusableFile('linkedContent');
    links.forEach((link) => element.removeAttributeNode(link));

    if (OUTWARD_ELEMENTS.includes(name)) remove(element);
    if (name === 'altChunk' || name === 'subDoc') {
      replace(element, paragraphsFor(element, mergedLines(source)));
    }
  }
  return String(root);
}
