// ─── Call test: faxes over the line ──────────────────────────────────────────

import '../support/environment';

import { faxesOf } from '#domain/model/fax';
import { dialAttempt } from '#functions/src/fax/dialJob';
import { performAs } from '../support/api';
import { button, tab, text } from '../support/app';
import { pdfOf } from '../support/fax/documents';
import {
  addFax,
  addFaxOffice,
  faxesListedFor,
  faxRequest,
  newestFax,
  sendFax,
  settledFax,
  SUPPLIER,
} from '../support/fax/faxes';
import { inkIn, inkMapsOf } from '../support/fax/pages';
import { asPdf, attach, previewPage, recipientField, statusShown } from '../support/fax/screens';
import { getObject } from '../support/media';
import { addPushDevice } from '../support/push';
import { database } from '../support/server';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('acceptance 7: a 2-page PDF goes queued, sending, delivered, and arrives as sent', async ({
  openApp,
  trunk,
}) => {
  test.slow();
  const { company, robin, sam, directNumber, faxNumber } = await addFaxOffice();
  const samsPhone = await addPushDevice(sam);
  const statuses: string[] = [];
  const stopWatching = database
    .collection(faxesOf(company.id).path)
    .where('direction', '==', 'out')
    .onSnapshot(({ docs }) => statuses.push(...docs.map((fax) => fax.get('status'))));

  const page = await openApp(robin, '/new-fax');
  await recipientField(page).fill(faxNumber);
  await attach(page, 'Files or cloud', [asPdf('Supply agreement.pdf', await pdfOf(2))]);
  await button(page, 'Send').click();

  await expect(statusShown(page, 'Queued')).toBeVisible();
  await expect(statusShown(page, 'Sending')).toBeVisible({ timeout: 60_000 });
  await trunk.loopBack(faxNumber);
  await expect(statusShown(page, 'Delivered')).toBeVisible({ timeout: 120_000 });
  await expect(previewPage(page, 'Page 1 of 2')).toBeVisible();
  expect(statuses).toEqual(['queued', 'sending', 'delivered']);

  const [sent, received] = await Promise.all([newestFax(robin), newestFax(sam)]);
  expect(received).toMatchObject({ remoteE164: directNumber, pages: 2, error: null });
  const arrived = await inkMapsOf(await getObject(received.mediaKey!));
  expect(arrived).toEqual(await inkMapsOf(await getObject(sent.mediaKey!)));
  expect(inkIn(arrived[1], { left: 38, right: 58, top: 15, bottom: 19 })).toBeGreaterThan(0.95);
  expect(await samsPhone.latestAlert()).toMatchObject({
    body: '2 pages',
    target: { faxId: received.id },
  });

  const samsPage = await openApp(sam);
  await tab(samsPage, 'Messages').click();
  await tab(samsPage, 'Fax, 1 unread').click();
  await expect(text(samsPage, 'Received · 2 pages')).toBeVisible();
  // Not sooner: the emulator fails a write to a collection just as its server-side listener closes.
  stopWatching();
});

test('busy, no answer and a voice each fail plainly, and nothing repeated dials twice', async ({
  trunk,
}) => {
  const { robin, directNumber } = await addFaxOffice();
  const phone = await addPushDevice(robin);
  const request = await faxRequest(robin, SUPPLIER, { 'order.pdf': await pdfOf(1) });
  const { faxId } = request;

  async function retryTwice() {
    const retry = { faxId, failedAttemptId: (await settledFax(robin, faxId)).attemptId };
    await Promise.all([performAs(robin, 'retryFax', retry), performAs(robin, 'retryFax', retry)]);
    return trunk.nextCall(SUPPLIER);
  }

  await performAs(robin, 'sendFax', request);
  const first = await trunk.nextCall(SUPPLIER);
  expect(first.callerNumber).toBe(directNumber);
  first.reject(486);
  const busy = await settledFax(robin, faxId);
  expect(busy).toMatchObject({ status: 'failed', error: 'The line was busy.' });
  expect(await phone.latestAlert()).toMatchObject({ title: 'Fax to 0161 496 0777 failed' });

  await performAs(robin, 'sendFax', request);
  await dialAttempt({ id: busy.attemptId!, fax: busy, ownE164: directNumber, queuedAt: 0 });

  (await retryTwice()).reject(480);
  expect((await settledFax(robin, faxId)).error).toBe('Nobody answered.');

  const person = (await retryTwice()).answer(TONES.low);
  await person.hearsSound();
  await person.hangUp();
  expect((await settledFax(robin, faxId)).error).toMatch(/no fax machine/);
  expect(trunk.incoming).toHaveLength(3);
});

test('a fax can be cancelled before it arrives, while it rings and once answered', async ({
  trunk,
}) => {
  const { robin, sam } = await addFaxOffice();
  const phone = await addPushDevice(robin);
  const files = { 'order.pdf': await pdfOf(1) };

  const overtaken = await faxRequest(robin, SUPPLIER, files);
  await performAs(robin, 'cancelFax', { faxId: overtaken.faxId });
  await performAs(robin, 'sendFax', overtaken);
  expect(await faxesListedFor(robin)).toEqual([]);

  const faxId = await sendFax(robin, SUPPLIER, files);
  await trunk.nextCall(SUPPLIER);
  await expect(performAs(sam, 'cancelFax', { faxId })).rejects.toThrow('no longer exists');
  await performAs(robin, 'cancelFax', { faxId });
  const unanswered = await settledFax(robin, faxId);
  expect(unanswered.error).toMatch(/before any page/);

  await performAs(robin, 'retryFax', { faxId, failedAttemptId: unanswered.attemptId });
  const receiver = (await trunk.nextCall(SUPPLIER)).answer(TONES.low);
  await receiver.hearsSound();
  await performAs(robin, 'cancelFax', { faxId });
  await receiver.ended();
  expect((await settledFax(robin, faxId)).error).toMatch(/Some pages may have arrived/);
  expect(trunk.incoming).toHaveLength(2);
  expect(phone.alerts()).toEqual([]);

  const delivered = await addFax(robin, { direction: 'out', status: 'delivered' });
  await expect(performAs(robin, 'cancelFax', { faxId: delivered.id })).rejects.toThrow('too late');
});
