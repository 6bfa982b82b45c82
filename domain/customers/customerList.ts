// ─── Customers: reading them from a spreadsheet, and writing one ─────────────

import type { Headings, Table } from '../import/listColumns';
import { EMAIL_COLUMN, NAME_COLUMNS, type ListFormat } from '../import/listFormat';
import {
  emailProblem,
  nameProblem,
  readList,
  type CellOf,
  type ReadList,
} from '../import/listRows';
import { MAX_CUSTOMER_NUMBERS, MAX_DETAIL_LENGTH, type CustomerDetails } from '../model/customer';
import { MAX_NAME_LENGTH } from '../model/user';
import { customerSchema } from '../schemas/customer';
import { typedNumber } from '../typedNumber';

const PHONE = '((tele)?phone|tel)';
const NUMBER = '(no|num|numbers?)?';
const NUMBER_COLUMNS: ListFormat['keyColumns'] = ['phone', 'mobile', 'otherPhones', 'fax'];

/** Google Contacts parts a cell's numbers with three colons. */
const BETWEEN_NUMBERS = /:::|[,;|\n]|\s(?:\/|or)\s/;
/** What a spreadsheet makes of a long number: 4.47701E+11. */
const ROUNDED = /^\d[.,]\d+E\+\d+$/i;

function headingsLike(...patterns: string[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(`^${pattern}${NUMBER}$`));
}

export const CUSTOMER_LIST: ListFormat = {
  columns: {
    ...NAME_COLUMNS,
    organisation: {
      title: 'Organisation',
      headings: [/^(organi[sz]ation|company|business|firm)1?(name)?$/, /^accountname$/],
    },
    phone: {
      title: 'Phone',
      headings: headingsLike(
        `(business|work|office|main|primary|contact)?${PHONE}`,
        `${PHONE}1(value)?`,
        '(contact)?number',
      ),
    },
    mobile: { title: 'Mobile', headings: headingsLike(`(mobile|mob|cell)${PHONE}?`) },
    otherPhones: {
      title: 'Other phones',
      headings: headingsLike(
        `(other|home|alt|alternative)${PHONE}s?`,
        `${PHONE}2(value)?`,
        'landline',
      ),
    },
    fax: { title: 'Fax', headings: headingsLike('(business|work)?fax') },
    email: EMAIL_COLUMN,
    detail: { title: 'Detail', headings: [/^(details?|notes?|comments?|description)$/] },
  },
  nameColumns: ['fullName', 'firstName', 'organisation'],
  keyColumns: NUMBER_COLUMNS,
  isKeyValue: (cell) => /^\s*\(?[+0](?:[\s().-]*\d){8,16}\s*$/.test(cell),
  keysText: 'phone numbers',
};

function numberProblem(written: string, reason: string | undefined): string {
  return ROUNDED.test(written)
    ? `The spreadsheet has cut a number to “${written}”. Format its column as Text, and type it again.`
    : `“${written}” can’t be used. ${reason}`;
}

function problemWith(
  field: PropertyKey | undefined,
  { name, numbers, email }: CustomerDetails,
): string {
  switch (field) {
    case 'numbers':
      return numbers.length > 0
        ? `It has more than ${MAX_CUSTOMER_NUMBERS} numbers.`
        : 'The phone number is missing.';
    case 'organisation':
      return `The organisation is longer than ${MAX_NAME_LENGTH} characters.`;
    case 'detail':
      return `The detail is longer than ${MAX_DETAIL_LENGTH} characters.`;
    case 'email':
      return emailProblem(email);
    default:
      return nameProblem(name);
  }
}

export function readCustomers(
  table: Table,
  headings: Headings,
  country: string,
): ReadList<CustomerDetails> {
  const numberField = typedNumber(country);

  function readCustomer(name: string, cellOf: CellOf): CustomerDetails | string {
    const numbers: string[] = [];
    for (const written of NUMBER_COLUMNS.flatMap((column) =>
      cellOf(column).split(BETWEEN_NUMBERS),
    )) {
      if (!/\p{N}/u.test(written)) continue;
      const number = numberField.safeParse(written);
      if (!number.success) return numberProblem(written.trim(), number.error.issues[0]?.message);
      numbers.push(number.data);
    }

    // A firm that is listed without a contact goes by its own name.
    const organisation = cellOf('organisation');
    const names = name ? { name, organisation } : { name: organisation, organisation: '' };
    const details = { ...names, numbers, email: cellOf('email'), detail: cellOf('detail') };
    const parsed = customerSchema.safeParse(details);
    return parsed.data ?? problemWith(parsed.error?.issues[0]?.path[0], details);
  }

  return readList(table, headings, readCustomer);
}

/** Importing this table gives the same customers back. */
export function customerTable(customers: CustomerDetails[]): Table {
  return [
    ['Name', 'Organisation', 'Phone', 'Other phones', 'E-mail', 'Detail'],
    ...customers.map(({ name, organisation, numbers: [main = '', ...others], email, detail }) => [
      name,
      organisation,
      main,
      others.join(' / '),
      email,
      detail,
    ]),
  ];
}
