// ─── Test: reading a list of people as spreadsheets save it ──────────────────

import fc from 'fast-check';
import Papa from 'papaparse';

import { findHeadings } from '#domain/import/listColumns';
import { PEOPLE_LIST, readPeople } from '#domain/admin/peopleList';
import { workbook } from '#test/support/workbook';
import { readSpreadsheet } from '../spreadsheets';

async function read(file: string | Buffer) {
  const table = await readSpreadsheet(Buffer.from(file), PEOPLE_LIST);
  return readPeople(table, findHeadings(table, PEOPLE_LIST));
}

const ZOE = { displayName: 'Zoë Lind', email: 'zoe@alder.example', extensionNumber: '1201' };
const PLAIN = 'Name,Email,Extension\nZoë Lind,zoe@alder.example,1201';

test.each([
  ['commas', PLAIN],
  [
    'semicolons, a byte-order mark and CRLF',
    `\uFEFF${PLAIN.replaceAll(',', ';').replace('\n', '\r\n')}`,
  ],
  ['tabs and bare carriage returns', PLAIN.replaceAll(',', '\t').replace('\n', '\r')],
  ['Excel’s separator line', `sep=;\n${PLAIN.replaceAll(',', ';')}`],
  [
    'a title with commas, and empty rows',
    `Staff, by team, 2027\n;;\n${PLAIN.replaceAll(',', ';')}\n;;\n\n`,
  ],
  ['a repeated header', `${PLAIN}\nName,Email,Extension`],
  [
    'other headings and order',
    'EXT. NO,Team, E-Mail Address ,Full name (legal)\n1201,Sales,ZOE@Alder.example , Zoë  Lind',
  ],
  ['first and last names', 'Surname,Forename,Email,Ext\nLind,Zoë,zoe@alder.example,1201'],
  ['“Name” beside “Surname”', 'Name,Surname,Email,Ext\nZoë,Lind,zoe@alder.example,1201'],
  [
    'a work address beside another',
    'Name,Email,Work email,Ext\nZoë Lind,z@home.example,zoe@alder.example,1201',
  ],
  ['decomposed accents', PLAIN.normalize('NFD')],
  ['an address copied from Outlook', PLAIN.replace('zoe@alder.example', 'Zoë <zoe@alder.example>')],
  ['Excel’s Unicode text', Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  ['3CX’s export', 'Number,FirstName,LastName,EmailAddress\n1201,Zoë,Lind,zoe@alder.example'],
  ['FreePBX’s export', 'extension,name,email,voicemail_email\n1201,Zoë Lind,,zoe@alder.example'],
  ['Microsoft’s export', 'Display name,User principal name,Ext\nZoë Lind,zoe@alder.example,1201'],
  [
    'Google’s export',
    'Name,E-mail 1 - Label,E-mail 1 - Value,Ext\nZoë Lind,Work,zoe@alder.example,1201',
  ],
  ['addresses under an unknown heading', PLAIN.replace('Email', 'Courriel')],
  ['a mailto link', PLAIN.replace('zoe@', 'mailto:zoe@')],
])('reads %s', async (_, text) => {
  expect(await read(text)).toEqual({ rows: [expect.objectContaining(ZOE)], bad: [] });
});

test.each(['1201.0', '"1,201"', '"1.201,00"', "'1201", '"=""1201"""', 'Ext. 1201', 'x1201'])(
  'reads the extension %s as 1201',
  async (spelling) =>
    expect((await read(PLAIN.replace('1201', spelling))).rows).toMatchObject([ZOE]),
);

test.each([
  ['Name,Surname', 'Liam,Li', 'Liam Li'],
  ['Name,Surname', 'Ali,Ali', 'Ali Ali'],
  ['Name,First name', 'Johnson,John', 'John Johnson'],
  ['Name,Surname', 'Zoë Lind,LIND', 'Zoë Lind'],
  ['Display name,First name,Last name', 'Dr Zoë Lind,Zoë,Lind', 'Dr Zoë Lind'],
  ['Display name,First name,Last name', 'Sukarno,Sukarno,', 'Sukarno'],
  ['Display name,First name,Last name', '田中芽衣,芽衣,田中', '田中芽衣'],
])('under %s, %s is %s', async (headings, cells, displayName) => {
  const { rows } = await read(`${headings},Email\n${cells},someone@alder.example`);
  expect(rows).toMatchObject([{ displayName }]);
});

test('only "admin" makes an admin, since a Role column may hold job titles', async () => {
  const roles = ['ADMIN', 'Admin assistant', 'Sales manager', ''];
  const lines = roles.map((role, index) => `Sam,sam${index}@alder.example,${role}`);
  const { rows } = await read(['Name,Email,Role', ...lines].join('\n'));
  expect(rows.map(({ role }) => role)).toEqual(['admin', 'employee', 'employee', 'employee']);
});

test('names each bad row by its number in the spreadsheet', async () => {
  const lines = [
    'Our staff',
    'Email,Ext,Name',
    'sam@alder.example,201,"Sam\nOkoro"',
    '',
    'jo@,202,Jo Baird',
    'al@alder.example,7,Al Finch',
    'anon@alder.example,204,',
    'priya@alder.example,205,Nair, Priya',
    'zoe@alder.example,206,ZoÃ« Lind',
  ];
  const { rows, bad } = await read(lines.join('\n'));

  expect(rows).toMatchObject([{ line: 3, displayName: 'Sam Okoro' }]);
  expect(bad.map(({ line, problem }) => `${line}: ${problem}`)).toEqual([
    '5: “jo@” isn’t an e-mail address.',
    '6: “7” can’t be an extension. Use 3 to 5 digits.',
    '7: The name is missing.',
    '8: It has more columns than there are headings.',
    '9: Some letters in the name are garbled. Type it again.',
  ]);
});

test.each([
  ['Windows-1252', Buffer.from(PLAIN, 'latin1'), 'CSV UTF-8'],
  ['no people', Buffer.from('Apples,3\nPears,4'), 'no names or e-mail'],
  ['a damaged workbook', Buffer.from('PK\x03\x04 and no more'), 'can’t be read'],
  ['only a header', Buffer.from('Name,Email\n'), 'nobody under the headings'],
  [
    'an unclosed quote',
    Buffer.from(`${PLAIN}\n"Jo,jo@alder.example\nAl,al@alder.example`),
    'Row 3',
  ],
  ['5,001 people', Buffer.from(PLAIN + '\nJo,jo@alder.example'.repeat(5000)), '5,000'],
])('refuses a whole file with %s', async (_, bytes, advice) => {
  await expect(read(bytes)).rejects.toThrow(advice);
});

test('reads the sheet of a workbook that has the people, and no broken formula as a name', async () => {
  const people = [
    ['Name', 'Email', 'Extension'],
    ['Zoë Lind', 'zoe@alder.example', 1201],
    ['#REF!', 'gone@alder.example', 1202],
  ];
  const { rows, bad } = await read(await workbook([['Read me first']], people));

  expect(rows).toMatchObject([ZOE]);
  expect(bad).toMatchObject([{ line: 3 }]);
});

test.each(['#REF!', '#N/A', 'Zoë #BEZUG!', 'Err:502'])('%s is not a name', async (name) => {
  const { bad } = await read(PLAIN.replace('Zoë Lind', name));
  expect(bad).toMatchObject([{ problem: expect.stringContaining('broken formula') }]);
});

test('a list with no headings loses no row, and is read by the columns that the admin chose', async () => {
  const table = await readSpreadsheet(Buffer.from('Zoë Lind,zoe@alder.example,1201'), PEOPLE_LIST);
  expect(findHeadings(table, PEOPLE_LIST)).toEqual({ line: 0, columns: { email: 1 } });

  const columns = { fullName: 0, email: 1, extension: 2 };
  expect(readPeople(table, { line: 0, columns }).rows).toMatchObject([ZOE]);
});

test('any names survive any separator', async () => {
  const name = fc.stringMatching(/^[A-ZÉØ][a-zñ,;|"’-]{0,8}[a-z]( [A-Z][a-zü]{1,8})?$/);
  const delimiter = fc.constantFrom(',', ';', '\t', '|');
  await fc.assert(
    fc.asyncProperty(fc.array(name, { minLength: 1 }), delimiter, async (names, delimiter) => {
      const people = names.map((Name, index) => ({ Name, Email: `p${index}@alder.example` }));
      const { rows } = await read(Papa.unparse(people, { delimiter }));
      expect(rows.map(({ displayName }) => displayName)).toEqual(names);
    }),
  );
});
