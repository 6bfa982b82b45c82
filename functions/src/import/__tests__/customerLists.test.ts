// ─── Test: lists of customers, read and written ──────────────────────────────

import Papa from 'papaparse';

import { toCsv } from '#domain/csv';
import { CUSTOMER_LIST, customerTable, readCustomers } from '#domain/customers/customerList';
import { findHeadings } from '#domain/import/listColumns';
import { readSpreadsheet } from '../spreadsheets';

const [MOBILE, OFFICE] = ['+447700900123', '+442079460555'];
const ZOE = { name: 'Zoë Lind', organisation: 'Alder', numbers: [OFFICE, MOBILE] };

async function read(file: string) {
  const table = await readSpreadsheet(Buffer.from(file), CUSTOMER_LIST);
  return readCustomers(table, findHeadings(table, CUSTOMER_LIST), 'GB');
}

test.each([
  ['plain headings', 'Name,Company,Tel,Mobile\nZoë Lind,Alder,020 7946 0555,07700 900123'],
  ['lost zeros and pluses', 'Customer;Firm;Phone no;Cell\nZoë Lind;Alder;2079460555;447700900123'],
  [
    'two numbers in a cell',
    'Name,Company,Phone,Fax\nZoë Lind,Alder,"020 7946 0555, 07700 900123",n/a',
  ],
  [
    'a number given twice',
    `Name,Company,Phone,Mobile,Fax\nZoë Lind,Alder,${OFFICE},${MOBILE},020 7946 0555`,
  ],
  [
    'Outlook’s headings',
    `First Name,Last Name,Company,Business Fax,Business Phone,Home Phone,Mobile Phone\nZoë,Lind,Alder,,${OFFICE},,${MOBILE}`,
  ],
  [
    'Google’s headings',
    `First Name,Last Name,Organization Name,Phone 1 - Label,Phone 1 - Value\nZoë,Lind,Alder,Work,${OFFICE} ::: ${MOBILE}`,
  ],
])('%s', async (_, file) => {
  expect(await read(file)).toMatchObject({ rows: [ZOE], bad: [] });
});

test('a firm with no contact goes by its own name', async () => {
  const { rows } = await read(`Company,Phone\nAlder,${OFFICE}`);
  expect(rows).toMatchObject([{ name: 'Alder', organisation: '' }]);
});

test.each([
  ['Zoë,4.47701E+11,', 'Format its column as Text'],
  ['Zoë,,', 'The phone number is missing.'],
  ['Zoë,946 0555,', 'area code'],
  ['Zoë,999,', 'emergency'],
  [`,${MOBILE},`, 'The name is missing.'],
  [`Zoë,${MOBILE},zoe`, 'isn’t an e-mail address'],
])('the row “%s” says what is wrong', async (row, problem) => {
  const { bad } = await read(`Name,Phone,Email\n${row}`);
  expect(bad).toMatchObject([{ line: 2, problem: expect.stringContaining(problem) }]);
});

test('an export keeps text as text, and imports as it was', async () => {
  const customer = {
    name: '=HYPERLINK("x","Zoë")',
    organisation: '007',
    numbers: [MOBILE, OFFICE, '+12025550143'],
    email: 'zoe@alder.example',
    detail: '-10%, "net"; @home',
  };
  const csv = toCsv(customerTable([customer]));

  expect(csv.startsWith('\uFEFF')).toBe(true);
  expect(Papa.parse(csv).data[1]).toEqual([
    `'${customer.name}`,
    '="007"',
    `="${MOBILE}"`,
    `="${OFFICE} / +12025550143"`,
    customer.email,
    `'${customer.detail}`,
  ]);
  expect(await read(csv)).toEqual({ rows: [{ ...customer, line: 2 }], bad: [] });
});

test('figures are written bare, so that they can be added up', () => {
  expect(toCsv([['Calls', -3, null, 1.5]])).toBe('\uFEFF"Calls",-3,,1.5\r\n');
});
