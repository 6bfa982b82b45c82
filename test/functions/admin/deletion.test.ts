// ─── Functions test: nothing is deleted while it is referred to ──────────────

import { randomUUID } from 'node:crypto';

import type { Reference } from '#domain/admin/references';
import type { SetUpItem } from '#domain/api/admin/deletion';
import { companyScope } from '#domain/mediaKeys';
import { callLogsOf } from '#domain/model/call';
import { PHONE_NUMBERS, UNCLAIMED } from '#domain/model/phoneNumber';
import { USERS } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { rulesOfExtension } from '#domain/queries/calls';
import {
  addForwardingRule,
  addOffice,
  edited,
  queueOf,
  receptionistWith,
} from '../../support/admin';
import { performAs } from '../../support/api';
import { addDirectNumber, addNumber, type Person } from '../../support/company';
import { addFax, findFax } from '../../support/fax/faxes';
import { addToneClip } from '../../support/media';
import { findRow, findRows, refTo } from '../../support/server';
import { stored } from '../../support/storedRelease';

async function obstaclesTo(admin: Person, item: SetUpItem) {
  const refusal = await performAs(admin, 'deleteSetUpItem', item).catch((error) => error);
  return refusal.details.references.map(
    ({ kind, uses }: Reference) => `${kind}: ${uses.join(', ')}`,
  );
}

test('an extension is kept, with the list of everything that uses it or its box', async () => {
  const { act, admin, tom } = await addOffice();
  await addDirectNumber(tom);
  await addForwardingRule(admin, { targetId: tom.extensionId });
  await act('saveQueue', queueOf([tom]));
  await act(
    'saveReceptionist',
    receptionistWith({
      menu: [{ digit: '2', kind: 'extension', target: tom.extensionId }],
      whenNoChoice: { kind: 'voicemailBox', target: tom.extension.voicemailBoxId },
    }),
  );

  expect(await obstaclesTo(admin, { kind: 'extension', id: tom.extensionId })).toEqual([
    'number: its calls',
    'receptionist: menu key 2, callers who press nothing',
    'queue: answering its calls',
    'voicemailBox: listening to its messages',
    'rule: sending calls on',
  ]);
});

test('an unused extension goes with its box, rules, faxes and calls, and frees its number', async () => {
  const { company, act, admin, tom } = await addOffice();
  await addForwardingRule(tom, { targetId: admin.extensionId });
  const [hisFax, herFax] = await Promise.all([addFax(tom), addFax(admin)]);
  const call = { ...stored('callLogs'), extensionId: tom.extensionId };
  await refTo(callLogsOf(company.id), call.id).set(call);
  await act('deleteSetUpItem', { kind: 'extension', id: tom.extensionId });

  expect(await findRow(USERS, tom.id)).toMatchObject({ extensionId: null });
  expect(await findRow(voicemailBoxesOf(company.id), tom.extension.voicemailBoxId)).toBeUndefined();
  expect(await findRows(rulesOfExtension(company.id, tom.extensionId), 1)).toEqual([]);
  expect(await findRow(callLogsOf(company.id), call.id)).toBeUndefined();
  expect(await findFax(tom, hisFax.id)).toMatchObject({ deleted: true });
  expect(await findFax(admin, herFax.id)).toEqual(herFax);
  expect(await act('suggestExtensionNumber', {})).toBe('102');
});

test('the same guard holds for numbers, receptionists, queues, boxes and greetings', async () => {
  const { company, act, admin, tom, changeLog } = await addOffice();
  const [greetingId, boxId] = [randomUUID(), randomUUID()];
  const { e164 } = await addNumber({ companyId: company.id });
  const clip = await addToneClip(companyScope(company.id), 440);
  const queue = queueOf([tom], { overflowBoxId: boxId });
  const menu = receptionistWith({
    numberId: e164,
    menu: [{ digit: '1', kind: 'queue', target: queue.id }],
  });
  await act('saveCompanyGreeting', { id: greetingId, name: 'Hello', kind: 'voicemail', clip });
  await act('saveSharedBox', {
    id: boxId,
    name: 'Desk',
    memberExtensionIds: [tom.extensionId],
    greetingId,
  });
  await act('saveQueue', queue);
  await act('saveReceptionist', menu);

  const chain: [SetUpItem, string][] = [
    [{ kind: 'number', id: e164 }, 'receptionist: the number it answers'],
    [{ kind: 'receptionist', id: menu.id }, 'number: its calls'],
    [{ kind: 'queue', id: queue.id }, 'receptionist: menu key 1'],
    [{ kind: 'voicemailBox', id: boxId }, 'queue: its voicemail'],
    [{ kind: 'greeting', id: greetingId }, 'voicemailBox: its greeting'],
  ];
  for (const [item, obstacle] of chain) expect(await obstaclesTo(admin, item)).toEqual([obstacle]);

  await act('saveReceptionist', { ...menu, numberId: null });
  for (const [item] of chain) await act('deleteSetUpItem', item);
  expect(await findRow(PHONE_NUMBERS, e164)).toMatchObject(UNCLAIMED);
  expect((await changeLog()).filter((entry) => entry.startsWith('Deleted'))).toHaveLength(5);
});

test('a number passes none of its settings on to the next company that takes it', async () => {
  const [first, next] = await Promise.all([addOffice(), addOffice()]);
  const settings = { missedCallText: 'Sorry we missed you. Amara', ringBackMinutes: 30 };
  const cleared = { missedCallText: null, ringBackMinutes: null };
  const givenBack = await addNumber({ companyId: first.company.id, ...settings });
  await first.act('deleteSetUpItem', { kind: 'number', id: givenBack.e164 });
  expect(await findRow(PHONE_NUMBERS, givenBack.e164)).toMatchObject(cleared);

  const { e164 } = await addNumber(settings);
  await next.act('saveNumber', edited({ ...UNCLAIMED, e164 }, {}));
  expect(await findRow(PHONE_NUMBERS, e164)).toMatchObject(cleared);
});
