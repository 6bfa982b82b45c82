// ─── Test: finding words in a message ────────────────────────────────────────

import fc from 'fast-check';

import {
  fromFirstMatch,
  hasEveryWord,
  keysToLookUp,
  keysToStore,
  splitAtMatches,
} from '../wordSearch';

const marked = (text: string, search: string) =>
  splitAtMatches(text, search)
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('');

test.each([
  ['The oak arrives', 'OAK', 'The [oak] arrives'],
  ['Delivery of the oak', 'oak deliv', '[Deliv]ery of the [oak]'],
  ['Zoë’s café', "zoe's CAFE", '[Zoë’s] [café]'],
  ['Cafe\u0301 at ten', 'café', '[Café] at ten'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['Η οδός', 'ΟΔΟΣ', 'Η [οδός]'],
  ['İstanbul', 'istanbul', '[İstanbul]'],
  ['🎉 order 7, not 70', '7 order', '🎉 [order] [7], not 70'],
  ['明日の会議室は三階です', '会議室', '明日の[会議室]は三階です'],
  ['请发PDF给我', 'pdf 发', '请[发PDF]给我'],
  ['회의는 내일입니다', '회의', '[회의]는 내일입니다'],
  ['ประชุมพรุ่งนี้', 'พรุ่งนี้', 'ประชุม[พรุ่งนี้]'],
])('“%s” is found by “%s”', (text, search, shown) => {
  expect(hasEveryWord(text, search)).toBe(true);
  expect(keysToStore(text)).toEqual(expect.arrayContaining(keysToLookUp(search)));
  expect(marked(text, search)).toBe(shown);
});

test.each([
  ['A cloak', 'oak'],
  ['The oak arrives', 'oak walnut'],
  ['会社の議事録', '会議'],
  ['Anything', '?!'],
])('“%s” is not found by “%s”', (text, search) => {
  expect(hasEveryWord(text, search)).toBe(false);
});

test('a text that matches is filed under every key that the search might look up', () => {
  const unit = fc.constantFrom(...'abÉß1 会議회ุป-');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30 }),
      fc.nat(10),
      fc.nat(12),
      (text, start, length) => {
        const search = text.slice(start, start + length);
        fc.pre(hasEveryWord(text, search));
        expect(keysToStore(text)).toEqual(expect.arrayContaining(keysToLookUp(search)));
      },
    ),
  );
});

test('an excerpt starts at a word shortly before the match', () => {
  const text = 'We spoke for a long while this morning, and they have settled on oak';
  expect(fromFirstMatch(text, 'oak')).toBe('…they have settled on oak');
  expect(fromFirstMatch(text, 'spoke')).toBe(text);
});
