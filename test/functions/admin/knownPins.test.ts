// ─── Functions test: a PIN goes with anyone who loses its box ────────────────

import '../../support/environment';

import { setPin } from '#functions/src/voicemail/pins';
import { addOffice } from '../../support/admin';
import { addEmployee, addPerson } from '../../support/company';
import { checkPin } from '../../support/pins';
import { addSharedBox, boxOf } from '../../support/voicemail';

const PIN = '482913';

/** Sets the PIN, and gives what a caller who keys it would then be told. */
async function withPin({ companyId, id }: ReturnType<typeof boxOf>) {
  await setPin(companyId, id, PIN);
  return () => checkPin(companyId, id, PIN);
}

test('a shared box keeps its PIN when someone joins, and loses it when someone leaves', async () => {
  const { act, admin, tom } = await addOffice();
  const box = await addSharedBox('Sales', [tom]);
  const verdict = await withPin(box);

  await act('saveSharedBox', { ...box, memberExtensionIds: [admin.extensionId, tom.extensionId] });
  expect(await verdict()).toBe('correct');
  await act('saveSharedBox', { ...box, memberExtensionIds: [admin.extensionId] });
  expect(await verdict()).toBe('unset');
});

test('a new name or number keeps a person’s PINs, and losing the extension ends them', async () => {
  const { act, admin, tom } = await addOffice();
  const own = await withPin(boxOf(tom));
  const shared = await withPin(await addSharedBox('Sales', [admin, tom]));
  const extension = { ...tom.extension, number: '250', listenerExtensionIds: [] };

  await act('savePerson', { ...tom, userId: tom.id, displayName: 'Tomás', extensionNumber: null });
  await act('saveExtension', extension);
  expect([await own(), await shared()]).toEqual(['correct', 'correct']);
  await act('saveExtension', { ...extension, userId: null });
  expect([await own(), await shared()]).toEqual(['unset', 'unset']);
});

test.each(['its listener is dropped', 'it is given to someone', 'someone takes it over'] as const)(
  'a spare extension loses its PIN when %s',
  async (change) => {
    const { company, act, tom } = await addOffice();
    const [leaver, noor] = await Promise.all([addEmployee(company, '103'), addPerson(company)]);
    const spare = { ...leaver.extension, userId: null, listenerExtensionIds: [tom.extensionId] };
    await act('saveExtension', spare);
    const verdict = await withPin(boxOf(leaver));
    await act('saveExtension', { ...spare, name: 'Front desk' });
    expect(await verdict()).toBe('correct');

    const changes = {
      'its listener is dropped': () => act('saveExtension', { ...spare, listenerExtensionIds: [] }),
      'it is given to someone': () => act('saveExtension', { ...spare, userId: noor.id }),
      'someone takes it over': () =>
        act('savePerson', {
          ...noor,
          userId: noor.id,
          extensionNumber: '103',
          takeOverSpare: true,
        }),
    };
    await changes[change]();
    expect(await verdict()).toBe('unset');
  },
);
