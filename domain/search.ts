// ─── Domain: finding people by any part of a name, or by keypad letters ──────

export const MAX_KEY_LENGTH = 8;

/** Letters that have no accent to strip, spelled as people type them on a plain keyboard. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const TWO_LETTER_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

const KEYPAD_LETTERS: Record<string, string> = {
  2: 'abc',
  3: 'def',
  4: 'ghi',
  5: 'jkl',
  6: 'mno',
  7: 'pqrs',
  8: 'tuv',
  9: 'wxyz',
};

const DIGIT_OF_LETTER = new Map<string, string>(
  Object.entries(KEYPAD_LETTERS).flatMap(([digit, letters]) =>
    [...letters].map((letter): [string, string] => [letter, digit]),
  ),
);

/** Lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Sorts as people expect, whatever the case or accents: Firestore compares only code points. */
export function sortKeyOf(name: string): string {
  return foldedWords(name).join(' ');
}

export function byName(a: { name: string }, b: { name: string }): number {
  return a.name.localeCompare(b.name);
}

/** The text's words in each way that people type them: Müller is also Mueller, and the reverse. */
export function spellingsOf(text: string): string[][] {
  const lower = text.normalize().toLowerCase();
  const spellings = [
    lower,
    lower.replace(/[äöüøå]/g, (letter) => TWO_LETTER_SPELLINGS[letter] ?? letter),
    lower.replace(/([aou])e/g, '$1'),
  ];
  return [...new Set(spellings)].map(foldedWords);
}

/** From each word to the end with no spaces, since De Santis is also typed as one word. */
function joinedFromEachWord(words: string[]): string[] {
  return words.map((_, start) => words.slice(start).join(''));
}

export function matchesSearch(text: string, search: string): boolean {
  const spellings = spellingsOf(text);
  const [words, joined] = [spellings.flat(), spellings.flatMap(joinedFromEachWord)];
  return foldedWords(search).every(
    (typed) =>
      words.some((word) => word.includes(typed)) || joined.some((run) => run.startsWith(typed)),
  );
}

export function prefixesOf(letters: string[]): string[] {
  return letters.slice(0, MAX_KEY_LENGTH).map((_, last) => letters.slice(0, last + 1).join(''));
}

/** Every short run of letters in the text, since Firestore matches only whole array items. */
export function searchKeysFor(text: string): string[] {
  const spellings = spellingsOf(text);
  const withinWords = spellings
    .flat()
    .flatMap((word) => [...word].flatMap((_, start, letters) => prefixesOf(letters.slice(start))));
  const acrossWords = spellings.flatMap(joinedFromEachWord).flatMap((run) => prefixesOf([...run]));
  return [...new Set([...withinWords, ...acrossWords])];
}

/** The most selective key to look up. `matchesSearch` then checks the rest of the search. */
export function searchKeyOf(search: string): string | undefined {
  const [longest = ''] = foldedWords(search).sort((a, b) => b.length - a.length);
  return prefixesOf([...longest]).at(-1);
}

/** Whether everything that matches the search is among what the key looks up. */
export function keyCovers(key: string, search: string): boolean {
  return foldedWords(search).some((word) => word.startsWith(key));
}

/** The keypad digits of a text's plain lower-case letters. */
export function keypadDigitsOf(text: string): string {
  return [...text].flatMap((letter) => DIGIT_OF_LETTER.get(letter) ?? []).join('');
}

/** The keypad digits that spell a name from the start of any of its words. */
export function keypadKeysFor(name: string): string[] {
  const keys = joinedFromEachWord(foldedWords(name)).flatMap((run) =>
    prefixesOf([...keypadDigitsOf(run)]),
  );
  return [...new Set(keys)];
}

export function keypadKeyOf(digits: string): string {
  return digits.slice(0, MAX_KEY_LENGTH);
}
