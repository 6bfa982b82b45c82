// ─── Functions test: Word documents through LibreOffice ──────────────────────

import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LOOPBACK } from '#dev/addresses';
import { convertWithSoffice } from '#dev/servers/gotenberg/soffice';
import { convert } from '../support/fax/converter';
import { inkIn, inkMapsOf, linesOn, textOf } from '../support/fax/pages';
import {
  blackPng,
  field,
  NAMESPACES,
  paragraph,
  picture,
  run,
  table,
  wordDocument,
} from '../support/fax/wordDocument';

const folder = mkdtempSync(join(tmpdir(), 'fax-word-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const soffice = async (document: Uint8Array) =>
  (await convertWithSoffice(new File([document], 'letter.docx'), {
    profile: join(folder, 'profile'),
    exportFormFields: false,
  }))!;

async function faxOf(document: Uint8Array) {
  const wordToPdf = jest.fn(soffice);
  const fax = await convert([document], null, { wordToPdf });
  return { ...fax, text: await textOf(await wordToPdf.mock.results[0].value) };
}

const MERGED = '<w:altChunk r:id="aFChunk"/>';
const merged = (content: string, target = 'chunk.html') => [{ id: 'aFChunk', target, content }];

const DROPDOWN = field([' FORMDROPDOWN '], '').replace(
  '"begin"/>',
  `"begin"><w:ffData><w:ddList><w:result w:val="1"/>
    <w:listEntry w:val="Granted"/><w:listEntry w:val="Refused"/>
  </w:ddList></w:ffData></w:fldChar>`,
);

test('a document keeps its words, answers, picture, pale table and page numbers', async () => {
  const body = [
    picture(),
    '<w:p/>',
    table(
      [
        ['Oak', '12'],
        ['Ash', '7'],
      ],
      'DDDDDD',
    ),
    `<w:p>${run('Allow 3')}<w:r><w:noBreakHyphen/></w:r>${run('4 days')}</w:p>`,
    `<w:p>${run('Credit: ')}${DROPDOWN}</w:p>`,
    `<w:p>${run('See ')}${field([' REF gone '], 'clause 9')}</w:p>`,
    MERGED,
    '<w:p><w:r><w:br w:type="page"/></w:r></w:p>',
    `<w:p><w:hyperlink r:id="hyperlink">${run('Our site')}</w:hyperlink></w:p>`,
    `<w:p>${run('Signed')}<w:r><w:commentReference w:id="0"/></w:r></w:p>`,
  ];
  const comment = `<w:comment w:id="0">${paragraph('Between us')}</w:comment>`;
  const sources = [
    ...merged('<h1>Terms</h1><ol><li>Pay &pound;40 &amp; sign</li></ol>'),
    { id: 'hyperlink', target: 'https://alder.example/' },
    {
      id: 'comments',
      target: 'comments.xml',
      content: `<w:comments ${NAMESPACES}>${comment}</w:comments>`,
    },
  ];
  const { text, tiff, pages } = await faxOf(await wordDocument(body.join(''), sources));

  expect(pages).toBe(2);
  expect(text).toMatch(
    /Allow 3[-‐‑]4 days\nCredit: Refused\s+See clause 9\nTerms\n1. Pay £40 & sign/,
  );
  expect(text).toMatch(/order 4471.*Page 1 of 2.*order 4471.*Page 2 of 2/s);
  expect(text).toContain('Our site\nSigned');
  expect(text).not.toContain('Between us');
  const [, square, grid] = await linesOn(tiff);
  expect(square.width / 204).toBeCloseTo(2, 1);
  expect(grid.width / 204).toBeCloseTo(6.25, 1);
  expect(grid.height).toBeGreaterThan(60);
});

test('a document cannot make LibreOffice fetch an address or read a file', async () => {
  const connected = jest.fn((socket) => socket.destroy());
  const listener = createServer(connected).listen(0, LOOPBACK).unref();
  await once(listener, 'listening');
  const url = `http://${LOOPBACK}:${(listener.address() as AddressInfo).port}/logo.png`;
  const file = `file://${folder}/private.png`;
  writeFileSync(new URL(file), await blackPng());
  const outside = [
    { id: 'url', kind: 'image', target: url },
    { id: 'file', kind: 'image', target: file },
  ];

  // Left to itself, LibreOffice does both.
  const linked = await wordDocument(picture('r:link="file"') + picture('r:link="url"'), outside);
  expect(inkIn((await inkMapsOf(await soffice(linked)))[0])).toBeGreaterThan(0.03);
  expect(connected).toHaveBeenCalled();
  connected.mockClear();

  const shape = (inside: string) =>
    `<w:p><w:r><w:pict><v:rect style="width:99pt;height:99pt">${inside}</v:rect></w:pict></w:r></w:p>`;
  for (const body of [
    picture('r:link="url"'),
    picture('r:embed="file"'),
    shape(`<v:imagedata src="${url}"/>`),
  ]) {
    await expect(faxOf(await wordDocument(body, outside))).rejects.toThrow(
      '“file 1” links to a picture that isn’t inside it',
    );
  }

  const images = [file, url].map((href) => `<image width="9" height="9" xlink:href="${href}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
    width="9" height="9">${images.join('')}</svg>`;
  const body = [
    `<w:p>${field(['INCLUDE', `PICTURE "${url}" \\d`], 'Stored logo')}</w:p>`,
    `<w:p><w:fldSimple w:instr="INCLUDETEXT ${file}">${run('Stored terms')}</w:fldSimple></w:p>`,
    picture('r:embed="svg" r:link="url"'),
    shape('<v:fill type="frame" r:id="file"/>'),
  ];
  const { text, pdf } = await faxOf(
    await wordDocument(body.join(''), [
      ...outside,
      { id: 'svg', kind: 'image', target: 'media/logo.svg', content: svg },
    ]),
  );
  listener.close();

  expect(text).toContain('Stored logo\nStored terms');
  expect(inkIn((await inkMapsOf(pdf))[0])).toBeLessThan(0.01);
  expect(connected).not.toHaveBeenCalled();
});

test.each([
  ['HTML with a table', merged('<table><tr><td>700</td></tr></table>')],
  ['HTML with words struck out', merged('<p>Pay <s>900</s> 700</p>')],
  ['RTF', merged('{\\rtf1 Pay 700}', 'chunk.rtf')],
])('merged %s is refused, and not left out', async (_, sources) => {
  await expect(convert([await wordDocument(MERGED, sources)])).rejects.toThrow(
    '“file 1” has merged content that only Word can show',
  );
});
