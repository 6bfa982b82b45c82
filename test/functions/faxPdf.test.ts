// ─── Functions test: a PDF is faxed as it would print ────────────────────────

import { PageSizes, PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib';

import { convert } from '../support/fax/converter';
import { linesOn } from '../support/fax/pages';

const DOTS_PER_POINT = 204 / 72;
const [SCREEN_ONLY, PRINTED, PRINT_ONLY] = [0, 4, 36];
const HELVETICA = {
  Type: 'Font',
  Subtype: 'Type1',
  BaseFont: 'Helvetica',
  Encoding: 'WinAnsiEncoding',
};

const rowAt = (row: number) => 770 - 60 * row;
const boxAt = (row: number, width = 400) => [60, rowAt(row), 60 + width, rowAt(row) + 30];
const shown = (row: number, font: string, codes: string) =>
  `BT /${font} 20 Tf 60 ${rowAt(row)} Td <${codes}> Tj ET `;

const wideFont = (BaseFont: string, Encoding: string, ordering: string) => ({
  Type: 'Font',
  Subtype: 'Type0',
  BaseFont,
  Encoding,
  DescendantFonts: [
    {
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering) },
      FontDescriptor: { FontName: BaseFont, Flags: 4 },
    },
  ],
});

const answer = (row: number, value: string, F = PRINTED) => ({
  Subtype: 'Widget',
  FT: 'Tx',
  F,
  T: PDFString.of(`field${row}`),
  V: PDFHexString.fromText(value),
  DA: PDFString.of('/Helv 20 Tf 0 g'),
  Rect: boxAt(row),
});

/** `describe` gets a function that stores a stream, and returns what the one page holds. */
async function pdfWith(describe) {
  const pdf = await PDFDocument.create();
  const { context, catalog } = pdf;
  const stream = (text, dictionary) => context.register(context.stream(text, dictionary));
  const { content = '', resources = {}, annotations = [], form = {}, root = {} } = describe(stream);

  const Annots = annotations.map((one) => context.register(context.obj({ Type: 'Annot', ...one })));
  const Fields = Annots.filter((_, at) => annotations[at].FT);
  const AcroForm = { Fields, NeedAppearances: true, DR: { Font: { Helv: HELVETICA } }, ...form };
  const fill = (dictionary, entries) =>
    Object.keys(entries).forEach((key) =>
      dictionary.set(PDFName.of(key), context.obj(entries[key])),
    );

  fill(pdf.addPage(PageSizes.A4).node, {
    Contents: stream(content, {}),
    Resources: resources,
    Annots,
  });
  fill(catalog, { AcroForm, ...root });
  return pdf.save();
}

/** Each line of the fax must be as wide, in points, as its words are when all are drawn. */
async function expectLineWidths(pdf: Uint8Array, widths: number[]) {
  const lines = await linesOn((await convert([pdf])).tiff);
  expect(lines.map(({ width }) => width / DOTS_PER_POINT)).toEqual(
    widths.map((width) => expect.closeTo(width, -0.6)),
  );
}

