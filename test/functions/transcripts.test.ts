// ─── Functions test: a voicemail’s transcript ────────────────────────────────

import '../support/environment';

import { readFileSync } from 'node:fs';

import { COMPANIES } from '#domain/model/company';
import { TRANSCRIPT_REQUESTS } from '#domain/model/transcriptRequest';
import { addTranscript } from '#functions/src/transcripts/addTranscript';
import { fromRoot } from '#scripts/paths';
import { performAs } from '../support/api';
import { addCompany, addEmployee } from '../support/company';
import { eventually } from '../support/eventually';
import { duringOutage } from '../support/outage';
import { findRow, refTo } from '../support/server';
import { boxOf, leaveMessage, messagesIn } from '../support/voicemail';

test('a message never waits for its transcript, and a failure loses nothing', async () => {
  const company = await addCompany();
  const [robin, sam] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
  ]);
  const changeCompany = (fields: object) => refTo(COMPANIES, company.id).update(fields);
  const wav = readFileSync(fromRoot('switch/sounds/ring-back-offer.wav'));
  const message = await leaveMessage(boxOf(robin), { wav });
  expect(await findRow(TRANSCRIPT_REQUESTS, message.id)).toBeUndefined();

  const withNoModel = () => addTranscript(message, fromRoot('test/.output'));
  await changeCompany({ transcripts: true, ceilings: { transcriptMinutes: 0 } });
  await expect(withNoModel()).rejects.toMatchObject({ code: 'resource-exhausted' });
  await changeCompany({ ceilings: { transcriptMinutes: 1 } });
  await expect(duringOutage('MEDIA_BUCKET_URL', withNoModel)).rejects.toMatchObject({
    code: 'unavailable',
  });
  await expect(withNoModel()).rejects.toThrow('The transcriber failed.');

  // The switch delivers it again, now that the plan has transcripts.
  await leaveMessage(boxOf(robin), { id: message.id, wav });
  expect(await messagesIn(boxOf(robin))).toEqual([message]);
  const transcript = await eventually(
    async () => (await messagesIn(boxOf(robin)))[0].transcript,
    150_000,
  );
  expect(transcript).toMatch(/^If you would like/);

  const forwarding = { voicemailId: message.id, requestId: 'one', extensionId: sam.extensionId };
  await performAs(robin, 'forwardVoicemail', forwarding);
  const transcribed = { transcript, searchKeys: expect.arrayContaining(['would', '0482']) };
  expect(await messagesIn(boxOf(robin))).toEqual([{ ...message, ...transcribed }]);
  expect(await messagesIn(boxOf(sam))).toMatchObject([transcribed]);
});
