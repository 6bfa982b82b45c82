// ─── Functions test: a voicemail from its arrival to its purge ───────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';

import { voicemailBoxesOf, voicemailsOf, type Voicemail } from '#domain/model/voicemail';
import { performAs } from '../support/api';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { latestMailTo, mailsTo } from '../support/mail';
import { downloadAs, getObject, pitchOf, toneWav } from '../support/media';
import { duringOutage } from '../support/outage';
import { addPushDevice } from '../support/push';
import { findRow, refTo, runScheduled } from '../support/server';
import { addSharedBox, boxOf, leaveMessage, messagesIn } from '../support/voicemail';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));

let robin: Employee;
let sam: Employee;
beforeEach(async () => {
  const company = await addCompany();
  [robin, sam] = await Promise.all([addEmployee(company, '101'), addEmployee(company, '102')]);
});

const documentOf = ({ companyId, id }: Voicemail) => refTo(voicemailsOf(companyId), id);
const reread = ({ companyId, id }: Voicemail) => findRow(voicemailsOf(companyId), id);

test('a store that is down, then repeats, give one message and one push each', async () => {
  const box = await addSharedBox('Sales', [robin, sam]);
  const devices = await Promise.all([addPushDevice(robin), addPushDevice(sam)]);
  const id = randomUUID();
  const store = () => leaveMessage(box, { id });

  await expect(duringOutage('MEDIA_BUCKET_URL', store)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await messagesIn(box)).toEqual([]);
  await Promise.all([store(), store()]);
  await performAs(sam, 'markVoicemail', { voicemailId: id, read: true });
  await store();

  expect(await messagesIn(box)).toMatchObject([{ id, durationSec: 2, read: true }]);
  const alert = {
    title: 'Voicemail from 0113 496 0482',
    body: '2 s · in Sales',
    target: { opens: 'voicemail', voicemailId: id },
  };
  expect(devices.map((device) => device.alerts())).toEqual([[alert], [alert]]);
});

test.each([0, 0.25])('hanging up %d s after the beep leaves no message', async (seconds) => {
  await leaveMessage(boxOf(robin), { wav: toneWav(700, seconds) });
  expect(await messagesIn(boxOf(robin))).toEqual([]);
});

test('only a member touches a box or its messages', async () => {
  const { id: voicemailId, boxId } = await leaveMessage(boxOf(robin));
  const forwarding = { voicemailId, requestId: 'one', extensionId: sam.extensionId };
  const outcomes = await Promise.allSettled([
    performAs(sam, 'markVoicemail', { voicemailId, deleted: true }),
    performAs(sam, 'forwardVoicemail', forwarding),
    performAs(sam, 'setVoicemailEmail', { boxId, on: true }),
    performAs(sam, 'setVoicemailPin', { boxId, pin: '739204' }),
    performAs(sam, 'removeVoicemailPin', { boxId }),
  ]);
  expect(outcomes).toMatchObject(Array(5).fill({ reason: { code: 'permission-denied' } }));
});

test('the purge comes 30 days after deletion, and a forwarded copy outlives it', async () => {
  const [original, recent, restored] = await Promise.all(
    [1, 2, 3].map(() => leaveMessage(boxOf(robin))),
  );
  const forwarding = { voicemailId: original.id, requestId: 'one', extensionId: sam.extensionId };
  await performAs(robin, 'forwardVoicemail', forwarding);
  await performAs(robin, 'forwardVoicemail', forwarding);

  async function deleteDaysAgo(voicemail: Voicemail, days: number) {
    await performAs(robin, 'markVoicemail', { voicemailId: voicemail.id, deleted: true });
    const { deletedAt } = (await reread(voicemail))!;
    await documentOf(voicemail).update({ deletedAt: subDays(deletedAt!, days).getTime() });
  }
  await deleteDaysAgo(original, 31);
  await deleteDaysAgo(recent, 29);
  await deleteDaysAgo(restored, 31);
  await performAs(robin, 'markVoicemail', { voicemailId: restored.id, deleted: false });
  await runScheduled('purgeVoicemail');

  expect(await reread(original)).toBeUndefined();
  await expect(getObject(original.mediaKey)).rejects.toMatchObject({ code: 'not-found' });
  expect(await reread(recent)).toMatchObject({ deleted: true });
  expect(await messagesIn(boxOf(robin))).toMatchObject([{ id: restored.id }]);

  const copies = await messagesIn(boxOf(sam));
  const forwarded = { by: robin.displayName, leftAt: original.receivedAt };
  expect(copies).toMatchObject([{ fromE164: original.fromE164, read: false, forwarded }]);
  expect(pitchOf(await downloadAs(sam, copies[0].mediaKey))).toBe(700);
});

test('e-mail carries the recording to those who asked and are still members', async () => {
  const box = await addSharedBox('Sales', [robin, sam]);
  await performAs(robin, 'setVoicemailEmail', { boxId: box.id, on: true });
  await performAs(sam, 'setVoicemailEmail', { boxId: box.id, on: true });
  const memberExtensionIds = [robin.extensionId];
  await refTo(voicemailBoxesOf(box.companyId), box.id).update({ memberExtensionIds });
  await leaveMessage(box, { fromName: '<b>Eleanor</b>' });

  const { subject, attachments } = await latestMailTo(robin.email);
  expect(subject).toBe('Voicemail from <b>Eleanor</b>');
  expect(pitchOf(Buffer.from(attachments[0].base64, 'base64'))).toBe(700);
  expect(mailsTo(sam.email)).toEqual([]);
});

test('an e-mail waits out an SMTP server that is down, and goes once', async () => {
  await performAs(robin, 'setVoicemailEmail', { boxId: boxOf(robin).id, on: true });
  const voicemail = await duringOutage('SMTP_URL', () => leaveMessage(boxOf(robin)));

  await Promise.all([runScheduled('retryJobs'), runScheduled('retryJobs')]);
  await latestMailTo(robin.email);
  await leaveMessage(boxOf(robin), { id: voicemail.id });
  expect(mailsTo(robin.email)).toHaveLength(1);
});
