// ─── Functions test: quotes, reactions, forwards, voice notes, own tasks ─────

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FieldValue } from 'firebase-admin/firestore';
import { WaveFile } from 'wavefile';

import { conversationScope, mediaKey } from '#domain/mediaKeys';
import { messagesOf, placeOf, type Conversation } from '#domain/model/chat';
import { mediaHandlers } from '#functions/src/media/handlers';
import { fromRoot } from '#scripts/paths';
import { performAs } from '../support/api';
import { addColleagues, addTeam, putMessage, putReaction, shareFile } from '../support/chat';
import type { Person } from '../support/company';
import { eventually } from '../support/eventually';
import { downloadAs, uploadAs } from '../support/media';
import { refTo } from '../support/server';

const DENIED = { code: 'permission-denied' };

const scopeOf = ({ companyId, id }: Conversation) => conversationScope(companyId, id);

async function teamWithMessage() {
  const people = await addColleagues();
  const team = await addTeam('Sales', [people.ada, people.ben]);
  const stored = (id: string) => refTo(messagesOf(placeOf(team)), id);
  const { id } = await putMessage(team, { senderId: people.ada.id, text: 'The code is 4471' });
  return { ...people, team, stored, original: stored(id) };
}

test('a quote follows its original through an edit and a deletion', async () => {
  const { ben, team, stored, original } = await teamWithMessage();
  const { id } = await putMessage(team, {
    senderId: ben.id,
    text: 'Thanks',
    replyToId: original.id,
  });
  const quote = async () => (await stored(id).get()).data()!.quote;
  await eventually(async () => (await quote())?.gist === 'The code is 4471');

  await original.update({ text: 'Ask me for the code', editedAt: FieldValue.serverTimestamp() });
  await eventually(async () => (await quote())?.gist === 'Ask me for the code');

  await original.delete();
  await eventually(async () => (await quote()) === null);
  expect(JSON.stringify((await stored(id).get()).data())).not.toContain('code');
});

test('reactions are copied on to their message, and go with it', async () => {
  const { ada, ben, team, original } = await teamWithMessage();
  const shown = async () => Object.values((await original.get()).data()!.reactions ?? {});
  const adas = await putReaction(team, original.id, ada.id, '👍');
  const bens = await putReaction(team, original.id, ben.id, '🙏');
  await eventually(async () => (await shown()).length === 2);

  await adas.delete();
  await eventually(async () => (await shown()).length === 1);
  expect(await shown()).toEqual(['🙏']);

  await original.delete();
  await eventually(async () => !(await bens.get()).exists);
});

test('a forwarded file follows the access of its new conversation', async () => {
  const { ada, ben, cleo, team } = await teamWithMessage();
  const fitting = await addTeam('Fitting', [ben, cleo]);
  const { key: fromKey, mime, sizeBytes } = await shareFile(ada, team);
  async function forward(person: Person, changes: object = {}) {
    const key = mediaKey(scopeOf(fitting), person.id, randomUUID());
    await performAs(person, 'copyFile', { fromKey, key, mime, sizeBytes, ...changes });
    return key;
  }

  const key = await forward(ben);
  await expect(downloadAs(ada, key)).rejects.toMatchObject(DENIED);
  await expect(forward(cleo)).rejects.toMatchObject(DENIED);
  await expect(forward(ada)).rejects.toMatchObject(DENIED);
  await expect(forward(ben, { sizeBytes: 1 })).rejects.toMatchObject({ code: 'not-found' });

  await performAs(ada, 'removeUpload', { key: fromKey });
  expect(String(await downloadAs(cleo, key))).toBe('Oak, 14 square metres');
});

test('with the store down a forward fails, and so holds up no later message', async () => {
  const { ada, team } = await teamWithMessage();
  const { key, mime, sizeBytes } = await shareFile(ada, team);
  const copy = { fromKey: key, key: `${key}-copy`, mime, sizeBytes };
  const store = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('', { status: 503 }));
  const copying = mediaHandlers.copyFile(copy, ada).finally(() => store.mockRestore());
  await expect(copying).rejects.toMatchObject({ code: 'failed-precondition' });
});

test.each(['chrome.webm', 'safari.mp4', 'iphone.m4a', 'android.m4a'])(
  'a voice note recorded as %s becomes a WAV that every platform plays',
  async (fixture) => {
    const { ada, ben } = await addColleagues();
    const team = await addTeam('Sales', [ada, ben]);
    const key = await uploadAs(
      ada,
      scopeOf(team),
      readFileSync(fromRoot('test/fixtures/audio', fixture)),
    );
    const note = await performAs(ada, 'convertVoiceNote', { key });

    const bytes = await downloadAs(ben, note.key);
    expect(new WaveFile(bytes).fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      sampleRate: 16_000,
    });
    expect(note).toMatchObject({
      mime: 'audio/wav',
      sizeBytes: bytes.length,
      durationSec: Math.round(bytes.length / 32_000),
      waveform: expect.stringContaining('9'),
    });
    await expect(downloadAs(ada, key)).rejects.toThrow('404');
  },
);
