// ─── Rules test: Greeting ────────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { where } from 'firebase/firestore';

import { extensionScope, mediaKey, SERVER } from '#domain/mediaKeys';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import type { Employee } from '../support/company';
import { castForFile } from '../support/rules';
import { database, refTo } from '../support/server';

const { cast, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

let greetings: string;
let path: string;
beforeAll(() => {
  greetings = `companies/${cast.company.id}/greetings`;
  path = `${greetings}/one`;
});

const keyOf = (holder: Employee, author = SERVER, name = `clip-${randomUUID()}.wav`) =>
  mediaKey(extensionScope(holder.companyId, holder.extensionId), author, name);

const greeting = (changes = {}) => ({
  ownerId: cast.owner.id,
  kind: 'voicemail',
  name: 'Everyday',
  mediaKey: keyOf(cast.owner),
  durationSec: 4,
  waveform: [0, 0.5, 1],
  ...changes,
});

const store = (changes = {}) => database.doc(path).set(greeting(changes));

const whoCanCreate = (changes = {}) =>
  whoCanSet(path, greeting(changes), () => database.doc(path).delete());
const whoCanListThoseOf = (ownerId: string) =>
  whoCanList(greetings, where('ownerId', '==', ownerId));

test('a personal greeting belongs to its owner alone', async () => {
  expect(await whoCanCreate()).toEqual(['owner']);
  expect(await whoCanCreate({ id: 'another' })).toEqual([]);
  await store();
  expect(await whoCanListThoseOf(cast.owner.id)).toEqual(['owner']);
  expect(await whoCanUpdate(path, { name: 'Holiday' })).toEqual(['owner']);
  expect(await whoCanUpdate(path, { ownerId: cast.company.id })).toEqual([]);
  expect(await whoCanUpdate(path, { mediaKey: keyOf(cast.colleague) })).toEqual([]);
  expect(await whoCanDelete(path, store)).toEqual(['owner']);
});

test('it names only converted audio of the owner’s own extension', async () => {
  const { owner, colleague, outsider } = cast;
  const keys = [
    keyOf(colleague),
    keyOf(outsider),
    keyOf(owner, owner.id),
    keyOf(owner, SERVER, 'fax.pdf'),
    `${keyOf(owner)}/../other.wav`,
  ];
  for (const key of keys) expect(await whoCanCreate({ mediaKey: key })).toEqual([]);
  expect(await whoCanCreate({ kind: 'receptionist' })).toEqual([]);
});

test('its name is one line, and its waveform is small', async () => {
  expect(await whoCanCreate({ name: 'Two\nlines' })).toEqual([]);
  expect(await whoCanCreate({ waveform: ['1'.repeat(50_000)] })).toEqual([]);
});

test('the company’s greetings are read by admins and written by no client', async () => {
  const ownerId = cast.company.id;
  expect(await whoCanCreate({ ownerId })).toEqual([]);
  await store({ ownerId });
  expect(await whoCanListThoseOf(ownerId)).toEqual(['admin']);
  expect(await whoCanUpdate(path, { name: 'Holiday' })).toEqual([]);
  expect(await whoCanDelete(path, () => store({ ownerId }))).toEqual([]);
});

test('the greeting that callers hear cannot be deleted', async () => {
  const box = refTo(voicemailBoxesOf(cast.company.id), cast.owner.extension.voicemailBoxId);
  await box.update({ greetingId: 'one' });
  expect(await whoCanDelete(path, store)).toEqual([]);
  await box.update({ greetingId: null });
});
