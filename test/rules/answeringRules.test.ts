// ─── Rules test: AnsweringRule ───────────────────────────────────────────────

import { ruleFor } from '../support/callHandlingRows';
import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanSet, whoCanDelete } = castForFile();

let path: string;
beforeAll(async () => {
  path = `companies/${cast.company.id}/answeringRules/one`;
  const list = `companies/${cast.company.id}/answeringRuleLists/${cast.owner.extensionId}`;
  await database.doc(list).set({ ruleIds: ['one'] });
});

const ownRule = (changes = {}) => ruleFor(cast.owner.extensionId, { id: 'one', ...changes });
const restore = () => database.doc(path).set(ownRule());
const erase = () => database.doc(path).delete();
const whoCanWrite = (changes: object, reset: () => Promise<unknown>) =>
  whoCanSet(path, ownRule(changes), reset);

test('the owner and an admin read it', async () => {
  await restore();
  expect(await whoCanGet(path)).toEqual(['owner', 'admin']);
});

test('only the owner creates, changes and deletes it', async () => {
  expect(await whoCanWrite({}, erase)).toEqual(['owner']);
  expect(await whoCanWrite({ action: 'voicemail' }, restore)).toEqual(['owner']);
  expect(await whoCanWrite({ switchedOff: true }, restore)).toEqual(['owner']);
  expect(await whoCanDelete(path, restore)).toEqual(['owner']);
});

test('nobody moves a rule from one extension to another', async () => {
  expect(await whoCanWrite({ extensionId: cast.colleague.extensionId }, restore)).toEqual([]);
});

test.each([
  { name: 'Two\nlines' },
  { ringSeconds: 4 },
  { ringSeconds: 61 },
  { action: 'dance' },
  { targetE164: '0909 879 0000' },
  { targetId: '../../users/someone' },
  { schedule: { days: [], start: '09:00', end: '17:00' } },
  { schedule: { days: [8], start: '09:00', end: '17:00' } },
  { schedule: { days: [1], start: '9am', end: '17:00' } },
  { switchedOff: 'yes' },
  { extra: true },
])('nobody writes %j', async (changes) => expect(await whoCanWrite(changes, erase)).toEqual([]));
