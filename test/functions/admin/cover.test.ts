// ─── Functions test: opening hours, Close now, destinations and rotas ────────

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { ALWAYS_OPEN } from '#domain/model/calendar';
import { queuesOf, settingsOfQueue } from '#domain/model/callHandling';
import { COMPANIES } from '#domain/model/company';
import { rotasOf } from '#domain/model/rota';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { fromThisWeek, swapsGiving, weekAt } from '#domain/rotaWeeks';
import { addOffice, edited, menuLeadingTo, queueOf } from '../../support/admin';
import { addQueue, addToneGreeting } from '../../support/callHandling';
import { OFFICE_HOURS, rotaWith } from '../../support/callHandlingRows';
import { addEmployee } from '../../support/company';
import { findRow } from '../../support/server';

const inUseBy = (...kinds: string[]) => ({
  details: { references: kinds.map((kind) => ({ kind })) },
});

async function addOfficeWithRota() {
  const office = await addOffice();
  const { company, admin, tom, act } = office;
  const rota = rotaWith({ turnExtensionIds: [tom.extensionId, admin.extensionId] });
  await act('saveRota', rota);
  const stored = async () => (await findRow(rotasOf(company.id), rota.id))!;
  const box = async () => findRow(voicemailBoxesOf(company.id), (await stored()).boxId);
  return { ...office, rota, stored, box };
}

test('two admins’ changes to the company’s hours and holidays add up', async () => {
  const { company, act } = await addOffice();
  await act(
    'saveOpeningHours',
    edited(ALWAYS_OPEN, { openingHours: [OFFICE_HOURS], holidays: ['2030-12-24/2031-01-01'] }),
  );
  await act('saveOpeningHours', edited(ALWAYS_OPEN, { holidays: ['2030-05-06'] }));
  expect((await findRow(COMPANIES, company.id))!.calendar).toEqual({
    openingHours: [OFFICE_HOURS],
    holidays: ['2030-05-06', '2030-12-24/2031-01-01'],
  });
});

test('closing and reopening count once however often they are sent, and hold the message meanwhile', async () => {
  const { company, act, changeLog } = await addOffice();
  const greetingId = await addToneGreeting(company, 'receptionist', 440);
  const now = Date.now();
  const closeFor = (ms: number) => act('closeNow', { until: now + ms, greetingId });
  const deleteMessage = () => act('deleteSetUpItem', { kind: 'greeting', id: greetingId });

  await expect(closeFor(-1)).rejects.toThrow('That time has passed');
  await expect(closeFor(91 * millisecondsInDay)).rejects.toThrow('up to 90 days');
  await closeFor(millisecondsInHour);
  await closeFor(millisecondsInHour);
  await expect(deleteMessage()).rejects.toMatchObject(inUseBy('closure'));

  await act('reopenNow', {});
  await act('reopenNow', {});
  await deleteMessage();
  expect(await changeLog()).toEqual([
    expect.stringMatching(/^Closed the company until/),
    'Reopened the company',
    'Deleted the greeting “Tone”',
  ]);
});

test('no way out of a line takes a barred number, another company’s rota, or the line itself', async () => {
  const [{ act, tom }, other] = await Promise.all([addOffice(), addOfficeWithRota()]);
  const refusals = [
    [{ kind: 'number', target: '+449098790123' }, 'Premium-rate numbers'],
    [{ kind: 'rota', target: other.rota.id }, 'rota'],
  ] as const;
  for (const [to, refusal] of refusals) {
    for (const way of [
      { menu: [{ ...to, digit: '1' }] },
      { whenNoChoice: to },
      { whenClosed: to },
    ]) {
      await expect(
        act('saveReceptionist', menuLeadingTo(tom, { followsCompanyHours: true, ...way })),
      ).rejects.toThrow(refusal);
    }
    await expect(act('saveQueue', queueOf([tom], { whenClosed: to }))).rejects.toThrow(refusal);
  }
  const circular = queueOf([tom], { id: 'sales', overflowTo: { kind: 'queue', target: 'sales' } });
  await expect(act('saveQueue', circular)).rejects.toThrow('round in circles');
});

test('a queue that an earlier version saved keeps its forwarding number through an edit', async () => {
  const { company, act, tom, changeLog } = await addOffice();
  const { id } = await addQueue(company, {
    memberExtensionIds: [tom.extensionId],
    overflowBoxId: tom.extension.voicemailBoxId,
    overflowAction: 'forward',
    overflowE164: '+442079460556',
  });
  const stored = async () => (await findRow(queuesOf(company.id), id))!;

  await act('saveQueue', edited(settingsOfQueue(await stored()), { maxWaitSec: 30 }));
  expect(await stored()).toMatchObject({
    overflowAction: 'forward',
    overflowTo: { kind: 'number', target: '+442079460556' },
  });
  expect(await changeLog()).toEqual(['Changed the queue “Sales”: longest wait']);
});

test('a rota has one box, heard by all whom it names, and two admins’ swaps add up', async () => {
  const { company, admin, tom, act, rota, stored, box, changeLog } = await addOfficeWithRota();
  const sam = await addEmployee(company, '103');
  const shown = fromThisWeek(rota, Date.now(), company.timeZone);
  for (const weeksLater of [1, 2]) {
    const week = weekAt(shown, Date.now(), company.timeZone, weeksLater);
    await act('saveRota', edited(shown, { swaps: swapsGiving([], week, sam.extensionId) }));
  }

  expect((await stored()).swaps).toHaveLength(2);
  expect(await box()).toMatchObject({
    name: 'Engineers',
    memberExtensionIds: [tom, admin, sam].map(({ extensionId }) => extensionId),
  });
  expect((await changeLog()).at(-1)).toBe('Changed the rota “Engineers”: swaps');
});

test('a rota in use, its box and its people’s extensions cannot be deleted', async () => {
  const { admin, tom, act, rota, stored } = await addOfficeWithRota();
  await act('saveQueue', queueOf([admin], { whenClosed: { kind: 'rota', target: rota.id } }));
  const cases = [
    ['rota', rota.id, inUseBy('queue')],
    ['voicemailBox', (await stored()).boxId, inUseBy('rota')],
    ['extension', tom.extensionId, inUseBy('rota', 'voicemailBox')],
  ] as const;
  for (const [kind, id, refusal] of cases) {
    await expect(act('deleteSetUpItem', { kind, id })).rejects.toMatchObject(refusal);
  }
});

test('a leaver’s successor takes their turns, and nobody else’s week moves', async () => {
  const { admin, tom, act, stored, box } = await addOfficeWithRota();
  await act('removePerson', { userId: tom.id, successorId: admin.extensionId });
  const memberExtensionIds = [admin.extensionId];
  expect(await stored()).toMatchObject({
    turnExtensionIds: [admin.extensionId, admin.extensionId],
    memberExtensionIds,
  });
  expect(await box()).toMatchObject({ memberExtensionIds });
});

test('with no successor, Admin says that the rota has lost somebody', async () => {
  const { tom, act, rota } = await addOfficeWithRota();
  await act('removePerson', { userId: tom.id, successorId: null });
  expect(await act('listDeadEnds', {})).toContainEqual({
    kind: 'rota',
    id: rota.id,
    name: 'Engineers',
    problem: 'somebody on it has left',
  });
});
