// ─── Domain: the mention being typed, and completing it ──────────────────────

import type { Mention } from '../model/chat';
import { matchesSearch } from '../search';
import { handleOf } from './handles';
import type { Span } from './links';
import { isTeamSign, SIGN, SPELLED_WORD, UNFINISHED_NAME } from './mentionSyntax';

export interface TypedMention extends Span {
  sign: '@' | '#';
  search: string;
}

export interface MentionOption {
  name: string;
  mention: Mention;
}

export function mentionOption(type: Mention['type'], id: string, name: string): MentionOption {
  return { name, mention: { type, id, handle: handleOf(name) } };
}

export function hasNamesake({ mention }: MentionOption, options: MentionOption[]): boolean {
  const { type, id, handle } = mention;
  return (
    type === 'user' &&
    options.some((other) => other.mention.handle === handle && other.mention.id !== id)
  );
}

/** Tells namesakes apart, both in the list and in the message. */
export function withExtension({ name, mention }: MentionOption, number: string): MentionOption {
  return mentionOption(mention.type, mention.id, `${name} (ext. ${number})`);
}

export function mentionBeingTyped(text: string, cursor: number): TypedMention | null {
  const before = text.slice(0, cursor);
  const sign = [...before.matchAll(SIGN)].at(-1);
  if (!sign) return null;

  const search = before.slice(sign.index + 1);
  if (!UNFINISHED_NAME.test(search)) return null;
  return { sign: isTeamSign(sign[0]) ? '#' : '@', search, start: sign.index, end: before.length };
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
  const words = name.match(SPELLED_WORD) ?? [];
  return mention.type === 'team' ? words.join('-').toLowerCase() : words.join(' ');
}

export function completeMention(text: string, typed: TypedMention, option: MentionOption): string {
  const rest = text.slice(typed.end).replace(/^ /, '');
  return `${text.slice(0, typed.start)}${typed.sign}${spellingOf(option)} ${rest}`;
}
