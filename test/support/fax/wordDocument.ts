// ─── Test support: a Word document ───────────────────────────────────────────

import JSZip from 'jszip';
import sharp from 'sharp';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MAIN_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}"
  xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing"
  xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:pic="${SCHEMAS}/drawingml/2006/picture"`;

const run = (text: string) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
const fieldSign = (kind: string) => `<w:r><w:fldChar w:fldCharType="${kind}"/></w:r>`;

export const paragraph = (text: string) => `<w:p>${run(text)}</w:p>`;

export function table(rows: string[][]) {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map(
    (side) => `<w:${side} w:val="single" w:sz="6" w:color="000000"/>`,
  );
  const cell = (text: string) => `<w:tc>${paragraph(text)}</w:tc>`;
  return `<w:tbl>
    <w:tblPr><w:tblW w:w="9000" w:type="dxa"/><w:tblBorders>${borders.join('')}</w:tblBorders></w:tblPr>
    ${rows.map((cells) => `<w:tr>${cells.map(cell).join('')}</w:tr>`).join('')}
  </w:tbl>`;
}

/** A black square, two inches wide. */
export const PICTURE = `<w:p><w:r><w:drawing><wp:inline><wp:extent cx="1828800" cy="1828800"/>
  <a:graphic><a:graphicData><pic:pic>
    <pic:blipFill><a:blip r:embed="image"/></pic:blipFill>
    <pic:spPr><a:xfrm><a:ext cx="1828800" cy="1828800"/></a:xfrm></pic:spPr>
  </pic:pic></a:graphicData></a:graphic>
</wp:inline></w:drawing></w:r></w:p>`;

const PAGE_NUMBERS = `<w:p>${run('Page ')}
  ${fieldSign('begin')}<w:r><w:instrText> PAGE </w:instrText></w:r>
  ${fieldSign('separate')}${run('1')}${fieldSign('end')}
  ${run(' of ')}<w:fldSimple w:instr="NUMPAGES">${run('1')}</w:fldSimple>
</w:p>`;

const A4_WITH_HEADER_AND_FOOTER = `<w:sectPr>
  <w:headerReference w:type="default" r:id="header"/>
  <w:footerReference w:type="default" r:id="footer"/>
  <w:pgSz w:w="11906" w:h="16838"/>
  <w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="708" w:footer="708"/>
</w:sectPr>`;

function relationships(targets: Record<string, string>) {
  const entries = Object.entries(targets).map(
    ([kind, target]) =>
      `<Relationship Id="${kind}" Type="${RELATIONS}/${kind}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

export async function wordDocument(...blocks: string[]) {
  const black = sharp({ create: { width: 8, height: 8, channels: 3, background: 'black' } });
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="png" ContentType="image/png"/>
      <Override PartName="/word/document.xml" ContentType="${MAIN_TYPE}"/>
    </Types>`,
    '_rels/.rels': relationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': relationships({
      header: 'header1.xml',
      footer: 'footer1.xml',
      image: 'media/image1.png',
    }),
    'word/document.xml': `<w:document ${NAMESPACES}>
      <w:body>${blocks.join('')}${A4_WITH_HEADER_AND_FOOTER}</w:body>
    </w:document>`,
    'word/header1.xml': `<w:hdr ${NAMESPACES}>${paragraph('Alder and Finch, order 4471')}</w:hdr>`,
    'word/footer1.xml': `<w:ftr ${NAMESPACES}>${PAGE_NUMBERS}</w:ftr>`,
    'word/media/image1.png': await black.png().toBuffer(),
  };

  const archive = new JSZip();
  for (const [name, content] of Object.entries(parts)) archive.file(name, content);
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
