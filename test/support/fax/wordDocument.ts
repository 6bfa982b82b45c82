// ─── Test support: a Word document ───────────────────────────────────────────

import JSZip from 'jszip';
import sharp from 'sharp';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MAIN_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
export const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}"
  xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing"
  xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:pic="${SCHEMAS}/drawingml/2006/picture"
  xmlns:v="urn:schemas-microsoft-com:vml"`;

export const run = (text: string) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
const fieldSign = (kind: string) => `<w:r><w:fldChar w:fldCharType="${kind}"/></w:r>`;

/** The instruction comes in pieces, as Word often stores it. */
export const field = (pieces: string[], result: string) =>
  fieldSign('begin') +
  pieces
    .map((piece) => `<w:r><w:instrText xml:space="preserve">${piece}</w:instrText></w:r>`)
    .join('') +
  fieldSign('separate') +
  run(result) +
  fieldSign('end');

export const paragraph = (text: string) => `<w:p>${run(text)}</w:p>`;

export function table(rows: string[][], colour = '000000') {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map(
    (side) => `<w:${side} w:val="single" w:sz="6" w:color="${colour}"/>`,
  );
  const cell = (text: string) => `<w:tc>${paragraph(text)}</w:tc>`;
  return `<w:tbl>
    <w:tblPr><w:tblW w:w="9000" w:type="dxa"/><w:tblBorders>${borders.join('')}</w:tblBorders></w:tblPr>
    ${rows.map((cells) => `<w:tr>${cells.map(cell).join('')}</w:tr>`).join('')}
  </w:tbl>`;
}

/** Two inches square, and black unless `source` names another picture. */
export const picture = (source = 'r:embed="image"') => `<w:p><w:r><w:drawing><wp:inline>
  <wp:extent cx="1828800" cy="1828800"/><wp:docPr id="1" name="Picture"/>
  <a:graphic><a:graphicData uri="${SCHEMAS}/drawingml/2006/picture"><pic:pic>
    <pic:blipFill><a:blip ${source}/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>
    <pic:spPr><a:xfrm><a:ext cx="1828800" cy="1828800"/></a:xfrm><a:prstGeom prst="rect"/></pic:spPr>
  </pic:pic></a:graphicData></a:graphic>
</wp:inline></w:drawing></w:r></w:p>`;

const PAGE_NUMBERS = `<w:p>${run('Page ')}${field([' PA', 'GE '], '1')}
  ${run(' of ')}<w:fldSimple w:instr="NUMPAGES">${run('1')}</w:fldSimple>
</w:p>`;

const A4_WITH_HEADER_AND_FOOTER = `<w:sectPr>
  <w:headerReference w:type="default" r:id="header"/>
  <w:footerReference w:type="default" r:id="footer"/>
  <w:pgSz w:w="11906" w:h="16838"/>
  <w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="708" w:footer="708"/>
</w:sectPr>`;

/** Without `content`, the target lies outside the document. */
interface Source {
  id: string;
  kind?: string;
  target: string;
  content?: string | Buffer;
}

function relationships(sources: Source[]) {
  const entries = sources.map(
    ({ id, kind = id, target, content }) =>
      `<Relationship Id="${id}" Type="${RELATIONS}/${kind}" Target="${target}"
        TargetMode="${content ? 'Internal' : 'External'}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

export const blackPng = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'black' } })
    .png()
    .toBuffer();

export async function wordDocument(body: string, extraSources: Source[] = []) {
  const header = `<w:hdr ${NAMESPACES}>${paragraph('Alder and Finch, order 4471')}</w:hdr>`;
  const sources = [
    { id: 'header', target: 'header1.xml', content: header },
    {
      id: 'footer',
      target: 'footer1.xml',
      content: `<w:ftr ${NAMESPACES}>${PAGE_NUMBERS}</w:ftr>`,
    },
    { id: 'image', target: 'media/image1.png', content: await blackPng() },
    ...extraSources,
  ];
  const main = {
    id: 'officeDocument',
    target: 'word/document.xml',
    content: `<w:document ${NAMESPACES}><w:body>${body}${A4_WITH_HEADER_AND_FOOTER}</w:body></w:document>`,
  };

  const archive = new JSZip();
  archive.file(
    '[Content_Types].xml',
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="png" ContentType="image/png"/>
      <Override PartName="/word/document.xml" ContentType="${MAIN_TYPE}"/>
    </Types>`,
  );
  archive.file('_rels/.rels', relationships([main]));
  archive.file('word/_rels/document.xml.rels', relationships(sources));
  archive.file(main.target, main.content);
  for (const { target, content } of sources) if (content) archive.file(`word/${target}`, content);
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
