// ─── Functions test: the ceilings on what a company can cost ─────────────────

import { randomUUID } from 'node:crypto';

import { extensionScope, mediaKey, MEGABYTE } from '#domain/mediaKeys';
import { COMPANIES, type Company } from '#domain/model/company';
import { withinAllowances } from '#functions/src/core/allowances';
import { addOffice, runOperator, someEmail, userWithEmail } from '../support/admin';
import { performAs } from '../support/api';
import { addNumber, type Employee } from '../support/company';
import { mailsTo } from '../support/mail';
import { toneWav, uploadAs } from '../support/media';
import { planOf } from '../support/meetings';
import { findRow, refTo } from '../support/server';

async function addOfficeUnder(ceilings: Company['ceilings']) {
  const office = await addOffice();
  await refTo(COMPANIES, office.company.id).update({ ceilings, conferencing: true });
  return { ...office, company: { ...office.company, ceilings } };
}

const expectLimit = (request: Promise<unknown>, limit: string) =>
  expect(request).rejects.toMatchObject({
    code: 'resource-exhausted',
    message: `The limit is ${limit}. Your phone service can raise it.`,
  });

const scopeOf = ({ companyId, extensionId }: Employee) => extensionScope(companyId, extensionId);

const askToUpload = (person: Employee, megabytes: number, name: string = randomUUID()) =>
  performAs(person, 'signUpload', {
    key: mediaKey(scopeOf(person), person.id, name),
    mime: 'image/png',
    sizeBytes: megabytes * MEGABYTE,
  });

test('uploads count for the person and the company, and trying a file again is free', async () => {
  const { admin, tom } = await addOfficeUnder({ uploadMegabytes: 20, companyUploadMegabytes: 30 });
  await askToUpload(tom, 20, 'video');
  await askToUpload(tom, 20, 'video');
  await expectLimit(askToUpload(tom, 0), '20 MB of uploads a day for each person');
  await expectLimit(askToUpload(admin, 11), '30 MB of uploads a day for a company');
  await askToUpload(admin, 10, 'photo');
  await expectLimit(askToUpload(admin, 11, 'photo'), '30 MB of uploads a day for a company');
});

test('requests that arrive together cannot pass the ceiling', async () => {
  const { company } = await addOfficeUnder({ numberRequests: 3 });
  const work = jest.fn(async () => undefined);
  const request = () => withinAllowances(company, [{ ceiling: 'numberRequests' }], work);
  await Promise.allSettled(Array.from({ length: 10 }, request));
  for (let again = 0; again < 4; again++) await request().catch(() => undefined);
  expect(work).toHaveBeenCalledTimes(3);
});

test('work that failed uses up nothing, and the next day starts afresh', async () => {
  const { company } = await addOfficeUnder({ numberRequests: 1 });
  const attempt = (work: () => Promise<string>, timeZone = 'Pacific/Pago_Pago') =>
    withinAllowances(
      { ...company, timeZone },
      [{ ceiling: 'numberRequests' }],
      work,
      (outcome) => outcome === 'unsent',
    );
  const send = async () => 'sent';

  await expect(attempt(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await attempt(async () => 'unsent')).toBe('unsent');
  expect(await attempt(send)).toBe('sent');
  await expect(attempt(send)).rejects.toThrow('The limit is');
  expect(await attempt(send, 'Pacific/Apia')).toBe('sent');
});

test('a company holds only so many numbers, until the operator allows more', async () => {
  const { company, act, changeLog } = await addOfficeUnder({ numbers: 2 });
  const claim = (e164: string) =>
    act('saveNumber', { e164, label: '', route: 'none', assignedTo: null });
  const [first, second, third] = await Promise.all([addNumber(), addNumber(), addNumber()]);
  await claim(first.e164);
  await claim(second.e164);
  await expectLimit(claim(third.e164), '2 phone numbers for a company');
  await claim(first.e164);

  await runOperator('set-ceiling', company.id, 'numbers', '3');
  await claim(third.e164);
  expect(await changeLog()).toContain('Set a limit of 3 phone numbers for a company');
  expect((await runOperator('ceilings', company.id)).output).toMatch(/^numbers +50 +3 phone/m);
});

test('requests for numbers and for support run out', async () => {
  const { act } = await addOfficeUnder({ numberRequests: 0, supportRequests: 0 });
  const diagnostics = { appVersion: '', device: '', network: '', line: '' };
  await expectLimit(
    act('requestNumber', { type: 'local', note: '' }),
    '0 requests for numbers a day',
  );
  await expectLimit(
    act('sendSupportRequest', { subject: 'Help', details: 'Please', diagnostics }),
    '0 support requests a day from each person',
  );
});

test('one address gets only so many invitations, however they are sent', async () => {
  const { act } = await addOfficeUnder({ invitationsToOneAddress: 2 });
  const email = someEmail();
  const person = { email, displayName: 'Noor', role: 'employee', extensionNumber: null } as const;
  const limit = '2 invitations a day to one address';
  await act('invitePerson', person);
  const { id: userId } = await userWithEmail(email);
  await act('resendInvitation', { userId });
  await expectLimit(act('resendInvitation', { userId }), limit);

  await act('removePerson', { userId });
  await expectLimit(act('invitePerson', person), limit);
  await expectLimit(act('importPeople', { rows: [{ ...person, line: 2 }] }), limit);
  expect(mailsTo(email)).toHaveLength(2);
});

test('editing a meeting, or making new ones, sends only so many e-mails', async () => {
  const { act, tom } = await addOfficeUnder({ meetingEdits: 2, meetingInvitations: 5 });
  const plan = planOf({ startsAt: Date.now() + 3_600_000, inviteeIds: [tom.id] });
  await act('saveMeeting', plan);
  await act('saveMeeting', { ...plan, title: 'Second' });
  await expectLimit(
    act('saveMeeting', { ...plan, title: 'Third' }),
    '2 changes a day to one meeting',
  );
  await expectLimit(
    act('saveMeeting', { ...plan, meetingId: randomUUID() }),
    '5 meeting invitations a day from each person',
  );
  expect(mailsTo(tom.email)).toHaveLength(2);
});

test('audio conversions run out; an unusable file counts, and a missing one does not', async () => {
  const { tom } = await addOfficeUnder({ audioConversions: 2 });
  const convert = (key: string) => performAs(tom, 'convertAudio', { key, fileName: 'Hello' });
  const upload = (bytes: Buffer) => uploadAs(tom, scopeOf(tom), bytes);

  await expect(convert(mediaKey(scopeOf(tom), tom.id, 'gone'))).rejects.toThrow('no longer exists');
  await expect(convert(await upload(toneWav(0)))).rejects.toThrow('silent');
  await convert(await upload(toneWav(440)));
  await expect(convert(await upload(toneWav(440)))).rejects.toThrow('The limit is 2 new greetings');
});

test('an admin can neither pass a ceiling nor set one', async () => {
  const { company, act } = await addOffice();
  const policy = { ...company.destinationPolicy, maxDailyUses: 100_000 };
  await expect(act('saveDestinationPolicy', policy)).rejects.toMatchObject({
    message: expect.stringContaining('The limit is 2,000 outside calls'),
    details: { field: 'maxDailyUses' },
  });

  await act('saveCompanyDetails', { ...company, ceilings: { maxDailyUses: 100_000 } } as Company);
  expect(await findRow(COMPANIES, company.id)).not.toHaveProperty('ceilings');
});
