// ─── Fax: the operator's Gotenberg, which lays out Word documents ────────────

import { ServiceFailure, statusError } from '../core/failures';
import { logFailure } from '../core/log';
import { pathAt } from '../core/pathAt';
import { settings } from '../core/settings';
import { UnusableFile, type Flaw } from './conversion/unusableFile';

const TIMEOUT_MS = 120_000;
/** The statuses by which Gotenberg blames the document. */
const FLAWS: Record<number, Flaw> = { 400: 'damaged', 413: 'tooComplex', 422: 'tooComplex' };

/** Gotenberg tells a file's format by the ending of its name. */
export function postToGotenberg(file: File): Promise<Response> {
  const { GOTENBERG_URL = '', GOTENBERG_USERNAME, GOTENBERG_PASSWORD } = settings();
  const login = Buffer.from(`${GOTENBERG_USERNAME}:${GOTENBERG_PASSWORD}`).toString('base64');
  const body = new FormData();
  body.set('files', file);
  // Answers in a form, and tables of contents, print as the author left them.
  body.set('exportFormFields', 'false');
  body.set('updateIndexes', 'false');
  body.set('skipEmptyPages', 'true');

  return fetch(pathAt(GOTENBERG_URL, '/forms/libreoffice/convert'), {
    method: 'POST',
    headers: { authorization: `Basic ${login}` },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
}

export async function wordToPdf(document: Uint8Array): Promise<Uint8Array> {
  if (!settings().GOTENBERG_URL) throw new UnusableFile('noConverter');
  try {
    const reply = await postToGotenberg(new File([new Uint8Array(document)], 'document.docx'));
    const body = new Uint8Array(await reply.arrayBuffer());
    if (reply.ok) return body;
    const flaw = FLAWS[reply.status];
    throw flaw ? new UnusableFile(flaw) : statusError(reply.status);
  } catch (error) {
    if (error instanceof UnusableFile) throw error;
    logFailure('Converting a Word file failed', new ServiceFailure('gotenberg', error));
    // Final, since a fax that waited in the app's queue would hold up those behind it.
    throw new UnusableFile('converterFailed');
  }
}
