// ─── Test support: an admin at work, and the operator's command ──────────────

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { QueueInput, ReceptionistInput } from '#domain/api/admin/callHandling';
import type { InputOf, OperationName } from '#domain/api/catalogue';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { usersWithEmail } from '#domain/queries/account';
import { latestChanges } from '#domain/queries/admin';
import { performAs } from './api';
import { addRule } from './callHandling';
import { queueRow, receptionistRow } from './callHandlingRows';
import { addCompany, addEmployee, type Employee } from './company';
import { findRows } from './server';

export const someEmail = () => `${randomUUID().slice(0, 13)}@alder.example`;

export const userWithEmail = async (email: string) => (await findRows(usersWithEmail(email), 1))[0];

/** A company with an admin on 101 and an employee on 102. `act` performs as the admin. */
export async function addOffice() {
  const company = await addCompany();
  const [admin, tom] = await Promise.all([
    addEmployee(company, '101', { role: 'admin', displayName: 'Amara Whitlock' }),
    addEmployee(company, '102', { displayName: 'Tom Ferreira' }),
  ]);
  const act = <Name extends OperationName>(name: Name, input: InputOf<Name>) =>
    performAs(admin, name, input);
  const changeLog = async () =>
    (await findRows(latestChanges(company.id), 100)).map(({ summary }) => summary).reverse();
  return { company, admin, tom, act, changeLog };
}

/** What an editor that opened with `from` sends. */
export const edited = <Values extends object>(from: Values, changes: Partial<Values>) => ({
  ...from,
  ...changes,
  edit: { from: { ...from }, overruled: [] },
});

/** The server takes the company from the caller, whatever a request says. */
const ANY_COMPANY = 'any';

export const queueOf = (members: Employee[], details: Partial<QueueInput> = {}): QueueInput => ({
  ...queueRow(ANY_COMPANY, { overflowBoxId: 'unused' }),
  memberExtensionIds: members.map(({ extensionId }) => extensionId),
  overflowTo: null,
  overflowBoxId: null,
  ...details,
});

export const receptionistWith = (details: Partial<ReceptionistInput>) =>
  receptionistRow(ANY_COMPANY, details);

/** Its key 1 rings this person. */
export const menuLeadingTo = (
  { extensionId }: Employee,
  details: Partial<ReceptionistInput> = {},
) =>
  receptionistWith({ menu: [{ digit: '1', kind: 'extension', target: extensionId }], ...details });

export const addForwardingRule = (owner: Employee, target: Partial<AnsweringRule>) =>
  addRule(owner, { name: 'Cover', action: 'forward', ...target });

export function runOperatorWith(settings: Record<string, string>, ...words: string[]) {
  return new Promise<{ failed: boolean; output: string }>((resolve) => {
    execFile(
      'npm',
      ['run', '--silent', 'operator', '--', ...words],
      { env: { ...process.env, ...settings } },
      (error, stdout, stderr) =>
        resolve({ failed: error !== null, output: (stdout + stderr).trim() }),
    );
  });
}

export const runOperator = (...words: string[]) => runOperatorWith({}, ...words);

export const createCompanyAs = (adminEmail: string, ...overrides: string[]) =>
  runOperator(
    'create-company',
    '--name=Birch & Wren',
    '--country=gb',
    '--time-zone=Europe/London',
    '--admin-name=Morag Sinclair',
    `--admin-email=${adminEmail}`,
    ...overrides,
  );
