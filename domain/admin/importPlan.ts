// ─── Admin: what importing each row of a list would do ───────────────────────

import { z } from 'zod';

import type { BadRow } from '../import/listRows';
import type { Company } from '../model/company';
import { ROLES, type User } from '../model/user';
import { emailField, extensionNumberField, nameField } from '../schemas/fields';
import { emergencyClash, freeExtensionNumbers } from './extensionNumbers';

export const importRowSchema = z.object({
  /** As the spreadsheet numbers it. */
  line: z.number().int().positive(),
  displayName: nameField,
  email: emailField,
  role: z.enum(ROLES),
  /** Null asks for the next free one. */
  extensionNumber: extensionNumberField.nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export type ReadyRow = ImportRow & { extensionNumber: string };

export interface ImportPlan {
  /** New people, and colleagues who have no extension yet. */
  ready: ReadyRow[];
  alreadyHere: ImportRow[];
  bad: BadRow[];
}

export interface ImportContext {
  company: Pick<Company, 'id' | 'country'>;
  usersByEmail: ReadonlyMap<string, User>;
  takenNumbers: ReadonlySet<string>;
}

export const ADDRESS_USED_ELSEWHERE = 'That address already has an account with another company.';

/** The first line on which each address and extension number was accepted. */
type FirstLines = Map<string, number>;

function numberProblem(
  number: string,
  { company, takenNumbers }: ImportContext,
  firstLines: FirstLines,
): string | undefined {
  if (takenNumbers.has(number)) return `Extension ${number} is already taken.`;
  if (firstLines.has(number))
    return `Extension ${number} is also in row ${firstLines.get(number)}.`;
  return emergencyClash(number, company.country);
}

function problemWith(
  { email, extensionNumber }: ImportRow,
  context: ImportContext,
  firstLines: FirstLines,
): string | undefined {
  const user = context.usersByEmail.get(email);
  if (firstLines.has(email)) return `${email} is also in row ${firstLines.get(email)}.`;
  if (user && user.companyId !== context.company.id) return ADDRESS_USED_ELSEWHERE;
  if (user?.extensionId || !extensionNumber) return undefined;
  return numberProblem(extensionNumber, context, firstLines);
}

/** An import only adds: someone who is already here keeps their name, role and extension. */
export function planImport(rows: ImportRow[], context: ImportContext): ImportPlan {
  const plan: ImportPlan = { ready: [], alreadyHere: [], bad: [] };
  const firstLines: FirstLines = new Map();
  const askedFor = rows.flatMap(({ extensionNumber }) => extensionNumber ?? []);
  const reserved = new Set([...context.takenNumbers, ...askedFor]);
  const freeNumbers = freeExtensionNumbers(reserved, context.company.country);

  function reject({ line, displayName }: ImportRow, problem: string): void {
    plan.bad.push({ line, label: displayName, problem });
  }

  function accept(row: ImportRow, { displayName, role }: User | ImportRow): void {
    const extensionNumber = row.extensionNumber ?? freeNumbers.next().value;
    if (!extensionNumber) return reject(row, 'No extension numbers are left.');
    firstLines.set(extensionNumber, row.line);
    plan.ready.push({ ...row, displayName, role, extensionNumber });
  }

  for (const row of rows) {
    const problem = problemWith(row, context, firstLines);
    if (problem) {
      reject(row, problem);
      continue;
    }
    const user = context.usersByEmail.get(row.email);
    firstLines.set(row.email, row.line);
    if (user?.extensionId) plan.alreadyHere.push(row);
    else accept(row, user ?? row);
  }
  return plan;
}
