// ─── Rules test: voicemail, box settings and push registrations ──────────────

import { where } from 'firebase/firestore';

import { castForFile } from '../support/rules';
import { database } from '../support/server';
import { addSharedBox, boxOf, leaveMessage } from '../support/voicemail';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

let root: string;
beforeAll(() => {
  root = `companies/${cast.company.id}`;
});

const whoCanListBoxes = (boxIds: string[]) =>
  whoCanList(`${root}/voicemails`, where('boxId', 'in', boxIds));

test.each([
  ['ROOT/voicemails/one', ['owner']],
  ['ROOT/voicemailSettings/BOX', ['owner']],
  ['ROOT/voicemailPins/BOX', []],
  ['ROOT/attachments/one', []],
])('%s is read by %j and written by no client', async (pattern, readers) => {
  const { owner } = cast;
  const boxId = boxOf(owner).id;
  const path = pattern.replace('ROOT', root).replace('BOX', boxId);
  const fields = { boxId, userId: owner.id, ownerId: owner.id };

  expect(await whoCanSet(path, fields)).toEqual([]);
  await database.doc(path).set(fields);
  expect(await whoCanGet(path)).toEqual(readers);
  expect(await whoCanUpdate(path, { read: true })).toEqual([]);
  expect(await whoCanDelete(path)).toEqual([]);
});

test('a list may span only boxes that its reader belongs to', async () => {
  const { owner, colleague } = cast;
  const shared = await addSharedBox('Sales', [owner, colleague]);
  await leaveMessage(shared);

  expect(await whoCanListBoxes([shared.id])).toEqual(['owner', 'colleague']);
  expect(await whoCanListBoxes([shared.id, boxOf(owner).id])).toEqual(['owner']);
  expect(await whoCanList(`${root}/voicemails`)).toEqual([]);
});

test('nine boxes fit in one query', async () => {
  const boxes = await Promise.all([...'123456789'].map((name) => addSharedBox(name, [cast.owner])));
  expect(await whoCanListBoxes(boxes.map(({ id }) => id))).toEqual(['owner']);
});

test('only its user writes, reads or removes a push registration', async () => {
  const { owner, colleague } = cast;
  const path = `users/${owner.id}/pushRegistrations/phone`;
  const registration = {
    id: 'phone',
    userId: owner.id,
    platform: 'ios',
    token: 'abc',
    voipToken: null,
    refreshedAt: 1,
  };
  const whoCanWrite = (changes: object) => whoCanSet(path, { ...registration, ...changes });

  expect(await whoCanWrite({})).toEqual(['owner']);
  for (const changes of [{ userId: colleague.id }, { id: 'other' }, { token: '' }, { extra: 1 }]) {
    expect(await whoCanWrite(changes)).toEqual([]);
  }
  expect(await whoCanGet(path)).toEqual(['owner']);
  expect(await whoCanDelete(path)).toEqual(['owner']);
});
