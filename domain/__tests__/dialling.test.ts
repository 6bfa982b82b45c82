// ─── Test: reading dial strings ──────────────────────────────────────────────

import * as fc from 'fast-check';

import { readDialString } from '../dialling';
import { displayNumber, displayPartyNumber } from '../phoneDisplay';

const LONDON = '+442079460123';

test.each([
  '020 7946 0123',
  '(020) 7946-0123',
  '+44 (0)20 7946 0123',
  '(+44) 20 7946 0123',
  '0044 20 7946 0123',
  '+0044 20 7946 0123',
  '442079460123',
  '020\u00a07946\u202f0123\n',
  '\u202a+44 20 7946 0123\u202c',
  '020‑7946–0123',
  '020.7946.0123',
  '＋４４２０７９４６０１２３',
  '٠٢٠٧٩٤٦٠١٢٣',
  'tel:+44-20-7946-0123',
  'TEL://%2B44%2020%207946%C2%A00123',
  'tel:7946-0123;phone-context=+44-20',
  'Tel: 020 7946 0123,',
  'Tel. No: 020 7946 0123',
  'Office: 020 7946 0123',
  '☎️ 020 7946 0123',
  "'+442079460123",
])('%j is the London number', (text) => {
  expect(readDialString(text, 'GB')).toStrictEqual({ kind: 'external', e164: LONDON });
});

test.each([
  ['020 7946 0123 x204', '204'],
  ['020 7946 0123, Ext. 204', '204'],
  ['020 7946 0123 (extension 204)', '204'],
  ['020 7946 0123 #204', '204'],
  ['tel:+442079460123;ext=204', '204'],
  ['020 7946 0123,,1234#,1', ',,1234#,1'],
  ['020 7946 0123;55', ',55'],
  ['02079460123p55', ',55'],
  ['tel:+442079460123,99%23', ',99#'],
])('%j sends %j after answer', (text, postDial) => {
  expect(readDialString(text, 'GB')).toEqual({ kind: 'external', e164: LONDON, postDial });
});

test.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['011 44 20 7946 0123', 'US', LONDON],
  ['0044 20 7946 0123', 'US', LONDON],
  ['0011 44 20 7946 0123', 'AU', LONDON],
  ['1 (202) 555-0142', 'US', '+12025550142'],
])('%j dialled in %s is %s', (text, country, e164) => {
  expect(readDialString(text, country)).toEqual({ kind: 'external', e164 });
});

test.each([
  ['999', 'GB', 'emergency'],
  ['112', 'GB', 'emergency'],
  ['911', 'US', 'emergency'],
  ['000', 'AU', 'emergency'],
  ['17', 'FR', 'emergency'],
  ['110', 'DE', 'emergency'],
  ['110', 'GB', 'extension'],
  ['101', 'GB', 'extension'],
  ['20481', 'GB', 'extension'],
])('%s in %s is an %s', (number, country, kind) => {
  expect(readDialString(` tel:${number} `, country)).toEqual({ kind, number });
});

test.each([
  ['1-800-EXAMPLE', 'US', '+18003926753'],
  ['1-800-EXAMPLE', 'GB', '+18003926753'],
  ['(800) example', 'US', '+18003926753'],
  ['1-888-EXAMPLES', 'CA', '+18883926753'],
  ['0800 EXAMPLE', 'GB', '+448003926753'],
])('%s in %s spells %s', (text, country, e164) => {
  expect(readDialString(text, country)).toEqual({ kind: 'external', e164, isSpelled: true });
});

test.each(['(mobile)', '[Direct line]', '– work', 'home'])('a number may end in %s', (note) => {
  const read = readDialString(`020 7946 0123 ${note}`, 'GB');
  expect(read).toEqual({ kind: 'external', e164: '+442079460123' });
});

test.each([
  ['', 'Enter a number'],
  ['020 7946 O123', 'letters'],
  ['020 7946 0123 Tom', 'letters'],
  ['12', 'too few'],
  ['496 0123', 'area code'],
  ['020 7946 0123 / 020 7946 0124', 'too many'],
  ['call Priya', 'letters'],
  ['4.42079E+11', 'letters'],
  ['*21*02079460123#', 'digits only'],
  ['100%', 'digits only'],
  ['Ext. 112', 'digits only'],
  ['1'.repeat(500), 'too long'],
])('%j is refused, naming the cause', (text, cause) => {
  expect(readDialString(text, 'GB')).toEqual({
    kind: 'invalid',
    reason: expect.stringContaining(cause),
  });
});

test('whatever is typed, only digits and keys come out', () => {
  const typed = fc.tuple(fc.constantFrom('', LONDON), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(typed, (parts) => {
      const read = readDialString(parts.join(''), 'GB');
      return read.kind !== 'external' || /^\+\d+[\d*#,]*$/.test(read.e164 + (read.postDial ?? ''));
    }),
  );
});

test.each([
  [LONDON, '020 7946 0123'],
  ['+447700900123', '07700 900123'],
  ['+12025550142', '+1 202 555 0142'],
  ['101', 'Ext. 101'],
  ['', 'Withheld'],
])('%j shows as %j in the UK', (stored, shown) => {
  expect(displayNumber(stored, 'GB')).toBe(shown);
});

test('an extension can be dialled as the app shows it', () => {
  const shown = displayNumber('101', 'GB');
  expect(readDialString(shown, 'GB')).toEqual({ kind: 'extension', number: '101' });
});

test.each([
  ['111', 'NHS 111', '111'],
  ['111', 'Robin Hale', 'Ext. 111'],
  ['999', null, '999'],
])('a call to %s named %s shows %s', (number, name, shown) => {
  expect(displayPartyNumber(number, name, 'GB')).toBe(shown);
});
