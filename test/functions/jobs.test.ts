// ─── Functions test: work that is tried until it has been done ───────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Query } from 'firebase-admin/firestore';

import { functionsDueAt } from '#dev/stack/scheduler';
import { JOBS } from '#domain/model/job';
import { voicemailsOf } from '#domain/model/voicemail';
import { deleteSetUpItem } from '#functions/src/admin/deletion';
import { findAccounts } from '#functions/src/calls/sipAccounts';
import { newJob, startJobOnce } from '#functions/src/jobs/addJob';
import { JOB_KINDS } from '#functions/src/jobs/kinds';
import { tryJob } from '#functions/src/jobs/tryJob';
import { endSitting } from '#functions/src/meetings/ending';
import { saveMeeting } from '#functions/src/meetings/planning';
import { carryOverEmails, carryOverSharedWork } from '#functions/src/migrations/jobs';
import { addCompany, addEmployee } from '../support/company';
import { eventually } from '../support/eventually';
import { latestMailTo, mailsTo } from '../support/mail';
import { addMeetingCompany, latest, planOf } from '../support/meetings';
import { duringOutage } from '../support/outage';
import { addPushDevice } from '../support/push';
import { database, findRow, refTo, runScheduled } from '../support/server';
import { appAccountOf } from '../support/switchEvents';
import { boxOf, leaveMessage, messagesIn } from '../support/voicemail';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

const newKind = () => ({
  name: randomUUID(),
  run: jest.fn(),
  giveUp: jest.fn(),
  giveUpAfterMs: 5 * millisecondsInHour,
});

test('no two kinds share a name', () => {
  expect(new Set(JOB_KINDS.map(({ name }) => name)).size).toBe(JOB_KINDS.length);
});

test('a finished job leaves a receipt that expires and holds none of its payload', async () => {
  const kind = newKind();
  await Promise.all([startJobOnce(kind, 'words', 'key'), startJobOnce(kind, 'words', 'key')]);
  await startJobOnce(kind, 'words', 'key');

  const { id } = newJob(kind, 'words', 'key');
  expect(kind.run).toHaveBeenCalledTimes(1);
  expect(await findRow(JOBS, id)).toEqual({ id, kind: kind.name, expireAt: expect.any(Number) });
});

test.each([
  [9, 0],
  [45, 4],
  [299, 15],
  [301, undefined],
])('a job that still fails after %d minutes then waits %s', async (ageMinutes, pauseMinutes) => {
  const kind = newKind();
  kind.run.mockRejectedValue(new Error('Down'));
  const job = { ...newJob(kind, 'id'), createdAt: Date.now() - ageMinutes * millisecondsInMinute };
  await tryJob(kind, job);

  const stored = await findRow(JOBS, job.id);
  await refTo(JOBS, job.id).delete();
  const isTakenBySchedule = stored?.tries === 1;
  const pause = stored && Math.floor((stored.dueAt - job.dueAt) / millisecondsInMinute);
  expect(isTakenBySchedule ? 0 : pause).toBe(pauseMinutes);
  expect(kind.giveUp).toHaveBeenCalledTimes(stored ? 0 : 1);
});

test('the clean-up after deleting an extension is tried again', async () => {
  const company = await addCompany();
  const admin = await addEmployee(company, '100', { role: 'admin' });
  const robin = await addEmployee(company, '101');
  await Promise.all([appAccountOf(robin), leaveMessage(boxOf(robin))]);

  // The first query belongs to the deletion itself, and the rest to its clean-up.
  const { get } = Query.prototype;
  const queries = jest.spyOn(Query.prototype, 'get');
  queries.mockImplementationOnce(get).mockRejectedValue(new Error('Down'));
  await deleteSetUpItem({ kind: 'extension', id: robin.extensionId }, admin);
  queries.mockRestore();
  expect(await messagesIn(boxOf(robin))).toHaveLength(1);

  await runScheduled('retryJobs');
  await eventually(async () => (await findAccounts(robin.id)).length === 0);
  await eventually(async () => (await messagesIn(boxOf(robin))).length === 0);
});

test('a meeting’s invitation and cancellation each wait out the mail server, and go once', async () => {
  const { host, guest } = await addMeetingCompany();
  const phone = await addPushDevice(guest);
  const plan = planOf({ title: 'Budget', startsAt: Date.UTC(2099, 5, 1), inviteeIds: [guest.id] });

  expect(await duringOutage('SMTP_URL', () => saveMeeting(plan, host))).toEqual({ unsentMails: 2 });
  await runScheduled('retryJobs');
  await latestMailTo(guest.email);

  const meeting = await latest({ id: plan.meetingId, companyId: host.companyId });
  expect(await duringOutage('SMTP_URL', () => endSitting(meeting, 'cancelled'))).toBe(2);
  await Promise.all([runScheduled('retryJobs'), runScheduled('retryJobs')]);
  await eventually(() => mailsTo(guest.email)[1]);

  const news = ['Invitation: Budget', 'Cancelled: Budget'];
  expect(mailsTo(guest.email).map(({ subject }) => subject)).toEqual(news);
  expect(phone.alerts().map(({ title }) => title)).toEqual(news);
});

test('what the first release left pending is carried over, and done once', async () => {
  const robin = await addEmployee(await addCompany(), '101');
  const { companyId, id: voicemailId } = await leaveMessage(boxOf(robin));
  const [reached, unreached] = [await addPushDevice(robin), await addPushDevice(robin)];
  const createdAt = Date.now();
  const alert = { title: 'New fax', body: '', target: { opens: 'fax', faxId: 'one' } };
  const effect = { kind: 'markVoicemail', companyId, voicemailId, marks: { read: true } };
  const deviceIds = [unreached.registration.id];

  const [window] = await Promise.all([
    database.collection('rateWindows').add({ used: 1, endsAt: createdAt }),
    database.collection('callEffects').add({ effect, createdAt, triedAt: createdAt }),
    database.collection('pushDeliveries').add({ userId: robin.id, alert, createdAt, deviceIds }),
    refTo(voicemailsOf(companyId), voicemailId).update({
      emailOwedTo: [robin.id],
      emailDueAt: createdAt,
    }),
  ]);
  for (let pass = 0; pass < 2; pass++) {
    await Promise.all([carryOverSharedWork(), carryOverEmails(companyId)]);
    await runScheduled('retryJobs');
  }

  await unreached.latestAlert();
  await eventually(async () => (await messagesIn(boxOf(robin)))[0].read);
  expect([reached.alerts(), unreached.alerts()]).toEqual([[], [alert]]);
  expect(mailsTo(robin.email)).toHaveLength(1);
  expect((await window.get()).get('expireAt').toMillis()).toBe(createdAt);
});

test('the development scheduler reads every schedule', () => {
  const dueAt = (time: string) => functionsDueAt(new Date(`2030-01-01T${time}`).getTime());
  expect(dueAt('03:00')).toEqual(expect.arrayContaining(['retryJobs', 'purgeVoicemail']));
  expect(dueAt('03:01')).toContain('reconcileCalls');
  expect(dueAt('03:01')).not.toContain('purgeVoicemail');
});
