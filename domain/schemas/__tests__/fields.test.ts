// ─── Test: the shared text fields, and the wording of refusals ───────────────

import fc from 'fast-check';
import { z } from 'zod';

import { operations } from '../../api/catalogue';
import { lineField, nameField, paragraphsField } from '../fields';

test.each([
  ['Robin\0Hale', 'Robin Hale'],
  [' Robin\r\n\u2028Hale\u0085', 'Robin Hale'],
  ['Robin \uD83D', 'Robin'],
  ['\uDE00Robin 😀', 'Robin 😀'],
])('the name %j is saved as %j', (typed, saved) => expect(nameField.parse(typed)).toBe(saved));

test('paragraphs keep their line breaks and tabs, and no other control character', () => {
  expect(paragraphsField(50).parse('One\0\r\n\tTwo\uD83D\u001B ')).toBe('One\n\tTwo');
});

test('whatever a text field gives can be encoded, and is unchanged when checked again', () => {
  const units = fc.constantFrom(...'a \0\n\u200B\u0301', '\uD83D', '\uDE00');
  fc.assert(
    fc.property(fc.string({ unit: units }), (typed) => {
      for (const field of [lineField(100), paragraphsField(100)]) {
        const saved = field.parse(typed);
        expect(encodeURIComponent(saved)).not.toContain('%00');
        expect(field.parse(saved)).toBe(saved);
      }
    }),
  );
});

test.each([
  [z.string().max(1000), 'x'.repeat(1001), 'Use at most 1,000 characters.'],
  [z.string().min(1), '', 'Fill this in.'],
  [z.array(z.number()).max(1), [1, 2], 'Choose at most 1.'],
  [z.number().min(5), 4, 'Enter 5 or more.'],
  [z.number().int(), 1.5, 'Enter a whole number.'],
  [z.enum(['a', 'b']), 'c', 'Choose one of the options.'],
])('a schema with no message of its own speaks plainly: %#', (schema, input, message) => {
  expect(schema.safeParse(input).error?.issues[0]?.message).toBe(message);
});

test('no operation refuses in the library’s words', () => {
  const messages = Object.values(operations).flatMap(({ input }) =>
    [undefined, 'x'.repeat(6000), -1.5, [{}]].flatMap((value) => {
      const everyField = new Proxy({}, { get: () => value, has: () => true });
      return input.safeParse(everyField).error?.issues.map(({ message }) => message) ?? [];
    }),
  );
  expect(messages.length).toBeGreaterThan(100);
  expect(messages.filter((message) => /^(Invalid|Too) |expected/.test(message))).toEqual([]);
});
