// ─── Functions test: numbers, call handling and company settings ─────────────

import '../../support/environment';

import { randomUUID } from 'node:crypto';

import { companyScope, extensionScope } from '#domain/mediaKeys';
import { receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { numberRequestsOf, sharedBoxesByName } from '#domain/queries/admin';
import { requestNumber } from '#functions/src/admin/numberRequests';
import { addOffice, menuLeadingTo, queueOf, receptionistWith } from '../../support/admin';
import { addNumber } from '../../support/company';
import { addToneClip, downloadAs } from '../../support/media';
import { duringOutage } from '../../support/outage';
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

  const { act, tom } = offices[statuses.indexOf('rejected')];
  const refused = { code: 'not-found' };
  expect(await act('listFreeNumbers', { type: 'local' })).not.toContain(e164);
  await expect(
    act('saveReceptionist', menuLeadingTo(tom, { numberId: e164 })),
  ).rejects.toMatchObject(refused);
  await expect(act('deleteSetUpItem', { kind: 'number', id: e164 })).rejects.toMatchObject(refused);
});

test('a number and its receptionist stay in step, whichever is edited', async () => {
  const { company, act, tom } = await addOffice();
  const { e164 } = await addNumber({ companyId: company.id });
  const [day, night] = ['Day', 'Night'].map((name) => menuLeadingTo(tom, { name, numberId: e164 }));
  const numberOf = async (id: string) => (await findRow(receptionistsOf(company.id), id))!.numberId;

  await act('saveReceptionist', day);
  await expect(act('saveReceptionist', night)).rejects.toThrow('is in use (answered by Day)');
  await act('saveReceptionist', { ...night, takeOverNumber: true });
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
  const queue = queueOf([tom], { overflowTo: { kind: 'number', target: '+449098790123' } });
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

test('a menu with no keys needs somewhere for callers who press nothing', async () => {
  const { act } = await addOffice();
  await expect(act('saveReceptionist', receptionistWith({}))).rejects.toThrow('has no keys');
});

test('no two boxes or queues share a name', async () => {
  const { company, act, tom } = await addOffice();
  const addBox = (name: string) =>
    act('saveSharedBox', {
      id: randomUUID(),
      name,
      memberExtensionIds: [tom.extensionId],
      greetingId: null,
    });
  await addBox('Sales');
  await expect(addBox(' SALES')).rejects.toThrow('already a voicemail box named “Sales”');
  await expect(addBox('Tom Ferreira')).rejects.toThrow('already a voicemail box');

  await act('saveQueue', queueOf([tom]));
  await expect(act('saveQueue', queueOf([tom]))).rejects.toThrow('already a queue');
  expect(await findRows(sharedBoxesByName(company.id), 5)).toMatchObject([
    { name: 'Sales' },
    { name: 'Sales 2' },
  ]);
});

test('each request for a number is kept, unless its mail was refused', async () => {
  const { company, admin, act, changeLog } = await addOffice();
  const notes = async () =>
    (await findRows(numberRequestsOf(company.id, 'local'), 5)).map(({ note }) => note);
  const unheard = duringOutage('SMTP_URL', () =>
    requestNumber({ type: 'local', note: 'Hull' }, admin),
  );
  await expect(unheard).rejects.toMatchObject({ code: 'unavailable' });
  expect(await changeLog()).toEqual([]);

  await act('requestNumber', { type: 'local', note: 'Leeds' });
  await act('requestNumber', { type: 'local', note: 'York' });
  expect(await notes()).toEqual(['Leeds', 'York']);
  await act('saveNumber', unrouted((await addNumber()).e164));
  expect(await notes()).toEqual(['York']);
});

test('the support desk can be an extension, which then cannot be deleted', async () => {
  const { act, tom } = await addOffice();
  await expect(act('saveSupportDesk', { phone: '555', email: null })).rejects.toThrow(
    'no extension 555',
  );
  await act('saveSupportDesk', { phone: '102', email: null });
  await expect(
    act('deleteSetUpItem', { kind: 'extension', id: tom.extensionId }),
  ).rejects.toMatchObject({
    details: { references: [{ kind: 'supportDesk' }] },
  });
  await act('saveSupportDesk', { phone: '+442079460999', email: null });
  await act('deleteSetUpItem', { kind: 'extension', id: tom.extensionId });
});
