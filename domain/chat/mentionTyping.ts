// ─── Domain: the mention being typed, and completing it ──────────────────────

import type { Mention } from '../model/chat';
import { matchesSearch } from '../search';
import type { Span } from './links';
import { SIGN } from './mentions';

export interface TypedMention extends Span {
  sign: '@' | '#';
  search: string;
}

export interface MentionOption {
  name: string;
  mention: Mention;
}

/** Nothing yet, or up to two words: a space after the last word closes the list. */
const UNFINISHED_NAME = /^(?:[\p{L}\p{N}\p{M}'’_-]+(?: [\p{L}\p{N}\p{M}'’_-]+)?)?$/u;

export function mentionBeingTyped(text: string, cursor: number): TypedMention | null {
  const before = text.slice(0, cursor);
  const sign = [...before.matchAll(SIGN)].at(-1);
  if (!sign) return null;

  const search = before.slice(sign.index + 1);
  if (!UNFINISHED_NAME.test(search)) return null;
  return { sign: sign[0] === '#' ? '#' : '@', search, start: sign.index, end: before.length };
}

/** Each person or team once, in the order given. */
export function optionsFor(typed: TypedMention, options: MentionOption[]): MentionOption[] {
  const fitting = options.filter(
    ({ name, mention }) =>
      (typed.sign === '@' || mention.type === 'team') && matchesSearch(name, typed.search),
  );
  return [...new Map(fitting.map((option) => [option.mention.id, option])).values()];
}

function spellingOf({ name, mention }: MentionOption): string {
  const words = name.match(/[\p{L}\p{N}\p{M}]+(?:['’-][\p{L}\p{N}\p{M}]+)*/gu) ?? [];
  return mention.type === 'team' ? words.join('-').toLowerCase() : words.join(' ');
}

export function completeMention(text: string, typed: TypedMention, option: MentionOption): string {
  const rest = text.slice(typed.end).replace(/^ /, '');
  return `${text.slice(0, typed.start)}${typed.sign}${spellingOf(option)} ${rest}`;
}
