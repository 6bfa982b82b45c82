// ─── Domain: finding words in a message, in any script ───────────────────────

import { foldText } from '../search';
import type { Span } from './links';

export interface TextPiece {
  text: string;
  isMatch: boolean;
}

/** Scripts that put no space between words, or that join endings on to them. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}ー]`;
const IS_UNSPACED = new RegExp(UNSPACED, 'u');
const WORD = new RegExp(String.raw`${UNSPACED}+|(?:(?!${UNSPACED})[\p{L}\p{N}])+`, 'gu');

/** Not every length, because a message's keys travel with it. */
const PREFIX_LENGTHS = [2, 3, 4, 6, 8];
const LEAD_IN_LENGTH = 24;

function lettersOf(text: string): string[] {
  return [...text.normalize('NFC')];
}

/** Letters are folded one by one, so that a match can be traced back to the text as written. */
function foldLetter(letter: string): string {
  return foldText(letter).normalize('NFC').replace('ς', 'σ');
}

function wordsIn(text: string): { word: string; at: number }[] {
  const folded = lettersOf(text).map(foldLetter).join('');
  return [...folded.matchAll(WORD)].map((match) => ({ word: match[0], at: match.index }));
}

function distinctWordsIn(text: string): string[] {
  return [...new Set(wordsIn(text).map(({ word }) => word))];
}

function pairsOf(letters: string[]): string[] {
  return letters.slice(1).map((letter, before) => `${letters[before]}${letter}`);
}

function prefixesOf(letters: string[]): string[] {
  const lengths = PREFIX_LENGTHS.filter((length) => length <= letters.length);
  return lengths.map((length) => letters.slice(0, length).join(''));
}

/** What a text is filed under, since Firestore matches only whole array items. */
export function keysToStore(text: string): string[] {
  const keys = distinctWordsIn(text).flatMap((word) => {
    const letters = [...word];
    if (letters.length === 1) return word;
    return IS_UNSPACED.test(word) ? [...letters, ...pairsOf(letters)] : prefixesOf(letters);
  });
  return [...new Set(keys)];
}

/** Longest first. A text that matches the search is filed under every one of them. */
export function keysToLookUp(search: string): string[] {
  const keys = distinctWordsIn(search).flatMap((word) => {
    const letters = [...word];
    if (letters.length === 1) return word;
    return IS_UNSPACED.test(word) ? pairsOf(letters) : prefixesOf(letters).slice(-1);
  });
  return [...new Set(keys)].sort((a, b) => b.length - a.length);
}

/** A term finds the start of a word, or any part of unspaced text. A lone letter finds itself. */
function offsetsOf(term: string, word: string): number[] {
  if (IS_UNSPACED.test(term)) {
    return [...word.matchAll(new RegExp(term, 'gu'))].map(({ index }) => index);
  }
  return word === term || ([...term].length > 1 && word.startsWith(term)) ? [0] : [];
}

/** For each word of the search, where the folded text has it. */
function spansOfTerms(text: string, search: string): Span[][] {
  const words = wordsIn(text);
  return distinctWordsIn(search).map((term) =>
    words
      .flatMap(({ word, at }) => offsetsOf(term, word).map((offset) => at + offset))
      .map((start) => ({ start, end: start + term.length })),
  );
}

export function hasEveryWord(text: string, search: string): boolean {
  const found = spansOfTerms(text, search);
  return found.length > 0 && found.every((spans) => spans.length > 0);
}

export function splitAtMatches(text: string, search: string): TextPiece[] {
  const spans = spansOfTerms(text, search).flat();
  const pieces: TextPiece[] = [];
  let position = 0;
  for (const letter of lettersOf(text)) {
    const [from, to] = [position, position + foldLetter(letter).length];
    const isMatch = spans.some(({ start, end }) => start < to && from < end);
    const last = pieces.at(-1);
    // An accent folds to nothing, and stays with its letter.
    if (last && (from === to || last.isMatch === isMatch)) last.text += letter;
    else pieces.push({ text: letter, isMatch });
    position = to;
  }
  return pieces;
}

/** The text from shortly before its first match. */
export function fromFirstMatch(text: string, search: string): string {
  const [first, ...rest] = splitAtMatches(text, search);
  if (!first || first.isMatch || rest.length === 0) return text;

  const leadIn = [...first.text].slice(-LEAD_IN_LENGTH).join('');
  if (leadIn === first.text) return text;
  return `…${leadIn.replace(/^\S*\s/, '')}${rest.map((piece) => piece.text).join('')}`;
}
