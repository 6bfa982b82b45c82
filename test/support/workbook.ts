// ─── Test support: a small Excel workbook ────────────────────────────────────

import JSZip from 'jszip';

type Cell = string | number;

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value: Cell, place: string) {
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  if (value.startsWith('#')) return `<c r="${place}" t="e"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function sheetXml(rows: Cell[][]) {
  const lines = rows.map((cells, row) => {
    const xml = cells.map((cell, column) => cellXml(cell, `${'ABC'[column]}${row + 1}`));
    return `<row r="${row + 1}">${xml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

export function workbook(...sheets: Cell[][][]) {
  const names = sheets.map((_, id) => `<sheet name="Sheet ${id}" sheetId="${id}" r:id="r${id}"/>`);
  const links = sheets.map(
    (_, id) => `<Relationship Id="r${id}" Type="${RELATIONS}/worksheet" Target="sheet${id}.xml"/>`,
  );

  const zip = new JSZip();
  zip.file(
    'xl/workbook.xml',
    `<workbook xmlns:r="${RELATIONS}"><sheets>${names.join('')}</sheets></workbook>`,
  );
  zip.file('xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`);
  sheets.forEach((rows, id) => zip.file(`xl/sheet${id}.xml`, sheetXml(rows)));
  return zip.generateAsync({ type: 'nodebuffer' });
}
