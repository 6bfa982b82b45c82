// ─── Test: sharing, claiming, closing and reopening callers to ring back ─────

import '../support/environment';

import { missedRecord, placedRecord } from '#dev/seed/outsideCalls';
import { settingsOfQueue, queuesOf } from '#domain/model/callHandling';
import { named } from '#domain/callFlow/flow/events';
import { callRecordsOf } from '#domain/model/callRecord';
import { ringBacksOf } from '#domain/model/ringBack';
import { logChange } from '#functions/src/admin/changeLog';
import { REVIEW_RING_BACKS } from '#functions/src/ringBacks/review';
import { performAs } from '../support/api';
import { addQueue } from '../support/callHandling';
import { addCompany, addEmployee, someMobile } from '../support/company';
import { eventually } from '../support/eventually';
import { billedTraffic } from '../support/firestoreTraffic';
import { addPushDevice } from '../support/push';
import { addCallRecord, waitingCallersOf } from '../support/ringBacks';
import { findRow, refTo, runScheduled } from '../support/server';
import { addSharedBox, leaveMessage, messagesIn } from '../support/voicemail';

const HOUR = 3_600_000;

async function addTeamWithCaller(ringBackMinutes: number | null = null) {
  const company = await addCompany();
  const [admin, robin, sam, other] = await Promise.all([
    addEmployee(company, '100', { role: 'admin' }),
    addEmployee(company, '101', { displayName: 'Robin' }),
    addEmployee(company, '102', { displayName: 'Sam' }),
    addEmployee(company, '103', { mobileNumber: someMobile() }),
  ]);
  const queue = await addQueue(company, {
    memberExtensionIds: [robin.extensionId, sam.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
    ringBackMinutes,
  });
  const number = someMobile();
  const miss = (at: number, details = {}) => {
    const events = [{ type: 'queueReached', at, queue: named(queue) } as const];
    return addCallRecord(company.id, missedRecord(number, at, { events, ...details }));
  };
  const { startedAt: lastMissedAt } = await miss(Date.now() - HOUR);
  const entry = async () => (await findRow(ringBacksOf(company.id), number))!;
  return { company, admin, robin, sam, other, queue, number, lastMissedAt, miss, entry };
}

test('one person holds a claim, and only those who answer the line may try', async () => {
  const { robin, sam, other, number } = await addTeamWithCaller();
  await performAs(robin, 'claimRingBack', { number });
  await performAs(robin, 'claimRingBack', { number });
  await expect(performAs(sam, 'claimRingBack', { number })).rejects.toThrow('Robin has already');
  await expect(performAs(other, 'claimRingBack', { number })).rejects.toThrow('no longer');
});

test('it follows the line’s members, and an assignee who leaves loses it', async () => {
  const { admin, sam, other, queue, number, entry } = await addTeamWithCaller();
  const phone = await addPushDevice(other);
  await performAs(sam, 'assignRingBack', { number, extensionId: other.extensionId });
  expect((await entry()).readerIds).toContain(other.extensionId);
  expect(await phone.latestAlert()).toMatchObject({ target: { opens: 'ringBack', number } });

  await performAs(admin, 'saveQueue', {
    ...settingsOfQueue(queue),
    memberExtensionIds: [sam.extensionId],
  });
  await performAs(admin, 'removePerson', { userId: other.id });
  await eventually(async () => (await entry()).assignee === null);
  expect((await entry()).readerIds).toEqual([sam.extensionId]);
});

test('a review that runs out of time carries on where it stopped', async () => {
  const { company, sam, queue, miss } = await addTeamWithCaller();
  await miss(Date.now(), { outsideE164: someMobile() });
  await refTo(queuesOf(company.id), queue.id).update({ memberExtensionIds: [sam.extensionId] });
  const readerCounts = async () =>
    (await waitingCallersOf(company)).map(({ readerIds }) => readerIds.length).sort();

  // It began long ago, so its time is up after the first entry.
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);
  const review = (payload: { companyId: string }) => REVIEW_RING_BACKS.run(payload, {} as never);
  const unfinished = await review({ companyId: company.id }).finally(() => jest.restoreAllMocks());
  expect(await readerCounts()).toEqual([1, 2]);

  const { result, writes } = await billedTraffic(() => review(unfinished!.left));
  expect({ result, writes }).toEqual({ result: undefined, writes: 2 });
  expect(await readerCounts()).toEqual([1, 1]);
});

