// ─── Functions test: the operator's command ──────────────────────────────────

import { COMPANIES } from '#domain/model/company';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { USERS } from '#domain/model/user';
import { numberRequestsOf } from '#domain/queries/admin';
import {
  addOffice,
  createCompanyAs,
  runOperator,
  someEmail,
  userWithEmail,
} from '../../support/admin';
import { addDirectNumber, addNumber } from '../../support/company';
import { latestMailTo, mailsTo } from '../../support/mail';
import { findRow, findRows, refTo, settings } from '../../support/server';

test('creates a company, invites its admin, and sets its plan', async () => {
  const email = someEmail();
  const { output } = await createCompanyAs(email);
  const { companyId, role } = await userWithEmail(email);
  expect(role).toBe('admin');
  expect(output).toContain(companyId);
  expect((await latestMailTo(email)).subject).toBe('Join Birch & Wren on Dialfinch');
  expect(await findRow(COMPANIES, companyId)).toMatchObject({ country: 'GB', conferencing: false });

  await runOperator('set-conferencing', companyId, 'on');
  await runOperator('set-plan', companyId, 'texting', 'on');
  expect((await runOperator('companies')).output).toMatch(
    new RegExp(`${companyId} +Birch .* on +off +off +on$`, 'm'),
  );
});

test('a request for a number reaches the operator, and closes when the company takes one', async () => {
  const { company, act, admin, tom } = await addOffice();
  await act('requestNumber', { type: 'local', note: 'Leeds, please' });
  expect(
    mailsTo(settings().OPERATOR_EMAIL)
      .map(({ text }) => text)
      .join(),
  ).toContain(company.id);
  expect((await runOperator('number-requests')).output).toMatch(
    new RegExp(`${admin.email} +Leeds, please`),
  );

  const inUse = await addDirectNumber(tom);
  const { e164 } = await addNumber();
  await refTo(PHONE_NUMBERS, e164).delete();
  await runOperator('add-numbers', 'local', e164.replace('+44', '+44 (0)'), inUse.e164);
  expect(await findRow(PHONE_NUMBERS, inUse.e164)).toEqual(inUse);

  await act('saveNumber', { e164, label: '', route: 'none', assignedTo: null });
  expect(await findRows(numberRequestsOf(company.id, 'local'), 1)).toEqual([]);
});

test('a number from a range that the library does not know is stocked', async () => {
  await runOperator('add-numbers', 'local', '+44 7700 900999');
  expect(await findRow(PHONE_NUMBERS, '+447700900999')).toMatchObject({ country: 'GB' });
  await refTo(PHONE_NUMBERS, '+447700900999').delete();
});

test('an admin from another company is refused, and no lock is left behind', async () => {
  const { admin } = await addOffice();
  expect(await createCompanyAs(admin.email)).toEqual({
    failed: true,
    output: 'error: That address already has an account with another company.',
  });

  const refusedAt = Date.now();
  await refTo(USERS, admin.id).update({ invitedAt: null });
  expect(Date.now() - refusedAt).toBeLessThan(20_000);
});

test.each([
  ['a time zone like', () => createCompanyAs(someEmail(), '--time-zone=London')],
  ['two-letter country', () => createCompanyAs(someEmail(), '--country=UK')],
  ['no company has the id', () => runOperator('set-conferencing', 'a/b', 'on')],
  ['not a full number', () => runOperator('add-numbers', 'local', '020 7946 0000')],
])('bad input gets one line that says "%s"', async (advice, run) => {
  const { failed, output } = await run();
  expect(failed).toBe(true);
  expect(output.split('\n')).toEqual([expect.stringContaining(advice)]);
});
