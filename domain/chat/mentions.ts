// ─── Domain: finds @ and # mentions in a text ────────────────────────────────

import { MAX_MENTIONS, type Conversation, type Mention } from '../model/chat';
import { MAX_NAME_LENGTH } from '../model/user';
import { firstNameOf, memberName } from './conversations';
import { firstWordOf, handleOf } from './handles';
import { linksIn, overlapsAny, type Span } from './links';

/** One way to read what follows a sign: "@Tom Ferreira said" may name "tom" or "tom-ferreira". */
interface Reading extends Span {
  teamsOnly: boolean;
  handle: string;
}

/** A sign inside a word or a path, as in "tom@work" or "/docs#sales", starts nothing. */
export const SIGN = /(?<![\p{L}\p{N}_/&=@#])[@#]/gu;
const NAME_LIKE = /^[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:(?: & |[ _'’&.-])[\p{L}\p{N}\p{M}]+)*/u;
/** A hyphen joins, so "#sales-north" is never read as "#sales". */
const WORD = /[\p{L}\p{N}\p{M}_-]+/gu;

/** Longest first. */
function readingsAt(text: string, start: number): Reading[] {
  const following = text.slice(start + 1, start + 2 * MAX_NAME_LENGTH);
  const [words = ''] = NAME_LIKE.exec(following) ?? [];
  return [...words.matchAll(WORD)].reverse().map((word) => {
    const length = word.index + word[0].length;
    const handle = handleOf(words.slice(0, length));
    return { start, end: start + 1 + length, teamsOnly: text[start] === '#', handle };
  });
}

function readingsIn(text: string): Reading[][] {
  const signs = [...text.matchAll(SIGN)].map(({ index }) => index);
  const links = signs.length > 0 ? linksIn(text) : [];
  return signs
    .filter((start) => !overlapsAny({ start, end: start + 1 }, links))
    .map((start) => readingsAt(text, start));
}

function meaningOf(reading: Reading, known: Mention[]): Mention | undefined {
  return known.find(
    ({ type, handle }) => handle === reading.handle && (type === 'team' || !reading.teamsOnly),
  );
}

/** Where two of `known` are spelled alike, the earlier one is meant. */
export function mentionSpans(text: string, known: Mention[]): (Span & { mention: Mention })[] {
  if (known.length === 0) return [];
  return readingsIn(text).flatMap((readings) => {
    const matches = readings.flatMap((reading) => {
      const mention = meaningOf(reading, known);
      return mention ? { start: reading.start, end: reading.end, mention } : [];
    });
    return matches.slice(0, 1);
  });
}

export function mentionsIn(text: string, known: Mention[]): Mention[] {
  const mentioned = new Set(mentionSpans(text, known).map(({ mention }) => mention));
  return known.filter((mention) => mentioned.has(mention)).slice(0, MAX_MENTIONS);
}

/** What the name of any team that the text mentions must start with. */
export function mentionedFirstWords(text: string): string[] {
  return [
    ...new Set(
      readingsIn(text)
        .flat()
        .map(({ handle }) => firstWordOf(handle)),
    ),
  ];
}

/** Each member by full name, and by first name where no other member shares it. */
export function memberMentions(conversation: Conversation): Mention[] {
  const spelled = (spell: (name: string) => string): Mention[] =>
    conversation.memberIds.map((id) => ({
      type: 'user',
      id,
      handle: handleOf(spell(memberName(conversation, id))),
    }));

  const byFirstName = spelled(firstNameOf);
  const isUnique = ({ handle }: Mention): boolean =>
    byFirstName.filter((other) => other.handle === handle).length === 1;
  return [...spelled((name) => name), ...byFirstName.filter(isUnique)];
}
