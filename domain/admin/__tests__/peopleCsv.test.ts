// ─── Test: reading a list of people as spreadsheets save it ──────────────────

import fc from 'fast-check';
import Papa from 'papaparse';

import { readPeopleCsv } from '../peopleCsv';

const read = (text: string) => readPeopleCsv(Buffer.from(text));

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
  ['a mailto link', PLAIN.replace('zoe@', 'mailto:zoe@')],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual({ rows: [expect.objectContaining(ZOE)], bad: [] });
});

test.each(['1201.0', '"1,201"', '"1.201,00"', "'1201", '"=""1201"""', 'Ext. 1201', 'x1201'])(
  'reads the extension %s as 1201',
  (spelling) => expect(read(PLAIN.replace('1201', spelling)).rows).toMatchObject([ZOE]),
);

test.each([
  ['Name,Surname', 'Liam,Li', 'Liam Li'],
  ['Name,Surname', 'Ali,Ali', 'Ali Ali'],
  ['Name,First name', 'Johnson,John', 'John Johnson'],
  ['Name,Surname', 'Zoë Lind,LIND', 'Zoë Lind'],
  ['Display name,First name,Last name', 'Dr Zoë Lind,Zoë,Lind', 'Dr Zoë Lind'],
  ['Display name,First name,Last name', 'Sukarno,Sukarno,', 'Sukarno'],
  ['Display name,First name,Last name', '田中芽衣,芽衣,田中', '田中芽衣'],
])('under %s, %s is %s', (headings, cells, displayName) => {
  const { rows } = read(`${headings},Email\n${cells},someone@alder.example`);
  expect(rows).toMatchObject([{ displayName }]);
});

test('only "admin" makes an admin, since a Role column may hold job titles', () => {
  const roles = ['ADMIN', 'Admin assistant', 'Sales manager', ''];
  const lines = roles.map((role, index) => `Sam,sam${index}@alder.example,${role}`);
  const { rows } = read(['Name,Email,Role', ...lines].join('\n'));
  expect(rows.map(({ role }) => role)).toEqual(['admin', 'employee', 'employee', 'employee']);
});

test('names each bad row by its number in the spreadsheet', () => {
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
  const { rows, bad } = read(lines.join('\n'));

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
  ['UTF-16', Buffer.from(`\uFEFF${PLAIN}`, 'utf16le'), 'CSV UTF-8'],
  ['no header', Buffer.from('Zoë Lind,zoe@alder.example'), 'row of headings'],
  ['only a header', Buffer.from('Name,Email\n'), 'nobody under the headings'],
  ['two e-mail columns', Buffer.from('Name,Email,E-mail\nA,a@b.example,c@d.example'), 'same thing'],
  [
    'an unclosed quote',
    Buffer.from(`${PLAIN}\n"Jo,jo@alder.example\nAl,al@alder.example`),
    'Row 3',
  ],
  ['5,001 people', Buffer.from(PLAIN + '\nJo,jo@alder.example'.repeat(5000)), '5,000'],
])('refuses a whole file with %s', (_, bytes, advice) => {
  expect(() => readPeopleCsv(bytes)).toThrow(advice);
});

test('any names survive any separator', () => {
  const name = fc.stringMatching(/^[A-ZÉØ][a-zñ,;|"’-]{0,8}[a-z]( [A-Z][a-zü]{1,8})?$/);
  const delimiter = fc.constantFrom(',', ';', '\t', '|');
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), delimiter, (names, delimiter) => {
      const people = names.map((Name, index) => ({ Name, Email: `p${index}@alder.example` }));
      const { rows } = read(Papa.unparse(people, { delimiter }));
      expect(rows.map(({ displayName }) => displayName)).toEqual(names);
    }),
  );
});
