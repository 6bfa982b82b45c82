// ─── Functions test: converting what phones and browsers record ──────────────

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { extensionScope } from '#domain/mediaKeys';
import { greetingsOf } from '#domain/model/audio';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { fromRoot } from '#scripts/paths';
import { performAs } from '../support/api';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { downloadAs, pitchOf, toneWav, uploadAs } from '../support/media';
import { findRow, refTo } from '../support/server';

let owner: Employee;
let colleague: Employee;
beforeAll(async () => {
  const company = await addCompany();
  [owner, colleague] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
  ]);
});

async function convert(fileName: string, bytes: Uint8Array) {
  const key = await uploadAs(owner, extensionScope(owner.companyId, owner.extensionId), bytes);
  return performAs(owner, 'convertAudio', { key, fileName });
}

test('an upload becomes telephone audio of the same pitch', async () => {
  const clip = await convert(
    'iphone.m4a',
    readFileSync(fromRoot('test/fixtures/audio/iphone.m4a')),
  );
  const wav = await downloadAs(owner, clip.mediaKey);

  expect(clip.durationSec).toBe(1);
  expect({
    channels: wav.readUInt16LE(22),
    rate: wav.readUInt32LE(24),
    bits: wav.readUInt16LE(34),
  }).toEqual({ channels: 1, rate: 8000, bits: 16 });
  expect(pitchOf(wav)).toBe(700);
});

test('the waveform follows the sound', async () => {
  const toneThenSilence = toneWav(700, 4);
  toneThenSilence.fill(0, toneThenSilence.length / 2);
  const { waveform, durationSec } = await convert('half.wav', toneThenSilence);

  expect(durationSec).toBe(4);
  expect(waveform.map(Math.round)).toEqual([...Array(20).fill(1), ...Array(20).fill(0)]);
});

test.each([
  ['notes.mp3', Buffer.from('These are only words.'), 'is not audio'],
  ['hush.wav', toneWav(0), 'is silent'],
])('%s is refused by name', async (name, bytes, reason) => {
  await expect(convert(name, bytes)).rejects.toThrow(`“${name}” ${reason}`);
});

test('a greeting is chosen only by its owner, and its clip stays while it exists', async () => {
  const clip = await convert('hello.wav', toneWav(700));
  const key = clip.mediaKey;
  const greeting = refTo(greetingsOf(owner.companyId), randomUUID());
  const greetingId = greeting.id;
  await greeting.set({ ...clip, id: greetingId, ownerId: owner.id, kind: 'voicemail', name: 'Hi' });

  await expect(performAs(colleague, 'chooseGreeting', { greetingId })).rejects.toThrow('you made');
  await performAs(owner, 'chooseGreeting', { greetingId });
  const box = await findRow(voicemailBoxesOf(owner.companyId), owner.extension.voicemailBoxId);
  expect(box).toMatchObject({ greetingId });

  await performAs(owner, 'discardClip', { key });
  expect(pitchOf(await downloadAs(owner, key))).toBe(700);
  await greeting.delete();
  await performAs(owner, 'discardClip', { key });
  await expect(downloadAs(owner, key)).rejects.toThrow('404');
});