const toUnicode = (pairs: string[]) =>
  `begincmap ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;

test('text in fonts that the file leaves out is drawn', async () => {
  const pdf = await pdfWith((stream) => ({
    content: [
      shown(0, 'Japanese', '8acb6c4266f8'),
      shown(1, 'Korean', 'd55cad6dc5b4'),
      shown(2, 'Polish', '01020304'),
      shown(3, 'GlyphNumbers', '0037005200570044004f'),
      shown(4, 'Thai', '010101020103'),
    ].join(''),
    resources: {
      Font: {
        Japanese: wideFont('MS-Gothic', 'UniJIS-UCS2-H', 'Japan1'),
        Korean: wideFont('HYSMyeongJo-Medium', 'UniKS-UCS2-H', 'Korea1'),
        Polish: {
          Type: 'Font',
          Subtype: 'TrueType',
          BaseFont: 'TimesNewRomanPS-BoldMT',
          Encoding: {
            BaseEncoding: 'WinAnsiEncoding',
            Differences: [1, 'Lslash', 'zacute', 'Scedilla', 'afii10021'],
          },
        },
        GlyphNumbers: wideFont('ArialMT', 'Identity-H', 'Identity'),
        Thai: {
          ...wideFont('AngsanaNew', 'Identity-H', 'Identity'),
          ToUnicode: stream(toUnicode(['<0101> <0e44>', '<0102> <0e17>', '<0103> <0e22>'])),
        },
      },
    },
  }));
  await expectLineWidths(pdf, [59, 57, 46, 83, 48]);
});

test('a form’s answers are drawn in any alphabet, over an appearance that is out of date', async () => {
  const pdf = await pdfWith((stream) => ({
    annotations: [
      answer(0, 'Café 12'),
      answer(1, 'Łódź'),
      answer(2, 'Київ'),
      { ...answer(3, 'Café 12'), AP: { N: stream('/Tx BMC EMC', { BBox: [0, 0, 400, 30] }) } },
    ],
  }));
  await expectLineWidths(pdf, [68, 43, 37, 68]);
});

test('annotations and fields follow their print flags, with or without an appearance', async () => {
  const pdf = await pdfWith((stream) => {
    const AP = { N: stream('0 0 1 1 re f', { Subtype: 'Form', BBox: [0, 0, 1, 1] }) };
    const pen = { F: PRINTED, C: [0, 0, 0], BS: { W: 2 } };
    return {
      annotations: [
        { Subtype: 'Stamp', F: PRINT_ONLY, Rect: boxAt(0, 100), AP },
        { Subtype: 'Stamp', F: SCREEN_ONLY, Rect: boxAt(1, 200), AP },
        answer(2, 'Café 12', PRINT_ONLY),
        answer(3, 'Not for paper', SCREEN_ONLY),
        { Subtype: 'Line', ...pen, Rect: boxAt(4), L: [70, rowAt(4) + 9, 370, rowAt(4) + 9] },
        {
          Subtype: 'PolyLine',
          ...pen,
          Rect: boxAt(5),
          Vertices: [70, rowAt(5) + 5, 220, rowAt(5) + 20],
        },
        {
          Subtype: 'FreeText',
          F: PRINTED,
          Rect: boxAt(6),
          Contents: PDFHexString.fromText('Київ'),
        },
      ],
    };
  });
  await expectLineWidths(pdf, [100, 68, 300, 150, 22]);
});

const BROKEN_JPEG = {
  Subtype: 'Image',
  Width: 9,
  Height: 9,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceGray',
  Filter: 'DCTDecode',
};

test.each([
  [
    'shows its pages only in Adobe Reader',
    (stream) => ({ form: { XFA: stream('<xdp/>') }, root: { NeedsRendering: true } }),
  ],
  [
    'doesn’t include its font “Mangal”',
    () => ({
      content: shown(0, 'F', '01230124'),
      resources: { Font: { F: wideFont('Mangal', 'Identity-H', 'Identity') } },
    }),
  ],
  [
    'has a picture that can’t be drawn',
    (stream) => ({
      content: '99 0 0 99 0 0 cm /Scan Do',
      resources: { XObject: { Scan: stream('no picture', BROKEN_JPEG) } },
    }),
  ],
])('a file that %s is refused', async (words, describe) => {
  await expect(convert([await pdfWith(describe)])).rejects.toThrow(
    `“file 1” ${words}. Open it, print it to PDF`,
  );
});

test('a portfolio is refused, since its one page stands for the files inside it', async () => {
  const portfolio = await PDFDocument.load(await pdfWith(() => ({ root: { Collection: {} } })));
  await portfolio.attach(await pdfWith(() => ({})), 'Claim.pdf');
  const converting = convert([await portfolio.save({ useObjectStreams: false })]);
  await expect(converting).rejects.toThrow('shows its pages only in Adobe Reader');
});
