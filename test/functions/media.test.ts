// ─── Functions test: who may move which file, and what a signed URL allows ───

import '../support/environment';

import { randomUUID } from 'node:crypto';

import {
  boxScope,
  companyScope,
  conversationScope,
  extensionScope,
  mediaKey,
  MEGABYTE,
  SERVER,
  type MediaScope,
} from '#domain/mediaKeys';
import { conversationsOf } from '#domain/model/chat';
import { urlForSwitch } from '#functions/src/media/objectStore';
import { signedUrl } from '#functions/src/media/signing';
import { performAs } from '../support/api';
import { addCompany, addEmployee, type Employee } from '../support/company';
import { downloadAs, findAttachment, putObject, uploadAs } from '../support/media';
import { refTo } from '../support/server';

const BYTES = Buffer.from('0123456789');

let people: Record<'owner' | 'colleague' | 'admin' | 'outsider', Employee>;
let scopes: Record<string, MediaScope>;

async function addConversation(members: Employee[]) {
  const { companyId } = members[0];
  const document = refTo(conversationsOf(companyId), randomUUID());
  await document.set({ memberIds: members.map(({ id }) => id) }, { merge: true });
  return { document, scope: conversationScope(companyId, document.id) };
}

async function whoCan(attempt: (person: Employee) => Promise<unknown>) {
  const allowed = [];
  for (const [name, person] of Object.entries(people)) {
    try {
      await attempt(person);
      allowed.push(name);
    } catch (error) {
      expect(error).toMatchObject({ code: 'permission-denied' });
    }
  }
  return allowed;
}

const signUpload = (person: Employee, key: string, sizeBytes = BYTES.length) =>
  performAs(person, 'signUpload', { key, mime: 'image/png', sizeBytes });

beforeAll(async () => {
  const company = await addCompany();
  const [owner, colleague, admin, outsider] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
    addEmployee(company, '103', { role: 'admin' }),
    addEmployee(await addCompany(), '101', { role: 'admin' }),
  ]);
  people = { owner, colleague, admin, outsider };
  scopes = {
    conversation: (await addConversation([owner, colleague])).scope,
    extension: extensionScope(company.id, owner.extensionId),
    box: boxScope(company.id, owner.extension.voicemailBoxId),
    company: companyScope(company.id),
  };
});

test.each([
  ['conversation', ['owner', 'colleague'], ['owner', 'colleague']],
  ['extension', ['owner'], ['owner']],
  ['box', ['owner'], []],
  ['company', ['owner', 'colleague', 'admin'], ['admin']],
])('%s files are read by %j and added by %j', async (kind, readers, writers) => {
  const key = mediaKey(scopes[kind], SERVER, randomUUID());
  await putObject(key, BYTES, 'audio/wav');

  expect(await whoCan((person) => downloadAs(person, key))).toEqual(readers);
  expect(await whoCan((person) => uploadAs(person, scopes[kind], BYTES))).toEqual(writers);
  expect(await whoCan((person) => signUpload(person, key))).toEqual([]);
  expect(await whoCan((person) => performAs(person, 'removeUpload', { key }))).toEqual([]);
  expect(await whoCan((person) => performAs(person, 'discardClip', { key }))).toEqual([]);
});

test('an upload has an Attachment, and only its author replaces or removes it', async () => {
  const { owner, colleague } = people;
  const key = await uploadAs(owner, scopes.conversation, BYTES, 'image/png');
  expect(await downloadAs(colleague, key)).toEqual(BYTES);
  expect(await findAttachment(key)).toMatchObject({
    mime: 'image/png',
    sizeBytes: 10,
    ownerId: owner.id,
  });

  expect(await whoCan((person) => signUpload(person, key))).toEqual(['owner']);
  expect(await whoCan((person) => performAs(person, 'removeUpload', { key }))).toEqual(['owner']);
  await expect(downloadAs(colleague, key)).rejects.toThrow('404');
  expect(await findAttachment(key)).toBeUndefined();
});

test('someone removed from a conversation loses even their own files in it', async () => {
  const { document, scope } = await addConversation([people.owner, people.colleague]);
  const key = await uploadAs(people.colleague, scope, BYTES);
  await document.update({ memberIds: [people.owner.id] });
  expect(await whoCan((person) => downloadAs(person, key))).toEqual(['owner']);
});

test.each(['../../box/x', '..', 'a?b', 'a%2Fb', 'a b', ''])(
  'the name %j is refused',
  async (name) => {
    const key = mediaKey(scopes.extension, people.owner.id, name);
    await expect(signUpload(people.owner, key)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

test.each([
  ['conversation', 200],
  ['extension', 20],
])('%s files may be up to %i MB', async (kind, megabytes) => {
  const key = mediaKey(scopes[kind], people.owner.id, randomUUID());
  await signUpload(people.owner, key, megabytes * MEGABYTE);
  await expect(signUpload(people.owner, key, megabytes * MEGABYTE + 1)).rejects.toThrow(
    `at most ${megabytes} MB`,
  );
});

test('a signed upload is good for only its size, type, key and method', async () => {
  const key = mediaKey(scopes.extension, people.owner.id, 'one');
  const { url, headers } = await signUpload(people.owner, key);
  const statusOf = async (changes: RequestInit, address = url) =>
    (await fetch(address, { method: 'PUT', headers, body: BYTES, ...changes })).status;

  expect(await statusOf({ body: '0123456789 and more' })).toBe(403);
  expect(await statusOf({ headers: { 'content-type': 'text/html' } })).toBe(403);
  expect(await statusOf({ method: 'DELETE' })).toBe(403);
  expect(await statusOf({}, url.replace('/one?', '/two?'))).toBe(403);
  expect(await statusOf({}, url.split('?')[0])).toBe(403);
  expect(await statusOf({}, await signedUrl(key, { method: 'PUT', lifeSec: -1 }))).toBe(403);
  expect(await statusOf({})).toBe(200);
});

test.each(['text/html', 'image/svg+xml'])('%s is never served as a page', async (mime) => {
  const key = await uploadAs(people.owner, scopes.conversation, BYTES, mime);
  const { headers } = await fetch((await performAs(people.owner, 'signDownload', { key })).url);
  expect(headers.get('content-type')).toBe('application/x-binary');
  expect(headers.get('content-disposition')).toBe('attachment');
});

test('a user’s download URL lasts five minutes at most', async () => {
  const key = await uploadAs(people.owner, scopes.conversation, BYTES);
  const { url } = await performAs(people.owner, 'signDownload', { key });
  expect(new URL(url).searchParams.get('X-Amz-Expires')).toBe('300');
});

test('the switch gets a cacheable URL that serves ranges, for its own company only', async () => {
  const key = mediaKey(scopes.company, SERVER, `${randomUUID()}.wav`);
  await putObject(key, BYTES, 'audio/wav');
  const url = await urlForSwitch(key, people.owner.companyId);
  const part = async (range: string) => (await fetch(url, { headers: { range } })).text();

  expect((await fetch(url)).headers.get('cache-control')).toMatch(/max-age=86400/);
  expect(await Promise.all(['bytes=2-4', 'bytes=8-', 'bytes=-3'].map(part))).toEqual([
    '234',
    '89',
    '789',
  ]);
  await expect(urlForSwitch(key, people.outsider.companyId)).rejects.toThrow('does not belong');
});
