// ─── Functions test: importing a list of people ──────────────────────────────

import type { ImportRow } from '../../../domain/admin/importPlan';
import { unsentInvitationsOf } from '../../../domain/model/invitation';
import { peopleByName } from '../../../domain/queries/admin';
import { addOffice, someEmail, userWithEmail } from '../../support/admin';
import { mailsTo } from '../../support/mail';
import { findRows, refTo } from '../../support/server';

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

test('importing again adds nobody twice, and mails only those who were never mailed', async () => {
  const { company, act, changeLog } = await addOffice();
  const rows = listOf(4);
  expect(await act('importPeople', { rows })).toEqual({ added: 4, unsent: 0, bad: [] });

  const { id } = await userWithEmail(rows[3].email);
  await refTo(unsentInvitationsOf(company.id), id).set({ id });
  expect(await act('previewImport', { rows })).toMatchObject({ ready: [], unsent: [rows[3]] });
  expect(await act('importPeople', { rows })).toEqual({ added: 0, unsent: 0, bad: [] });

  expect(await findRows(peopleByName(company.id), 20)).toHaveLength(6);
  expect(mailCounts(rows)).toEqual([1, 1, 1, 2]);
  expect(await changeLog()).toEqual(['Imported Person 1, Person 2, Person 3 and 1 more']);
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
