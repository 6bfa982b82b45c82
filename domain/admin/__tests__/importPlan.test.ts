// ─── Test: what an import would do with each row ─────────────────────────────

import type { User } from '../../model/user';
import { planImport, type ImportRow } from '../importPlan';

const known = (email: string, details: Partial<User>) =>
  [
    email,
    { email, displayName: 'Known', role: 'employee', companyId: 'ours', ...details } as User,
  ] as const;

function plan(people: [email: string, extensionNumber: string | null][], taken: string[] = []) {
  const rows = people.map(([email, extensionNumber], index): ImportRow => ({
    line: index + 2,
    displayName: 'Listed',
    role: 'admin',
    email,
    extensionNumber,
  }));
  return planImport(rows, {
    company: { id: 'ours', country: 'GB' },
    takenNumbers: new Set(taken),
    usersByEmail: new Map([
      known('settled', { extensionId: 'one' }),
      known('waiting', { extensionId: null }),
      known('stranger', { companyId: 'theirs' }),
    ]),
  });
}

test('free numbers skip those taken, those asked for further down, and emergency numbers', () => {
  const taken = Array.from({ length: 10 }, (_, index) => String(101 + index));
  const { ready } = plan(
    [
      ['a', null],
      ['b', null],
      ['c', '113'],
    ],
    taken,
  );
  expect(ready.map(({ extensionNumber }) => extensionNumber)).toEqual(['111', '114', '113']);
});

test('a colleague is never renamed or promoted, and gets an extension only if they lack one', () => {
  const { ready, alreadyHere } = plan(
    [
      ['settled', '101'],
      ['waiting', '102'],
    ],
    ['101'],
  );
  expect(alreadyHere).toMatchObject([{ email: 'settled' }]);
  expect(ready).toMatchObject([{ displayName: 'Known', role: 'employee', extensionNumber: '102' }]);
});

test.each([
  ['first', '202', 'first is also in row 2.'],
  ['second', '201', 'Extension 201 is also in row 2.'],
  ['second', '101', 'Extension 101 is already taken.'],
  ['second', '999', '999 calls the emergency services, so it can’t be an extension.'],
  ['stranger', '202', 'That address already has an account with another company.'],
])('%s on %s is left out: %s', (email, number, problem) => {
  const { ready, bad } = plan(
    [
      ['first', '201'],
      [email, number],
    ],
    ['101'],
  );
  expect(ready).toMatchObject([{ line: 2 }]);
  expect(bad).toEqual([{ line: 3, label: 'Listed', problem }]);
});
