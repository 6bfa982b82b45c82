// ─── Functions test: what ends with a sign-in, and what the log says ─────────

import '../support/environment';

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { JOBS, type Job } from '#domain/model/job';
import { ACCESS_CODES } from '#domain/model/mobileCodes';
import { USERS } from '#domain/model/user';
import { signInsByLastSeen } from '#domain/queries/account';
import { accountsOfUser, rulesOfExtension } from '#domain/queries/calls';
import { registrationsOfUser } from '#domain/queries/push';
import { endEverySignIn } from '#functions/src/account/signOut';
import { JOB_KINDS } from '#functions/src/jobs/kinds';
import { switchControl } from '#functions/src/switch/switchControl';
import { addOffice } from '../support/admin';
import { performAs, refreshIdToken, signInIdOf } from '../support/api';
import { addRule, linkDesk } from '../support/callHandling';
import type { Person } from '../support/company';
import { eventually } from '../support/eventually';
import { addPushDevice } from '../support/push';
import { auth, database, findRow, findRows, refTo, runScheduled } from '../support/server';

afterEach(() => jest.restoreAllMocks());

/** Another sign-in of this person's, with a line and pushes. */
async function addDevice(person: Person) {
  const login = { ...person };
  const deviceId = (await addPushDevice(person)).registration.id;
  await performAs(login, 'describeDevice', { deviceId, deviceName: 'iPhone' });
  await performAs(login, 'openLine', { deviceId });
  const state = () =>
    performAs(login, 'openLine', { deviceId }).then(
      () => 'signed in',
      ({ details }) => details.signOutCause,
    );
  return { login, deviceId, state };
}

async function expectOnlyDevices({ id }: Person, deviceIds: string[]) {
  const [signIns, accounts, registrations] = await Promise.all([
    findRows(signInsByLastSeen(id), 10),
    findRows(accountsOfUser(id), 10),
    findRows(registrationsOfUser(id), 10),
  ]);
  expect(signIns.flatMap(({ deviceId }) => deviceId ?? [])).toEqual(deviceIds);
  expect(accounts.flatMap(({ deviceId }) => deviceId ?? [])).toEqual(deviceIds);
  expect(registrations.map((registration) => registration.id)).toEqual(deviceIds);
}

test('one device is signed out for good, and the other keeps all that it has', async () => {
  const { tom } = await addOffice();
  const kept = await addDevice(tom);
  const lost = await addDevice(tom);
  const codes = [kept, lost].map(({ deviceId }) => ({
    deviceId,
    codeHash: '',
    expiresAt: 0,
    spentBy: null,
  }));
  await refTo(ACCESS_CODES, tom.id).set({ codes });

  await performAs(kept.login, 'signOutDevice', { signInId: await signInIdOf(lost.login) });
  await refreshIdToken(lost.login);

  expect([await lost.state(), await kept.state()]).toEqual(['otherDevice', 'signed in']);
  await expectOnlyDevices(tom, [kept.deviceId]);
  expect((await findRow(ACCESS_CODES, tom.id))?.codes).toEqual([codes[0]]);
});

test('an admin signs someone out everywhere, which leaves their password and desk phone', async () => {
  const { tom, act, changeLog } = await addOffice();
  const lost = await addDevice(tom);
  await linkDesk(tom);

  await act('signOutEverywhere', { userId: tom.id });

  expect(await lost.state()).toBe('admin');
  await expectOnlyDevices(tom, []);
  expect(await findRows(accountsOfUser(tom.id), 10)).toMatchObject([{ kind: 'desk' }]);
  expect(await (await addDevice(tom)).state()).toBe('signed in');
  expect(await changeLog()).toEqual(['Signed Tom Ferreira out everywhere']);
});

test('it also removes their mobile, so that no forward or call-back rings it', async () => {
  const { tom, act, changeLog } = await addOffice();
  const [mobileNumber, home] = ['+447700900456', '+442079460123'];
  await refTo(USERS, tom.id).update({ mobileNumber, 'preferences.callMode': 'carrier' });
  await addRule(tom, { action: 'forward', targetE164: mobileNumber });
  await addRule(tom, { action: 'forward', targetE164: home });

  await act('signOutEverywhere', { userId: tom.id });

  expect(await findRow(USERS, tom.id)).toMatchObject({
    mobileNumber: null,
    preferences: { callMode: 'voip' },
  });
  const rules = await findRows(rulesOfExtension(tom.companyId, tom.extensionId), 10);
  expect(rules.map(({ action, targetE164 }) => [action, targetE164]).sort()).toEqual([
    ['forward', home],
    ['ring_app', null],
  ]);
  const { login } = await addDevice(tom);
  await expect(
    performAs(login, 'startCarrierCall', { dialId: randomUUID(), to: home, callerId: null }),
  ).rejects.toThrow('Verify your mobile number first.');
  expect(await changeLog()).toEqual([
    'Signed Tom Ferreira out everywhere, and removed their mobile number',
  ]);
});

test.each(['hangUpAccount', 'removeAccount'] as const)(
  'a job repeats the %s that the switch could not take',
  async (command) => {
    const { tom } = await addOffice();
    const lost = await addDevice(tom);
    const [account] = await findRows(accountsOfUser(tom.id), 1);
    const jobsOfTom = database.collection(JOBS.path).where('payload.userId', '==', tom.id);
    let job!: Job;
    // Read while it is leased, since another test's schedule may take it afterwards.
    const send = jest.spyOn(switchControl, command).mockImplementation(async () => {
      job ??= (await jobsOfTom.get()).docs[0].data() as Job;
      throw new Error('The switch is down');
    });

    await endEverySignIn(tom.id, 'admin');
    expect(await lost.state()).toBe('admin');

    const { run } = JOB_KINDS.find(({ name }) => name === job.kind)!;
    await expect(run(job.payload, job)).rejects.toThrow('The switch is down');
    send.mockClear().mockResolvedValue();
    await run(job.payload, job);
    expect(send.mock.calls).toEqual([[account.id]]);
  },
);

test.each(['the next sign-in', 'the schedule'])(
  'a reset in Firebase itself is followed by %s',
  async (follower) => {
    const { tom, changeLog } = await addOffice();
    // Firebase counts whole seconds, and the account was made in this one.
    const [lost] = await Promise.all([addDevice(tom), setTimeout(1000)]);
    const password = 'set in the console';
    await auth.updateUser(tom.id, { password });

    if (follower === 'the schedule') await runScheduled('followFirebaseResets');
    else await performAs({ ...tom, password }, 'acceptInvitation', {});

    expect(await eventually(async () => (await changeLog())[0])).toContain('reset in Firebase');
    expect(await lost.state()).toBe('password');
    await expectOnlyDevices(tom, []);
  },
);

test('a person’s own rename is logged, and an admin’s is not taken for one', async () => {
  const { tom, act, changeLog } = await addOffice();
  const person = { userId: tom.id, role: 'employee', extensionNumber: '102' } as const;
  await act('savePerson', { ...person, displayName: 'Tomas Ferreira' });
  await refTo(USERS, tom.id).update({ displayName: 'The Boss' });

  await eventually(async () => (await changeLog())[1]);
  expect((await changeLog()).slice(1)).toEqual(['Tomas Ferreira changed their name to The Boss']);
});
