// ─── Functions test: uploads that nothing took are swept away ────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';

import { companyScope, conversationScope, extensionScope, mediaKey } from '#domain/mediaKeys';
import type { Conversation } from '#domain/model/chat';
import { recordAttachment } from '#functions/src/media/attachments';
import { pendingUploadFor, sweepPendingUploads } from '#functions/src/media/pendingUploads';
import { performAs } from '../support/api';
import { addTeam, putMessage, putTask, shareFile } from '../support/chat';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { findAttachment, getObject, putObject, toneWav, uploadAs } from '../support/media';
import { duringOutage } from '../support/outage';
import { runScheduled } from '../support/server';

const BYTES = Buffer.from('0123456789');

let ada: Employee;
let team: Conversation;

beforeAll(async () => {
  ada = await addEmployee(await addCompany(), '101', { role: 'admin' });
  team = await addTeam('Sales', [ada]);
});
afterEach(() => jest.restoreAllMocks());

const age = (keys: string[], days: number) =>
  Promise.all(
    keys.map((key) => pendingUploadFor(key).update({ uploadedAt: +subDays(Date.now(), days) })),
  );

const signAgain = (key: string) =>
  performAs(ada, 'signUpload', { key, mime: 'text/plain', sizeBytes: 1 });

async function leftAfterSweep(keys: string[]) {
  await runScheduled('sweepUploads');
  const reads = await Promise.allSettled(keys.map(getObject));
  return keys.filter((_, index) => reads[index].status === 'fulfilled');
}

async function convertedClip() {
  const key = await uploadAs(ada, companyScope(ada.companyId), toneWav(400, 1));
  return performAs(ada, 'convertAudio', { key, fileName: 'tone.wav' });
}

test('after 30 days, only what a message, a task, a greeting or hold music holds stays', async () => {
  const [sent, onTask, unsent] = await Promise.all([1, 2, 3].map(() => shareFile(ada, team)));
  await putMessage(team, { senderId: ada.id, text: '', files: [sent] });
  await putTask(team, { authorId: ada.id, title: 'Quote', files: [onTask] });

  const [greeting, music, unsaved] = await Promise.all([1, 2, 3].map(convertedClip));
  const named = { id: randomUUID(), name: 'Hello' };
  await performAs(ada, 'saveCompanyGreeting', { ...named, kind: 'queue', clip: greeting });
  await performAs(ada, 'saveHoldMusic', { ...named, playing: false, clip: music });
  const neverFaxed = await uploadAs(ada, extensionScope(ada.companyId, ada.extensionId), BYTES);

  const held = [sent.key, onTask.key, greeting.mediaKey, music.mediaKey];
  const keys = [...held, unsent.key, unsaved.mediaKey, neverFaxed];
  await age(keys, 29);
  expect(await leftAfterSweep(keys)).toEqual(keys);
  await age(keys, 31);
  expect(await leftAfterSweep(keys)).toEqual(held);

  expect(await findAttachment(unsent.key)).toBeUndefined();
  expect((await pendingUploadFor(sent.key).get()).exists).toBe(false);
});

test('a file that was stored before 0.2.0 is left alone', async () => {
  const key = mediaKey(conversationScope(ada.companyId, team.id), ada.id, randomUUID());
  await putObject(key, BYTES, 'image/png');
  await recordAttachment({ key, mime: 'image/png', sizeBytes: BYTES.length, ownerId: ada.id });
  expect(await leftAfterSweep([key])).toEqual([key]);
});

test('each try of a queued item starts the 30 days again', async () => {
  const { key } = await shareFile(ada, team);
  await age([key], 31);
  await signAgain(key);
  expect(await leftAfterSweep([key])).toEqual([key]);
});

test('a try that meets the sweep is told to wait, so its upload cannot be removed', async () => {
  const { key } = await shareFile(ada, team);
  await age([key], 31);

  let meanwhile: unknown;
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    if (request?.method === 'DELETE') meanwhile = await signAgain(key).catch((error) => error);
    return realFetch(url, request);
  });
  await sweepPendingUploads();

  expect(meanwhile).toMatchObject({ code: 'unavailable' });
  await expect(signAgain(key)).resolves.toHaveProperty('url');
});

test('what the store could not remove is removed the next time', async () => {
  const { key } = await shareFile(ada, team);
  await age([key], 31);
  await expect(duringOutage('MEDIA_BUCKET_URL', sweepPendingUploads)).rejects.toThrow('reached');
  expect(await leftAfterSweep([key])).toEqual([]);
});
