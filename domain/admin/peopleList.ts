// ─── Admin: the people in a list, read by its columns ────────────────────────

import type { Headings, Table } from '../import/listColumns';
import { NAME_COLUMNS, EMAIL_COLUMN, type ListFormat } from '../import/listFormat';
import {
  emailProblem,
  nameProblem,
  readList,
  type CellOf,
  type ReadList,
} from '../import/listRows';
import { extensionIn } from '../pasted';
import { emailField } from '../schemas/fields';
import { importRowSchema, type ImportRow } from './importPlan';

type Person = Omit<ImportRow, 'line'>;

export const PEOPLE_LIST: ListFormat = {
  columns: {
    ...NAME_COLUMNS,
    email: EMAIL_COLUMN,
    extension: {
      title: 'Extension',
      // 3CX heads its extensions "Number".
      headings: [
        /^(phone|telephone|tel|desk|office|work)?ext(n|ension)?(no|num|number)?$/,
        /^number$/,
      ],
    },
    role: { title: 'Role', headings: [/^(user|account)?(role|access|permissions?)$/] },
  },
  nameColumns: ['fullName', 'firstName'],
  keyColumns: ['email'],
  isKeyValue: (cell) => cell.includes('@') && emailField.safeParse(cell).success,
  keysText: 'e-mail addresses',
};

const personSchema = importRowSchema.omit({ line: true });

/** A spreadsheet may have formatted it as an amount: "1,201.00". */
function extensionInCell(cell: string): string | null {
  if (/^(|-|–|—|n\/a|none|null)$/i.test(cell)) return null;
  return extensionIn(cell)
    .replace(/[.,]0{1,2}$/, '')
    .replace(/^(\d{1,2})[.,'’\s](\d{3})$/, '$1$2');
}

function readPerson(displayName: string, cellOf: CellOf): Person | string {
  const parsed = personSchema.safeParse({
    displayName,
    email: cellOf('email'),
    // A "Role" column often holds job titles, and those make ordinary employees.
    role: /^admin(istrator)?$/i.test(cellOf('role')) ? 'admin' : 'employee',
    extensionNumber: extensionInCell(cellOf('extension')),
  });
  if (parsed.success) return parsed.data;

  const field = parsed.error.issues[0]?.path[0];
  if (field === 'extensionNumber') {
    return `“${cellOf('extension')}” can’t be an extension. Use 3 to 5 digits.`;
  }
  return field === 'email' ? emailProblem(cellOf('email')) : nameProblem(displayName);
}

export function readPeople(table: Table, headings: Headings): ReadList<Person> {
  return readList(table, headings, readPerson);
}