test('a line in the change log that alters no set-up starts no review', async () => {
  const { admin } = await addTeamWithCaller();
  const cost = await billedTraffic(() => logChange(admin, 'company', 'Exported the customers'));
  expect(cost).toMatchObject({ reads: 0, writes: 1 });
});

test('closing covers only the calls that the person saw, and a new call reopens it', async () => {
  const { robin, number, lastMissedAt, miss, entry } = await addTeamWithCaller();
  const close = (seen: number) =>
    performAs(robin, 'closeRingBack', { number, reason: 'unwanted', lastMissedAt: seen });
  const again = await miss(Date.now() - 1000);

  await expect(close(lastMissedAt)).rejects.toThrow('rung again');
  await close(again.startedAt);
  expect(await entry()).toMatchObject({ isOpen: false, tries: 2, closing: { reason: 'unwanted' } });
  await miss(Date.now());
  expect(await entry()).toMatchObject({ isOpen: true, tries: 1 });
});

test('a return marks the record and the voicemail, survives late news, and can be undone', async () => {
  const { company, robin, sam, number, miss, entry } = await addTeamWithCaller();
  const box = await addSharedBox('Enquiries', [robin, sam]);
  const { id: voicemailId } = await leaveMessage(box);
  const missed = await miss(Date.now() - 1000, { voicemailId });
  const marks = async () => [
    (await findRow(callRecordsOf(company.id), missed.id))?.returned,
    (await messagesIn(box))[0].returned,
  ];

  const returned = { by: named(sam.extension), at: Date.now() };
  const call = await addCallRecord(company.id, placedRecord(number, returned.at, returned.by));
  await addCallRecord(company.id, missed);
  expect(await marks()).toEqual([returned, returned]);

  await expect(performAs(robin, 'reopenRingBack', { number })).rejects.toThrow('Only the person');
  await performAs(sam, 'reopenRingBack', { number });
  await addCallRecord(company.id, call);
  expect(await entry()).toMatchObject({ isOpen: true, tries: 2, assignee: { name: 'Sam' } });
  expect(await marks()).toEqual([null, null]);
});

test('admins are alerted once when the deadline has passed', async () => {
  const { admin, lastMissedAt, miss, entry } = await addTeamWithCaller(30);
  const phone = await addPushDevice(admin);
  await runScheduled('alertOverdueRingBacks');
  expect((await phone.latestAlert()).title).toBe('A caller has not been rung back in time');

  await miss(Date.now());
  expect(await entry()).toMatchObject({ dueAt: lastMissedAt + HOUR / 2, alertAt: null });
});

test('an employee’s own mobile gets no entry', async () => {
  const { company, other, number, miss } = await addTeamWithCaller();
  await miss(Date.now(), { outsideE164: other.mobileNumber });
  expect(await waitingCallersOf(company)).toMatchObject([{ id: number }]);
});

test('a shared voicemail lists those who played it, and not those who marked it read', async () => {
  const { robin, sam } = await addTeamWithCaller();
  const box = await addSharedBox('Enquiries', [robin, sam]);
  const read = { voicemailId: (await leaveMessage(box)).id, read: true };
  await performAs(robin, 'markVoicemail', read);
  await performAs(sam, 'markVoicemail', { ...read, heard: true });
  await performAs(sam, 'markVoicemail', { ...read, heard: true });
  expect((await messagesIn(box))[0].listeners).toEqual([named(sam.extension)]);
});
