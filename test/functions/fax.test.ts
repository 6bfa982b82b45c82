// ─── Functions test: taking, forwarding, deleting and purging faxes ──────────

import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { faxPagesKey } from '#domain/fax/keys';
import { MEGABYTE } from '#domain/mediaKeys';
import { performAs } from '../support/api';
import { addCompany, addEmployee } from '../support/company';
import { lockedPdf, pdfOf } from '../support/fax/documents';
import {
  addFax,
  addFaxOffice,
  faxesListedFor,
  faxRequest,
  findFax,
  sendFax,
  settledFax,
  SUPPLIER,
} from '../support/fax/faxes';
import { downloadAs, getObject } from '../support/media';
import { addPushDevice } from '../support/push';
import { runScheduled } from '../support/server';

const RECEIVER = TEST_NUMBERS.fax.e164;
const GONE = { code: 'not-found' };

test('a note adds a cover page, and the uploads go once the pages are made', async () => {
  const { robin } = await addFaxOffice();
  const request = await faxRequest(robin, RECEIVER, { 'order.pdf': await pdfOf(1) });
  await performAs(robin, 'sendFax', { ...request, coverNote: 'Voilà, Zoë' });

  expect(await settledFax(robin, request.faxId)).toMatchObject({ status: 'delivered', pages: 2 });
  await expect(getObject(request.files[0].key)).rejects.toMatchObject(GONE);
});

test('a receiver that hangs up after page 1 of 2 leaves the fax failed', async () => {
  const { robin } = await addFaxOffice();
  const faxId = await sendFax(robin, TEST_NUMBERS.brokenFax.e164, { 'order.pdf': await pdfOf(2) });

  expect(await settledFax(robin, faxId)).toMatchObject({
    status: 'failed',
    error: 'The call was cut off after page 1 of 2.',
  });
});

test('the server applies the limits and the destination policy itself', async () => {
  const { company, robin } = await addFaxOffice();
  const pdf = await pdfOf(1);
  const heavy = Buffer.concat([pdf, Buffer.alloc(11 * MEGABYTE)]);
  const eleven = Object.fromEntries([...'abcdefghijk'].map((name) => [name, pdf]));
  const send = async (files: Record<string, Buffer>, to: string = RECEIVER, sender = robin) =>
    performAs(sender, 'sendFax', await faxRequest(sender, to, files));

  await expect(send({})).rejects.toThrow('Attach a file');
  await expect(send(eleven)).rejects.toThrow('at most 10 attachments');
  await expect(send({ 'a.pdf': heavy, 'b.pdf': heavy })).rejects.toThrow(/“b.pdf”.*20 MB/);
  await expect(send({ 'payslip.pdf': await lockedPdf() })).rejects.toThrow(
    '“payslip.pdf” is locked',
  );
  await expect(send({ pdf }, '+12025550143')).rejects.toThrow('Allowed countries');
  await expect(send({ pdf }, RECEIVER, await addEmployee(company, '103'))).rejects.toThrow(
    'business number',
  );
  expect(await faxesListedFor(robin)).toEqual([]);
});

test('a colleague can do nothing with another’s fax or uploads', async () => {
  const { robin, sam } = await addFaxOffice();
  const fax = await addFax(robin, { direction: 'out', status: 'failed' });
  const faxId = fax.id;
  const robinsRequest = await faxRequest(robin, RECEIVER, { 'private.pdf': await pdfOf(1) });

  for (const attempt of [
    () => performAs(sam, 'markFax', { faxId, marks: { deleted: true } }),
    () => performAs(sam, 'retryFax', { faxId, failedAttemptId: null }),
    () =>
      performAs(sam, 'forwardFax', { faxId, copyId: randomUUID(), extensionId: sam.extensionId }),
    () => performAs(sam, 'sendFax', robinsRequest),
  ]) {
    await expect(attempt()).rejects.toMatchObject(GONE);
  }
  const overwrite = { faxId, to: RECEIVER, coverNote: 'Mine now', files: [] };
  await expect(performAs(sam, 'sendFax', overwrite)).rejects.toThrow('belongs to someone else');
  await expect(downloadAs(sam, fax.mediaKey!)).rejects.toThrow('do not have access');
  expect(await findFax(robin, faxId)).toEqual(fax);
});

test('forwarding gives a colleague one unread copy and one push', async () => {
  const { robin, sam } = await addFaxOffice();
  const phone = await addPushDevice(sam);
  const original = await addFax(robin, { pages: 2, read: true });
  const request = { faxId: original.id, copyId: randomUUID(), extensionId: sam.extensionId };
  await Promise.all([
    performAs(robin, 'forwardFax', request),
    performAs(robin, 'forwardFax', request),
  ]);

  const copies = await faxesListedFor(sam);
  expect(copies).toMatchObject([
    { remoteE164: SUPPLIER, pages: 2, read: false, forwardedBy: 'Robin Hale' },
  ]);
  expect(await downloadAs(sam, copies[0].mediaKey!)).toEqual(
    await downloadAs(robin, original.mediaKey!),
  );
  await phone.latestAlert();
  expect(phone.alerts()).toMatchObject([{ title: 'Fax forwarded by Robin Hale', body: '2 pages' }]);

  const { extensionId } = await addEmployee(await addCompany(), '101');
  const abroad = performAs(robin, 'forwardFax', { ...request, copyId: randomUUID(), extensionId });
  await expect(abroad).rejects.toMatchObject(GONE);
});

test('a deleted fax is purged with its pages after 30 days, and no sooner', async () => {
  const { robin } = await addFaxOffice();
  const daysAgo = (days: number) => Date.now() - days * millisecondsInDay;
  const [old, recent, restored] = await Promise.all(
    [31, 29, 31].map((days) => addFax(robin, { deleted: true, deletedAt: daysAgo(days) })),
  );
  await performAs(robin, 'markFax', { faxId: old.id, marks: { deleted: true } });
  await performAs(robin, 'markFax', { faxId: restored.id, marks: { deleted: false } });
  await runScheduled('purgeFaxes');

  expect(await findFax(robin, old.id)).toBeUndefined();
  await expect(getObject(faxPagesKey(old, 'pdf'))).rejects.toMatchObject(GONE);
  await expect(getObject(faxPagesKey(old, 'tiff'))).rejects.toMatchObject(GONE);
  expect(await findFax(robin, recent.id)).toEqual(recent);
  expect(await faxesListedFor(robin)).toMatchObject([{ id: restored.id, deletedAt: null }]);
});
