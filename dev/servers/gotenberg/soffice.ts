// ─── Stand-in: LibreOffice from PATH, turning one file into a PDF ────────────

import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

interface Conversion {
  /** LibreOffice's settings folder, which only one conversion can use at a time. */
  profile: string;
  exportFormFields: boolean;
}

const TIMEOUT_MS = 100_000;

/** Undefined when LibreOffice cannot read the file. */
export async function convertWithSoffice(
  file: File,
  { profile, exportFormFields }: Conversion,
): Promise<Buffer | undefined> {
  const folder = await mkdtemp(join(tmpdir(), 'soffice-'));
  const input = join(folder, `document${extname(file.name)}`);
  const options = { ExportFormFields: { type: 'boolean', value: String(exportFormFields) } };
  const args = [
    `-env:UserInstallation=${pathToFileURL(profile)}`,
    '--headless',
    ...['--convert-to', `pdf:writer_pdf_Export:${JSON.stringify(options)}`],
    ...['--outdir', folder, input],
  ];
  try {
    await writeFile(input, Buffer.from(await file.arrayBuffer()));
    await promisify(execFile)('soffice', args, { timeout: TIMEOUT_MS });
    return await readFile(join(folder, 'document.pdf')).catch(() => undefined);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
