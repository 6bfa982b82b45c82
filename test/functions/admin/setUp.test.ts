// ─── Functions test: numbers, call handling and company settings ─────────────

import { randomUUID } from 'node:crypto';

import { companyScope, extensionScope } from '#domain/mediaKeys';
import { receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { sharedBoxesByName } from '#domain/queries/admin';
import { addOffice, queueOf, receptionistWith } from '../../support/admin';
import { addNumber } from '../../support/company';
import { addToneClip, downloadAs } from '../../support/media';
import { findRow, findRows } from '../../support/server';

const unrouted = (e164: string) => ({ e164, label: '', route: 'none', assignedTo: null }) as const;

test('a number goes to one of two companies that want it, and the other cannot touch it', async () => {
  const offices = await Promise.all([addOffice(), addOffice()]);
  const { e164 } = await addNumber();
  const results = await Promise.allSettled(
    offices.map(({ act }) => act('saveNumber', unrouted(e164))),
  );
  const statuses = results.map(({ status }) => status);
  expect([...statuses].sort()).toEqual(['fulfilled', 'rejected']);

  const { act } = offices[statuses.indexOf('rejected')];
  const refused = { code: 'not-found' };
  expect(await act('listFreeNumbers', { type: 'local' })).not.toContain(e164);
  await expect(act('saveReceptionist', receptionistWith({ numberId: e164 }))).rejects.toMatchObject(
    refused,
  );
  await expect(act('deleteSetUpItem', { kind: 'number', id: e164 })).rejects.toMatchObject(refused);
});

test('a number and its receptionist stay in step, whichever is edited', async () => {
  const { company, act } = await addOffice();
  const { e164 } = await addNumber({ companyId: company.id });
  const [day, night] = [receptionistWith({ numberId: e164 }), receptionistWith({ numberId: e164 })];
  const numberOf = async (id: string) => (await findRow(receptionistsOf(company.id), id))!.numberId;

  await act('saveReceptionist', day);
  await act('saveReceptionist', night);
  expect(await findRow(PHONE_NUMBERS, e164)).toMatchObject({ assignedTo: night.id });
  expect(await numberOf(day.id)).toBeNull();

  await act('saveNumber', { e164, label: '', route: 'receptionist', assignedTo: day.id });
  expect([await numberOf(day.id), await numberOf(night.id)]).toEqual([e164, null]);
});

test('saving a queue twice makes one voicemail box and one log entry', async () => {
  const { company, act, tom, changeLog } = await addOffice();
  const queue = queueOf([tom]);
  await act('saveQueue', queue);
  await act('saveQueue', queue);
  await act('saveQueue', { ...queue, strategy: 'rotating', maxWaitSec: 30 });

  expect(await findRows(sharedBoxesByName(company.id), 5)).toMatchObject([
    { name: 'Sales', memberExtensionIds: [tom.extensionId] },
  ]);
  expect(await changeLog()).toEqual([
    'Added the queue “Sales”',
    'Changed the queue “Sales”: how it rings, longest wait',
  ]);
});

test('a queue cannot overflow to a number that the company bars', async () => {
  const { act, tom } = await addOffice();
  const queue = queueOf([tom], { overflowAction: 'forward', overflowE164: '+449098790123' });
  await expect(act('saveQueue', queue)).rejects.toThrow('Premium-rate numbers');
});

test('no admin can turn on conferencing, or use it without the plan', async () => {
  const { company, act } = await addOffice();
  const details = { name: 'Alder Ltd', timeZone: 'Europe/Dublin', conferencing: true };
  await act('saveCompanyDetails', details);
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ ...details, conferencing: false });

  const { e164 } = await addNumber({ companyId: company.id });
  await expect(act('saveNumber', { ...unrouted(e164), route: 'conference' })).rejects.toThrow(
    'plan',
  );
});

test('hold music is company audio, and leaves no file behind when replaced or deleted', async () => {
  const { company, act, admin, tom } = await addOffice();
  const track = { id: randomUUID(), name: 'Bells', playing: true };
  const personal = await addToneClip(extensionScope(company.id, tom.extensionId), 440);
  await expect(act('saveHoldMusic', { ...track, clip: personal })).rejects.toThrow('access');

  const first = await addToneClip(companyScope(company.id), 440);
  const second = await addToneClip(companyScope(company.id), 880);
  await act('saveHoldMusic', { ...track, clip: first });
  await act('saveHoldMusic', { ...track, clip: second });
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ defaultMusicOnHoldId: track.id });
  await expect(downloadAs(admin, first.mediaKey)).rejects.toThrow('404');

  await act('deleteSetUpItem', { kind: 'music', id: track.id });
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ defaultMusicOnHoldId: null });
  await expect(downloadAs(admin, second.mediaKey)).rejects.toThrow('404');
});
