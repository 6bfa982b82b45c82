// ─── Functions test: importing a list of people ──────────────────────────────

import '../../support/environment';

import type { ImportRow } from '#domain/admin/importPlan';
import { peopleByName } from '#domain/queries/admin';
import { importPeople } from '#functions/src/admin/peopleImport';
import { addOffice, someEmail } from '../../support/admin';
import { mailsTo } from '../../support/mail';
import { duringOutage } from '../../support/outage';
import { findRows } from '../../support/server';

const listOf = (length: number) =>
  Array.from({ length }, (_, index): ImportRow => ({
    line: index + 2,
    displayName: `Person ${index + 1}`,
    email: someEmail(),
    role: 'employee',
    extensionNumber: null,
  }));

const mailCounts = (rows: ImportRow[]) => rows.map(({ email }) => mailsTo(email).length);

test('a preview of 5,000 rows gives each its own extension, and changes nothing', async () => {
  const { company, act, changeLog } = await addOffice();
  const { ready } = await act('previewImport', { rows: listOf(5000) });

  expect(new Set(ready.map(({ extensionNumber }) => extensionNumber)).size).toBe(5000);
  expect(await findRows(peopleByName(company.id), 10)).toHaveLength(2);
  expect(await changeLog()).toEqual([]);
});

test('importing twice adds and mails nobody twice', async () => {
  const { company, act, changeLog } = await addOffice();
  const rows = listOf(4);
  expect(await act('importPeople', { rows })).toEqual({ added: 4, unsent: 0, bad: [] });
  expect(await act('importPeople', { rows })).toEqual({ added: 0, unsent: 0, bad: [] });

  expect(await findRows(peopleByName(company.id), 20)).toHaveLength(6);
  expect(mailCounts(rows)).toEqual([1, 1, 1, 1]);
  expect(await changeLog()).toEqual(['Imported Person 1, Person 2, Person 3 and 1 more']);
});

test('two imports at once invite each person once', async () => {
  const { admin } = await addOffice();
  const rows = listOf(20);
  await duringOutage('SMTP_URL', () => importPeople(rows.slice(0, 5), admin));
  await Promise.all([importPeople(rows, admin), importPeople(rows, admin)]);
  expect(mailCounts(rows)).toEqual(rows.map(() => 1));
});

test('invitations that the mail server missed are sent by importing again', async () => {
  const { admin, act } = await addOffice();
  const [mailed, missed] = listOf(2);
  const rows = [mailed, missed];
  await act('importPeople', { rows: [mailed] });
  const outcome = await duringOutage('SMTP_URL', () => importPeople([missed], admin));
  expect(outcome).toMatchObject({ added: 1, unsent: 1 });

  expect(await act('previewImport', { rows })).toMatchObject({ ready: [], unsent: [missed] });
  await act('importPeople', { rows });
  expect(mailCounts(rows)).toEqual([1, 1]);
});

test('a number taken since the preview leaves out just that row', async () => {
  const { act } = await addOffice();
  const { ready } = await act('previewImport', { rows: listOf(2) });
  await act('invitePerson', { ...ready[0], email: someEmail() });

  expect(await act('importPeople', { rows: ready })).toMatchObject({
    added: 1,
    bad: [{ line: 2, problem: 'Extension 103 is already taken.' }],
  });
});
