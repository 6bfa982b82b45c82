// ─── Test: fields take what people paste into them ───────────────────────────

import { callControlOperations } from '../api/callControl';
import { readMeetingReference } from '../meetings/joining';
import { emailField, extensionNumberField, nameField } from '../schemas/fields';
import { pinField } from '../schemas/voicemail';

const mobileCodeIn = (code: string) =>
  callControlOperations.confirmMobileCode.input.safeParse({ code }).data?.code;

test.each([
  " O'Neil@Alder.example\n",
  'o’neil@alder.example',
  "Jo O'Neil <o'neil@alder.example>",
  `"o'neil@alder.example" <o'neil@alder.example>; `,
  "mailto:o'neil@alder.example?subject=Hello",
  "o'neil@alder.example.",
  "\u202ao'neil＠alder.example\u202c",
])('%j is an e-mail address', (text) => {
  expect(emailField.parse(text)).toBe("o'neil@alder.example");
});

test.each([
  'jo@alder.example, al@alder.example',
  'jo@alder.example; Al <al@alder.example>',
  'Jo <jo@alder.example>; Al <al@alder.example>',
])('neither address is picked from %j', (text) => {
  expect(emailField.safeParse(text).success).toBe(false);
});

test.each(['Ext. 101', 'x101', '１０１', '١٠١', '\u202a101\u202c'])(
  '%j is extension 101',
  (text) => {
    expect(extensionNumberField.parse(text)).toBe('101');
  },
);

test.each([
  '048 213',
  '048-213',
  '٠٤٨٢١٣',
  '\u202a048213\u202c',
  '048213 is your Dialfinch code. It expires in 10 minutes.',
])('%j holds the texted code', (text) => expect(mobileCodeIn(text)).toBe('048213'));

test.each(['04821', '0482137', '048 213 7', 'o48213', '048213 or 551902'])(
  'no code is guessed from %j',
  (text) => expect(mobileCodeIn(text)).toBeUndefined(),
);

test('a meeting’s ID is found beside its dial-in number', () => {
  const text = 'Meeting ID: 5284 0173\nOr call 0306 999 0300.\nAccess code: 5284 0173#';
  expect(readMeetingReference(text)).toEqual({ code: '52840173' });
});

test('a PIN is stored as the keys that a caller will press', () => {
  expect(pinField.parse('٧٣٩٢٠٤ ')).toBe('739204');
});

test('a name loses invisible marks, and cannot consist of them', () => {
  expect(nameField.parse('\u202aZoë Lind\u202c')).toBe('Zoë Lind');
  expect(nameField.safeParse('\u200b').success).toBe(false);
});
