// ─── Asterisk test: the media store, push gateway and mail server down ───────

import '../support/environment';

import { existsSync } from 'node:fs';

import { voicemailBoxesOf } from '#domain/model/voicemail';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from '../support/api';
import { bringBack, takeDown, undoFaults } from '../support/asterisk/faults';
import { nextMessageFile, untilWrittenTo } from '../support/asterisk/spool';
import { addToneGreeting } from '../support/callHandling';
import { addDirectNumber } from '../support/company';
import { pdfOf } from '../support/fax/documents';
import { addFaxOffice, faxesListedFor, findFax, sendFax, settledFax } from '../support/fax/faxes';
import { mailsTo } from '../support/mail';
import { downloadAs, pitchOf } from '../support/media';
import { addPushDevice } from '../support/push';
import { passMinute, refTo } from '../support/server';
import { expect, test, TONES } from '../support/telephony/fixtures';
import { boxOf, messagesIn } from '../support/voicemail';

test.afterEach(undoFaults);

test('a voicemail and a fax outlast all three, and everything comes once', async ({ trunk }) => {
  test.slow();
  const { company, robin, sam, faxNumber } = await addFaxOffice();
  const { e164: direct } = await addDirectNumber(sam);
  const device = await addPushDevice(sam);
  await performAs(sam, 'setVoicemailEmail', { boxId: boxOf(sam).id, on: true });
  // The switch will be unable to fetch it.
  const greetingId = await addToneGreeting(company, 'voicemail', TONES.low);
  await refTo(voicemailBoxesOf(company.id), boxOf(sam).id).update({ greetingId });

  async function arrivals() {
    await passMinute();
    return {
      voicemails: (await messagesIn(boxOf(sam))).length,
      faxes: (await faxesListedFor(sam)).length,
      pushes: device.alerts().length,
      mails: mailsTo(sam.email).length,
    };
  }

  async function expectToSettleAt(counts: Awaited<ReturnType<typeof arrivals>>) {
    await expect.poll(arrivals, { timeout: 60_000 }).toEqual(counts);
    expect(await arrivals()).toEqual(counts);
  }

  const faxId = await sendFax(robin, faxNumber, { 'order.pdf': await pdfOf(1) });
  const { outbound } = await trunk.loopBack(faxNumber);
  await outbound.hearsSound();
  await takeDown('media', 'push', 'mail');

  const caller = await trunk.call(direct, { tone: TONES.high });
  const recording = await nextMessageFile();
  await untilWrittenTo(recording);
  await caller.hangUp();
  expect(await settledFax(robin, faxId)).toMatchObject({ status: 'delivered' });
  await expectToSettleAt({ voicemails: 0, faxes: 0, pushes: 0, mails: 0 });

  await bringBack('media');
  await expectToSettleAt({ voicemails: 1, faxes: 1, pushes: 0, mails: 0 });
  await bringBack('push');
  await expectToSettleAt({ voicemails: 1, faxes: 1, pushes: 3, mails: 0 });
  await bringBack('mail');
  await expectToSettleAt({ voicemails: 1, faxes: 1, pushes: 3, mails: 1 });

  const [[fax], [mail]] = [await faxesListedFor(sam), mailsTo(sam.email)];
  const pushes = device.alerts().map(({ target }) => target.opens);
  expect(pushes.sort()).toEqual(['call', 'fax', 'voicemail']);
  expect(pitchOf(Buffer.from(mail.attachments[0].base64, 'base64'))).toBe(TONES.high);
  expect(fax).toMatchObject({ status: 'received', pages: 1, error: null });
  expect(String(await downloadAs(sam, fax.mediaKey!))).toMatch(/^%PDF/);
  expect(await switchControl.undeliveredEvents()).toEqual([]);
  expect(existsSync(recording)).toBe(false);
});

test('a fax that loses the store while it rings is dialled again later', async ({ trunk }) => {
  const { robin, faxNumber } = await addFaxOffice();
  const faxId = await sendFax(robin, faxNumber, { 'order.pdf': await pdfOf(1) });
  const ringing = await trunk.nextCall(faxNumber);
  await takeDown('media');
  await ringing.answer().ended();
  await expect.poll(() => findFax(robin, faxId)).toMatchObject({ status: 'queued' });

  await bringBack('media');
  await passMinute();
  await (await trunk.nextCall(faxNumber)).answer().hearsSound();
  expect(trunk.incoming).toHaveLength(2);
});
