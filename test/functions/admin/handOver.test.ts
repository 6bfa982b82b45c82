// ─── Functions test: calls and messages keep reaching somebody ───────────────

import '../../support/environment';

import { queuesOf, receptionistsOf } from '#domain/model/callHandling';
import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { sharedBoxesByName } from '#domain/queries/admin';
import { rulesOfExtension } from '#domain/queries/calls';
import { extensionsWithKeypadKey } from '#domain/queries/directory';
import { setPin } from '#functions/src/voicemail/pins';
import { addForwardingRule, addOffice, queueOf } from '../../support/admin';
import { addEmployee } from '../../support/company';
import { addOfficeRelyingOnTom } from '../../support/leaver';
import { checkPin } from '../../support/pins';
import { findRow, findRows } from '../../support/server';

test('a queue’s own box follows its members and its name, and keeps an added listener', async () => {
  const { company, admin, tom, act } = await addOffice();
  const priya = await addEmployee(company, '103');
  const queue = queueOf([tom]);
  await act('saveQueue', queue);
  const [box] = await findRows(sharedBoxesByName(company.id), 1);
  await act('saveSharedBox', { ...box, memberExtensionIds: [tom.extensionId, admin.extensionId] });
  await setPin(company.id, box.id, '482913');

  await act('saveQueue', { ...queue, name: 'Orders', memberExtensionIds: [priya.extensionId] });
  expect(await findRows(sharedBoxesByName(company.id), 2)).toMatchObject([
    { name: 'Orders', memberExtensionIds: [admin.extensionId, priya.extensionId] },
  ]);
  expect(await checkPin(company.id, box.id, '482913')).toBe('unset');
});

test('a successor takes over everything that was listed', async () => {
  const { company, tom, act, queue, menu } = await addOfficeRelyingOnTom();
  const priya = await addEmployee(company, '103');
  await act('saveSupportDesk', { phone: '102', email: null });
  const dependents = await act('listDependents', { userId: tom.id });
  expect(dependents.map(({ kind }) => kind)).toEqual([
    'number',
    'number',
    'receptionist',
    'queue',
    'voicemailBox',
    'rule',
    'supportDesk',
  ]);
  await addForwardingRule(priya, { targetId: tom.extensionId });

  await act('removePerson', { userId: tom.id, successorId: priya.extensionId });

  expect(await act('listDependents', { userId: priya.id })).toEqual(
    expect.arrayContaining(dependents),
  );
  expect(await act('listDeadEnds', {})).toEqual([]);
  expect(await findRow(queuesOf(company.id), queue.id)).toMatchObject({
    memberExtensionIds: [priya.extensionId],
  });
  expect(await findRow(receptionistsOf(company.id), menu.id)).toMatchObject({
    whenNoChoice: { target: priya.extension.voicemailBoxId },
  });
  expect(await findRows(rulesOfExtension(company.id, priya.extensionId), 2)).toMatchObject([
    { action: 'ring_all', targetId: null },
  ]);
});

test('with no successor, the leaver leaves dial-by-name and each dead end is named', async () => {
  const { company, tom, act } = await addOfficeRelyingOnTom();
  expect(await act('listDeadEnds', {})).toEqual([]);
  await act('removePerson', { userId: tom.id });

  expect(await findRows(extensionsWithKeypadKey(company.id, '866'), 1)).toEqual([]);
  const deadEnds = await act('listDeadEnds', {});
  expect(deadEnds.map(({ kind, problem }) => `${kind}: ${problem}`)).toEqual([
    'number: nobody answers its calls',
    'receptionist: nobody answers menu key 1 or callers who press nothing',
    'number: nobody gets its faxes',
    'queue: nobody answers its calls',
    'voicemailBox: nobody hears its messages',
    'extension: nobody hears its messages',
  ]);
});

test('a successor who has gone too is refused, and nobody is removed', async () => {
  const { company, tom, act } = await addOffice();
  const priya = await addEmployee(company, '103');
  await act('removePerson', { userId: priya.id });
  await expect(
    act('removePerson', { userId: tom.id, successorId: priya.extensionId }),
  ).rejects.toThrow('who is staying');
  expect(await findRow(USERS, tom.id)).toBeDefined();
});

test('an extension taken from its holder is unlisted until it gets a new name', async () => {
  const { company, tom, act } = await addOffice();
  const spare = { ...tom.extension, userId: null, listenerExtensionIds: [] };
  const stored = () => findRow(extensionsOf(company.id), tom.extensionId);
  await act('saveExtension', spare);
  expect(await stored()).toMatchObject({ name: 'Spare (was Tom Ferreira)', unlisted: true });
  await act('saveExtension', { ...spare, name: 'Warehouse' });
  expect(await stored()).toMatchObject({
    unlisted: false,
    keypadKeys: expect.arrayContaining(['927']),
  });
});
