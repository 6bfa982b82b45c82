// ─── Fax: turns a request into pages that wait for the line ──────────────────

import type { InputOf, ResultOf } from '#domain/api/catalogue';
import { faxPagesKey } from '#domain/fax/keys';
import { FAX_FILE_TYPES, SEND_FAX_TIMEOUT_MS } from '#domain/fax/limits';
import { MEGABYTE } from '#domain/mediaKeys';
import { COMPANIES } from '#domain/model/company';
import { faxesOf, newFax } from '#domain/model/fax';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { authoriseDestination, checkDestination } from '../calls/destinations';
import { extensionIdOf } from '../core/caller';
import { database, findRow, requireRow } from '../core/database';
import { forgetAttempts, takeAttempt } from '../core/rateLimit';
import { putObject } from '../media/objectStore';
import type { ConvertedFax } from './conversion/convert';
import { paperFor } from './conversion/paper';
import { runConverter } from './conversion/runConverter';
import { coverFor } from './coverDetails';
import { queueAttempt } from './dialling';
import { wordToPdf } from './gotenberg';
import { senderNumbersOf, type SenderNumbers } from './senderNumbers';
import { readUploads, removeUploads } from './uploads';

type FaxRequest = InputOf<'sendFax'>;

/** Leaves time to fetch the files and to store the pages. */
const CONVERSION_LIMIT_MS = 0.8 * SEND_FAX_TIMEOUT_MS;

/** A callable's reply holds 32 MB, and base64 adds a third. */
const MAX_PREVIEW_BYTES = 20 * MEGABYTE;

async function makePages(
  { to, coverNote, files }: InputOf<'previewFax'>,
  user: User,
): Promise<ConvertedFax & { numbers: SenderNumbers }> {
  const company = await requireRow('company', COMPANIES, user.companyId);
  checkDestination(company, to, 'to');
  const numbers = await senderNumbersOf(user);

  const order = {
    files: await readUploads(files, user),
    cover: coverFor({ company, senderName: user.displayName, numbers, to, note: coverNote }),
    paper: paperFor(to),
  };
  const converter = { folder: __dirname, timeLimitMs: CONVERSION_LIMIT_MS, wordToPdf };
  return { ...(await runConverter(order, converter)), numbers };
}

/** Keeps nothing: the pages go back in the reply, and the uploads are removed. */
export async function previewFax(
  request: InputOf<'previewFax'>,
  user: User,
): Promise<ResultOf<'previewFax'>> {
  const { pdf, pages } = await makePages(request, user).finally(() =>
    removeUploads(request.files, user),
  );
  if (pdf.length > MAX_PREVIEW_BYTES) {
    throw new Refusal('invalid-argument', 'This fax is too large to preview, but it can be sent.');
  }
  return { pages, pdfBase64: Buffer.from(pdf).toString('base64') };
}

async function prepareAndQueue(request: FaxRequest, user: User): Promise<void> {
  const { faxId, to } = request;
  const { tiff, pdf, pages, numbers } = await makePages(request, user);
  await authoriseDestination(user, to, 'to');

  const identity = { id: faxId, companyId: user.companyId, extensionId: extensionIdOf(user) };
  const mediaKey = faxPagesKey(identity, 'pdf');
  await putObject(mediaKey, pdf, FAX_FILE_TYPES.pdf);
  await putObject(faxPagesKey(identity, 'tiff'), tiff, 'image/tiff');

  const fax = newFax({
    ...identity,
    direction: 'out',
    remoteE164: to,
    status: 'queued',
    createdAt: Date.now(),
    pages,
    mediaKey,
  });
  await database.runTransaction(async (transaction) => {
    const rival = await findRow(faxesOf(user.companyId), faxId, transaction);
    if (!rival) queueAttempt(transaction, fax, numbers.shown);
  });
}

/** An app that loses its connection asks again, perhaps while the first request is still at work. */
async function prepareOnce(request: FaxRequest, user: User): Promise<void> {
  const key = `prepareFax/${user.companyId}/${request.faxId}`;
  if (!(await takeAttempt({ key, attempts: 1, windowMs: SEND_FAX_TIMEOUT_MS }))) {
    throw new Refusal('unavailable', 'That fax is still being prepared.');
  }
  try {
    const earlier = await findRow(faxesOf(user.companyId), request.faxId);
    if (!earlier) return await prepareAndQueue(request, user);
    if (earlier.extensionId !== user.extensionId) {
      throw new Refusal('already-exists', 'That fax belongs to someone else.');
    }
  } finally {
    await forgetAttempts(key);
  }
}

/** Once the fax is taken or refused its uploads go: the draft's files are still on the device. */
export async function acceptFax(request: FaxRequest, user: User): Promise<void> {
  try {
    await prepareOnce(request, user);
  } catch (error) {
    const isFinal = error instanceof Refusal && error.code !== 'unavailable';
    if (isFinal) await removeUploads(request.files, user);
    throw error;
  }
  await removeUploads(request.files, user);
}
